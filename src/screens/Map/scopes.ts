import sumBy from 'lodash/sumBy';

import { calculateBoundaryBounds, listBoundaryPolygons } from '@common/geometry.ts';
import type { Boundary, Bounds } from '@common/types.ts';

import type { MapBoundary } from '@/components/map/types';
import type { SiteTotals } from '@/domain/map/siteTotals';
import type { Project, Site } from '@/domain/project';

/** An entry of the picker: a site, a project (no `site`) or everything (neither). */
export interface MapScope {
  id: string | null;
  project?: Project;
  site?: Site;
}

export const UNRESTRICTED_SCOPE: MapScope = { id: null };

export function listScopes(projects: Project[]): MapScope[] {
  return [
    UNRESTRICTED_SCOPE,
    ...projects.flatMap((project) => [
      { id: project.id, project },
      ...project.sites.map((site) => ({ id: site.id, project, site })),
    ]),
  ];
}

export function sumScopeTotals(
  { project, site }: MapScope,
  totals: SiteTotals[],
): { treeCount: number; areaM2: number } {
  const rows = totals.filter(
    (row) => (!project || row.projectId === project.id) && (!site || row.siteId === site.id),
  );
  return { treeCount: sumBy(rows, 'treeCount'), areaM2: sumBy(rows, 'areaM2') };
}

function getCombinedBounds(boundaries: Boundary[]): Bounds | null {
  const coordinates = boundaries.flatMap(listBoundaryPolygons);
  if (coordinates.length === 0) return null;
  return calculateBoundaryBounds({ type: 'MultiPolygon', coordinates });
}

/** A project without a boundary of its own is as large as its sites together. */
export function getScopeBounds({ project, site }: MapScope): Bounds | null {
  const boundary = site?.boundary ?? project?.boundary;
  const siteBoundaries = project?.sites.map((each) => each.boundary) ?? [];
  return getCombinedBounds(boundary ? [boundary] : siteBoundaries);
}

/** Projects come first, so that their sites are drawn on top. */
export function listBoundaries(projects: Project[]): MapBoundary[] {
  return [
    ...projects.flatMap<MapBoundary>(({ id, boundary }) =>
      boundary ? [{ id, kind: 'project', boundary }] : [],
    ),
    ...projects.flatMap(({ sites }) =>
      sites.map<MapBoundary>((site) => ({ ...site, kind: 'site' })),
    ),
  ];
}
