// A sheet that slides away takes every later sheet with it, so the next one waits for its turn.
const leaving = new Set<object>();
const waiting = new Set<() => void>();

/** Holds other sheets back until `dismissal` is over, or the returned function is called. */
export function holdNextSheet(dismissal: Promise<void>): () => void {
  function release(): void {
    if (!leaving.delete(dismissal) || leaving.size > 0) return;
    waiting.forEach((present) => present());
    waiting.clear();
  }
  leaving.add(dismissal);
  void dismissal.finally(release);
  return release;
}

/** Calls `present` as soon as no sheet is sliding away. Gives the function that cancels this. */
export function awaitTurn(present: () => void): () => void {
  if (leaving.size === 0) present();
  else waiting.add(present);
  return () => void waiting.delete(present);
}
