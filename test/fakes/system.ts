import type { SystemDevice } from '@/device/types';

import { createListeners } from './listeners';

export interface FakeSystem extends SystemDevice {
  languageTags: string[];
  copiedTexts: string[];
  sharedLinks: string[];
  settingsOpenCount: number;
  locationSettingsOpenCount: number;
  hapticCount: number;
  keepAwakeCount: number;
  /** Tells the app that it has returned to the foreground. */
  enterForeground(): void;
}

export function createFakeSystem(): FakeSystem {
  const foregroundListeners = createListeners();

  const system: FakeSystem = {
    languageTags: ['en-US'],
    copiedTexts: [],
    sharedLinks: [],
    settingsOpenCount: 0,
    locationSettingsOpenCount: 0,
    hapticCount: 0,
    keepAwakeCount: 0,
    createUuid: () => crypto.randomUUID(),
    getLanguageTags: () => system.languageTags,
    getAppVersion: () => '1.0.0',
    watchForeground: foregroundListeners.addListener,
    enterForeground: () => foregroundListeners.notifyListeners(),
    async openSettings() {
      system.settingsOpenCount += 1;
    },
    async openLocationSettings() {
      system.locationSettingsOpenCount += 1;
    },
    async copyText(text) {
      system.copiedTexts.push(text);
    },
    async shareLink(url) {
      system.sharedLinks.push(url);
    },
    playSuccessHaptic() {
      system.hapticCount += 1;
    },
    keepScreenAwake() {
      system.keepAwakeCount += 1;
      return () => {
        system.keepAwakeCount -= 1;
      };
    },
  };
  return system;
}
