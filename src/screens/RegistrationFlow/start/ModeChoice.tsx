import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note, SegmentedControl } from '@/components/base';
import { LocationNotice } from '@/components/location/LocationNotice';
import { useGpsStatus } from '@/components/location/useGpsStatus';
import { canReceiveFixes, type FixState } from '@/domain/locationFix';
import { useLocationAccess } from '@/hooks/useLocationAccess';

interface ModeChoiceProps {
  onSite: boolean;
  isOffSiteForced: boolean;
  fixState: FixState;
  onChange: (onSite: boolean) => void;
}

export function ModeChoice({
  onSite,
  isOffSiteForced,
  fixState,
  onChange,
}: ModeChoiceProps): ReactElement {
  const { t } = useTranslation('register');
  const { access } = useLocationAccess();
  const gpsStatus = useGpsStatus(fixState);
  const onSiteOption = { value: 'onSite', label: t('start.onSite'), icon: 'walk' } as const;
  const offSiteOption = {
    value: 'offSite',
    label: t('start.offSite'),
    icon: 'map-marker-outline',
  } as const;

  return (
    <>
      <SegmentedControl
        label={t('start.where')}
        options={isOffSiteForced ? [offSiteOption] : [onSiteOption, offSiteOption]}
        value={onSite ? 'onSite' : 'offSite'}
        onChange={(mode) => onChange(mode === 'onSite')}
      />
      {!onSite && <Note icon="gesture-tap" tone="muted" text={t('start.offSiteNote')} />}
      {onSite && canReceiveFixes(access) && <Note {...gpsStatus} />}
      {(onSite || isOffSiteForced) && <LocationNotice />}
    </>
  );
}
