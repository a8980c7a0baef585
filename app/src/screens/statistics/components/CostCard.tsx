import {
  figureOf,
  monthsToEarlierSeason,
  shiftSpan,
  stepOfPeriod,
  trendOf,
  usualComparison,
  type Period,
  type Subject,
} from '@meters/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Body, Caption, Muted } from '@/components/Text';
import { TotalFigure } from '@/components/TotalFigure';
import { useToday } from '@/lib/today';
import { useFigureSheet } from '../Figure.sheet';
import { costCounting, useSubject } from '../hooks/useSubject';
import { spanName } from '../text';
import { ChangeBadge } from './ChangeBadge';
import { LeftOutNote } from './LeftOutNote';
import { MonthsChart, monthsUpTo, PairedChart, PeriodChart } from './PeriodCharts';
import { PeriodTotal } from './PeriodTotal';
import { WhyRow } from './WhyRow';

interface CostCardProps {
  subject: Subject;
  period: Period;
}

/** Why a period has no cost, and what to do about it. */
function NoCost({ subject, period, isCurrent }: CostCardProps & { isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  if (figureOf(subject, period, 'days')) {
    const action = { label: t('statistics.totals.countByDays'), onPress: () => costCounting.remember('days') };
    return <Notice text={t('statistics.totals.readLater')} actions={[action]} />;
  }
  return <Body>{t(isCurrent ? 'statistics.totals.noCostYet' : 'statistics.totals.noCost')}</Body>;
}

/** The first thing on the page: the period's cost, its change, why, and a chart. */
export const CostCard = memo(function CostCard({ subject, period }: CostCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { counting, format } = useSubject(subject);
  const [sheet, open] = useFigureSheet();
  const figure = figureOf(subject, period, counting);
  const comparison = figure && usualComparison(subject, period, counting);
  const isCurrent = period.from <= today && today < period.to;
  const isSoFar = isCurrent && figure?.partial;

  const earlier = shiftSpan(period, -monthsToEarlierSeason(period));
  const isMonth = period.kind === 'month';
  const isPaired = stepOfPeriod(period) === 'month' && figureOf(subject, earlier, counting) !== null;
  const caption = (
    <Caption className="shrink">
      {t(isSoFar ? 'statistics.totals.costSoFar' : 'statistics.totals.costOf', { period: spanName(period) })}
    </Caption>
  );

  return (
    <Card className="gap-3">
      {figure ? (
        <Pressable role="button" onPress={() => open({ subject, span: period })} className="gap-1 active:opacity-60">
          <View className="flex-row items-center justify-between gap-2">
            {caption}
            {figure.partial && !isSoFar && <Badge label={t('statistics.partial')} />}
          </View>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <TotalFigure>{format(figure.total)}</TotalFigure>
            <Muted>{t('statistics.perDay', { value: format(figure.perDay) })}</Muted>
          </View>
          {comparison && <ChangeBadge trend={trendOf(comparison)} />}
        </Pressable>
      ) : (
        <>
          {caption}
          <NoCost subject={subject} period={period} isCurrent={isCurrent} />
        </>
      )}
      {comparison && <WhyRow comparison={comparison} />}
      {isMonth && monthsUpTo(period).some((month) => figureOf(subject, month, counting)) && (
        <MonthsChart subject={subject} period={period} />
      )}
      {!isMonth && !isPaired && figure && <PeriodChart subject={subject} period={period} />}
      {isPaired && (
        <>
          <PairedChart subject={subject} period={period} earlier={earlier} />
          <View className="flex-row flex-wrap gap-2">
            {[earlier, period].map((span) => (
              <PeriodTotal
                key={span.from}
                subject={subject}
                span={span}
                isEarlier={span === earlier}
                onPress={() => open({ subject, span })}
              />
            ))}
          </View>
        </>
      )}
      <LeftOutNote subject={subject} span={period} />
      {sheet}
    </Card>
  );
});
