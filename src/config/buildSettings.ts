import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What app.config.ts stores under `extra`. */
export interface BuildSettings {
  apiBaseUrl?: string;
  developmentApiPort: number;
  hasGoogleMapsKey: { android: boolean; ios: boolean };
}

function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings;
}

/** Without `API_BASE_URL`, a development build uses the server on the machine that runs Metro. */
export function getApiBaseUrl(): string {
  const { apiBaseUrl, developmentApiPort } = getBuildSettings();
  if (apiBaseUrl) return apiBaseUrl.replace(/\/+$/, '');
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) throw new Error('API_BASE_URL was not set when this app was built');
  return `http://${metroHost}:${developmentApiPort}`;
}

/** Without a key, Google's map crashes on Android and never becomes ready on iOS. */
export function hasGoogleMapsKey(): boolean {
  const { android, ios } = getBuildSettings().hasGoogleMapsKey;
  return Platform.OS === 'ios' ? ios : android;
}
