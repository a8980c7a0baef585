import { figureOf, trendOf, usualComparison, type Period, type Subject } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Caption, Muted, Strong } from '@/components/Text';
import { TotalFigure } from '@/components/TotalFigure';
import { useFigureSheet } from '../Figure.sheet';
import { countingOf, useSubject } from '../hooks/useSubject';
import { comparedDays, spanName } from '../text';
import { ChangeBadge } from './ChangeBadge';
import { CountingFooter } from './CountingFooter';
import { LeftOutNote } from './LeftOutNote';

/** Why a period has no cost, and what to do about it. */
function NoCost({ subject, period }: { subject: Subject; period: Period }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unpriced = subject.sources.find(({ ledger, track }) => !track.cover && ledger.entries.length > 1);
  if (figureOf(subject, period, 'days')) {
    const action = { label: t('statistics.totals.countByDays'), onPress: () => countingOf(subject).remember('days') };
    return <Notice text={t('statistics.totals.readLater')} actions={[action]} />;
  }
  if (!unpriced) return <Muted>{t('statistics.totals.noCost')}</Muted>;
  return (
    <Notice
      text={t('statistics.totals.noTariff')}
      actions={[
        {
          label: t('common.setTariff'),
          onPress: () => navigation.navigate('TariffEditor', { meterId: unpriced.ledger.meter.id }),
        },
      ]}
    />
  );
}

export function CostTotalCard({ subject, period }: { subject: Subject; period: Period }): ReactElement {
  const { t } = useTranslation();
  const { counting, format } = useSubject(subject);
  const [sheet, open] = useFigureSheet();
  const figure = figureOf(subject, period, counting);
  const comparison = figure && usualComparison(subject, period, counting);
  const trend = comparison && trendOf(comparison);
  const caption = <Caption>{t('statistics.totals.costOf', { period: spanName(period) })}</Caption>;

  return (
    <Card>
      {figure ? (
        <Pressable role="button" onPress={() => open({ subject, span: period })} className="gap-1.5 active:opacity-60">
          <View className="flex-row items-center justify-between gap-2">
            {caption}
            {figure.partial && <Badge label={t('statistics.partial')} />}
          </View>
          <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-3">
            <View className="max-w-full gap-1.5">
              <TotalFigure>{format(figure.total)}</TotalFigure>
              {trend && <ChangeBadge movement={trend.total} against={trend.against} />}
            </View>
            <View className="max-w-full gap-2">
              <View>
                <Muted className="text-xs">{t('statistics.totals.dailyAverage')}</Muted>
                <Strong className="text-lg">{format(figure.perDay)}</Strong>
              </View>
              {trend && <ChangeBadge movement={trend.perDay} against={trend.against} brief />}
            </View>
          </View>
          {trend?.limitedTo && <Muted className="text-xs">{comparedDays(trend)}</Muted>}
        </Pressable>
      ) : (
        <>
          {caption}
          <NoCost subject={subject} period={period} />
        </>
      )}
      <LeftOutNote subject={subject} span={period} />
      <CountingFooter subject={subject} className="-mt-3" />
      {sheet}
    </Card>
  );
}
