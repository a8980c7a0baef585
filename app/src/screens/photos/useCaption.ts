import {
  findEntry,
  indexPhotos,
  isSupplierLedger,
  ledgersWithPayments,
  listPayments,
  receiptsOf,
  standingOf,
  toFixed,
} from '@meters/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { formatPeriod, meterNamesOf, paidWhen, periodOf, sumPaid } from '@/components/payments/payment-text';
import { formatDay, formatValues } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { useRows } from '@/stores/shown-rows';
import { hasRow, type ViewedPhoto } from './useViewedPhotos';

export interface Caption {
  title: string;
  period?: string;
  amount?: string;
  status?: string;
}

export function useCaption(photo: ViewedPhoto): Caption {
  const { t } = useTranslation();
  const money = useMoney();
  const ledgers = useRows(useShallow(ledgersWithPayments));
  const notes = useRows((rows) => rows.notes);

  return useMemo(() => {
    if (!hasRow(photo)) return { title: t('photos.new'), status: t('photos.notSavedYet') };
    if (photo.ownerType === 'note')
      return { title: notes.find(({ id }) => id === photo.ownerId)?.title || t('photos.photo') };

    const onlyThis = indexPhotos([photo]);
    const payment = listPayments(ledgers).find((one) => receiptsOf(onlyThis, one).length > 0);
    if (payment) {
      const { parts } = payment;
      return {
        title: meterNamesOf(parts),
        period: periodOf(parts),
        amount: sumPaid(parts, money),
        status: paidWhen(payment),
      };
    }
    for (const ledger of ledgers) {
      const bill = isSupplierLedger(ledger) && ledger.account?.bills.find(({ id }) => id === photo.ownerId);
      if (bill)
        return {
          title: ledger.meter.name,
          period: formatPeriod(bill.firstDay, bill.lastDay),
          amount: money(toFixed(bill.total)),
        };
      const entry = findEntry(ledger, photo.ownerId);
      if (!entry) continue;
      if (photo.isDial) {
        const { takenOn, values } = entry.reading;
        const amount = `${formatValues(values)} ${ledger.meter.unit}`;
        return { title: ledger.meter.name, period: formatDay(takenOn), amount };
      }
      const standing = standingOf(ledger, entry);
      return {
        title: ledger.meter.name,
        period: periodOf([standing]),
        amount: entry.amount ? money(entry.amount) : undefined,
        status: standing.due > 0n ? t('payments.status.notPaid') : undefined,
      };
    }
    return { title: t('photos.photo') };
  }, [photo, ledgers, notes, money, t]);
}
