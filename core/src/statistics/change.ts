import { traitsOf } from '../ledger';
import { abs, divideRounded, sum, type Fixed } from '../values';
import { daysInSpans, enclose, joinSpans, overlaps, shiftSpan, spanDays, type Period, type Span } from './period';
import { perDay, sliceOf, totalOf, type Slice } from './slice';
import type { Source, Subject } from './subject';
import { tracksOf, type Counting } from './track';

/** One period's share of the days that both cover. */
export interface Side {
  parts: { source: Source; slice: Slice }[];
  days: number;
}

/** A meter, or several that follow each other, over the days that it covers in both periods. */
export interface Pair {
  sources: readonly Source[];
  /** Those days, in the later period. */
  spans: Span[];
  now: Side;
  before: Side;
  /** It covers no other day in either period. */
  isWhole: boolean;
}

export interface Comparison {
  subject: Subject;
  counting: Counting;
  period: Period;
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

/** The days of use behind each meter's figure for a period. */
const coverageOf = (
  sources: readonly Source[],
  period: Span,
  counting: Counting,
): { source: Source; spans: Span[] }[] =>
  sources.flatMap((source) => {
    const slice = sliceOf(source.track, period, counting);
    const dated = tracksOf(source.ledger).dated.cover?.days;
    return slice ? { source, spans: overlaps(slice.spans, dated ? [dated] : []) } : [];
  });

function sideOf(coverage: ReturnType<typeof coverageOf>, wanted: readonly Span[]): Side & { spans: Span[] } {
  const parts = coverage.flatMap(({ source, spans }) =>
    overlaps(spans, wanted).map((span) => ({ source, slice: sliceOf(source.track, span, 'days') as Slice })),
  );
  const spans = joinSpans(parts.flatMap(({ slice }) => slice.spans));
  return { parts, spans, days: daysInSpans(spans) };
}

function pairOf(sources: readonly Source[], period: Span, monthsBack: number, counting: Counting): Pair | null {
  const against = shiftSpan(period, -monthsBack);
  const earlier = coverageOf(sources, against, counting);
  const shifted = joinSpans(earlier.flatMap(({ spans }) => spans)).map((span) => shiftSpan(span, monthsBack));
  const now = sideOf(coverageOf(sources, period, counting), shifted);
  const before = sideOf(
    earlier,
    now.spans.map((span) => shiftSpan(span, -monthsBack)),
  );
  if (now.days === 0 || before.days === 0) return null;
  const allDays = (span: Span): number =>
    daysInSpans(joinSpans(sources.flatMap(({ track }) => sliceOf(track, span, counting)?.spans ?? [])));
  return {
    sources,
    spans: now.spans,
    now,
    before,
    isWhole: now.days === allDays(period) && before.days === allDays(against),
  };
}

/** Each meter is compared over the days of use that it covers in both periods, so a new meter is not a rise. */
export function comparisonOf(
  subject: Subject,
  period: Period,
  monthsBack: number,
  counting: Counting,
): Comparison | null {
  const against = { ...period, ...shiftSpan(period, -monthsBack) };
  const pairs: Pair[] = [];
  let isWhole = true;
  for (const sources of subject.successions) {
    const pair = pairOf(sources, period, monthsBack, counting);
    if (pair) pairs.push(pair);
    isWhole &&= pair?.isWhole ?? [period, against].every((span) => coverageOf(sources, span, counting).length === 0);
  }
  if (pairs.length === 0) return null;
  const limitedTo = isWhole ? null : enclose(pairs.flatMap(({ spans }) => spans));
  return { subject, counting, period, against, limitedTo, pairs };
}

/** The fewest whole years, in months, that take a period back to days that are not its own. */
export const monthsToEarlierSeason = (period: Span): number => 12 * Math.ceil((spanDays(period) - 1) / 365.25 || 1);

const measuresUse = ({ ledger }: Source): boolean => traitsOf(ledger.meter).hasUse;

/** Services alone would say "no change" for a home whose meters cannot be compared yet. */
function tellingComparison(
  subject: Subject,
  period: Period,
  monthsBack: number,
  counting: Counting,
): Comparison | null {
  const comparison = comparisonOf(subject, period, monthsBack, counting);
  if (!comparison || comparison.pairs.some(({ sources }) => sources.some(measuresUse))) return comparison;
  return coverageOf(subject.sources.filter(measuresUse), period, counting).length > 0 ? null : comparison;
}

/** Against the same span a year before, or against the month before while there is no such year. */
export const usualComparison = (subject: Subject, period: Period, counting: Counting): Comparison | null =>
  tellingComparison(subject, period, monthsToEarlierSeason(period), counting) ??
  (period.kind === 'month' ? tellingComparison(subject, period, 1, counting) : null);

/** An earlier figure for as many days as the later one has, so that a leap day or a longer month is no rise. */
export const forLaterDays = ({ now, before }: Pair, value: Fixed): Fixed =>
  divideRounded(value * BigInt(now.days), BigInt(before.days));

const movement = (now: Fixed, before: Fixed): Movement => ({
  now,
  before,
  ratio: now === before ? 0 : before === 0n ? null : Number(now - before) / Number(abs(before)),
});

const totalOn = ({ parts }: Side): Fixed =>
  sum(parts.flatMap(({ source, slice }) => source.columns.map(({ column }) => totalOf(slice, column))));

export function trendOf(comparison: Comparison): Trend {
  const { pairs } = comparison;
  const now = sum(pairs.map((pair) => totalOn(pair.now)));
  const before = sum(pairs.map((pair) => forLaterDays(pair, totalOn(pair.before))));
  const days = Math.max(...pairs.map((pair) => pair.now.days));
  return { ...comparison, total: movement(now, before), perDay: movement(perDay(now, days), perDay(before, days)) };
}
