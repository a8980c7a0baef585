import { dayFromNumber, monthOf, makeDay, type Day, type Month } from '../values';
import { monthNamed } from './calendar-names';
import { bareValue } from './cell-text';
import { fullYear, parseDateCell, type DateCell } from './date-cell';
import { STORED_POINT } from './numbers';

const DAY_SECONDS = 86_400;
/** What a spreadsheet stores for 1 January 1970. */
const SERIAL_OF_1970 = 25_569;

const MONTH_FIRST = /^([^\d\s.,/'’-]+|\d\d?)[\s.,/'’-]*(?:de |of )?\b((?:19|20)?\d\d)(?:\s?[грr]\.?)?$/i;
const YEAR_FIRST = /^((?:19|20)\d\d)[\s./年년-]*([^\d\s.,/-]+|\d\d?)[.月월]?$/;
const BETWEEN_DATES = /\s+(?:[-–—]|to|bis|t\/m|tot|au|al)\s+|[–—]|-(?=\d\d?[./]\d\d?[./])/;
const SERIAL = new RegExp(`^[3-5]\\d{4}(?:[.,${STORED_POINT}]\\d+)?$`);
const UNIX_TIME = /^(1\d{9})(?:\.?\d{3}|\.\d+)?$/;

export const isYear = (cell: string): boolean => /^(?:19[7-9]|20[0-6])\d$/.test(cell);

/** A month with no day, such as `Jan-24`, `01/2024` or `2024-01`. */
export function parseMonthCell(cell: string): Month | null {
  const text = bareValue(cell);
  // Without this, the figures 10.24 and 20241 would be months.
  if (/^(?:\d\d?[.,\s]\d\d|\d\d?,\d{4}|\d{4}\.?\d)$/.test(text)) return null;
  const [monthFirst, yearFirst] = [MONTH_FIRST.exec(text), YEAR_FIRST.exec(text)];
  const [month, year] = monthFirst ? [monthFirst[1], monthFirst[2]] : [yearFirst?.[2], yearFirst?.[1]];
  if (!month || !year) return null;
  const number = /\d/.test(month) ? Number(month) : monthNamed(month);
  return number && number <= 12 ? monthOf(makeDay(fullYear(year), number, 1)) : null;
}

export const isDate = (cell: string): boolean => parseDateCell(cell) !== null;

export const endsOf = (cell: string): string[] => bareValue(cell).split(BETWEEN_DATES);

export const isPeriod = (cell: string): boolean =>
  BETWEEN_DATES.test(bareValue(cell)) && endsOf(cell).filter(isDate).length === 2;

/** For finding a file's layout, where 2024.11 and 202411 are likelier readings than months. */
export const isDateOrMonth = (cell: string): boolean =>
  isDate(cell) || isPeriod(cell) || (!/^\d{4}\.?\d\d$/.test(cell) && parseMonthCell(cell) !== null);

/** The day and the seconds into it of a moment, counted from 1970. */
function momentAt(seconds: number): { day: Day; seconds: number } {
  const days = Math.floor(seconds / DAY_SECONDS);
  return { day: dayFromNumber(days), seconds: seconds - days * DAY_SECONDS };
}

export const momentOfSerial = (serial: number): ReturnType<typeof momentAt> =>
  momentAt(Math.round((serial - SERIAL_OF_1970) * DAY_SECONDS));

/** A spreadsheet's count of days, such as 45366, or a logger's count of seconds. */
export function parseSerialCell(cell: string): DateCell | null {
  const text = bareValue(cell);
  const unixTime = UNIX_TIME.exec(text)?.[1];
  if (!unixTime && !SERIAL.test(text)) return null;
  const { day, seconds } = unixTime ? momentAt(Number(unixTime)) : momentOfSerial(Number(text.replace(/\D/, '.')));
  return { parts: [day.slice(0, 4), day.slice(5, 7), day.slice(8)], order: 'ymd', dotted: false, seconds };
}

export type DateColumn = { dates: (DateCell | null)[] } | { months: (Month | null)[] };

/** A column is of dates, of months or of serial numbers: whichever most of its cells are. */
export function parseDateColumn(cells: readonly string[]): DateColumn {
  const count = (parsed: readonly unknown[]): number => parsed.filter(Boolean).length;
  const dates = cells.map(parseDateCell);
  if (count(dates) * 2 >= count(cells)) return { dates };
  const [months, serials] = [cells.map(parseMonthCell), cells.map(parseSerialCell)];
  if (count(months) > Math.max(count(dates), count(serials))) return { months };
  return { dates: count(serials) > count(dates) ? serials.map((serial, row) => serial ?? dates[row] ?? null) : dates };
}
