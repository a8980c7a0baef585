import type { Entry } from '../ledger';
import type { FieldValues, TableName } from '../schemas';
import { toDecimal, toMoney } from '../values';
import type { RowsView } from './view';

/** What the device stores beside a row, and never syncs. */
export interface CachedResults {
  table: TableName;
  id: string;
  local: FieldValues;
}

const resultsOf = ({ reading, consumption, amount, tariff }: Entry): CachedResults => ({
  table: 'reading',
  id: reading.id,
  local: {
    consumption: consumption && consumption.map((quantity) => toDecimal(quantity)),
    amount: amount === null ? null : toMoney(amount),
    tariffId: tariff?.id ?? null,
  },
});

const sameResults = (a: Entry, b: Entry | undefined): boolean =>
  a.reading === b?.reading &&
  a.amount === b.amount &&
  a.tariff === b.tariff &&
  a.previous === b.previous &&
  a.status === b.status;

/** The results that may differ between two views. */
export function changedResults(before: RowsView, after: RowsView): CachedResults[] {
  return [...after.ledgers].flatMap(([meterId, ledger]) => {
    const old = before.ledgers.get(meterId);
    if (ledger === old) return [];
    const isKnown = (entry: Entry, index: number): boolean =>
      old?.meter === ledger.meter && sameResults(entry, old.entries[index]);
    return ledger.entries.filter((entry, index) => !isKnown(entry, index)).map(resultsOf);
  });
}
