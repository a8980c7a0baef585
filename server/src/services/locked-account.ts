import type { StampedRow, TableName } from '@meters/core';
import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../config/tables';
import { addMark } from './account-marks';
import { accountGone } from './api-error';
import { ChangeFeed } from './change-feed';

const FOREIGN_KEY_VIOLATION = '23503';

export interface StoredRow {
  row: StampedRow;
  json: string;
  /** The size of the photo and its thumbnail, while the server holds them. */
  fileBytes: number | null;
}

export const rowKey = (userId: string, table: TableName, id: string): string => `${userId}/${table}/${id}`;

const sizeOf = (stored: StoredRow | undefined): number =>
  stored ? Buffer.byteLength(stored.json) + (stored.fileBytes ?? 0) : 0;

/** One account's rows, inside a transaction that holds the account's lock. */
export class LockedAccount {
  usedBytes: number;
  /** The mark of the account's last commit, which becomes this one's once it is saved. */
  mark: string;
  private readonly rows = new Map<string, StoredRow>();
  private readonly changed = new Map<string, StoredRow>();

  private constructor(
    readonly db: Database,
    private readonly state: Selectable<Tables['account_state']>,
  ) {
    this.usedBytes = state.used_bytes;
    this.mark = state.mark;
  }

  /**
   * Runs `work` and stores what it put. The lock lasts until the commit, so stamps rise in commit order and a pull
   * that pages by stamp misses nothing, however many processes write.
   */
  static async open<Result>(
    db: Database,
    userId: string,
    work: (account: LockedAccount) => Promise<Result>,
  ): Promise<Result> {
    const { result, hasChanged } = await db.transaction().execute(async (transaction) => {
      const state = await transaction
        .insertInto('account_state')
        .columns(['user_id'])
        .expression(transaction.selectFrom('user').select('id').where('id', '=', userId))
        .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ last_stamp: sql`account_state.last_stamp` }))
        .returningAll()
        .executeTakeFirstOrThrow(accountGone)
        .catch((error: NodeJS.ErrnoException) => {
          // On PostgreSQL, the account was deleted while this waited for the lock.
          throw error.code === FOREIGN_KEY_VIOLATION ? accountGone() : error;
        });
      const account = new LockedAccount(transaction, state);
      const result = await work(account);
      await account.save();
      return { result, hasChanged: account.changed.size > 0 };
    });
    if (hasChanged) ChangeFeed.of(db).announce(userId);
    return result;
  }

  /** Reads these rows in one query, for `get`. */
  async load(wanted: readonly { table: TableName; id: string }[]): Promise<void> {
    if (wanted.length === 0) return;
    const keys = wanted.map(({ table, id }) => rowKey(this.state.user_id, table, id));
    const found = await this.db
      .selectFrom('synced_row')
      .select(['key', 'json', 'file_bytes'])
      .where('key', 'in', keys)
      .execute();
    for (const { key, json, file_bytes } of found) {
      this.rows.set(key, { row: JSON.parse(json) as StampedRow, json, fileBytes: file_bytes });
    }
  }

  get(table: TableName, id: string): StoredRow | undefined {
    return this.rows.get(rowKey(this.state.user_id, table, id));
  }

  /** Replaces a loaded row, unless that would grow the account past `maxBytes`. Says whether it did. */
  put(row: StampedRow, fileBytes: number | null, maxBytes = Infinity): boolean {
    const key = rowKey(this.state.user_id, row.table, row.id);
    const before = this.rows.get(key);
    const after = { row, json: JSON.stringify(row), fileBytes };
    // A repeated push gets no new stamp, so other devices have nothing to pull.
    if (after.json === before?.json) return true;

    const growth = sizeOf(after) - sizeOf(before);
    if (growth > 0 && this.usedBytes + growth > maxBytes) return false;
    this.usedBytes += growth;
    this.rows.set(key, after);
    this.changed.set(key, after);
    return true;
  }

  private async save(): Promise<void> {
    const { user_id, last_stamp, used_bytes } = this.state;
    if (this.changed.size === 0 && this.usedBytes === used_bytes) return;

    let stamp = Math.max(Date.now() - 1, last_stamp);
    const values = Array.from(this.changed, ([key, { row, json, fileBytes }]): Tables['synced_row'] => ({
      key,
      user_id,
      stamp: ++stamp,
      deleted: row.deletedAt ? 1 : 0,
      owner_id: (row.fields.ownerId as string | undefined) ?? null,
      file_bytes: fileBytes,
      json_bytes: Buffer.byteLength(json),
      json,
    }));
    const update = this.db
      .updateTable('account_state')
      .where('user_id', '=', user_id)
      .set('used_bytes', this.usedBytes);
    if (values.length === 0) return void (await update.execute());

    await this.db
      .insertInto('synced_row')
      .values(values)
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet(({ ref }) => ({
          stamp: ref('excluded.stamp'),
          deleted: ref('excluded.deleted'),
          owner_id: ref('excluded.owner_id'),
          file_bytes: ref('excluded.file_bytes'),
          json_bytes: ref('excluded.json_bytes'),
          json: ref('excluded.json'),
        })),
      )
      .execute();
    this.mark = await addMark(this.db, user_id, this.mark);
    await update.set({ last_stamp: stamp, mark: this.mark }).execute();
  }
}
