import type { Ledger } from '../ledger';
import { ledgersBehind } from '../suppliers/account';
import type { SupplierDue } from '../suppliers/dues';
import { monthOf, sum, type Day, type Month } from '../values';
import type { Payment } from './listing';
import { receiptsOf, type PhotosByHolder } from './photos';
import { compileSearch } from './search';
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

export function filterDues(dues: Standing[], filter: PaymentFilter, language: SearchLanguage): Standing[] {
  if (!isPaymentFilterOn(filter)) return dues;
  if (filter.withoutReceipt) return [];
  const search = compileSearch(filter.query, language);
  return dues.filter(
    (due) => isOnMeter(due, filter) && isInMonths(due.entry.reading.takenOn, filter) && (!search || search(due)),
  );
}

export function filterSupplierDues(
  dues: SupplierDue[],
  filter: PaymentFilter,
  language: SearchLanguage,
): SupplierDue[] {
  const search = compileSearch(filter.query, language);
  return dues.filter(
    (due) =>
      !filter.withoutReceipt && isOnMeter(due, filter) && isInMonths(due.day, filter) && (!search || search(due)),
  );
}

/** A shared payment is cut down to the shares that match, so that totals count only those. */
export function filterPayments(
  payments: Payment[],
  filter: PaymentFilter,
  language: SearchLanguage,
  photos: PhotosByHolder,
): Payment[] {
  if (!isPaymentFilterOn(filter)) return payments;
  const search = compileSearch(filter.query, language);
  function whatMatches(payment: Payment): Payment | null {
    if (!isInMonths(payment.day, filter)) return null;
    if (filter.withoutReceipt && receiptsOf(photos, payment).length > 0) return null;
    const matching = payment.parts.filter((part) => isOnMeter(part, filter) && (!search || search(part, payment)));
    if (matching.length === payment.parts.length) return payment;
    if (!matching[0]) return null;
    const total = sum(matching.map(({ paid }) => paid));
    return { ...payment, parts: [matching[0], ...matching.slice(1)], total, whole: payment };
  }
  return payments.map(whatMatches).filter((payment) => payment !== null);
}
