import { isEqual, sortBy } from 'lodash';

import { MAX_CLOCK_SKEW_MS } from '@common/limits.ts';
import { isDiameterInRange, isHeightInRange } from '@common/measurementRules.ts';

import type { Schemas } from '@/api/types';

import type { FakeAccount } from './fixtures';
import { RouteError, type ServerState } from './state';

export function toFeedMeasurement(
  upload: Schemas['MeasurementUpload'],
): Schemas['FeedMeasurement'] {
  return {
    id: upload.id,
    takenAt: upload.takenAt,
    visitDate: upload.visitDate ?? upload.takenAt.slice(0, 10),
    alive: upload.alive,
    heightM: upload.heightM ?? null,
    diameterCm: upload.diameterCm ?? null,
    deathCause: upload.deathCause ?? null,
    photoKeys: upload.photoKeys ?? [],
  };
}

export function validateMeasurement(
  state: ServerState,
  { orgId }: FakeAccount,
  { alive, heightM, diameterCm, takenAt, photoKeys }: Schemas['FeedMeasurement'],
): void {
  const hasValidSizes = alive
    ? isHeightInRange(heightM ?? 0) && isDiameterInRange(diameterCm ?? 0)
    : heightM === null && diameterCm === null;
  if (!hasValidSizes) throw new RouteError(422, 'invalid_measurement');
  if (Date.parse(takenAt) > Date.now() + MAX_CLOCK_SKEW_MS) {
    throw new RouteError(422, 'taken_at_in_future');
  }
  if (photoKeys.some((key) => state.photos.get(key)?.orgId !== orgId)) {
    throw new RouteError(422, 'photo_not_found');
  }
}

function storeRemeasurement(
  state: ServerState,
  account: FakeAccount,
  upload: Schemas['RemeasurementUpload'],
): void {
  const [match] = [...state.registrations.values()].flatMap((stored) =>
    stored.item.plantLocations
      .filter(({ id }) => id === upload.plantLocationId && stored.orgId === account.orgId)
      .map((tree) => ({ stored, tree })),
  );
  if (!match) throw new RouteError(422, 'plant_location_not_found');
  const { stored, tree } = match;

  const measurement = toFeedMeasurement(upload);
  const existing = tree.measurements.find(({ id }) => id === upload.id);
  if (existing && !isEqual(existing, measurement)) throw new RouteError(409, 'id_conflict');
  if (existing) return;
  if (stored.isWithdrawn) throw new RouteError(409, 'registration_withdrawn');
  validateMeasurement(state, account, measurement);

  const remeasurements = [...tree.measurements.splice(1), measurement];
  tree.measurements.push(...sortBy(remeasurements, ['takenAt', 'id']));
  stored.changeNumber = ++state.lastChangeNumber;
}

export function storeRemeasurements(
  state: ServerState,
  account: FakeAccount,
  uploads: Schemas['RemeasurementUpload'][],
): Schemas['MeasurementResult'][] {
  return uploads.map((upload) => {
    try {
      storeRemeasurement(state, account, upload);
      return { id: upload.id, status: 'stored' };
    } catch (error) {
      if (!(error instanceof RouteError)) throw error;
      const { code, message } = error;
      return { id: upload.id, status: 'rejected', error: { code, message } };
    }
  });
}
