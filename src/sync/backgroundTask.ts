import pLimit from 'p-limit';

import type { Clock, Unsubscribe } from '@/device/types';

export interface BackgroundTask {
  /** Resolves after a run that begins after this call. Calls made while one waits share it. */
  requestRun(): Promise<void>;
  /** Lets runs schedule their successor. */
  start(): void;
  /** Cancels the timer and the waiting run. The active run sees it through `isStopped`. */
  stop(): void;
}

/**
 * Never has two calls of `run` active. `run` must not reject; it resolves to the delay in
 * milliseconds before the next run, or to Infinity for none.
 */
export function createBackgroundTask(
  clock: Clock,
  run: (isStopped: () => boolean) => Promise<number>,
): BackgroundTask {
  const enqueue = pLimit(1);
  let status: 'created' | 'started' | 'stopped' = 'created';
  let waitingRun: Promise<void> | null = null;
  let cancelTimer: Unsubscribe | undefined;
  const isStopped = (): boolean => status === 'stopped';

  async function runAndSchedule(): Promise<void> {
    waitingRun = null;
    cancelTimer?.();
    if (isStopped()) return;
    const delayMs = await run(isStopped);
    if (status === 'started' && delayMs !== Infinity) {
      cancelTimer = clock.startTimer(() => void requestRun(), delayMs);
    }
  }

  function requestRun(): Promise<void> {
    waitingRun ??= enqueue(runAndSchedule);
    return waitingRun;
  }

  return {
    requestRun,
    start() {
      status = 'started';
    },
    stop() {
      status = 'stopped';
      cancelTimer?.();
    },
  };
}
