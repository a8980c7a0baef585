import { averageOfBuckets, recentMonthlyUse, toFloat, type Ledger } from '@meters/core';
import { memo, type ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';
import { placeBars, tallestBar } from './bar-layout';

const MONTHS = 12;
const SIZE = { width: 130, height: 72 };
const TALLEST_SHARE = 0.9;

/**
 * A meter's last months of use as bare bars. It decorates: Statistics has the figures.
 * Plain SVG, since Home draws one a meter at launch and gifted-charts mounts several touchables a bar.
 */
export const MeterSparkline = memo(function MeterSparkline({ ledger }: { ledger: Ledger }): ReactElement | null {
  const { utility, foreground } = usePalette();
  const color = utility[ledger.meter.utility];
  const months = recentMonthlyUse(ledger, MONTHS);
  const average = averageOfBuckets(months);
  if (average === null) return null;

  const groups = months.map(({ figure }) => ({
    bars: [{ parts: figure && [{ value: toFloat(figure.total), color }], partial: figure?.partial }],
  }));
  const top = tallestBar(groups) / TALLEST_SHARE || 1;
  const { bars, barWidth } = placeBars(groups, SIZE, top);
  const lineY = SIZE.height * (1 - toFloat(average) / top);
  return (
    <Svg {...SIZE}>
      {bars.map(
        ({ parts, x, height, partial }) =>
          parts && (
            <Rect
              key={x}
              x={x}
              y={SIZE.height - height}
              width={barWidth}
              height={height}
              rx={2}
              fill={color}
              fillOpacity={partial ? 0.4 : 1}
            />
          ),
      )}
      <Line
        x1={0}
        x2={SIZE.width}
        y1={lineY}
        y2={lineY}
        stroke={foreground}
        strokeOpacity={0.6}
        strokeDasharray="4 4"
      />
    </Svg>
  );
});
