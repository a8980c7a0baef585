import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import type { Services } from '.';
import { ChangeFeed } from './change-feed';

const CHANNEL = 'account_changed';
const RECONNECT_MS = 1000;

/** Passes word of each change between the processes on one PostgreSQL database. Returns how to stop. */
export function relayChanges(connectionString: string, { db, background, log }: Services): () => Promise<void> {
  const feed = ChangeFeed.of(db);
  const thisProcess = randomUUID();
  let listener: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  // After the commit, since a notification inside a transaction makes all commits take turns.
  feed.tellOtherProcesses = (userId) => {
    const sent = sql`select pg_notify(${CHANNEL}, ${`${thisProcess} ${userId}`})`.execute(db);
    background.run(
      'Announcing a change',
      sent.then(() => undefined),
    );
  };

  async function listen(): Promise<void> {
    const client = (listener = new pg.Client({
      connectionString,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    }));
    const giveUp = (error: unknown): void => {
      if (!feed.isClosed) log.warn({ error }, 'Listening for changes failed');
      void client.end();
    };
    client.on('error', giveUp);
    client.once('end', () => (retry = feed.isClosed ? undefined : setTimeout(listen, RECONNECT_MS)));
    client.on('notification', ({ payload = '' }) => {
      const [sender, userId = ''] = payload.split(' ');
      if (sender !== thisProcess) feed.wake(userId);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      // Whatever changed while nobody listened.
      feed.wakeAll();
    } catch (error) {
      giveUp(error);
    }
  }
  void listen();

  return () => {
    clearTimeout(retry);
    return listener.end();
  };
}
