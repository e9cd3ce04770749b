import { isLatitudeInRange, isLongitudeInRange } from '@common/coordinates.ts';
import type { Position } from '@common/types.ts';

import type { ParseResult } from './numberParsing';

export type CoordinateAxis = 'latitude' | 'longitude';

// "O" is west in Spanish, French and Portuguese, and "L" is east in Portuguese.
const HEMISPHERES: Record<CoordinateAxis, Record<string, number>> = {
  latitude: { N: 1, S: -1 },
  longitude: { E: 1, L: 1, W: -1, O: -1 },
};

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEWOL+-])? ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?"?)?)?)? ?([NSEWOL])?$`,
);
const MAX_PAIR_LENGTH = 100;

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere letter. */
export function parseCoordinate(text: string, axis: CoordinateAxis): ParseResult {
  const normalized = normalizeSymbols(text);
  if (normalized === '') return { value: null, error: 'required' };
  const match = ANGLE_PATTERN.exec(normalized);
  if (!match) return { value: null, error: 'invalid' };

  const [, prefix, degreeText, minuteText, secondText, suffix] = match;
  const signs: Record<string, number> = { ...HEMISPHERES[axis], '+': 1, '-': -1 };
  const sign = signs[prefix ?? suffix ?? '+'];
  const [degrees = 0, minutes = 0, seconds = 0] = [degreeText, minuteText, secondText].map((part) =>
    Number(part?.replace(',', '.') ?? 0),
  );
  if (!sign || (prefix && suffix) || minutes >= 60 || seconds >= 60) {
    return { value: null, error: 'invalid' };
  }

  const value = sign * (degrees + minutes / 60 + seconds / 3600) || 0;
  const isInRange = axis === 'latitude' ? isLatitudeInRange(value) : isLongitudeInRange(value);
  return isInRange ? { value, error: null } : { value: null, error: 'out_of_range' };
}

/** Latitude comes first, unless hemisphere letters say otherwise. */
function parseSplitPair(firstText: string, secondText: string): Position | null {
  const isLongitudeFirst = /[EWOL]/.test(firstText);
  const latitude = parseCoordinate(isLongitudeFirst ? secondText : firstText, 'latitude');
  const longitude = parseCoordinate(isLongitudeFirst ? firstText : secondText, 'longitude');
  return latitude.error || longitude.error ? null : [longitude.value, latitude.value];
}

/**
 * Reads a pasted pair such as `-1.2921, 36.8219`. Null when `text` is not a pair, which includes
 * `-1,29`: that is one value with a decimal comma.
 */
export function parseCoordinatePair(text: string): Position | null {
  const normalized = normalizeSymbols(text.replace(/[()[\]]/g, ''));
  const isSingleValue = ANGLE_PATTERN.test(normalized);
  if (isSingleValue || normalized.length > MAX_PAIR_LENGTH) return null;

  for (const separator of normalized.matchAll(/ ?[;,] | ?[;,]| /g)) {
    const position = parseSplitPair(
      normalized.slice(0, separator.index),
      normalized.slice(separator.index + separator[0].length),
    );
    if (position) return position;
  }
  return null;
}

/** Six decimals resolve about 0.1 m. */
export function formatCoordinate(degrees: number): string {
  return degrees.toFixed(6);
}

/** Latitude first, as map apps show and accept it. */
export function formatPosition([longitude, latitude]: Position): string {
  return `${formatCoordinate(latitude)}, ${formatCoordinate(longitude)}`;
}
