import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import Svg, { Circle, Defs, Line, Path, Pattern, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';
import { AverageLine } from './AverageLine';
import type { BarLayout } from './bar-layout';

/** Left to make this list itself, the library draws every bar a second time on mounting. */
const NONE_FOCUSED = [-1];

const radiusOf = (barWidth: number): number => Math.min(5, barWidth / 3);

/** The one place that calls gifted-charts. The side below zero is the same chart upside down. */
function Stacks({ layout, side }: { layout: BarLayout; side: 'above' | 'below' }): ReactElement {
  const { barWidth, width, yOf } = layout;
  // The library mounts several touchables even for a bar with nothing in it.
  const bars = layout.bars.filter((bar) => bar[side].length > 0);
  const height = side === 'above' ? yOf(0) : layout.height - yOf(0);
  if (!bars[0]) return <View style={{ height }} />;

  const stackData = bars.map((bar, index) => ({
    stacks: bar[side].map((part, at) => ({ ...part, marginBottom: at > 0 ? 1 : 0 })),
    spacing: (bars[index + 1]?.x ?? width) - bar.x - barWidth,
  }));
  return (
    <View style={{ height, overflow: 'hidden', transform: [{ scaleY: side === 'above' ? 1 : -1 }] }}>
      {/* The library's own first gap comes out doubled. */}
      <View style={{ marginLeft: bars[0].x }}>
        {/* Heights go in as points on a scale of one to one, so the library's own rounding never flattens 0.003. */}
        <BarChart
          stackData={stackData}
          width={width}
          height={height}
          maxValue={height}
          barWidth={barWidth}
          initialSpacing={0}
          endSpacing={0}
          stackBorderTopLeftRadius={radiusOf(barWidth)}
          stackBorderTopRightRadius={radiusOf(barWidth)}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          yAxisExtraHeight={0}
          focusedBarIndex={NONE_FOCUSED}
          hideAxesAndRules
          disableScroll
          disablePress
          animationDuration={0}
        />
      </View>
    </View>
  );
}

/** Over the bars go stripes for estimated, an outline for partial, and a dot for no data. */
export function Bars({ layout, average }: { layout: BarLayout; average?: number }): ReactElement {
  const { surface, muted } = usePalette();
  const stripes = `stripes${useId().replace(/\W/g, '')}`;
  const { bars, barWidth, width, height, yOf } = layout;
  const radius = radiusOf(barWidth);
  const zero = yOf(0);
  const goesBelow = bars.some(({ below }) => below.length > 0);

  return (
    <View aria-hidden pointerEvents="none" style={{ width, height, overflow: 'hidden' }}>
      <Stacks layout={layout} side="above" />
      {goesBelow && <Stacks layout={layout} side="below" />}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={stripes} patternUnits="userSpaceOnUse" width={6} height={6}>
            <Path d="M-1 1 1-1M0 6 6 0M5 7 7 5" stroke={surface} strokeWidth={1.3} strokeOpacity={0.75} />
          </Pattern>
        </Defs>
        {bars.map(({ x, y, height: length, parts, estimated }) =>
          !parts ? (
            <Circle key={x} cx={x + barWidth / 2} cy={zero - 2} r={1.25} fill={muted} fillOpacity={0.6} />
          ) : (
            estimated && <Rect key={x} x={x} y={y} width={barWidth} height={length} fill={`url(#${stripes})`} />
          ),
        )}
        {bars.map(
          ({ x, y, height: length, parts, partial }) =>
            partial && (
              <Rect
                key={x}
                x={x + 0.5}
                y={y + 0.5}
                width={barWidth - 1}
                height={goesBelow ? length - 1 : length + radius}
                rx={radius}
                fill={surface}
                fillOpacity={0.6}
                stroke={parts?.[0]?.color}
                strokeWidth={1}
                strokeDasharray="3 2"
              />
            ),
        )}
        {goesBelow && <Line x1={0} x2={width} y1={zero} y2={zero} stroke={muted} />}
        {average ? <AverageLine layout={layout} value={average} /> : null}
      </Svg>
    </View>
  );
}
