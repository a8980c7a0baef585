import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { LinkKind } from '@meters/core';
import { backup, restore, timeInName } from '../src/backup';
import { readSettings } from '../src/config/settings';
import { startServer } from '../src/server';
import { makeTempFolder, TEST_ENV, type Env } from './environment';
import { readLink, readMail } from './mail';

export { makeTempFolder, type Env };

/** The real server, in this process, on a free port and a new data folder. `env` takes any of its settings. */
export async function startTestServer(env: Env = {}) {
  const folder = await makeTempFolder();
  const settings = readSettings({ ...TEST_ENV, DATA_DIR: join(folder, 'data'), ...env });
  let running = await startServer(settings);
  const { url } = running;

  /** Stops the server, runs `meanwhile`, and starts it again at the same address. */
  async function restart(meanwhile?: () => Promise<unknown>) {
    await running.close();
    try {
      await meanwhile?.();
    } finally {
      running = await startServer({ ...settings, PORT: Number(new URL(url).port) });
    }
  }

  return {
    url,
    dataDir: settings.DATA_DIR,
    get services() {
      return running.services;
    },
    readMail: () => readMail(settings.DATA_DIR),
    readLink: (email: string, kind: LinkKind) => readLink(settings.DATA_DIR, email, kind),
    restart,
    async backup() {
      const target = join(folder, timeInName());
      await backup(settings, target);
      return target;
    },
    restore: (source: string) => restart(() => restore(settings, source)),
    async stop() {
      await running.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
