import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Marker, type MapMarkerProps } from 'react-native-maps';

import type { Position } from '@common/types.ts';

import { useTheme } from '@/styles';

import type { VertexDrag } from '../handles';
import { getAccuracyColor } from '../paints';
import type { PointSymbol, SymbolAppearance } from '../scene';
import { MapSymbol } from '../symbols/MapSymbol';
import { useSymbolLabel } from '../symbols/useSymbolLabel';
import type { UserPosition } from '../types';
import { convertToLatLng, convertToPosition } from './coordinates';

interface GoogleSymbolProps extends Pick<MapMarkerProps, 'draggable' | 'onDrag' | 'onDragEnd'> {
  point: Position;
  appearance: SymbolAppearance;
}

interface GoogleSymbolsProps {
  symbols: PointSymbol[];
  onDrag: (drag: VertexDrag | null) => void;
  onVertexMove?: (vertexIndex: number, point: Position) => void;
}

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for the view to be laid out and captured once. */
const CAPTURE_DURATION_MS = 400;
const STACKING_ORDER: SymbolAppearance['type'][] = [
  'user',
  'label',
  'marker',
  'cluster',
  'midpoint',
  'vertex',
  'problem',
];

/** A marker's view becomes a bitmap, which is redrawn every frame while it tracks changes. */
function GoogleSymbol({ point, appearance, ...dragProps }: GoogleSymbolProps): ReactElement {
  const getSymbolLabel = useSymbolLabel();
  const appearanceKey = JSON.stringify([appearance, useTheme().isDark]);
  const [capturedKey, setCapturedKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setCapturedKey(appearanceKey), CAPTURE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      // Android captures a view again only when its size changes, not its color or text.
      key={appearanceKey}
      {...dragProps}
      identifier={appearance.type}
      // iOS centers the map on a tapped marker. Without `tappable`, the tap reaches the map instead.
      tappable={dragProps.draggable ?? false}
      coordinate={convertToLatLng(point)}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={getSymbolLabel(appearance)}
      tracksViewChanges={capturedKey !== appearanceKey}
      zIndex={STACKING_ORDER.indexOf(appearance.type)}
    >
      <View collapsable={false}>
        <MapSymbol appearance={appearance} />
      </View>
    </Marker>
  );
}

export const GoogleSymbols = memo(function GoogleSymbols({
  symbols,
  onDrag,
  onVertexMove,
}: GoogleSymbolsProps): ReactElement[] {
  return symbols.map(({ key, point, appearance, target }) => {
    if (target?.type !== 'vertex' || !onVertexMove) {
      return <GoogleSymbol key={key} point={point} appearance={appearance} />;
    }
    const { vertexIndex } = target;
    return (
      <GoogleSymbol
        key={key}
        point={point}
        appearance={appearance}
        draggable
        onDrag={({ nativeEvent }) =>
          onDrag({ vertexIndex, point: convertToPosition(nativeEvent.coordinate) })
        }
        onDragEnd={({ nativeEvent }) => {
          onDrag(null);
          onVertexMove(vertexIndex, convertToPosition(nativeEvent.coordinate));
        }}
      />
    );
  });
});

export function GoogleUserPosition({ point, accuracyM }: UserPosition): ReactElement {
  const color = getAccuracyColor(useTheme());
  return (
    <>
      {accuracyM !== null && (
        <Circle
          center={convertToLatLng(point)}
          radius={accuracyM}
          fillColor={color}
          strokeColor={color}
        />
      )}
      <GoogleSymbol point={point} appearance={{ type: 'user' }} />
    </>
  );
}
