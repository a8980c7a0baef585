import { leftFromSettlement, openSumOf, payMeter } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { useKeptState } from '@/components/feedback/useKept';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { Chips } from '@/components/fields/Chips';
import { Segmented } from '@/components/fields/Segmented';
import { askForSum, PaidFields, usePaidForm, type PaidValues } from '@/components/payments/PaidFields';
import { iconOfPayee } from '@/components/payments/PayeeIcon';
import { PAYMENT_WORDING, reportGone } from '@/components/payments/payment-wording';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoDraft } from '@/components/photos/usePhotoDraft';
import { Muted } from '@/components/Text';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useMoney } from '@/stores/currency';
import { useHousehold, useLedgersOf } from '@/stores/household';
import { useSuppliersOf } from '@/stores/suppliers';
import { receiptsInForm } from './receipts-in-form';

const KINDS = ['payment', 'refund'] as const;

/** Records money that went to a meter or a supplier ahead of any reading, or came back from it. */
export function OtherPaymentScreen({ route: { params }, navigation }: ScreenProps<'OtherPayment'>): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const run = useCommand();
  const householdId = useHousehold()?.id;
  const ledgers = [
    ...useSuppliersOf(householdId).map(({ ledger }) => ledger),
    ...useLedgersOf(householdId).filter(({ account }) => !account),
  ];
  const [kind, setKind] = useKeptState<(typeof KINDS)[number]>('kind', () =>
    params?.kind === 'refund' ? 'refund' : 'payment',
  );
  const [chosenId, setChosenId] = useKeptState(
    'meterId',
    () => params?.meterId ?? ledgers.find(({ meter }) => !meter.archived)?.meter.id,
  );
  const draft = usePhotoDraft();
  const form = usePaidForm();
  const { isDirty, isSubmitting } = form.formState;
  const release = useLeaveGuard(form, isDirty || draft.hasChanges);

  const ledger = chosenId ? ledgers.find(({ meter }) => meter.id === chosenId) : ledgers[0];
  if (!ledger) return <MissingLayout />;
  const meterId = ledger.meter.id;
  const isRefund = kind === 'refund';
  const open = isRefund ? -openSumOf(ledger) : ledger.account && leftFromSettlement(ledger.account);
  const blankSum = open && open > 0n ? open : null;
  const blankHint = (sum: string): string =>
    isRefund ? t('payments.form.blankIsCredit', { credit: sum }) : t('suppliers.settle.blank', { amount: sum });

  async function submit(values: PaidValues): Promise<void> {
    const sum = values.sum ?? blankSum;
    if (sum === null) return askForSum(form);
    const { receipts, undoable } = await receiptsInForm(draft);
    const options = { done: t(`payments.${kind}.saved`), undoable, questions: PAYMENT_WORDING, onRefusal: reportGone };
    if (!(await run(payMeter, { ...values, meterId, sum, isRefund, receipts }, options))) return;
    release();
    navigation.goBack();
  }

  return (
    <PageLayout
      title={t('payments.other.title')}
      subtitle={ledger.meter.name}
      footer={<Button label={t(`payments.${kind}.save`)} busy={isSubmitting} onPress={form.handleSubmit(submit)} />}
    >
      <Card>
        <Segmented
          label={t('payments.other.kind')}
          options={KINDS.map((value) => ({ value, label: t(`payments.other.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <Muted className="px-1">{t(`payments.other.${kind}Text`)}</Muted>
        {ledgers.length > 1 && (
          <Chips
            label={t('payments.filter.meter')}
            options={ledgers.map((payee) => ({
              value: payee.meter.id,
              label: payee.meter.name,
              icon: iconOfPayee(payee),
            }))}
            value={meterId}
            onChange={setChosenId}
          />
        )}
      </Card>
      <Card>
        <PaidFields
          form={form}
          kind={kind}
          blankSum={blankSum}
          sumHint={blankSum ? blankHint(money(blankSum)) : undefined}
        />
      </Card>
      <Card>
        <PhotoField draft={draft} label={t('payments.receipts')} />
      </Card>
    </PageLayout>
  );
}
