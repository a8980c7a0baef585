import { averageOfBuckets, recentMonthlyUse, toFloat, type Ledger } from '@meters/core';
import { memo, type ReactElement } from 'react';
import { usePalette } from '@/theme/usePalette';
import { placeBars, tallestBar } from './bar-layout';
import { Bars } from './Bars';

const MONTHS = 12;
const SIZE = { width: 128, height: 64 };

/** A meter's last months of use as bare bars. It decorates: Statistics has the figures. */
export const MeterSparkline = memo(function MeterSparkline({ ledger }: { ledger: Ledger }): ReactElement | null {
  const color = usePalette().utility[ledger.meter.utility];
  const months = recentMonthlyUse(ledger, MONTHS);
  const average = averageOfBuckets(months);
  if (average === null) return null;
  const groups = months.map(({ figure }) => ({
    bars: [{ parts: figure && [{ value: toFloat(figure.total), color }], partial: figure?.partial }],
  }));
  const top = tallestBar(groups) || 1;
  const lineAt = toFloat(average) / top;
  return (
    <Bars
      {...SIZE}
      {...placeBars(groups, SIZE, top)}
      lineAt={lineAt > 0 && lineAt < 1 ? lineAt * SIZE.height : undefined}
    />
  );
});
