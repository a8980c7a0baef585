import { zodResolver } from '@hookform/resolvers/zod';
import {
  liveEntry,
  placeOfReading,
  saveReading,
  type Day,
  type Entry,
  type Ledger,
  type Reading,
  type ReadingPlace,
} from '@meters/core';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/commands/useCommand';
import { useKeptState } from '@/components/feedback/useKept';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { PAYMENT_WORDING } from '@/components/payments/payment-wording';
import { usePaymentDraft, type PaymentDraft } from '@/components/payments/usePaymentDraft';
import { newId } from '@/lib/ids';
import { parseJson } from '@/lib/json';
import { today } from '@/lib/today';
import { useUnusualUse } from '../../statistics/hooks/useUnusualUse';
import {
  carriedFormSchema,
  readingFormOf,
  readingSchema,
  type ReadingForm,
  type ReadingFormResult,
} from '../reading-form';
import { readingWording } from '../reading-questions';
import { useDoubt, type Doubt } from './useDoubt';
import { useFreshErrors } from './useFreshErrors';
import { useRefusals } from './useRefusals';

export interface EditorStart {
  ledger: Ledger;
  saved: Reading | undefined;
  takenOn?: Day;
  draft?: string;
}

export interface ReadingEditor {
  form: UseFormReturn<ReadingForm, unknown, ReadingFormResult>;
  typed: ReadingForm;
  place: ReadingPlace;
  /** None while the typed values give no reading. */
  entry: Entry | null;
  doubt: Doubt;
  payment: PaymentDraft;
  submit(then: (readingId: string) => void): Promise<void>;
}

export function useReadingEditor({ ledger, saved, takenOn, draft }: EditorStart): ReadingEditor {
  const { t } = useTranslation();
  const run = useCommand();
  const { warn } = useUnusualUse();
  const meterId = ledger.meter.id;
  const [carried] = useState(() => parseJson(carriedFormSchema, draft));
  const [readingId] = useKeptState('readingId', () => saved?.id ?? carried?.readingId ?? newId());
  // A form that is reopened days later is still of the day on which the meter was read.
  const [openedOn] = useKeptState('openedOn', today);
  const [defaultValues] = useState(
    () => carried?.typed ?? readingFormOf(ledger, saved?.takenOn ?? takenOn ?? openedOn, saved),
  );

  const form = useForm<ReadingForm, unknown, ReadingFormResult>({
    resolver: (values, unused, options) =>
      zodResolver(readingSchema(values, placeOfReading(ledger, readingId, values.takenOn)))(values, unused, options),
    defaultValues,
  });
  const typed = useWatch({ control: form.control }) as ReadingForm;
  const place = useMemo(() => placeOfReading(ledger, readingId, typed.takenOn), [ledger, readingId, typed.takenOn]);
  const result = readingSchema(typed, place).safeParse(typed).data;
  const entry = result ? liveEntry(place, { meterId, readingId, ...result }) : null;

  const payment = usePaymentDraft({
    ledger,
    readingId,
    amount: entry?.amount ?? null,
  });
  const release = useLeaveGuard(form, form.formState.isDirty || payment.hasChanges || carried !== undefined);
  useFreshErrors(form, typed);
  const doubt = useDoubt(typed);
  const onRefusal = useRefusals(({ change }) => form.setValue('change', change, { shouldDirty: true }));

  const submit: ReadingEditor['submit'] = (then) =>
    form.handleSubmit(async (valid) => {
      const alongside = await payment.finish();
      if (!alongside) return;
      const isSaved = await run(
        saveReading,
        { meterId, readingId, ...valid, opened: saved, ...alongside },
        {
          done: t('common.saved'),
          questions: { ...readingWording(), ...PAYMENT_WORDING },
          onRefusal,
          onDismissed: doubt.remember,
        },
      );
      if (!isSaved) return;
      release();
      then(readingId);
      void warn([{ meterId, readingId }]);
    })();

  return { form, typed, place, entry, doubt, payment, submit };
}
