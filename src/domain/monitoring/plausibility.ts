import { DAYS_PER_YEAR } from '@common/growth.ts';
import { isTallAndThin } from '@common/measurementRules.ts';
import type { CalendarDate } from '@common/types.ts';

import { countDaysBetween } from '../calendarDate';
import type { Measurement } from '../registration';
import type { RemeasurementValues } from './remeasurementInput';

export type PlausibilityWarning =
  | 'beforeLastVisit'
  | 'resprouted'
  | 'tallAndThin'
  | 'heightDecreased'
  | 'heightIncreased'
  | 'diameterDecreased'
  | 'diameterIncreased';

/** `tolerance` is the measuring error that is allowed on a small tree. */
interface ChangeLimits {
  tolerance: number;
  maxYearlyIncrease: number;
}

const HEIGHT_LIMITS_M: ChangeLimits = { tolerance: 0.2, maxYearlyIncrease: 5 };
const DIAMETER_LIMITS_CM: ChangeLimits = { tolerance: 0.5, maxYearlyIncrease: 8 };
/** The measuring error that is allowed on a large tree, as a fraction of its previous size. */
const RELATIVE_TOLERANCE = 0.2;

function findImplausibleChange(
  previousSize: number | null,
  size: number | null,
  elapsedYears: number,
  limits: ChangeLimits,
): 'Decreased' | 'Increased' | null {
  if (previousSize === null || size === null) return null;
  const tolerance = Math.max(limits.tolerance, previousSize * RELATIVE_TOLERANCE);
  const change = size - previousSize;
  if (change < -tolerance) return 'Decreased';
  return change > tolerance + limits.maxYearlyIncrease * elapsedYears ? 'Increased' : null;
}

function listChangeWarnings(
  previous: Measurement,
  values: RemeasurementValues,
  visitDate: CalendarDate,
): PlausibilityWarning[] {
  if (visitDate < previous.visitDate) return ['beforeLastVisit'];
  if (values.alive && !previous.alive) return ['resprouted'];

  const years = countDaysBetween(previous.visitDate, visitDate) / DAYS_PER_YEAR;
  const height = findImplausibleChange(previous.heightM, values.heightM, years, HEIGHT_LIMITS_M);
  const diameter = findImplausibleChange(
    previous.diameterCm,
    values.diameterCm,
    years,
    DIAMETER_LIMITS_CM,
  );
  const warnings: PlausibilityWarning[] = [];
  if (height) warnings.push(`height${height}`);
  if (diameter) warnings.push(`diameter${diameter}`);
  return warnings;
}

/** What the user must confirm before `values` are saved. None of it makes them invalid. */
export function listPlausibilityWarnings(
  previous: Measurement | undefined,
  values: RemeasurementValues,
  visitDate: CalendarDate,
): PlausibilityWarning[] {
  const warnings = previous ? listChangeWarnings(previous, values, visitDate) : [];
  const { heightM, diameterCm } = values;
  const isThin = heightM !== null && diameterCm !== null && isTallAndThin(heightM, diameterCm);
  return isThin ? [...warnings, 'tallAndThin'] : warnings;
}
