import type { ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import { useTheme } from '@/styles';

interface Point {
  x: number;
  y: number;
}

/** `x` is the middle of the text and `y` its baseline. */
export function Label({ x, y, text }: Point & { text: string }): ReactElement {
  const { colors, fontFamilies } = useTheme();
  return (
    <Text
      x={x}
      y={y}
      textAnchor="middle"
      fontFamily={fontFamilies.strong}
      fontSize={13}
      fill={colors.heading}
    >
      {text}
    </Text>
  );
}

/** A vertical line with an arrowhead at each end. */
export function Dimension({
  x,
  top,
  bottom,
}: Record<'x' | 'top' | 'bottom', number>): ReactElement {
  const { illustration } = useTheme();
  return (
    <Path
      d={`M${x} ${top}V${bottom}m-5 -7l5 7l5 -7M${x - 5} ${top + 7}l5 -7l5 7`}
      fill="none"
      stroke={illustration.stem}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function GuideLine({ path }: { path: string }): ReactElement {
  const { illustration } = useTheme();
  return (
    <Path d={path} fill="none" stroke={illustration.stem} strokeWidth={1.5} strokeDasharray="4 4" />
  );
}

/** A tick for good practice, or a cross for a mistake. */
export function Verdict({ x, y, isCorrect }: Point & { isCorrect: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={12} fill={isCorrect ? colors.primary : colors.danger} />
      <Path
        d={isCorrect ? 'M-5 0l3.5 4l7 -8' : 'M-4.5 -4.5l9 9m0 -9l-9 9'}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export function PositionDot({
  x,
  y,
  accuracyRadius,
}: Point & { accuracyRadius: number }): ReactElement {
  const { map } = useTheme();
  return (
    <G>
      <Circle cx={x} cy={y} r={accuracyRadius} fill={map.userPosition} fillOpacity={0.2} />
      <Circle
        cx={x}
        cy={y}
        r={6}
        fill={map.userPosition}
        stroke={map.markerOutline}
        strokeWidth={2}
      />
    </G>
  );
}
