import type { SpeciesPage } from '@/api/species';
import type { Schemas } from '@/api/types';

import { type FakeAccount, FAKE_PROJECTS, FAKE_SITES, FAKE_SPECIES } from './fixtures';

export interface StoredRegistration {
  orgId: string;
  item: Schemas['FeedRegistration'];
  /** The first request's body, which a repeat must equal. */
  upload: Schemas['RegistrationUpload'];
  isWithdrawn: boolean;
  changeNumber: number;
}

/** Everything that the stand-in stores. Tests can read and change it. */
export interface ServerState {
  accountsByToken: Map<string, FakeAccount>;
  projects: Schemas['Project'][];
  sites: Schemas['Site'][];
  species: SpeciesPage['items'];
  /** Species that only `GET /species?q=` returns. */
  uncachedSpecies: SpeciesPage['items'];
  registrations: Map<string, StoredRegistration>;
  photos: Map<string, { orgId: string; bytes: Buffer }>;
  pageSize: number;
  lastChangeNumber: number;
  databaseEpoch: string;
}

export function createServerState(): ServerState {
  return {
    accountsByToken: new Map(),
    projects: Object.values(FAKE_PROJECTS),
    sites: Object.values(FAKE_SITES),
    species: [...FAKE_SPECIES],
    uncachedSpecies: [],
    registrations: new Map(),
    photos: new Map(),
    pageSize: 100,
    lastChangeNumber: 0,
    databaseEpoch: 'initial',
  };
}

/** Becomes the reply `{ error: { code, message } }`. */
export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorDetail']['code'],
  ) {
    super(`The stand-in server answered ${status} ${code}`);
  }
}

export function parseCursor(cursor: string | null): number {
  if (cursor !== null && !/^\d+$/.test(cursor)) throw new RouteError(400, 'invalid_cursor');
  return Number(cursor);
}
