import { LinkButton as HeroLinkButton } from 'heroui-native/link-button';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { usePalette } from '@/theme/usePalette';
import { Muted } from './Text';

interface LinkButtonProps {
  label: string;
  /** The label, with what it acts on. */
  spoken?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A button that is only its words, at the foot of a card or a notice. */
export function LinkButton({ label, spoken, icon: Icon, onPress }: LinkButtonProps): ReactElement {
  const { link } = usePalette();
  return (
    <HeroLinkButton
      aria-label={spoken}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-start gap-1.5 rounded-none px-0 py-1.5"
    >
      {Icon && <Icon size={18} color={link} />}
      <Muted tone="link" className="shrink font-semibold">
        {label}
      </Muted>
    </HeroLinkButton>
  );
}
