import type { Meter, Reading, Tariff } from '../schemas';
import { extendLedger, oldestVersionFirst } from './build-ledger';
import type { Ledger } from './entry';
import { changesMeasure, indexFrom } from './lookup';

interface LedgerChange {
  meter?: Partial<Meter>;
  /** Every live version, where any has changed. */
  tariffs?: readonly Tariff[];
  /** New ones, or ones that replace those with the same id. One with a new date is also among the `removed`. */
  readings?: readonly Reading[];
  /** As the ledger has them. */
  removed?: readonly Reading[];
}

/** An entry follows from the readings and the versions up to its date, so those before the first change hold. */
function countThatHold(ledger: Ledger, tariffs: readonly Tariff[], changed: readonly Reading[]): number {
  return [...tariffs, ...ledger.tariffs]
    .filter((tariff) => tariffs.includes(tariff) !== ledger.tariffs.includes(tariff))
    .map(({ validFrom }) => validFrom)
    .concat(changed.map(({ takenOn }) => takenOn))
    .reduce((count, day) => Math.min(count, indexFrom(ledger, day)), ledger.entries.length);
}

/** One meter's ledger as it would be with other readings or tariffs. `withEdits` previews edits to any table. */
export function changeLedger(
  ledger: Ledger,
  { meter: fields, tariffs = ledger.tariffs, readings = [], removed = [] }: LedgerChange,
): Ledger {
  const meter = fields ? { ...ledger.meter, ...fields } : ledger.meter;
  const changed = [...removed, ...readings];
  const changedIds = new Set(changed.map(({ id }) => id));
  const readingsFrom = (index: number): Reading[] => ledger.entries.slice(index).map(({ reading }) => reading);

  const first = countThatHold(ledger, tariffs, changed);
  const replaced = readingsFrom(first).filter(({ id }) => changedIds.has(id));
  const reachesBack = fields || [...replaced, ...readings].some((reading) => changesMeasure(meter, reading));
  const kept = reachesBack ? 0 : first;

  const later = readingsFrom(kept).filter(({ id }) => !changedIds.has(id));
  const start = { meter, tariffs: oldestVersionFirst(tariffs), entries: ledger.entries.slice(0, kept) };
  return { ...extendLedger(start, later.concat(readings)), payments: ledger.payments };
}
