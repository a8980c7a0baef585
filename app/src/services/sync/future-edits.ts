import {
  CLOCK_TOLERANCE_MS,
  isEarlyDebit,
  stampAfter,
  type Day,
  type RowChange,
  type TableName,
  type Timestamp,
} from '@meters/core';
import { z } from 'zod';
import { defineMeta } from '@/stores/rows/meta';
import type { HeldRecord, StoredRecord } from '@/stores/rows/record';
import type { RowStore } from '@/stores/rows/row-store';
import { agreedNowMs, clocksAgree, clockSkewMs, isSkewAccepted } from './clock';
import { laterOf, sharedUpTo } from './records';

/** Fields that the app fills from the clock without showing them. */
const CLOCK_FIELDS = ['createdAt', 'enteredAt', 'submittedAt'];

/** Days that a form offers from the clock. Only the user knows the right one. */
const DAY_FIELDS: Partial<Record<TableName, string>> = { reading: 'takenOn', payment: 'paidOn' };

const keptFutureRows = defineMeta('keptFutureRows', z.array(z.string()));

export interface FutureRow {
  table: TableName;
  id: string;
  day: Day;
}

/** What a sync did not send because of the clock. */
export interface HeldBack {
  /** Set while the whole queue waits: how far the device is ahead of the server. */
  skewMs: number | null;
  futureRows: FutureRow[];
}

export const keepFutureDay = (store: RowStore, id: string): Promise<void> =>
  store.transact((transaction) => keptFutureRows.write(transaction, [...(keptFutureRows.read(store) ?? []), id]));

const limitAfter = (nowMs: number): Timestamp => new Date(nowMs + CLOCK_TOLERANCE_MS).toISOString();

/** An edit of a row that reached other devices with a future stamp needs a later one still, or it would lose. */
function isTooLate(record: StoredRecord, { fields, updatedAt }: RowChange, limit: Timestamp): boolean {
  // An undo can bring back a field's future time under a true stamp.
  const isAfter = (time: Timestamp): boolean =>
    updatedAt > time || CLOCK_FIELDS.some((field) => String(fields[field] ?? '') > time);
  if (!isAfter(limit)) return false;
  const shared = sharedUpTo(record);
  return !shared || (updatedAt > (record.sharedUpTo ?? '') && isAfter(limitAfter(Date.parse(shared))));
}

/** True times for the deletions that are dated after `limit`. Each keeps one of its own, or they would be restored as one. */
function trueDeletionTimes(records: readonly HeldRecord[], limit: Timestamp, nowMs: number): Map<unknown, Timestamp> {
  const times = records.flatMap(({ record }) => record.queue ?? []).map(({ deletedAt }) => deletedAt ?? '');
  const latestFirst = [...new Set(times.filter((time) => time > limit))].sort().reverse();
  return new Map(latestFirst.map((time, index) => [time, new Date(nowMs - index).toISOString()]));
}

function restamped(record: StoredRecord, nowMs: number, deletionTimes: Map<unknown, Timestamp>): StoredRecord {
  const limit = limitAfter(nowMs);
  const { stampBeforeLeap = '' } = record;
  let last = laterOf(sharedUpTo(record), stampBeforeLeap > limit ? undefined : stampBeforeLeap);
  const queue = record.queue?.map((change): RowChange => {
    if (change.updatedAt <= limit) last = laterOf(last, change.updatedAt);
    if (!isTooLate(record, change, limit)) return change;
    const updatedAt = (last = stampAfter(nowMs, last));
    const fields = { ...change.fields };
    for (const field of CLOCK_FIELDS) if (String(fields[field] ?? '') > limit) fields[field] = updatedAt;
    const deletedAt = deletionTimes.get(change.deletedAt);
    return { ...change, fields, updatedAt, ...(deletedAt && { deletedAt }) };
  });
  return { ...record, queue };
}

function futureRowOf({ table, id, record, row }: HeldRecord, limit: Timestamp): FutureRow | undefined {
  // Its day is that of a bill or an instalment, which the user cannot correct.
  if (row && 'isWorkedOut' in row && row.isWorkedOut) return undefined;
  if (row && 'instalment' in row && isEarlyDebit(row, limit)) return undefined;
  const field = DAY_FIELDS[table] ?? '';
  const change = record.queue?.find(({ fields }) => String(fields[field] ?? '') > limit);
  const isNew = change && change.updatedAt > (record.sharedUpTo ?? '');
  return isNew && !row?.deletedAt ? { table, id, day: change.fields[field] as Day } : undefined;
}

/** The queued records that may be pushed now, after giving true stamps to those made under a clock that ran ahead. */
export async function prepareQueue(store: RowStore): Promise<{ sendable: HeldRecord[]; heldBack: HeldBack }> {
  if (!clocksAgree(store) && !isSkewAccepted(store)) {
    return { sendable: [], heldBack: { skewMs: clockSkewMs(store), futureRows: [] } };
  }
  const nowMs = agreedNowMs(store);
  const limit = limitAfter(nowMs);
  const hasFutureStamp = ({ record }: HeldRecord): boolean =>
    (record.queue ?? []).some((change) => isTooLate(record, change, limit));
  // The user may save again while the disk takes the new stamps.
  while (store.queued().some(hasFutureStamp)) {
    await store.transact(({ put }) => {
      const records = store.queued().filter(hasFutureStamp);
      const deletionTimes = trueDeletionTimes(records, limit, nowMs);
      for (const { table, id, record } of records) put(table, id, restamped(record, nowMs, deletionTimes));
    });
  }

  const sendable: HeldRecord[] = [];
  const futureRows: FutureRow[] = [];
  for (const held of store.queued()) {
    const future = futureRowOf(held, limit);
    if (future && !keptFutureRows.read(store)?.includes(held.id)) futureRows.push(future);
    else if (!held.record.refused) sendable.push(held);
  }
  return { sendable, heldBack: { skewMs: null, futureRows } };
}
