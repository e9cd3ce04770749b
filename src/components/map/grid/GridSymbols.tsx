import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMetersPerPoint, type PlanePoint } from '@/domain/map/mercator';
import { useTheme } from '@/styles';

import { getAccuracyColor } from '../paints';
import { projectToScreen, type Projection } from '../projection';
import type { PlacedSymbol, SymbolAppearance } from '../scene';
import { MapSymbol } from '../symbols/MapSymbol';
import { useSymbolLabel } from '../symbols/useSymbolLabel';
import type { UserPosition } from '../types';

/** A box that is large enough for any symbol, which it centers on the point. */
const ANCHOR_BOX = { width: 180, height: 48 };
/** A larger circle covers the screen anyway, and is costly to draw. */
const MAX_ACCURACY_RADIUS = 1500;

interface GridSymbolProps {
  screenPoint: PlanePoint;
  appearance: SymbolAppearance;
}

export function GridSymbol({ screenPoint, appearance }: GridSymbolProps): ReactElement {
  const getSymbolLabel = useSymbolLabel();
  return (
    <View style={[styles.anchor, { left: screenPoint.x, top: screenPoint.y }]}>
      <View accessible role="img" aria-label={getSymbolLabel(appearance)}>
        <MapSymbol appearance={appearance} />
      </View>
    </View>
  );
}

export const GridSymbols = memo(function GridSymbols({
  symbols,
}: {
  symbols: PlacedSymbol[];
}): ReactElement[] {
  return symbols.map(({ key, screenPoint, appearance }) => (
    <GridSymbol key={key} screenPoint={screenPoint} appearance={appearance} />
  ));
});

interface GridUserPositionProps {
  projection: Projection;
  position: UserPosition;
}

export function GridUserPosition({ projection, position }: GridUserPositionProps): ReactElement {
  const theme = useTheme();
  const screenPoint = projectToScreen(projection, position.point);
  const metersPerPoint = getMetersPerPoint(position.point[1], projection.camera.zoom);
  const radius = Math.min((position.accuracyM ?? 0) / metersPerPoint, MAX_ACCURACY_RADIUS);

  return (
    <>
      <View
        style={{
          position: 'absolute',
          left: screenPoint.x - radius,
          top: screenPoint.y - radius,
          width: 2 * radius,
          height: 2 * radius,
          borderRadius: radius,
          backgroundColor: getAccuracyColor(theme),
        }}
      />
      <GridSymbol screenPoint={screenPoint} appearance={{ type: 'user' }} />
    </>
  );
}

const styles = StyleSheet.create({
  anchor: {
    ...ANCHOR_BOX,
    position: 'absolute',
    marginLeft: -ANCHOR_BOX.width / 2,
    marginTop: -ANCHOR_BOX.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
