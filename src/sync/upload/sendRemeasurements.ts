import { postMeasurements } from '@/api/measurements';
import {
  freezePayloads,
  markRemeasurementsUploaded,
  readRemeasurementPayloads,
} from '@/database/sync/uploadPayloads';
import type { UploadFailure } from '@/domain/sync/uploadState';
import { type SessionContext, writeInSession } from '@/services/session';

import { toUploadFailure } from './uploadFailure';
import { uploadPhotos } from './uploadPhotos';

async function sendPayloads(context: SessionContext, ids: string[]): Promise<UploadFailure[]> {
  const payloads = await writeInSession(context, [], async (transaction) =>
    freezePayloads(transaction, 'measurements', await readRemeasurementPayloads(transaction, ids)),
  );
  if (payloads.length === 0) return [];

  const results = await postMeasurements(context.api, context.session.token, payloads);
  const storedIds = results.filter(({ status }) => status === 'stored').map(({ id }) => id);
  await writeInSession(context, ['registrations'], (transaction) =>
    markRemeasurementsUploaded(transaction, storedIds),
  );
  return results.flatMap((result) =>
    result.status === 'rejected' ? { id: result.id, kind: 'refused', ...result.error } : [],
  );
}

/** Sends claimed remeasurements: their photos, then one request for those whose photos arrived. */
export async function sendRemeasurements(
  context: SessionContext,
  ids: string[],
): Promise<UploadFailure[]> {
  const photoFailures = await uploadPhotos(context, 'measurements', ids);
  const readyIds = ids.filter((id) => !photoFailures.some((failure) => failure.id === id));
  const payloadFailures = await sendPayloads(context, readyIds).catch((error: unknown) =>
    readyIds.map((id) => toUploadFailure(id, error)),
  );
  return [...photoFailures, ...payloadFailures];
}
