import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Paint } from '../paints';
import { OVERSCAN } from '../projection';
import type { MapSize } from '../types';

interface PaintedPathProps {
  path: string;
  paint: Paint;
  hasFill?: boolean;
  hasStroke?: boolean;
  testID?: string;
}

/** An SVG whose coordinates are the map's screen points, and which extends past its edges. */
export function GridSurface({
  size,
  children,
}: {
  size: MapSize;
  children: ReactNode;
}): ReactElement {
  const width = size.width + 2 * OVERSCAN;
  const height = size.height + 2 * OVERSCAN;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}
      style={styles.surface}
    >
      {children}
    </Svg>
  );
}

export function PaintedPath({
  path,
  paint,
  hasFill = true,
  hasStroke = true,
  testID,
}: PaintedPathProps): ReactElement | null {
  if (path === '') return null;
  return (
    <Path
      testID={testID}
      d={path}
      fill={hasFill ? paint.fillColor : 'none'}
      fillRule="evenodd"
      stroke={hasStroke ? paint.strokeColor : 'none'}
      strokeWidth={paint.strokeWidth}
      strokeDasharray={paint.lineDashPattern}
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
});
