import type { Ledger } from '../ledger';
import type { Attachment, Reading } from '../schemas';
import { compareText, monthOf, sum, yearOf, type Day, type Fixed } from '../values';
import { balanceOf, type Standing } from './balance';

/** One reading that was paid, or several that were paid together. */
export interface Payment {
  /** The date paid or, where none was recorded, that of the reading. */
  day: Day;
  parts: [Standing, ...Standing[]];
  total: Fixed;
  /** Set where a filter has left out some of its readings. */
  wholeTotal?: Fixed;
}

export interface PaymentGroup {
  /** `YYYY-MM` or `YYYY`. */
  period: string;
  total: Fixed;
  payments: Payment[];
}

export const readingsOfParts = (parts: readonly Standing[]): Reading[] => parts.map(({ entry }) => entry.reading);

/** A baseline that is marked paid, as an import may leave it, cost nothing and is no payment. */
export const isPayment = ({ entry, paid }: Standing): boolean =>
  entry.reading.paid && (paid > 0n || entry.status !== 'baseline');

/** What is due on all the meters, oldest first. */
export const listDues = (ledgers: readonly Ledger[]): Standing[] =>
  ledgers
    .flatMap((ledger) => balanceOf(ledger).dues)
    .sort((a, b) => compareText(a.entry.reading.takenOn, b.entry.reading.takenOn));

/** Every payment, newest first. */
export function listPayments(ledgers: readonly Ledger[]): Payment[] {
  const payments: Payment[] = [];
  const shared = new Map<string, Payment>();
  for (const ledger of ledgers) {
    for (const part of balanceOf(ledger).standings) {
      if (!isPayment(part)) continue;
      const { reading } = part.entry;
      const day = reading.paidOn ?? reading.takenOn;
      const key = reading.paymentId && reading.paymentId + day;
      const joined = key ? shared.get(key) : undefined;
      if (joined) {
        joined.parts.push(part);
        joined.total += part.paid;
      } else {
        const payment: Payment = { day, parts: [part], total: part.paid };
        payments.push(payment);
        if (key) shared.set(key, payment);
      }
    }
  }
  return payments.sort((a, b) => compareText(a.day, b.day)).reverse();
}

export const paymentOfReading = (payments: readonly Payment[], readingId: string): Payment | undefined =>
  payments.find(({ parts }) => parts.some(({ entry }) => entry.reading.id === readingId));

/** The readings that show a photo: its owner, and those of its payment. */
export const partsShowing = (ledgers: readonly Ledger[], { ownerId, paymentId }: Attachment): Standing[] =>
  ledgers.flatMap((ledger) =>
    balanceOf(ledger).standings.filter(
      ({ entry: { reading } }) => reading.id === ownerId || (paymentId !== null && reading.paymentId === paymentId),
    ),
  );

export const totalPaid = (payments: readonly Payment[]): Fixed => sum(payments.map(({ total }) => total));

/** `payments` are in date order. */
export function groupPayments(payments: readonly Payment[], by: 'month' | 'year'): PaymentGroup[] {
  const groups: PaymentGroup[] = [];
  let current: PaymentGroup | undefined;
  for (const payment of payments) {
    const period = by === 'month' ? monthOf(payment.day) : String(yearOf(payment.day));
    if (current?.period !== period) groups.push((current = { period, total: 0n, payments: [] }));
    current.payments.push(payment);
    current.total += payment.total;
  }
  return groups;
}
