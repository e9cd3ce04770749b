import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Position } from '@common/types.ts';

import { Button, Note, Text } from '@/components/base';
import { CoordinateSheet } from '@/components/map/CoordinateSheet';
import { formatPosition } from '@/domain/input/coordinateParsing';

import { ContinueButton } from '../ContinueButton';
import type { StepProps } from '../flow';

export function OffSitePanel({
  flow,
  onTypePoint,
}: StepProps & { onTypePoint: (point: Position) => void }): ReactElement {
  const { t } = useTranslation('register');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { point } = flow.draft.singleTree;

  return (
    <>
      {point ? (
        <Note icon="map-marker-check-outline" tone="success" text={formatPosition(point)} />
      ) : (
        <Text tone="muted">{t('point.notPlaced')}</Text>
      )}
      {point && <ContinueButton flow={flow} onPress={() => flow.goForward()} />}
      <Button
        variant={point ? 'secondary' : 'primary'}
        icon="keyboard-outline"
        label={t('point.typeCoordinates')}
        onPress={() => setIsSheetOpen(true)}
      />
      <CoordinateSheet
        visible={isSheetOpen}
        initialPoint={point}
        onSubmit={onTypePoint}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
