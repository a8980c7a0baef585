import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DATA, lockDataFolder } from './config/data-folder';
import { openDatabase } from './config/database';
import { OperatorError } from './config/operator-error';
import type { Settings } from './config/settings';
import type { Database } from './config/tables';
import { migrate } from './migrations';

export interface Storage {
  db: Database;
  close(): Promise<void>;
}

/** Opens and migrates the database. A SQLite folder serves one process; PostgreSQL serves any number. */
export async function openStorage(settings: Settings): Promise<Storage> {
  const { DATA_DIR, DATABASE_URL } = settings;
  const unlock = DATABASE_URL ? undefined : await lockDataFolder(DATA_DIR);
  let db: Database | undefined;
  const close = async (): Promise<void> => {
    await db?.destroy();
    unlock?.();
  };
  try {
    if (existsSync(join(DATA_DIR, DATA.unfinishedRestore))) {
      throw new OperatorError(`A restore into ${DATA_DIR} was cut short. Run it again.`);
    }
    db = openDatabase(settings);
    await migrate(db);
    return { db, close };
  } catch (error) {
    await close();
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Can't open the database in ${DATABASE_URL ? 'DATABASE_URL' : DATA_DIR}: ${message || code}`,
    );
  }
}
