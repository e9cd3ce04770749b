import { SQUARE_METERS_PER_HECTARE } from '../../../common/geometry.ts';
import { DIAMETER_DECIMALS, HEIGHT_DECIMALS, roundHalfUp } from '../../../common/rounding.ts';
import type { Interval } from '../../../common/survival.ts';
import type { CalendarDate, DeathCause, Position } from '../../../common/types.ts';
import type { Month, Period } from '../reports/types.ts';

const LOCALE = 'en-GB';
const MIN_HECTARE_AREA_M2 = 1000;
const FLOAT_TOLERANCE = 1e-9;

const DEATH_LABELS: Record<DeathCause, string> = {
  drought: 'Died of drought',
  fire: 'Died in a fire',
  flood: 'Died in a flood',
  grazing: 'Died from grazing',
  disease: 'Died of disease',
  not_found: 'Not found',
  other: 'Dead',
};

function createNumberFormatter(maxDecimals: number, minDecimals = 0): (value: number) => string {
  const format = new Intl.NumberFormat(LOCALE, {
    minimumFractionDigits: minDecimals,
    maximumFractionDigits: maxDecimals,
  });
  return (value) => format.format(roundHalfUp(value, maxDecimals));
}

/** Date-only text parses as midnight UTC, so formatting in UTC returns the same day. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: string) => string {
  const format = new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' });
  return (date) => format.format(new Date(date));
}

const formatTenths = createNumberFormatter(1);
const formatHundredths = createNumberFormatter(2);
const formatHeightValue = createNumberFormatter(HEIGHT_DECIMALS, HEIGHT_DECIMALS);
const formatDiameterValue = createNumberFormatter(DIAMETER_DECIMALS, DIAMETER_DECIMALS);
const compactFormat = new Intl.NumberFormat('en', { notation: 'compact' });

export const formatCount = createNumberFormatter(0);
export const formatDate: (date: CalendarDate) => string = createDateFormatter({
  dateStyle: 'medium',
});
export const formatMonth: (month: Month) => string = createDateFormatter({
  month: 'short',
  year: 'numeric',
});

export function formatCompactCount(count: number): string {
  return compactFormat.format(count);
}

export function formatTreeCount(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'tree' : 'trees'}`;
}

export function formatRegistrationCount(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'registration' : 'registrations'}`;
}

/** 0% and 100% mean none and all, so a rate that only rounds to them says so. */
export function formatPercent(rate: number): string {
  const text = formatTenths(rate * 100);
  if (text === '0' && rate > FLOAT_TOLERANCE) return '<0.1%';
  if (text === '100' && rate < 1 - FLOAT_TOLERANCE) return '>99.9%';
  return `${text}%`;
}

export function formatPercentRange({ low, high }: Interval): string {
  return `${formatTenths(low * 100)}–${formatTenths(high * 100)}%`;
}

/** Omits missing facts. The no-break space keeps a separator from starting a line. */
export function joinFacts(facts: (string | null)[]): string {
  return facts.filter(Boolean).join('\u00A0· ');
}

export function formatHeight(heightM: number): string {
  return `${formatHeightValue(heightM)} m`;
}

export function formatDiameter(diameterCm: number): string {
  return `${formatDiameterValue(diameterCm)} cm`;
}

export function formatArea(areaM2: number): string {
  return areaM2 > 0 && areaM2 < MIN_HECTARE_AREA_M2
    ? `${formatCount(areaM2)} m²`
    : `${formatHundredths(areaM2 / SQUARE_METERS_PER_HECTARE)} ha`;
}

export function formatDeath(cause: DeathCause | null): string {
  return DEATH_LABELS[cause ?? 'other'];
}

export function formatPosition([longitude, latitude]: Position): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

export function formatPeriod({ from, to }: Period): string {
  if (from && from === to) return `Trees planted in ${formatMonth(from)}`;
  if (from && to) return `Trees planted from ${formatMonth(from)} to ${formatMonth(to)}`;
  if (from) return `Trees planted since the start of ${formatMonth(from)}`;
  return to ? `Trees planted up to the end of ${formatMonth(to)}` : 'All trees planted so far';
}
