import { onTestFinished, vi } from 'vitest';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** Moves the clock of this process, and so of a server in it, until the test ends. Timers stay real. */
export function passTime(ms: number) {
  vi.setSystemTime(Date.now() + ms);
  onTestFinished(() => void vi.useRealTimers());
}
