import { dueOn, payOne, payTogether, photosOfReadings, readingsOfParts, type Standing } from '@meters/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { save } from '@/components/feedback/save';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { Chip } from '@/components/fields/Chips';
import { CheckRow } from '@/components/List';
import { PaidFields, usePaidForm, type PaidValues } from '@/components/payments/PaidFields';
import { photoContext, toEdits } from '@/components/payments/payment-edits';
import { describeDue } from '@/components/payments/payment-text';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoDraft } from '@/components/photos/usePhotoDraft';
import { Muted } from '@/components/Text';
import { UtilityIcon } from '@/components/TintedIcon';
import { PageLayout } from '@/layouts/Page.layout';
import { newId } from '@/lib/ids';
import type { ScreenProps } from '@/navigation/routes';
import { useMoney } from '@/stores/currency';
import { usePhotos } from '@/stores/photos';
import { PagedSection } from './components/PagedSection';
import { useAmountInRow } from './hooks/useAmountInRow';
import { useDuesAround } from './hooks/useDuesAround';

const idOf = ({ entry }: Standing): string => entry.reading.id;

export function PayScreen({ route, navigation }: ScreenProps<'Pay'>): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const amountInRow = useAmountInRow();
  const photos = usePhotos();
  const askedIds = route.params?.readingIds;
  const dues = useDuesAround(askedIds);
  const [ticked, setTicked] = useState(() => new Set(askedIds ?? dues.map(idOf)));
  const draft = usePhotoDraft('Pay');
  const form = usePaidForm(undefined, draft.restoredValues);
  const { isDirty, isSubmitting } = form.formState;
  const release = useLeaveGuard(isDirty || draft.hasChanges);

  const chosen = dues.filter((due) => ticked.has(idOf(due)));
  const total = dueOn(chosen);
  const alone = chosen.length === 1 ? chosen[0] : undefined;
  // The limit counts by owner, so the receipts go to the reading with the most room.
  const owner = readingsOfParts(chosen).sort((a, b) => photos(a.id).length - photos(b.id).length)[0];
  const allTicked = chosen.length === dues.length;

  function tick(due: Standing, on: boolean): void {
    const next = new Set(ticked);
    if (on) next.add(idOf(due));
    else next.delete(idOf(due));
    setTicked(next);
    // An amount typed for one reading is not meant for another.
    form.resetField('amount');
  }

  async function pay({ paidOn, amount }: PaidValues): Promise<void> {
    if (!owner) return;
    const paymentId = alone ? null : newId();
    const receipts = await draft.edits({ ownerType: 'reading', ownerId: owner.id, paymentId });
    const payment = alone
      ? payOne(alone, paidOn, amount ?? total)
      : payTogether(chosen, paidOn, paymentId as string, photoContext());
    // Undoing would delete the receipts, so it is offered only where there are none.
    const done = { done: t('payments.pay.done'), undoable: receipts.length === 0 };
    if (!(await save([...toEdits(payment), ...receipts], done))) return;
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
          <Chip
            role="button"
            label={t(allTicked ? 'payments.pay.none' : 'payments.pay.all')}
            onPress={() => {
              setTicked(new Set(allTicked ? [] : dues.map(idOf)));
              form.resetField('amount');
            }}
          />
        )
      }
      footer={
        <Button label={t('payments.pay.save')} disabled={!owner} busy={isSubmitting} onPress={form.handleSubmit(pay)} />
      }
    >
      <PagedSection
        title={t(dues.length > 1 ? 'payments.pay.tick' : 'payments.status.due')}
        items={dues}
        renderRow={(due) => (
          <CheckRow
            key={idOf(due)}
            leading={<UtilityIcon utility={due.ledger.meter.utility} />}
            title={due.ledger.meter.name}
            {...amountInRow(due.due, describeDue(due, money))}
            checked={ticked.has(idOf(due))}
            onChange={(on) => tick(due, on)}
            className="py-2"
          />
        )}
      />
      <Card>
        <PaidFields form={form} fullAmount={total} asksAmount={alone !== undefined} />
        {chosen.some(({ paid }) => paid > 0n) && <Muted>{t('payments.pay.addsToPart')}</Muted>}
      </Card>
      <Card>
        <PhotoField
          draft={draft}
          label={t('payments.receipts')}
          hint={t(chosen.length > 1 ? 'payments.pay.oneReceipt' : 'payments.receiptsHint')}
          saved={owner && photosOfReadings(photos, [owner])}
          formState={() => ({ params: { readingIds: [...ticked] }, values: form.getValues() })}
        />
      </Card>
    </PageLayout>
  );
}
