import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { GoogleMap } from '@/components/map/GoogleMap';
import { getApiBaseUrl, hasGoogleMapsKey } from '@/config/buildSettings';
import { createDependencies, type Dependencies } from '@/dependencies';
import { createExpoDevice } from '@/device/expo/createExpoDevice';
import { system } from '@/device/expo/system';

function startApp(): Promise<Dependencies> {
  return createDependencies({
    device: createExpoDevice(),
    apiBaseUrl: getApiBaseUrl(),
    // Only React Native's XMLHttpRequest can upload a photo from its file URI.
    apiAdapter: 'xhr',
    GoogleMap: hasGoogleMapsKey() ? GoogleMap : undefined,
  });
}

registerRootComponent(() =>
  createElement(App, { startApp, languageTags: system.getLanguageTags() }),
);
