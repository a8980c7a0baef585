import {
  averageOfBuckets,
  bucketsOf,
  figureOf,
  partsOfPeriod,
  toFloat,
  type Period,
  type Span,
  type Subject,
} from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ChartKey, Swatch } from '@/components/charts/ChartKey';
import { shadesOf } from '@/components/charts/colors';
import { ColumnChart } from '@/components/charts/ColumnChart';
import type { TableData } from '@/components/charts/FigureTable';
import { UtilityIcon } from '@/components/TintedIcon';
import { usePalette } from '@/theme/usePalette';
import { useFigureSheet } from '../Figure.sheet';
import { useSubject } from '../hooks/useSubject';
import { dayName, DOT, figureNotes, formatRounded, formatShare, monthName, seriesName, shareOf } from '../text';
import { ChartOrTable } from './ChartOrTable';
import { FactRow } from './FactRow';
import { LeftOutNote } from './LeftOutNote';

const DAYS_BETWEEN_TICKS = 7;

/** One utility's consumption, stacked by zone: by month in a year, by day in a month. */
export function ConsumptionCard({ subject, period }: { subject: Subject; period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { name, color, counting, format, toBar } = useSubject(subject);
  const [sheet, open] = useFigureSheet();
  const { quantity, series } = subject;
  const total = figureOf(subject, period, counting);
  if (!total || !quantity) return null;

  const byMonth = period.kind === 'year';
  const step = byMonth ? 'month' : 'day';
  const buckets = bucketsOf(subject, partsOfPeriod(period), counting);
  const average = averageOfBuckets(buckets) ?? 0n;
  const colors = shadesOf(color, series.length, palette);
  const zones = series.length > 1 ? series.map(seriesName) : [];
  const subtitle = t(`statistics.consumption.by.${step}`, { unit: quantity.unit });
  const label = name + DOT + subtitle;

  const tickOf = (span: Span, index: number): string | undefined =>
    byMonth ? monthName(span, 'narrow') : index % DAYS_BETWEEN_TICKS === 0 ? String(index + 1) : undefined;
  const groups = buckets.map((bucket, index) => ({
    tick: tickOf(bucket.span, index),
    bars: [{ ...toBar(bucket, colors), onPress: () => open({ subject, span: bucket.span }) }],
  }));
  const table = (): TableData => ({
    columns: [t(`statistics.period.${step}`), ...zones, quantity.unit],
    rows: buckets.map(({ span, figure }) => ({
      name: byMonth ? monthName(span, 'short') : dayName(span.from),
      note: figureNotes(figure).join(DOT),
      cells: figure
        ? [...figure.parts.slice(0, zones.length), figure.total].map(formatRounded)
        : [...zones.map(() => '–'), t('statistics.noData')],
      onPress: () => open({ subject, span }),
    })),
  });
  const chart = (
    <View className="gap-2">
      <ColumnChart label={label} groups={groups} average={toFloat(average)} />
      <ChartKey
        bars={groups.flatMap(({ bars }) => bars)}
        line={t('statistics.consumption.average', { value: format(average) })}
      />
    </View>
  );

  return (
    <Card title={name} subtitle={subtitle} accessory={<UtilityIcon utility={quantity.utility} />}>
      <ChartOrTable label={label} subject={subject} chart={chart} table={table}>
        <View className="gap-1.5">
          {total.parts.map((part, index) => (
            <FactRow
              key={index}
              leading={<Swatch color={colors[index] ?? color} />}
              name={zones[index] ?? t('statistics.total')}
              value={format(part)}
              aside={zones.length > 0 ? formatShare(shareOf(part, total.total)) : undefined}
            />
          ))}
        </View>
        <LeftOutNote subject={subject} span={period} />
      </ChartOrTable>
      {sheet}
    </Card>
  );
}
