import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Env } from './environment';

const { TEST_DATABASE_URL } = process.env;

export type DatabaseKind = 'SQLite' | 'PostgreSQL';

/** `.ci/postgres.sh` sets TEST_DATABASE_URL. */
export const DATABASES: DatabaseKind[] = TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

async function administer(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for an empty database of this kind. */
export async function makeDatabase(kind: DatabaseKind): Promise<{ env: Env; drop(): Promise<void> }> {
  if (kind === 'SQLite') return { env: {}, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL!);
  url.pathname = name;
  return { env: { DATABASE_URL: url.href }, drop: () => administer(`drop database ${name} with (force)`) };
}
