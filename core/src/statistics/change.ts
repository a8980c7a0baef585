import { sum, type Fixed } from '../values';
import { enclose, overlap, shiftSpan, spanContains, type Period, type Span } from './period';
import { perDay, sliceOf, totalOf, type Slice } from './slice';
import type { Source, Subject } from './subject';
import type { Counting } from './track';

/** One meter over the days that it covers in both periods. */
export interface Pair {
  source: Source;
  span: Span;
  now: Slice;
  before: Slice;
}

export interface Comparison {
  /** The period that is compared with. */
  against: Period;
  /** The days of the later period that were compared. None when all of both periods is in the comparison. */
  limitedTo: Span | null;
  pairs: Pair[];
}

export interface Movement {
  now: Fixed;
  before: Fixed;
  /** 0.1 is 10% more. None when there was nothing before to measure against. */
  ratio: number | null;
}

export interface Trend extends Comparison {
  total: Movement;
  perDay: Movement;
}

function pairOf(source: Source, period: Period, monthsBack: number, counting: Counting): Pair | null {
  const { track } = source;
  const cover = track.cover?.[counting];
  const coveredNow = cover && overlap(period, cover);
  const coveredBefore = cover && overlap(shiftSpan(period, -monthsBack), cover);
  const span = coveredNow && coveredBefore && overlap(coveredNow, shiftSpan(coveredBefore, monthsBack));
  if (!span) return null;
  const now = sliceOf(track, span, counting);
  const before = sliceOf(track, shiftSpan(span, -monthsBack), counting);
  return now && before && { source, span, now, before };
}

/** Each meter is compared over the days that it covers in both periods, so a new meter is not a rise. */
export function comparisonOf(
  subject: Subject,
  period: Period,
  monthsBack: number,
  counting: Counting,
): Comparison | null {
  const against = { ...period, ...shiftSpan(period, -monthsBack) };
  const pairs: Pair[] = [];
  let whole = true;
  for (const source of subject.sources) {
    const pair = pairOf(source, period, monthsBack, counting);
    if (pair) pairs.push(pair);
    whole &&= pair
      ? spanContains(pair.span, period)
      : [period, against].every((span) => !sliceOf(source.track, span, counting));
  }
  if (pairs.length === 0) return null;
  return { against, limitedTo: whole ? null : enclose(pairs.map(({ span }) => span)), pairs };
}

/** Against the same span a year before, or against the month before while there is no such year. */
export const usualComparison = (subject: Subject, period: Period, counting: Counting): Comparison | null =>
  comparisonOf(subject, period, 12, counting) ??
  (period.kind === 'month' ? comparisonOf(subject, period, 1, counting) : null);

export const movement = (now: Fixed, before: Fixed): Movement => ({
  now,
  before,
  ratio: now === before ? 0 : before === 0n ? null : Number(now - before) / Number(before),
});

export function trendOf(comparison: Comparison): Trend {
  const side = (name: 'now' | 'before'): { total: Fixed; perDay: Fixed } => {
    const meters = comparison.pairs.map((pair) => {
      const total = sum(pair.source.columns.map(({ column }) => totalOf(pair[name], column)));
      return { total, perDay: perDay(total, pair[name].days) };
    });
    return { total: sum(meters.map(({ total }) => total)), perDay: sum(meters.map((meter) => meter.perDay)) };
  };
  const now = side('now');
  const before = side('before');
  return { ...comparison, total: movement(now.total, before.total), perDay: movement(now.perDay, before.perDay) };
}
