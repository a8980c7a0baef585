import { deletionOf, insert, update, withEdits, type Edit, type RowsView } from '../rows';
import type { SupplierBill } from '../schemas';
import {
  adjustedOverlap,
  adjustmentOf,
  adjustmentsFor,
  checkBill,
  findAccount,
  movedBills,
  type BillTerms,
} from '../suppliers';
import type { Day, Fixed } from '../values';
import { askUser, defineCommand, refuse, type Plan, type Question, type Steps } from './command';
import { accountOfSupplier, type SupplierGone } from './instalments';

export type BillRefusal =
  | SupplierGone
  | { kind: 'bill-gone' | 'nothing-to-adjust' }
  /** Both would adjust the same amounts. */
  | { kind: 'bill-overlaps'; firstDay: Day; lastDay: Day };

export interface DeleteBillQuestion extends Question<'delete'> {
  kind: 'delete-bill';
  adjustment: Fixed;
  files: number;
}

export interface SupplierBillInput {
  supplierId: string;
  id: string;
  /** The bill as the form was opened on it. None for a new one. */
  seen?: SupplierBill;
  terms: BillTerms;
  /** The edits that add and remove its pages. */
  files?: readonly Edit[];
}

/** A bill that matches counts as accepted. One whose difference has changed must be accepted again. */
export const saveSupplierBill = defineCommand(function* (
  context,
  { supplierId, id, seen, terms, files = [] }: SupplierBillInput,
) {
  const account = yield* accountOfSupplier(context, supplierId);
  const typed = seen ? update('supplierBill', seen, terms) : insert('supplierBill', id, { supplierId, ...terms });
  const edit = { ...typed, deleted: false };
  const stored = context.rows.stored('supplierBill', id);
  const bill = withEdits(context, [edit], context.now).rows.stored('supplierBill', id) as SupplierBill;
  const { difference } = checkBill(account, bill);
  const isSame = stored && checkBill(account, stored).difference === difference;
  const adjustments = difference === 0n ? [] : isSame ? bill.adjustments : null;
  return { edits: [edit, update('supplierBill', bill, { adjustments }), ...files] };
});

/** Stores what the bill has beyond our amounts as an adjustment, or works that out again. */
export const acceptBill = defineCommand(function* (context, billId: string): Steps<never, BillRefusal, Plan> {
  const bill = context.rows.live('supplierBill', billId) ?? (yield* refuse({ kind: 'bill-gone' }));
  const account = yield* accountOfSupplier(context, bill.supplierId);
  const other = adjustedOverlap(account.bills, bill);
  if (other) yield* refuse({ kind: 'bill-overlaps', firstDay: other.firstDay, lastDay: other.lastDay });
  const adjustments = adjustmentsFor(checkBill(account, bill)) ?? (yield* refuse({ kind: 'nothing-to-adjust' }));
  return { edits: [update('supplierBill', bill, { adjustments })] };
});

export const withdrawAcceptance = defineCommand(function* ({ rows }, billId: string): Steps<never, BillRefusal, Plan> {
  const bill = rows.live('supplierBill', billId) ?? (yield* refuse({ kind: 'bill-gone' }));
  return { edits: [update('supplierBill', bill, { adjustments: null })] };
});

export const deleteSupplierBill = defineCommand(function* (context, bill: SupplierBill) {
  const adjustment = adjustmentOf(yield* accountOfSupplier(context, bill.supplierId), bill);
  const edits = deletionOf(context.rows, 'supplierBill', bill.id);
  yield* askUser<DeleteBillQuestion>({ kind: 'delete-bill', choices: ['delete'], adjustment, files: edits.length - 1 });
  return { edits };
});

/** For each accepted bill that stops matching between two views, the edit that works its adjustment out again. */
export function readjustments(before: RowsView, after: RowsView): Edit[] {
  return after.accounts.flatMap((account) => {
    const old = findAccount(before, account.supplier.id);
    if (!old || old === account) return [];
    return movedBills(account)
      .filter((bill) => checkBill(old, bill).ours !== checkBill(account, bill).ours)
      .map((bill) => {
        const adjustments = adjustedOverlap(account.bills, bill) ? null : adjustmentsFor(checkBill(account, bill));
        return update('supplierBill', bill, { adjustments });
      });
  });
}
