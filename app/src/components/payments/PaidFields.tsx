import { CENT, daySchema, toFixed, toMoney, type Fixed, type Reading } from '@meters/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { formatTyped } from '@/lib/format';
import { today, useToday } from '@/lib/today';
import { useCurrency } from '@/stores/currency';
import { MomentField } from '../fields/MomentField';
import { NumberField } from '../fields/NumberField';
import { optionalTypedNumber } from '../fields/typed-number-schema';

const typedSchema = z.object({ paidOn: z.string(), amount: z.string() });

const paidSchema = z.object({
  paidOn: daySchema.refine((day) => day <= today(), { error: () => t('payments.form.future') }),
  /** None where it was left blank, which means all of it. */
  amount: optionalTypedNumber()
    .transform((decimal) => (decimal === null ? null : toFixed(decimal)))
    .refine((amount) => amount === null || amount % CENT === 0n, { error: () => t('payments.form.cents') }),
});

export type PaidValues = z.output<typeof paidSchema>;
export type PaidForm = UseFormReturn<z.input<typeof paidSchema>, unknown, PaidValues>;

/** Starts from a reading's payment, or from today. `restored` is what an interrupted form held. */
export function usePaidForm(saved?: Reading, restored?: unknown): PaidForm {
  const form = useForm({
    resolver: zodResolver(paidSchema),
    defaultValues: saved?.paid
      ? { paidOn: saved.paidOn ?? saved.takenOn, amount: formatTyped(saved.paidAmount ?? '') }
      : { paidOn: today(), amount: '' },
  });
  const { reset } = form;
  useEffect(() => {
    const { data } = typedSchema.safeParse(restored);
    if (data) reset(data, { keepDefaultValues: true });
  }, [restored, reset]);
  return form;
}

interface PaidFieldsProps {
  form: PaidForm;
  /** What a blank amount stands for. */
  fullAmount: Fixed | null;
  /** Off where each of several readings has its own amount. */
  asksAmount?: boolean;
}

export function PaidFields({ form: { control }, fullAmount, asksAmount = true }: PaidFieldsProps): ReactElement {
  const currency = useCurrency();
  return (
    <View className="gap-4">
      <MomentField control={control} name="paidOn" label={t('payments.form.paidOn')} latestDay={useToday()} />
      {asksAmount && (
        <NumberField
          control={control}
          name="amount"
          label={t('payments.form.amount')}
          hint={t('payments.form.amountHint')}
          placeholder={fullAmount === null ? undefined : formatTyped(toMoney(fullAmount))}
          suffix={currency}
        />
      )}
    </View>
  );
}
