import {
  addDays,
  addMonths,
  daysBetween,
  daysInMonth,
  firstDayOf,
  makeDay,
  monthOf,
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
  kind: PeriodKind;
}

const MONTHS_IN: Record<PeriodKind, number> = { month: 1, year: 12 };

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

export const stepPeriod = ({ kind, from }: Period, steps: number): Period =>
  periodAround(kind, shiftDay(from, steps * MONTHS_IN[kind]));

export const monthsOfYear = (year: number): Period[] =>
  Array.from({ length: 12 }, (_, index) => monthPeriod(monthOf(makeDay(year, index + 1, 1))));

/** The months of a year, or the days of a month. */
export function partsOfPeriod(period: Period): Span[] {
  if (period.kind === 'year') return monthsOfYear(yearOf(period.from));
  return Array.from({ length: spanDays(period) }, (_, index) => ({
    from: addDays(period.from, index),
    to: addDays(period.from, index + 1),
  }));
}

export const spanDays = ({ from, to }: Span): number => daysBetween(from, to);

export const lastDayOfSpan = ({ to }: Span): Day => addDays(to, -1);

export const spanContains = (outer: Span, inner: Span): boolean => outer.from <= inner.from && inner.to <= outer.to;

export function overlap(a: Span, b: Span): Span | null {
  const from = a.from > b.from ? a.from : b.from;
  const to = a.to < b.to ? a.to : b.to;
  return from < to ? { from, to } : null;
}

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
