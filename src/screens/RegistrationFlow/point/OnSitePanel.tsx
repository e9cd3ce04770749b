import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Note, Text } from '@/components/base';
import { LocationNotice } from '@/components/location/LocationNotice';
import { useGpsStatus } from '@/components/location/useGpsStatus';
import { WeakFixPanel } from '@/components/location/WeakFixPanel';
import type { LocationFix } from '@/device/types';
import { canReceiveFixes, type FixState } from '@/domain/locationFix';
import { useLocationAccess } from '@/hooks/useLocationAccess';

interface OnSitePanelProps {
  fixState: FixState;
  onUseFix: (fix: LocationFix) => void;
  /** Present when the tree already has a position. */
  onKeepPosition?: () => void;
}

export function OnSitePanel({
  fixState,
  onUseFix,
  onKeepPosition,
}: OnSitePanelProps): ReactElement {
  const { t } = useTranslation('register');
  const { access } = useLocationAccess();
  const gpsStatus = useGpsStatus(fixState);
  const [isWarningShown, setIsWarningShown] = useState(false);
  const { quality, fix } = fixState;

  if (quality === 'weak' && isWarningShown) {
    return (
      <WeakFixPanel
        fix={fix}
        onRetry={() => setIsWarningShown(false)}
        onAccept={() => onUseFix(fix)}
      />
    );
  }

  return (
    <>
      <LocationNotice />
      {canReceiveFixes(access) && <Note {...gpsStatus} />}
      {canReceiveFixes(access) && !fix && <Text tone="muted">{t('point.searchingHelp')}</Text>}
      {onKeepPosition && <Button label={t('point.keepPosition')} onPress={onKeepPosition} />}
      <Button
        variant={onKeepPosition ? 'secondary' : 'primary'}
        icon="map-marker-plus"
        label={t('point.useMyPosition')}
        disabled={!fix}
        onPress={() => (quality === 'good' ? onUseFix(fix) : setIsWarningShown(true))}
      />
    </>
  );
}
