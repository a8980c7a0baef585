import type { Ledger } from '../ledger';
import { addDays, CENT, firstIndexWhere, type Fixed } from '../values';
import { COST, totalOf, type Column, type Slice } from './slice';
import { tracksOf } from './track';

const adjustedColumns = new WeakMap<Ledger, Column>();

/** A meter's amounts with its supplier's adjustments. Each of those counts with the last reading of its bill. */
export function costColumn(ledger: Ledger): Column {
  let column = ledger.adjustments?.length ? adjustedColumns.get(ledger) : COST;
  if (column) return column;
  const { intervals } = tracksOf(ledger).priced;
  const added = new Map<number, Fixed>();
  for (const { bill, amount } of ledger.adjustments ?? []) {
    const morningAfter = addDays(bill.lastDay, 1);
    const next = firstIndexWhere(intervals, ({ reading }) => reading.takenOn > morningAfter);
    const hasReading = (intervals[next - 1]?.reading.takenOn ?? '') > bill.firstDay;
    const index = hasReading || next === intervals.length ? next - 1 : next;
    added.set(index, (added.get(index) ?? 0n) + amount);
  }
  column = { step: CENT, of: (interval, index) => COST.of(interval, index) + (added.get(index) ?? 0n) };
  adjustedColumns.set(ledger, column);
  return column;
}

/** `slice` is of the ledger's priced track. */
export const adjustmentsIn = (ledger: Ledger, slice: Slice | null): Fixed =>
  slice ? totalOf(slice, costColumn(ledger)) - totalOf(slice, COST) : 0n;
