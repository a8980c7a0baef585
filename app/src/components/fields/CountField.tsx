import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { Segmented } from './Segmented';
import type { Bound } from './TextField';

type CountFieldProps = FieldProps & {
  min: number;
  max: number;
  disabled?: boolean;
  onChosen?: (count: number) => void;
};

/** A whole number from a short range, all of it in view. */
export function CountField<Form extends FieldValues, Output>({
  control,
  name,
  min,
  max,
  disabled,
  onChosen,
  ...frame
}: Bound<Form, Output> & CountFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { value } = field;
  function onChange(count: number): void {
    field.onChange(count);
    if (count !== value) onChosen?.(count);
  }
  const options = Array.from({ length: max - min + 1 }, (_, index) => ({
    value: min + index,
    label: String(min + index),
  }));
  return (
    <Field error={fieldState.error?.message} {...frame}>
      <Segmented<number> label={frame.label} options={options} value={value} onChange={onChange} disabled={disabled} />
    </Field>
  );
}
