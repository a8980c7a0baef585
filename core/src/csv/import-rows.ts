import { indexFrom, isSound, seekEntry, type Ledger } from '../ledger';
import { keepPayments, standingOf, type NewShare } from '../payments';
import type { Edit } from '../rows';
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
  /** For each of the readings, its payment if it has one. */
  payments: (NewShare | undefined)[];
  /** Payments of stored readings that must stop following their amounts. */
  pinned: Edit[];
}

/** Use between two stored readings is covered by the later one's payment. Settling it too would invent a credit. */
function isPaidFor(ledger: Ledger, day: Day): boolean {
  const next = seekEntry(ledger, indexFrom(ledger, day), 1, isSound);
  return (
    next !== null &&
    next.previous !== null &&
    standingOf(ledger, next).rows.some(({ paid, paidAmount }) => paid && paidAmount !== null)
  );
}

/** What to write for a plan. */
export function importRows(ledger: Ledger, plan: ImportPlan, { settle, enteredAt }: ImportSettings): ImportRows {
  const meterId = ledger.meter.id;
  const readings = plan.readings.map(({ takenOn, values, event }) => ({
    meterId,
    takenOn,
    values,
    enteredAt,
    ...event,
  }));
  const payments = plan.readings.map(({ takenOn, payment }) =>
    (payment?.paid ?? (settle && !isPaidFor(ledger, takenOn)))
      ? { meterId, paidOn: payment?.paidOn ?? takenOn, paidAmount: payment?.paidAmount ?? null, createdAt: enteredAt }
      : undefined,
  );
  // Settled readings take over their share of a payment that follows its amount, so then none is pinned.
  return { readings, payments, pinned: settle ? [] : keepPayments(ledger, plan.change.after) };
}
