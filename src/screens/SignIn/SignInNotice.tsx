import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base';
import { useAccount } from '@/hooks/useAccount';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';
import { useIsOffline } from '@/hooks/useSyncState';

interface SignInNoticeProps {
  error: Error | null;
  /** As typed. */
  email: string;
}

export function SignInNotice({ error, email }: SignInNoticeProps): ReactElement | null {
  const { t } = useTranslation('account');
  const getErrorText = useSyncErrorText();
  const account = useAccount();
  const isOffline = useIsOffline();

  if (isOffline) {
    return <Banner tone="warning" icon="cloud-off-outline" message={t('form.offline')} />;
  }
  if (error) return <Banner tone="danger" title={t('form.failed')} message={getErrorText(error)} />;
  if (account?.hasToken !== false) return null;
  const isSameUser = email.trim().toLowerCase() === account.email;
  return (
    <Banner
      message={t(isSameUser ? 'expired.message' : 'form.otherUser', { email: account.email })}
    />
  );
}
