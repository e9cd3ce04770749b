import memoize from 'lodash/memoize';

import { roundHalfUp } from '@common/rounding.ts';
import type { CalendarDate, Instant } from '@common/types.ts';

import {
  AREA_UNITS,
  DIAMETER_UNITS,
  HEIGHT_UNITS,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  type DisplayUnit,
  type Units,
} from '@/domain/units';

type UnitSymbol = DisplayUnit['symbol'] | 'km' | 'mi' | 'm2' | 'ft2';
type Unit = { symbol: UnitSymbol; factor: number; decimals: number };

const NO_BREAK_SPACE = '\u00a0';
const MISSING_VALUE = '–';
/** Smaller areas would lose their digits in hectares or acres. */
const MIN_LARGE_AREA_M2 = 500;
/** Counted in the short unit: meters or feet. */
const MIN_LONG_DISTANCE = 1000;

const SMALL_AREA_UNITS: Record<Units, Unit> = {
  metric: { symbol: 'm2', factor: 1, decimals: 0 },
  imperial: { symbol: 'ft2', factor: METERS_PER_FOOT ** 2, decimals: 0 },
};
const SHORT_DISTANCE_UNITS: Record<Units, Unit> = {
  metric: { symbol: 'm', factor: 1, decimals: 0 },
  imperial: { symbol: 'ft', factor: METERS_PER_FOOT, decimals: 0 },
};
const LONG_DISTANCE_UNITS: Record<Units, Unit> = {
  metric: { symbol: 'km', factor: 1000, decimals: 1 },
  imperial: { symbol: 'mi', factor: METERS_PER_MILE, decimals: 1 },
};

const FLOAT_TOLERANCE = 1e-9;

/** Quantities are passed in metric. A damaged date or a non-finite number is formatted as a dash. */
export interface Formatters {
  formatNumber: (value: number, decimals: number) => string;
  formatCount: (count: number) => string;
  /** 0.8 becomes "80%". */
  formatPercent: (fraction: number) => string;
  formatHeight: (heightM: number) => string;
  formatDiameter: (diameterCm: number) => string;
  formatArea: (areaM2: number) => string;
  formatDistance: (distanceM: number) => string;
  formatDate: (date: CalendarDate) => string;
  /** The short month and the year. */
  formatMonth: (date: CalendarDate) => string;
  formatTime: (instant: Instant) => string;
  formatDateTime: (instant: Instant) => string;
}

/** Joins the app's language to the phone's region, which decides separators and date order. */
export function buildLocale(language: string, phoneLanguageTags: string[]): string {
  const region = phoneLanguageTags[0]?.match(/-([A-Z]{2}|\d{3})(?:-|$)/)?.[1];
  return region ? `${language}-${region}` : language;
}

// Constructing an Intl formatter is slow on Hermes, so each is built once.
const getNumberFormat = memoize(
  (locale: string, decimals: number, style: 'decimal' | 'percent') =>
    new Intl.NumberFormat(locale, {
      style,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }),
  (...parameters) => parameters.join(),
);

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;
// A calendar date parses as UTC midnight, so formatting it in UTC keeps its day.
const DATE_STYLES = {
  date: { ...DATE_OPTIONS, timeZone: 'UTC' },
  month: { month: 'short', year: 'numeric', timeZone: 'UTC' },
  time: TIME_OPTIONS,
  dateTime: { ...DATE_OPTIONS, ...TIME_OPTIONS },
} as const;

const getDateFormat = memoize(
  (locale: string, style: keyof typeof DATE_STYLES) =>
    new Intl.DateTimeFormat(locale, DATE_STYLES[style]),
  (...parameters) => parameters.join(),
);

export function createFormatters(
  locale: string,
  units: Units,
  getUnitLabel: (symbol: UnitSymbol) => string,
): Formatters {
  const formatNumber = (value: number, decimals: number) =>
    Number.isFinite(value)
      ? getNumberFormat(locale, decimals, 'decimal').format(roundHalfUp(value, decimals))
      : MISSING_VALUE;

  const formatQuantity = (value: number, unit: Unit) =>
    formatNumber(value / unit.factor, unit.decimals) + NO_BREAK_SPACE + getUnitLabel(unit.symbol);

  const formatTimestamp = (text: string, style: keyof typeof DATE_STYLES) => {
    const timeMs = Date.parse(text);
    return Number.isNaN(timeMs) ? MISSING_VALUE : getDateFormat(locale, style).format(timeMs);
  };

  return {
    formatNumber,
    formatCount: (count) => formatNumber(count, 0),
    formatPercent(fraction) {
      if (!Number.isFinite(fraction)) return MISSING_VALUE;
      const percentFormat = getNumberFormat(locale, 0, 'percent');
      const rounded = roundHalfUp(fraction, 2);
      // 999 of 1,000 must not read as all of them, nor 1 of 1,000 as none.
      if (rounded === 0 && fraction > FLOAT_TOLERANCE) return `<${percentFormat.format(0.01)}`;
      if (rounded === 1 && fraction < 1 - FLOAT_TOLERANCE) return `>${percentFormat.format(0.99)}`;
      return percentFormat.format(rounded);
    },
    formatHeight: (heightM) => formatQuantity(heightM, HEIGHT_UNITS[units]),
    formatDiameter: (diameterCm) => formatQuantity(diameterCm, DIAMETER_UNITS[units]),
    formatArea: (areaM2) =>
      formatQuantity(areaM2, (areaM2 < MIN_LARGE_AREA_M2 ? SMALL_AREA_UNITS : AREA_UNITS)[units]),
    formatDistance: (distanceM) => {
      const shortUnit = SHORT_DISTANCE_UNITS[units];
      const isShort = distanceM / shortUnit.factor < MIN_LONG_DISTANCE;
      return formatQuantity(distanceM, isShort ? shortUnit : LONG_DISTANCE_UNITS[units]);
    },
    formatDate: (date) => formatTimestamp(date, 'date'),
    formatMonth: (date) => formatTimestamp(date, 'month'),
    formatTime: (instant) => formatTimestamp(instant, 'time'),
    formatDateTime: (instant) => formatTimestamp(instant, 'dateTime'),
  };
}
