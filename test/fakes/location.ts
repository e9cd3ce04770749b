import type { Position } from '@common/types.ts';

import type { Clock, LocationAccess, LocationDevice, LocationFix } from '@/device/types';

import { createListeners } from './listeners';

export interface FakeLocation extends LocationDevice {
  access: LocationAccess;
  /** What the user answers at the next system prompt. */
  promptResult: LocationAccess;
  /** While false, the receiver delivers no fix. */
  hasSignal: boolean;
  /** Moves the phone and delivers a fix at once. `accuracyM` keeps its value when omitted. */
  setPosition(point: Position, accuracyM?: number | null): void;
  getPosition(): Omit<LocationFix, 'timestampMs'>;
  getWatcherCount(): number;
}

const DEFAULT_POINT: Position = [36.8, -1.3];
const FIX_INTERVAL_MS = 1000;

/** A watcher receives a fix right after it subscribes, then one per second of `clock`. */
export function createFakeLocation(clock: Clock): FakeLocation {
  const watchers = createListeners();
  let position: Omit<LocationFix, 'timestampMs'> = { point: DEFAULT_POINT, accuracyM: 5 };

  const location: FakeLocation = {
    access: 'granted',
    promptResult: 'granted',
    hasSignal: true,
    getAccess: async () => location.access,
    async requestAccess() {
      if (['undetermined', 'denied'].includes(location.access)) {
        location.access = location.promptResult;
      }
      return location.access;
    },
    watchPosition(listener) {
      let isWatching = true;
      function deliverFix(): void {
        const isAllowed = ['granted', 'approximate'].includes(location.access);
        if (isWatching && isAllowed && location.hasSignal) {
          listener({ ...position, timestampMs: clock.getTimeMs() });
        }
      }
      function handleTimer(): void {
        cancelTimer = clock.startTimer(handleTimer, FIX_INTERVAL_MS);
        deliverFix();
      }
      let cancelTimer = clock.startTimer(handleTimer, FIX_INTERVAL_MS);
      const removeWatcher = watchers.addListener(deliverFix);
      void Promise.resolve().then(deliverFix);
      return () => {
        isWatching = false;
        cancelTimer();
        removeWatcher();
      };
    },
    setPosition(point, accuracyM = position.accuracyM) {
      position = { point, accuracyM };
      watchers.notifyListeners();
    },
    getPosition: () => position,
    getWatcherCount: watchers.countListeners,
  };
  return location;
}
