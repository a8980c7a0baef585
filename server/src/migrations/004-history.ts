import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../config/tables';

export async function up(db: Database): Promise<void> {
  const statements = [
    sql`alter table server_state add column id text not null default ''`,
    // Copies of one folder that are upgraded apart are still one server.
    sql`update server_state set id = epoch`,
    sql`alter table account_state add column mark text not null default '0'`,
    sql`create table account_mark (
      user_id text not null references account_state (user_id) on delete cascade,
      slot integer not null,
      mark text not null,
      primary key (user_id, slot)
    )`,
    sql`update account_state set mark = ${`1.${randomUUID()}`}`,
    sql`insert into account_mark select user_id, 1, mark from account_state`,
  ];
  for (const statement of statements) await statement.execute(db);
}
