import { minBy } from 'lodash';

import type { Clock } from '@/device/types';

export interface FakeClock extends Clock {
  /** Moves time forward and fires each timer that becomes due, in order. */
  advanceTime(durationMs: number): void;
  /** Changes the wall clock, as the user can. Timers are monotonic, so none fires. */
  setTime(timeMs: number): void;
  /** Drops every timer, as the end of the app's process does. */
  cancelTimers(): void;
}

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

const DEFAULT_START_TIME_MS = Date.parse('2026-06-15T09:00:00.000Z');

export function createFakeClock(startTimeMs = DEFAULT_START_TIME_MS): FakeClock {
  const timers = new Set<Timer>();
  let elapsedMs = 0;
  let originMs = startTimeMs;

  return {
    getTimeMs: () => originMs + elapsedMs,
    startTimer(callback, delayMs) {
      const timer = { dueAtMs: elapsedMs + Math.max(delayMs, 0), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      let timer = minBy([...timers], 'dueAtMs');
      while (timer && timer.dueAtMs <= endMs) {
        timers.delete(timer);
        elapsedMs = timer.dueAtMs;
        timer.callback();
        timer = minBy([...timers], 'dueAtMs');
      }
      elapsedMs = endMs;
    },
    setTime(timeMs) {
      originMs = timeMs - elapsedMs;
    },
    cancelTimers: () => timers.clear(),
  };
}
