import { onceEachValue } from './once-each';

/** A calendar day, `YYYY-MM-DD`, the same in every time zone. Days sort as text. */
export type Day = string;

/** A calendar month, `YYYY-MM`. */
export type Month = string;

export const DAY_MS = 86_400_000;
export const AVERAGE_MONTH_DAYS = 365 / 12;

export const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

export const makeDay = (year: number, month: number, dayOfMonth: number): Day =>
  `${String(year).padStart(4, '0')}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;

/** Days since 1970-01-01. Parsing is slow, and a ledger asks for each reading's day several times. */
export const dayNumber = onceEachValue((day: Day): number => Date.parse(day) / DAY_MS);

export const dayFromNumber = (number: number): Day => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const addDays = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

const twoDigitsAt = (text: string, at: number): number =>
  (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;

export const yearOf = (dayOrMonth: Day | Month): number =>
  twoDigitsAt(dayOrMonth, 0) * 100 + twoDigitsAt(dayOrMonth, 2);

export const dayOfMonthOf = (day: Day): number => twoDigitsAt(day, 8);

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const firstDayOf = (month: Month): Day => `${month}-01`;

/** Months since January of year 0. */
export const monthNumber = onceEachValue(
  (dayOrMonth: Day | Month): number => yearOf(dayOrMonth) * 12 + twoDigitsAt(dayOrMonth, 5) - 1,
);

export const monthFromNumber = (number: number): Month =>
  monthOf(makeDay(Math.floor(number / 12), (number % 12) + 1, 1));

/** The `dayNumber` of the first day of the month with this `monthNumber`. */
export const firstDayNumber = onceEachValue((month: number): number => Date.UTC(1970, month - 1970 * 12) / DAY_MS);

export const addMonths = (month: Month, months: number): Month => monthFromNumber(monthNumber(month) + months);

/** How many times the month's name changes from one day to the other. */
export const monthsBetween = (from: Day | Month, to: Day | Month): number => monthNumber(to) - monthNumber(from);

export const daysInMonth = (month: Month): number => daysBetween(firstDayOf(month), firstDayOf(addMonths(month, 1)));

/** The same day of another month, or that month's last. */
export function monthsLater(day: Day, months: number): Day {
  const month = addMonths(monthOf(day), months);
  return addDays(firstDayOf(month), Math.min(dayOfMonthOf(day), daysInMonth(month)) - 1);
}

/** The day that the device's calendar shows at this moment. */
export const localDay = (moment: Date): Day => makeDay(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());

/** Noon, because some zones skip midnight when their clocks change. */
export function localNoon(day: Day): Date {
  // The constructor would take the year 26 for 1926.
  const noon = new Date(2000, 0, 1, 12);
  noon.setFullYear(yearOf(day), Number(day.slice(5, 7)) - 1, dayOfMonthOf(day));
  return noon;
}

export const EARLIEST_DAY: Day = '1970-01-01';
const MOST_YEARS_AHEAD = 30;

export const latestDayFrom = (today: Day): Day => makeDay(yearOf(today) + MOST_YEARS_AHEAD, 12, 31);

/** A day outside these bounds is a slip. Fields refuse it, and one that is stored already is pointed out. */
export const isDayInBounds = (day: Day, today: Day): boolean => day >= EARLIEST_DAY && day <= latestDayFrom(today);
