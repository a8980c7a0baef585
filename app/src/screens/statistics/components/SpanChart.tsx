import { averageOfBuckets, spanDays, toFloat, yearOf, type Bucket, type Span, type Subject } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartKey } from '@/components/charts/ChartKey';
import { ColumnChart } from '@/components/charts/ColumnChart';
import type { TableData } from '@/components/charts/FigureTable';
import { barOf } from '@/components/charts/SmallBars';
import { useFigureSheet } from '../Figure.sheet';
import { useSubject } from '../hooks/useSubject';
import { dayName, DOT, figureNotes, monthName, seriesName, spanName } from '../text';
import { ChartOrTable } from './ChartOrTable';

export interface ChartBar extends Bucket {
  /** One colour for the total, or one for each zone. */
  colors: readonly string[];
}

interface SpanChartProps {
  label: string;
  subject: Subject;
  step: 'day' | 'month' | 'year';
  /** For each place on the axis, one bar or two side by side. */
  places: readonly (readonly ChartBar[])[];
  /** The names of two bars that stand side by side. */
  sides?: readonly string[];
  showsAverage?: boolean;
}

const DAYS_BETWEEN_TICKS = 7;
const MOST_YEAR_TICKS = 7;
const SHORTEST_MONTH = 28;

function tickOf(step: SpanChartProps['step'], span: Span, index: number, count: number): string | undefined {
  if (step === 'month') return monthName(span, 'narrow');
  if (step === 'day') return index % DAYS_BETWEEN_TICKS === 0 ? String(Number(span.from.slice(8))) : undefined;
  return index % Math.ceil(count / MOST_YEAR_TICKS) === 0 ? String(yearOf(span.from)) : undefined;
}

/** A subject's figures over time, as bars or as a table. A tap opens the readings behind one. */
export function SpanChart({ label, subject, step, places, sides, showsAverage }: SpanChartProps): ReactElement {
  const { t } = useTranslation();
  const { format, describe } = useSubject(subject);
  const [sheet, open] = useFigureSheet();
  const average = showsAverage ? averageOfBuckets(places.flat()) : null;
  const latestOf = (bars: readonly ChartBar[]): ChartBar => bars.at(-1) as ChartBar;
  const show = (bars: readonly ChartBar[], { span }: Bucket): void =>
    open({ subject, span, among: sides && bars.map((bar) => bar.span) });

  const groups = places.map((bars, index) => ({
    tick: tickOf(step, latestOf(bars).span, index, places.length),
    bars: bars.map((bar) => ({ ...barOf(bar, bar.colors), label: describe(bar), onPress: () => show(bars, bar) })),
  }));

  function table(): TableData {
    const zones = (places[0]?.[0]?.colors.length ?? 1) > 1 ? subject.series.map(seriesName) : [];
    const nameOf = (span: Span): string => {
      if (step === 'day') return dayName(span.from);
      const isMonth = step === 'month' && span.from.endsWith('-01') && spanDays(span) >= SHORTEST_MONTH;
      return sides && isMonth ? monthName(span, 'short') : spanName(span, 'short');
    };
    const cellsOf = ({ figure }: Bucket): string[] =>
      figure
        ? [...figure.parts.slice(0, zones.length), figure.total].map(format)
        : [...zones.map(() => '–'), t('statistics.noData')];
    return {
      columns: [t(`statistics.period.${step}`), ...(sides ?? [...zones, t('statistics.total')])],
      rows: places.map((bars) => ({
        name: nameOf(latestOf(bars).span),
        note: [...new Set(bars.flatMap(({ figure }) => figureNotes(figure)))].join(DOT),
        cells: bars.flatMap(cellsOf),
        onPress: () => show(bars, latestOf(bars)),
      })),
    };
  }

  return (
    <>
      <ChartOrTable
        label={label}
        chart={<ColumnChart label={label} groups={groups} average={toFloat(average ?? 0n)} />}
        chartKey={
          <ChartKey
            bars={groups.flatMap(({ bars }) => bars)}
            line={average ? t('statistics.chart.average', { value: format(average) }) : undefined}
          />
        }
        table={table}
      />
      {sheet}
    </>
  );
}
