import { counterUseOf, hasEvent, isSound, type Ledger } from '../ledger';
import { balanceOf, type NewShare } from '../payments';
import type { NewFields, Timestamp } from '../schemas';
import { toDecimal } from '../values';
import type { ImportPlan } from './plan-import';
import type { CsvPayment } from './read-payments';

/** No reading was paid, those that the file marks were, or all were. */
export const PAYMENT_CHOICES = ['unpaid', 'file', 'settled'] as const;
export type PaymentChoice = (typeof PAYMENT_CHOICES)[number];

/** The readings to save for a plan. Each is confirmed for the use that the plan showed. */
export function importRows(
  { meter }: Ledger,
  plan: ImportPlan,
  { enteredAt }: { enteredAt: Timestamp },
): { readings: NewFields<'reading'>[] } {
  const readings = plan.entries.map((entry) => {
    const { takenOn, values, rollover, rolloverDigits, replacement, added } = entry.reading;
    const confirmedUse = isSound(entry)
      ? counterUseOf(meter, entry).map((use) => toDecimal(use))
      : entry.reading.confirmedUse;
    const event = hasEvent(entry.reading) && { rollover, rolloverDigits, replacement, added };
    return { meterId: meter.id, takenOn, values, enteredAt, confirmedUse, ...event };
  });
  return { readings };
}

/** The payments that a choice records. `ledger` has the new readings, and `added` what the file says of each, by id. */
export function importPayments(
  ledger: Ledger,
  added: ReadonlyMap<string, CsvPayment | undefined>,
  choice: PaymentChoice,
): NewShare[] {
  return balanceOf(ledger).standings.flatMap(({ entry: { reading, status }, covered, due, deferred }) => {
    const open = due + deferred;
    const share = { meterId: ledger.meter.id, readingId: reading.id, paidOn: reading.takenOn };
    const stated = added.get(reading.id);
    if (choice === 'file' && stated?.paid)
      return { ...share, paidOn: stated.paidOn ?? share.paidOn, paidAmount: stated.paidAmount };
    // Use that an earlier payment covers is not paid again, which would invent a credit.
    const isOpen = added.has(reading.id) && (open > 0n || status === 'no-tariff');
    return choice === 'settled' && isOpen ? { ...share, paidAmount: covered > 0n ? toDecimal(open) : null } : [];
  });
}
