import type { ReactElement } from 'react';
import { Circle, Path, Polygon, Rect } from 'react-native-svg';

import { GuideLine, PositionDot, Verdict } from '@/components/drawings/annotations';
import { Drawing, type DrawingProps } from '@/components/drawings/Drawing';
import { Ground, GROUND_Y, Sapling, Tree } from '@/components/drawings/plants';
import { useTheme } from '@/styles';

const AREA_CORNERS = [
  [52, 62],
  [168, 24],
  [276, 66],
  [250, 162],
] as const;
const WALKER_POSITION = [76, 158] as const;
const SAPLING_POSITIONS = [
  [110, 94],
  [164, 78],
  [220, 92],
  [122, 142],
  [172, 128],
  [222, 142],
] as const;

export function AreaDrawing({ label }: DrawingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Drawing label={label}>
      <Polygon points={[...AREA_CORNERS, WALKER_POSITION].join(' ')} fill={colors.card} />
      <Path
        d={`M${[...AREA_CORNERS, WALKER_POSITION].join('L')}`}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
      />
      <GuideLine path={`M${WALKER_POSITION}L${AREA_CORNERS[0]}`} />
      {AREA_CORNERS.map(([x, y]) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={6}
          fill={colors.card}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
      ))}
      {SAPLING_POSITIONS.map(([x, y]) => (
        <Sapling key={x} x={x} y={y} height={36} />
      ))}
      <PositionDot x={WALKER_POSITION[0]} y={WALKER_POSITION[1]} accuracyRadius={18} />
    </Drawing>
  );
}

export function OfflineDrawing({ label }: DrawingProps): ReactElement {
  const { colors, illustration } = useTheme();
  return (
    <Drawing label={label}>
      <Path
        d="M-1 164L38 104L80 150L150 164L214 112L250 140L282 118L321 164Z"
        fill={illustration.ground}
        fillOpacity={0.5}
      />
      <Ground />
      <Rect
        x={72}
        y={36}
        width={76}
        height={138}
        rx={13}
        fill={colors.card}
        stroke={illustration.stem}
        strokeWidth={4}
      />
      <Path d="M101 46h18" stroke={illustration.stem} strokeWidth={3} strokeLinecap="round" />
      <Sapling x={110} y={124} height={62} />
      <Verdict x={110} y={147} isCorrect />
      <GuideLine path="M158 104Q222 108 238 76" />
      <Path
        d="M218 70a15 15 0 0 1 -2 -30a23 23 0 0 1 44 -4a17 17 0 0 1 2 34Z"
        fill={colors.card}
        stroke={illustration.stem}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Path
        d="M239 60V38m-8 8l8 -8l8 8"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Drawing>
  );
}

export function GrowthDrawing({ label }: DrawingProps): ReactElement {
  const { illustration } = useTheme();
  return (
    <Drawing label={label}>
      <Circle cx={48} cy={42} r={16} fill={illustration.sun} />
      <Ground />
      <GuideLine path="M52 116Q120 84 214 22" />
      <Sapling x={56} y={GROUND_Y} height={38} />
      <Sapling x={138} y={GROUND_Y} height={80} />
      <Tree x={242} y={GROUND_Y} height={140} />
    </Drawing>
  );
}
