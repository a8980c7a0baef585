import { contradicts, traitsOf, type BilledMeter } from '@meters/core';
import { t } from 'i18next';
import { formatDay, formatValues } from '@/lib/format';

export interface ComparedReading {
  label: string;
  yours: string;
  theirs: string | null;
  isContradicted: boolean;
}

/** Our readings at a bill's two ends, beside the bill's own. */
export function comparedReadings({ ledger, ends }: BilledMeter): ComparedReading[] {
  if (!traitsOf(ledger.meter).takesReadings) return [];
  return ends.map((end, index) => {
    const { entry, billed } = end;
    const day = formatDay(end.day);
    return {
      label: t(index === 0 ? 'suppliers.bill.start' : 'suppliers.bill.end'),
      yours: entry
        ? t('suppliers.bill.yours', { values: formatValues(entry.reading.values), day })
        : t('suppliers.bill.notRead', { day }),
      theirs: billed && t('suppliers.bill.onBill', { values: formatValues(billed) }),
      isContradicted: contradicts(ledger, end),
    };
  });
}
