import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base';
import { LocationNotice } from '@/components/location/LocationNotice';
import { useLocationAccess } from '@/hooks/useLocationAccess';

import { useSiteTotals } from './useMapQueries';

interface MapNoticeProps {
  hasLoadFailed: boolean;
  isLocationNoticeDismissed: boolean;
  onRetry: () => void;
  onDismissLocationNotice: () => void;
}

/** One banner at a time, the most pressing first, so that a small phone still shows its map. */
export function MapNotice({
  hasLoadFailed,
  isLocationNoticeDismissed,
  onRetry,
  onDismissLocationNotice,
}: MapNoticeProps): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const { access } = useLocationAccess();
  const isEmpty = useSiteTotals()?.length === 0;

  if (hasLoadFailed) {
    const action = { label: t('common:actions.retry'), onPress: onRetry };
    return <Banner tone="danger" title={t('loadFailed')} action={action} />;
  }
  if (access !== 'granted' && !isLocationNoticeDismissed) {
    return <LocationNotice onDismiss={onDismissLocationNotice} />;
  }
  if (!isEmpty) return null;
  return (
    <Banner tone="success" icon="sprout" title={t('empty.title')} message={t('empty.message')} />
  );
}
