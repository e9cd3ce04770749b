import { PermissionStatus } from 'expo';
import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location');
const mockedLocation = jest.mocked(Location);

function setPermission(changes: object, areServicesEnabled = true) {
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue({
    status: PermissionStatus.GRANTED,
    granted: true,
    canAskAgain: true,
    expires: 'never',
    ...changes,
  });
}

function startWatching() {
  const [listener, remove] = [jest.fn(), jest.fn()];
  mockedLocation.watchPositionAsync.mockReset().mockResolvedValue({ remove });
  const stopWatching = location.watchPosition(listener);
  const [options, callback, emitError] = mockedLocation.watchPositionAsync.mock.calls[0];
  const emitPosition = (accuracy: number | null) =>
    callback({ coords: { longitude: 36.8, latitude: -1.3, accuracy }, timestamp: 7 } as never);
  return { listener, remove, stopWatching, options, emitPosition, emitError };
}

const DENIED = { status: PermissionStatus.DENIED, granted: false };

it.each([
  ['granted', { android: { accuracy: 'fine' } }],
  ['approximate', { android: { accuracy: 'coarse' } }],
  ['approximate', { ios: { accuracy: 'reduced' } }],
  [
    'undetermined',
    { status: PermissionStatus.UNDETERMINED, granted: false, ios: { accuracy: 'reduced' } },
  ],
  ['denied', DENIED],
  ['blocked', { ...DENIED, canAskAgain: false }],
])('reports %s for the permission %j', async (expectedAccess, permission) => {
  setPermission(permission);

  expect(await location.getAccess()).toBe(expectedAccess);
});

it('reports disabled services when iOS presents them as a denied permission', async () => {
  setPermission({ ...DENIED, canAskAgain: false }, false);

  expect(await location.getAccess()).toBe('servicesDisabled');
});

it('watches without a distance filter', () => {
  expect(startWatching().options).toMatchObject({ distanceInterval: 0, timeInterval: 1000 });
});

it('delivers a fix with its longitude first', () => {
  const { listener, emitPosition } = startWatching();

  emitPosition(4);

  expect(listener).toHaveBeenCalledWith({ point: [36.8, -1.3], accuracyM: 4, timestampMs: 7 });
});

it.each([null, 0, -1])('reports an unknown accuracy when the platform gives %s', (accuracy) => {
  const { listener, emitPosition } = startWatching();

  emitPosition(accuracy);

  expect(listener.mock.calls[0][0].accuracyM).toBeNull();
});

it('removes a watch that is stopped before it has started', async () => {
  const { remove, stopWatching } = startWatching();

  stopWatching();
  await new Promise(process.nextTick);

  expect(remove).toHaveBeenCalledTimes(1);
});

it('delivers no fix after the watch is stopped', () => {
  const { listener, stopWatching, emitPosition } = startWatching();

  stopWatching();
  emitPosition(4);

  expect(listener).not.toHaveBeenCalled();
});

describe('after the platform ends the watch with an error', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('starts a new watch', async () => {
    startWatching().emitError?.('Location services are disabled');

    await jest.runAllTimersAsync();

    expect(mockedLocation.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  it('starts no new watch once it is stopped', async () => {
    const { emitError, stopWatching } = startWatching();
    emitError?.('Location services are disabled');

    stopWatching();
    await jest.runAllTimersAsync();

    expect(mockedLocation.watchPositionAsync).toHaveBeenCalledTimes(1);
  });
});
