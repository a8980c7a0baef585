import type { RowStore } from '@/stores/rows/row-store';
import type { AccountApi } from '../api/api';
import { isCaughtUp, pullRows } from './pull';
import { pushQueue } from './push';
import { restoreOrphans } from './restore-orphans';

/** One sync of the rows. It may be cut off at any point and run again. Run only one at a time on a store. */
export async function syncRows(store: RowStore, api: AccountApi): Promise<void> {
  // After a restore everything is queued, and a pull shows how little of it the server lacks.
  if (!isCaughtUp(store)) await pullRows(store, api);
  for (let again = true; again;) {
    const wasRestored = await pushQueue(store, api, () => pullRows(store, api));
    again = (await restoreOrphans(store)) || wasRestored;
  }
}
