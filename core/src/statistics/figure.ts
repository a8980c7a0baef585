import type { Ledger } from '../ledger';
import { addDays, addMonths, monthOf, monthsBetween, sum, yearOf, type Day, type Fixed, type Month } from '../values';
import { enclose, monthPeriod, type Span } from './period';
import { perDay, sliceOf, totalOf } from './slice';
import { consumptionSubject, type Source, type Subject } from './subject';
import { tracksOf, type Counting } from './track';

export interface Figure {
  total: Fixed;
  /** One for each series of the subject. */
  parts: Fixed[];
  /** Each meter's total over the days behind it, added up. */
  perDay: Fixed;
  partial: boolean;
  estimated: boolean;
}

export interface Bucket {
  span: Span;
  /** None where there is no data. */
  figure: Figure | null;
}

const awaitsReading = ({ ledger, track }: Source, span: Span, counting: Counting): boolean =>
  !ledger.meter.archived && track.cover !== null && track.cover[counting].to <= span.from;

export function figureOf({ series, sources }: Subject, span: Span, counting: Counting): Figure | null {
  const figure: Figure = { total: 0n, parts: series.map(() => 0n), perDay: 0n, partial: false, estimated: false };
  let hasData = false;
  for (const source of sources) {
    const slice = sliceOf(source.track, span, counting);
    if (!slice) {
      figure.partial ||= awaitsReading(source, span, counting);
      continue;
    }
    let total = 0n;
    for (const { column, series: index } of source.columns) {
      const part = totalOf(slice, column);
      figure.parts[index] = (figure.parts[index] as Fixed) + part;
      total += part;
    }
    hasData = true;
    figure.total += total;
    figure.perDay += perDay(total, slice.days);
    figure.partial ||= slice.partial;
    figure.estimated ||= slice.estimated;
  }
  return hasData ? figure : null;
}

export const bucketsOf = (subject: Subject, spans: readonly Span[], counting: Counting): Bucket[] =>
  spans.map((span) => ({ span, figure: figureOf(subject, span, counting) }));

/** The buckets that can stand beside each other: the whole ones, or the partial ones while there are no others. */
export function comparableBuckets(buckets: readonly Bucket[]): (Bucket & { figure: Figure })[] {
  const filled = buckets.filter((bucket): bucket is Bucket & { figure: Figure } => bucket.figure !== null);
  const whole = filled.filter(({ figure }) => !figure.partial);
  return whole.length > 0 ? whole : filled;
}

export function averageOfBuckets(buckets: readonly Bucket[]): Fixed | null {
  const totals = comparableBuckets(buckets).map(({ figure }) => figure.total);
  return totals.length === 0 ? null : perDay(sum(totals), totals.length);
}

export interface DataExtent {
  /** The first and the last day of use. */
  first: Day;
  lastUsed: Day;
  lastRead: Day;
}

/** Newest first. */
export const yearsOf = ({ first, lastRead }: DataExtent): number[] =>
  Array.from({ length: yearOf(lastRead) - yearOf(first) + 1 }, (_, index) => yearOf(lastRead) - index);

export function dataExtent(ledgers: readonly Ledger[]): DataExtent | null {
  const span = enclose(ledgers.flatMap((ledger) => tracksOf(ledger).measured.cover?.days ?? []));
  return span && { first: span.from, lastUsed: addDays(span.to, -1), lastRead: span.to };
}

const monthsEndingWith = (last: Month, count: number): Span[] =>
  Array.from({ length: count }, (_, index) => monthPeriod(addMonths(last, index + 1 - count)));

/** Every month from a subject's first day of use to its last reading. */
export function monthlyFigures(subject: Subject, counting: Counting): Bucket[] {
  const extent = dataExtent(subject.sources.map(({ ledger }) => ledger));
  if (!extent) return [];
  const months = monthsEndingWith(monthOf(extent.lastRead), monthsBetween(extent.first, extent.lastRead) + 1);
  return bucketsOf(subject, months, counting);
}

/** A meter's consumption by days used in its last `count` months of use, oldest first. Empty before its second reading. */
export function recentMonthlyUse(ledger: Ledger, count: number): Bucket[] {
  const extent = dataExtent([ledger]);
  if (!extent) return [];
  return bucketsOf(consumptionSubject([ledger]), monthsEndingWith(monthOf(extent.lastUsed), count), 'days');
}
