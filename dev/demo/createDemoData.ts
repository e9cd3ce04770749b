import { closeRing } from '@common/geometry.ts';
import type { Boundary, CalendarDate, Position } from '@common/types.ts';

import { type DemoRegistration, createSiteRegistrations } from './createSiteRegistrations';
import { DEMO_PROJECT_PLANS } from './demoProjects';
import type { DemoPhoto } from './drawTreePhoto';
import { type Random, createRandom } from './random';
import { createRing, offsetPosition } from './shapes';

export interface DemoData {
  projects: { id: string; name: string; boundary: Boundary }[];
  sites: { id: string; projectId: string; name: string; boundary: Boundary }[];
  /** Bodies of `POST /registrations`, with their remeasurements, oldest first. */
  registrations: DemoRegistration[];
  photos: DemoPhoto[];
}

const SEED = 20_260_412;
const PROJECT_RADIUS_M = 840;
const SITE_RADIUS_M = 260;

function createBoundary(random: Random, center: Position, radiusM: number): Boundary {
  return { type: 'Polygon', coordinates: [closeRing(createRing(random, center, radiusM))] };
}

/** Fourteen months of planting and monitoring that end at `today`. Only the dates depend on it. */
export function createDemoData(today: CalendarDate): DemoData {
  const random = createRandom(SEED);
  const data: DemoData = { projects: [], sites: [], registrations: [], photos: [] };

  for (const project of DEMO_PROJECT_PLANS) {
    const projectId = random.createUuid();
    const outline = createBoundary(random, project.center, PROJECT_RADIUS_M);
    data.projects.push({ id: projectId, name: project.name, boundary: outline });

    let tagNumber = 100;
    const createTag = (): string => `${project.tagPrefix}-${(tagNumber += 1)}`;
    for (const site of project.sites) {
      const siteId = random.createUuid();
      const center = offsetPosition(project.center, ...site.offsetM);
      const boundary = createBoundary(random, center, SITE_RADIUS_M);
      data.sites.push({ id: siteId, projectId, name: site.name, boundary });

      const context = { random, today, project, site, center, projectId, siteId, createTag };
      data.registrations.push(...createSiteRegistrations({ ...context, photos: data.photos }));
    }
  }

  data.registrations.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  return data;
}
