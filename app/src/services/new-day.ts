import { today, watchClock } from '@/lib/today';
import { currentStore } from '@/stores/scope';

/** Brings the rows' view up to a new day while the app is open, so that a service's bill appears on its date. */
export const followDays = (): (() => void) =>
  watchClock(() => {
    const store = currentStore();
    if (store.state.getState().today !== today()) void store.transact(() => undefined);
  });
