import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { PINNED_TEXT } from '@/theme/useRoom';
import { Muted } from '../Text';
import type { ChoiceProps } from './Chips';

/** One choice among two to six short ones, side by side. */
export function Segmented<T>({ label, options, value, onChange, disabled, className }: ChoiceProps<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row rounded-3xl bg-default', disabled && 'opacity-50', className)}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 rounded-3xl p-0.75 active:opacity-60"
          >
            <View className={cn('grow items-center justify-center rounded-3xl p-1', selected && 'bg-segment')}>
              <Muted {...PINNED_TEXT} tone={selected ? 'normal' : 'muted'} className="text-center font-semibold">
                {option.label}
              </Muted>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
