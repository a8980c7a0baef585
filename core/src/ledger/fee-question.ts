import { plainFeesIn } from '../pricing';
import type { FeeBasis } from '../schemas';
import { monthsBetween, type Fixed } from '../values';
import { changeLedger } from './change-ledger';
import type { Entry, Ledger } from './entry';
import { traitsOf } from './kinds';
import { totalAmount } from './lookup';

export interface FeeQuestion {
  /** How many readings the answer changes. */
  readings: number;
  /** What those readings come to under each answer. */
  amounts: Record<FeeBasis, Fixed>;
}

const dependsOnFeeBasis = ({ bill }: Entry): boolean =>
  bill !== null && monthsBetween(bill.after, bill.through) !== 1 && Boolean(plainFeesIn(bill));

/** Set while the user has not chosen a fee basis and the two bases give different amounts. */
export function feeQuestionOf(ledger: Ledger): FeeQuestion | null {
  if (ledger.meter.feeBasis !== null || !traitsOf(ledger.meter).takesReadings) return null;
  const affected = ledger.entries.filter(dependsOnFeeBasis);
  if (affected.length === 0) return null;
  const ids = new Set(affected.map(({ reading }) => reading.id));
  const monthly = changeLedger(ledger, { meter: { feeBasis: 'month' } }).entries.filter(({ reading }) =>
    ids.has(reading.id),
  );
  return { readings: affected.length, amounts: { reading: totalAmount(affected), month: totalAmount(monthly) } };
}
