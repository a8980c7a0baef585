import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { isEveryInterface, localUrl } from './config/addresses';
import { readSecret } from './config/data-folder';
import { checkpoint } from './config/database';
import { createLogger } from './config/logger';
import { OperatorError } from './config/operator-error';
import type { Settings } from './config/settings';
import { createServices, runMaintenance, type Services } from './services';
import { ChangeFeed } from './services/change-feed';
import { relayChanges } from './services/change-relay';
import { openStorage } from './storage';

const MAINTENANCE_EVERY_MS = 10 * 60_000;
const SHUTDOWN_GRACE_MS = 8000;

export interface RunningServer {
  /** Where it listens, as this machine reaches it. */
  url: string;
  services: Services;
  /** Lets requests and mail in progress finish. */
  close(): Promise<void>;
}

async function listen(server: Server, { HOST, PORT }: Settings): Promise<string> {
  await once(server.listen(PORT, HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Can't listen on port ${PORT} of ${HOST} (${code}). Set another PORT or HOST.`);
  });
  return localUrl(HOST, (server.address() as AddressInfo).port);
}

async function closeWhenIdle(server: Server): Promise<void> {
  const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const log = createLogger(settings);
  const storage = await openStorage(settings);
  try {
    const secret = await readSecret(settings.DATA_DIR);
    // Longer than proxies keep an idle connection, so that they never reuse one that is closing.
    const server = createServer({ keepAliveTimeout: 125_000 });
    const url = await listen(server, settings);
    if (!settings.PUBLIC_URL && isEveryInterface(settings.HOST)) {
      log.warn('PUBLIC_URL is not set, so mailed links open only on this machine');
    }
    const services = createServices({ settings, db: storage.db, log, secret, publicUrl: settings.PUBLIC_URL ?? url });
    server.on('request', getRequestListener(createApp(services).fetch));
    runMaintenance(services);
    const maintenance = setInterval(() => runMaintenance(services), MAINTENANCE_EVERY_MS);
    const stopRelay = settings.DATABASE_URL ? relayChanges(settings.DATABASE_URL, services) : undefined;

    const close = async (): Promise<void> => {
      clearInterval(maintenance);
      ChangeFeed.of(storage.db).close();
      await closeWhenIdle(server);
      await stopRelay?.();
      await services.background.finish();
      await checkpoint(storage.db);
      await storage.close();
    };
    return { url, services, close };
  } catch (error) {
    await storage.close();
    throw error;
  }
}
