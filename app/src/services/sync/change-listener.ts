import type { RowStore } from '@/stores/rows/row-store';
import type { AccountApi } from '../api/api';
import { waitForPage, type PulledPage } from './pull';

/** So that a server or proxy which ends each wait at once is not asked without pause. */
const SHORTEST_EMPTY_WAIT_MS = 5000;

export interface ChangeListener {
  /** Begins one wait, unless one is under way. */
  listen(): void;
  /** Ends the wait without a call back. */
  cancel(): void;
}

/** Calls back when a wait ends: with its page, or with none if it failed. */
export function createChangeListener(
  store: RowStore,
  api: AccountApi,
  onEnd: (awaited: PulledPage | undefined) => void,
): ChangeListener {
  let waiting: AbortController | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function wait({ signal }: AbortController): Promise<void> {
    const start = performance.now();
    // The sync that follows meets the same failure, and reports it.
    const awaited = await waitForPage(store, api, signal).catch(() => undefined);
    if (signal.aborted) return;
    const end = (): void => {
      waiting = undefined;
      onEnd(awaited);
    };
    if (awaited?.page.rows.length) end();
    else pause = setTimeout(end, Math.max(0, start + SHORTEST_EMPTY_WAIT_MS - performance.now()));
  }

  return {
    listen() {
      if (!waiting) void wait((waiting = new AbortController()));
    },
    cancel() {
      waiting?.abort();
      waiting = undefined;
      clearTimeout(pause);
    },
  };
}
