import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import { difference, uniq } from 'lodash';

import { packages } from '../../package-lock.json';
import { ROOT_DIRECTORY } from '../support/commands';

export interface NativeConfig {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: InfoPlist };
}

/** docs/phone-build.md gives the reason for each permission. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Gradle merges each library's manifest into the app's, which introspection does not show. */
function listLibraryPermissions(): string[] {
  return Object.keys(packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .map((match) => match[1]!);
}

export function verifyPermissions({ android, ios }: NativeConfig): void {
  const entries = (android.manifest.manifest['uses-permission'] ?? []).map((entry) => entry.$);
  const declared = [...entries.map((entry) => entry['android:name']), ...listLibraryPermissions()];
  const blocked = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  assert.deepEqual(uniq(difference(declared, blocked)).sort(), EXPECTED_ANDROID_PERMISSIONS);

  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_PERMISSIONS);
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
}

export function verifyMapKeys(
  { android, ios }: NativeConfig,
  expectedAndroidKey: string,
  expectedIosKey: string,
): void {
  const keyEntry = android.manifest.manifest.application?.[0]?.['meta-data']?.find(
    (entry) => entry.$['android:name'] === 'com.google.android.geo.API_KEY',
  );
  assert.equal(keyEntry?.$['android:value'], expectedAndroidKey);
  assert.equal(ios.infoPlist.GMSApiKey, expectedIosKey);
}
