import type { RowStore } from '@/stores/rows/row-store';
import { failedWith, type AccountApi } from '../api/api';
import { clocksAgree } from './clock';
import { cursorOf, resetCursor } from './cursor';
import { prepareQueue, type HeldBack } from './future-edits';
import { pullRows, storeAwaitedPage, type PulledPage } from './pull';
import { pushRecords } from './push';
import { restoreOrphans } from './restore-orphans';

/** A pull can leave something to push, such as a text that lost a race. What is left after these goes next time. */
const MOST_ROUNDS = 3;

/** Runs `work` again from the start of the account if the server turns out to have gone back in time. */
async function acrossRollback<T>(store: RowStore, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (!failedWith(error, 'rolled-back')) throw error;
    await resetCursor(store);
    return work();
  }
}

/** Pulls, and sends nothing. */
export const pullOnly = (store: RowStore, api: AccountApi): Promise<void> =>
  acrossRollback(store, () => pullRows(store, api));

/**
 * One sync of the rows, which may begin with the page that a waiting pull brought. It may be cut off at any point and
 * run again. Run only one at a time on a store.
 */
export const syncRows = (store: RowStore, api: AccountApi, awaited?: PulledPage): Promise<HeldBack> =>
  acrossRollback(store, async () => {
    if (awaited) await storeAwaitedPage(store, awaited);
    // After a rollback everything is queued, and a pull shows how little the server lacks. It also tells the time.
    const pullsFirst = cursorOf(store).more || !clocksAgree(store);
    if (pullsFirst) await pullRows(store, api);
    for (let round = 0; ; round++) {
      const hasPulled = round > 0 || pullsFirst || awaited;
      if (hasPulled) await restoreOrphans(store);
      const { sendable, heldBack } = await prepareQueue(store);
      if ((hasPulled && sendable.length === 0) || round === MOST_ROUNDS) return heldBack;
      await pushRecords(store, api, sendable, (mark) => pullRows(store, api, mark));
    }
  });
