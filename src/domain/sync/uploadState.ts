import type { Instant } from '@common/types.ts';

import type { RegistrationStatus } from '../registration';

/** The delay before the first, second and third automatic retry. Later retries are manual. */
const RETRY_DELAYS_MS = [1, 5, 30].map((minutes) => minutes * 60_000);

/**
 * - `unreachable`: no reply from the API, which includes a captive portal's page.
 * - `transient`: a timeout, 5xx, 408 or 429. The same request can succeed later.
 * - `unauthorized`: the API answered 401.
 * - `refused`: the API answered another 4xx and stored nothing.
 */
export type FailureKind = 'unreachable' | 'transient' | 'unauthorized' | 'refused';

/** The state of a registration or remeasurement that waits in the upload queue. */
export interface QueueState {
  status: 'pending' | 'uploading' | 'error';
  /** The number of failed attempts that count towards the backoff. */
  attemptCount: number;
  /** Null unless an automatic retry is scheduled. */
  nextAttemptAt: Instant | null;
}

export interface UploadFailure {
  /** The ID of the registration or remeasurement. */
  id: string;
  kind: FailureKind;
  code: string;
  message: string;
}

export function getStateAfterFailure(
  kind: FailureKind,
  attemptCount: number,
  nowMs: number,
): QueueState {
  if (kind === 'unreachable' || kind === 'unauthorized') {
    return { status: 'pending', attemptCount, nextAttemptAt: null };
  }
  const retryDelayMs = kind === 'transient' ? RETRY_DELAYS_MS[attemptCount] : undefined;
  return {
    status: 'error',
    attemptCount: attemptCount + 1,
    nextAttemptAt: retryDelayMs === undefined ? null : new Date(nowMs + retryDelayMs).toISOString(),
  };
}

/** Milliseconds until the next automatic attempt: 0 when due, Infinity when only manual. */
export function calculateAttemptDelayMs(state: QueueState, nowMs: number): number {
  if (state.status !== 'error') return 0;
  if (state.nextAttemptAt === null) return Infinity;
  const remainingMs = Date.parse(state.nextAttemptAt) - nowMs;
  // More time than the whole delay can remain only when the clock was moved back.
  const scheduledDelayMs = RETRY_DELAYS_MS[state.attemptCount - 1] ?? 0;
  return remainingMs > 0 && remainingMs <= scheduledDelayMs ? remainingMs : 0;
}

/** True while the item is in the upload queue and no request for it is in flight. */
export function isWaitingInQueue(status: RegistrationStatus | null): boolean {
  return status === 'pending' || status === 'error';
}
