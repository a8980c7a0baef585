import pLimit from 'p-limit';

/** Runs `work` one at a time. All calls that come while it runs share the one run that follows. */
export function mergeCalls(work: () => Promise<void>): () => Promise<void> {
  const oneAtATime = pLimit(1);
  let next: Promise<void> | undefined;
  return () =>
    (next ??= oneAtATime(() => {
      next = undefined;
      return work();
    }));
}
