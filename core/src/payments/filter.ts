import { sum, yearOf } from '../values';
import type { Standing } from './balance';
import type { Payment } from './listing';
import { hasPhotos, type PhotosByHolder } from './photos';
import { compileSearch, type SearchLanguage } from './search';

export type { SearchLanguage };

export interface PaymentFilter {
  meterId: string | null;
  /** The year paid or, for a due, that of its reading. */
  year: number | null;
  withoutReceipt: boolean;
  query: string;
}

export const NO_PAYMENT_FILTER: PaymentFilter = { meterId: null, year: null, withoutReceipt: false, query: '' };

export const isPaymentFilterOn = ({ meterId, year, withoutReceipt, query }: PaymentFilter): boolean =>
  meterId !== null || year !== null || withoutReceipt || query.trim() !== '';

const isOnMeter = ({ ledger }: Standing, { meterId }: PaymentFilter): boolean =>
  meterId === null || ledger.meter.id === meterId;

export function filterDues(dues: Standing[], filter: PaymentFilter, language: SearchLanguage): Standing[] {
  if (!isPaymentFilterOn(filter)) return dues;
  if (filter.withoutReceipt) return [];
  const search = compileSearch(filter.query, language);
  return dues.filter(
    (due) =>
      isOnMeter(due, filter) &&
      (filter.year === null || yearOf(due.entry.reading.takenOn) === filter.year) &&
      (!search || search(due)),
  );
}

/** A shared payment is cut down to the readings that match, so that totals count only those. */
export function filterPayments(
  payments: Payment[],
  filter: PaymentFilter,
  language: SearchLanguage,
  photos: PhotosByHolder,
): Payment[] {
  if (!isPaymentFilterOn(filter)) return payments;
  const search = compileSearch(filter.query, language);
  return payments.flatMap((payment): Payment[] => {
    if (filter.year !== null && yearOf(payment.day) !== filter.year) return [];
    if (filter.withoutReceipt && payment.parts.some(({ entry }) => hasPhotos(photos, entry.reading))) return [];
    const matching = payment.parts.filter((part) => isOnMeter(part, filter) && (!search || search(part, payment)));
    if (matching.length === payment.parts.length) return [payment];
    const [first, ...rest] = matching;
    const total = sum(matching.map(({ paid }) => paid));
    return first ? [{ day: payment.day, parts: [first, ...rest], total, wholeTotal: payment.total }] : [];
  });
}
