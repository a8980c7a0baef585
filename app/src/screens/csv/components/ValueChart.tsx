import { dayNumber, type CsvReading, type Utility } from '@meters/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { shadesOf } from '@/components/charts/colors';
import { usePalette } from '@/theme/usePalette';

interface ValueChartProps {
  readings: readonly CsvReading[];
  utility: Utility;
  /** Draws the steps between the readings, which are then the file's own figures. */
  showsUse: boolean;
}

const WIDTH = 326;
const HEIGHT = 64;
const INSET = 2;

/** Each point across keeps its lowest and highest value, so that one wrong figure among thousands still shows. */
function lineOf(days: readonly number[], values: readonly number[], top: number): string {
  const [first = 0, last = 0] = [days[0], days.at(-1)];
  const heights = new Map<number, number[]>();
  values.forEach((value, index) => {
    const x = Math.round(INSET + (((days[index] ?? 0) - first) / (last - first)) * (WIDTH - INSET * 2));
    const y = HEIGHT - INSET - (value / top) * (HEIGHT - INSET * 2);
    const known = [y, ...(heights.get(x) ?? [])];
    heights.set(x, [Math.max(...known), Math.min(...known)]);
  });
  return `M${[...heights].flatMap(([x, ys]) => ys.map((y) => `${x} ${y.toFixed(1)}`)).join('L')}`;
}

/** A file's figures over time, each zone from its own lowest. A counter climbs, and a wrong column does not. */
export const ValueChart = memo(function ValueChart({
  readings,
  utility,
  showsUse,
}: ValueChartProps): ReactElement | null {
  const palette = usePalette();
  const drawn = showsUse ? readings.slice(1) : readings;
  if (drawn.length < 2) return null;
  const days = drawn.map(({ takenOn }) => dayNumber(takenOn));
  const zones = (drawn[0]?.values ?? []).map((_, zone) => {
    const values = readings.map((reading) => Number(reading.values[zone]));
    const lowest = values.reduce((a, b) => Math.min(a, b));
    return showsUse
      ? values.slice(1).map((value, index) => value - (values[index] ?? 0))
      : values.map((value) => value - lowest);
  });
  const top = zones.flat().reduce((a, b) => Math.max(a, b)) || 1;
  const colors = shadesOf(palette.utility[utility], zones.length, palette);
  const lines = zones.map((values, zone) => ({ color: colors[zone], path: lineOf(days, values, top) }));
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {lines.length === 1 && (
          <Path d={`${lines[0]?.path}V${HEIGHT}H${INSET}Z`} fill={lines[0]?.color} fillOpacity={0.12} />
        )}
        {lines.map(({ color, path }, zone) => (
          <Path
            key={zone}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
});
