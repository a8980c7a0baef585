/** Lets the screen draw before a long stretch of work. */
export const nextPaint = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 16));

/** Unlike `nextPaint`, it waits for a real frame, and so for as long as the app is out of sight. Returns how to cancel. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
