import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Muted } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';

interface LinkButtonProps {
  label: string;
  /** The label, with what it acts on. */
  spoken?: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A quiet control at the foot of a card. */
export function LinkButton({ label, spoken, icon: Icon, onPress }: LinkButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={() => onPress()}
      className="min-h-11 max-w-full flex-row items-center gap-1.5 active:opacity-60"
    >
      <Icon size={15} color={usePalette().link} />
      <Muted tone="link" className="shrink font-medium">
        {label}
      </Muted>
    </Pressable>
  );
}
