import { DAY_MS, timestampSchema, type Timestamp } from '@meters/core';
import { logFailure } from '@/lib/error-log';
import { defineMeta } from '@/stores/rows/meta';
import type { RowStore } from '@/stores/rows/row-store';

const STUCK_AFTER_MS = DAY_MS;

const failingSince = defineMeta('failingSince', timestampSchema.nullable());

const remember = (store: RowStore, since: Timestamp | null): void =>
  void store.transact((transaction) => failingSince.write(transaction, since)).catch(logFailure('note how sync fares'));

/** Gives the time since which sync has failed, once that is a day ago. */
export function noteFailure(store: RowStore): Timestamp | null {
  const since = failingSince.read(store);
  const now = new Date(store.now()).toISOString();
  if (!since || since > now) remember(store, now);
  return since && store.now() - Date.parse(since) >= STUCK_AFTER_MS ? since : null;
}

export function noteSuccess(store: RowStore): void {
  if (failingSince.read(store)) remember(store, null);
}
