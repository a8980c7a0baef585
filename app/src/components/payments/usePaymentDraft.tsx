import {
  paidFields,
  photosOfReadings,
  unpaidFields,
  type Edit,
  type Fixed,
  type PaymentFields,
  type Reading,
} from '@meters/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePhotos } from '@/stores/photos';
import { Card } from '../Card';
import { toast } from '../feedback/toast';
import { SwitchRow } from '../List';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoDraft } from '../photos/usePhotoDraft';
import { PaidFields, usePaidForm, type PaidValues } from './PaidFields';
import { holderOf, toEdits } from './payment-edits';

export interface PaymentDraftOptions {
  /** The reading as the form opened it, if it exists. */
  saved: Reading | undefined;
  readingId: string;
  /** The live amount, while the typed values give one. */
  amount: Fixed | null;
  /** The route that brings this form back with its typed values, should the camera end the app. */
  resumeRoute: () => { name: 'ReadingEditor'; params: object };
}

export interface PaymentDraft {
  /** The "mark as paid" switch and the photo field. */
  fields: ReactElement | null;
  hasChanges: boolean;
  /** Waits for photos in progress. Gives the edits to save after the reading's own, or none if a field is wrong. */
  edits(): Promise<((amount: Fixed | null) => Edit[]) | null>;
}

const switchSchema = z.object({ paid: z.boolean() });

export function usePaymentDraft({ saved, readingId, amount, resumeRoute }: PaymentDraftOptions): PaymentDraft {
  const { t } = useTranslation();
  const photos = usePhotos();
  const draft = usePhotoDraft('ReadingEditor');
  const form = usePaidForm(saved, draft.restoredValues);
  const wasPaid = saved?.paid ?? false;
  const paymentId = saved?.paymentId ?? null;
  const [paid, setPaid] = useState(() => switchSchema.safeParse(draft.restoredValues).data?.paid ?? wasPaid);
  const paymentChanged = (form.formState.isDirty && paid) || paid !== wasPaid;

  async function edits(): ReturnType<PaymentDraft['edits']> {
    const values =
      paymentChanged && paid
        ? await new Promise<PaidValues | null>((resolve) => form.handleSubmit(resolve, () => resolve(null))())
        : undefined;
    if (values === null) {
      // The fields may be far below the Save button.
      toast(t('payments.form.invalid'), { isError: true });
      return null;
    }
    const photoEdits = await draft.edits(holderOf({ id: readingId, paid, paymentId }));
    const fieldsFor = (finalAmount: Fixed | null): PaymentFields =>
      values ? paidFields(values.paidOn, values.amount ?? finalAmount, paymentId) : unpaidFields({ paymentId });
    return (finalAmount) => [
      ...toEdits({ readings: paymentChanged ? [{ id: readingId, fields: fieldsFor(finalAmount) }] : [] }),
      ...photoEdits,
    ];
  }

  const fields = (
    <Card>
      <SwitchRow
        icon={CircleCheck}
        title={t('payments.markPaid')}
        checked={paid}
        onChange={setPaid}
        className="min-h-11 px-0 py-0 active:bg-transparent active:opacity-60"
      />
      {paid && <PaidFields form={form} fullAmount={amount} />}
      <PhotoField
        draft={draft}
        label={t('payments.receipts')}
        saved={saved && photosOfReadings(photos, [saved])}
        formState={() => ({ params: resumeRoute().params, values: { ...form.getValues(), paid } })}
      />
    </Card>
  );
  return { fields, hasChanges: paymentChanged || draft.hasChanges, edits };
}
