import { roundingSchema, type Rounding } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/fields/Chips';
import { Field } from '@/components/fields/Field';
import { Segmented } from '@/components/fields/Segmented';
import { currencyDigits, formatTyped } from '@/lib/format';
import { useCurrency } from '@/stores/currency';

const FINE_STEPS = ['0.001', '0.01', '0.1', '1', '10'];
const CENT_STEPS = ['0.01', '0.05', '0.1', '1', '10'];
const WHOLE_STEPS = ['0.01', '1', '10', '100', '1000'];

interface RoundingFieldProps {
  label: string;
  /** A total is always rounded. */
  of: 'quantity' | 'line' | 'total';
  value: Rounding | null;
  onChange: (value: Rounding | null) => void;
}

export function RoundingField({ label, of, value, onChange }: RoundingFieldProps): ReactElement {
  const { t } = useTranslation();
  const digits = currencyDigits(useCurrency());
  const moneySteps = digits === 0 ? WHOLE_STEPS : digits > 2 ? FINE_STEPS : CENT_STEPS;
  const step = value?.step ?? (of === 'quantity' || digits === 0 ? '1' : '0.01');
  const steps = new Set([...(of === 'quantity' ? FINE_STEPS : moneySteps), step]);
  const modes = [...roundingSchema.shape.mode.options, ...(of === 'total' ? [] : [null])];
  return (
    <Field label={label}>
      <Segmented
        label={label}
        options={modes.map((mode) => ({ value: mode, label: t(`tariffs.rounding.mode.${mode ?? 'none'}`) }))}
        value={value?.mode ?? null}
        onChange={(mode) => onChange(mode && { mode, step })}
      />
      {value && (
        <Chips
          label={t('tariffs.rounding.step', { label })}
          options={[...steps].map((each) => ({ value: each, label: formatTyped(each) }))}
          value={step}
          onChange={(chosen) => onChange({ mode: value.mode, step: chosen })}
          className="mt-0.5"
        />
      )}
    </Field>
  );
}
