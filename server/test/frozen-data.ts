import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { openSqlite } from '../src/config/database';
import { register } from './client';
import { makeTempFolder, type TestServer } from './start-server';

export const FIXTURES = join(import.meta.dirname, 'fixtures');

/** A copy of a fixture's data folder, which lasts as long as the test. */
export async function copyOfData(fixture: string) {
  const folder = await makeTempFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(join(FIXTURES, fixture, 'data'), folder, { recursive: true });
  return folder;
}

/** A new account that holds a fixture's rows as they were stored. This is how they get into PostgreSQL. */
export async function accountWithRowsOf(fixture: string, server: TestServer) {
  const phone = await register(server);
  await phone.push();
  const user_id = phone.user.id;
  const old = openSqlite(join(await copyOfData(fixture), 'meters.db'));
  const rows = await old.selectFrom('synced_row').selectAll().execute();
  await old.destroy();

  const { db } = server.services;
  const moved = rows.map((row) => ({ ...row, user_id, key: row.key.replace(row.user_id, user_id) }));
  const last_stamp = Math.max(...rows.map(({ stamp }) => stamp));
  const used_bytes = rows.reduce((total, row) => total + row.json_bytes + (row.file_bytes ?? 0), 0);
  await db.insertInto('synced_row').values(moved).execute();
  await db.updateTable('account_state').set({ last_stamp, used_bytes }).where('user_id', '=', user_id).execute();
  return { phone, lastSyncAt: new Date(last_stamp).toISOString() };
}
