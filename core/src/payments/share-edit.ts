import type { CommandContext } from '../commands';
import type { Edit } from '../rows';
import type { NewFields, Supplier } from '../schemas';
import { derivedId, toFixed, type Day } from '../values';

export type NewShare = Omit<NewFields<'payment'>, 'paid'> & { paidOn: Day };

/** A payment to a supplier belongs to the home, so that it outlasts any meter and the supplier itself. */
export const supplierShare = ({ id, householdId }: Supplier, share: Omit<NewShare, 'meterId'>): NewShare => ({
  ...share,
  meterId: null,
  supplierId: id,
  householdId,
});

/**
 * Records what was paid for one reading. A share that settles its reading has an id that follows from the reading,
 * the sum and the day, so two phones that mark one bill make one payment. Parts never merge.
 */
export function shareEdit(
  { rows, newId }: Pick<CommandContext, 'rows' | 'newId'>,
  share: NewShare,
  { settles }: { settles: boolean },
): Edit {
  const { readingId, paidOn, paidAmount } = share;
  const figure = paidAmount ? String(toFixed(paidAmount)) : '';
  const derived = settles && readingId && derivedId('payment', readingId, figure, paidOn);
  const id = derived && !rows.stored('payment', derived) ? derived : newId();
  // Another phone may have recorded the same payment and undone it. This later one must still count.
  return { table: 'payment', id, fields: { ...share, paid: true }, ...(id === derived && { deleted: false }) };
}
