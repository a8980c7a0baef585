import type { Day } from '@meters/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { MomentField } from '@/components/fields/MomentField';
import { SwitchRow } from '@/components/List';
import type { MeterForm } from '../meter-form';

interface OptionalDayProps {
  name: 'verifyBy' | 'lastBillOn';
  title: string;
  label: string;
  hint?: string;
  /** What the field shows when it is switched on. */
  start: Day;
}

/** A switch, with a date behind it. */
export function OptionalDay({ name, title, start, ...words }: OptionalDayProps): ReactElement {
  const { control } = useFormContext<MeterForm>();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <>
      <SwitchRow
        title={title}
        checked={value !== null}
        onChange={(isOn) => onChange(isOn ? start : null)}
        className="-mx-4 -my-2"
      />
      {value !== null && <MomentField control={control} name={name} {...words} />}
    </>
  );
}
