import { makeDay, type Day } from '../values';
import { isWeekday, monthNamed } from './calendar-names';
import { bareValue } from './cell-text';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** A cell taken apart, before its column has settled which part is the day. */
export interface DateCell {
  parts: readonly [string, string, string];
  /** Set where the cell can mean one thing only: its year comes first in full, or its month has a name. */
  order: DateOrder | null;
  dotted: boolean;
  /** Since midnight. */
  seconds: number | null;
}

const BEFORE_TIME = /(?:[T_]|,?\s+(?:[a-zàа-я.-]{1,4}\s)?)/;
const CLOCK = /(\d{1,2})[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?/;
const ZONE = /\s*[a-z]{0,4}\s*(?:[+-]\d\d?(?::?\d\d)?)?(?:\s?[([].*)?/;
/** Java puts the year after the time. */
const TIME = new RegExp(`${BEFORE_TIME.source}${CLOCK.source}${ZONE.source}(\\s\\d{4})?$`, 'i');
const TIME_ALONE = new RegExp(`^(?=.*:)${CLOCK.source}${ZONE.source}$`, 'i');
/** Russian, Ukrainian and Polish write "year" after it. */
const YEAR_WORD = /(\d{4})\s?[грr]\.?$/;
const EAST_ASIAN = /^(\d{4})[年년]\s?(\d{1,2})[月월]\s?(\d{1,2})[日일]$/;
const NUMERIC = /^(\d{1,4})\s?([./-])\s?(\d{1,2})\s?\2\s?(\d{1,4})\.?$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const NAME_BETWEEN = /^(\d{1,4})(?:st|nd|rd|th|er)?[\s./-]*(?:de |of )?([^\d\s.,/-]+)[\s.,/-]*(?:de )?(\d{1,4})\.?$/i;
const NAME_FIRST = /^([^\d\s.,/-]+)[\s./-]*(\d{1,2})(?:st|nd|rd|th)?[\s.,/-]+(\d{2,4})$/i;
const LEADING_WORD = /^([^\d\s.,]+)[\s.,]+(?=.*\d\d)/;

const LAST_SHORT_YEAR = 69;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

function secondsOf([, hours, minutes, seconds = '0', half]: RegExpExecArray): number {
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return hour * 3600 + Number(minutes) * 60 + Number(seconds);
}

function dateCell(parts: DateCell['parts'], order: DateOrder | null, seconds: number | null, dotted = false): DateCell {
  return { parts, order: parts[0].length === 4 ? 'ymd' : order, dotted, seconds };
}

function splitDate(text: string, seconds: number | null): DateCell | null {
  let match = NUMERIC.exec(text);
  if (match) return dateCell([match[1] ?? '', match[3] ?? '', match[4] ?? ''], null, seconds, match[2] === '.');
  const cell = (order: DateOrder, a = '', b = '', c = ''): DateCell => dateCell([a, b, c], order, seconds);
  if ((match = COMPACT.exec(text) ?? EAST_ASIAN.exec(text))) return cell('ymd', match[1], match[2], match[3]);
  if ((match = NAME_BETWEEN.exec(text))) {
    const month = monthNamed(match[2] ?? '');
    return month ? cell('dmy', match[1], String(month), match[3]) : null;
  }
  if ((match = NAME_FIRST.exec(text))) {
    const month = monthNamed(match[1] ?? '');
    return month ? cell('mdy', String(month), match[2], match[3]) : null;
  }
  return null;
}

function splitWordedDate(text: string, seconds: number | null): DateCell | null {
  const date = text.replace(YEAR_WORD, '$1');
  const parsed = splitDate(date, seconds);
  if (parsed) return parsed;
  const word = LEADING_WORD.exec(date);
  const afterWord = word && splitDate(date.slice(word[0].length), seconds);
  return afterWord && isWeekday(word[1] ?? '') ? afterWord : null;
}

/** The day is taken as it is written, whatever time zone follows it. */
export function parseDateCell(cell: string): DateCell | null {
  const text = bareValue(cell);
  const time = TIME.exec(text);
  const timed = time && splitWordedDate(text.slice(0, time.index) + (time[5] ?? ''), secondsOf(time));
  return timed ?? splitWordedDate(text, null);
}

/** Seconds since midnight, where a cell holds a time and no date. */
export function parseTimeCell(cell: string): number | null {
  const time = TIME_ALONE.exec(bareValue(cell));
  return time && secondsOf(time);
}

export const fullYear = (text: string): number =>
  Number(text) + (text.length === 4 ? 0 : Number(text) > LAST_SHORT_YEAR ? 1900 : 2000);

function calendarDay(yearText: string, monthText: string, dayText: string): Day | null {
  if (yearText.length % 2 !== 0 || dayText.length > 2) return null;
  const year = fullYear(yearText);
  const month = Number(monthText);
  const day = Number(dayText);
  const leapDay = month === 2 && year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 1 : 0;
  // Spreadsheets print an empty date as a day in 1899 or 1900.
  return year > 1900 && day >= 1 && day <= (MONTH_LENGTHS[month - 1] ?? 0) + leapDay ? makeDay(year, month, day) : null;
}

export function dayOfCell({ parts: [a, b, c], order }: DateCell, columnOrder: DateOrder): Day | null {
  const used = order ?? columnOrder;
  return used === 'ymd' ? calendarDay(a, b, c) : used === 'dmy' ? calendarDay(c, b, a) : calendarDay(c, a, b);
}
