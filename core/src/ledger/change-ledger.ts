import type { Meter, Reading } from '../schemas';
import { buildLedger } from './build-ledger';
import type { Ledger } from './entry';

interface LedgerChange {
  meter?: Partial<Meter>;
  /** They replace those with the same id. */
  readings?: readonly Reading[];
  removedIds?: readonly string[];
}

/** One meter's ledger as it would be with other readings. `withEdits` previews edits to any table. */
export function changeLedger(ledger: Ledger, { meter, readings = [], removedIds = [] }: LedgerChange): Ledger {
  const gone = new Set([...removedIds, ...readings.map(({ id }) => id)]);
  const kept = ledger.entries.map(({ reading }) => reading).filter(({ id }) => !gone.has(id));
  const changed = buildLedger(
    meter ? { ...ledger.meter, ...meter } : ledger.meter,
    ledger.tariffs,
    [...kept, ...readings],
    ledger,
  );
  return { ...changed, payments: ledger.payments };
}
