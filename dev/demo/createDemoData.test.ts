import { findPolygonProblem, isPointInBoundary, isPointInRing } from '@/domain/geometry';
import type { Position, Ring } from '@common/types.ts';

import { createDemoData } from './createDemoData';

const TODAY = '2026-06-15';
const { registrations, sites } = createDemoData(TODAY);
const areas = registrations.filter(({ type }) => type === 'multiple');

it('creates valid polygons that contain their sample trees', () => {
  for (const { polygon, plantLocations } of areas) {
    expect(findPolygonProblem(polygon as Ring)).toBeNull();
    for (const { point } of plantLocations) {
      expect(isPointInRing(point as Position, polygon as Ring)).toBe(true);
    }
  }
});

it('places every registration inside its site', () => {
  for (const { siteId, polygon, point } of registrations) {
    const { boundary } = sites.find(({ id }) => id === siteId)!;
    for (const position of polygon ?? [point]) {
      expect(isPointInBoundary(position as Position, boundary)).toBe(true);
    }
  }
});

it('dates every measurement before today', () => {
  const instants = registrations.flatMap(({ plantLocations }) =>
    plantLocations.flatMap(({ measurements }) => measurements.map(({ takenAt }) => takenAt)),
  );
  expect(instants.filter((instant) => instant >= TODAY)).toEqual([]);
});
