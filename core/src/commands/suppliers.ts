import { lastSoundEntry, totalAmount, type Ledger } from '../ledger';
import { statedSum } from '../payments';
import { deletionOf, insert, update, type Edit } from '../rows';
import type { Supplier } from '../schemas';
import { BEFORE_ALL, type PlanTerms } from '../suppliers';
import type { Day, Fixed } from '../values';
import { askUser, defineCommand, refuse, type CommandContext, type Question, type Steps } from './command';
import {
  accountOfSupplier,
  reviewPast,
  withStaleDebitsDeleted,
  type PastQuestion,
  type PlanWithPast,
  type SupplierGone,
} from './instalments';

export interface MeterLeavesQuestion extends Question<'from-now' | 'entirely'> {
  kind: 'meter-leaves';
  meterName: string;
  supplierName: string;
  /** What its readings with that supplier come to, and the day of the last. */
  amount: Fixed;
  through: Day;
}

export interface DeleteSupplierQuestion extends Question<'delete'> {
  kind: 'delete-supplier';
  name: string;
  payments: number;
  paid: Fixed;
  bills: number;
}

export interface SupplierInput {
  id: string;
  /** The supplier as the form was opened on it. None for a new one. */
  seen?: Supplier;
  fields: Pick<Supplier, 'householdId' | 'name'> & Partial<Pick<Supplier, 'customerNumber' | 'settlesOn' | 'remindAt'>>;
  isDebited?: boolean;
  /** The meters that were ticked and unticked. The others stay as sync may have left them. */
  joiningIds?: readonly string[];
  leavingIds?: readonly string[];
  /** Its first instalments. */
  plan?: PlanTerms | null;
}

/** The instalments paid for a meter's past, so that past stays with them unless the meter was put there by mistake. */
function* moveMeter(
  { today }: CommandContext,
  ledger: Ledger,
  supplierId: string | null,
): Steps<MeterLeavesQuestion, never, Edit> {
  const { meter, account, supplies } = ledger;
  const pastSuppliers = [...meter.pastSuppliers];
  const since = pastSuppliers.at(-1)?.through ?? BEFORE_ALL;
  const lastRead = lastSoundEntry(ledger)?.reading.takenOn ?? today;
  const through = lastRead > since ? lastRead : since;

  // A deleted supplier always stays on the list, since its payments have passed to the meter.
  let keepsPast = !account;
  const after = supplies?.at(-1)?.after ?? since;
  const priced = ledger.entries.filter(({ status, reading }) => status === 'priced' && reading.takenOn > after);
  if (account && priced.length > 0) {
    const figures = {
      meterName: meter.name,
      supplierName: account.supplier.name,
      amount: totalAmount(priced),
      through,
    };
    keepsPast =
      (yield* askUser({ kind: 'meter-leaves', choices: ['from-now', 'entirely'], ...figures })) === 'from-now';
  }
  if (keepsPast && meter.supplierId) pastSuppliers.push({ supplierId: meter.supplierId, through });
  if (pastSuppliers.at(-1)?.supplierId === supplierId) pastSuppliers.pop();
  return update('meter', meter, { supplierId, pastSuppliers });
}

export const saveSupplier = defineCommand(function* (
  context,
  { id, seen, fields, isDebited, joiningIds = [], leavingIds = [], plan }: SupplierInput,
): Steps<MeterLeavesQuestion | PastQuestion, SupplierGone, PlanWithPast> {
  const { rows, view, today } = context;
  if (seen) yield* accountOfSupplier(context, id);
  else if (!rows.live('household', fields.householdId)) yield* refuse({ kind: 'supplier-gone' });

  const debit = isDebited !== undefined && { debitedAfter: isDebited ? (seen?.debitedAfter ?? today) : null };
  const all = { ...fields, ...debit };
  const edits = [seen ? update('supplier', seen, all) : insert('supplier', id, all)];
  if (plan) edits.push(insert('instalmentPlan', context.newId(), { supplierId: id, ...plan }));
  for (const ledger of view.ledgers.values()) {
    const isSupplied = ledger.meter.supplierId === id;
    const moves = (isSupplied ? leavingIds : joiningIds).includes(ledger.meter.id);
    if (moves && ledger.meter.householdId === fields.householdId) {
      edits.push(yield* moveMeter(context, ledger, isSupplied ? null : id));
    }
  }
  return yield* reviewPast(context, id, edits);
});

/** It changes no payment and no meter, so restoring the supplier puts everything back as it was. */
export const deleteSupplier = defineCommand(function* (context, supplierId: string) {
  const { supplier, ledger, bills } = yield* accountOfSupplier(context, supplierId);
  yield* askUser<DeleteSupplierQuestion>({
    kind: 'delete-supplier',
    choices: ['delete'],
    name: supplier.name,
    payments: ledger.payments?.length ?? 0,
    paid: statedSum(ledger.payments),
    bills: bills.length,
  });
  return { edits: withStaleDebitsDeleted(context, deletionOf(context.rows, 'supplier', supplierId)) };
});
