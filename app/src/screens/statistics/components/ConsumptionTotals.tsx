import { figureOf, trendOf, usualComparison, type Period, type Subject } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Figure, Muted, Strong } from '@/components/Text';
import { UtilityIcon } from '@/components/TintedIcon';
import { useFigureSheet } from '../Figure.sheet';
import { useSubject } from '../hooks/useSubject';
import { comparedDays, formatRounded } from '../text';
import { ChangeBadge } from './ChangeBadge';
import { CountingFooter } from './CountingFooter';

const DIGIT_WIDTH = 15;
const LEAST_DIGITS = 6;
const PADDING = 32;

function Tile({ subject, period, onPress }: { subject: Subject; period: Period; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { name, counting } = useSubject(subject);
  const figure = figureOf(subject, period, counting);
  const comparison = figure && usualComparison(subject, period, counting);
  const trend = comparison && trendOf(comparison);
  const total = figure ? formatRounded(figure.total) : '';
  // A figure too long for half the width takes a row of its own.
  const minWidth = Math.max(total.length, LEAST_DIGITS) * DIGIT_WIDTH * Math.min(fontScale, 1.4) + PADDING;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="grow basis-2/5 gap-1.5 rounded-3xl bg-surface p-4 active:opacity-60"
      style={{ minWidth }}
    >
      <View className="flex-row items-center gap-2">
        {subject.quantity && <UtilityIcon utility={subject.quantity.utility} size={28} />}
        <Strong className="flex-1 text-sm">{name}</Strong>
      </View>
      {figure ? (
        <>
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            <Figure className="text-2xl">{total}</Figure>
            <Muted>{subject.quantity?.unit}</Muted>
          </View>
          {trend && <ChangeBadge movement={trend.total} against={trend.against} />}
          {trend?.limitedTo ? (
            <Muted className="text-xs">{comparedDays(trend)}</Muted>
          ) : (
            figure.partial && <Badge label={t('statistics.partial')} />
          )}
          <View className="mt-auto flex-row flex-wrap items-center justify-between gap-x-1.5 pt-1">
            <Muted className="text-xs">{t('statistics.perDay', { value: formatRounded(figure.perDay) })}</Muted>
            {trend && <ChangeBadge movement={trend.perDay} against={trend.against} brief />}
          </View>
        </>
      ) : (
        <Muted>{t('statistics.noData')}</Muted>
      )}
    </Pressable>
  );
}

export function ConsumptionTotals({
  subjects,
  period,
}: {
  subjects: readonly Subject[];
  period: Period;
}): ReactElement {
  const [sheet, open] = useFigureSheet();
  return (
    <View>
      <View className="flex-row flex-wrap gap-4">
        {subjects.map((subject) => (
          <Tile key={subject.key} subject={subject} period={period} onPress={() => open({ subject, span: period })} />
        ))}
      </View>
      {subjects[0] && <CountingFooter subject={subjects[0]} className="-mb-4 mt-0 px-4" />}
      {sheet}
    </View>
  );
}
