import type { DatedRow } from '../csv/dated-rows';
import { grouped, median, successive } from '../csv/lists';
import { inTimeOrder } from '../csv/one-a-day';
import type { CsvRow } from '../csv/table';
import { isSound, type Ledger } from '../ledger';
import type { Reading } from '../schemas';
import {
  addDays,
  addMonths,
  AVERAGE_MONTH_DAYS,
  compareText,
  daysBetween,
  divideRounded,
  firstDayOf,
  monthOf,
  ONE,
  sum,
  toDecimal,
  toFixed,
  type Day,
  type Decimal,
  type Fixed,
} from '../values';
import { END, START } from './time-words';

/** What each zone used from the reading on `from` to the one on `to`. */
export interface UseSpan {
  from: Day;
  to: Day;
  use: Fixed[];
  row: CsvRow;
}

/** The starting values under which the use arrives at one of the meter's own readings. */
export interface StartOption {
  reading: Reading;
  start: Decimal[];
}

const DAYS_IN_WEEK = 7;
const MOST_OPTIONS = 5;

const isFirst = (day: Day): boolean => day.endsWith('-01');
const monthsFrom = (day: Day, months: number): Day => firstDayOf(addMonths(monthOf(day), months));

/** What stretch each date stands for: the file says so, or the spacing of the dates does. */
function boundsOf(days: readonly Day[], ends: readonly (Day | null | undefined)[], heading: string): [Day, Day][] {
  const lengths = days.map((day, index) => daysBetween(day, ends[index] ?? day));
  if (median(lengths) > 1) {
    // One supplier's period ends on the day before the next begins, another's on that very day.
    const gapsBetween = successive(days).map(([day, next], index) => daysBetween(ends[index] ?? day, next));
    const isInclusive = gapsBetween.length > 0 ? median(gapsBetween) > 0 : isFirst(addDays(ends[0] as Day, 1));
    return days.map((day, index) => [day, addDays(day, Math.max(1, (lengths[index] ?? 0) + Number(isInclusive)))]);
  }
  const gap = median(successive(days).map(([day, next]) => daysBetween(day, next)));
  const months = Math.max(1, Math.round(gap / AVERAGE_MONTH_DAYS));
  if (gap < DAYS_IN_WEEK) return days.map((day) => [day, addDays(day, 1)]);
  if (days.every(isFirst) && !END.isIn(heading)) return days.map((day) => [day, monthsFrom(day, months)]);
  if (days.every((day) => isFirst(addDays(day, 1))))
    return days.map((day) => [monthsFrom(day, 1 - months), addDays(day, 1)]);
  if (START.isIn(heading)) return days.map((day, index) => [day, days[index + 1] ?? addDays(day, gap)]);
  // The date of a bill or of a visit comes after the use.
  return days.map((day, index) => [days[index - 1] ?? addDays(day, -gap), day]);
}

/** Adds rows of use up by the day, oldest first. `heading` is that of their dates. */
export function spansOf(rows: readonly DatedRow[], heading: string): UseSpan[] {
  // A half hour that ends at midnight belongs to the day before.
  const marksEnds = END.isIn(heading) && rows.some(({ seconds }) => seconds);
  const dayOf = ({ reading, seconds }: DatedRow): Day =>
    marksEnds && seconds === 0 ? addDays(reading.takenOn, -1) : reading.takenOn;
  const days = grouped(inTimeOrder(rows, dayOf), dayOf);
  const bounds = boundsOf(
    days.map(([first]) => dayOf(first)),
    days.map(([first]) => first.endsOn),
    heading,
  );
  return days
    .map((day, index): UseSpan => {
      const [from, to] = bounds[index] as [Day, Day];
      const use = day[0].reading.values.map((_, zone) =>
        sum(day.map(({ reading }) => toFixed(reading.values[zone] ?? '0'))),
      );
      return { from, to, use, row: day[0].row };
    })
    .sort((a, b) => compareText(a.to, b.to));
}

export const daysWithoutUse = (spans: readonly UseSpan[]): number =>
  successive(spans).reduce((days, [before, span]) => days + Math.max(0, daysBetween(before.to, span.from)), 0);

/** One reading before the first use, and one at the end of each stretch. */
export function addUp(spans: readonly UseSpan[], start: readonly Decimal[]): DatedRow[] {
  const [first] = spans;
  if (!first) return [];
  let totals = first.use.map((_, zone) => toFixed(start[zone] ?? '0'));
  const byDay = new Map<Day, DatedRow>();
  for (const { to, use, row } of [{ ...first, to: first.from, use: [] }, ...spans]) {
    totals = totals.map((total, zone) => total + (use[zone] ?? 0n));
    byDay.set(to, { reading: { takenOn: to, values: totals.map((total) => toDecimal(total)) }, row });
  }
  return [...byDay.values()];
}

/** Raises a start, to a round figure, where use below zero would take the counter under 0. */
export const withRoomToFall = (spans: readonly UseSpan[], start: readonly Decimal[]): Decimal[] =>
  start.map((value, zone) => {
    let total = 0n;
    const deepest = spans.reduce((most, { use }) => ((total -= use[zone] ?? 0n) > most ? total : most), 0n);
    return deepest > toFixed(value) ? String(10 ** String(deepest / ONE).length) : value;
  });

/** A stretch that a day cuts counts by its days before it. */
function useBefore(spans: readonly UseSpan[], day: Day, zone: number): Fixed {
  const shareOf = ({ from, to, use }: UseSpan): Fixed =>
    to <= day
      ? (use[zone] ?? 0n)
      : divideRounded((use[zone] ?? 0n) * BigInt(daysBetween(from, day)), BigInt(daysBetween(from, to)));
  return sum(spans.filter(({ from }) => from < day).map(shareOf));
}

/** The meter's readings from which the use can be counted: those inside its time first, then the nearest around it. */
export function startOptions(spans: readonly UseSpan[], ledger: Ledger | undefined): StartOption[] {
  const [from, to] = [spans[0]?.from, spans.at(-1)?.to];
  if (!ledger || !from || !to) return [];
  return ledger.entries
    .filter(isSound)
    .map(({ reading }) => ({
      reading,
      away: Math.max(0, daysBetween(reading.takenOn, from), daysBetween(to, reading.takenOn)),
    }))
    .sort((a, b) => a.away - b.away)
    .slice(0, MOST_OPTIONS)
    .flatMap(({ reading }) => {
      const start = reading.values.map((value, zone) => toFixed(value) - useBefore(spans, reading.takenOn, zone));
      return start.some((value) => value < 0n) ? [] : { reading, start: start.map((value) => toDecimal(value)) };
    });
}
