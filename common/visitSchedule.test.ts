import { calculateNextVisitDate } from './visitSchedule.ts';

it.each([
  [null, '2026-10-12'],
  ['2026-06-01', '2026-10-12'],
  ['2026-09-20', '2027-04-12'],
  ['2026-12-01', '2027-04-12'],
  ['2027-04-12', '2028-04-12'],
  ['2035-01-01', '2035-04-12'],
])('schedules a tree of 2026-04-12 last visited on %s for %s', (lastVisitDate, expectedDate) => {
  expect(calculateNextVisitDate('2026-04-12', lastVisitDate)).toBe(expectedDate);
});

it('moves a due date to the end of a shorter month', () => {
  expect(calculateNextVisitDate('2026-08-31', null)).toBe('2027-02-28');
});

it('gives no date for an unreadable plant date', () => {
  expect(calculateNextVisitDate('', null)).toBeNull();
});
