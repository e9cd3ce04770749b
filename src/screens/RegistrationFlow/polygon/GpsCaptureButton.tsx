import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Note } from '@/components/base';
import { LocationNotice } from '@/components/location/LocationNotice';
import { canReceiveFixes, type FixState } from '@/domain/locationFix';
import { useLocationAccess } from '@/hooks/useLocationAccess';

import type { WalkRecording } from './useWalkRecording';

interface GpsCaptureButtonProps {
  fixState: FixState;
  recording: WalkRecording;
  onAddPosition: () => void;
}

/** The main action on site, with the reason when it cannot be used. */
export function GpsCaptureButton({
  fixState,
  recording,
  onAddPosition,
}: GpsCaptureButtonProps): ReactElement {
  const { t } = useTranslation('polygon');
  const { access } = useLocationAccess();
  const isSearching = fixState.quality === 'searching';

  if (!canReceiveFixes(access)) return <LocationNotice />;
  if (recording.status === 'recording') {
    return (
      <>
        {fixState.quality !== 'good' && (
          <Note icon="signal-cellular-1" tone="warning" text={t('recording.waiting')} />
        )}
        <Button icon="pause" label={t('recording.pause')} onPress={recording.pauseRecording} />
      </>
    );
  }
  return (
    <>
      <LocationNotice />
      <Button
        icon="map-marker-plus"
        label={t(isSearching ? 'findingPosition' : 'addPosition')}
        busy={isSearching}
        onPress={onAddPosition}
      />
    </>
  );
}
