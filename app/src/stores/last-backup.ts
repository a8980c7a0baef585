import { timestampSchema, type Timestamp } from '@meters/core';
import { defineMeta } from './rows/meta';
import type { RowStore } from './rows/row-store';
import { useRows } from './shown-rows';

const lastBackup = defineMeta('last-backup', timestampSchema);

/** When the latest backup that this device saved or restored was made. */
export const useLastBackup = (): Timestamp | undefined => useRows(({ meta }) => lastBackup.parse(meta));

export async function rememberBackup(store: RowStore, madeAt: Timestamp): Promise<void> {
  if (madeAt > (lastBackup.read(store) ?? '')) await store.transact((saving) => lastBackup.write(saving, madeAt));
}
