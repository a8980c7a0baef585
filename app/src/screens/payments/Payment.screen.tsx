import { amountOfParts, dueOn, readingsOfParts, unpaidFields, type Payment } from '@meters/core';
import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { save } from '@/components/feedback/save';
import { ListRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { toEdits } from '@/components/payments/payment-edits';
import { describeDifference, meterNamesOf, paidWhen, periodOf } from '@/components/payments/payment-text';
import { ReceiptField } from '@/components/payments/ReceiptField';
import { UtilityIcon } from '@/components/TintedIcon';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useMoney } from '@/stores/currency';
import { PagedSection } from './components/PagedSection';
import { TotalCard } from './components/TotalCard';
import { usePayment } from './hooks/usePayment';
import { useProof } from './proof/useProof';
import { useAmountInRow } from './hooks/useAmountInRow';

type PaymentPageProps = ScreenProps<'Payment'> & { payment: Payment; onLeaving: (payment: Payment) => void };

function PaymentPage({ payment, onLeaving, route, navigation }: PaymentPageProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const amountInRow = useAmountInRow();
  const proof = useProof([payment]);
  const { parts, total } = payment;
  const readings = readingsOfParts(parts);
  const difference = describeDifference(parts, money);
  const stillDue = parts.filter(({ due }) => due > 0n);

  async function markUnpaid(): Promise<void> {
    const edits = toEdits({ readings: readings.map((reading) => ({ id: reading.id, fields: unpaidFields(reading) })) });
    onLeaving(payment);
    if (await save(edits, { done: t('payments.payment.unpaid'), undoable: true })) navigation.goBack();
  }

  const payRest = {
    label: t('payments.payment.payRest', { amount: money(dueOn(stillDue)) }),
    onPress: () => navigation.navigate('Pay', { readingIds: readingsOfParts(stillDue).map(({ id }) => id) }),
  };

  return (
    <PageLayout
      title={t('payments.payment.title')}
      subtitle={meterNamesOf(parts)}
      actions={
        <IconButton
          icon={Pencil}
          label={t('payments.payment.edit')}
          onPress={() => navigation.navigate('PaymentEditor', route.params)}
        />
      }
      footer={<Button icon={FileCheck} label={t('payments.proof.title')} busy={proof.busy} onPress={proof.make} />}
    >
      <TotalCard total={total}>
        <View>
          <Badge tone="success" icon={Check} label={paidWhen(parts)} />
        </View>
      </TotalCard>
      {difference && (
        <Notice
          kind={stillDue.length > 0 ? 'warning' : 'info'}
          title={difference}
          text={t('payments.payment.figures', { amount: money(amountOfParts(parts)), paid: money(total) })}
          actions={stillDue.length > 0 ? [payRest] : []}
        />
      )}
      <Card>
        <ReceiptField reading={parts[0].entry.reading} readings={readings} screen="Payment" params={route.params} />
      </Card>
      <PagedSection
        title={t('payments.payment.covers')}
        items={parts}
        renderRow={(part) => {
          const { id: readingId, meterId } = part.entry.reading;
          return (
            <ListRow
              key={readingId}
              leading={<UtilityIcon utility={part.ledger.meter.utility} />}
              title={part.ledger.meter.name}
              {...amountInRow(
                part.paid,
                [periodOf([part]), parts.length > 1 && describeDifference([part], money)].filter(Boolean).join('\n'),
              )}
              onPress={() => navigation.push('MeterHistory', { meterId, readingId })}
            />
          );
        }}
      />
      <ListSection footnote={t('payments.payment.keepsPhotos')}>
        <ListRow icon={Undo2} danger title={t('payments.payment.markUnpaid')} onPress={markUnpaid} />
      </ListSection>
    </PageLayout>
  );
}

export function PaymentScreen(props: ScreenProps<'Payment'>): ReactElement {
  const stored = usePayment(props.route.params.readingId);
  // Marked as not paid, it is gone before the screen has slid away.
  const [leaving, setLeaving] = useState<Payment>();
  const payment = stored ?? leaving;
  return payment ? <PaymentPage {...props} payment={payment} onLeaving={setLeaving} /> : <MissingLayout />;
}
