import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform, Share } from 'react-native';

import { system } from './system';

jest.mock('expo-keep-awake');

function findAppStateHandler(eventName: string) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return calls.findLast(([name]) => name === eventName)?.[1];
}

it('notifies the foreground listener on Android when the quick settings close', () => {
  const listener = jest.fn();
  system.watchForeground(listener);

  findAppStateHandler('focus')?.('active');

  expect(listener).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('notifies the foreground listener only when the app becomes active', () => {
  const listener = jest.fn();
  system.watchForeground(listener);
  const handleChange = findAppStateHandler('change')!;

  (['inactive', 'background', 'active'] as const).forEach((state) => handleChange(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('shares a link in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'https://example.org/r/RM-7K4Q2M';

  await system.shareLink(url);

  expect(share).toHaveBeenCalledWith(Platform.select({ ios: { url }, default: { message: url } }));
});

it('releases only its own keep-awake lock when two callers hold one', async () => {
  const activate = jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  const releaseFirstLock = system.keepScreenAwake();
  system.keepScreenAwake();

  releaseFirstLock();
  await new Promise(process.nextTick);

  const [[firstTag], [secondTag]] = activate.mock.calls;
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
  expect(firstTag).not.toBe(secondTag);
});

describe('openLocationSettings', () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent');

  it("opens the phone's location page", async () => {
    sendIntent.mockResolvedValue();

    await system.openLocationSettings();

    expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  it("opens the app's page where the platform has no such link", async () => {
    sendIntent.mockRejectedValue(new Error('Unsupported'));

    await system.openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
