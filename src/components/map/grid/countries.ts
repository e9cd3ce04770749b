import once from 'lodash/once';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-110m.json';

import { listBoundaryPolygons } from '@common/geometry.ts';
import type { Boundary, Position } from '@common/types.ts';

/** Above this zoom, the 1:110,000,000 outlines would put coastal sites in the sea. */
export const MAX_COUNTRY_ZOOM = 7;

/** Its ring encloses the pole, which Web Mercator cannot draw. */
const ANTARCTICA_ID = '010';

/** Decoded on first use, so that a map that opens on a site skips the decoding. */
export const getCountryRings = once((): Position[][] => {
  const topology = atlas as unknown as Topology<{ countries: GeometryCollection }>;
  return feature(topology, topology.objects.countries)
    .features.filter(({ id }) => id !== ANTARCTICA_ID)
    .flatMap(({ geometry }) => listBoundaryPolygons(geometry as Boundary).flat());
});
