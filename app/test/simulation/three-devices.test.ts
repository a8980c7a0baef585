import { test } from 'vitest';
import { RUNS, simulateAll } from './simulate';

test(
  `three devices end equal and lose no edit, payment or receipt, in ${RUNS} stormy runs`,
  { timeout: RUNS * 1000 + 5000 },
  simulateAll,
);
