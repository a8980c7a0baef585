import { abs, ONE, PLACES, type Bucket, type Counting, type Fixed, type Subject } from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { shadesOf } from '@/components/charts/colors';
import { formatQuantity, formatRounded } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { definePreference } from '@/stores/preferences';
import { usePalette } from '@/theme/usePalette';
import { figureNotes, seriesName, spanName, subjectName } from '../text';
import { periodView } from './usePeriod';

const countingSchema = z.enum(['days', 'reading']);
export const costCounting = definePreference<Counting>('statistics-cost-counting', countingSchema, 'reading');
export const consumptionCounting = definePreference<Counting>(
  'statistics-consumption-counting',
  countingSchema,
  'days',
);

/** Days that the user chose are counted by days used, or a tenancy would get the bill of the reading that began it. */
export function useCounting({ quantity }: Subject): Counting {
  const view = periodView.useValue();
  const chosen = (quantity ? consumptionCounting : costCounting).useValue();
  return view === 'month' || view === 'year' ? chosen : 'days';
}

/** As fine as a meter counts. A share of an interval has more places, which mean nothing. */
const METER_PLACES = 3;

/** How a subject is counted, named, coloured and printed. */
export interface SubjectView {
  name: string;
  color: string;
  /** One for each zone of a consumption. */
  colors: string[];
  counting: Counting;
  /** Rounded to be read at a glance, with its unit. */
  format: (value: Fixed) => string;
  formatExact: (value: Fixed) => string;
  /** A bucket's figures in words, for a screen reader. */
  describe: (bucket: Bucket) => string;
}

export function useSubject(subject: Subject): SubjectView {
  const { quantity, series } = subject;
  const money = useMoney();
  const palette = usePalette();
  const color = quantity ? palette.utility[quantity.utility] : palette.link;
  const format = (value: Fixed): string => (quantity ? `${formatRounded(value)} ${quantity.unit}` : money(value));

  function describe({ span, figure }: Bucket): string {
    if (!figure) return `${spanName(span)}: ${t('statistics.noData')}`;
    const zones =
      quantity && series.length > 1
        ? series.map((one, index) => `${seriesName(one)} ${format(figure.parts[index] ?? 0n)}`)
        : [];
    return [`${spanName(span)}: ${format(figure.total)}`, ...zones, ...figureNotes(figure)].join(', ');
  }

  return {
    name: subjectName(subject),
    color,
    colors: quantity ? shadesOf(color, series.length, palette) : [color],
    counting: useCounting(subject),
    format,
    formatExact: (value) =>
      quantity
        ? `${formatQuantity(value, abs(value) < ONE / 100n ? PLACES : METER_PLACES)} ${quantity.unit}`
        : money(value),
    describe,
  };
}
