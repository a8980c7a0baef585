import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, type ChoiceProps } from '@/components/fields/Chips';
import { Field } from '@/components/fields/Field';

type SomeOfProps = Pick<ChoiceProps<number>, 'label' | 'options'> & {
  value: readonly number[] | null;
  onChange: (value: number[] | null) => void;
};

/** One or more of several. No value means all of them, those added later included. */
export function SomeOfField({ label, options, value, onChange }: SomeOfProps): ReactElement {
  const all = options.map((option) => option.value);
  const isChosen = (option: number): boolean => value?.includes(option) ?? true;

  function toggle(toggled: number): void {
    const chosen = all.filter((option) => isChosen(option) !== (option === toggled));
    if (chosen.length > 0) onChange(chosen.length === all.length ? null : chosen);
  }

  return (
    <Field label={label}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            selected={isChosen(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
