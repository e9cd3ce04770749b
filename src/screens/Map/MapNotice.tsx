import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner } from '@/components/base';
import { LocationNotice } from '@/components/location/LocationNotice';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useSiteTotals } from '@/hooks/useMapQueries';
import { createStyles } from '@/styles';

interface MapNoticeProps {
  hasLoadFailed: boolean;
  isDismissed: boolean;
  onRetry: () => void;
  onDismiss: () => void;
}

/** One banner at a time, the highest priority first, so that a small phone still shows its map. */
export function MapNotice({
  hasLoadFailed,
  isDismissed,
  onRetry,
  onDismiss,
}: MapNoticeProps): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const { access } = useLocationAccess();
  const isEmpty = useSiteTotals()?.length === 0;

  function renderBanner(): ReactElement | null {
    if (hasLoadFailed) {
      const action = { label: t('common:actions.retry'), onPress: onRetry };
      return <Banner tone="danger" title={t('loadFailed')} action={action} />;
    }
    if (access === undefined || isDismissed) return null;
    if (access !== 'granted') {
      return <LocationNotice onDismiss={onDismiss} />;
    }
    if (!isEmpty) return null;
    return (
      <Banner
        tone="success"
        icon="sprout"
        title={t('empty.title')}
        message={t('empty.message')}
        onDismiss={onDismiss}
      />
    );
  }

  const banner = renderBanner();
  // It scrolls only when large text makes it taller than the map.
  return (
    banner && (
      <ScrollView alwaysBounceVertical={false} style={styles.floating}>
        {banner}
      </ScrollView>
    )
  );
}

const useStyles = createStyles(({ radii, shadows }) => ({
  floating: { flexGrow: 0, borderRadius: radii.md, boxShadow: shadows.floating },
}));
