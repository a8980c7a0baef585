import { z } from 'zod';
import { MAX_LOG_LINES, useErrorLog } from '@/lib/error-log';
import { definePreference } from './preferences';

const storedLog = definePreference<readonly string[]>('error-log', z.array(z.string()), []);

let stopStoring: (() => void) | undefined;

/** Puts the lines of earlier runs before this run's, and stores each new one. */
export function keepErrorLog(): void {
  stopStoring?.();
  useErrorLog.setState(({ lines }) => ({ lines: [...new Set([...storedLog.get(), ...lines])].slice(-MAX_LOG_LINES) }));
  // A failure to store the log is not logged, since that would store it again without end.
  stopStoring = useErrorLog.subscribe(({ lines }) => void Promise.allSettled([storedLog.set(lines)]));
}
