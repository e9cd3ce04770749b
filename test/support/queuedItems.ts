import { readAccount } from '@/database/account';
import { readRegistration } from '@/database/registrations/readRegistrations';
import { toCalendarDate } from '@/domain/calendarDate';
import {
  createRemeasurementInput,
  type RemeasurementDraft,
} from '@/domain/monitoring/remeasurementInput';
import type { Registration } from '@/domain/registration';
import type { RegistrationRecord } from '@/domain/registrationRecord';
import { addPhoto } from '@/services/photos';
import { saveRemeasurement, saveRemeasurementDraft } from '@/services/remeasurements';

import { buildSingleRegistration, seedRegistrations } from '../builders';
import type { TestContext } from './testContext';

interface PhotoOption {
  /** The number of photos for each tree. */
  photoCount?: number;
}

async function addPhotos(
  context: TestContext,
  owner: Parameters<typeof addPhoto>[1],
  photoCount = 0,
): Promise<void> {
  for (let index = 0; index < photoCount; index++) await addPhoto(context, owner, 'camera');
}

/** Stores a pending registration under the current account, as "Save & upload" does. */
export async function saveQueuedRegistration(
  context: TestContext,
  { photoCount, ...overrides }: Partial<RegistrationRecord> & PhotoOption = {},
): Promise<RegistrationRecord> {
  const ownerId = (await readAccount(context.database))?.userId ?? null;
  const record = { ...buildSingleRegistration({ status: 'pending', ...overrides }), ownerId };
  for (const { id } of record.plantLocations.flatMap((tree) => tree.measurements)) {
    await addPhotos(context, { ownerRef: id, registrationId: record.id }, photoCount);
  }
  await seedRegistrations(context.database, [record]);
  return record;
}

/** Remeasures the registration's first tree and returns the measurement's ID. */
export async function saveQueuedRemeasurement(
  context: TestContext,
  registration: { id: string; plantLocations: { id: string }[] },
  { photoCount, visitDate }: PhotoOption & { visitDate?: string } = {},
): Promise<string> {
  const registrationId = registration.id;
  const plantLocationId = registration.plantLocations[0]!.id;
  const id = context.device.system.createUuid();
  await addPhotos(context, { ownerRef: id, registrationId }, photoCount);
  await saveRemeasurement(context, {
    id,
    registrationId,
    plantLocationId,
    visitDate: visitDate ?? toCalendarDate(context.device.clock.getTimeMs()),
    alive: true,
    heightM: 0.9,
    diameterCm: 1.4,
    deathCause: null,
  });
  return id;
}

/** Types a height for the registration's first tree and takes a photo, without saving. */
export async function startRemeasurementDraft(
  context: TestContext,
  registration: { id: string; plantLocations: { id: string }[] },
  startDate = toCalendarDate(context.device.clock.getTimeMs()),
): Promise<RemeasurementDraft> {
  const input = { ...createRemeasurementInput(null, 'metric'), heightText: '1,3' };
  const draft = { id: context.device.system.createUuid(), startDate, input };
  await saveRemeasurementDraft(context, registration.plantLocations[0]!.id, draft);
  await addPhotos(context, { ownerRef: draft.id, registrationId: registration.id }, 1);
  return draft;
}

export function readStoredRegistration(
  { database }: TestContext,
  { id }: { id: string },
): Promise<Registration | null> {
  return readRegistration(database, id);
}
