import { TABLE_NAMES, withOwnCurrency, type StampedRow } from '@meters/core';
import { stateOf, type StoredRecord } from '@/stores/rows/record';
import type { RowStore, Transaction } from '@/stores/rows/row-store';
import { keepOtherVersion, withAdopted, withNothingConfirmed } from '../sync/records';

/** Whether the user would see anything of their own in this store. */
export function hasContent(store: RowStore): boolean {
  const { households, notes, reminders, templates } = store.state.getState();
  return [households, notes, reminders, templates].some((rows) => rows.length > 0);
}

/** Merges a row of another store or of a backup into this one, and queues what the server lacks of it. */
export function adoptRow(
  transaction: Transaction,
  { table, id, ...state }: StampedRow,
  past: Pick<StoredRecord, 'sharedUpTo' | 'stampBeforeLeap' | 'joinedDeleted'> = {},
): void {
  keepOtherVersion(transaction, table, id, state);
  const adopted = withAdopted(table, { ...past, ...transaction.records.held(table, id)?.record }, state);
  // Other devices may hold a row that a server once had, and must learn of its deletion.
  transaction.put(table, id, state.deletedAt && !adopted.sharedUpTo ? { joinedDeleted: true, ...adopted } : adopted);
}

/** Queues every row of `from` in `to`, which has pulled its account. Safe to repeat, and to cut off. */
export function copyRows(from: RowStore, to: RowStore, fromAnAccount = false): Promise<void> {
  return to.transact((transaction) => {
    const isSameData = from.records.all('household').some(({ id, row }) => {
      const there = to.records.held('household', id);
      // A home that has gained a currency came with an earlier try of this very move.
      return there && !(there.row?.currency && !row?.currency);
    });
    // An account with other data keeps its currency, or all its amounts would change their meaning.
    const hasCurrency = to.state.getState().currency !== undefined;
    const keepsSettings = fromAnAccount ? hasCurrency && !isSameData : hasCurrency || hasContent(to);
    const { currency } = from.state.getState();
    const lostDefault = keepsSettings && currency !== to.state.getState().currency ? currency : undefined;
    for (const { table, id, record } of TABLE_NAMES.flatMap((name) => from.records.all(name))) {
      const { sharedUpTo, stampBeforeLeap, queue } = withNothingConfirmed(table, record);
      const state = stateOf(table, { queue });
      if (!state || (table === 'settings' && keepsSettings)) continue;
      // What was deleted in an account stays restorable on each of its devices.
      const deletion = fromAnAccount && !record.joinedDeleted && { joinedDeleted: false };
      const joining = table === 'household' ? withOwnCurrency(state, lostDefault) : state;
      adoptRow(transaction, { ...joining, table, id }, { sharedUpTo, stampBeforeLeap, ...deletion });
    }
  });
}
