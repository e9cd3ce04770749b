import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';

import type { FeedPage, FeedRegistration } from '../../src/schemas/changeFeed.ts';
import type { MeasurementResult } from '../../src/schemas/measurements.ts';
import type { RegistrationReceipt } from '../../src/schemas/registrations.ts';
import { buildImage } from './builders.ts';
import type { TestMember } from './fixtures.ts';

type Client = Pick<TestMember, 'request'>;

export function postPhoto({ request }: Client, id: string, content: Buffer): Test {
  return request.post('/photos').field('id', id).attach('photo', content, 'photo.jpg');
}

/** Returns the remote key. */
export async function uploadTestPhoto(client: Client, id: string = randomUUID()): Promise<string> {
  const content = await buildImage().jpeg().toBuffer();
  return (await postPhoto(client, id, content).expect(200)).body.remoteKey;
}

export function postRegistration({ request }: Client, upload: object): Test {
  return request.post('/registrations').send(upload);
}

export async function uploadTestRegistration(
  client: Client,
  upload: object,
): Promise<RegistrationReceipt> {
  return (await postRegistration(client, upload).expect(200)).body;
}

export async function postMeasurements(
  { request }: Client,
  measurements: object[],
): Promise<MeasurementResult[]> {
  return (await request.post('/measurements').send({ measurements }).expect(200)).body.results;
}

export async function fetchFeedPage({ request }: Client, cursor?: string): Promise<FeedPage> {
  return (await request.get('/registrations').query({ cursor }).expect(200)).body;
}

/** The registrations of the feed's first page, without withdrawals. */
export async function fetchRegistrations(client: Client): Promise<FeedRegistration[]> {
  const { items } = await fetchFeedPage(client);
  return items.filter((item) => !item.withdrawn);
}
