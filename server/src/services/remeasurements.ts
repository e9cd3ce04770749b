import { isDeepStrictEqual } from 'node:util';

import type { ServerContext } from '../context.ts';
import { recordChanges } from '../db/changeFeed.ts';
import {
  insertRemeasurements,
  lockTreeOwners,
  selectMeasurements,
  type TreeMeasurement,
  type TreeOwner,
} from '../db/measurements.ts';
import { lockPhotos } from '../db/photos.ts';
import { runTransaction, type Transaction } from '../db/pool.ts';
import { updateSurvivalCounts } from '../db/registrationUpdates.ts';
import type { Member } from '../db/sessions.ts';
import { ApiError } from '../errors.ts';
import {
  remeasurementUploadSchema,
  type MeasurementBatch,
  type MeasurementResult,
} from '../schemas/measurements.ts';
import { parseInput } from '../schemas/parseInput.ts';
import { createIdConflictError } from './idempotency.ts';
import { assertPhotosExist, normalizeMeasurement } from './measurementRules.ts';

/** What the database holds for a batch, read under its locks. */
interface BatchState {
  owners: Map<string, TreeOwner>;
  photoKeys: Set<string>;
  /** The stored measurements, and the new ones accepted so far. */
  measurementsById: Map<string, TreeMeasurement>;
}

interface Addition {
  measurement: TreeMeasurement;
  registrationId: string;
}

/** Returns an ApiError instead of throwing it, so that one item cannot fail the batch. */
function captureRejection<Result>(action: () => Result): Result | ApiError {
  try {
    return action();
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

function parseRemeasurement(item: unknown): TreeMeasurement {
  const upload = parseInput(remeasurementUploadSchema, item);
  return { ...normalizeMeasurement(upload), plantLocationId: upload.plantLocationId };
}

async function lockBatchState(
  transaction: Transaction,
  organizationId: string,
  measurements: TreeMeasurement[],
): Promise<BatchState> {
  const treeIds = measurements.map((measurement) => measurement.plantLocationId);
  const photoKeys = measurements.flatMap((measurement) => measurement.photoKeys);
  const ids = measurements.map((measurement) => measurement.id);
  const owners = await lockTreeOwners(transaction, organizationId, treeIds);
  const storedMeasurements = await selectMeasurements(transaction, ids);
  return {
    owners,
    photoKeys: await lockPhotos(transaction, organizationId, photoKeys),
    measurementsById: new Map(storedMeasurements.map((stored) => [stored.id, stored])),
  };
}

/** Returns the row to insert, or null for a repeat. Throws the reason for a rejection. */
function acceptMeasurement(state: BatchState, measurement: TreeMeasurement): Addition | null {
  const { id, plantLocationId } = measurement;
  const owner = state.owners.get(plantLocationId);
  if (!owner) {
    const message = `The organization has no tree ${plantLocationId}.`;
    throw new ApiError('plant_location_not_found', message, 'plantLocationId');
  }
  const stored = state.measurementsById.get(id);
  if (stored) {
    if (!isDeepStrictEqual(stored, measurement)) throw createIdConflictError(id);
    return null;
  }
  if (owner.isWithdrawn) {
    const message = `The registration of the tree ${plantLocationId} is withdrawn.`;
    throw new ApiError('registration_withdrawn', message, 'plantLocationId');
  }
  assertPhotosExist(measurement, state.photoKeys);
  state.measurementsById.set(id, measurement);
  return { measurement, registrationId: owner.registrationId };
}

/** Returns the IDs that a simultaneous request took for a tree of another registration. */
async function storeAdditions(transaction: Transaction, additions: Addition[]): Promise<string[]> {
  const rows = additions.map((addition) => addition.measurement);
  const insertedIds = await insertRemeasurements(transaction, rows);
  const addedByteCounts = new Map<string, number>();
  for (const { measurement, registrationId } of additions) {
    const byteCount = addedByteCounts.get(registrationId) ?? 0;
    addedByteCounts.set(registrationId, byteCount + JSON.stringify(measurement).length);
  }
  await updateSurvivalCounts(transaction, [...addedByteCounts.keys()]);
  await recordChanges(transaction, addedByteCounts);
  return rows.map((row) => row.id).filter((id) => !insertedIds.has(id));
}

/** Stores the valid items in one transaction, and returns one result per item in request order. */
export function uploadRemeasurements(
  { pool }: ServerContext,
  { organizationId }: Member,
  { measurements: items }: MeasurementBatch,
): Promise<MeasurementResult[]> {
  const parsedItems = items.map((item) => captureRejection(() => parseRemeasurement(item)));
  const validItems = parsedItems.flatMap((item) => (item instanceof ApiError ? [] : [item]));

  return runTransaction(pool, async (transaction) => {
    const state = await lockBatchState(transaction, organizationId, validItems);
    const outcomes = parsedItems.map((item) =>
      item instanceof ApiError ? item : captureRejection(() => acceptMeasurement(state, item)),
    );
    const additions = outcomes.flatMap((outcome) =>
      outcome instanceof ApiError ? [] : (outcome ?? []),
    );
    const takenIds = await storeAdditions(transaction, additions);

    return items.map(({ id }, index): MeasurementResult => {
      const outcome = takenIds.includes(id) ? createIdConflictError(id) : outcomes[index];
      return outcome instanceof ApiError
        ? { id, status: 'rejected', error: outcome.detail }
        : { id, status: 'stored' };
    });
  });
}
