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

/** Asks about a sum of 0, and about one that is ten times, or a tenth of, everything that it might have been. */
export function* checkPaymentSum(sum: Fixed, likelySums: readonly Fixed[]): Steps<PaymentQuestion, never, void> {
  const likely = likelySums.filter((figure) => figure > 0n);
  const [expected] = likely;
  if (sum === 0n) yield* askUser({ kind: 'zero-payment', choices: ['save'] });
  else if (expected && likely.every((figure) => sum >= figure * SLIP_FACTOR || sum * SLIP_FACTOR <= figure)) {
    yield* askUser({ kind: 'unusual-payment', choices: ['save'], sum, expected });
  }
}

export function* checkRefundSum(sum: Fixed, credit: Fixed): Steps<PaymentQuestion, never, void> {
  if (sum > credit) yield* askUser({ kind: 'refund-beyond-credit', choices: ['save'], sum, credit });
  else yield* checkPaymentSum(sum, [credit]);
}

/** Gives each item what it needs while the sum lasts. The last one takes all that is left. */
export function shareOut<T>(sum: Fixed, items: readonly T[], needOf: (item: T) => Fixed): [T, Fixed][] {
  let left = sum;
  return items.map((item, index) => {
    const share = index === items.length - 1 || left < needOf(item) ? left : needOf(item);
    left -= share;
    return [item, share];
  });
}
