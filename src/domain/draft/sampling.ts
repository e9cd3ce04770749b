import clamp from 'lodash/clamp';

import { wrapLongitude } from '@common/coordinates.ts';
import { calculateBounds } from '@common/geometry.ts';
import { MIN_VERTEX_COUNT } from '@common/limits.ts';
import type { Position, Ring } from '@common/types.ts';

import { isPointInRing } from '../geometry';

const MIN_SUGGESTED_COUNT = 5;
const MAX_SUGGESTED_COUNT = 50;
/** Bounds the search in a sliver, which fills little of its bounding box. */
const MAX_ATTEMPTS_PER_POSITION = 200;

/** 1% of the planted trees, between 5 and 50, and never more than were planted. */
export function suggestSampleCount(plantedCount: number): number {
  const count = clamp(Math.ceil(plantedCount / 100), MIN_SUGGESTED_COUNT, MAX_SUGGESTED_COUNT);
  return Math.min(count, plantedCount);
}

/** A linear congruential generator of numbers in [0, 1). */
function createRandomGenerator(seed: string): () => number {
  let state = [...seed].reduce((hash, letter) => Math.imul(hash, 31) + letter.charCodeAt(0), 0);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/**
 * Up to `count` uniformly random positions inside `ring`. The same `seed` gives the same sequence,
 * so a resumed draft shows the same positions, and a larger `count` only appends to them.
 */
export function generateSamplePositions(ring: Ring, count: number, seed: string): Position[] {
  if (ring.length < MIN_VERTEX_COUNT) return [];
  const { west, south, east, north } = calculateBounds(ring);
  const generateRandom = createRandomGenerator(seed);
  const positions: Position[] = [];
  const maxAttempts = count * MAX_ATTEMPTS_PER_POSITION;
  for (let attempt = 0; attempt < maxAttempts && positions.length < count; attempt += 1) {
    const candidate: Position = [
      wrapLongitude(west + generateRandom() * (east - west)),
      south + generateRandom() * (north - south),
    ];
    if (isPointInRing(candidate, ring)) positions.push(candidate);
  }
  return positions;
}
