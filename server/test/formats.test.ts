import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getMigrations } from 'better-auth/db/migration';
import { lift, TABLE_NAMES } from '@meters/core';
import { sql } from 'kysely';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { restore } from '../src/backup';
import { checkpoint, openSqlite } from '../src/config/database';
import { readSettings } from '../src/config/settings';
import type { Database } from '../src/config/tables';
import { migrate } from '../src/migrations';
import { login, note } from './client';
import { DATABASES } from './databases';
import { readFolder } from './disk';
import { copyOfData, FIXTURES } from './frozen-data';
import { spawnCommand } from './spawn-server';
import { startTestServer } from './start-server';
import { useServer } from './use-server';

const TABLES_SINCE_1_0 = ['reminderTick', 'supplier', 'instalmentPlan', 'supplierBill', 'settlement'];
const RELEASES = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

const markAsNewer = (db: Database) => sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(db);

describe.each(RELEASES)('a data folder of release %s', (release) => {
  it('opens whole: the password, every row, the photo and the epoch', async () => {
    const server = await startTestServer({ DATA_DIR: await copyOfData(release) });
    onTestFinished(server.stop);
    const phone = await login(server, 'home@example.com');
    const expected = JSON.parse(await readFile(join(FIXTURES, release, 'pulled.json'), 'utf8'));
    const pulled = await phone.pull();
    expect(pulled.epoch).toBe(expected.epoch);
    const rows = expected.rows.flatMap((row) => (release === '1.0.0' ? lift(row.table, row.id, row) : row));
    expect(new Set(pulled.rows)).toEqual(new Set(rows));
    expect(pulled.rows.find(({ table }) => table === 'payment')?.fields).toMatchObject({
      paidOn: '2025-01-05',
      paidAmount: '12.50',
    });
    expect(new Set(pulled.rows.map(({ table }) => table))).toEqual(
      new Set(TABLE_NAMES.filter((table) => release !== '1.0.0' || !TABLES_SINCE_1_0.includes(table))),
    );

    const { id } = pulled.rows.find(({ table }) => table === 'attachment')!;
    for (const [size, width] of [
      ['', 800],
      ['?size=thumb', 400],
    ]) {
      expect(await sharp((await phone.get(`/attachments/${id}${size}`)).bytes).metadata()).toMatchObject({ width });
    }
    await phone.push(note());
    expect(await phone.pullAll(pulled.lastSyncAt)).toHaveLength(1);
  });
});

describe('a data folder of a newer release', () => {
  it('is refused, untouched, by the server and by restore', async () => {
    const DATA_DIR = await copyOfData(RELEASES[0]);
    const db = openSqlite(join(DATA_DIR, 'meters.db'));
    await markAsNewer(db);
    await checkpoint(db);
    await db.destroy();
    const before = readFolder(DATA_DIR);

    expect(await spawnCommand([], { DATA_DIR }).ended).toEqual({
      code: 1,
      output: expect.stringContaining('newer release'),
    });
    const elsewhere = readSettings({ DATA_DIR: await copyOfData(RELEASES[0]) });
    await expect(restore(elsewhere, DATA_DIR)).rejects.toThrow('newer release');
    expect(readFolder(DATA_DIR)).toEqual(before);
  });
});

describe('a migration that fails half-way', () => {
  it('leaves SQLite as it was', async () => {
    const db = openSqlite(join(await copyOfData(RELEASES[0]), 'other.db'));
    await sql`create table pending_erasure (in_the_way text)`.execute(db);
    await expect(migrate(db)).rejects.toThrow('pending_erasure');
    expect((await db.introspection.getTables()).map(({ name }) => name)).toEqual(['pending_erasure']);
    await db.destroy();
  });
});

describe.each(DATABASES)('the schema on %s', (kind) => {
  const server = useServer(kind);

  it('has all that better-auth needs', async () => {
    const database = { db: server.services.db, type: kind === 'SQLite' ? 'sqlite' : 'postgres' } as const;
    expect(await getMigrations({ database })).toMatchObject({ toBeCreated: [], toBeAdded: [] });
  });

  it('is refused when it is from a newer release', async () => {
    await markAsNewer(server.services.db);
    await expect(migrate(server.services.db)).rejects.toThrow('newer release');
  });
});
