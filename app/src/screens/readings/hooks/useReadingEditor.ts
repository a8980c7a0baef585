import { zodResolver } from '@hookform/resolvers/zod';
import {
  changeLedger,
  draftEntry,
  findEntry,
  insert,
  makeRow,
  pinPayments,
  update,
  type Day,
  type Edit,
  type Entry,
  type Ledger,
  type LedgerChange,
  type Reading,
} from '@meters/core';
import { useNavigation, StackActions } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { save } from '@/components/feedback/save';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { confirmChange } from '@/components/ledger/confirm-change';
import { usePaymentDraft, type PaymentDraft } from '@/components/payments/usePaymentDraft';
import { newId } from '@/lib/ids';
import { parseJson } from '@/lib/json';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import {
  readingFormOf,
  readingFormSchema,
  readingSchema,
  type ReadingForm,
  type ReadingFormResult,
} from '../reading-form';
import { settleReading, type Stop } from '../reading-questions';

export interface EditorStart {
  ledger: Ledger;
  saved: Reading | undefined;
  takenOn?: Day;
  draft?: string;
}

export interface ReadingEditor {
  form: UseFormReturn<ReadingForm, unknown, ReadingFormResult>;
  typed: ReadingForm;
  others: Ledger;
  /** None while the typed values give no reading. */
  entry: Entry | null;
  payment: PaymentDraft;
  submit(then: (readingId: string) => void): Promise<void>;
}

const interruptedSchema = z.object({ readingId: z.string(), typed: readingFormSchema });

const measurementOf = ({
  takenOn,
  values,
  rollover,
  rolloverDigits,
  replacement,
}: Reading): ReadingFormResult['measurement'] => ({ takenOn, values, rollover, rolloverDigits, replacement });

function editsOf(ledger: Ledger, { meter = {}, readings = [] }: LedgerChange, saved: Reading | undefined): Edit[] {
  return [
    ...readings.map((reading) => {
      const seen = reading.id === saved?.id ? saved : findEntry(ledger, reading.id)?.reading;
      return seen
        ? update('reading', seen, measurementOf(reading))
        : insert('reading', reading.id, { meterId: reading.meterId, ...measurementOf(reading) });
    }),
    update('meter', ledger.meter, meter),
  ];
}

export function useReadingEditor({ ledger, saved, takenOn, draft }: EditorStart): ReadingEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const meterId = ledger.meter.id;
  const [interrupted] = useState(() => parseJson(interruptedSchema, draft));
  const [readingId] = useState(() => saved?.id ?? interrupted?.readingId ?? newId());
  const others = useMemo(
    () => (findEntry(ledger, readingId) ? changeLedger(ledger, { removedIds: [readingId] }) : ledger),
    [ledger, readingId],
  );
  const context = { others, saved, today: useToday() };
  const [defaultValues] = useState(
    () => interrupted?.typed ?? readingFormOf(context, saved?.takenOn ?? takenOn ?? context.today),
  );

  const form = useForm<ReadingForm, unknown, ReadingFormResult>({
    resolver: (values, unused, options) => zodResolver(readingSchema(values, context))(values, unused, options),
    defaultValues,
  });
  const typed = useWatch({ control: form.control }) as ReadingForm;
  const { isDirty, dirtyFields } = form.formState;
  const readingOf = ({ measurement }: ReadingFormResult): Reading => ({
    ...(saved ?? makeRow('reading', readingId, { meterId, ...measurement })),
    ...measurement,
  });
  const result = readingSchema(typed, context).safeParse(typed).data;
  const entry = result ? draftEntry(others, readingOf(result)) : null;

  const payment = usePaymentDraft({
    saved,
    readingId,
    amount: entry?.amount ?? null,
    resumeRoute: () => ({
      name: 'ReadingEditor',
      params: { meterId, readingId: saved?.id, draft: JSON.stringify({ readingId, typed: form.getValues() }) },
    }),
  });
  const release = useLeaveGuard(isDirty || payment.hasChanges || interrupted !== undefined);

  function handleStop(outcome: Stop): void {
    if (outcome.stop === 'replaced') form.setValue('replaced', true, { shouldDirty: true });
    // Over this form, so that what was typed is still here afterwards.
    if (outcome.stop === 'edit')
      navigation.dispatch(StackActions.push('ReadingEditor', { meterId, readingId: outcome.reading.id }));
    if (outcome.stop === 'refused')
      outcome.zones.forEach((zone) => form.setError(`values.${zone}`, { message: outcome.message }));
  }

  async function store(valid: ReadingFormResult): Promise<boolean> {
    const reading = readingOf(valid);
    const change = await settleReading(ledger, others, {
      reading,
      dial: valid.dial,
      movesDate: reading.takenOn !== saved?.takenOn,
      remeasured: !saved || Object.keys(dirtyFields).length > 0,
    });
    if ('stop' in change) {
      handleStop(change);
      return false;
    }
    const confirmed = await confirmChange(ledger, change, money, { shownId: readingId });
    const paymentEdits = confirmed && (await payment.edits(findEntry(confirmed.after, readingId)?.amount ?? null));
    if (!confirmed || !paymentEdits) return false;
    const pinned = pinPayments(ledger, confirmed.after).map((edit): Edit => ({ table: 'reading', ...edit }));
    return Boolean(
      await save([...editsOf(ledger, change, saved), ...confirmed.feeEdits, ...pinned, ...paymentEdits], {
        done: t('common.saved'),
      }),
    );
  }

  const submit: ReadingEditor['submit'] = (then) =>
    form.handleSubmit(async (valid) => {
      if (!(await store(valid))) return;
      release();
      then(readingId);
    })();

  return { form, typed, others, entry, payment, submit };
}
