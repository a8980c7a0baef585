import {
  filterDues,
  filterPayments,
  filterSupplierDues,
  hasInstalments,
  listDues,
  listSupplierDues,
  makeDay,
  paymentsOf,
  prepareSearch,
  yearOf,
  type Ledger,
  type Payment,
  type PaymentFilter,
  type SearchLanguage,
  type Standing,
  type SupplierDue,
} from '@meters/core';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { formatDay, GROUPING_MARK } from '@/lib/format';
import { useToday } from '@/lib/today';
import { usePhotos } from '@/stores/photos';

const searchLanguage = (): SearchLanguage => ({
  // As the catalogue has them, and as the app prints them alone and inside a date, where many languages inflect them.
  monthNames: t('payments.monthNames')
    .split(' ')
    .map((name, index) => {
      const day = makeDay(2000, index + 1, 1);
      // Spanish and Portuguese write "1 de marzo".
      const inDate = formatDay(day, { day: 'numeric', month: 'long' }).replace(/[\d.\s]|\bde\b/g, '');
      return [name, formatDay(day, { month: 'long' }), inDate];
    }),
  describeMeter: ({ name, utility }) => `${name} ${t(`common.utility.${utility}`)}`,
  groupingMark: GROUPING_MARK,
});

export interface PaymentLists {
  dues: Standing[];
  supplierDues: SupplierDue[];
  /** In no order. */
  payments: Payment[];
  /** Those with a due or a payment, whatever the filter, newest first. */
  years: number[];
  prepareSearch: () => void;
}

export function usePaymentLists(ledgers: readonly Ledger[], filter: PaymentFilter): PaymentLists {
  const photos = usePhotos();
  const [language] = useState(searchLanguage);
  const today = useToday();
  const all = useMemo(() => {
    const supplierDues = listSupplierDues(ledgers, today);
    const dues = listDues(ledgers);
    const payments = paymentsOf(ledgers);
    const years = new Set(
      [...dues.map(({ entry }) => entry.reading.takenOn), ...supplierDues.map(({ day }) => day)].map(yearOf),
    );
    for (const { day } of payments) years.add(yearOf(day));
    if (ledgers.some(({ account }) => hasInstalments(account))) years.add(yearOf(today));
    return { dues, supplierDues, payments, years: [...years].sort((a, b) => b - a) };
  }, [ledgers, today]);

  return useMemo(
    () => ({
      years: all.years,
      prepareSearch: () => prepareSearch(all.dues, all.payments),
      dues: filterDues(all.dues, filter, language),
      supplierDues: filterSupplierDues(all.supplierDues, filter, language),
      payments: filterPayments(all.payments, filter, language, photos),
    }),
    [all, filter, language, photos],
  );
}
