import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** A form checks only the field that changed, but here the date or another zone can mend a value's error too. */
export function useFreshErrors<Form extends FieldValues, Output>(
  form: UseFormReturn<Form, unknown, Output>,
  typed: Form,
): void {
  const { trigger, formState } = form;
  const hasErrors = Object.keys(formState.errors).length > 0;
  const text = JSON.stringify(typed);
  useEffect(() => {
    if (hasErrors) void trigger();
  }, [hasErrors, text, trigger]);
}
