import { rm } from 'node:fs/promises';
import type { Change } from '@meters/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { at, login, note, picture, RefusedError, register, type Client } from './client';
import { DATABASES, makeDatabase, type DatabaseKind } from './databases';
import { spawnServer } from './spawn-server';
import { makeTempFolder } from './environment';

const KILLS = 20;
const receipt = await picture(1600, 1200).jpeg().toBuffer();

/** Starts server processes that share one database and one folder. */
async function makeHost(kind: DatabaseKind) {
  const [database, DATA_DIR] = [await makeDatabase(kind), await makeTempFolder()];
  const started: Awaited<ReturnType<typeof spawnServer>>[] = [];
  onTestFinished(async () => {
    await Promise.all(started.map(({ stop }) => stop('SIGKILL')));
    await Promise.all([database.drop(), rm(DATA_DIR, { recursive: true })]);
  });
  return async () => {
    const server = await spawnServer({ ...database.env, DATA_DIR });
    started.push(server);
    return server;
  };
}

describe.each(DATABASES)('kill -9 on %s', (kind) => {
  it(`loses no acknowledged row or photo in ${KILLS} kills under writes`, { timeout: 300_000 }, async () => {
    const start = await makeHost(kind);
    let server = await start();
    const address = { url: server.url };
    const phone = await register(address);
    const acknowledged = { rows: [] as Change[], photos: [] as Change[] };
    const batches: Change[][] = [];

    async function pushBatch() {
      const batch = Array.from({ length: 50 }, () => note());
      batches.push(batch);
      await phone.push(...batch);
      acknowledged.rows.push(...batch);
    }
    const addPhoto = async () => void acknowledged.photos.push(await phone.addPhoto(receipt));

    for (let kill = 0; kill < KILLS; kill++) {
      const photosWanted = acknowledged.photos.length + 1 + (kill % 3);
      // Each writer goes on until its connection dies, so the kill finds the others in mid-write.
      const writers = [pushBatch, pushBatch, addPhoto, addPhoto, addPhoto].map(async (write) => {
        for (;;) {
          await write();
          if (acknowledged.photos.length >= photosWanted) setTimeout(server.stop, kill % 7, 'SIGKILL');
        }
      });
      for (const { reason } of await Promise.allSettled(writers)) expect(reason).not.toBeInstanceOf(RefusedError);
      expect((await server.stop('SIGKILL')).code).toBeNull();
      server = await start();
      address.url = server.url;
    }

    const rows = await phone.pullAll();
    const ids = new Set(rows.map(({ id }) => id));
    expect(acknowledged.rows.length).toBeGreaterThan(0);
    expect(acknowledged.rows.filter(({ id }) => !ids.has(id))).toEqual([]);
    expect(batches.filter((batch) => new Set(batch.map(({ id }) => ids.has(id))).size > 1)).toEqual([]);

    const stored = rows.filter(({ fields }) => fields.storagePath).map(({ id }) => id);
    expect(stored).toEqual(expect.arrayContaining(acknowledged.photos.map(({ id }) => id)));
    for (const id of stored) {
      expect((await phone.get(`/attachments/${id}`)).bytes.equals(receipt)).toBe(true);
      expect((await phone.get(`/attachments/${id}?size=thumb`)).status).toBe(200);
    }
  });
});

describe.runIf(DATABASES.includes('PostgreSQL'))('two processes on one PostgreSQL', () => {
  it('start together, share sign-ins and photos, and let a pulling device miss no row', async () => {
    const start = await makeHost('PostgreSQL');
    const servers = await Promise.all([start(), start()]);
    const first = await register(servers[0]);
    const second = await login(servers[1], first.user.email);
    [first.signIn, second.signIn] = [second.signIn, first.signIn];
    const photo = await first.addPhoto(receipt);
    expect((await second.get(`/attachments/${photo.id}`)).bytes).toEqual(receipt);

    const shared = note();
    const edits = [{ title: 'Boiler' }, { body: 'Service due' }, { done: true }, { reminderOn: true }];
    const pushed: string[] = [];
    async function write(client: Client, fields: Change['fields']) {
      for (let round = 0; round < 40; round++) {
        // Large pushes among small ones: one that takes its stamps first could otherwise commit last.
        const batch = Array.from({ length: round % 5 ? 1 : 200 }, () => note());
        await client.push(...batch, { ...shared, fields, updatedAt: at(round) });
        pushed.push(...batch.map(({ id }) => id));
      }
    }
    let writing = true;
    const writers = Promise.all(edits.map((fields, n) => write(n % 2 ? first : second, fields))).finally(
      () => (writing = false),
    );

    const seen = new Map<string, unknown>();
    for (let since: string | undefined, pulls = 0, last = false; !last; pulls++) {
      const quiet = !writing;
      const page = await (pulls % 2 ? first : second).pull(since);
      for (const row of page.rows) seen.set(row.id, row);
      since = page.lastSyncAt;
      last = quiet && !page.more;
    }
    await writers;
    expect(pushed.filter((id) => !seen.has(id))).toEqual([]);
    expect(seen.get(shared.id)).toEqual({
      ...shared,
      fields: Object.assign({}, ...edits),
      updatedAt: at(39),
      deletedAt: null,
      stamps: {},
    });
  });
});
