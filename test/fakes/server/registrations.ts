import { difference, isEqualWith, sortBy } from 'lodash';

import type { Schemas } from '@/api/types';
import { findPolygonProblem, isPointInRing } from '@/domain/geometry';

import type { FakeAccount } from './fixtures';
import { toFeedMeasurement, validateMeasurement } from './measurements';
import { parseCursor, RouteError, type ServerState } from './state';

function toFeedRegistration(
  upload: Schemas['RegistrationUpload'],
  authorId: string,
  platformId: string,
): Schemas['FeedRegistration'] {
  return {
    ...upload,
    withdrawn: false,
    platformId,
    authorId,
    projectId: upload.projectId ?? null,
    siteId: upload.siteId ?? null,
    point: upload.point ?? null,
    polygon: upload.polygon ?? null,
    plantedSpecies: upload.plantedSpecies.map((planted) => ({
      ...planted,
      speciesName: planted.speciesName ?? null,
    })),
    plantLocations: upload.plantLocations.map((tree, index) => ({
      ...tree,
      platformId: `${platformId}-${index + 1}`,
      accuracyM: tree.accuracyM ?? null,
      speciesName: tree.speciesName ?? null,
      tag: tree.tag ?? null,
      measurements: tree.measurements.map(toFeedMeasurement),
    })),
  };
}

function validateRegistration(
  state: ServerState,
  account: FakeAccount,
  { polygon, plantLocations, projectId, siteId }: Schemas['FeedRegistration'],
): void {
  if (polygon && findPolygonProblem(polygon)) throw new RouteError(422, 'invalid_polygon');
  if (polygon && plantLocations.some(({ point }) => !isPointInRing(point, polygon))) {
    throw new RouteError(422, 'tree_outside_polygon');
  }
  const project = state.projects.find(({ id }) => id === projectId);
  if (projectId && project?.ownerId !== account.orgId) {
    throw new RouteError(422, 'project_not_found');
  }
  const site = state.sites.find(({ id }) => id === siteId);
  if (siteId && site?.projectId !== projectId) throw new RouteError(422, 'site_not_found');
  for (const measurement of plantLocations.flatMap((tree) => tree.measurements)) {
    validateMeasurement(state, account, measurement);
  }
}

/** Platform IDs count up from `RM-TEST01`. */
export function storeRegistration(
  state: ServerState,
  account: FakeAccount,
  upload: Schemas['RegistrationUpload'],
): Schemas['RegistrationReceipt'] {
  let stored = state.registrations.get(upload.id);
  if (!stored) {
    const platformId = `RM-TEST${String(state.registrations.size + 1).padStart(2, '0')}`;
    const item = toFeedRegistration(upload, account.id, platformId);
    validateRegistration(state, account, item);
    const changeNumber = ++state.lastChangeNumber;
    stored = { orgId: account.orgId, item, upload, isWithdrawn: false, changeNumber };
    state.registrations.set(upload.id, stored);
  }
  const isRepeat = isEqualWith(stored.upload, upload, (_stored, _received, key) =>
    key === 'isPrivate' ? true : undefined,
  );
  if (stored.orgId !== account.orgId || !isRepeat) throw new RouteError(409, 'id_conflict');
  return {
    platformId: stored.item.platformId,
    plantLocations: stored.item.plantLocations.map(({ id, platformId }) => ({ id, platformId })),
  };
}

export function markWithdrawn(state: ServerState, account: FakeAccount, id: string): void {
  const stored = state.registrations.get(id);
  if (stored?.orgId !== account.orgId) throw new RouteError(404, 'not_found');
  if (stored.item.authorId !== account.id) throw new RouteError(403, 'not_author');
  stored.isWithdrawn = true;
  stored.changeNumber = ++state.lastChangeNumber;
}

export function readFeedPage(
  state: ServerState,
  account: FakeAccount,
  cursor: string | null,
): Schemas['FeedPage'] {
  const seenNumber = parseCursor(cursor);
  const changes = sortBy([...state.registrations.values()], 'changeNumber').filter(
    ({ orgId, changeNumber }) => orgId === account.orgId && changeNumber > seenNumber,
  );
  const page = changes.slice(0, state.pageSize);
  const resumeCursor = String(page.at(-1)?.changeNumber ?? seenNumber);
  const remainingCount = changes.length - page.length;
  return {
    items: page.map(({ item, isWithdrawn }) =>
      isWithdrawn ? { id: item.id, withdrawn: true } : item,
    ),
    nextCursor: remainingCount > 0 ? resumeCursor : null,
    resumeCursor,
    remainingCount,
    databaseEpoch: state.databaseEpoch,
  };
}

export function findMissingIds(state: ServerState, account: FakeAccount, ids: string[]): string[] {
  const storedIds = [...state.registrations.values()]
    .filter(({ orgId }) => orgId === account.orgId)
    .flatMap(({ item }) => [item, ...item.plantLocations.flatMap((tree) => tree.measurements)])
    .map(({ id }) => id);
  return difference(ids, storedIds);
}
