import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { GuideLine, PositionDot, Verdict } from '@/components/drawings/annotations';
import { Drawing, type DrawingProps } from '@/components/drawings/Drawing';
import { Ground, GROUND_Y, Sapling, Tree } from '@/components/drawings/plants';
import { useTheme } from '@/styles';

export function GpsDrawing({ label }: DrawingProps): ReactElement {
  return (
    <Drawing label={label}>
      <Ground />
      <GuideLine path="M39 42L73 118M127 40L87 118M142 36L186 62" />
      <Satellite x={34} y={28} angle={-24} />
      <Satellite x={132} y={26} angle={20} />
      <Sapling x={108} y={GROUND_Y} height={48} />
      <PositionDot x={80} y={136} accuracyRadius={14} />
      <Tree x={216} y={GROUND_Y} height={116} />
      <Tree x={274} y={GROUND_Y} height={130} />
      <PositionDot x={245} y={136} accuracyRadius={46} />
      <Verdict x={80} y={172} isCorrect />
      <Verdict x={245} y={172} isCorrect={false} />
    </Drawing>
  );
}

function Satellite({ x, y, angle }: Record<'x' | 'y' | 'angle', number>): ReactElement {
  const { illustration, map } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Path d="M-10 0H10" stroke={illustration.stem} strokeWidth={2} />
      <Path d="M-22 -4h13v8h-13ZM9 -4h13v8h-13Z" fill={map.userPosition} />
      <Rect x={-5} y={-7} width={10} height={14} rx={2} fill={illustration.stem} />
    </G>
  );
}
