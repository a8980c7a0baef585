import { changesBeyond, FORMAT, TABLE_NAMES, timestampSchema, type PullResponse } from '@meters/core';
import { z } from 'zod';
import { APP_VERSION } from '@/lib/app-version';
import { defineMeta } from '@/stores/rows/meta';
import type { RowStore, Transaction } from '@/stores/rows/row-store';
import type { AccountApi } from '../api/api';
import { withConfirmed, withNothingConfirmed } from './records';

const cursorSchema = z.object({
  epoch: z.string(),
  lastSyncAt: timestampSchema.optional(),
  /** Pages remain. */
  more: z.boolean(),
  /** How many unreadable records there were at the last pull from the start. */
  setAsideCount: z.int(),
  format: z.int().default(1),
  /** The release of the app that passed over rows which it could not read. */
  unreadBy: z.string().optional(),
});
type Cursor = z.output<typeof cursorSchema>;

const storedCursor = defineMeta('cursor', cursorSchema);

/** Rows that were damaged, lifted to a new format or passed over come back only by a pull from the start. */
function cursorOf(store: RowStore): Cursor {
  const cursor = storedCursor.read(store);
  const setAsideCount = Object.keys(store.state.getState().setAside).length;
  const isUsable =
    cursor?.setAsideCount === setAsideCount &&
    cursor.format === FORMAT &&
    (cursor.unreadBy ?? APP_VERSION) === APP_VERSION;
  return isUsable ? cursor : { epoch: cursor?.epoch ?? '', more: true, setAsideCount, format: FORMAT };
}

export const hasUnreadRows = (meta: Record<string, string>): boolean =>
  storedCursor.parse(meta)?.unreadBy === APP_VERSION;

export const isCaughtUp = (store: RowStore): boolean => !cursorOf(store).more;

function takeRows({ records, put }: Transaction, rows: PullResponse['rows']): void {
  for (const { table, id, ...state } of rows) {
    const record = records.held(table, id)?.record ?? {};
    // Most of what follows a push is its own echo.
    const isKnown = record.synced && changesBeyond(table, state, record.synced).length === 0;
    if (!isKnown) put(table, id, withConfirmed(table, record, state));
  }
}

function forgetServer({ records, put }: Transaction): void {
  for (const { table, id, record } of TABLE_NAMES.flatMap((name) => records.all(name))) {
    if (record.synced) put(table, id, withNothingConfirmed(table, record));
  }
}

/** Pulls until no page remains. Says whether the server had been restored, which leaves changes to push. */
export async function pullRows(store: RowStore, api: AccountApi): Promise<boolean> {
  let wasRestored = false;
  let cursor = cursorOf(store);
  do {
    const before = cursor;
    const { rows, epoch, lastSyncAt, more, unreadCount } = await api.pull(before.lastSyncAt);
    const isNewEpoch = epoch !== before.epoch;
    const unreadBy = unreadCount > 0 ? APP_VERSION : before.unreadBy;
    // A stamp from before a restore means nothing to the server, and neither does the page that it gave.
    cursor =
      isNewEpoch && before.lastSyncAt
        ? { ...before, epoch, lastSyncAt: undefined, more: true }
        : { ...before, epoch, lastSyncAt, more, unreadBy };
    wasRestored ||= isNewEpoch;
    if (!isNewEpoch && rows.length + unreadCount === 0 && more === before.more) break;
    await store.transact((transaction) => {
      if (isNewEpoch) forgetServer(transaction);
      takeRows(transaction, rows);
      storedCursor.write(transaction, cursor);
    });
  } while (cursor.more);
  return wasRestored;
}
