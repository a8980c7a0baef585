import {
  billedConsumption,
  bucketsOf,
  costByMeter,
  figureOf,
  partsOfPeriod,
  sum,
  trendOf,
  usualComparison,
  type Figure as Total,
  type Period,
  type Subject,
} from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { KeyItem, Swatch } from '@/components/charts/ChartKey';
import { SmallBars } from '@/components/charts/SmallBars';
import { Figure, Muted, Strong } from '@/components/Text';
import { UtilityIcon } from '@/components/TintedIcon';
import { formatRounded } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { useSubject } from '../hooks/useSubject';
import { DOT, formatPart, seriesName, shareOf } from '../text';
import { CardLink } from './CardLink';
import { ChangeBadge } from './ChangeBadge';
import { FactRow } from './FactRow';
import { LeftOutNote } from './LeftOutNote';
import { MonthsChart, monthsUpTo, PeriodChart } from './PeriodCharts';

interface ConsumptionCardProps {
  subject: Subject;
  period: Period;
  /** With the whole chart, in place of a small one beside the figures. */
  isFull: boolean;
  /** Takes the place of the utility's name. */
  title?: string;
  onOpen: () => void;
}

function Figures({ subject, period, isFull, total }: ConsumptionCardProps & { total: Total }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { counting } = useSubject(subject);
  const comparison = usualComparison(subject, period, counting);
  const billed = billedConsumption(subject, period, counting);
  const feeding = subject.quantity?.isFeedIn ? subject.sources.map(({ ledger }) => ledger) : [];
  const earned = -sum(costByMeter(feeding, period, counting).map(({ feedIn }) => feedIn));
  const perDay = t('statistics.perDay', { value: formatRounded(total.perDay) });
  return (
    <View className="max-w-full gap-1">
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Figure className="text-2xl">{formatRounded(total.total)}</Figure>
        <Muted>{subject.quantity?.unit}</Muted>
      </View>
      {earned > 0n && <Strong tone="success">{t('statistics.consumption.earned', { amount: money(earned) })}</Strong>}
      {billed && (
        <Muted className="text-xs">
          {t('statistics.consumption.billed', { value: formatRounded(billed.quantity), unit: billed.unit })}
        </Muted>
      )}
      <Muted className="text-xs">{total.partial ? perDay + DOT + t('statistics.partial') : perDay}</Muted>
      {comparison && <ChangeBadge trend={trendOf(comparison)} brief={!isFull} />}
    </View>
  );
}

/** One utility's consumption, stacked by zone. */
export function ConsumptionCard(props: ConsumptionCardProps): ReactElement {
  const { subject, period, isFull, title, onOpen } = props;
  const { t } = useTranslation();
  const { name, color, colors, counting, format } = useSubject(subject);
  const { quantity, series } = subject;
  const total = figureOf(subject, period, counting);
  const isMonth = period.kind === 'month';
  const buckets = bucketsOf(subject, isMonth ? monthsUpTo(period) : partsOfPeriod(period), counting);
  const zones = (total && series.length > 1 ? series : []).map((one, index) => ({
    name: seriesName(one),
    swatch: <Swatch color={colors[index] ?? color} />,
    used: total?.parts[index] ?? 0n,
  }));

  return (
    <Card className="gap-3">
      <CardLink
        title={title ?? name}
        leading={quantity && <UtilityIcon utility={quantity.utility} size={32} />}
        onPress={onOpen}
      >
        <View className="flex-row flex-wrap items-end justify-between gap-x-2 gap-y-3">
          {total ? <Figures {...props} total={total} /> : <Muted>{t('statistics.consumption.unread')}</Muted>}
          {!isFull && (
            <View aria-hidden className="pointer-events-none">
              <SmallBars buckets={buckets} colors={colors} />
            </View>
          )}
        </View>
        {!isFull && zones.length > 0 && (
          <View className="flex-row flex-wrap gap-x-4 gap-y-1">
            {zones.map((zone, index) => (
              <KeyItem key={index} label={zone.name + DOT + format(zone.used)}>
                {zone.swatch}
              </KeyItem>
            ))}
          </View>
        )}
      </CardLink>
      {isFull && total && <PeriodChart subject={subject} period={period} />}
      {isFull && !total && buckets.some(({ figure }) => figure) && <MonthsChart subject={subject} period={period} />}
      {isFull && total && zones.length > 0 && (
        <View className="gap-1.5">
          {zones.map((zone, index) => (
            <FactRow
              key={index}
              leading={zone.swatch}
              name={zone.name}
              value={format(zone.used)}
              aside={zones.every(({ used }) => used >= 0n) ? formatPart(shareOf(zone.used, total.total)) : undefined}
            />
          ))}
        </View>
      )}
      <LeftOutNote subject={subject} span={period} />
    </Card>
  );
}
