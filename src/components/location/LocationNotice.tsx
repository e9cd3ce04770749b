import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base';
import { useDependencies } from '@/hooks/useDependencies';
import { useLocationAccess } from '@/hooks/useLocationAccess';

/** Says why there is no precise position and offers the next step. Empty once access is granted. */
export function LocationNotice({ onDismiss }: { onDismiss?: () => void }): ReactElement | null {
  const { t } = useTranslation(['location', 'common']);
  const { system } = useDependencies().device;
  const { access, requestAccess } = useLocationAccess();
  if (access === undefined || access === 'granted') return null;

  const openSettings = () =>
    access === 'servicesDisabled' ? system.openLocationSettings() : system.openSettings();
  const canPrompt = access === 'undetermined' || access === 'denied';
  const action = canPrompt
    ? { label: t('allow'), onPress: () => void requestAccess() }
    : { label: t('common:actions.openSettings'), onPress: () => void openSettings() };

  return (
    <Banner
      tone={access === 'undetermined' ? 'info' : 'warning'}
      icon={access === 'undetermined' ? 'map-marker-radius-outline' : 'map-marker-off-outline'}
      title={t(`access.${access}.title`)}
      message={t(`access.${access}.message`)}
      action={action}
      onDismiss={onDismiss}
    />
  );
}
