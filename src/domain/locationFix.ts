import type { LocationAccess, LocationFix } from '@/device/types';

export const MAX_GOOD_ACCURACY_M = 30;
export const MAX_FIX_AGE_MS = 10_000;

export type FixState =
  { quality: 'searching'; fix: null } | { quality: 'good' | 'weak'; fix: LocationFix };

export function getFixState(fix: LocationFix | null): FixState {
  if (fix === null) return { quality: 'searching', fix };
  const { accuracyM } = fix;
  const isGood = accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_GOOD_ACCURACY_M;
  return { quality: isGood ? 'good' : 'weak', fix };
}

/**
 * iOS forwards cached fixes when a watch starts. A fix is current when it agrees with the clock,
 * or, because the phone's clock can be wrong, when it closely follows the previous fix.
 */
export function isCurrentFix(
  fix: LocationFix,
  previousFix: LocationFix | null,
  nowMs: number,
): boolean {
  if (Math.abs(nowMs - fix.timestampMs) <= MAX_FIX_AGE_MS) return true;
  if (previousFix === null) return false;
  const intervalMs = fix.timestampMs - previousFix.timestampMs;
  return intervalMs > 0 && intervalMs <= MAX_FIX_AGE_MS;
}

/** An approximate position still arrives, as a weak fix. */
export function canReceiveFixes(access: LocationAccess | undefined): boolean {
  return access === 'granted' || access === 'approximate';
}

export function isLocationRefused(access: LocationAccess | undefined): boolean {
  return access === 'denied' || access === 'blocked';
}
