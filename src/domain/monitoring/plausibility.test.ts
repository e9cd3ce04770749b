import type { DeathCause } from '@common/types.ts';

import { buildRemeasurement } from '../../../test/monitoringBuilders';
import { listPlausibilityWarnings } from './plausibility';

function listWarnings(
  previousState: number | DeathCause,
  heightM: number,
  diameterCm: number,
  visitDate = '2026-12-15',
) {
  const previous = { ...buildRemeasurement('2026-06-15', previousState), photos: [] };
  const values = { alive: true, heightM, diameterCm, deathCause: null };
  return listPlausibilityWarnings(previous, values, visitDate);
}

it('accepts half a year of ordinary growth', () => {
  expect(listWarnings(1, 2.2, 3)).toEqual([]);
});

it('accepts a decrease within the measuring error of a tall tree', () => {
  expect(listWarnings(30, 27, 50)).toEqual([]);
});

it.each([
  ['heightIncreased', 13.5, 2],
  ['heightDecreased', 0.13, 2],
  ['diameterIncreased', 1.35, 20],
  ['diameterDecreased', 1.35, 0.2],
])('warns %s when a 1 m tree is entered as %p m and %p cm', (warning, heightM, diameterCm) => {
  expect(listWarnings(1, heightM, diameterCm)).toEqual([warning]);
});

it('warns when a dead tree is entered as alive', () => {
  expect(listWarnings('fire', 0.3, 0.5)).toEqual(['resprouted']);
});

it('warns about a tall and thin tree besides the change', () => {
  expect(listWarnings('fire', 6, 0.5)).toEqual(['resprouted', 'tallAndThin']);
});

it('compares no sizes over a negative interval', () => {
  expect(listWarnings(1, 0.5, 1, '2026-05-01')).toEqual(['beforeLastVisit']);
});
