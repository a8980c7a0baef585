import { isDayInBounds, latestDayFrom } from '@meters/core';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { today } from '@/lib/today';
import { Field, type FieldProps } from './Field';
import { MomentInput } from './MomentInput';
import type { MomentInputProps } from './MomentInput.types';
import type { Bound } from './TextField';

type MomentFieldProps = FieldProps & Partial<Pick<MomentInputProps, 'mode' | 'latestDay'>> & { inline?: boolean };

/** A date, or with `mode="time"` a time of day. */
export function MomentField<Form extends FieldValues, Output>({
  control,
  name,
  mode = 'date',
  latestDay,
  ...frame
}: Bound<Form, Output> & MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const isStoredSlip = mode === 'date' && value && !fieldState.isDirty && !isDayInBounds(value, today());
  const error = isStoredSlip ? t('readings.dates.stored', { day: value }) : fieldState.error?.message;
  return (
    <Field error={error} {...frame}>
      <MomentInput
        mode={mode}
        label={frame.label}
        value={value}
        onChange={onChange}
        latestDay={latestDay ?? latestDayFrom(today())}
      />
    </Field>
  );
}
