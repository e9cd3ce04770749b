import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { calculateDistanceM } from '@common/geometry.ts';
import { calculateMeanHeightM } from '@common/growth.ts';
import { findLatestMeasurement } from '@common/treeState.ts';
import type { CalendarDate, Instant, Position } from '@common/types.ts';

import { countDaysBetween } from '../calendarDate';
import type { Measurement, Photo, PlantLocation, Registration } from '../registration';

/**
 * Measurements within this many days of each other belong to one visit. A visit is therefore not
 * stored: it resumes on another day, and counts the trees that a colleague has just remeasured.
 */
const VISIT_SPAN_DAYS = 14;

function isSameVisit(first: CalendarDate, second: CalendarDate): boolean {
  return Math.abs(countDaysBetween(first, second)) <= VISIT_SPAN_DAYS;
}

export interface VisitPeriod {
  visitDate: CalendarDate;
  /** Set when the user has started a new visit: measurements up to it belong to earlier ones. */
  previousVisitEnd: Instant | null;
}

function listVisitMeasurements(tree: PlantLocation, period: VisitPeriod): Measurement[] {
  return tree.measurements.filter(
    ({ status, takenAt, visitDate }) =>
      status !== 'initial' &&
      isSameVisit(visitDate, period.visitDate) &&
      (period.previousVisitEnd === null || takenAt > period.previousVisitEnd),
  );
}

export function isRemeasuredInVisit(tree: PlantLocation, period: VisitPeriod): boolean {
  return listVisitMeasurements(tree, period).length > 0;
}

/** The last `takenAt` of the visit. Undefined when it has no measurement. */
export function findVisitEnd(trees: PlantLocation[], period: VisitPeriod): Instant | undefined {
  const measurements = trees.flatMap((tree) => listVisitMeasurements(tree, period));
  return max(measurements.map(({ takenAt }) => takenAt));
}

/** Keeps the registered order when `origin` is null. Trees without a position come last. */
export function sortByDistance(trees: PlantLocation[], origin: Position | null): PlantLocation[] {
  if (!origin) return trees;
  return sortBy(trees, ({ point }) => (point ? calculateDistanceM(origin, point) : Infinity));
}

/**
 * A phone whose date is earlier than this one probably has a wrong clock. A failed upload does not
 * count, because its own date may be the wrong one. Nor does an unreadable date.
 */
export function findLatestKnownDate({
  plantDate,
  plantLocations,
}: Pick<Registration, 'plantDate' | 'plantLocations'>): CalendarDate {
  const visitDates = plantLocations.flatMap((tree) =>
    tree.measurements.flatMap(({ status, visitDate }) => (status === 'error' ? [] : visitDate)),
  );
  return maxBy([plantDate, ...visitDates], (date) => Date.parse(date)) ?? plantDate;
}

export function findLatestPhoto(tree: PlantLocation): Photo | undefined {
  return tree.measurements.flatMap((measurement) => measurement.photos.slice(0, 1)).pop();
}

/** Leaves out the trees whose position is unreadable. */
export function listTreeMarkers(
  trees: PlantLocation[],
): { id: string; point: Position; isAlive: boolean }[] {
  return trees.flatMap((tree) =>
    tree.point
      ? [{ id: tree.id, point: tree.point, isAlive: findLatestMeasurement(tree)?.alive ?? true }]
      : [],
  );
}

export interface HeightPoint {
  date: CalendarDate;
  heightM: number;
}

/** The mean height of the trees that were alive at each visit, oldest first. */
export function listMeanHeightsByVisit(trees: PlantLocation[]): HeightPoint[] {
  const entries = trees.flatMap((tree) =>
    tree.measurements.map((measurement) => ({ treeId: tree.id, measurement })),
  );
  const visits: { date: CalendarDate; latestByTree: Map<string, Measurement> }[] = [];
  for (const { treeId, measurement } of sortBy(entries, (entry) => entry.measurement.visitDate)) {
    let visit = visits[visits.length - 1];
    if (!visit || !isSameVisit(visit.date, measurement.visitDate)) {
      visit = { date: measurement.visitDate, latestByTree: new Map() };
      visits.push(visit);
    }
    visit.latestByTree.set(treeId, measurement);
  }

  return visits.flatMap(({ date, latestByTree }) => {
    const heightM = calculateMeanHeightM(
      [...latestByTree.values()].map((measurement) => ({ measurements: [measurement] })),
    );
    return heightM === null || Number.isNaN(Date.parse(date)) ? [] : [{ date, heightM }];
  });
}
