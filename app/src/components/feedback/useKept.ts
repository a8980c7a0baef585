import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { dropFormPart, interruptedPart, keepFormPart } from '@/services/unsaved-forms';

interface KeptPart<T> {
  /** What the part held, if this screen was reopened after the app had ended. */
  restored: T | undefined;
  /** `value` must outlast JSON. The screen is reopened if any of its parts `isUnsaved`. */
  keep: (value: T, isUnsaved: boolean) => void;
}

/** A part of this screen's form that outlasts a reload, another tab, and the system ending the app. */
export function useKeptPart<T>(name: string): KeptPart<T> {
  const route = useRoute();
  const [restored] = useState(() => interruptedPart(route.key, name) as T | undefined);
  useEffect(() => () => dropFormPart(route.key, name), [route.key, name]);
  const keep = useCallback(
    (value: T, isUnsaved: boolean) => keepFormPart(route, name, { value, isUnsaved }),
    [route, name],
  );
  return { restored, keep };
}

/** `useState` for what a form holds beside its fields. */
export function useKeptState<T>(name: string, initial: () => T): [T, Dispatch<SetStateAction<T>>] {
  const { restored, keep } = useKeptPart<T>(name);
  const [value, setValue] = useState(() => restored ?? initial());
  useEffect(() => keep(value, false), [keep, value]);
  return [value, setValue];
}

/** Keeps only the fields that were changed, so that the others show what has synced since. */
export function useKeptFields<Typed extends FieldValues, Result>(
  form: UseFormReturn<Typed, unknown, Result>,
  name = 'fields',
): void {
  const { restored, keep } = useKeptPart<FieldValues>(name);
  const { getValues, reset, watch } = form;
  const [opened] = useState(() => JSON.parse(JSON.stringify(form.formState.defaultValues)) as FieldValues);

  useEffect(() => {
    if (restored) reset({ ...getValues(), ...restored }, { keepDefaultValues: true });
  }, [restored, getValues, reset]);

  useEffect(() => {
    function keepChanged(): void {
      const changed = Object.entries(getValues()).filter(
        ([field, value]) => JSON.stringify(value) !== JSON.stringify(opened[field]),
      );
      keep(Object.fromEntries(changed), false);
    }
    keepChanged();
    return watch(keepChanged).unsubscribe;
  }, [keep, opened, getValues, watch]);
}
