import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { GoogleMap } from '@/components/map/GoogleMap';
import { getApiBaseUrl, hasGoogleMapsKey } from '@/config/buildSettings';
import { createDependencies, type Dependencies } from '@/dependencies';
import { createExpoDevice } from '@/device/expo/createExpoDevice';
import { system } from '@/device/expo/system';

async function startApp(): Promise<Dependencies> {
  try {
    return await createDependencies({
      device: createExpoDevice(),
      apiBaseUrl: getApiBaseUrl(),
      // Only React Native's XMLHttpRequest can upload a photo from its file URI.
      apiAdapter: 'xhr',
      GoogleMap: hasGoogleMapsKey() ? GoogleMap : undefined,
    });
  } finally {
    SplashScreen.hide();
  }
}

// By default it hides at the first frame, which is empty until the fonts have loaded.
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() =>
  createElement(App, { startApp, languageTags: system.getLanguageTags() }),
);
