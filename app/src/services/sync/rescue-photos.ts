import { heirOf, type Attachment, type Edit } from '@meters/core';
import { queueEdit } from '@/stores/rows/edit';
import type { RowStore } from '@/stores/rows/row-store';

function rescuesOf({ records, state }: RowStore): Edit[] {
  const { ledgers } = state.getState();
  const isAtRisk = ({ deletedAt, orphaned, ownerType, ownerId }: Attachment): boolean =>
    deletedAt ? orphaned : ownerType === 'reading' && !records.live('reading', ownerId);
  const atRisk = records.all('attachment').flatMap(({ row }) => (row && isAtRisk(row) ? row : []));
  if (atRisk.length === 0) return [];

  const holders = new Set<string | null>();
  for (const meterId of ledgers.keys()) {
    for (const { id, paymentId } of records.liveWhere('reading', 'meterId', meterId))
      holders.add(id).add(paymentId ?? id);
  }
  return atRisk.flatMap(({ id, deletedAt, ownerId, paymentId }): Edit | [] => {
    const isHeld = holders.has(ownerId) || holders.has(paymentId);
    if (deletedAt) return isHeld ? { table: 'attachment', id, fields: { orphaned: false }, deleted: false } : [];
    const owner = isHeld ? undefined : records.held('reading', ownerId)?.row;
    const ledger = owner && ledgers.get(owner.meterId);
    const heir = ledger && heirOf(ledger, owner);
    return heir ? { table: 'attachment', id, fields: { ownerId: heir.id } } : [];
  });
}

/**
 * One device may delete a receipt with its last reading while another gives it a new one, or hand a receipt to a
 * reading that another deletes. This shows such receipts again, and says whether there were any.
 */
export async function rescuePhotos(store: RowStore): Promise<boolean> {
  let rescued = false;
  await store.transact(({ records, put }) => {
    for (const edit of rescuesOf(store)) {
      const { record = {} } = records.held('attachment', edit.id) ?? {};
      // The earliest stamp that wins, so that it never beats what a user does afterwards.
      const result = queueEdit(record, edit, 0);
      if (result) put('attachment', edit.id, result.record);
      rescued = true;
    }
  });
  return rescued;
}
