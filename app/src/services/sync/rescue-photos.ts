import type { Attachment } from '@meters/core';
import { queueEdit } from '@/stores/rows/edit';
import type { RowStore } from '@/stores/rows/row-store';

function stillNeeded({ records, state }: RowStore): Attachment[] {
  const orphans = records.all('attachment').flatMap(({ row }) => (row?.deletedAt && row.orphaned ? row : []));
  if (orphans.length === 0) return [];
  const holders = new Set<string | null>();
  for (const meterId of state.getState().ledgers.keys()) {
    for (const { id, paymentId } of records.liveOfMeter('reading', meterId)) holders.add(id).add(paymentId ?? id);
  }
  return orphans.filter(({ ownerId, paymentId }) => holders.has(ownerId) || holders.has(paymentId));
}

/**
 * One device may delete a receipt with its last reading while another gives that payment or photo a new reading.
 * This brings such receipts back, and says whether there were any.
 */
export async function rescuePhotos(store: RowStore): Promise<boolean> {
  let rescued = false;
  await store.transact(({ records, put }) => {
    for (const { id } of stillNeeded(store)) {
      const { record = {} } = records.held('attachment', id) ?? {};
      // The earliest stamp that beats the deletion, so that it never beats what a user does afterwards.
      const result = queueEdit(record, { table: 'attachment', id, fields: { orphaned: false }, deleted: false }, 0);
      if (result) put('attachment', id, result.record);
      rescued = true;
    }
  });
  return rescued;
}
