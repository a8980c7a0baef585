import { ONE, PLACES, toFloat, type Bucket, type Counting, type Fixed, type Subject } from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import type { Bar } from '@/components/charts/bar-layout';
import { formatQuantity } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { definePreference, type Preference } from '@/stores/preferences';
import { usePalette } from '@/theme/usePalette';
import { figureNotes, formatRounded, seriesName, spanName, subjectName } from '../text';

const countingSchema = z.enum(['days', 'reading']);
const costCounting = definePreference<Counting>('statistics-cost-counting', countingSchema, 'reading');
const consumptionCounting = definePreference<Counting>('statistics-consumption-counting', countingSchema, 'days');

export const countingOf = ({ quantity }: Subject): Preference<Counting> =>
  quantity ? consumptionCounting : costCounting;

/** As fine as a meter counts. A share of an interval has more places, which mean nothing. */
const METER_PLACES = 3;

/** How a subject is counted, named, coloured and printed. */
export interface SubjectView {
  name: string;
  color: string;
  counting: Counting;
  /** Rounded to be read at a glance, with its unit. */
  format: (value: Fixed) => string;
  formatExact: (value: Fixed) => string;
  /** A bucket's figures in words, for a screen reader. */
  describe: (bucket: Bucket) => string;
  /** With one colour the bar is the total, and with more it is stacked by series. */
  toBar: (bucket: Bucket, colors: readonly string[]) => Bar;
}

export function useSubject(subject: Subject): SubjectView {
  const { quantity, series } = subject;
  const money = useMoney();
  const palette = usePalette();
  const format = (value: Fixed): string => (quantity ? `${formatRounded(value)} ${quantity.unit}` : money(value));

  function describe({ span, figure }: Bucket): string {
    if (!figure) return `${spanName(span)}: ${t('statistics.noData')}`;
    const zones =
      quantity && series.length > 1
        ? series.map((one, index) => `${seriesName(one)} ${format(figure.parts[index] ?? 0n)}`)
        : [];
    return [`${spanName(span)}: ${format(figure.total)}`, ...zones, ...figureNotes(figure)].join(', ');
  }

  function toBar(bucket: Bucket, colors: readonly string[]): Bar {
    const { figure } = bucket;
    const values = figure && (colors.length > 1 ? figure.parts : [figure.total]);
    return {
      parts: values && colors.map((color, index) => ({ value: toFloat(values[index] ?? 0n), color })),
      estimated: figure?.estimated,
      partial: figure?.partial,
      label: describe(bucket),
    };
  }

  return {
    name: subjectName(subject),
    color: quantity ? palette.utility[quantity.utility] : palette.link,
    counting: countingOf(subject).useValue(),
    format,
    formatExact: (value) =>
      quantity ? `${formatQuantity(value, value < ONE / 100n ? PLACES : METER_PLACES)} ${quantity.unit}` : money(value),
    describe,
    toBar,
  };
}
