import Constants from 'expo-constants';

import { getApiBaseUrl, hasGoogleMapsKey } from './buildSettings';

jest.mock('expo-constants', () => ({}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

function setConfig(extra: object, hostUri?: string) {
  Object.assign(Constants, { expoConfig: { extra, hostUri } });
}

it('uses the configured address without its trailing slash', () => {
  setConfig({ apiBaseUrl: 'https://trees.example.org/' }, '192.0.2.7:8081');

  expect(getApiBaseUrl()).toBe('https://trees.example.org');
});

it("uses Metro's host when no address is configured", () => {
  setConfig({ developmentApiPort: 3000 }, '192.0.2.7:8081');

  expect(getApiBaseUrl()).toBe('http://192.0.2.7:3000');
});

it('names the missing setting when there is no address and no Metro', () => {
  setConfig({ developmentApiPort: 3000 });

  expect(getApiBaseUrl).toThrow('API_BASE_URL');
});

it('reports no map key when only the other platform has one', () => {
  setConfig({ hasGoogleMapsKey: { android: true, ios: false } });

  expect(hasGoogleMapsKey()).toBe(false);
});
