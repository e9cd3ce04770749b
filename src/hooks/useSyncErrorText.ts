import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/services/session';

/** Returns a function that explains an error, or a stored error code, in the user's words. */
export function useSyncErrorText(): (errorOrCode: unknown) => string {
  const { t } = useTranslation('sync');
  return (errorOrCode) => {
    const code = typeof errorOrCode === 'string' ? errorOrCode : getErrorCode(errorOrCode);
    return t(`errors.${code}`, { defaultValue: t('errors.unknown') });
  };
}
