import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../config/tables';

export async function up(db: Database): Promise<void> {
  const statements = [
    sql`create table server_state (epoch text not null)`,
    sql`insert into server_state values (${randomUUID()})`,
    sql`create table vault (
      user_id text not null primary key references "user" (id) on delete cascade,
      last_stamp bigint not null default 0,
      used_bytes bigint not null default 0
    )`,
    sql`create table synced_row (
      key text not null primary key,
      user_id text not null references vault (user_id) on delete cascade,
      stamp bigint not null,
      deleted integer not null,
      owner_id text,
      file_bytes integer,
      json_bytes integer not null,
      json text not null
    )`,
    sql`create index synced_row_by_stamp on synced_row (user_id, stamp, json_bytes)`,
    sql`create index synced_row_photos on synced_row (user_id, owner_id, deleted) where file_bytes is not null`,
    sql`create table support_message (
      user_id text not null references vault (user_id) on delete cascade,
      id text not null,
      content text not null,
      received_at bigint not null,
      mail_at bigint,
      primary key (user_id, id)
    )`,
    sql`create table pending_erasure (user_id text not null primary key)`,
  ];
  for (const statement of statements) await statement.execute(db);
}
