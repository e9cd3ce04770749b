import { isDiameterInRange, isHeightInRange } from '@common/measurementRules.ts';
import { roundDiameter, roundHeight } from '@common/rounding.ts';

import {
  DIAMETER_UNITS,
  type DisplayUnit,
  HEIGHT_UNITS,
  type Units,
  toDisplayValue,
} from '../units';
import { type ParseResult, parseDecimal } from './numberParsing';

function parseSize(
  text: string,
  unit: DisplayUnit,
  roundSize: (size: number) => number,
  isInRange: (size: number) => boolean,
): ParseResult {
  const parsed = parseDecimal(text);
  if (parsed.error) return parsed;
  const value = roundSize(parsed.value * unit.factor);
  return isInRange(value) ? { value, error: null } : { value: null, error: 'out_of_range' };
}

/** Reads meters or feet, and returns rounded meters. */
export function parseHeight(text: string, units: Units): ParseResult {
  return parseSize(text, HEIGHT_UNITS[units], roundHeight, isHeightInRange);
}

/** Reads centimeters or inches, and returns rounded centimeters. */
export function parseDiameter(text: string, units: Units): ParseResult {
  return parseSize(text, DIAMETER_UNITS[units], roundDiameter, isDiameterInRange);
}

/** Adds a decimal when the usual text would parse to another stored value, as 1.24 m in feet does. */
function formatSizeInput(
  storedValue: number,
  unit: DisplayUnit,
  parseText: (text: string) => ParseResult,
): string {
  const formatText = (decimals: number): string =>
    toDisplayValue(storedValue, { ...unit, decimals }).toFixed(decimals);
  const text = formatText(unit.decimals);
  const isLossless = unit.factor === 1 || parseText(text).value === storedValue;
  return isLossless ? text : formatText(unit.decimals + 1);
}

/** The input text that `parseHeight` reads back as `heightM`. */
export function formatHeightInput(heightM: number, units: Units): string {
  return formatSizeInput(heightM, HEIGHT_UNITS[units], (text) => parseHeight(text, units));
}

/** The input text that `parseDiameter` reads back as `diameterCm`. */
export function formatDiameterInput(diameterCm: number, units: Units): string {
  return formatSizeInput(diameterCm, DIAMETER_UNITS[units], (text) => parseDiameter(text, units));
}
