import { randomBytes } from 'node:crypto';
import { markAfter, serialOfMark } from '@meters/core';
import type { Database } from '../config/tables';

/** A device that has missed more commits than this compares all its rows with the server's, as after a rollback. */
const MARKS_KEPT = 10_000;

export const slotOfMark = (mark: string): number => serialOfMark(mark) % MARKS_KEPT;

/** Call it under the account's lock. Gives the new mark. */
export async function addMark(db: Database, user_id: string, last: string): Promise<string> {
  const mark = markAfter(last, randomBytes(9).toString('base64url'));
  await db
    .insertInto('account_mark')
    .values({ user_id, slot: slotOfMark(mark), mark })
    .onConflict((conflict) => conflict.columns(['user_id', 'slot']).doUpdateSet({ mark }))
    .execute();
  return mark;
}
