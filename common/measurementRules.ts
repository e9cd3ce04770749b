import { DIAMETER_RANGE_CM, HEIGHT_RANGE_M } from './limits.ts';
import { roundDiameter, roundHeight } from './rounding.ts';

const TALL_HEIGHT_M = 5;
const THIN_DIAMETER_CM = 1;

/** Checks the rounded value, which is the one that is stored. */
export function isHeightInRange(heightM: number): boolean {
  const rounded = roundHeight(heightM);
  return rounded >= HEIGHT_RANGE_M.min && rounded <= HEIGHT_RANGE_M.max;
}

/** Checks the rounded value, which is the one that is stored. */
export function isDiameterInRange(diameterCm: number): boolean {
  const rounded = roundDiameter(diameterCm);
  return rounded >= DIAMETER_RANGE_CM.min && rounded <= DIAMETER_RANGE_CM.max;
}

/** Such sizes are valid, but usually a typing error, so the app asks for a confirmation. */
export function isTallAndThin(heightM: number, diameterCm: number): boolean {
  return heightM > TALL_HEIGHT_M && diameterCm < THIN_DIAMETER_CM;
}
