import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/styles';

/** `x` and `y` locate the foot of the plant. */
interface PlantProps {
  x: number;
  y: number;
  height: number;
}

export const GROUND_Y = 164;

export function Ground(): ReactElement {
  const { illustration } = useTheme();
  return <Path d={`M-1 ${GROUND_Y}H321V191H-1Z`} fill={illustration.ground} />;
}

export function Sapling({ x, y, height }: PlantProps): ReactElement {
  const { illustration } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) scale(${height / 100})`}>
      <Path d="M0 0V-72" stroke={illustration.bark} strokeWidth={5} />
      <Path d="M0 -34C20 -34 31 -45 31 -62C11 -62 0 -52 0 -34Z" fill={illustration.leaf} />
      <Path
        d="M0 -48C-20 -48 -31 -59 -31 -76C-11 -76 0 -66 0 -48Z"
        fill={illustration.leafHighlight}
      />
      <Path d="M0 -66C-11 -77 -11 -89 0 -100C11 -89 11 -77 0 -66Z" fill={illustration.leaf} />
    </G>
  );
}

export function Tree({ x, y, height }: PlantProps): ReactElement {
  const { illustration } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) scale(${height / 100})`}>
      <Path d="M-7 0Q-4 -4 -4 -14L-3 -66H3L4 -14Q4 -4 7 0Z" fill={illustration.bark} />
      <Circle cx={-17} cy={-70} r={15} fill={illustration.leafHighlight} />
      <Circle cx={17} cy={-70} r={15} fill={illustration.leafHighlight} />
      <Circle cx={0} cy={-79} r={21} fill={illustration.leaf} />
    </G>
  );
}
