import { indexFrom, isSound, seekEntry, type Ledger } from '../ledger';
import { pinPayments, type PaymentEdits } from '../payments';
import type { NewFields, Timestamp } from '../schemas';
import type { Day } from '../values';
import type { ImportPlan } from './plan-import';

export interface ImportSettings {
  /** Marks a reading for which the file gives no payment as paid in full on its own date. */
  settle: boolean;
  enteredAt: Timestamp;
}

export interface ImportRows {
  readings: NewFields<'reading'>[];
  /** Payments of stored readings that must stop following their amounts. */
  pinned: PaymentEdits['readings'];
}

/** Use between two stored readings is covered by the later one's payment. Settling it too would invent a credit. */
function isPaidFor(ledger: Ledger, day: Day): boolean {
  const next = seekEntry(ledger, indexFrom(ledger, day), 1, isSound);
  return next !== null && next.previous !== null && next.reading.paid && next.reading.paidAmount !== null;
}

/** What to write for a plan. */
export function importRows(ledger: Ledger, plan: ImportPlan, { settle, enteredAt }: ImportSettings): ImportRows {
  const readings = plan.readings.map(({ takenOn, values, payment, event }) => {
    const paid = payment?.paid ?? (settle && !isPaidFor(ledger, takenOn));
    const paidFields = paid && { paid, paidOn: payment?.paidOn ?? takenOn, paidAmount: payment?.paidAmount ?? null };
    return { meterId: ledger.meter.id, takenOn, values, enteredAt, ...event, ...paidFields };
  });
  // Settled readings take over their share of a payment that follows its amount, so then none is pinned.
  return { readings, pinned: settle ? [] : pinPayments(ledger, plan.change.after) };
}
