import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { MomentInput } from './MomentInput';
import type { MomentInputProps } from './MomentInput.types';
import type { Bound } from './TextField';

type MomentFieldProps = FieldProps & Partial<Pick<MomentInputProps, 'mode' | 'latestDay'>>;

/** A date, or with `mode="time"` a time of day. */
export function MomentField<Form extends FieldValues, Output>({
  control,
  name,
  mode = 'date',
  latestDay,
  ...frame
}: Bound<Form, Output> & MomentFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  return (
    <Field error={fieldState.error?.message} {...frame}>
      <MomentInput mode={mode} label={frame.label} value={value} onChange={onChange} latestDay={latestDay} />
    </Field>
  );
}
