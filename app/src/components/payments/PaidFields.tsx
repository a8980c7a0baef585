import { MAX_PAYMENT_NOTE_LENGTH, roundToPlaces, toFixed, toMoney, type Fixed } from '@meters/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { formatTyped } from '@/lib/format';
import { today, useToday } from '@/lib/today';
import { useCurrency, useMoneyPlaces } from '@/stores/currency';
import { useKeptState } from '../feedback/useKept';
import { MomentField } from '../fields/MomentField';
import { NumberField } from '../fields/NumberField';
import { TextField } from '../fields/TextField';
import { typedDay } from '../fields/typed-day-schema';
import { optionalTypedNumber } from '../fields/typed-number-schema';

const paidSchema = z.object({
  paidOn: typedDay.refine((day) => day <= today(), { error: () => t('payments.form.future') }),
  /** None where it was left blank. */
  sum: optionalTypedNumber().transform((decimal) => (decimal === null ? null : toFixed(decimal))),
  note: z.string().trim(),
});

type TypedPaid = z.input<typeof paidSchema>;
export type PaidValues = z.output<typeof paidSchema>;
export type PaidForm = UseFormReturn<TypedPaid, unknown, PaidValues>;

export const typedSum = (sum: Fixed): string => formatTyped(toMoney(sum));

/** Starts from a stored payment, or from today. */
export function usePaidForm(stored?: TypedPaid): PaidForm {
  const places = useMoneyPlaces();
  const [paidOn] = useKeptState('paidOn', today);
  return useForm({
    resolver: zodResolver(
      paidSchema.extend({
        // An imported sum may have more places, and must not keep its day or note from being changed.
        sum: paidSchema.shape.sum.refine(
          (sum) => !sum || sum === roundToPlaces(sum, places) || typedSum(sum) === stored?.sum,
          {
            error: () => t('payments.form.cents', { count: places }),
          },
        ),
      }),
    ),
    defaultValues: stored ?? { paidOn, sum: '', note: '' },
  });
}

/** For a form in which a blank sum stands for nothing. */
export const askForSum = ({ setError }: PaidForm): void =>
  setError('sum', { message: t('payments.form.sumNeeded') }, { shouldFocus: true });

interface PaidFieldsProps {
  form: PaidForm;
  kind?: 'payment' | 'refund';
  /** What a blank sum stands for. */
  blankSum?: Fixed | null;
  sumHint?: string;
  asksNote?: boolean;
}

export function PaidFields({
  form: { control },
  kind = 'payment',
  blankSum,
  sumHint,
  asksNote = true,
}: PaidFieldsProps): ReactElement {
  const currency = useCurrency();
  return (
    <View className="gap-4">
      <MomentField control={control} name="paidOn" label={t(`payments.${kind}.day`)} latestDay={useToday()} />
      <NumberField
        control={control}
        name="sum"
        label={t(`payments.${kind}.sum`)}
        hint={sumHint}
        placeholder={blankSum == null ? undefined : typedSum(blankSum)}
        suffix={currency}
      />
      {asksNote && (
        <TextField
          control={control}
          name="note"
          label={t('payments.form.note')}
          placeholder={t('payments.form.noteHint')}
          maxLength={MAX_PAYMENT_NOTE_LENGTH}
        />
      )}
    </View>
  );
}
