import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Dimension, GuideLine, Label } from '@/components/drawings/annotations';
import { Drawing, type DrawingProps } from '@/components/drawings/Drawing';
import { Ground, GROUND_Y, Sapling, Tree } from '@/components/drawings/plants';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/styles';

/** The standard height for a stem's diameter. */
export const BREAST_HEIGHT_M = 1.3;
const BREAST_HEIGHT_Y = 100;

export function DiameterDrawing({ label }: DrawingProps): ReactElement {
  const { formatHeight } = useFormatters();
  return (
    <Drawing label={label}>
      <Ground />
      <GuideLine path={`M24 ${BREAST_HEIGHT_Y}H160M222 ${BREAST_HEIGHT_Y}H262`} />
      <Sapling x={76} y={GROUND_Y} height={54} />
      <MeasuringPoint x={76} y={GROUND_Y - 7} stemWidth={6} />
      <Tree x={191} y={GROUND_Y} height={152} />
      <MeasuringPoint x={191} y={BREAST_HEIGHT_Y} stemWidth={15} />
      <Dimension x={246} top={BREAST_HEIGHT_Y + 3} bottom={GROUND_Y - 3} />
      <Label x={281} y={137} text={formatHeight(BREAST_HEIGHT_M)} />
    </Drawing>
  );
}

/** A band around the stem, between two arrows. */
function MeasuringPoint({
  x,
  y,
  stemWidth,
}: Record<'x' | 'y' | 'stemWidth', number>): ReactElement {
  const { illustration } = useTheme();
  const left = x - stemWidth / 2;
  return (
    <>
      <Rect x={left} y={y - 3} width={stemWidth} height={6} rx={1.5} fill={illustration.sun} />
      <Path
        d={`M${left - 20} ${y}h16m-5 -4l5 4l-5 4M${left + stemWidth + 20} ${y}h-16m5 -4l-5 4l5 4`}
        fill="none"
        stroke={illustration.stem}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
