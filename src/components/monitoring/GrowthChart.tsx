import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import type { HeightPoint } from '@/domain/monitoring/visit';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/styles';

import { BASELINE_Y, CHART_HEIGHT, layOutChart } from './chartLayout';

/** Used until the first layout. */
const DEFAULT_WIDTH = 320;
const LABEL_FONT_SIZE = 12;
/** An upper estimate, because SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7.5;

/** Needs at least two points. */
export function GrowthChart({ points }: { points: HeightPoint[] }): ReactElement {
  const { t } = useTranslation('monitoring');
  const { colors, fontFamilies } = useTheme();
  const { formatHeight, formatMonth } = useFormatters();
  const [width, setWidth] = useState(DEFAULT_WIDTH);

  const labelLength = Math.max(...points.map(({ date }) => formatMonth(date).length));
  const plotted = layOutChart(points, width, labelLength * CHARACTER_WIDTH);
  const line = plotted.map(({ x, y }) => `${x},${y}`).join(' ');
  const area = `${plotted[0]?.x},${BASELINE_Y} ${line} ${plotted.at(-1)?.x},${BASELINE_Y}`;
  const labelProps = { fontSize: LABEL_FONT_SIZE, textAnchor: 'middle' } as const;
  const description = points.map(({ date, heightM }) =>
    t('growth.chartPoint', { height: formatHeight(heightM), month: formatMonth(date) }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={description.join(', ')}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || DEFAULT_WIDTH)}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        <Polygon points={area} fill={colors.tint} />
        <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.border} />
        <Polyline points={line} fill="none" stroke={colors.primary} strokeWidth={3} />
        {plotted.map(({ date, heightM, x, y, hasLabel }) => (
          <Fragment key={date}>
            <Circle
              cx={x}
              cy={y}
              r={6}
              fill={colors.primary}
              stroke={colors.card}
              strokeWidth={2}
            />
            {hasLabel && (
              <>
                <SvgText
                  {...labelProps}
                  x={x}
                  y={y - 13}
                  fill={colors.text}
                  fontFamily={fontFamilies.strong}
                >
                  {formatHeight(heightM)}
                </SvgText>
                <SvgText
                  {...labelProps}
                  x={x}
                  y={CHART_HEIGHT - 5}
                  fill={colors.muted}
                  fontFamily={fontFamilies.regular}
                >
                  {formatMonth(date)}
                </SvgText>
              </>
            )}
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}
