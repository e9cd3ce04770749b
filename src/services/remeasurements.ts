import type { CalendarDate, Instant } from '@common/types.ts';

import type { Reader } from '@/database/database';
import {
  deleteRemeasurementDraftRow,
  writeRemeasurementDraft,
  type TreeReference,
} from '@/database/monitoring/remeasurementDrafts';
import {
  deleteMeasurementRows,
  hasMeasurement,
  insertRemeasurement,
  readLatestTakenAt,
  readTreeOfEditableMeasurement,
  updateMeasurementTime,
} from '@/database/monitoring/remeasurements';
import { deletePhotosOfOwner } from '@/database/photos';
import { refreshRegistrationSummaries } from '@/database/registrations/registrationSummaries';
import type { Clock } from '@/device/types';
import { toCalendarDate, toLocalNoon } from '@/domain/calendarDate';
import type {
  RemeasurementDraft,
  RemeasurementValues,
} from '@/domain/monitoring/remeasurementInput';

import type { ServiceContext, StorageContext } from './context';
import { deletePhotoFiles } from './photos';

export interface NewRemeasurement extends TreeReference, RemeasurementValues {
  /** The ID of the draft, which owns the photos. */
  id: string;
  visitDate: CalendarDate;
}

export class MeasurementLockedError extends Error {
  constructor(id: string) {
    super(`Measurement ${id} cannot be changed: it is missing, or the server may have it`);
  }
}

/**
 * The clock's time, or local noon when the user has chosen another date. It always follows the
 * tree's other measurements of that day, so that a second entry replaces the first as its state.
 */
async function chooseTakenAt(
  reader: Reader,
  clock: Clock,
  plantLocationId: string,
  visitDate: CalendarDate,
): Promise<Instant> {
  const nowMs = clock.getTimeMs();
  const timeMs = toCalendarDate(nowMs) === visitDate ? nowMs : toLocalNoon(visitDate).getTime();
  const latestTakenAt = await readLatestTakenAt(reader, plantLocationId, visitDate);
  const earliestMs = latestTakenAt ? Date.parse(latestTakenAt) + 1 : timeMs;
  return new Date(Math.max(timeMs, earliestMs)).toISOString();
}

async function requireEditableMeasurement(reader: Reader, id: string): Promise<TreeReference> {
  const tree = await readTreeOfEditableMeasurement(reader, id);
  if (!tree) throw new MeasurementLockedError(id);
  return tree;
}

export function saveRemeasurementDraft(
  { database }: Pick<ServiceContext, 'database'>,
  plantLocationId: string,
  draft: RemeasurementDraft,
): Promise<void> {
  return database.runTransaction(['drafts'], (transaction) =>
    writeRemeasurementDraft(transaction, plantLocationId, draft),
  );
}

export async function discardRemeasurementDraft(
  context: StorageContext,
  id: string,
): Promise<void> {
  const fileNames = await context.database.runTransaction(
    ['drafts', 'photos'],
    async (transaction) => {
      if (await hasMeasurement(transaction, id)) return [];
      await deleteRemeasurementDraftRow(transaction, id);
      return deletePhotosOfOwner(transaction, id);
    },
  );
  await deletePhotoFiles(context, fileNames);
}

/** Turns the draft into a pending remeasurement. A repeat, as from a double tap, does nothing. */
export function saveRemeasurement(
  { database, device }: StorageContext,
  remeasurement: NewRemeasurement,
): Promise<void> {
  const { id, registrationId, plantLocationId, visitDate } = remeasurement;
  return database.runTransaction(['registrations', 'drafts'], async (transaction) => {
    if (await hasMeasurement(transaction, id)) return;
    const takenAt = await chooseTakenAt(transaction, device.clock, plantLocationId, visitDate);
    const isInserted = await insertRemeasurement(transaction, { ...remeasurement, takenAt });
    if (!isInserted) throw new Error(`Plant location ${plantLocationId} does not exist`);
    await deleteRemeasurementDraftRow(transaction, id);
    await refreshRegistrationSummaries(transaction, [registrationId]);
  });
}

/** Rejects with `MeasurementLockedError` once the server may have the measurement. */
export function correctMeasurementDate(
  { database, device }: StorageContext,
  id: string,
  visitDate: CalendarDate,
): Promise<void> {
  return database.runTransaction(['registrations'], async (transaction) => {
    const { registrationId, plantLocationId } = await requireEditableMeasurement(transaction, id);
    const takenAt = await chooseTakenAt(transaction, device.clock, plantLocationId, visitDate);
    await updateMeasurementTime(transaction, id, { takenAt, visitDate });
    await refreshRegistrationSummaries(transaction, [registrationId]);
  });
}

/** Rejects with `MeasurementLockedError` once the server may have the measurement. */
export async function deleteUnsentMeasurement(context: StorageContext, id: string): Promise<void> {
  const fileNames = await context.database.runTransaction(
    ['registrations', 'photos'],
    async (transaction) => {
      const { registrationId } = await requireEditableMeasurement(transaction, id);
      const photoFileNames = await deleteMeasurementRows(transaction, id);
      await refreshRegistrationSummaries(transaction, [registrationId]);
      return photoFileNames;
    },
  );
  await deletePhotoFiles(context, fileNames);
}
