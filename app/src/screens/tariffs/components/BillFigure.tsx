import type { ReactElement } from 'react';
import { useFormContext, type FieldPath } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { NumberField } from '@/components/fields/NumberField';
import type { TextFieldProps } from '@/components/fields/TextField';
import { shownSteps } from '../line-form';
import { shownFactors, type TariffForm, type TypedTariff } from '../tariff-form';

type Name = FieldPath<TariffForm>;

function figureNames(typed: TypedTariff): Name[] {
  const factors = shownFactors(typed).map((_, index): Name => `tariff.factors.${index}`);
  const prices = typed.lines.flatMap((line, index) =>
    shownSteps(line).flatMap((_, step): Name[] => {
      const at = `tariff.lines.${index}.steps.${step}` as const;
      return line.pricing === 'price' ? [`${at}.price`] : [`${at}.upTo`, `${at}.price`];
    }),
  );
  return typed.converts ? [...factors, 'tariff.divisor', ...prices] : prices;
}

/** A figure of the bill. The keyboard's Next leads through all of them, from top to bottom. */
export function BillFigure({ name, ...field }: TextFieldProps & { name: Name }): ReactElement {
  const { control, getValues, setFocus } = useFormContext<TariffForm>();

  function goOn(): void {
    const names = figureNames(getValues('tariff'));
    const next = names[names.indexOf(name) + 1];
    if (next) setFocus(next);
    else Keyboard.dismiss();
  }

  return (
    <NumberField
      control={control}
      name={name}
      enterKeyHint="next"
      submitBehavior="submit"
      selectTextOnFocus
      onSubmitEditing={goOn}
      {...field}
    />
  );
}
