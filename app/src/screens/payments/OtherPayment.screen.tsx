import { balanceOf, payMeter } from '@meters/core';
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
import { PAYMENT_WORDING, reportGone } from '@/components/payments/payment-wording';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoDraft } from '@/components/photos/usePhotoDraft';
import { Muted } from '@/components/Text';
import { UTILITY_ICONS } from '@/components/TintedIcon';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useMoney } from '@/stores/currency';
import { useHouseholdLedgers } from '@/stores/household';
import { receiptsInForm } from './receipts-in-form';

const KINDS = ['payment', 'refund'] as const;

/** Records money that went to a meter ahead of any reading, or came back from it. */
export function OtherPaymentScreen({ route: { params }, navigation }: ScreenProps<'OtherPayment'>): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const run = useCommand();
  const ledgers = useHouseholdLedgers();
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
  const { credit } = balanceOf(ledger);
  const isRefund = kind === 'refund';
  const blankSum = isRefund && credit > 0n ? credit : null;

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
            options={ledgers.map(({ meter }) => ({
              value: meter.id,
              label: meter.name,
              icon: UTILITY_ICONS[meter.utility],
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
          sumHint={blankSum ? t('payments.form.blankIsCredit', { credit: money(credit) }) : undefined}
        />
      </Card>
      <Card>
        <PhotoField draft={draft} label={t('payments.receipts')} />
      </Card>
    </PageLayout>
  );
}
