import type { CreateTableBuilder } from 'kysely';
import { isSqlite } from '../config/database';
import type { Database } from '../config/tables';

/** better-auth's tables. A test fails if an upgrade of it wants others. */
export async function up(db: Database): Promise<void> {
  const time = isSqlite(db) ? 'date' : 'timestamptz';
  const table = (name: string): CreateTableBuilder<string, string> =>
    db.schema
      .createTable(name)
      .addColumn('id', 'text', (column) => column.primaryKey().notNull())
      .addColumn('createdAt', time, (column) => column.notNull())
      .addColumn('updatedAt', time, (column) => column.notNull());
  const usersTable = (name: string): CreateTableBuilder<string, string> =>
    table(name).addColumn('userId', 'text', (column) => column.notNull().references('user.id').onDelete('cascade'));

  const statements = [
    table('user')
      .addColumn('name', 'text', (column) => column.notNull())
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('emailVerified', isSqlite(db) ? 'integer' : 'boolean', (column) => column.notNull())
      .addColumn('image', 'text'),
    usersTable('session')
      .addColumn('expiresAt', time, (column) => column.notNull())
      .addColumn('token', 'text', (column) => column.notNull().unique())
      .addColumn('ipAddress', 'text')
      .addColumn('userAgent', 'text'),
    usersTable('account')
      .addColumn('accountId', 'text', (column) => column.notNull())
      .addColumn('providerId', 'text', (column) => column.notNull())
      .addColumn('accessToken', 'text')
      .addColumn('refreshToken', 'text')
      .addColumn('idToken', 'text')
      .addColumn('accessTokenExpiresAt', time)
      .addColumn('refreshTokenExpiresAt', time)
      .addColumn('scope', 'text')
      .addColumn('password', 'text'),
    table('verification')
      .addColumn('identifier', 'text', (column) => column.notNull())
      .addColumn('value', 'text', (column) => column.notNull())
      .addColumn('expiresAt', time, (column) => column.notNull()),
    db.schema.createIndex('session_userId_idx').on('session').column('userId'),
    db.schema.createIndex('account_userId_idx').on('account').column('userId'),
    db.schema.createIndex('verification_identifier_idx').on('verification').column('identifier'),
  ];
  for (const statement of statements) await statement.execute();
}
