import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { Muted } from '../Text';
import { blend } from './colors';

export interface HeatCell {
  /** From 0 for the lowest to 1 for the highest. None where there is no data. */
  heat: number | null;
  partial?: boolean;
  icon?: LucideIcon;
  label: string;
  onPress: () => void;
}

interface HeatMapProps {
  label: string;
  color: string;
  ticks: readonly string[];
  rows: readonly { name: string; total: string; cells: HeatCell[] }[];
}

const FAINTEST = 0.86;

export function HeatMap({ label, color, ticks, rows }: HeatMapProps): ReactElement {
  const { surface, foreground } = usePalette();
  const styleOf = (heat: number, partial?: boolean): ViewStyle => ({
    backgroundColor: blend(color, surface, FAINTEST * (1 - heat)),
    ...(partial && { borderWidth: 1, borderStyle: 'dashed', borderColor: foreground }),
  });
  return (
    <View role="group" aria-label={label} className="gap-2.5">
      {rows.map(({ name, total, cells }) => (
        <View key={name} className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Muted className="font-medium">{name}</Muted>
            <Muted tone="normal" className="font-semibold">
              {total}
            </Muted>
          </View>
          <View className="flex-row gap-0.75">
            {cells.map(({ heat, partial, icon: Icon, label: figures, onPress }, index) => (
              <Pressable
                key={index}
                role="button"
                aria-label={figures}
                onPress={onPress}
                hitSlop={{ top: 12, bottom: 4 }}
                className="h-7 flex-1 active:opacity-60"
              >
                <View
                  className="flex-1 items-center justify-center rounded-md"
                  style={heat === null ? undefined : styleOf(heat, partial)}
                >
                  {heat === null && <View className="size-0.75 rounded-full bg-muted/60" />}
                  {Icon && <Icon size={14} strokeWidth={3} color={(heat ?? 0) > 0.5 ? surface : foreground} />}
                </View>
              </Pressable>
            ))}
          </View>
        </View>
      ))}
      <View aria-hidden className="-mt-1 flex-row gap-0.75">
        {ticks.map((tick, index) => (
          <Muted key={index} allowFontScaling={false} className="flex-1 text-center text-xs">
            {tick}
          </Muted>
        ))}
      </View>
    </View>
  );
}
