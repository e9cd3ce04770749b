import type { Boundary, Position } from '@common/types.ts';

import { isPointInBoundary } from './geometry';

export interface Site {
  id: string;
  projectId: string;
  name: string;
  boundary: Boundary;
}

export interface Project {
  id: string;
  name: string;
  boundary: Boundary | null;
  sites: Site[];
}

export function findSiteAtPoint(projects: Project[], point: Position): Site | null {
  const sites = projects.flatMap((project) => project.sites);
  return sites.find((site) => isPointInBoundary(point, site.boundary)) ?? null;
}
