import { rm } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Client, note, register } from './client';
import { DATABASES, makeDatabase } from './databases';
import { makeTempFolder } from './environment';
import { spawnServer } from './spawn-server';
import { useServer } from './use-server';

/** Starts a pull that waits, and makes sure that it has not been answered yet. */
async function startWaiting(device, seconds = 55) {
  const { lastSyncAt } = await device.pull();
  const reply = device.get(`/sync/pull?since=${lastSyncAt}&wait=${seconds}`);
  expect(await Promise.race([reply, pause(150, 'waiting')])).toBe('waiting');
  return () => Promise.race([reply, pause(10_000, 'never answered', { ref: false })]);
}

describe.each(DATABASES)('a waiting pull on %s', (kind) => {
  const server = useServer(kind);

  it("is answered by its own account's next change alone", async () => {
    const [phone, stranger] = [await register(server), await register(server)];
    const reply = await startWaiting(phone);
    const pushed = note();
    await stranger.push(note());
    await phone.push(pushed);
    expect(await reply()).toMatchObject({ json: { rows: [{ id: pushed.id }] } });
  });

  it('ends empty when its time is up, and when the server stops', async () => {
    const phone = await register(server);
    const [short, long] = [await startWaiting(phone, 2), await startWaiting(phone)];
    expect(await short()).toMatchObject({ json: { rows: [] } });
    await server.restart();
    expect(await long()).toMatchObject({ json: { rows: [] } });
    expect((await phone.get('/sync/pull?wait=3600')).code).toBe('invalid-request');
  });

  it('gives nothing to a sign-in that has ended meanwhile', async () => {
    const phone = await register(server);
    const tablet = await new Client(server).enter('/auth/login', phone.user.email);
    const reply = await startWaiting(tablet);
    await tablet.post('/auth/logout', { refreshToken: tablet.signIn.refreshToken });
    await phone.push(note());
    expect(await reply()).toMatchObject({ code: 'unauthorized' });
  });

  it('knows the marks that it gave out, and no other', async () => {
    const phone = await register(server);
    const { mark } = (await phone.post('/sync/push', { changes: [note()], seen: '0' })).json;
    await phone.push(note());
    expect((await phone.get(`/sync/pull?seen=${mark}`)).json.mark).toMatch(/^2\./);
    expect((await phone.post('/sync/push', { changes: [], seen: mark })).status).toBe(200);
    for (const seen of ['1.other', '3.later']) {
      expect((await phone.get(`/sync/pull?seen=${seen}&wait=55`)).code).toBe('rolled-back');
      expect((await phone.post('/sync/push', { changes: [note()], seen })).code).toBe('rolled-back');
    }
  });
});

it.runIf(DATABASES.includes('PostgreSQL'))(
  'a change wakes a pull in another process, also after the database dropped its listeners',
  { timeout: 90_000 },
  async () => {
    const [database, DATA_DIR] = [await makeDatabase('PostgreSQL'), await makeTempFolder()];
    const first = await spawnServer({ ...database.env, DATA_DIR });
    const second = await spawnServer({ ...database.env, DATA_DIR });
    onTestFinished(async () => {
      await Promise.all([first.stop(), second.stop()]);
      await Promise.all([database.drop(), rm(DATA_DIR, { recursive: true })]);
    });
    const phone = await register(first);
    const tablet = Object.assign(new Client(second), { signIn: phone.signIn });

    for (const dropsListeners of [false, true]) {
      const reply = await startWaiting(tablet);
      if (dropsListeners) {
        const admin = new pg.Client(database.env.DATABASE_URL);
        await admin.connect();
        const dropped = await admin
          .query(
            "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
          )
          .finally(() => admin.end());
        expect(dropped.rowCount).toBe(2);
      }
      const pushed = note();
      await phone.push(pushed);
      expect(await reply()).toMatchObject({ json: { rows: [{ id: pushed.id }] } });
    }
  },
);

it('prints its data folder in full, and says when that is new', { timeout: 90_000 }, async () => {
  const DATA_DIR = await makeTempFolder();
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  for (const isNew of [true, false]) {
    const { output } = await (await spawnServer({ DATA_DIR })).stop();
    expect(output).toContain(`Data folder: ${DATA_DIR}\n`);
    expect(output.includes('This data folder is new')).toBe(isNew);
  }
});
