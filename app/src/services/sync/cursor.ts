import { FIRST_MARK, FORMAT, timestampSchema } from '@meters/core';
import { z } from 'zod';
import { APP_VERSION } from '@/lib/app-version';
import { defineMeta } from '@/stores/rows/meta';
import type { RowStore } from '@/stores/rows/row-store';

const cursorSchema = z.object({
  /** None before the first page. */
  lastSyncAt: timestampSchema.optional(),
  epoch: z.string().optional(),
  /** The commit of the server's that holds everything which this store counts as synced. */
  mark: z.string(),
  /** Pages remain. */
  more: z.boolean(),
  /** How many unreadable records there were at the last pull from the start. */
  setAsideCount: z.int(),
  format: z.int(),
  /** The release of the app that passed over rows which it could not read. */
  unreadBy: z.string().optional(),
});

/** How far a store has read the server. */
export type Cursor = z.output<typeof cursorSchema>;

export const storedCursor = defineMeta('cursor', cursorSchema);

const startOf = (store: RowStore): Cursor => ({
  mark: FIRST_MARK,
  more: true,
  setAsideCount: Object.keys(store.state.getState().setAside).length,
  format: FORMAT,
});

/** Rows that were damaged, lifted to a new format or passed over come back only by a pull from the start. */
export function cursorOf(store: RowStore): Cursor {
  const cursor = storedCursor.read(store);
  const start = startOf(store);
  const isUsable =
    cursor?.setAsideCount === start.setAsideCount &&
    cursor.format === FORMAT &&
    (cursor.unreadBy ?? APP_VERSION) === APP_VERSION;
  return isUsable ? cursor : start;
}

/** Makes the next sync compare every row with the server's, and send what the server lacks. */
export const resetCursor = (store: RowStore): Promise<void> =>
  store.transact((transaction) => storedCursor.write(transaction, startOf(store)));

export const hasUnreadRows = (meta: Record<string, string>): boolean =>
  storedCursor.parse(meta)?.unreadBy === APP_VERSION;
