import { traitsOf, type Meter } from '@meters/core';
import type { LucideIcon } from 'lucide-react-native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { usePalette } from '@/theme/usePalette';
import { TintedIcon, UTILITY_ICONS } from './TintedIcon';

/** Its utility's icon, unless the meter is one that nobody reads. */
export function iconOfMeter(meter: Meter): LucideIcon {
  const { takesReadings, hasUse } = traitsOf(meter);
  return takesReadings ? UTILITY_ICONS[meter.utility] : hasUse ? Sigma : ReceiptText;
}

export function MeterIcon({ meter, size }: { meter: Meter; size?: number }): ReactElement {
  return <TintedIcon icon={iconOfMeter(meter)} color={usePalette().utility[meter.utility]} size={size} />;
}
