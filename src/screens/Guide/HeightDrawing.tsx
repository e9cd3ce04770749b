import range from 'lodash/range';
import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Dimension, GuideLine, Label } from '@/components/drawings/annotations';
import { Drawing, type DrawingProps } from '@/components/drawings/Drawing';
import { Ground, GROUND_Y, Sapling } from '@/components/drawings/plants';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/styles';

const TIP_Y = 38;
const EXAMPLE_HEIGHT_M = 1.24;
const TICK_PATH = range(26, GROUND_Y, 12)
  .map((y, index) => `M176 ${y}h${index % 2 === 0 ? 5 : 9}`)
  .join('');

export function HeightDrawing({ label }: DrawingProps): ReactElement {
  const { illustration, colors } = useTheme();
  const { formatHeight } = useFormatters();

  return (
    <Drawing label={label}>
      <Circle cx={44} cy={40} r={15} fill={illustration.sun} />
      <Ground />
      <Sapling x={122} y={GROUND_Y} height={GROUND_Y - TIP_Y} />
      <Rect x={176} y={18} width={16} height={GROUND_Y - 18} rx={2} fill={illustration.sun} />
      <Path d={TICK_PATH} stroke={colors.inverse} strokeWidth={1.5} />
      <GuideLine path={`M104 ${TIP_Y}H226`} />
      <Dimension x={214} top={TIP_Y + 3} bottom={GROUND_Y - 3} />
      <Label x={250} y={106} text={formatHeight(EXAMPLE_HEIGHT_M)} />
    </Drawing>
  );
}
