import type { Boundary } from '@common/types.ts';

import type { SpeciesPage } from '@/api/species';
import type { Schemas } from '@/api/types';

export interface FakeAccount {
  email: string;
  password: string;
  id: string;
  orgId: string;
  orgName: string;
}

function createFixedUuid(index: number): string {
  return `f0000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

function createSquare(longitude: number, latitude: number, halfSide: number): Boundary {
  const [west, east] = [longitude - halfSide, longitude + halfSide];
  const [south, north] = [latitude - halfSide, latitude + halfSide];
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

const HIGHLANDS = { orgId: createFixedUuid(1), orgName: 'Highland Forest Trust' };
const COAST = { orgId: createFixedUuid(2), orgName: 'Coastal Mangrove Network' };
const password = 'stand-in password';

/** `planter` and `colleague` share an organization; `outsider` belongs to another. */
export const FAKE_ACCOUNTS = {
  planter: { id: createFixedUuid(11), email: 'planter@example.org', password, ...HIGHLANDS },
  colleague: { id: createFixedUuid(12), email: 'colleague@example.org', password, ...HIGHLANDS },
  outsider: { id: createFixedUuid(13), email: 'outsider@example.org', password, ...COAST },
} satisfies Record<string, FakeAccount>;

export const FAKE_PROJECTS = {
  kijabe: {
    id: createFixedUuid(21),
    ownerId: HIGHLANDS.orgId,
    name: 'Kijabe Escarpment',
    boundary: createSquare(36.8, -1.3, 0.1),
  },
  gazi: { id: createFixedUuid(22), ownerId: COAST.orgId, name: 'Gazi Bay', boundary: null },
} satisfies Record<string, Schemas['Project']>;

export const FAKE_SITES = {
  northRidge: {
    id: createFixedUuid(31),
    projectId: FAKE_PROJECTS.kijabe.id,
    name: 'North ridge',
    boundary: createSquare(36.8, -1.3, 0.03),
  },
  riverBend: {
    id: createFixedUuid(32),
    projectId: FAKE_PROJECTS.kijabe.id,
    name: 'River bend',
    boundary: createSquare(36.87, -1.37, 0.02),
  },
  creek: {
    id: createFixedUuid(33),
    projectId: FAKE_PROJECTS.gazi.id,
    name: 'Western creek',
    boundary: createSquare(39.5, -4.42, 0.01),
  },
} satisfies Record<string, Schemas['Site']>;

const NCBI_SPECIES = { rank: 'species', source: 'ncbi' };

/** The IDs are those of the real server's included catalogue. */
export const FAKE_SPECIES: SpeciesPage['items'] = [
  { ...NCBI_SPECIES, id: 'ncbi-379279', scientificName: 'Prunus africana', family: 'Rosaceae' },
  { ...NCBI_SPECIES, id: 'ncbi-105748', scientificName: 'Grevillea robusta', family: 'Proteaceae' },
  {
    ...NCBI_SPECIES,
    id: 'ncbi-124943',
    scientificName: 'Azadirachta indica',
    family: 'Meliaceae',
    commonNames: ['neem'],
  },
];
