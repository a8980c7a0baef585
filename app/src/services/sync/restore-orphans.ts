import { isShown } from '@meters/core';
import { queueEdit } from '@/stores/rows/edit';
import type { RowStore } from '@/stores/rows/row-store';
import { orphanedPhotos } from '@/stores/rows/upgrade';

/**
 * In format 1, one device could delete a receipt with its reading while another gave it to a payment. The first
 * whole pull after the upgrade shows which those are. This brings them back, once, and says whether it did.
 */
export async function restoreOrphans(store: RowStore): Promise<boolean> {
  const orphans = Object.entries(orphanedPhotos.read(store) ?? {});
  if (orphans.length === 0) return false;
  let restored = false;
  await store.transact((transaction) => {
    const { records, put } = transaction;
    for (const [id, deletedAt] of orphans) {
      const { row, record = {} } = records.held('attachment', id) ?? {};
      // Another time means that it was brought back already, and that a user has deleted it since.
      if (row?.deletedAt !== deletedAt || !isShown(records, 'attachment', { ...row, deletedAt: null })) continue;
      const queued = queueEdit(record, { table: 'attachment', id, deleted: false, automatic: true }, 0);
      if (queued) put('attachment', id, queued.record);
      restored = true;
    }
    orphanedPhotos.write(transaction, {});
  });
  return restored;
}
