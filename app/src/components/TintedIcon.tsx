import type { Utility } from '@meters/core';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Heater from 'lucide-react-native/icons/heater';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/usePalette';

export const UTILITY_ICONS: Record<Utility, LucideIcon> = {
  electricity: Zap,
  'cold-water': Droplet,
  'hot-water': ShowerHead,
  gas: Flame,
  heating: Heater,
  other: Gauge,
};

interface TintedIconProps {
  icon: LucideIcon;
  color?: string;
  size?: number;
  className?: string;
}

/** An icon in a tinted square. It decorates: the words beside it carry the meaning. */
export function TintedIcon({ icon: Icon, color, size = 40, className }: TintedIconProps): ReactElement {
  const { link } = usePalette();
  const tint = color ?? link;
  return (
    <View
      aria-hidden
      className={cn('items-center justify-center rounded-xl', className)}
      style={{ width: size, height: size, backgroundColor: `${tint}22` }}
    >
      <Icon size={size / 2} color={tint} />
    </View>
  );
}

export function UtilityIcon({ utility, size }: { utility: Utility; size?: number }): ReactElement {
  return <TintedIcon icon={UTILITY_ICONS[utility]} color={usePalette().utility[utility]} size={size} />;
}
