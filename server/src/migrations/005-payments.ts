import { lift, type StampedRow } from '@meters/core';
import type { Database, Tables } from '../config/tables';

/** Twice this many rows stay within both databases' limits on parameters. */
const PAGE = 1000;

type SyncedRow = Tables['synced_row'];

async function storeRows(db: Database, rows: SyncedRow[]): Promise<void> {
  await db
    .insertInto('synced_row')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet(({ ref }) => ({
        stamp: ref('excluded.stamp'),
        json_bytes: ref('excluded.json_bytes'),
        json: ref('excluded.json'),
      })),
    )
    .execute();
}

async function liftAccount(db: Database, userId: string, lastStamp: number): Promise<void> {
  let stamp = Math.max(Date.now() - 1, lastStamp);
  for (let reached = -1; ;) {
    const page = await db
      .selectFrom('synced_row')
      .select(['key', 'user_id', 'stamp', 'deleted', 'owner_id', 'file_bytes', 'json_bytes', 'json'])
      .where('user_id', '=', userId)
      .where('stamp', '>', reached)
      .where('stamp', '<=', lastStamp)
      .where((row) => row('key', 'like', '%/reading/%').or('key', 'like', '%/attachment/%'))
      .orderBy('stamp')
      .limit(PAGE)
      .execute();
    if (page.length === 0) return;

    const rows: SyncedRow[] = [];
    let growth = 0;
    for (const stored of page) {
      const { table, id, ...state } = JSON.parse(stored.json) as StampedRow;
      reached = stored.stamp;
      growth -= stored.json_bytes;
      for (const row of lift(table, id, state)) {
        const json = JSON.stringify(row);
        const json_bytes = Buffer.byteLength(json);
        growth += json_bytes;
        rows.push({ ...stored, key: `${userId}/${row.table}/${id}`, stamp: ++stamp, json, json_bytes });
      }
    }
    await storeRows(db, rows);
    await db
      .updateTable('account_state')
      .where('user_id', '=', userId)
      .set((account) => ({ last_stamp: stamp, used_bytes: account('used_bytes', '+', growth) }))
      .execute();
  }
}

/** Takes every account's rows from format 1 to 2, under new stamps so that any pull brings them. */
export async function up(db: Database): Promise<void> {
  const accounts = await db.selectFrom('account_state').select(['user_id', 'last_stamp']).execute();
  for (const { user_id, last_stamp } of accounts) await liftAccount(db, user_id, last_stamp);
}
