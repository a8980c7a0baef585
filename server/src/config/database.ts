import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  Kysely,
  PostgresDialect,
  sql,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import pg from 'pg';
import { DATA, openPrivateSqlite } from './data-folder';
import { OperatorError } from './operator-error';
import type { Settings } from './settings';
import type { Database } from './tables';

/** Kysely migrates SQLite outside a transaction, where a crash would leave half a schema. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicSqliteAdapter();
  }
}

export const isSqlite = (db: Database): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

/** Longer statements are batches, which come in too many sizes to keep. A long upload repeats the last few. */
const MAX_KEPT_STATEMENT_LENGTH = 1000;
const MAX_KEPT_BATCHES = 4;

/** Kysely compiles a statement anew each time, which costs more than running most of ours. */
function keepStatements(database: SqliteDatabase): SqliteDatabase {
  const kept = new Map<string, SqliteStatement>();
  const batches = new Map<string, SqliteStatement>();
  return {
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(text) {
      const alike = text.length <= MAX_KEPT_STATEMENT_LENGTH ? kept : batches;
      const statement = alike.get(text) ?? database.prepare(text);
      alike.set(text, statement);
      if (batches.size > MAX_KEPT_BATCHES) batches.clear();
      return statement;
    },
    close() {
      kept.clear();
      batches.clear();
      database.close();
    },
  };
}

/** Moves the journal into the database file and empties it. */
export async function checkpoint(db: Database): Promise<void> {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

export function openSqlite(path: string): Database {
  const database = openPrivateSqlite(path);
  database.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
    pragma cache_size = -32000;
  `);
  return new Kysely({ dialect: new AtomicSqliteDialect({ database: keepStatements(database) }) });
}

function openPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    // A process that hangs or loses its network must not keep an account locked.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails its query and is replaced. With no listener it would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export const openDatabase = ({ DATA_DIR, DATABASE_URL }: Settings): Database =>
  DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(join(DATA_DIR, DATA.database));

/** For a command that reads a server's data, since opening SQLite in the wrong folder would create an empty database. */
export function refuseMissingDatabase({ DATA_DIR, DATABASE_URL }: Settings): void {
  if (DATABASE_URL || existsSync(join(DATA_DIR, DATA.database))) return;
  throw new OperatorError(`${DATA_DIR} holds no database. Set DATA_DIR to the server's folder.`);
}
