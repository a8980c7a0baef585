import { supplierShare } from '../payments';
import { deletionOf, insert, update, withEdits, type Edit } from '../rows';
import type { Supplier } from '../schemas';
import {
  findAccount,
  hasInstalments,
  instalmentIn,
  isEarlyDebit,
  sumOfAmounts,
  unpaidInstalments,
  type Instalment,
  type PlanTerms,
  type SupplierAccount,
} from '../suppliers';
import { derivedId, monthsLater, toFixed, toMoney, type Day, type Fixed, type Month } from '../values';
import { askUser, defineCommand, refuse, type CommandContext, type Plan, type Question, type Steps } from './command';
import { askEarlierDues, type EarlierDuesQuestion } from './earlier-dues';
import { checkLikelySum, type UnusualPaymentQuestion } from './payment-sum';

export interface SupplierGone {
  kind: 'supplier-gone';
}

export interface PastInstalmentsQuestion extends Question<'all' | 'some' | 'none'> {
  kind: 'past-instalments';
  count: number;
  total: Fixed;
  since: Day;
}

export type PastQuestion = PastInstalmentsQuestion | EarlierDuesQuestion;

export interface PlanWithPast extends Plan {
  /** The user wants to tick the months that were paid. */
  ticksMonths: boolean;
}

export function* accountOfSupplier({ view }: CommandContext, id: string): Steps<never, SupplierGone, SupplierAccount> {
  return findAccount(view, id) ?? (yield* refuse({ kind: 'supplier-gone' }));
}

/** A month has one id for good, so neither two devices nor a restored row can record it twice. */
function instalmentEdit(supplier: Supplier, { month, day, amount }: Instalment, today: Day): Edit {
  const share = supplierShare(supplier, { paidOn: day < today ? day : today, paidAmount: toMoney(amount) });
  return insert('payment', derivedId('instalment', supplier.id, month), { ...share, paid: true, instalment: month });
}

const paidByUser = (supplier: Supplier, instalments: readonly Instalment[], today: Day): Edit[] =>
  instalments.map((instalment) => ({ ...instalmentEdit(supplier, instalment, today), deleted: false }));

/** Each is recorded on the day that it fell due, or today if that is still ahead. */
export const payInstalments = defineCommand(function* (
  context,
  { supplierId, months }: { supplierId: string; months: readonly Month[] },
) {
  const account = yield* accountOfSupplier(context, supplierId);
  const chosen = unpaidInstalments(account, monthsLater(context.today, 12)).filter(({ month }) =>
    months.includes(month),
  );
  return { edits: paidByUser(account.supplier, chosen, context.today) };
});

/** More at once point to a wrong clock, so they are left for the user to tick. */
const MOST_DEBITS_AT_ONCE = 13;

/** The instalments that direct debit has taken by today. One that the user has deleted is not recorded again. */
export const directDebitEdits = ({ rows, view, today }: CommandContext): Edit[] =>
  view.accounts.flatMap((account) => {
    const { debitedAfter } = account.supplier;
    if (!debitedAfter) return [];
    const edits = unpaidInstalments(account, today)
      .filter(({ day }) => day > debitedAfter)
      .map((instalment): Edit => ({ ...instalmentEdit(account.supplier, instalment, today), automatic: true }))
      .filter(({ id }) => !rows.stored('payment', id));
    return edits.length > MOST_DEBITS_AT_ONCE ? [] : edits;
  });

/** Adds the deletion of each debit that was recorded early and that, after these edits, will not be taken. */
export function withStaleDebitsDeleted(context: CommandContext, edits: readonly Edit[]): Edit[] {
  const { rows, view, today, now } = context;
  const early = view.households
    .flatMap(({ id }) => rows.liveWhere('payment', 'householdId', id))
    .filter((row) => isEarlyDebit(row, today));
  const after = early.length > 0 ? withEdits(context, edits, now).view : view;
  const stale = early.filter(({ supplierId, instalment, paidAmount }) => {
    const account = findAccount(after, supplierId ?? undefined);
    return (
      !account?.supplier.debitedAfter || instalmentIn(account, instalment ?? '')?.amount !== toFixed(paidAmount ?? '0')
    );
  });
  return [...edits, ...stale.flatMap(({ id }) => deletionOf(rows, 'payment', id))];
}

/** The last step of a command that can start instalments in the past. It asks what was paid before today. */
export function* reviewPast(
  context: CommandContext,
  supplierId: string,
  given: readonly Edit[],
): Steps<PastQuestion, never, PlanWithPast> {
  const { view, today, now } = context;
  const account = findAccount(withEdits(context, given, now).view, supplierId);
  if (!account || !hasInstalments(account)) return { edits: given, ticksMonths: false };
  const edits = [...withStaleDebitsDeleted(context, given), ...(yield* askEarlierDues(context, account))];

  const before = findAccount(view, supplierId);
  const known = new Set(before && unpaidInstalments(before, today).map(({ month }) => month));
  const past = unpaidInstalments(account, today).filter(({ month }) => !known.has(month));
  if (!past[0]) return { edits, ticksMonths: false };
  const figures = { count: past.length, total: sumOfAmounts(past), since: past[0].day };
  const choices = past.length > 1 ? (['all', 'some', 'none'] as const) : (['all', 'none'] as const);
  const paid = yield* askUser<PastInstalmentsQuestion>({ kind: 'past-instalments', choices, ...figures });

  const { supplier } = account;
  if (paid === 'all') edits.push(...paidByUser(supplier, past, today));
  else if (supplier.debitedAfter) edits.push(update('supplier', supplier, { debitedAfter: today }));
  return { edits, ticksMonths: paid === 'some' };
}

export const saveInstalmentPlan = defineCommand(function* (
  context,
  { supplierId, id, terms }: { supplierId: string; id: string; terms: PlanTerms },
): Steps<UnusualPaymentQuestion | PastQuestion, SupplierGone, PlanWithPast> {
  const { plans } = yield* accountOfSupplier(context, supplierId);
  const amount = toFixed(terms.amount);
  if (amount > 0n) yield* checkLikelySum(amount, plans.map((plan) => toFixed(plan.amount)).reverse());
  const edit: Edit = { ...insert('instalmentPlan', id, { supplierId, ...terms }), deleted: false };
  return yield* reviewPast(context, supplierId, [edit]);
});

/** What was paid under the version stays. */
export const deleteInstalmentPlan = defineCommand(function* (context, planId: string) {
  yield* askUser({ kind: 'delete-plan', choices: ['delete'] });
  return { edits: withStaleDebitsDeleted(context, deletionOf(context.rows, 'instalmentPlan', planId)) };
});
