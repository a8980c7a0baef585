import { paidFields, update, type Payment } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { save } from '@/components/feedback/save';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { PaidFields, usePaidForm, type PaidValues } from '@/components/payments/PaidFields';
import { meterNamesOf } from '@/components/payments/payment-text';
import { Muted } from '@/components/Text';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { usePayment } from './hooks/usePayment';

function PaymentForm({ payment: { parts }, onSaved }: { payment: Payment; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { reading, amount: fullAmount } = parts[0].entry;
  const isAlone = parts.length === 1;
  const form = usePaidForm(reading);
  const { isDirty, isSubmitting } = form.formState;
  const release = useLeaveGuard(isDirty);

  async function submit({ paidOn, amount }: PaidValues): Promise<void> {
    const edits = isAlone
      ? [update('reading', reading, paidFields(paidOn, amount ?? fullAmount, reading.paymentId))]
      : parts.map(({ entry }) => update('reading', entry.reading, { paidOn }));
    if (!(await save(edits, { done: t('common.saved') }))) return;
    release();
    onSaved();
  }

  return (
    <PageLayout
      title={t('payments.payment.edit')}
      subtitle={meterNamesOf(parts)}
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={form.handleSubmit(submit)} />}
    >
      <Card>
        <PaidFields form={form} fullAmount={fullAmount} asksAmount={isAlone} />
        {!isAlone && <Muted className="px-1">{t('payments.payment.amountsOnReadings')}</Muted>}
      </Card>
    </PageLayout>
  );
}

export function PaymentEditorScreen({ route, navigation }: ScreenProps<'PaymentEditor'>): ReactElement {
  const payment = usePayment(route.params.readingId);
  return payment ? <PaymentForm payment={payment} onSaved={navigation.goBack} /> : <MissingLayout />;
}
