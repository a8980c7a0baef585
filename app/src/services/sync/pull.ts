import { changesBeyond, sameValue, TABLE_NAMES } from '@meters/core';
import { APP_VERSION } from '@/lib/app-version';
import type { RowStore, Transaction } from '@/stores/rows/row-store';
import { ApiError, type AccountApi, type Page } from '../api/api';
import { awaitBoth } from './await-both';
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

function cursorAfter({ from, page }: PulledPage): Cursor {
  const { rows: _, serverTime: __, unreadCount, ...reached } = page;
  if (from.lastSyncAt !== undefined && reached.epoch !== from.epoch) throw new ApiError('rolled-back');
  return { ...from, ...reached, ...(unreadCount > 0 && { unreadBy: APP_VERSION }) };
}

async function storePage(store: RowStore, { from, page }: PulledPage, cursor: Cursor): Promise<void> {
  noteServerTime(store, page.serverTime);
  if (sameValue(cursor, from)) return;
  await store.transact(
    (transaction) => {
      if (from.lastSyncAt === undefined) forgetServer(transaction);
      takeRows(transaction, page.rows);
      storedCursor.write(transaction, cursor);
    },
    { canBeRedone: true },
  );
}

/**
 * Pulls until no page remains, and asks for each while it stores the one before. `mark` is that of a push whose outcome
 * may not be on the disk yet.
 */
export async function pullRows(store: RowStore, api: AccountApi, mark = cursorOf(store).mark): Promise<void> {
  let from = { ...cursorOf(store), mark };
  let storing: Promise<void> | undefined;
  do {
    const pulled = { from, page: await awaitBoth(storing, api.pull(from.lastSyncAt, from.mark)) };
    from = cursorAfter(pulled);
    storing = storePage(store, pulled, from);
  } while (from.more);
  await storing;
}

/** Waits for the account's next change, and stores nothing: a sync may run meanwhile. */
export async function waitForPage(store: RowStore, api: AccountApi, signal: AbortSignal): Promise<PulledPage> {
  const from = cursorOf(store);
  return { from, page: await api.pull(from.lastSyncAt, from.mark, signal) };
}

/** A page that another sync has overtaken is dropped, since the next wait brings whatever is left of it. */
export async function storeAwaitedPage(store: RowStore, awaited: PulledPage): Promise<void> {
  if (sameValue(awaited.from, cursorOf(store))) await storePage(store, awaited, cursorAfter(awaited));
}
