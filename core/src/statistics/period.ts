import {
  addDays,
  addMonths,
  compareText,
  daysBetween,
  daysInMonth,
  firstDayOf,
  makeDay,
  monthOf,
  monthsBetween,
  yearOf,
  type Day,
  type Month,
} from '../values';

/** The days from `from` up to, not including, `to`. */
export interface Span {
  from: Day;
  to: Day;
}

export type PeriodKind = 'month' | 'year';

export interface Period extends Span {
  /** A range is any other run of days. */
  kind: PeriodKind | 'range';
}

export const monthPeriod = (month: Month): Period => ({
  kind: 'month',
  from: firstDayOf(month),
  to: firstDayOf(addMonths(month, 1)),
});

export const yearPeriod = (year: number): Period => ({
  kind: 'year',
  from: makeDay(year, 1, 1),
  to: makeDay(year + 1, 1, 1),
});

export const periodAround = (kind: PeriodKind, day: Day): Period =>
  kind === 'month' ? monthPeriod(monthOf(day)) : yearPeriod(yearOf(day));

export const rangePeriod = (first: Day, last: Day): Period => ({ kind: 'range', from: first, to: addDays(last, 1) });

/** The twelve months that hold `day` and start on the same date as `start`, in any year. */
export function twelveMonthsAround(start: Day, day: Day): Period {
  const months = 12 * (yearOf(day) - yearOf(start) - Number(day.slice(5) < start.slice(5)));
  return { kind: 'range', from: shiftDay(start, months), to: shiftDay(start, months + 12) };
}

/** The period of the same length that lies some steps before or after. */
export function stepPeriod(period: Period, steps: number): Period {
  const { from, to } = period;
  const months = monthsBetween(from, to);
  if (shiftDay(from, months) === to) return { ...period, ...shiftSpan(period, steps * months) };
  const days = steps * spanDays(period);
  return { ...period, from: addDays(from, days), to: addDays(to, days) };
}

export const monthsOfYear = (year: number): Period[] =>
  Array.from({ length: 12 }, (_, index) => monthPeriod(monthOf(makeDay(year, index + 1, 1))));

const MOST_DAY_PARTS = 45;
const MOST_MONTH_PARTS = 24;

/** What a chart of the period has one bar for. */
export const stepOfPeriod = (period: Span): 'day' | PeriodKind =>
  spanDays(period) <= MOST_DAY_PARTS ? 'day' : shiftDay(period.from, MOST_MONTH_PARTS) >= period.to ? 'month' : 'year';

/** A period's days, months or years, counted from its first day. The last may be short. */
export function partsOfPeriod(period: Span): Span[] {
  const step = stepOfPeriod(period);
  const parts: Span[] = [];
  for (let { from } = period; from < period.to;) {
    const count = parts.length + 1;
    const next = step === 'day' ? addDays(from, 1) : shiftDay(period.from, step === 'month' ? count : count * 12);
    parts.push({ from, to: (from = next < period.to ? next : period.to) });
  }
  return parts;
}

export const spanDays = ({ from, to }: Span): number => daysBetween(from, to);

export const lastDayOfSpan = ({ to }: Span): Day => addDays(to, -1);

export const spanContains = (outer: Span, inner: Span): boolean => outer.from <= inner.from && inner.to <= outer.to;

export function overlap(a: Span, b: Span): Span | null {
  const from = a.from > b.from ? a.from : b.from;
  const to = a.to < b.to ? a.to : b.to;
  return from < to ? { from, to } : null;
}

/** The days that are in both lists. */
export function overlaps(some: readonly Span[], others: readonly Span[]): Span[] {
  const shared: Span[] = [];
  for (const one of some) {
    for (const other of others) {
      const span = overlap(one, other);
      if (span) shared.push(span);
    }
  }
  return shared;
}

/** The same days, each once, in as few spans as can hold them. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { from, to } of [...spans].sort((a, b) => compareText(a.from, b.from))) {
    const last = joined.at(-1);
    if (!last || last.to < from) joined.push({ from, to });
    else if (last.to < to) last.to = to;
  }
  return joined;
}

export const daysInSpans = (spans: readonly Span[]): number => spans.reduce((days, span) => days + spanDays(span), 0);

/** The shortest span that holds them all. */
export const enclose = (spans: readonly Span[]): Span | null =>
  spans.reduce<Span | null>(
    (all, { from, to }) => ({ from: all && all.from < from ? all.from : from, to: all && all.to > to ? all.to : to }),
    null,
  );

/** The same day of another month. A day that the month lacks becomes the first of the next, which still ends a span. */
function shiftDay(day: Day, months: number): Day {
  const month = addMonths(monthOf(day), months);
  const dayOfMonth = day.slice(8);
  const exists = dayOfMonth <= '28' || Number(dayOfMonth) <= daysInMonth(month);
  return exists ? `${month}-${dayOfMonth}` : firstDayOf(addMonths(month, 1));
}

export const shiftSpan = ({ from, to }: Span, months: number): Span => ({
  from: shiftDay(from, months),
  to: shiftDay(to, months),
});
