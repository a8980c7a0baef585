import { changesBeyond, sameValue, TABLE_NAMES } from '@meters/core';
import { APP_VERSION } from '@/lib/app-version';
import type { RowStore, Transaction } from '@/stores/rows/row-store';
import { ApiError, type AccountApi, type Page } from '../api/api';
import { noteServerTime } from './clock';
import { cursorOf, storedCursor, type Cursor } from './cursor';
import { keepOtherVersion, withConfirmed, withNothingConfirmed } from './records';

/** A page, with the cursor from which it was asked for. */
export interface PulledPage {
  from: Cursor;
  page: Page;
}

function takeRows(transaction: Transaction, rows: Page['rows']): void {
  const { records, put } = transaction;
  for (const { table, id, ...state } of rows) {
    const record = records.held(table, id)?.record ?? {};
    // A pull after a push mostly brings back the rows that were just pushed.
    if (record.synced && changesBeyond(table, state, record.synced).length === 0) continue;
    // The server keeps a losing text too, but it never gets one that is still queued, and it may be rolled back.
    keepOtherVersion(transaction, table, id, state);
    put(table, id, withConfirmed(table, record, state));
  }
}

function forgetServer({ records, put }: Transaction): void {
  for (const { table, id, record } of TABLE_NAMES.flatMap((name) => records.all(name))) {
    if (record.synced) put(table, id, withNothingConfirmed(table, record));
  }
}

/** Gives the cursor after the page. */
async function storePage(store: RowStore, { from, page }: PulledPage): Promise<Cursor> {
  const { rows, unreadCount, serverTime, ...reached } = page;
  const isFirst = from.lastSyncAt === undefined;
  if (!isFirst && reached.epoch !== from.epoch) throw new ApiError('rolled-back');
  noteServerTime(store, serverTime);
  const cursor = { ...from, ...reached, ...(unreadCount > 0 && { unreadBy: APP_VERSION }) };
  if (sameValue(cursor, from)) return cursor;
  await store.transact(
    (transaction) => {
      if (isFirst) forgetServer(transaction);
      takeRows(transaction, rows);
      storedCursor.write(transaction, cursor);
    },
    { canBeRedone: true },
  );
  return cursor;
}

/** Pulls until no page remains. `mark` is that of a push whose outcome may not be on the disk yet. */
export async function pullRows(store: RowStore, api: AccountApi, mark = cursorOf(store).mark): Promise<void> {
  let from = { ...cursorOf(store), mark };
  do {
    from = await storePage(store, { from, page: await api.pull(from.lastSyncAt, from.mark) });
  } while (from.more);
}

/** Waits for the account's next change, and stores nothing: a sync may run meanwhile. */
export async function waitForPage(store: RowStore, api: AccountApi, signal: AbortSignal): Promise<PulledPage> {
  const from = cursorOf(store);
  return { from, page: await api.pull(from.lastSyncAt, from.mark, signal) };
}

/** A page that another sync has overtaken is dropped, since the next wait brings whatever is left of it. */
export async function storeAwaitedPage(store: RowStore, awaited: PulledPage): Promise<void> {
  if (sameValue(awaited.from, cursorOf(store))) await storePage(store, awaited);
}
