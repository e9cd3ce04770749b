import range from 'lodash/range';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Verdict } from '@/components/drawings/annotations';
import { Drawing, type DrawingProps } from '@/components/drawings/Drawing';
import { useTheme } from '@/styles';

const COLUMN_COUNT = 5;
const TREE_COUNT = 25;
const TREE_SPACING = 21;

export function SamplesDrawing({ label }: DrawingProps): ReactElement {
  return (
    <Drawing label={label}>
      <Plot x={16} sampleIndexes={[1, 9, 12, 15, 23]} />
      <Verdict x={83} y={168} isCorrect />
      <Plot x={170} sampleIndexes={[20, 21, 22, 23, 24]} />
      <Verdict x={237} y={168} isCorrect={false} />
    </Drawing>
  );
}

function Plot({ x, sampleIndexes }: { x: number; sampleIndexes: number[] }): ReactElement {
  const { illustration, colors } = useTheme();
  return (
    <G transform={`translate(${x} 14)`}>
      <Path
        d="M8 6L122 0L134 66L126 124H0Z"
        fill={colors.card}
        stroke={illustration.leaf}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M0 133H128"
        stroke={illustration.bark}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="10 9"
      />
      {range(TREE_COUNT).map((index) => {
        const isSample = sampleIndexes.includes(index);
        return (
          <Circle
            key={index}
            cx={24 + (index % COLUMN_COUNT) * TREE_SPACING}
            cy={23 + Math.floor(index / COLUMN_COUNT) * TREE_SPACING}
            r={isSample ? 7 : 4.5}
            fill={isSample ? illustration.leaf : illustration.ground}
            stroke={isSample ? illustration.sun : 'none'}
            strokeWidth={3}
          />
        );
      })}
    </G>
  );
}
