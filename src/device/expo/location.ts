import * as Location from 'expo-location';

import type { LocationAccess, LocationDevice, LocationFix, Unsubscribe } from '../types';
import { getPermissionAccess } from './permission';

const RESTART_DELAY_MS = 3000;
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android's default filter of 25 to 100 m would give a walker the previous corner again.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // Checked first, because iOS reports disabled services as a denied permission.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return permission.granted && isApproximate ? 'approximate' : getPermissionAccess(permission);
}

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    point: [coords.longitude, coords.latitude],
    // An unknown accuracy arrives as null, as 0 on Android, or as a negative number on iOS.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    timestampMs: timestamp,
  };
}

function watchPosition(listener: (fix: LocationFix) => void): Unsubscribe {
  let isWatching = true;
  let subscription: Promise<Location.LocationSubscription | void>;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function startWatch(): void {
    subscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      (position) => isWatching && listener(convertToFix(position)),
      scheduleRestart,
    ).catch(scheduleRestart);
  }

  function removeWatch(): void {
    clearTimeout(restartTimer);
    void subscription.then((startedSubscription) => startedSubscription?.remove());
  }

  // iOS ends a watch permanently at its first error, such as location being off for a moment.
  function scheduleRestart(): void {
    if (!isWatching) return;
    removeWatch();
    restartTimer = setTimeout(startWatch, RESTART_DELAY_MS);
  }

  startWatch();
  return () => {
    isWatching = false;
    removeWatch();
  };
}

export const location: LocationDevice = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),
  watchPosition,
};
