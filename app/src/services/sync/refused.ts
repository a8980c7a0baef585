import type { HeldRecord } from '@/stores/rows/record';
import type { RowStore } from '@/stores/rows/row-store';

type RowKey = Pick<HeldRecord, 'table' | 'id'>;

export const refusedRecords = (store: RowStore): HeldRecord[] => store.queued().filter(({ record }) => record.refused);

/** Lets the next push send these again. */
export const retryRefused = (store: RowStore, rows: readonly RowKey[] = refusedRecords(store)): Promise<void> =>
  store.transact(({ records, put }) => {
    for (const { table, id } of rows) put(table, id, { ...records.held(table, id)?.record, refused: undefined });
  });

/** Takes the row back to what the server holds, which may be nothing. */
export const discardRefused = (store: RowStore, { table, id }: RowKey): Promise<void> =>
  store.transact(({ records, put }) => {
    const { refused, synced, local } = records.held(table, id)?.record ?? {};
    if (refused) put(table, id, { synced, local });
  });
