import { receiptHolder, supplierShare } from '../payments';
import { deletionOf, insert, update, type Edit } from '../rows';
import type { Settlement } from '../schemas';
import { isSameYearEnd, nextSettlementDay, settledThrough, yearEndingOn } from '../suppliers';
import { abs, derivedId, toMoney, type Day, type Fixed } from '../values';
import { askUser, defineCommand, plainCommand, refuse, type Plan, type Steps } from './command';
import { accountOfSupplier, type SupplierGone } from './instalments';
import { checkPaymentSum, type PaymentQuestion } from './payment-sum';
import type { PaymentInput } from './record-payment';

export type SettlingRefusal = SupplierGone | { kind: 'settled-already'; lastDay: Day };

export interface SettleInput {
  supplierId: string;
  lastDay: Day;
  isCarried?: boolean;
  /** The last payment or the refund, if it has been made. */
  payment?: PaymentInput & { sum: Fixed; isRefund: boolean };
}

/** Closes a year. Two devices that do so make one settlement, and one payment if each records the whole balance. */
export const settleYear = defineCommand(function* (
  context,
  { supplierId, lastDay, isCarried = false, payment }: SettleInput,
): Steps<PaymentQuestion, SettlingRefusal, Plan & { settlementId: string }> {
  const account = yield* accountOfSupplier(context, supplierId);
  if (lastDay <= settledThrough(account)) yield* refuse({ kind: 'settled-already', lastDay: settledThrough(account) });
  const next = nextSettlementDay(account);
  const plannedOn = next && isSameYearEnd(lastDay, next) ? next : lastDay;
  const settlementId = derivedId('settlement', supplierId, plannedOn);
  const edits: Edit[] = [
    { ...insert('settlement', settlementId, { supplierId, lastDay, plannedOn, isCarried }), deleted: false },
  ];
  if (!payment) return { edits, settlementId };

  const { paidOn, sum, isRefund, note = '', receipts } = payment;
  const { closing } = yearEndingOn(account, lastDay);
  yield* checkPaymentSum(sum, [abs(closing)]);
  const paid = isRefund ? -sum : sum;
  const derived = derivedId('settling-payment', settlementId);
  const id = paid === closing && !context.rows.live('payment', derived) ? derived : context.newId();
  const share = supplierShare(account.supplier, { paidOn, paidAmount: toMoney(paid), note, settles: lastDay });
  edits.push({ ...insert('payment', id, { ...share, paid: true }), deleted: false });
  return { edits: [...edits, ...(receipts?.(receiptHolder({ id, paymentId: null })) ?? [])], settlementId };
});

export const carrySettlement = plainCommand((_, { seen, isCarried }: { seen: Settlement; isCarried: boolean }) => [
  update('settlement', seen, { isCarried }),
]);

/** Its payment or refund stays. */
export const reopenYear = defineCommand(function* ({ rows }, settlementId: string) {
  yield* askUser({ kind: 'reopen-year', choices: ['reopen'] });
  return { edits: deletionOf(rows, 'settlement', settlementId) };
});
