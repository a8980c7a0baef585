import {
  bucketsOf,
  figureOf,
  monthsBetween,
  partsOfPeriod,
  shiftSpan,
  stepOfPeriod,
  type Period,
  type Span,
  type Subject,
} from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { blend, earlierColor } from '@/components/charts/colors';
import { usePalette } from '@/theme/usePalette';
import { useSubject } from '../hooks/useSubject';
import { DOT, spanName } from '../text';
import { SpanChart } from './SpanChart';

interface ChartProps {
  subject: Subject;
  period: Period;
}

/** A month and the twelve before it, the first of which is the same month a year earlier. */
export const monthsUpTo = (month: Span): Span[] => partsOfPeriod({ from: shiftSpan(month, -12).from, to: month.to });

/** A period by day, month or year. Consumption is stacked by zone. */
export function PeriodChart({ subject, period }: ChartProps): ReactElement {
  const { t } = useTranslation();
  const { name, colors, counting } = useSubject(subject);
  const step = stepOfPeriod(period);
  const places = bucketsOf(subject, partsOfPeriod(period), counting).map((bucket) => [{ ...bucket, colors }]);
  const label = t(`statistics.chart.by.${step}`, { name });
  return <SpanChart label={label} subject={subject} step={step} places={places} showsAverage />;
}

/** A month, picked out among those before it. */
export function MonthsChart({ subject, period }: ChartProps): ReactElement {
  const { t } = useTranslation();
  const { surface } = usePalette();
  const { name, color, counting } = useSubject(subject);
  const faded = figureOf(subject, period, counting) ? blend(color, surface, 0.55) : color;
  const places = bucketsOf(subject, monthsUpTo(period), counting).map((bucket) => [
    { ...bucket, colors: [bucket.span.from === period.from ? color : faded] },
  ]);
  const label = t('statistics.chart.by.month', { name });
  return <SpanChart label={label} subject={subject} step="month" places={places} showsAverage />;
}

/** Two bars a month: an earlier period's, and this one's. */
export function PairedChart({ subject, period, earlier }: ChartProps & { earlier: Span }): ReactElement {
  const { t } = useTranslation();
  const grey = earlierColor(usePalette());
  const { name, color, counting } = useSubject(subject);
  const monthsBack = monthsBetween(earlier.from, period.from);
  const places = partsOfPeriod(period).map((part) =>
    bucketsOf(subject, [shiftSpan(part, -monthsBack), part], counting).map((bucket, side) => ({
      ...bucket,
      colors: [side === 0 ? grey : color],
    })),
  );
  const sides = [earlier, period].map((span) => spanName(span, 'short'));
  const label = t('statistics.years.title') + DOT + name;
  return <SpanChart label={label} subject={subject} step={stepOfPeriod(period)} places={places} sides={sides} />;
}
