import { figureOf, type Span, type Subject } from '@meters/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Swatch } from '@/components/charts/ChartKey';
import { earlierColor } from '@/components/charts/colors';
import { Muted, Strong } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';
import { useSubject } from '../hooks/useSubject';
import { DOT, spanName } from '../text';

interface PeriodTotalProps {
  subject: Subject;
  span: Span;
  isEarlier: boolean;
  /** Set where a tap chooses another year. */
  choiceLabel?: string;
  onPress: () => void;
}

/** One side of a chart with two bars a month: its colour, its name and its total. */
export function PeriodTotal({ subject, span, isEarlier, choiceLabel, onPress }: PeriodTotalProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { color, counting, format } = useSubject(subject);
  const figure = figureOf(subject, span, counting);
  const period = spanName(span);
  const total = figure ? format(figure.total) : t('statistics.noData');
  const partial = figure?.partial && t('statistics.partial');
  return (
    <Pressable
      role="button"
      aria-label={[t('statistics.years.total', { period, total }), partial, choiceLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-w-[45%] max-w-full grow rounded-2xl bg-fill px-3 py-2 active:opacity-60"
    >
      <View className="flex-row items-center gap-1.5">
        <Swatch color={isEarlier ? earlierColor(palette) : color} />
        <Muted className="shrink font-medium">{partial ? period + DOT + partial : period}</Muted>
        {choiceLabel ? <ChevronDown size={14} color={palette.muted} /> : null}
      </View>
      <Strong>{total}</Strong>
    </Pressable>
  );
}
