import { spanDays, stepPeriod } from '@meters/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { useLiveRegion } from '@/components/feedback/announce';
import { Segmented } from '@/components/fields/Segmented';
import { Strong } from '@/components/Text';
import { WIDE_COLUMN } from '@/layouts/column';
import { usePalette } from '@/theme/usePalette';
import { PINNED_TEXT } from '@/theme/useRoom';
import { periodView, type PeriodChoice, type PeriodView } from '../hooks/usePeriod';
import { PeriodSheet } from '../Period.sheet';
import { spanName } from '../text';

const KINDS = ['month', 'year'] as const;
const ROOMY_WIDTH = 360;

/** Stays above the cards, so that the period can be stepped with any chart in view. */
export function PeriodBar(choice: PeriodChoice): ReactElement {
  const { view, period, extent, show } = choice;
  const { t } = useTranslation();
  const { muted } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const [choosing, setChoosing] = useState(false);
  useLiveRegion(spanName(period));
  const { kind } = period;
  const roomy = width >= ROOMY_WIDTH;
  return (
    <View className="flex-row flex-wrap gap-2" style={[WIDE_COLUMN, { paddingTop: 12, paddingBottom: 8 }]}>
      <View className="grow flex-row items-center rounded-3xl bg-surface">
        <IconButton
          icon={ChevronLeft}
          className="bg-transparent"
          label={t(`statistics.period.previous.${kind}`)}
          disabled={period.from <= extent.first}
          onPress={() => show(stepPeriod(period, -1))}
        />
        <Pressable
          role="button"
          aria-label={`${t(`statistics.period.choose.${kind}`)}: ${spanName(period)}`}
          onPress={() => setChoosing(true)}
          className="-mx-2 min-h-11 grow flex-row items-center justify-center gap-1 active:opacity-60"
        >
          <Strong {...PINNED_TEXT} aria-live="polite" className={roomy ? '' : 'text-sm'}>
            {view === 'month' || view === 'year'
              ? spanName(period, 'short')
              : t(`statistics.period.short.${view}`, { count: spanDays(period) })}
          </Strong>
          {roomy && <ChevronDown size={14} color={muted} />}
        </Pressable>
        <IconButton
          icon={ChevronRight}
          className="bg-transparent"
          label={t(`statistics.period.next.${kind}`)}
          disabled={period.to > extent.lastRead}
          onPress={() => show(stepPeriod(period, 1))}
        />
      </View>
      <View style={{ width: 136 * Math.min(fontScale, PINNED_TEXT.maxFontSizeMultiplier) }}>
        <Segmented<PeriodView>
          label={t('statistics.period.label')}
          options={KINDS.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
          value={view}
          onChange={periodView.remember}
        />
      </View>
      <PeriodSheet {...choice} open={choosing} onClose={() => setChoosing(false)} />
    </View>
  );
}
