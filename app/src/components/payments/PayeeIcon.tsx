import { isSupplierLedger, type Ledger } from '@meters/core';
import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { iconOfMeter, MeterIcon } from '../MeterIcon';
import { TintedIcon } from '../TintedIcon';

export const iconOfPayee = (ledger: Ledger): LucideIcon =>
  isSupplierLedger(ledger) ? Building2 : iconOfMeter(ledger.meter);

/** The icon of the meter or the supplier that a ledger's payments go to. */
export function PayeeIcon({ ledger, size }: { ledger: Ledger; size?: number }): ReactElement {
  if (isSupplierLedger(ledger)) return <TintedIcon icon={Building2} size={size} />;
  return <MeterIcon meter={ledger.meter} size={size} />;
}
