import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import { AppState, Linking, Platform, Share } from 'react-native';

import type { SystemDevice } from '../types';

export const system: SystemDevice = {
  createUuid: randomUUID,
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  watchForeground(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      }),
    ];
    // Android stays active under its quick settings, where the user switches location on.
    if (Platform.OS === 'android') subscriptions.push(AppState.addEventListener('focus', listener));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  openSettings: () => Linking.openSettings(),
  async openLocationSettings() {
    // iOS has no public link to its location switch, and `sendIntent` rejects there.
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(() =>
      Linking.openSettings(),
    );
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareLink(url) {
    // Android's share sheet ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
  playSuccessHaptic() {
    // A phone without a vibrator rejects.
    notificationAsync(NotificationFeedbackType.Success).catch(noop);
  },
  keepScreenAwake() {
    const tag = uniqueId('keepScreenAwake');
    // Both calls reject on Android while the activity is destroyed.
    const activation = activateKeepAwakeAsync(tag).catch(noop);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
  },
};
