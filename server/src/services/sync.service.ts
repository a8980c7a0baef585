import {
  applyChange,
  checkFormatOneChange,
  checkPushedChange,
  FIRST_MARK,
  liftChange,
  otherVersionOf,
  stateOfChange,
  WIRE_LIMITS,
  type Change,
  type PullQuery,
  type PushResponse,
  type Refusal,
} from '@meters/core';
import { sql } from 'kysely';
import type { Database } from '../config/tables';
import { slotOfMark } from './account-marks';
import { ApiError } from './api-error';
import { ChangeFeed } from './change-feed';
import { LockedAccount } from './locked-account';

interface StoredPage {
  epoch: string;
  latest: number | null;
  reached: number | null;
  json: string | null;
  mark: string | null;
  /** The mark that the server has in the place of the one that the device showed. */
  known: string | null;
}

/** A pull that may wait. */
export interface WaitingCall {
  /** Calls back if the caller hangs up. */
  onClose(listener: () => void): void;
  /** Throws if the sign-in has ended meanwhile. */
  checkSignIn(): Promise<unknown>;
}

function refuseUnknownMark(seen: string | undefined, known: string | null | undefined): void {
  if (seen === undefined || seen === FIRST_MARK || seen === known) return;
  throw new ApiError('rolled-back', 'The server lacks changes that it once had. Pull from the start, and push those.');
}

/** Rows are stored as they are sent, so the database has joined them and nothing is parsed. */
function replyText({ epoch, latest, reached, json, mark }: StoredPage, { seen }: PullQuery): string {
  const rest = JSON.stringify({
    lastSyncAt: new Date(reached ?? latest ?? 0),
    more: reached !== null && reached !== latest,
    epoch,
    ...(seen && { mark: mark ?? FIRST_MARK, serverTime: new Date() }),
  });
  return `{"rows":[${json ?? ''}],${rest.slice(1)}`;
}

export class SyncService {
  constructor(
    private readonly db: Database,
    private readonly maxBytes: number,
  ) {}

  /** Stores every change that it does not refuse, in one commit. */
  async push(
    userId: string,
    inputs: unknown[],
    { seen, isFormatOne }: { seen?: string; isFormatOne?: boolean } = {},
  ): Promise<PushResponse> {
    const checked = inputs.map(isFormatOne ? checkFormatOneChange : checkPushedChange);
    const refused: Refusal[] = [];
    const committed = await LockedAccount.open(this.db, userId, async (account) => {
      if (seen && seen !== account.mark) {
        const known = await account.db
          .selectFrom('account_mark')
          .select('mark')
          .where('user_id', '=', userId)
          .where('slot', '=', slotOfMark(seen))
          .executeTakeFirst();
        refuseUnknownMark(seen, known?.mark);
      }
      const changes = checked.flatMap(({ change }) => change ?? []);
      const liftedReadings = isFormatOne ? changes.filter(({ table }) => table === 'reading') : [];
      await account.load([...changes, ...liftedReadings.map(({ id }) => ({ table: 'payment' as const, id }))]);
      for (const [index, { change, error }] of checked.entries()) {
        if (error) refused.push({ index, ...error });
        else if (!(await (isFormatOne ? this.mergeLifted(account, change) : this.merge(account, change)))) {
          refused.push({ index, code: 'storage-full', message: "This account's storage on the server is full." });
        }
      }
      return account;
    });
    return { refused, ...(seen && { mark: committed.mark }) };
  }

  private async mergeLifted(account: LockedAccount, change: Change): Promise<boolean> {
    const limit = this.limitFor(account, change);
    for (const part of liftChange(change, (table) => account.get(table, change.id)?.row)) {
      if (!(await this.merge(account, part, limit))) return false;
    }
    return true;
  }

  /** A full account must still be able to delete, and to undo that. */
  private limitFor(account: LockedAccount, { table, id, fields }: Change): number {
    return account.get(table, id) && Object.keys(fields).length === 0 ? Infinity : this.maxBytes;
  }

  /** Says whether the account had room for the change, and for any text that it would displace unseen. */
  private async merge(
    account: LockedAccount,
    change: Change,
    limit = this.limitFor(account, change),
  ): Promise<boolean> {
    const { table, id } = change;
    const stored = account.get(table, id);
    const otherVersion = stored && otherVersionOf(table, id, stored.row, stateOfChange(change));
    if (otherVersion) {
      if (!account.get(table, otherVersion.id)) await account.load([otherVersion]);
      if (!(await this.merge(account, otherVersion))) return false;
    }
    const row = { table, id, ...applyChange(table, stored?.row, change) };
    return account.put(row, stored?.fileBytes ?? null, limit);
  }

  /** One page, as the reply's JSON text. With `wait`, an empty one is held back until the account changes. */
  async pull(userId: string, query: PullQuery, call: WaitingCall): Promise<string> {
    if (!query.wait) return replyText(await this.readPage(userId, query), query);
    // Watching begins before the first read, so that no change falls between the two.
    const changes = ChangeFeed.of(this.db).watch(userId, query.wait);
    call.onClose(changes.stop);
    try {
      let page = await this.readPage(userId, query);
      while (page.json === null && !changes.isOver()) {
        await changes.next();
        if (changes.isOver()) break;
        await call.checkSignIn();
        page = await this.readPage(userId, query);
      }
      return replyText(page, query);
    } finally {
      changes.stop();
    }
  }

  /** It is one statement, so the page, its stamp and its mark come from one snapshot. */
  private async readPage(userId: string, { since, seen }: PullQuery): Promise<StoredPage> {
    const after = since ? Date.parse(since) : 0;
    const unseen = sql`synced_row where user_id = ${userId} and stamp > ${after}`;
    const { rows } = await sql<StoredPage>`
      with candidate as (select stamp, json_bytes from ${unseen} order by stamp limit ${WIRE_LIMITS.rowsPerPull}),
        sized as (select stamp, sum(json_bytes) over (order by stamp rows unbounded preceding) - json_bytes as start from candidate),
        page as (select max(stamp) as reached from sized where start < ${WIRE_LIMITS.pullBytes})
      select reached,
        (select epoch from server_state) as epoch,
        (select last_stamp from account_state where user_id = ${userId}) as latest,
        (select mark from account_state where user_id = ${userId}) as mark,
        (select mark from account_mark where user_id = ${userId} and slot = ${slotOfMark(seen ?? FIRST_MARK)}) as known,
        (select string_agg(json, ',') from ${unseen} and stamp <= reached) as json
      from page`.execute(this.db);
    const [page] = rows as [StoredPage];
    refuseUnknownMark(seen, page.known);
    return page;
  }
}
