import { buildRemeasuredTree, buildRemeasurement } from '../../../test/monitoringBuilders';
import type { PlantLocation } from '../registration';
import type { MeasurementRecord } from '../registrationRecord';
import {
  findLatestKnownDate,
  isRemeasuredInVisit,
  listMeanHeightsByVisit,
  sortByDistance,
} from './visit';

function buildTree(...remeasurements: MeasurementRecord[]): PlantLocation {
  const record = buildRemeasuredTree(remeasurements);
  return {
    ...record,
    species: { ...record, scientificName: null, alias: null },
    measurements: record.measurements.map((measurement) => ({ ...measurement, photos: [] })),
  };
}

const isDoneOn = (tree: PlantLocation, visitDate: string, previousVisitEnd: string | null = null) =>
  isRemeasuredInVisit(tree, { visitDate, previousVisitEnd });

it('counts a remeasurement of 14 days ago as part of the visit', () => {
  expect(isDoneOn(buildTree(buildRemeasurement('2026-10-01', 1)), '2026-10-15')).toBe(true);
});

it('starts a new visit after 15 days', () => {
  expect(isDoneOn(buildTree(buildRemeasurement('2026-10-01', 1)), '2026-10-16')).toBe(false);
});

it('leaves the last measurement of the previous visit out of a new one', () => {
  const measurement = buildRemeasurement('2026-10-01', 1);

  expect(isDoneOn(buildTree(measurement), '2026-10-01', measurement.takenAt)).toBe(false);
});

it('does not count the initial measurement as a remeasurement', () => {
  expect(isDoneOn(buildTree(), '2026-04-12')).toBe(false);
});

it('does not take a refused future date as evidence of a wrong clock', () => {
  const tree = buildTree(buildRemeasurement('2999-01-01', 1, { status: 'error' }));

  expect(findLatestKnownDate({ plantDate: '2026-04-12', plantLocations: [tree] })).toBe(
    '2026-04-12',
  );
});

it('does not take an unreadable date as evidence of a wrong clock', () => {
  const tree = buildTree(buildRemeasurement('x', 1));

  expect(findLatestKnownDate({ plantDate: '2026-04-12', plantLocations: [tree] })).toBe(
    '2026-04-12',
  );
});

it('sorts a tree without a position last', () => {
  const [damagedTree, tree] = [{ ...buildTree(), point: null }, buildTree()];

  expect(sortByDistance([damagedTree, tree], [0, 0])).toEqual([tree, damagedTree]);
});

it('averages the living trees of a visit that takes several days', () => {
  const points = listMeanHeightsByVisit([
    buildTree(buildRemeasurement('2026-10-01', 1)),
    buildTree(buildRemeasurement('2026-10-03', 2)),
    buildTree(buildRemeasurement('2026-10-03', 'drought')),
  ]);

  expect(points).toEqual([
    { date: '2026-04-12', heightM: 0.42 },
    { date: '2026-10-01', heightM: 1.5 },
  ]);
});

it('uses only the last entry of a tree that was measured twice in a visit', () => {
  const tree = buildTree(buildRemeasurement('2026-10-01', 9), buildRemeasurement('2026-10-02', 1));

  expect(listMeanHeightsByVisit([tree])[1]?.heightM).toBe(1);
});
