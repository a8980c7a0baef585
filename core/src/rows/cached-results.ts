import type { Entry, Ledger } from '../ledger';
import { balanceOf, isPaidInFull, type Standing } from '../payments';
import type { FieldValues, TableName } from '../schemas';
import { toDecimal, toMoney } from '../values';
import { summaryOf } from './meter-summary';
import { isPending } from './pending-ledger';
import type { RowsView } from './view';

/** What the device stores beside a row, and never syncs. */
export interface CachedResults {
  table: TableName;
  id: string;
  local: FieldValues;
}

function resultsOf(standing: Standing): CachedResults {
  const { reading, consumption, amount, tariff } = standing.entry;
  return {
    table: 'reading',
    id: reading.id,
    local: {
      consumption: consumption && consumption.map((quantity) => toDecimal(quantity)),
      amount: amount === null ? null : toMoney(amount),
      tariffId: tariff?.id ?? null,
      paid: isPaidInFull(standing),
    },
  };
}

const sameResults = (a: Entry, b: Entry): boolean =>
  a.reading === b.reading &&
  a.amount === b.amount &&
  a.tariff === b.tariff &&
  a.previous === b.previous &&
  a.status === b.status;

/** True of nearly all standings after a save, and quick to tell. */
const isUntouched = (a: Standing, b: Standing): boolean =>
  a.entry === b.entry && a.rows === b.rows && a.due === b.due && a.covered === b.covered;

function changedReadings(old: Ledger | undefined, ledger: Ledger): CachedResults[] {
  const known = old?.meter === ledger.meter ? balanceOf(old).standings : [];
  function differs(standing: Standing, index: number): boolean {
    const other = known[index];
    if (other && isUntouched(standing, other)) return false;
    return !other || !sameResults(standing.entry, other.entry) || isPaidInFull(standing) !== isPaidInFull(other);
  }
  return ledger === old ? [] : balanceOf(ledger).standings.filter(differs).map(resultsOf);
}

/**
 * The results that may differ between two views. Every built meter's summary is among them, which also mends one that
 * was stored before a record was damaged.
 */
export function changedResults(before: RowsView, after: RowsView): CachedResults[] {
  return [...after.ledgers].flatMap(([id, ledger]): CachedResults[] =>
    isPending(ledger)
      ? []
      : [{ table: 'meter', id, local: summaryOf(ledger) }, ...changedReadings(before.ledgers.get(id), ledger)],
  );
}
