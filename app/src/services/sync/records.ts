import { changesBeyond, mergeStates, type RowState, type TableName } from '@meters/core';
import { stateOf, type StoredRecord } from '@/stores/rows/record';

/** A record that amounts to `state` over `synced`: it queues exactly what the server lacks. */
function requeue(table: TableName, record: StoredRecord, state: RowState, synced: RowState | undefined): StoredRecord {
  const queue = changesBeyond(table, state, synced);
  return queue.length > 0 ? { ...record, synced, queue } : { synced, local: record.local };
}

/** The record once the server is known to hold `confirmed`, by a pull or by taking a push. Later edits stay queued. */
export function withConfirmed(table: TableName, record: StoredRecord, confirmed: RowState): StoredRecord {
  const synced = mergeStates(table, record.synced, confirmed);
  const state = record.queue && stateOf(table, record);
  return state ? requeue(table, record, state, synced) : { ...record, synced };
}

/** The record with edits that were made in another store. Safe to repeat, since they keep their stamps. */
export const withAdopted = (table: TableName, record: StoredRecord, adopted: RowState): StoredRecord =>
  requeue(table, record, mergeStates(table, stateOf(table, record), adopted), record.synced);

/** The record when nothing is known of the server any more: all of it is queued again, until a pull confirms it. */
export function withNothingConfirmed(table: TableName, record: StoredRecord): StoredRecord {
  const state = stateOf(table, record);
  if (!state) return record;
  // Only the server can say that it holds a photo's file.
  const { storagePath: _, ...fields } = state.fields;
  return requeue(table, { local: record.local }, { ...state, fields }, undefined);
}
