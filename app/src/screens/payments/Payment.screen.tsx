import {
  deletePayment,
  isSupplierLedger,
  noteOf,
  receiptHolder,
  receiptsOf,
  standingsOfParts,
  type Payment,
  type Share,
} from '@meters/core';
import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { DeleteSection } from '@/components/DeleteSection';
import { ListRow } from '@/components/List';
import { PayeeIcon } from '@/components/payments/PayeeIcon';
import { describeDifference, meterNamesOf, paidWhen, periodOf, sumPaid } from '@/components/payments/payment-text';
import { PAYMENT_WORDING, reportGone } from '@/components/payments/payment-wording';
import { ReceiptField } from '@/components/payments/ReceiptField';
import { Body } from '@/components/Text';
import { TotalFigure } from '@/components/TotalFigure';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useMoney } from '@/stores/currency';
import { usePhotos } from '@/stores/photos';
import { PagedSection } from './components/PagedSection';
import { PaymentNotices } from './components/PaymentNotices';
import { useAmountInRow } from './hooks/useAmountInRow';
import { usePayment } from './hooks/usePayment';
import { useProof } from './proof/useProof';

type PaymentPageProps = ScreenProps<'Payment'> & { payment: Payment; onLeaving: (payment?: Payment) => void };

function PaymentPage({ payment, onLeaving, route, navigation }: PaymentPageProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const run = useCommand();
  const photos = usePhotos();
  const amountInRow = useAmountInRow();
  const proof = useProof([payment]);
  const { parts } = payment;
  const kind = payment.total < 0n ? 'refund' : 'payment';
  const note = noteOf(payment);

  async function remove(): Promise<void> {
    onLeaving(payment);
    const options = { done: t(`payments.${kind}.deleted`), questions: PAYMENT_WORDING, onRefusal: reportGone };
    if (await run(deletePayment, route.params, options)) navigation.goBack();
    else onLeaving(undefined);
  }

  function openerOf({ ledger, entry }: Share): (() => void) | undefined {
    const { id } = ledger.meter;
    if (!isSupplierLedger(ledger))
      return () => navigation.push('MeterHistory', { meterId: id, readingId: entry?.reading.id });
    return ledger.account?.supplier.deletedAt ? undefined : () => navigation.push('Supplier', { supplierId: id });
  }

  return (
    <PageLayout
      title={t(`payments.${kind}.title`)}
      subtitle={meterNamesOf(parts)}
      actions={
        <IconButton
          icon={Pencil}
          label={t(`payments.${kind}.edit`)}
          onPress={() => navigation.navigate('PaymentEditor', route.params)}
        />
      }
      footer={<Button icon={FileCheck} label={t('payments.proof.title')} busy={proof.busy} onPress={proof.make} />}
    >
      <Card className="items-center gap-2 py-6">
        <TotalFigure>{sumPaid(parts, money)}</TotalFigure>
        <View>
          <Badge tone="success" icon={Check} label={paidWhen(payment)} />
        </View>
        {note !== '' && (
          <Body selectable tone="muted" className="max-w-full pt-1 text-center">
            {note}
          </Body>
        )}
      </Card>
      <PaymentNotices payment={payment} />
      <Card>
        <ReceiptField holder={receiptHolder(parts[0].row)} saved={receiptsOf(photos, payment)} />
      </Card>
      <PagedSection
        title={t('payments.purpose.title')}
        items={parts}
        renderRow={(part) => {
          const { meter } = part.ledger;
          const difference = parts.length > 1 && describeDifference(standingsOfParts([part]), money);
          return (
            <ListRow
              key={part.row.id}
              leading={<PayeeIcon ledger={part.ledger} />}
              title={meter.name}
              {...amountInRow(sumPaid([part], money), [periodOf([part]), difference].filter(Boolean).join('\n'))}
              onPress={openerOf(part)}
            />
          );
        }}
      />
      <DeleteSection title={t(`payments.${kind}.delete`)} onPress={remove} />
    </PageLayout>
  );
}

export function PaymentScreen(props: ScreenProps<'Payment'>): ReactElement {
  const stored = usePayment(props.route.params.paymentId);
  // Once deleted, it is gone before the screen has slid away.
  const [leaving, setLeaving] = useState<Payment>();
  const payment = stored ?? leaving;
  return payment ? <PaymentPage {...props} payment={payment} onLeaving={setLeaving} /> : <MissingLayout />;
}
