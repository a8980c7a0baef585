import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldError } from '@/components/fields/Field';
import { SwitchRow } from '@/components/List';

/** A switch inside a card, bound to the form around it. */
export function SwitchField({ name, ...row }: { name: string; title: string; description?: string }): ReactElement {
  const { field, fieldState } = useController({ name });
  const { value, onChange } = field;
  return (
    <>
      <SwitchRow
        {...row}
        checked={value}
        onChange={onChange}
        className="min-h-11 px-1 py-0 active:bg-transparent active:opacity-60"
      />
      {fieldState.error?.message ? (
        <FieldError label={row.title} error={fieldState.error.message} className="px-1" />
      ) : null}
    </>
  );
}
