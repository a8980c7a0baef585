import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Caption, Figure } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { fittingSize, PAGE_AND_CARD_PADDING } from '@/components/TotalFigure';

export interface SummaryFigure {
  icon: LucideIcon;
  /** None where there is no data, which is not zero. */
  value: string | null;
  caption: string;
  onPress: () => void;
}

const ICON_AND_GAP = 48;
const FONT_SIZE = { usual: 22, least: 15 };

/** An amount must never wrap or be cut. The figures shrink to fit side by side, and below a readable size they stack. */
export function SummaryFigures({ figures }: { figures: readonly SummaryFigure[] }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(...figures.map(({ value }) => value?.length ?? 1));
  const fitting = (room: number): number => Math.min(FONT_SIZE.usual * fontScale, fittingSize(longest, room));
  const sideBySide = fitting((width - PAGE_AND_CARD_PADDING) / figures.length);
  const stacks = sideBySide < FONT_SIZE.least * fontScale;
  const fontSize = stacks ? fitting(width - PAGE_AND_CARD_PADDING - ICON_AND_GAP) : sideBySide;
  return (
    <View className={stacks ? 'gap-3' : 'flex-row'}>
      {figures.map(({ icon, value, caption, onPress }, index) => (
        <Pressable
          key={caption}
          role="button"
          aria-label={`${caption}: ${value ?? t('home.noAmount')}`}
          onPress={onPress}
          className={cn(
            'items-center border-separator active:opacity-60',
            stacks ? 'flex-row gap-3' : ['flex-1 gap-1', index > 0 && 'border-l'],
          )}
        >
          <TintedIcon icon={icon} size={36} className="rounded-full" />
          <View className={stacks ? 'flex-1' : 'max-w-full items-center'}>
            <Figure
              tone={value === null ? 'muted' : 'normal'}
              allowFontScaling={false}
              style={{ fontSize, lineHeight: Math.max(30, fontSize * 1.3) }}
            >
              {value ?? '—'}
            </Figure>
            <Caption
              maxFontSizeMultiplier={stacks ? undefined : 1.3}
              className={stacks ? '' : 'text-center tracking-normal'}
            >
              {caption}
            </Caption>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
