import { useMemo, type ReactElement } from 'react';
import Svg, { Polygon, Rect } from 'react-native-svg';

import type { Ring } from '@common/types.ts';

import { IconTile } from '@/components/base';
import { useTheme, type Tone } from '@/styles';

import { buildOutlinePoints } from './outlinePoints';

const VIEW_BOX_SIZE = 600;
const PADDING = 110;

interface OutlineThumbnailProps {
  /** Null, or under 3 vertices, shows an icon. */
  ring: Ring | null;
  tone: Tone;
  size: number;
}

export function OutlineThumbnail({ ring, tone, size }: OutlineThumbnailProps): ReactElement {
  const { radii, tones } = useTheme();
  const { foreground, background } = tones[tone];
  const points = useMemo(
    () => (ring && ring.length >= 3 ? buildOutlinePoints(ring, VIEW_BOX_SIZE - 2 * PADDING) : null),
    [ring],
  );
  if (!points) return <IconTile icon="vector-polygon" tone={tone} size={size} />;

  const pixel = VIEW_BOX_SIZE / size;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${-PADDING} ${-PADDING} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
    >
      <Rect
        x={-PADDING}
        y={-PADDING}
        width={VIEW_BOX_SIZE}
        height={VIEW_BOX_SIZE}
        rx={radii.sm * pixel}
        fill={background}
      />
      <Polygon
        points={points}
        fill={foreground}
        fillOpacity={0.25}
        stroke={foreground}
        strokeWidth={2 * pixel}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
