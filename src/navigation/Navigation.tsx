import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogProvider, QueryState } from '@/components/base';
import { useAccountQuery } from '@/hooks/useAccount';
import { useDependencies } from '@/hooks/useDependencies';
import { useSettingsQuery } from '@/hooks/useSettings';
import { findPreferredLanguage } from '@/i18n/createI18n';
import { useNavigationTheme } from '@/styles/navigationTheme';

import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

/** Waits for the settings and the account, which screens then read without a loading state. */
export function Navigation(): ReactElement {
  const { device } = useDependencies();
  const { i18n } = useTranslation();
  const theme = useNavigationTheme();
  const settingsQuery = useSettingsQuery();
  const accountQuery = useAccountQuery();

  const language =
    settingsQuery.data?.language ?? findPreferredLanguage(device.system.getLanguageTags());
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <QueryState<unknown> query={accountQuery.data === undefined ? accountQuery : settingsQuery}>
      {() => (
        <NavigationContainer ref={navigationRef} theme={theme}>
          <DialogProvider>
            <RootNavigator />
          </DialogProvider>
        </NavigationContainer>
      )}
    </QueryState>
  );
}
