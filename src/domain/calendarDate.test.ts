import { execFileSync } from 'node:child_process';

import { countDaysBetween, isCalendarDate } from './calendarDate';

/** Jest cannot change its own time zone, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone: string, expression: string): string {
  const script = `const { toCalendarDate, toLocalNoon } = require('./src/domain/calendarDate.ts');
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

it('takes the local date at 00:30 in Auckland, when UTC is a day behind', () => {
  const expression = `toCalendarDate(Date.parse('2026-03-01T00:30:00+13:00'))`;

  expect(evaluateInTimeZone('Pacific/Auckland', expression)).toBe('2026-03-01');
});

it('shows the same date in Mexico City', () => {
  const expression = `toLocalNoon('2026-03-01').toDateString()`;

  expect(evaluateInTimeZone('America/Mexico_City', expression)).toBe('Sun Mar 01 2026');
});

it('accepts a leap day', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});

it.each(['2026-02-29', '2026-13-01', '2026-3-1', ''])('refuses the date %p', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2026-03-01', '2026-04-01')).toBe(31);
});
