import {
  changesBeyond,
  lift,
  liftChanges,
  needsLifting,
  type RowState,
  type StampedRow,
  type TableName,
} from '@meters/core';
import { z } from 'zod';
import { defineMeta } from './meta';
import { recordKey, stateOf, type HeldRecord, type StoredRecord } from './record';

/** The photos that format 1 deleted along with a reading: when, by their id. `restoreOrphans` looks at them once. */
export const orphanedPhotos = defineMeta('orphaned-photos', z.record(z.string(), z.string()));

export const orphansAmong = (records: readonly HeldRecord[]): [id: string, deletedAt: string][] =>
  records.flatMap(({ table, id, record }) => {
    const state = table === 'attachment' ? stateOf(table, record) : undefined;
    return state?.fields.orphaned && state.deletedAt ? [[id, state.deletedAt]] : [];
  });

const withoutKey = ({ table: _, id: __, ...state }: StampedRow): RowState => state;

/** The queue is laid over the lifted row and not lifted with it, since only there do a payment's fields tie as one. */
function liftRecord({ table, id, record }: HeldRecord): [TableName, StoredRecord][] {
  const syncedRows = record.synced ? lift(table, id, record.synced) : [];
  return liftChanges(table, id, record.queue ?? [], syncedRows).map((whole) => {
    const synced = syncedRows.filter((row) => row.table === whole.table).map(withoutKey)[0];
    const queue = changesBeyond(whole.table, whole, synced);
    return [
      whole.table,
      { synced, ...(queue.length > 0 && { queue }), ...(whole.table === table && { local: record.local }) },
    ];
  });
}

/** The records that take a store from format 1 to 2, by key. New ones come first, so an upgrade can be run again. */
export function upgradeRecords(records: readonly HeldRecord[]): Map<string, StoredRecord> {
  const liftedIds = new Set(records.filter(({ table }) => table === 'payment').map(({ id }) => id));
  const added: [string, StoredRecord][] = [];
  const stripped: [string, StoredRecord][] = [];
  for (const held of records.filter(({ table }) => needsLifting(table))) {
    for (const [table, record] of liftRecord(held)) {
      if (table === held.table) stripped.push([recordKey(table, held.id), record]);
      else if (!liftedIds.has(held.id)) added.push([recordKey(table, held.id), record]);
    }
  }
  return new Map([...added, ...stripped]);
}
