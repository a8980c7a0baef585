import {
  filterDues,
  filterPayments,
  listDues,
  listPayments,
  makeDay,
  yearOf,
  type Ledger,
  type Payment,
  type PaymentFilter,
  type SearchLanguage,
  type Standing,
} from '@meters/core';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { formatDay, GROUPING_MARK } from '@/lib/format';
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
  payments: Payment[];
  /** Those with a due or a payment, whatever the filter, newest first. */
  years: number[];
}

export function usePaymentLists(ledgers: readonly Ledger[], filter: PaymentFilter): PaymentLists {
  const photos = usePhotos();
  const [language] = useState(searchLanguage);
  const all = useMemo(() => {
    const dues = listDues(ledgers);
    const payments = listPayments(ledgers);
    const years = new Set(
      [...dues.map(({ entry }) => entry.reading.takenOn), ...payments.map(({ day }) => day)].map(yearOf),
    );
    return { dues, payments, years: [...years].sort((a, b) => b - a) };
  }, [ledgers]);

  return useMemo(
    () => ({
      years: all.years,
      dues: filterDues(all.dues, filter, language),
      payments: filterPayments(all.payments, filter, language, photos),
    }),
    [all, filter, language, photos],
  );
}
