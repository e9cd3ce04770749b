import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/base';
import { useGpsStatus } from '@/components/location/useGpsStatus';
import type { FixState } from '@/domain/locationFix';
import { useFormatters } from '@/hooks/useFormatters';

interface PositionNoteProps {
  fixState: FixState;
  isInside: boolean;
}

/** Says whether a sample tree can be saved where the user stands. */
export function PositionNote({ fixState, isInside }: PositionNoteProps): ReactElement {
  const { t } = useTranslation('register');
  const { formatDistance } = useFormatters();
  const gpsStatus = useGpsStatus(fixState);
  const { quality, fix } = fixState;

  if (fix && !isInside) {
    return <Note icon="map-marker-alert-outline" tone="warning" text={t('samples.outside')} />;
  }
  if (quality !== 'good' || !fix.accuracyM) return <Note {...gpsStatus} />;
  const text = t('samples.inside', { distance: formatDistance(fix.accuracyM) });
  return <Note icon="check-circle-outline" tone="success" text={text} />;
}
