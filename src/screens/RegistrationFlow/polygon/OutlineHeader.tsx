import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, FloatingHeader, Row } from '@/components/base';
import { GpsChip } from '@/components/location/GpsChip';
import { useMapLayer } from '@/components/map/useMapLayer';
import { canReceiveFixes, type FixState } from '@/domain/locationFix';
import { useLocationAccess } from '@/hooks/useLocationAccess';

import type { WalkRecording } from './useWalkRecording';

interface OutlineHeaderProps {
  mode: 'walk' | 'find' | 'draw' | 'edit';
  fixState: FixState;
  recording: WalkRecording;
  onBack: () => void;
  onBottomChange: (bottom: number) => void;
}

export function OutlineHeader({
  mode,
  fixState,
  recording,
  ...headerProps
}: OutlineHeaderProps): ReactElement {
  const { t } = useTranslation('polygon');
  const layer = useMapLayer();
  const { access } = useLocationAccess();
  const hasGps = mode === 'walk' && canReceiveFixes(access);
  const isRecording = recording.status === 'recording';

  function getSubtitle(): string {
    if (isRecording) return t('recording.subtitle');
    // A Google marker starts to drag only after a long press.
    if (mode === 'edit' && layer !== 'grid') return t('header.edit.longPressSubtitle');
    return t(`header.${mode}.subtitle`);
  }

  return (
    <FloatingHeader
      title={t(`header.${mode}.title`)}
      subtitle={getSubtitle()}
      // Until the first fix, the main button says that it is searching.
      trailing={hasGps && fixState.fix && <GpsChip fixState={fixState} />}
      {...headerProps}
    >
      {hasGps && !isRecording && (
        <Row style={{ pointerEvents: 'box-none' }}>
          <Chip
            icon="walk"
            label={t(recording.status === 'paused' ? 'recording.resume' : 'recording.start')}
            onPress={recording.startRecording}
          />
        </Row>
      )}
    </FloatingHeader>
  );
}
