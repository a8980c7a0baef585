import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, Text } from 'react-native';
import { ON_ACCENT } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { PINNED_TEXT, useRoom } from '@/theme/useRoom';

export type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger' | 'danger-soft';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Where the label alone does not say what the button acts on. */
  accessibilityLabel?: string;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessibilityLabel,
  disabled,
  busy,
  className,
}: ButtonProps): ReactElement {
  const { foreground, link, dangerText } = usePalette();
  const { isNarrow } = useRoom();
  const color = {
    primary: ON_ACCENT,
    danger: ON_ACCENT,
    secondary: foreground,
    ghost: link,
    'danger-soft': dangerText,
  }[variant];
  return (
    <HeroButton
      variant={variant}
      onPress={() => onPress()}
      isDisabled={disabled || busy}
      accessibilityLabel={accessibilityLabel ?? label}
      className={cn('h-auto min-h-12 py-2', isNarrow && 'gap-1.5 px-2.5', className)}
    >
      {busy ? <ActivityIndicator color={color} aria-hidden /> : Icon && <Icon size={20} color={color} />}
      <Text {...PINNED_TEXT} className="min-w-0 shrink text-center text-base font-semibold" style={{ color }}>
        {label}
      </Text>
    </HeroButton>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ icon: Icon, label, onPress, color, disabled, className }: IconButtonProps): ReactElement {
  const { foreground } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(
        'size-11 items-center justify-center rounded-full bg-default active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon size={22} color={color ?? foreground} />
    </Pressable>
  );
}
