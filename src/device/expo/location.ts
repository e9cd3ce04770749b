import * as Location from 'expo-location';

import type { LocationAccess, LocationDevice, LocationFix } from '../types';
import { getPermissionAccess } from './permission';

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

export const location: LocationDevice = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),
  watchPosition(listener) {
    let isWatching = true;
    const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (position) => {
      if (isWatching) listener(convertToFix(position));
    }).catch((error: unknown) => {
      // The caller sees no fix and applies its own timeout.
      console.warn('watchPositionAsync failed', error);
      return null;
    });
    return () => {
      isWatching = false;
      void subscription.then((startedSubscription) => startedSubscription?.remove());
    };
  },
};
