import { findEntry, traitsOf } from '../ledger';
import type { Edit } from './edit';
import type { Snapshot } from './snapshot';

/** A worked-out entry needs a row before it can hold a photo or a mark. Empty for any other id. */
export function entryRowEdits({ rows, view }: Snapshot, id: string): Edit[] {
  if (rows.live('reading', id)) return [];
  return [...view.ledgers.values()].flatMap((ledger): Edit[] => {
    const entry = !traitsOf(ledger.meter).takesReadings && findEntry(ledger, id);
    if (!entry) return [];
    const fields = { meterId: ledger.meter.id, takenOn: entry.reading.takenOn, values: ['0'], isWorkedOut: true };
    return [{ table: 'reading', id, fields, automatic: true }];
  });
}
