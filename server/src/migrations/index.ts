import { Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../config/operator-error';
import type { Database } from '../config/tables';
import * as signIn from './001-sign-in';
import * as sync from './002-sync';
import * as accountState from './003-account-state';
import * as history from './004-history';
import * as payments from './005-payments';

/** A released migration never changes: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '001-sign-in': signIn,
  '002-sync': sync,
  '003-account-state': accountState,
  '004-history': history,
  '005-payments': payments,
};

/** Brings the schema up to date in one transaction. One from a newer release is refused before any write. */
export async function migrate(db: Database): Promise<void> {
  const applied = await sql<{ name: string }>`select name from kysely_migration`.execute(db).then(
    ({ rows }) => rows,
    // A new database has no such table. Any other fault comes up again below.
    () => [],
  );
  const unknown = applied.find(({ name }) => !(name in MIGRATIONS));
  if (unknown) {
    throw new OperatorError(`The database is from a newer release (it has ${unknown.name}). Upgrade the server.`);
  }
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
}
