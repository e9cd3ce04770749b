import { SQUARE_METERS_PER_HECTARE } from '@common/geometry.ts';
import { DIAMETER_DECIMALS, HEIGHT_DECIMALS, roundHalfUp } from '@common/rounding.ts';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

/** A unit for display and input. Storage is always metric. */
export interface DisplayUnit {
  symbol: 'm' | 'ft' | 'cm' | 'in' | 'ha' | 'ac';
  /** The size of this unit in the stored unit: meters, centimeters or square meters. */
  factor: number;
  decimals: number;
}

// One imperial decimal is coarser than the stored precision, so a value reads back as typed.
export const HEIGHT_UNITS: Record<Units, DisplayUnit> = {
  metric: { symbol: 'm', factor: 1, decimals: HEIGHT_DECIMALS },
  imperial: { symbol: 'ft', factor: METERS_PER_FOOT, decimals: 1 },
};

export const DIAMETER_UNITS: Record<Units, DisplayUnit> = {
  metric: { symbol: 'cm', factor: 1, decimals: DIAMETER_DECIMALS },
  imperial: { symbol: 'in', factor: 2.54, decimals: 1 },
};

export const AREA_UNITS: Record<Units, DisplayUnit> = {
  metric: { symbol: 'ha', factor: SQUARE_METERS_PER_HECTARE, decimals: 2 },
  imperial: { symbol: 'ac', factor: 4046.8564224, decimals: 2 },
};

/** Converts a stored metric value to `unit`, rounded half-up to the unit's decimals. */
export function toDisplayValue(storedValue: number, unit: DisplayUnit): number {
  return roundHalfUp(storedValue / unit.factor, unit.decimals);
}

/** Trees per hectare or per acre. 0 when `areaM2` is not positive. */
export function calculateDensity(treeCount: number, areaM2: number, units: Units): number {
  return areaM2 > 0 ? (treeCount / areaM2) * AREA_UNITS[units].factor : 0;
}
