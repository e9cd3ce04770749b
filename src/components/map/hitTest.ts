import sortBy from 'lodash/sortBy';

import type { Position } from '@common/types.ts';

import { isPointInRing } from '@/domain/geometry';
import { getPlaneDistance, type PlanePoint } from '@/domain/map/mercator';

import { projectToScreen } from './projection';
import type { MapScene, PlacedSymbol } from './scene';
import type { MapPress } from './types';

/** Half of the 48-point touch target. */
const TOUCH_RADIUS = 24;

/** Nearest first. */
export function findSymbolsAt(scene: MapScene, screenPoint: PlanePoint): PlacedSymbol[] {
  const getDistance = (symbol: PlacedSymbol): number =>
    getPlaneDistance(symbol.screenPoint, screenPoint);
  return sortBy(
    scene.symbols.filter((symbol) => getDistance(symbol) <= TOUCH_RADIUS),
    getDistance,
  );
}

/** Both maps hit-test here: on iOS, a tappable Google polygon reports its press at (0, 0). */
export function createMapPress(scene: MapScene, point: Position): MapPress {
  const symbols = findSymbolsAt(scene, projectToScreen(scene.projection, point));
  const shapes = scene.shapes.filter(({ ring }) => isPointInRing(point, ring)).reverse();
  return {
    point,
    targets: [
      ...symbols.flatMap((symbol) => symbol.target ?? []),
      ...shapes.map(({ id }) => ({ type: 'shape' as const, id })),
    ],
  };
}
