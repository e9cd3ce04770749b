import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ErrorState, LoadingState, Screen } from '@/components/base';
import type { Dependencies } from '@/dependencies';
import { createI18n, findPreferredLanguage } from '@/i18n/createI18n';
import { useTheme } from '@/styles';
import { fontAssets } from '@/styles/fonts';

import { RunningApp } from './RunningApp';

interface AppProps {
  /** Called at launch, and again when the user retries after a failure. */
  startApp: () => Promise<Dependencies>;
  /** The phone's languages: for its region, and until the settings are readable. */
  languageTags?: string[];
}

type Startup =
  { state: 'starting' } | { state: 'failed' } | { state: 'running'; dependencies: Dependencies };

export function App({ startApp, languageTags = [] }: AppProps): ReactElement {
  const { colors } = useTheme();
  const [i18n] = useState(() => createI18n(findPreferredLanguage(languageTags), languageTags));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [startup, setStartup] = useState<Startup>({ state: 'starting' });

  useEffect(() => {
    if (startup.state !== 'starting') return;
    startApp().then(
      (dependencies) => setStartup({ state: 'running', dependencies }),
      (error: unknown) => {
        console.error(error);
        setStartup({ state: 'failed' });
      },
    );
  }, [startApp, startup.state]);

  function renderContent(): ReactElement | null {
    if (!areFontsLoaded && !fontError) return null;
    if (startup.state === 'running') return <RunningApp dependencies={startup.dependencies} />;
    return (
      <Screen scrollable={false}>
        {startup.state === 'failed' ? (
          <ErrorState onRetry={() => setStartup({ state: 'starting' })} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="auto" />
          <ErrorBoundary>{renderContent()}</ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
