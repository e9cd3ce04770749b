import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import { noop } from 'lodash';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { AccessibilityInfo } from 'react-native';

import { App } from '@/App';
import { createDependencies, type Dependencies } from '@/dependencies';
import type { Settings } from '@/domain/settings';
import { navigationRef } from '@/navigation/navigationRef';

import { ignoreWarnings } from '../../test/support/ignoreWarnings';
import { ControlPanel } from './ControlPanel';
import { startWalkSimulation, useControls } from './controls';
import { createPreviewDevice } from './device';
import { simulateFontScale } from './fontScale';
import type { PreviewOptions } from './types';

const MAX_PHONE_WIDTH_PX = 600;
const MIN_OPEN_PANEL_WIDTH_PX = 720;

ignoreWarnings([
  // React Navigation objects to minified component names.
  'Got a component with the name',
  // The preview saves its own snapshots and does not use this file system driver.
  'Ignoring inability to install OPFS',
]);

// react-native-web lacks these two functions.
Object.assign(AccessibilityInfo, {
  announceForAccessibilityWithOptions: noop,
  sendAccessibilityEvent: noop,
});

const options: PreviewOptions = window.previewOptions ?? {
  apiBaseUrl: process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? '',
  languageTags: [...navigator.languages],
};

async function startApp(): Promise<Dependencies> {
  const device = await createPreviewDevice(options);
  const dependencies = await createDependencies({
    device,
    apiBaseUrl: options.apiBaseUrl,
    apiAdapter: device.network.wrapAdapter(getAdapter('xhr')),
  });
  const { flushStorage } = device;
  window.preview = {
    dependencies,
    navigation: navigationRef,
    flushStorage,
    setControls: useControls.setState,
    setLanguage: (language) =>
      void dependencies.queryClient.setQueriesData<Settings>(
        { queryKey: ['settings'] },
        (settings) => settings && { ...settings, language },
      ),
  };
  return dependencies;
}

function PreviewApp(): ReactElement {
  return <App startApp={startApp} languageTags={options.languageTags} />;
}

/** Loads this page again at a phone's size, so that modals and window dimensions follow it. */
function PhoneFrame(): ReactElement {
  return <iframe className="phone-frame" title="Rootmark" src="/" />;
}

function showControlPanel(): void {
  const { body } = window.parent.document;
  body.querySelector('aside')?.remove();
  const container = body.appendChild(document.createElement('aside'));
  const hasRoomForPanel = window.parent.innerWidth >= MIN_OPEN_PANEL_WIDTH_PX;
  createRoot(container).render(<ControlPanel isInitiallyOpen={hasRoomForPanel} />);
}

if (window.innerWidth > MAX_PHONE_WIDTH_PX) {
  registerRootComponent(PhoneFrame);
} else {
  if (options.fontScale) simulateFontScale(options.fontScale);
  registerRootComponent(PreviewApp);
  startWalkSimulation();
  if (!window.previewOptions) showControlPanel();
}
