import {
  changesBeyond,
  hasTypedBody,
  mergeStates,
  otherVersionOf,
  stateOfChange,
  type RowState,
  type TableName,
  type Timestamp,
} from '@meters/core';
import { stateOf, type StoredRecord } from '@/stores/rows/record';
import type { Transaction } from '@/stores/rows/row-store';

export const laterOf = (a: Timestamp | undefined, b: Timestamp | undefined): Timestamp | undefined =>
  (a ?? '') > (b ?? '') ? a : b;

/** The latest stamp of the row that other devices may hold. None for a row that no server ever had. */
export const sharedUpTo = (record: StoredRecord): Timestamp | undefined =>
  laterOf(record.synced?.updatedAt, record.sharedUpTo);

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
  return requeue(
    table,
    { ...record, refused: undefined, joinedDeleted: undefined, sharedUpTo: sharedUpTo(record) },
    { ...state, fields },
    undefined,
  );
}

/** Call it before merging `incoming` into a row. Queues a row for any typed text that the merge would drop unseen. */
export function keepOtherVersion(
  { records, put }: Transaction,
  table: TableName,
  id: string,
  incoming: RowState,
): void {
  if (!hasTypedBody(table)) return;
  const recordOf = (rowId: string): StoredRecord => records.held(table, rowId)?.record ?? {};
  const kept = otherVersionOf(table, id, stateOf(table, recordOf(id)), incoming);
  if (kept) put(table, kept.id, withAdopted(table, recordOf(kept.id), stateOfChange(kept)));
}
