import { mergeCalls } from '@/lib/merge-calls';
import { ApiError } from '../api/api';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface RetryingTask {
  /** Resolves after a run that began no earlier than this call, whether it worked or not. */
  run(): Promise<void>;
  stop(): void;
}

/** Runs `work` one at a time, and again after a failure, waiting twice as long each time. */
export function createRetryingTask(work: () => Promise<void>, onFailure: (error: unknown) => void): RetryingTask {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function attempt(): Promise<void> {
    clearTimeout(retry);
    if (stopped) return;
    try {
      await work();
      failures = 0;
    } catch (error) {
      if (stopped) return;
      // Spread out, so that devices do not all return to a restarted server at once.
      const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.75 + Math.random() / 4);
      retry = setTimeout(run, Math.max(backoff, error instanceof ApiError ? error.retryAfterMs : 0));
      onFailure(error);
    }
  }

  const run = mergeCalls(attempt);

  return {
    run,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
