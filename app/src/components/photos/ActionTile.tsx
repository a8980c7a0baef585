import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { Muted } from '../Text';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  danger?: boolean;
  onPress: () => void;
}

/** A button with its icon over its label, so that three fit side by side on a small phone. */
export function ActionTile({ icon: Icon, label, danger, onPress }: ActionTileProps): ReactElement {
  const { foreground, dangerText } = usePalette();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-16 flex-1 items-center justify-center gap-1 rounded-2xl bg-default p-1 active:opacity-60"
    >
      <Icon size={20} color={danger ? dangerText : foreground} />
      <Muted
        tone={danger ? 'danger' : 'normal'}
        maxFontSizeMultiplier={1.3}
        className="select-none text-center text-[13px] font-semibold"
      >
        {label}
      </Muted>
    </Pressable>
  );
}
