import { lastSoundEntry } from '../ledger';
import {
  byReadingDate,
  findPayment,
  hasFigure,
  netOwed,
  noteOf,
  possibleDoubleOf,
  shareOut,
  standingOf,
  type Payment,
  type Share,
} from '../payments';
import { deletionOf, update, type Edit } from '../rows';
import { ledgersWithPayments } from '../suppliers';
import { abs, sum as sumOf, toMoney, type Day, type Fixed } from '../values';
import { askUser, defineCommand, refuse, type CommandContext, type Question, type Steps } from './command';
import { checkPaymentSum, checkRefundSum, type PaymentQuestion } from './payment-sum';

export interface PaymentKey {
  /** The id of any of its shares. */
  paymentId: string;
}

/** What is left out stays as it is, so that a form does not undo what sync has brought meanwhile. */
export interface EditPaymentInput extends PaymentKey {
  paidOn?: Day;
  /** Without a sign: a refund stays a refund. */
  sum?: Fixed;
  note?: string;
}

export interface DeletePaymentQuestion extends Question<'delete'> {
  kind: 'delete-payment';
  total: Fixed;
  day: Day;
  /** How many receipts would go with it. */
  receipts: number;
}

function* storedPayment({ view }: CommandContext, id: string): Steps<never, { kind: 'payment-gone' }, Payment> {
  return findPayment(ledgersWithPayments(view), id) ?? (yield* refuse({ kind: 'payment-gone' }));
}

/** What its reading would have due without this share. */
const needOf = ({ ledger, entry, paid }: Share): Fixed => paid + (entry ? standingOf(ledger, entry).due : 0n);

function* newShares({ parts, total }: Payment, sum: Fixed): Steps<PaymentQuestion, never, Map<Share, Fixed>> {
  const [first] = parts;
  if (first.row.supplierId) {
    yield* checkPaymentSum(sum, [abs(total)]);
    return new Map([[first, total < 0n ? -sum : sum]]);
  }
  if (total < 0n) {
    const creditWithout = -netOwed(first.ledger) - total;
    yield* checkRefundSum(sum, creditWithout > 0n ? creditWithout : 0n);
    return new Map([[first, -sum]]);
  }
  const amounts = sumOf(parts.map(({ entry }) => entry?.amount ?? 0n));
  yield* checkPaymentSum(sum, [amounts || (lastSoundEntry(first.ledger)?.amount ?? 0n), total]);
  return new Map(shareOut(sum, [...parts].sort(byReadingDate), needOf));
}

export const editPayment = defineCommand(function* (context, { paymentId, ...input }: EditPaymentInput) {
  const payment = yield* storedPayment(context, paymentId);
  const { paidOn = payment.day, sum = abs(payment.total), note = noteOf(payment) } = input;
  const changed = sum === abs(payment.total) ? undefined : yield* newShares(payment, sum);
  const edits = payment.parts.map((share): Edit => {
    const edit = update('payment', share.row, { note });
    if (!changed && paidOn === payment.day) return edit;
    // The day travels with the sum. Left open, the sum could overwrite the figure that another device has given it.
    const paid = changed?.get(share) ?? (hasFigure(share) ? share.paid : null);
    const fields = { ...edit.fields, paidOn, paidAmount: paid === null ? null : toMoney(paid) };
    return { ...edit, fields, restates: true };
  });
  return { edits };
});

export const deletePayment = defineCommand(function* (context, { paymentId }: PaymentKey) {
  const { parts, total, day } = yield* storedPayment(context, paymentId);
  const edits = deletionOf(
    context.rows,
    'payment',
    parts.map(({ row }) => row.id),
  );
  const receipts = edits.filter(({ table }) => table === 'attachment').length;
  yield* askUser<DeletePaymentQuestion>({ kind: 'delete-payment', choices: ['delete'], total, day, receipts });
  return { edits };
});

/** Says that a payment and the one that looked like its double were both made. */
export const keepBothPayments = defineCommand(function* (context, { paymentId }: PaymentKey) {
  const payment = yield* storedPayment(context, paymentId);
  const double = possibleDoubleOf(payment);
  const others = double ? (yield* storedPayment(context, double.row.id)).parts : [];
  return { edits: [...payment.parts, ...others].map(({ row }) => update('payment', row, { isSeparate: true })) };
});
