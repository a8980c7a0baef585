import { makeDay } from '@meters/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/fields/Chips';
import { MomentField } from '@/components/fields/MomentField';
import { NumberField } from '@/components/fields/NumberField';
import { SwitchRow } from '@/components/List';
import { formatDay } from '@/lib/format';
import { useCurrency } from '@/stores/currency';
import type { TypedPlan } from '../supplier-form';

/** `month` counts from 1. */
export const nameOfMonth = (month: number, length: 'short' | 'long'): string =>
  formatDay(makeDay(2000, month, 1), { month: length });

export function PlanFields({ isFirst }: { isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  const currency = useCurrency();
  const { control, getValues } = useFormContext<{ plan: TypedPlan }>();
  const { value: skippedMonth, onChange: skip } = useController({ control, name: 'plan.skippedMonth' }).field;
  // As a rule the twelfth month is left out, since the bill comes in its place.
  const monthBeforeStart = (): number => Number(getValues('plan.validFrom').slice(5, 7) || 1) - 1 || 12;
  return (
    <>
      <NumberField
        control={control}
        name="plan.amount"
        label={t('suppliers.plan.amount')}
        hint={isFirst ? null : t('suppliers.plan.changeHint')}
        suffix={currency}
      />
      <MomentField
        control={control}
        name="plan.validFrom"
        label={t('suppliers.plan.validFrom')}
        hint={t(isFirst ? 'suppliers.plan.firstHint' : 'suppliers.plan.validFromHint')}
      />
      <SwitchRow
        title={t('suppliers.plan.skips')}
        description={t('suppliers.plan.skipsHint')}
        checked={skippedMonth !== null}
        onChange={(skips) => skip(skips ? monthBeforeStart() : null)}
        className="min-h-11 px-1 py-0 active:bg-transparent active:opacity-60"
      />
      {skippedMonth !== null && (
        <Chips
          label={t('suppliers.plan.skippedMonth')}
          options={Array.from({ length: 12 }, (_, index) => ({
            value: index + 1,
            label: nameOfMonth(index + 1, 'short'),
          }))}
          value={skippedMonth}
          onChange={skip}
        />
      )}
    </>
  );
}
