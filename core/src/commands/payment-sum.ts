import type { Fixed } from '../values';
import { askUser, type Question, type Steps } from './command';

export interface ZeroPaymentQuestion extends Question<'save'> {
  kind: 'zero-payment';
}

export interface UnusualPaymentQuestion extends Question<'save'> {
  kind: 'unusual-payment';
  sum: Fixed;
  expected: Fixed;
}

export interface RefundBeyondCreditQuestion extends Question<'save'> {
  kind: 'refund-beyond-credit';
  sum: Fixed;
  credit: Fixed;
}

export type PaymentQuestion = ZeroPaymentQuestion | UnusualPaymentQuestion | RefundBeyondCreditQuestion;

const SLIP_FACTOR = 10n;

/** Asks about a sum that is ten times, or a tenth of, everything that it might have been. */
export function* checkLikelySum(sum: Fixed, likelySums: readonly Fixed[]): Steps<UnusualPaymentQuestion, never, void> {
  const likely = likelySums.filter((figure) => figure > 0n);
  const [expected] = likely;
  if (expected && likely.every((figure) => sum >= figure * SLIP_FACTOR || sum * SLIP_FACTOR <= figure)) {
    yield* askUser({ kind: 'unusual-payment', choices: ['save'], sum, expected });
  }
}

export function* checkPaymentSum(sum: Fixed, likelySums: readonly Fixed[]): Steps<PaymentQuestion, never, void> {
  if (sum === 0n) yield* askUser({ kind: 'zero-payment', choices: ['save'] });
  else yield* checkLikelySum(sum, likelySums);
}

export function* checkRefundSum(sum: Fixed, credit: Fixed): Steps<PaymentQuestion, never, void> {
  if (sum > credit) yield* askUser({ kind: 'refund-beyond-credit', choices: ['save'], sum, credit });
  else yield* checkPaymentSum(sum, [credit]);
}
