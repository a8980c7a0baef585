import { useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import type { LineForm } from './line-form';
import type { TariffForm, TypedTariff } from './tariff-form';

interface TariffDraft extends Pick<UseFormReturn<TariffForm>, 'control'> {
  typed: TypedTariff;
  change(fields: Partial<TypedTariff>): void;
  changeLine(index: number, fields: Partial<LineForm>): void;
}

/** The tariff in the surrounding form, for the controls that are not text fields. */
export function useTariffDraft(): TariffDraft {
  const { control, clearErrors } = useFormContext<TariffForm>();
  const { setValue } = useFormContext();

  function changeAt(path: string, fields: object): void {
    for (const [name, value] of Object.entries(fields)) setValue(`${path}.${name}`, value, { shouldDirty: true });
    // An option can settle the error of another field. Save finds those that remain.
    clearErrors('tariff');
  }

  return {
    control,
    typed: useWatch({ control, name: 'tariff' }),
    change: (fields) => changeAt('tariff', fields),
    changeLine: (index, fields) => changeAt(`tariff.lines.${index}`, fields),
  };
}
