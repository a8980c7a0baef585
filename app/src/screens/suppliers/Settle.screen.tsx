import { zodResolver } from '@hookform/resolvers/zod';
import { abs, likelyYearEnd, settleYear, unreadLedgers, yearEndingOn } from '@meters/core';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { useKeptFields, useKeptState } from '@/components/feedback/useKept';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { MomentField } from '@/components/fields/MomentField';
import { typedDay } from '@/components/fields/typed-day-schema';
import { CheckRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { askForSum, PaidFields, usePaidForm, type PaidValues } from '@/components/payments/PaidFields';
import { PAYMENT_WORDING } from '@/components/payments/payment-wording';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoDraft } from '@/components/photos/usePhotoDraft';
import { PageLayout } from '@/layouts/Page.layout';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import { receiptsInForm } from '../payments/receipts-in-form';
import { UnpaidNotice } from './components/SupplierNotices';
import { withSupplier, type SupplierPageProps } from './components/WithSupplier';
import { YearSum } from './components/YearSum';
import { pointToErrors, reportRefusal } from './wording';

const WAYS = ['payment', 'refund', 'open', 'carried'] as const;

function SettleForm({ account, navigation }: SupplierPageProps<'Settle'>): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const money = useMoney();
  const today = useToday();
  const supplierId = account.supplier.id;
  const pastDay = typedDay.refine((day) => day <= today, t('suppliers.settle.future'));
  const dayForm = useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object({ lastDay: pastDay })),
    defaultValues: { lastDay: likelyYearEnd(account, today) },
  });
  useKeptFields(dayForm, 'day');
  const [chosenWay, chooseWay] = useKeptState<(typeof WAYS)[number] | null>('way', () => null);
  const draft = usePhotoDraft();
  const form = usePaidForm();
  const release = useLeaveGuard(form, form.formState.isDirty || draft.hasChanges);

  const lastDay = pastDay.safeParse(useWatch({ control: dayForm.control, name: 'lastDay' })).data;
  const year = lastDay ? yearEndingOn(account, lastDay) : undefined;
  const closing = year?.closing ?? 0n;
  const likelyWay = closing === 0n ? 'open' : closing > 0n ? 'payment' : 'refund';
  // Only the user can say that money has moved, so that is never chosen for them.
  const way = chosenWay ?? (closing === 0n ? likelyWay : null);
  const kind = way === 'payment' || way === 'refund' ? way : undefined;
  const blankSum = way === likelyWay ? abs(closing) : null;

  async function settle(paid?: PaidValues): Promise<void> {
    if (!lastDay) return pointToErrors();
    const sum = paid?.sum ?? blankSum;
    if (paid && sum === null) return askForSum(form);
    const { receipts } = await receiptsInForm(draft);
    const payment = paid && { ...paid, sum: sum ?? 0n, isRefund: way === 'refund', receipts };
    const options = {
      done: t('suppliers.settle.done'),
      undoable: false,
      questions: PAYMENT_WORDING,
      onRefusal: reportRefusal,
    };
    const saved = await run(settleYear, { supplierId, lastDay, isCarried: way === 'carried', payment }, options);
    if (!saved) return;
    release();
    navigation.replace('BillingYear', { supplierId, settlementId: saved.settlementId });
  }

  return (
    <PageLayout
      title={t('suppliers.settle.title')}
      subtitle={account.supplier.name}
      footer={
        <Button
          label={t('suppliers.settle.submit')}
          disabled={!way}
          busy={form.formState.isSubmitting}
          onPress={kind ? form.handleSubmit(settle, pointToErrors) : settle}
        />
      }
    >
      <Card>
        <MomentField
          inline
          control={dayForm.control}
          name="lastDay"
          label={t('suppliers.settle.lastDay')}
          latestDay={today}
        />
        {year && <YearSum year={year} />}
      </Card>
      {lastDay && <UnpaidNotice account={account} through={lastDay} />}
      {lastDay &&
        unreadLedgers(account, lastDay).map(({ meter }) => (
          <Notice
            key={meter.id}
            kind="warning"
            text={t('suppliers.settle.unread', { meter: meter.name })}
            actions={[
              {
                label: t('readings.add'),
                onPress: () => navigation.navigate('ReadingEditor', { meterId: meter.id, takenOn: lastDay }),
              },
            ]}
          />
        ))}
      <ListSection title={t('suppliers.settle.how')}>
        {WAYS.map((one) => (
          <CheckRow
            key={one}
            single
            title={t(`suppliers.settle.ways.${one}`)}
            checked={one === way}
            // Without a payment, its receipts would have nowhere to go.
            disabled={draft.hasChanges && (one === 'open' || one === 'carried')}
            onChange={() => chooseWay(one)}
            className="min-h-12 py-2"
          />
        ))}
      </ListSection>
      {kind && (
        <>
          <Card>
            <PaidFields
              form={form}
              kind={kind}
              blankSum={blankSum}
              sumHint={blankSum ? t('suppliers.settle.blank', { amount: money(blankSum) }) : undefined}
            />
          </Card>
          <Card>
            <PhotoField draft={draft} label={t('payments.receipts')} />
          </Card>
        </>
      )}
    </PageLayout>
  );
}

export const SettleScreen = withSupplier<'Settle'>(SettleForm);
