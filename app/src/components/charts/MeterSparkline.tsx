import { recentMonthlyUse, type Ledger } from '@meters/core';
import { memo, type ReactElement } from 'react';
import { usePalette } from '@/theme/usePalette';
import { SmallBars } from './SmallBars';

const MONTHS = 12;

/** A meter's last months of use. */
export const MeterSparkline = memo(function MeterSparkline({ ledger }: { ledger: Ledger }): ReactElement {
  return <SmallBars buckets={recentMonthlyUse(ledger, MONTHS)} colors={[usePalette().utility[ledger.meter.utility]]} />;
});
