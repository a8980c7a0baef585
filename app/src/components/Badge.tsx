import { Chip } from 'heroui-native/chip';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { usePalette } from '@/theme/usePalette';
import { NOT_PRESSABLE } from './not-pressable';

const COLORS = {
  muted: { chip: 'default', icon: 'muted' },
  link: { chip: 'accent', icon: 'link' },
  success: { chip: 'success', icon: 'successText' },
  warning: { chip: 'warning', icon: 'warningText' },
  danger: { chip: 'danger', icon: 'dangerText' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof COLORS;
  icon?: LucideIcon;
}

/** A word or two of status, such as "Paid". A tap on it goes to the row that it is in. */
export function Badge({ label, tone = 'muted', icon: Icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { chip, icon } = COLORS[tone];
  return (
    <Chip {...NOT_PRESSABLE} variant="soft" size="sm" color={chip} className="pointer-events-none max-w-full">
      {Icon && <Icon size={12} strokeWidth={2.5} color={palette[icon]} />}
      <Chip.Label className="shrink font-semibold tabular-nums">{label}</Chip.Label>
    </Chip>
  );
}
