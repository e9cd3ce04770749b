import dayjs from 'dayjs';

import type { Schemas } from '@/api/types';
import { calculateAreaM2 } from '@/domain/geometry';
import { DAYS_PER_YEAR } from '@common/growth.ts';
import { roundDiameter, roundHeight } from '@common/rounding.ts';
import type { CalendarDate, Position } from '@common/types.ts';

import type { DemoProjectPlan, DemoSitePlan, DemoSpecies } from './demoProjects';
import type { DemoPhoto } from './drawTreePhoto';
import type { Random } from './random';
import { createRing, offsetByTurn } from './shapes';

export type DemoRegistration = Required<Schemas['RegistrationUpload']>;

export interface SiteContext {
  random: Random;
  today: CalendarDate;
  project: DemoProjectPlan;
  site: DemoSitePlan;
  center: Position;
  projectId: string;
  siteId: string;
  createTag(): string;
  /** Collects the photos that the measurements refer to. */
  photos: DemoPhoto[];
}

interface Planting {
  plantDate: CalendarDate;
  /** The age in days at each visit, starting with 0. */
  visitAges: number[];
}

const SAMPLE_TREE_COUNT = 10;
const PHOTOGRAPHED_SAMPLE_COUNT = 2;
const SQUARE_METERS_PER_TREE = 9;

function planPlanting({ random, today }: SiteContext, daysAgo: number): Planting {
  const visitAges = [0, 183 + random.pickInteger(-4, 12), 365 + random.pickInteger(8, 24)];
  return {
    plantDate: dayjs(today).subtract(daysAgo, 'day').format('YYYY-MM-DD'),
    visitAges: visitAges.filter((age) => age < daysAgo),
  };
}

function createTree(
  context: SiteContext,
  planting: Planting,
  tree: { point: Position; species: DemoSpecies; isPhotographed: boolean },
): Schemas['PlantLocationUpload'] {
  const { random, site } = context;
  const initialHeightM = random.pickNumber(0.28, 0.55);
  const growthMPerYear = tree.species.growthMPerYear * random.pickNumber(0.7, 1.25);
  let alive = true;

  const measurements = planting.visitAges.map((age) => {
    alive &&= age === 0 || random.pickNumber(0, 1) > site.mortality;
    const heightM = alive
      ? roundHeight(initialHeightM + (growthMPerYear * age) / DAYS_PER_YEAR)
      : null;
    const visitDate = dayjs(planting.plantDate).add(age, 'day').format('YYYY-MM-DD');
    const photo = { id: random.createUuid(), seed: random.pickInteger(1, 1e9), heightM };
    if (tree.isPhotographed) context.photos.push(photo);
    return {
      id: random.createUuid(),
      takenAt: `${visitDate}T08:${random.pickInteger(10, 59)}:00.000Z`,
      visitDate,
      alive,
      heightM,
      diameterCm: heightM && roundDiameter(heightM * random.pickNumber(1.5, 1.7)),
      deathCause: alive ? null : random.pickItem(site.deathCauses),
      photoKeys: tree.isPhotographed ? [photo.id] : [],
    };
  });

  const deathIndex = measurements.findIndex((measurement) => !measurement.alive);
  return {
    id: random.createUuid(),
    point: tree.point,
    accuracyM: random.pickInteger(3, 8),
    speciesId: tree.species.id,
    tag: context.createTag(),
    measurements: deathIndex < 0 ? measurements : measurements.slice(0, deathIndex + 1),
  };
}

function createSharedProperties(
  { random, projectId, siteId }: SiteContext,
  { plantDate }: Planting,
): Omit<DemoRegistration, 'type' | 'point' | 'polygon' | 'plantedSpecies' | 'plantLocations'> {
  return {
    id: random.createUuid(),
    onSite: true,
    projectId,
    siteId,
    plantDate,
    createdAt: `${plantDate}T08:00:00.000Z`,
    fieldValues: [
      {
        fieldId: '00000000-0000-4000-8000-000000000001',
        key: 'soil_type',
        label: 'Soil type',
        type: 'dropdown',
        value: random.pickItem(['Loam', 'Clay loam', 'Stony']),
        isPrivate: false,
      },
      {
        fieldId: '00000000-0000-4000-8000-000000000002',
        key: 'land_agreement',
        label: 'Land agreement',
        type: 'text',
        value: `LA-${random.pickInteger(1000, 9999)}`,
        isPrivate: true,
      },
    ],
  };
}

function createArea(context: SiteContext, daysAgo: number, center: Position): DemoRegistration {
  const { random, project } = context;
  const planting = planPlanting(context, daysAgo);
  const radiusM = random.pickNumber(48, 70);
  const polygon = createRing(random, center, radiusM);
  const firstIndex = random.pickInteger(0, project.species.length - 1);
  const species = [...project.species, ...project.species].slice(firstIndex, firstIndex + 3);
  const meanTreeCount = calculateAreaM2(polygon) / SQUARE_METERS_PER_TREE / species.length;

  return {
    ...createSharedProperties(context, planting),
    type: 'multiple',
    point: null,
    polygon,
    plantedSpecies: species.map(({ id }) => ({
      speciesId: id,
      treeCount: Math.round((meanTreeCount * random.pickNumber(0.6, 1.4)) / 10) * 10,
    })),
    plantLocations: Array.from({ length: SAMPLE_TREE_COUNT }, (_, treeIndex) => {
      const distanceM = 0.6 * radiusM * Math.sqrt((treeIndex + 0.5) / SAMPLE_TREE_COUNT);
      return createTree(context, planting, {
        point: offsetByTurn(center, distanceM, treeIndex * 0.382 + random.pickNumber(0, 0.06)),
        species: species[treeIndex % species.length]!,
        isPhotographed: treeIndex < PHOTOGRAPHED_SAMPLE_COUNT,
      });
    }),
  };
}

function createSingleTree(context: SiteContext, point: Position): DemoRegistration {
  const planting = planPlanting(context, context.random.pickInteger(2, 420));
  const species = context.random.pickItem(context.project.species);
  return {
    ...createSharedProperties(context, planting),
    type: 'single',
    point,
    polygon: null,
    plantedSpecies: [],
    plantLocations: [createTree(context, planting, { point, species, isPhotographed: true })],
  };
}

/** Planted areas lie around the site's center, and single trees between them. */
export function createSiteRegistrations(context: SiteContext): DemoRegistration[] {
  const { random, center, site } = context;
  const startTurn = random.pickNumber(0, 1);
  const areas = site.plantedDaysAgo.map((daysAgo, areaIndex, all) =>
    createArea(context, daysAgo, offsetByTurn(center, 105, startTurn + areaIndex / all.length)),
  );
  const singleTrees = Array.from({ length: site.singleTreeCount }, (_, treeIndex) => {
    const turn = startTurn + (treeIndex + 0.5) / areas.length + random.pickNumber(-0.03, 0.03);
    const distanceM = 165 - 45 * Math.floor(treeIndex / areas.length);
    return createSingleTree(context, offsetByTurn(center, distanceM, turn));
  });
  return [...areas, ...singleTrees];
}
