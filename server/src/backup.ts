import { randomUUID } from 'node:crypto';
import { chmodSync, copyFileSync, existsSync, mkdirSync, renameSync } from 'node:fs';
import { cp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { DATA, flush, lockDataFolder, makePrivateFolder, PRIVATE_FILE, PRIVATE_FOLDER } from './config/data-folder';
import { checkpoint, openSqlite, refuseMissingDatabase } from './config/database';
import { OperatorError } from './config/operator-error';
import type { Settings } from './config/settings';
import type { Database } from './config/tables';
import { migrate } from './migrations';

const DATABASE_FILES = [DATA.database, `${DATA.database}-wal`, `${DATA.database}-shm`];

/**
 * libsql closes a database only when it is garbage collected, and its side files vanish then. So nothing may be
 * awaited between finding one and using it.
 */
function forEachPresent(names: readonly string[], folder: string, use: (name: string) => void): void {
  for (const name of names) if (existsSync(join(folder, name))) use(name);
}

export const timeInName = (): string => new Date().toISOString().replace(/[:.]/g, '-');

/** Tells every device that the server went back in time, so that it sends what the server now lacks. */
export async function beginEpoch(db: Database): Promise<void> {
  await db.updateTable('server_state').set({ epoch: randomUUID() }).execute();
}

function refusePostgres({ DATABASE_URL }: Settings): void {
  if (DATABASE_URL) throw new OperatorError('DATABASE_URL is set. For PostgreSQL use pg_dump: see docs/server.md.');
}

/** The database goes first: every photo that it names is on the disk by then, and none ever changes. */
async function copyData(from: string, to: string): Promise<void> {
  await makePrivateFolder(to);
  const db = openSqlite(join(from, DATA.database));
  await sql`vacuum into ${join(to, DATA.database)}`.execute(db).finally(() => db.destroy());
  chmodSync(join(to, DATA.database), PRIVATE_FILE);
  await copyFiles(from, to);
}

/** Adds the images to a folder that has its database, and waits until both are on the disk. */
async function copyFiles(from: string, to: string): Promise<void> {
  const files = join(to, DATA.files);
  await makePrivateFolder(files);
  if (existsSync(join(from, DATA.files))) await cp(join(from, DATA.files), files, { recursive: true });
  const images = (await readdir(files, { recursive: true })).map((name) => join(files, name));
  for (const path of [...images, files, join(to, DATA.database), to]) await flush(path);
}

/** Safe while the server runs. The folder gets its name only once it is whole. */
export async function backup(settings: Settings, target: string): Promise<void> {
  refusePostgres(settings);
  refuseMissingDatabase(settings);
  if (existsSync(target)) throw new OperatorError(`${target} exists. Name a new folder for the backup.`);
  const draft = `${target}.${timeInName()}.unfinished`;
  try {
    await copyData(settings.DATA_DIR, draft);
    await rename(draft, target);
    await flush(dirname(target));
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** Checks a copy of the backup and makes it ready to serve. The backup itself is only read. */
async function prepare(source: string, draft: string): Promise<void> {
  await makePrivateFolder(draft);
  forEachPresent(DATABASE_FILES, source, (name) => {
    copyFileSync(join(source, name), join(draft, name));
    chmodSync(join(draft, name), PRIVATE_FILE);
  });
  let db: Database | undefined;
  try {
    db = openSqlite(join(draft, DATA.database));
    const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(db);
    if (rows[0]?.integrity_check !== 'ok') throw new Error(rows[0]?.integrity_check);
    // This comes before migrating, so that an empty file fails here and does not pass for a server with no accounts.
    await beginEpoch(db);
    await migrate(db);
    await checkpoint(db);
  } catch (error) {
    throw new OperatorError(`Can't restore ${source}: ${(error as Error).message}`);
  } finally {
    await db?.destroy();
  }
  await copyFiles(source, draft);
}

function move(names: readonly string[], from: string, to: string): void {
  forEachPresent(names, from, (name) => {
    mkdirSync(to, { recursive: true, mode: PRIVATE_FOLDER });
    renameSync(join(from, name), join(to, name));
  });
}

/** Resolves with the folder that now holds the replaced data, if there was any. */
export async function restore(settings: Settings, source: string): Promise<string | undefined> {
  refusePostgres(settings);
  if (!existsSync(join(source, DATA.database))) throw new OperatorError(`${source} is not a backup.`);
  const { DATA_DIR } = settings;
  const draft = join(DATA_DIR, `${DATA.unfinishedRestore}-${timeInName()}`);
  const marker = join(DATA_DIR, DATA.unfinishedRestore);
  const replaced = join(DATA_DIR, `replaced-${timeInName()}`);
  const unlock = await lockDataFolder(DATA_DIR);
  try {
    await prepare(source, draft);
    // No server starts while this marker exists, or it would mistake a half-restored folder for a new one.
    await makePrivateFolder(marker);
    move([...DATABASE_FILES, DATA.files], DATA_DIR, replaced);
    move([DATA.database, DATA.files], draft, DATA_DIR);
    await flush(DATA_DIR);
    await rm(marker, { recursive: true });
    return existsSync(replaced) ? replaced : undefined;
  } finally {
    await rm(draft, { recursive: true, force: true });
    unlock();
  }
}
