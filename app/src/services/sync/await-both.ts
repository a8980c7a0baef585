/** Waits for both even when one fails, so that nothing of a sync outlives it. Gives the call's result. */
export async function awaitBoth<T>(storing: Promise<void> | undefined, call: Promise<T>): Promise<T> {
  await Promise.allSettled([storing, call]);
  await storing;
  return call;
}
