import { layOutChart } from './chartLayout';

const buildPoints = (...dates: string[]) => dates.map((date) => ({ date, heightM: 1 }));

it('spaces the points by elapsed time', () => {
  const points = layOutChart(buildPoints('2026-01-01', '2026-01-11', '2026-02-10'), 462, 62);

  expect(points.map(({ x }) => x)).toEqual([31, 131, 431]);
});

it('labels the later of two points whose labels would overlap', () => {
  const points = layOutChart(buildPoints('2026-01-01', '2028-01-01', '2028-02-01'), 320, 62);

  expect(points.map(({ hasLabel }) => hasLabel)).toEqual([true, false, true]);
});
