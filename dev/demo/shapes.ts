import { roundHalfUp } from '@common/rounding.ts';
import type { Position, Ring } from '@common/types.ts';

import type { Random } from './random';

/** Close enough in both directions near the equator, where the demo projects are. */
const METERS_PER_DEGREE = 111_000;

export function offsetPosition(origin: Position, eastM: number, northM: number): Position {
  return [
    roundHalfUp(origin[0] + eastM / METERS_PER_DEGREE, 7),
    roundHalfUp(origin[1] + northM / METERS_PER_DEGREE, 7),
  ];
}

/** `turn` is the direction as a fraction of a full circle. */
export function offsetByTurn(origin: Position, distanceM: number, turn: number): Position {
  const angle = 2 * Math.PI * turn;
  return offsetPosition(origin, distanceM * Math.cos(angle), distanceM * Math.sin(angle));
}

/** An irregular ring that contains every point within 0.6 * `radiusM` of `center`. */
export function createRing(random: Random, center: Position, radiusM: number): Ring {
  const vertexCount = random.pickInteger(6, 8);
  const startTurn = random.pickNumber(0, 1);
  return Array.from({ length: vertexCount }, (_, vertexIndex) => {
    const turn = startTurn + (vertexIndex + random.pickNumber(-0.15, 0.15)) / vertexCount;
    return offsetByTurn(center, radiusM * random.pickNumber(0.82, 1), turn);
  });
}
