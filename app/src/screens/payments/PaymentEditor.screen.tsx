import { abs, editPayment, hasFigure, noteOf, type Payment } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { askForSum, PaidFields, typedSum, usePaidForm, type PaidValues } from '@/components/payments/PaidFields';
import { meterNamesOf } from '@/components/payments/payment-text';
import { PAYMENT_WORDING, reportGone } from '@/components/payments/payment-wording';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { usePayment } from './hooks/usePayment';

function PaymentForm({ payment, onSaved }: { payment: Payment; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const { id: paymentId, day, parts, total } = payment;
  const kind = total < 0n ? 'refund' : 'payment';
  const needsSum = parts.some(hasFigure);
  const form = usePaidForm({ paidOn: day, sum: needsSum ? typedSum(abs(total)) : '', note: noteOf(payment) });
  const { dirtyFields, isSubmitting } = form.formState;
  const release = useLeaveGuard(form);
  const sharedHint = parts.length > 1 ? t('payments.form.oldestFirst') : undefined;

  async function submit({ paidOn, sum, note }: PaidValues): Promise<void> {
    if (sum === null && needsSum) return askForSum(form);
    const input = {
      paymentId,
      ...(dirtyFields.paidOn && { paidOn }),
      ...(dirtyFields.sum && sum !== null && { sum }),
      ...(dirtyFields.note && { note }),
    };
    const options = { done: t('common.saved'), questions: PAYMENT_WORDING, onRefusal: reportGone };
    if (!(await run(editPayment, input, options))) return;
    release();
    onSaved();
  }

  return (
    <PageLayout
      title={t(`payments.${kind}.edit`)}
      subtitle={meterNamesOf(parts)}
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={form.handleSubmit(submit)} />}
    >
      <Card>
        <PaidFields form={form} kind={kind} sumHint={needsSum ? sharedHint : t('payments.form.blankIsAll')} />
      </Card>
    </PageLayout>
  );
}

export function PaymentEditorScreen({ route, navigation }: ScreenProps<'PaymentEditor'>): ReactElement {
  const payment = usePayment(route.params.paymentId);
  return payment ? <PaymentForm payment={payment} onSaved={navigation.goBack} /> : <MissingLayout />;
}
