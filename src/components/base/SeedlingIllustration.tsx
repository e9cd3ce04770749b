import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/styles';

export function SeedlingIllustration({ size }: { size: number }): ReactElement {
  const { illustration } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 176 176">
      <Circle cx={88} cy={88} r={88} fill={illustration.backdrop} />
      <Circle cx={62} cy={31} r={12} fill={illustration.sun} />
      <Path d="M17 140Q88 110 159 140A88 88 0 0 1 17 140Z" fill={illustration.ground} />
      <Path d="M88 134V78" stroke={illustration.stem} strokeWidth={5} strokeLinecap="round" />
      <Path d="M87 96C60 96 46 80 46 56C72 56 87 70 87 96Z" fill={illustration.leafHighlight} />
      <Path d="M87 82C87 52 103 37 132 37C132 66 116 82 87 82Z" fill={illustration.leaf} />
    </Svg>
  );
}
