import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Position } from '@common/types.ts';

import { Button, Note, Sheet } from '@/components/base';
import { DecimalField } from '@/components/DecimalField';
import {
  formatCoordinate,
  parseCoordinate,
  parseCoordinatePair,
  type CoordinateAxis,
} from '@/domain/input/coordinateParsing';

interface CoordinateSheetProps {
  visible: boolean;
  initialPoint?: Position | null;
  onSubmit: (point: Position) => void;
  /** Also called before `onSubmit`. */
  onClose: () => void;
}

type CoordinateTexts = Record<CoordinateAxis, string>;

const AXES = ['latitude', 'longitude'] as const;

function formatTexts(point?: Position | null): CoordinateTexts {
  if (!point) return { latitude: '', longitude: '' };
  return { latitude: formatCoordinate(point[1]), longitude: formatCoordinate(point[0]) };
}

/** Either field may hold a whole pair, as pasted from another app. */
function findPair({ latitude, longitude }: CoordinateTexts): Position | null {
  return parseCoordinatePair(latitude) ?? parseCoordinatePair(longitude);
}

function OpenCoordinateSheet({
  initialPoint,
  onSubmit,
  onClose,
}: CoordinateSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const [texts, setTexts] = useState(() => formatTexts(initialPoint));
  const [showsErrors, setShowsErrors] = useState(false);
  const pair = findPair(texts);

  function changeText(axis: CoordinateAxis, text: string): void {
    // Splitting a pair while it is typed key by key would cut its second half short.
    const isPasted = Math.abs(text.length - texts[axis].length) > 1;
    const pastedPair = isPasted ? parseCoordinatePair(text) : null;
    setTexts(pastedPair ? formatTexts(pastedPair) : { ...texts, [axis]: text });
  }

  function getError(axis: CoordinateAxis): string | null {
    const { error } = parseCoordinate(texts[axis], axis);
    return showsErrors && error && !pair ? t(`coordinates.${axis}.${error}`) : null;
  }

  function submitPoint(): void {
    const latitude = parseCoordinate(texts.latitude, 'latitude').value;
    const longitude = parseCoordinate(texts.longitude, 'longitude').value;
    const isComplete = latitude !== null && longitude !== null;
    const point: Position | null = isComplete ? [longitude, latitude] : pair;
    if (!point) return setShowsErrors(true);
    onClose();
    onSubmit(point);
  }

  return (
    <Sheet
      visible
      title={t('coordinates.title')}
      onClose={onClose}
      footer={<Button label={t('coordinates.submit')} onPress={submitPoint} />}
    >
      {/* The default keyboard, because the iOS number pad has no minus sign. */}
      {AXES.map((axis) => (
        <DecimalField
          key={axis}
          label={t(`coordinates.${axis}.label`)}
          placeholder={t(`coordinates.${axis}.placeholder`)}
          value={texts[axis]}
          error={getError(axis)}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={100}
          onChangeText={(text) => changeText(axis, text)}
        />
      ))}
      <Note icon="content-paste" text={t('coordinates.hint')} />
    </Sheet>
  );
}

/** Typed or pasted coordinates. Each opening starts from `initialPoint`. */
export function CoordinateSheet(props: CoordinateSheetProps): ReactElement | null {
  return props.visible ? <OpenCoordinateSheet {...props} /> : null;
}
