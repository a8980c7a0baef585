import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

export type { Logger };

export const createLogger = ({ LOG_LEVEL }: Settings): Logger =>
  pino({
    level: LOG_LEVEL,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: {
      // Database and mail errors quote users' values in their messages, so only the kind and the place are logged.
      error: ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, at: stack?.match(/(?<=^ {4}at ).+/gm) }),
    },
  });
