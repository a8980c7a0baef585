import { dueOn, loosePhotosOf, payReadings, type Standing } from '@meters/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { EmptyState } from '@/components/EmptyState';
import { useKeptState } from '@/components/feedback/useKept';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { TickAllButton } from '@/components/payments/TickAllButton';
import { CheckRow } from '@/components/List';
import { MeterIcon } from '@/components/MeterIcon';
import { PaidFields, usePaidForm, type PaidValues } from '@/components/payments/PaidFields';
import { describeDue } from '@/components/payments/payment-text';
import { PAYMENT_WORDING, reportGone } from '@/components/payments/payment-wording';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoDraft } from '@/components/photos/usePhotoDraft';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { commandContext } from '@/stores/command-context';
import { useMoney } from '@/stores/currency';
import { PagedSection } from './components/PagedSection';
import { useAmountInRow } from './hooks/useAmountInRow';
import { useDuesAround } from './hooks/useDuesAround';
import { receiptsInForm } from './receipts-in-form';

const idOf = ({ entry }: Standing): string => entry.reading.id;

export function PayScreen({ route, navigation }: ScreenProps<'Pay'>): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const amountInRow = useAmountInRow();
  const run = useCommand();
  const askedIds = route.params?.readingIds;
  const dues = useDuesAround(askedIds);
  const [tickedIds, setTickedIds] = useKeptState('ticked', () => askedIds ?? dues.map(idOf));
  const ticked = new Set(tickedIds);
  const draft = usePhotoDraft();
  const form = usePaidForm();
  const { isDirty, isSubmitting } = form.formState;
  const release = useLeaveGuard(form, isDirty || draft.hasChanges);

  const chosen = dues.filter((due) => ticked.has(idOf(due)));
  const total = dueOn(chosen);
  const alone = chosen.length === 1 ? chosen[0] : undefined;
  const allTicked = chosen.length === dues.length;

  const tick = (due: Standing, on: boolean): void =>
    setTickedIds(on ? [...tickedIds, idOf(due)] : tickedIds.filter((id) => id !== idOf(due)));

  async function pay({ sum, ...values }: PaidValues): Promise<void> {
    const { receipts, undoable } = await receiptsInForm(draft);
    // A blank sum is the one that the form shows, whatever sync does to the dues while photos are being stored.
    const input = { ...values, sum: sum ?? total, readingIds: chosen.map(idOf), receipts };
    const options = { done: t('payments.payment.saved'), undoable, questions: PAYMENT_WORDING, onRefusal: reportGone };
    if (!(await run(payReadings, input, options))) return;
    release();
    navigation.goBack();
  }

  if (dues.length === 0 && !draft.hasChanges) {
    return (
      <PageLayout title={t('payments.markPaid')}>
        <EmptyState icon={CircleCheck} title={t('payments.due.none')} text={t('payments.due.noneText')} />
      </PageLayout>
    );
  }
  return (
    <PageLayout
      title={t('payments.markPaid')}
      subtitle={t('payments.pay.chosen', { count: chosen.length, total: money(total) })}
      actions={
        dues.length > 2 && (
          <TickAllButton allTicked={allTicked} onPress={() => setTickedIds(allTicked ? [] : dues.map(idOf))} />
        )
      }
      footer={
        <Button
          label={t('payments.payment.save')}
          disabled={chosen.length === 0}
          busy={isSubmitting}
          onPress={form.handleSubmit(pay)}
        />
      }
    >
      <PagedSection
        title={t(dues.length > 1 ? 'payments.pay.tick' : 'payments.status.due')}
        items={dues}
        renderRow={(due) => (
          <CheckRow
            key={idOf(due)}
            leading={<MeterIcon meter={due.ledger.meter} />}
            title={due.ledger.meter.name}
            {...amountInRow(money(due.due), describeDue(due, money))}
            checked={ticked.has(idOf(due))}
            onChange={(on) => tick(due, on)}
            className="py-2"
          />
        )}
      />
      <Card>
        <PaidFields
          form={form}
          blankSum={total}
          sumHint={t(chosen.length > 1 ? 'payments.form.blankIsAllOfSeveral' : 'payments.form.blankIsAll')}
        />
      </Card>
      <Card>
        <PhotoField
          draft={draft}
          label={t('payments.receipts')}
          hint={t(chosen.length > 1 ? 'payments.pay.oneReceipt' : 'payments.receiptsHint')}
          saved={alone && loosePhotosOf(commandContext().rows, alone)}
        />
      </Card>
    </PageLayout>
  );
}
