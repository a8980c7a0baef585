import { MAX_ZONES } from '../schemas';
import { CENT, daysBetween, divideRounded, type Day, type Fixed } from '../values';
import { daysInSpans, joinSpans, overlaps, spanDays, type Span } from './period';
import { indexRange, spanOf, type Counting, type Interval, type Track } from './track';

/** Something that adds up over intervals, in whole multiples of `step`. */
export interface Column {
  step: Fixed;
  of: (interval: Interval, index: number) => Fixed;
}

export const COST: Column = { step: CENT, of: ({ amount }) => amount ?? 0n };
export const ZONE_USE: readonly Column[] = Array.from({ length: MAX_ZONES }, (_, zone) => ({
  step: 1n,
  of: ({ consumption }) => consumption[zone] ?? 0n,
}));

/** A point on a track: after `index` whole intervals and `elapsed` of the next one's `days`. */
interface Position {
  index: number;
  elapsed: number;
  days: number;
}

/** The part of a track that counts in a span. Any total over it is the difference of two running totals. */
export interface Slice {
  track: Track;
  start: Position;
  end: Position;
  /** The days of use that are behind it, and how many they are. */
  spans: Span[];
  days: number;
  /** It takes a share of an interval much longer than itself. */
  estimated: boolean;
}

const ESTIMATED_ABOVE = 1.5;

const between = (index: number): Position => ({ index, elapsed: 0, days: 0 });

const inside = (index: number, { from, to }: Span, day: Day): Position => ({
  index,
  elapsed: daysBetween(from, day),
  days: daysBetween(from, to),
});

/** None where the track has no data, which is not the same as no use. */
export function sliceOf(track: Track, span: Span, counting: Counting): Slice | null {
  const { cover, intervals, unbroken } = track;
  if (!cover || span.from >= span.to || span.to <= cover.days.from || span.from > cover.days.to) return null;
  const [first, after] = indexRange(track, span, counting);
  if (first >= after) return null;

  const head = spanOf(intervals[first] as Interval);
  const tail = spanOf(intervals[after - 1] as Interval);
  const spread = counting === 'days';
  const start = spread && head.from < span.from ? inside(first, head, span.from) : between(first);
  const end = spread && tail.to > span.to ? inside(after - 1, tail, span.to) : between(after);
  const used = unbroken ? [{ from: head.from, to: tail.to }] : joinSpans(intervals.slice(first, after).map(spanOf));
  const spans = spread ? overlaps(used, [span]) : used;
  const longest = Math.max(start.days, end.days);
  const estimated = longest > 0 && longest > spanDays(span) * ESTIMATED_ABOVE;
  return { track, start, end, spans, days: daysInSpans(spans), estimated };
}

function runningTotals({ intervals, running }: Track, column: Column): Fixed[] {
  let totals = running.get(column);
  if (!totals) {
    const { of } = column;
    let total = 0n;
    totals = [total];
    for (let index = 0; index < intervals.length; index++)
      totals[index + 1] = total += of(intervals[index] as Interval, index);
    running.set(column, totals);
  }
  return totals;
}

// The running total is rounded, never a share, so shares always add up to their whole.
function totalAt(totals: readonly Fixed[], step: Fixed, { index, elapsed, days }: Position): Fixed {
  const before = totals[index] as Fixed;
  if (elapsed === 0) return before;
  const whole = (totals[index + 1] as Fixed) - before;
  return before + divideRounded(whole * BigInt(elapsed), BigInt(days) * step) * step;
}

export function totalOf({ track, start, end }: Slice, column: Column): Fixed {
  const totals = runningTotals(track, column);
  return totalAt(totals, column.step, end) - totalAt(totals, column.step, start);
}

export const zoneTotals = (slice: Slice, columns: readonly Column[], zoneCount: number): Fixed[] =>
  columns.slice(0, zoneCount).map((column) => totalOf(slice, column));

export const perDay = (total: Fixed, days: number): Fixed => divideRounded(total, BigInt(days));
