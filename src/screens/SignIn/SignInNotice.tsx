import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base';
import { useAccount } from '@/hooks/useAccount';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';
import { useIsOffline } from '@/hooks/useSyncState';

export function SignInNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation('account');
  const getErrorText = useSyncErrorText();
  const account = useAccount();
  const isOffline = useIsOffline();

  if (isOffline) {
    return <Banner tone="warning" icon="cloud-off-outline" message={t('form.offline')} />;
  }
  if (error) return <Banner tone="danger" title={t('form.failed')} message={getErrorText(error)} />;
  if (account?.hasToken !== false) return null;
  return <Banner message={t('form.otherUser', { email: account.email })} />;
}
