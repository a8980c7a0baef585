import { abs, type DeletePaymentQuestion, type DeletionQuestion, type PaymentQuestion } from '@meters/core';
import { t } from 'i18next';
import { formatDay } from '@/lib/format';
import { deletionDialog, type QuestionWording } from '../commands/wording';
import type { Dialog } from '../feedback/ask';
import { toast } from '../feedback/toast';

const confirmSum = (title: string, text: string): Dialog<'save'> => ({
  title,
  text,
  choices: [{ value: 'save', label: t('payments.check.save') }],
  cancelLabel: t('payments.check.correct'),
});

export const PAYMENT_WORDING: QuestionWording<PaymentQuestion | DeletePaymentQuestion> = {
  'zero-payment': (_, money) => confirmSum(t('payments.check.title', { sum: money(0n) }), t('payments.check.zero')),
  'unusual-payment': ({ sum, expected }, money) =>
    confirmSum(
      t('payments.check.title', { sum: money(sum) }),
      t(sum > expected ? 'payments.check.high' : 'payments.check.low', { expected: money(expected) }),
    ),
  'refund-beyond-credit': ({ sum, credit }, money) =>
    confirmSum(
      t('payments.check.refundTitle', { sum: money(sum) }),
      t('payments.check.refund', { credit: money(credit), rest: money(sum - credit) }),
    ),
  'delete-payment': ({ total, day, receipts }, money) =>
    deletionDialog(
      t(`payments.${total < 0n ? 'refund' : 'payment'}.deleteTitle`, { sum: money(abs(total)), day: formatDay(day) }),
      receipts > 0 && t('payments.deletion.receiptsGo', { count: receipts }),
      t('payments.deletion.othersStay'),
    ),
};

/** What a payment's form is about was deleted on another device while the form was open. */
export const reportGone = ({ kind }: { kind: 'readings-gone' | 'meter-gone' | 'payment-gone' }): void =>
  toast(t(`payments.gone.${kind}`), { isError: true });

/** What deleting a reading does to its payments and photos. */
export const describeReadingDeletion = ({ going, keptPayments }: DeletionQuestion): (string | false)[] => [
  keptPayments > 0 && t('payments.deletion.paymentsStay', { count: keptPayments }),
  going.attachment !== undefined && t('payments.deletion.photosGo', { count: going.attachment }),
];
