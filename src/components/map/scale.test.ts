import { chooseScaleLength } from './scale';

it.each([
  [57, 'metric', 50, 'm'],
  [199, 'metric', 100, 'm'],
  [2400, 'metric', 2, 'km'],
  [100, 'imperial', 200, 'ft'],
  [9000, 'imperial', 5, 'mi'],
] as const)('rounds %d m in %s units down to %d %s', (maxLengthM, units, value, unit) => {
  expect(chooseScaleLength(maxLengthM, units)).toMatchObject({ value, unit });
});
