import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type stackDataItem } from 'react-native-gifted-charts';
import Svg, { Circle, Defs, Line, Path, Pattern, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';
import { barTotal, type PlacedBar } from './bar-layout';

interface BarsProps {
  bars: readonly PlacedBar[];
  barWidth: number;
  width: number;
  height: number;
  /** How far above the base the dashed line runs. */
  lineAt?: number;
}

// Heights go in as points on a scale of one to one, so the library's own rounding never flattens 0.003.
function stacksOf(bar: PlacedBar): stackDataItem['stacks'] {
  const total = barTotal(bar);
  if (!bar.parts || total === 0) return [{ value: bar.height, color: bar.parts?.[0]?.color ?? 'transparent' }];
  return bar.parts
    .filter(({ value }) => value > 0)
    .map(({ value, color }, index) => ({
      value: (value / total) * bar.height,
      color,
      marginBottom: index > 0 ? 1 : 0,
    }));
}

/** The one place that calls gifted-charts. Over its bars go stripes for estimated, an outline for partial, a dot for no data. */
export function Bars({ bars, barWidth, width, height, lineAt }: BarsProps): ReactElement {
  const { surface, muted, foreground } = usePalette();
  const stripes = `stripes${useId().replace(/\W/g, '')}`;
  const radius = Math.min(5, barWidth / 3);
  const stackData = bars.map((bar, index) => ({
    stacks: stacksOf(bar),
    spacing: (bars[index + 1]?.x ?? width) - bar.x - barWidth,
  }));
  const box = ({ x, height: barHeight }: PlacedBar, inset = 0): Record<'x' | 'y' | 'width' | 'height', number> => ({
    x: x + inset,
    y: height - barHeight + inset,
    width: barWidth - inset * 2,
    height: barHeight - inset * 2,
  });

  return (
    <View aria-hidden pointerEvents="none" style={{ width, height, overflow: 'hidden' }}>
      {/* The library's own first gap comes out doubled. */}
      <View style={{ marginLeft: bars[0]?.x }}>
        <BarChart
          stackData={stackData}
          width={width}
          height={height}
          maxValue={height}
          barWidth={barWidth}
          initialSpacing={0}
          endSpacing={0}
          stackBorderTopLeftRadius={radius}
          stackBorderTopRightRadius={radius}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          yAxisExtraHeight={0}
          hideAxesAndRules
          disableScroll
          disablePress
          animationDuration={0}
        />
      </View>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={stripes} patternUnits="userSpaceOnUse" width={6} height={6}>
            <Path d="M-1 1 1-1M0 6 6 0M5 7 7 5" stroke={surface} strokeWidth={1.3} strokeOpacity={0.75} />
          </Pattern>
        </Defs>
        {bars.map((bar) =>
          !bar.parts ? (
            <Circle key={bar.x} cx={bar.x + barWidth / 2} cy={height - 2} r={1.25} fill={muted} fillOpacity={0.6} />
          ) : (
            bar.estimated && <Rect key={bar.x} {...box(bar)} fill={`url(#${stripes})`} />
          ),
        )}
        {bars.map(
          (bar) =>
            bar.partial && (
              <Rect
                key={bar.x}
                {...box(bar, 0.5)}
                height={bar.height + radius}
                rx={radius}
                fill={surface}
                fillOpacity={0.6}
                stroke={bar.parts?.[0]?.color}
                strokeWidth={1}
                strokeDasharray="3 2"
              />
            ),
        )}
        {lineAt !== undefined && (
          <Line
            x1={0}
            x2={width}
            y1={height - lineAt}
            y2={height - lineAt}
            stroke={foreground}
            strokeOpacity={0.6}
            strokeDasharray="4 4"
          />
        )}
      </Svg>
    </View>
  );
}
