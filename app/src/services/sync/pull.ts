import { changesBeyond, TABLE_NAMES, timestampSchema, type PullResponse } from '@meters/core';
import { z } from 'zod';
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
});
type Cursor = z.output<typeof cursorSchema>;

const storedCursor = defineMeta('cursor', cursorSchema);

/** A record that has become unreadable comes back only by a pull from the start. */
function cursorOf(store: RowStore): Cursor {
  const cursor = storedCursor.read(store);
  const setAsideCount = Object.keys(store.state.getState().setAside).length;
  return cursor?.setAsideCount === setAsideCount ? cursor : { epoch: cursor?.epoch ?? '', more: true, setAsideCount };
}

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
    const { rows, epoch, lastSyncAt, more } = await api.pull(before.lastSyncAt);
    const isNewEpoch = epoch !== before.epoch;
    const { setAsideCount } = before;
    // A stamp from before a restore means nothing to the server, and neither does the page that it gave.
    cursor =
      isNewEpoch && before.lastSyncAt
        ? { epoch, more: true, setAsideCount }
        : { epoch, lastSyncAt, more, setAsideCount };
    wasRestored ||= isNewEpoch;
    if (!isNewEpoch && rows.length === 0 && more === before.more) break;
    await store.transact((transaction) => {
      if (isNewEpoch) forgetServer(transaction);
      takeRows(transaction, rows);
      storedCursor.write(transaction, cursor);
    });
  } while (cursor.more);
  return wasRestored;
}
