import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { link, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'libsql';
import { OperatorError } from './operator-error';
import type { Settings } from './settings';

/** What a data folder holds. A backup is a folder with `database` and `files` alone. */
export const DATA = {
  database: 'meters.db',
  files: 'files',
  mail: 'mail',
  secret: 'secret',
  lock: 'lock',
  unfinishedRestore: 'restoring',
} as const;

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;

/** Whether a server that starts here begins with nothing. With PostgreSQL the folder holds no database. */
export const isNewDataFolder = ({ DATA_DIR, DATABASE_URL }: Settings): boolean =>
  !existsSync(join(DATA_DIR, DATABASE_URL ? DATA.secret : DATA.database));

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function flush(path: string): Promise<void> {
  // Windows opens no folders, and flushes no file that was opened for reading.
  if (process.platform === 'win32') return;
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export async function makePrivateFolder(path: string): Promise<void> {
  if (await mkdir(path, { recursive: true, mode: PRIVATE_FOLDER })) await flush(dirname(path));
}

/** Resolves once the file would survive a power cut. */
export async function writePrivateFile(path: string, content: string | Buffer): Promise<void> {
  await makePrivateFolder(dirname(path));
  await writeFile(path, content, { mode: PRIVATE_FILE, flush: true });
  await flush(dirname(path));
}

/** Processes that start together on one folder agree on one secret, since only the first link succeeds. */
export async function readSecret(dataDir: string): Promise<string> {
  const path = join(dataDir, DATA.secret);
  if (!existsSync(path)) {
    const draft = `${path}.${randomUUID()}`;
    await writePrivateFile(draft, randomBytes(32).toString('base64url'));
    await link(draft, path).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return readFile(path, 'utf8');
}

/** SQLite gives its journal the permissions of the database's own file. */
export function openPrivateSqlite(path: string): Sqlite.Database {
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: PRIVATE_FILE });
  return new Sqlite(path);
}

/** Returns the function that unlocks. It is SQLite's file lock, which the system frees if the process dies. */
export async function lockDataFolder(dataDir: string): Promise<() => void> {
  await makePrivateFolder(dataDir);
  const lock = openPrivateSqlite(join(dataDir, DATA.lock));
  try {
    lock.exec('pragma journal_mode = off; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`A server is running on ${dataDir}. Stop it first.`);
  }
  return () => void lock.close();
}
