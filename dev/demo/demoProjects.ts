import type { DeathCause, Position } from '@common/types.ts';

export interface DemoSpecies {
  /** The ID in the included catalogue. */
  id: string;
  scientificName: string;
  growthMPerYear: number;
}

export interface DemoSitePlan {
  name: string;
  /** Meters east and north of the project's center. */
  offsetM: [east: number, north: number];
  /** One planted area for each entry. */
  plantedDaysAgo: number[];
  singleTreeCount: number;
  /** The probability that a tree dies between two visits. */
  mortality: number;
  deathCauses: DeathCause[];
}

export interface DemoProjectPlan {
  name: string;
  center: Position;
  tagPrefix: string;
  species: DemoSpecies[];
  sites: DemoSitePlan[];
}

export const DEMO_PROJECT_PLANS: DemoProjectPlan[] = [
  {
    name: 'Kijabe Escarpment',
    center: [36.594, -0.931],
    tagPrefix: 'K',
    species: [
      { id: 'ncbi-379279', scientificName: 'Prunus africana', growthMPerYear: 0.85 },
      { id: 'ncbi-4146', scientificName: 'Olea europaea', growthMPerYear: 0.45 },
      { id: 'ncbi-62753', scientificName: 'Juniperus procera', growthMPerYear: 0.55 },
      { id: 'ncbi-222081', scientificName: 'Cordia africana', growthMPerYear: 1.2 },
      { id: 'ncbi-57921', scientificName: 'Hagenia abyssinica', growthMPerYear: 0.95 },
      { id: 'ncbi-549619', scientificName: 'Warburgia ugandensis', growthMPerYear: 0.7 },
    ],
    sites: [
      {
        name: 'North ridge',
        offsetM: [-330, 210],
        plantedDaysAgo: [428, 421, 396, 372],
        singleTreeCount: 4,
        mortality: 0.08,
        deathCauses: ['drought', 'grazing', 'not_found'],
      },
      {
        name: 'River bend',
        offsetM: [300, 120],
        plantedDaysAgo: [390, 281, 262, 238],
        singleTreeCount: 3,
        mortality: 0.06,
        deathCauses: ['flood', 'disease'],
      },
      {
        name: 'Old quarry',
        offsetM: [-70, -350],
        plantedDaysAgo: [247, 74, 41],
        singleTreeCount: 2,
        mortality: 0.22,
        deathCauses: ['drought', 'drought', 'grazing'],
      },
    ],
  },
  {
    name: 'Kinale Farm Woodlots',
    center: [36.628, -0.905],
    tagPrefix: 'W',
    species: [
      { id: 'ncbi-105748', scientificName: 'Grevillea robusta', growthMPerYear: 1.5 },
      { id: 'ncbi-76396', scientificName: 'Sesbania sesban', growthMPerYear: 1.9 },
      { id: 'ncbi-3435', scientificName: 'Persea americana', growthMPerYear: 0.75 },
      { id: 'ncbi-60698', scientificName: 'Macadamia integrifolia', growthMPerYear: 0.5 },
    ],
    sites: [
      {
        name: 'School grounds',
        offsetM: [-300, 60],
        plantedDaysAgo: [402, 268],
        singleTreeCount: 6,
        mortality: 0.05,
        deathCauses: ['grazing', 'other'],
      },
      {
        name: 'Upper terraces',
        offsetM: [300, -70],
        plantedDaysAgo: [274, 58, 12],
        singleTreeCount: 3,
        mortality: 0.12,
        deathCauses: ['drought', 'disease'],
      },
    ],
  },
];
