import {
  allDeletions,
  EARLIEST_STAMP,
  keyOfDeletion,
  rowsOfDeletion,
  stampOf,
  timestampSchema,
  type Deletion,
  type TableRow,
  type Timestamp,
} from '@meters/core';
import { z } from 'zod';
import { defineMeta } from './rows/meta';
import { stateOf } from './rows/record';
import type { RowStore } from './rows/row-store';

/** A deletion that was made without knowing of another device's work, and now hides it. */
export interface HiddenWork {
  deletion: Deletion;
  /** When the latest of that work was done. */
  at: Timestamp;
}

/** For each deletion, the latest work that the user has chosen to leave deleted. */
const leftDeleted = defineMeta('leftDeleted', z.record(z.string(), timestampSchema));

/** The times at which a user changed a row that is out of sight: ever, or for a deleted one, since its deletion. */
function workStamps({ records }: RowStore, { table, row }: TableRow): Timestamp[] {
  const state = row.updatedAt !== row.deletedAt && stateOf(table, records.held(table, row.id)?.record ?? {});
  if (!state) return [];
  const since = row.deletedAt ? stampOf(state, 'deletedAt') : EARLIEST_STAMP;
  // The server writes `storagePath` by itself, also when it purges a deleted photo.
  return Object.keys(state.fields)
    .flatMap((field) => (field === 'storagePath' ? [] : stampOf(state, field)))
    .filter((stamp) => stamp > since);
}

/** The latest such deletion that the user has not settled yet. */
export function findHiddenWork(store: RowStore): HiddenWork | undefined {
  const settled = leftDeleted.read(store) ?? {};
  for (const deletion of allDeletions(store.records)) {
    const at = rowsOfDeletion(deletion)
      .flatMap((item) => workStamps(store, item))
      .sort()
      .at(-1);
    if (at && at > (settled[keyOfDeletion(deletion)] ?? '')) return { deletion, at };
  }
  return undefined;
}

export const leaveDeleted = (store: RowStore, { deletion, at }: HiddenWork): Promise<void> =>
  store.transact((transaction) =>
    leftDeleted.write(transaction, { ...leftDeleted.read(store), [keyOfDeletion(deletion)]: at }),
  );
