import { Chip as HeroChip } from 'heroui-native/chip';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ON_ACCENT } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export interface Option<T> {
  value: T;
  label: string;
  icon?: LucideIcon;
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  disabled?: boolean;
  className?: string;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  role: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon: Icon, role, selected = false, disabled, onPress }: ChipProps): ReactElement {
  const { foreground } = usePalette();
  return (
    <HeroChip
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      color={selected ? 'accent' : 'default'}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(
        'min-h-11 min-w-11 max-w-full gap-1.5 self-auto rounded-3xl px-3.5 active:opacity-60',
        disabled && 'opacity-50',
      )}
    >
      {Icon && <Icon size={16} color={selected ? ON_ACCENT : foreground} />}
      <HeroChip.Label className="shrink">{label}</HeroChip.Label>
    </HeroChip>
  );
}

/** One choice among several that wrap onto more lines. */
export function Chips<T>({ label, options, value, onChange, disabled, className }: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={cn('flex-row flex-wrap gap-2', className)}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
