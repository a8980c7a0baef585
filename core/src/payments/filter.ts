import type { Ledger } from '../ledger';
import { ledgersBehind } from '../suppliers/account';
import type { SupplierDue } from '../suppliers/dues';
import { groupBy, monthOf, onceEach, sum, type Day, type Month } from '../values';
import { noteOf, type Payment, type Share } from './listing';
import { hasReceipt, type PhotosByHolder } from './photos';
import { search } from './search';
import { indexForSearch } from './search-index';
import type { SearchLanguage } from './search-words';
import type { Standing } from './standing';

export type { SearchLanguage };

/** Both ends are included. */
export interface MonthRange {
  first: Month;
  last: Month;
}

export interface PaymentFilter {
  meterId: string | null;
  /** When it was paid or, for a due, when it was read. */
  months: MonthRange | null;
  withoutReceipt: boolean;
  query: string;
}

export const NO_PAYMENT_FILTER: PaymentFilter = { meterId: null, months: null, withoutReceipt: false, query: '' };

export const isPaymentFilterOn = ({ meterId, months, withoutReceipt, query }: PaymentFilter): boolean =>
  meterId !== null || months !== null || withoutReceipt || query.trim() !== '';

const isOnMeter = ({ ledger }: { ledger: Ledger }, { meterId }: PaymentFilter): boolean =>
  meterId === null || ledgersBehind(ledger).some(({ meter }) => meter.id === meterId);

const isInMonths = (day: Day, { months }: PaymentFilter): boolean =>
  months === null || (monthOf(day) >= months.first && monthOf(day) <= months.last);

const indexOfDues = onceEach((dues: readonly Standing[]) => indexForSearch(dues.map((item) => ({ item }))));

const indexOfPayments = onceEach((payments: readonly Payment[]) => {
  const shares: { item: Share; payment: Payment; note: string }[] = [];
  for (const payment of payments) {
    const note = noteOf(payment);
    for (const item of payment.parts) shares.push({ item, payment, note });
  }
  return indexForSearch(shares);
});

/** Does ahead of the first key what searching these lists takes once. */
export function prepareSearch(dues: readonly Standing[], payments: readonly Payment[]): void {
  indexOfDues(dues);
  indexOfPayments(payments);
}

export function filterDues(dues: Standing[], filter: PaymentFilter, language: SearchLanguage): Standing[] {
  if (!isPaymentFilterOn(filter)) return dues;
  if (filter.withoutReceipt) return [];
  const found = filter.query ? search(indexOfDues(dues), filter.query, language).map(({ item }) => item) : dues;
  return found.filter((due) => isOnMeter(due, filter) && isInMonths(due.entry.reading.takenOn, filter));
}

export function filterSupplierDues(
  dues: SupplierDue[],
  filter: PaymentFilter,
  language: SearchLanguage,
): SupplierDue[] {
  if (filter.withoutReceipt) return [];
  return search(indexForSearch(dues.map((item) => ({ item }))), filter.query, language)
    .map(({ item }) => item)
    .filter((due) => isOnMeter(due, filter) && isInMonths(due.day, filter));
}

/** The payment with only some of its shares, so that totals count only those. */
function cutDown(payment: Payment, parts: readonly Share[]): Payment | null {
  if (parts.length === payment.parts.length) return payment;
  const [first, ...others] = parts;
  const total = sum(parts.map(({ paid }) => paid));
  return first ? { ...payment, parts: [first, ...others], total, whole: payment.whole ?? payment } : null;
}

function searchPayments(payments: readonly Payment[], query: string, language: SearchLanguage): (Payment | null)[] {
  const found = search(indexOfPayments(payments), query, language);
  return Array.from(groupBy(found, ({ payment }) => payment).values(), (shares) =>
    cutDown(
      shares[0].payment,
      shares.map(({ item }) => item),
    ),
  );
}

/** A shared payment is cut down to the shares that match. */
export function filterPayments(
  payments: Payment[],
  filter: PaymentFilter,
  language: SearchLanguage,
  photos: PhotosByHolder,
): Payment[] {
  if (!isPaymentFilterOn(filter)) return payments;
  function whatMatches(payment: Payment | null): Payment | null {
    if (!payment || !isInMonths(payment.day, filter)) return null;
    if (filter.withoutReceipt && hasReceipt(photos, payment)) return null;
    return filter.meterId
      ? cutDown(
          payment,
          payment.parts.filter((part) => isOnMeter(part, filter)),
        )
      : payment;
  }
  const found = filter.query ? searchPayments(payments, filter.query, language) : payments;
  return found.map(whatMatches).filter((payment) => payment !== null);
}
