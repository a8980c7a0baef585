import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { Muted } from './Text';

const STYLES = {
  muted: { background: 'bg-fill', color: 'muted' },
  link: { background: 'bg-accent/10', color: 'link' },
  success: { background: 'bg-success/15', color: 'successText' },
  warning: { background: 'bg-warning/15', color: 'warningText' },
  danger: { background: 'bg-danger/10', color: 'dangerText' },
} as const;

/** A word or two of status, such as "Paid". */
export function Badge({
  label,
  tone = 'muted',
  icon: Icon,
}: {
  label: string;
  tone?: keyof typeof STYLES;
  icon?: LucideIcon;
}): ReactElement {
  const { background, color } = STYLES[tone];
  const palette = usePalette();
  return (
    <View className={cn('max-w-full flex-row items-center gap-1 self-start rounded-xl px-2 py-0.5', background)}>
      {Icon && <Icon size={12} strokeWidth={2.5} color={palette[color]} />}
      <Muted tone={tone} className="shrink text-xs font-semibold">
        {label}
      </Muted>
    </View>
  );
}
