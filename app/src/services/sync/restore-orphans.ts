import { isShown } from '@meters/core';
import { queueEdit } from '@/stores/rows/edit';
import type { RowStore } from '@/stores/rows/row-store';
import { orphanedPhotoIds } from '@/stores/rows/upgrade';

/**
 * In format 1, one device could delete a receipt with its reading while another gave it to a payment. The first
 * whole pull after the upgrade shows which those are. This brings them back, once, and says whether it did.
 */
export async function restoreOrphans(store: RowStore): Promise<boolean> {
  const ids = orphanedPhotoIds.read(store) ?? [];
  if (ids.length === 0) return false;
  let restored = false;
  await store.transact((transaction) => {
    const { records, put } = transaction;
    for (const id of ids) {
      const { row, record = {} } = records.held('attachment', id) ?? {};
      if (!row?.deletedAt || !isShown(records, 'attachment', { ...row, deletedAt: null })) continue;
      const queued = queueEdit(record, { table: 'attachment', id, deleted: false, automatic: true }, 0);
      if (queued) put('attachment', id, queued.record);
      restored = true;
    }
    orphanedPhotoIds.write(transaction, []);
  });
  return restored;
}
