import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type Env = Record<string, string | undefined>;

export const TEST_ENV: Env = {
  HOST: '127.0.0.1',
  PORT: '0',
  REGISTRATION: 'open',
  RATE_LIMITS: 'off',
  LOG_LEVEL: 'silent',
};

export const makeTempFolder = () => mkdtemp(join(tmpdir(), 'meters-'));
