import { applyChange, checkPushedChange, WIRE_LIMITS, type Refusal, type Timestamp } from '@meters/core';
import { sql } from 'kysely';
import type { Database } from '../config/tables';
import { LockedAccount } from './locked-account';

interface Page {
  epoch: string;
  latest: number | null;
  reached: number | null;
  json: string | null;
}

export class SyncService {
  constructor(
    private readonly db: Database,
    private readonly maxBytes: number,
  ) {}

  /** Stores every change that it does not return, in one commit. */
  push(userId: string, inputs: unknown[]): Promise<Refusal[]> {
    const checked = inputs.map(checkPushedChange);
    return LockedAccount.open(this.db, userId, async (account) => {
      await account.load(checked.flatMap(({ change }) => change ?? []));
      const refused: Refusal[] = [];
      for (const [index, { change, error }] of checked.entries()) {
        if (error) {
          refused.push({ index, ...error });
          continue;
        }
        const { table, id } = change;
        const stored = account.get(table, id);
        const row = { table, id, ...applyChange(table, stored?.row, change) };
        // A full account must still be able to delete, and to undo that.
        const onlyDeletes = stored && Object.keys(change.fields).length === 0;
        if (!account.put(row, stored?.fileBytes ?? null, onlyDeletes ? Infinity : this.maxBytes)) {
          refused.push({ index, code: 'storage-full', message: "This account's storage on the server is full." });
        }
      }
      return refused;
    });
  }

  /**
   * One page, as the reply's JSON text. Rows are stored as they are sent, so the database joins them and nothing is
   * parsed. It is one statement, so the page and its stamp come from one snapshot.
   */
  async pull(userId: string, since: Timestamp | undefined): Promise<string> {
    const after = since ? Date.parse(since) : 0;
    const unseen = sql`synced_row where user_id = ${userId} and stamp > ${after}`;
    const { rows } = await sql<Page>`
      with candidate as (select stamp, json_bytes from ${unseen} order by stamp limit ${WIRE_LIMITS.rowsPerPull}),
        sized as (select stamp, sum(json_bytes) over (order by stamp rows unbounded preceding) - json_bytes as start from candidate),
        page as (select max(stamp) as reached from sized where start < ${WIRE_LIMITS.pullBytes})
      select reached,
        (select epoch from server_state) as epoch,
        (select last_stamp from account_state where user_id = ${userId}) as latest,
        (select string_agg(json, ',') from ${unseen} and stamp <= reached) as json
      from page`.execute(this.db);

    const [{ epoch, latest, reached, json }] = rows as [Page];
    const lastSyncAt = new Date(reached ?? latest ?? 0).toISOString();
    const more = reached !== null && reached !== latest;
    return `{"rows":[${json ?? ''}],"lastSyncAt":"${lastSyncAt}","more":${more},"epoch":"${epoch}"}`;
  }
}
