import { sql } from 'kysely';
import type { Database } from '../config/tables';

export async function up(db: Database): Promise<void> {
  await sql`alter table vault rename to account_state`.execute(db);
  await sql`alter table "user" add column "firstAccount" integer`.execute(db);
  await sql`create unique index user_first_account on "user" ("firstAccount")`.execute(db);
  await sql`create table write_check (filler text not null)`.execute(db);
}
