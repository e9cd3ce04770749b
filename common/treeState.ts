import type { Instant } from './types.ts';

/** The part of a measurement that the statistics read. */
export interface Observation {
  id: string;
  takenAt: Instant;
  alive: boolean;
  heightM: number | null;
  diameterCm: number | null;
}

/** The initial measurement comes first; the remeasurements follow in any order. */
export interface ObservedTree<Item extends Observation = Observation> {
  measurements: readonly Item[];
}

function isLater(first: Observation, second: Observation): boolean {
  return first.takenAt === second.takenAt ? first.id > second.id : first.takenAt > second.takenAt;
}

/** The latest by `takenAt`, then by `id`. Undefined for a tree that was never remeasured. */
export function findLatestRemeasurement<Item extends Observation>({
  measurements,
}: ObservedTree<Item>): Item | undefined {
  let latest: Item | undefined;
  for (const measurement of measurements.slice(1)) {
    if (!latest || isLater(measurement, latest)) latest = measurement;
  }
  return latest;
}

/** The tree's current state: its latest remeasurement, or else its initial measurement. */
export function findLatestMeasurement<Item extends Observation>(
  tree: ObservedTree<Item>,
): Item | undefined {
  return findLatestRemeasurement(tree) ?? tree.measurements[0];
}
