import { act, render, screen, waitFor } from '@testing-library/react-native';
import { merge } from 'lodash';

import { App } from '@/App';
import { createDependencies, type Dependencies } from '@/dependencies';
import { navigationRef } from '@/navigation/navigationRef';

import type { FakeDevice } from '../fakes/device';
import { createApiOptions, createSeededDevice, type PhoneOptions } from './testContext';

interface RenderAppOptions extends PhoneOptions {
  GoogleMap?: Dependencies['GoogleMap'];
}

export interface RenderedApp extends Dependencies {
  device: FakeDevice;
  /** Opens a route directly: `openScreen('Tabs', { screen: 'Menu' })`. */
  openScreen: typeof navigationRef.navigate;
  /** Kills the app and starts it again on the same storage. Use the returned app afterwards. */
  restartApp(): Promise<RenderedApp>;
}

let stopRunningApp: (() => void) | null = null;

afterEach(() => stopRunningApp?.());

/** Renders the real `<App>` on a fake device, and resolves when its navigator is ready. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return launchApp(await createSeededDevice(options), options);
}

async function launchApp(device: FakeDevice, options: RenderAppOptions): Promise<RenderedApp> {
  stopRunningApp?.();
  const dependencies = await createDependencies({
    device,
    GoogleMap: options.GoogleMap,
    ...createApiOptions(device, options.apiBaseUrl),
  });
  const { queryClient } = dependencies;
  // The cache's garbage collection timers would keep Jest from exiting.
  queryClient.setDefaultOptions(
    merge(queryClient.getDefaultOptions(), {
      queries: { gcTime: Infinity },
      mutations: { gcTime: Infinity },
    }),
  );
  render(<App startApp={async () => dependencies} languageTags={device.system.languageTags} />);
  const { unmount } = screen;

  stopRunningApp = () => {
    stopRunningApp = null;
    unmount();
    queryClient.clear();
    device.killApp();
  };
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  return {
    ...dependencies,
    device,
    openScreen: (...route: never[]) =>
      act(() => Reflect.apply(navigationRef.navigate, navigationRef, route)),
    restartApp: () => launchApp(device, options),
  };
}
