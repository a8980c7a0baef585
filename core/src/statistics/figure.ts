import { traitsOf, type Ledger } from '../ledger';
import { addDays, addMonths, monthOf, monthsBetween, sum, yearOf, type Day, type Fixed, type Month } from '../values';
import { daysInSpans, enclose, joinSpans, monthPeriod, spanContains, spanDays, type Span } from './period';
import { perDay, sliceOf, totalOf } from './slice';
import { consumptionSubject, type Source, type Subject } from './subject';
import { BELIEVABLE_DAYS, tracksOf, type Counting } from './track';

export interface Figure {
  total: Fixed;
  /** One for each series of the subject. */
  parts: Fixed[];
  /** The total over the days that any of its meters covers. */
  perDay: Fixed;
  partial: boolean;
  estimated: boolean;
}

export interface Bucket {
  span: Span;
  /** None where there is no data. */
  figure: Figure | null;
}

/** Whether meters that count as one, with `days` of use in the span, leave some of it open. */
function leavesOpen(sources: readonly Source[], days: number, span: Span, counting: Counting): boolean {
  const latest = sources.at(-1) as Source;
  const from = sources[0]?.track.cover?.[counting].from;
  const to = latest.track.cover?.[counting].to;
  if (!from || !to) return false;
  if (days === 0) return !latest.ledger.meter.archived && !latest.ledger.meter.lastBillOn && to <= span.from;
  return counting === 'days' ? days < spanDays(span) : !spanContains({ from, to }, span);
}

export function figureOf({ series, successions }: Subject, span: Span, counting: Counting): Figure | null {
  const figure: Figure = { total: 0n, parts: series.map(() => 0n), perDay: 0n, partial: false, estimated: false };
  const used: Span[] = [];
  const paidAhead: Span[] = [];
  let longest = 0;
  for (const sources of successions) {
    let days = 0;
    for (const { ledger, track, columns } of sources) {
      const slice = sliceOf(track, span, counting);
      if (!slice) continue;
      for (const { column, series: index } of columns) {
        const part = totalOf(slice, column);
        figure.parts[index] = (figure.parts[index] as Fixed) + part;
        figure.total += part;
      }
      figure.estimated ||= slice.estimated;
      (counting === 'days' || traitsOf(ledger.meter).hasUse ? used : paidAhead).push(...slice.spans);
      days += slice.days;
    }
    figure.partial ||= leavesOpen(sources, days, span, counting);
    longest = Math.max(longest, days);
  }
  if (longest === 0) return null;
  // Two meters that are read on the 1st and the 25th still make one month's bills, not seven weeks'.
  // Nor does a service's bill for the coming month add days to a reading of the past one.
  const covered = used.length > 0 ? used : paidAhead;
  const days =
    covered.length === 1 ? longest : Math.max(longest, Math.min(daysInSpans(joinSpans(covered)), spanDays(span)));
  figure.perDay = perDay(figure.total, days);
  return figure;
}

/** The indexes of the series whose part of a figure is a real one, and no 0 that stands for no data. */
export const seriesWithData = ({ sources }: Subject, span: Span, counting: Counting): Set<number> =>
  new Set(
    sources.flatMap(({ track, columns }) =>
      sliceOf(track, span, counting) ? columns.map(({ series }) => series) : [],
    ),
  );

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

/** An interval with a mistyped year at one end stands for the one day at its other end. */
function believableCover(ledger: Ledger): Span[] {
  const { measured, dated } = tracksOf(ledger);
  // The days for which a service is paid ahead have not come yet.
  const last = dated.intervals.at(-1);
  if (dated.cover && last?.cycleEnd) return [{ from: dated.cover.days.from, to: last.reading.takenOn }];
  if (dated === measured) return measured.cover ? [measured.cover.days] : [];
  const oneDay = measured.intervals
    .flatMap(({ previous, reading }) => [previous.takenOn, reading.takenOn])
    .find((day) => day >= BELIEVABLE_DAYS.from && day < BELIEVABLE_DAYS.to);
  return oneDay ? [dated.cover?.days ?? { from: addDays(oneDay, -1), to: oneDay }] : [];
}

export function dataExtent(ledgers: readonly Ledger[]): DataExtent | null {
  const span = enclose(ledgers.flatMap(believableCover));
  return span && { first: span.from, lastUsed: addDays(span.to, span.to > span.from ? -1 : 0), lastRead: span.to };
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
