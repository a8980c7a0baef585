import { DAYS_IN_YEAR, flatYear } from './typical-year';
import type { UseHistory } from './use-history';

/** Use is judged over at least this many days, so that a daily and a monthly reader get the same verdict. */
export const WINDOW_DAYS = 28;
const FAR_ABOVE = 1.7;
/** The least ratio to usual use that is reported. It is low because a leak barely moves the average of a long interval. */
export const LEAST_RATIO = 4 / 3;
/** The excess must be worth this many average days, so that a cold week in summer is not news. */
const LEAST_EXCESS_DAYS = 21;
const LEAST_HISTORY_DAYS = 21;
/** Days that typically use less than this share of the average are summer, and say nothing of the winter. */
const SUMMER_SHARE = 0.6;
const WEATHER_DAYS = 60;

/** A rise goes on while use stays over this many times the usual. Weather alone moves heating by a half. */
export const stillAbove = ({ heats }: UseHistory): number => (heats ? FAR_ABOVE : LEAST_RATIO);

/** The yearly rate of the middle one of the last twelve windows, which a holiday does not pull down. */
function middleRate(history: UseHistory, known: number): number {
  const count = Math.max(1, Math.min(12, Math.floor((known - history.start) / WINDOW_DAYS)));
  const rates = Array.from({ length: count }, (_, back) => history.yearlyRate(known - back * WINDOW_DAYS, WINDOW_DAYS));
  return rates.sort((a, b) => a - b)[Math.floor(count / 2)] as number;
}

/**
 * What some days should use, to judge by those before `known`. Recent use can raise it, so that neither a cold season
 * nor being at home in a month that was spent away last year is a warning.
 */
export function expectedUse(history: UseHistory, from: number, to: number, known: number): number {
  const lately = history.heats
    ? (history.yearlyRate(known, WEATHER_DAYS) + history.yearlyRate(known, DAYS_IN_YEAR)) / 2
    : middleRate(history, known);
  return Math.max(history.usual(from, to, known), lately * history.typical(from, to));
}

/** Gas that only cooks stays level in spring. Until a year shows that it heats, that is no rise. */
function hasOnlyFailedToFall(history: UseHistory, from: number): boolean {
  const { start, end, heats } = history;
  const perDay = (first: number, last: number): number => history.between(first, last) / (last - first);
  const before = perDay(Math.max(start, from - WINDOW_DAYS), from);
  return heats && from - start < DAYS_IN_YEAR && perDay(from, end) <= before * LEAST_RATIO;
}

/** Whether the days from `from` to the end of the history used far more than `times` what they should. */
export function isFarAbove(history: UseHistory, from: number, times: number): boolean {
  const { start, end, typical } = history;
  if (from - start < LEAST_HISTORY_DAYS || typical(start, from) < SUMMER_SHARE * flatYear(start, from)) return false;
  const use = history.between(from, end);
  // Nearly every reading is settled by this cheaper test.
  if (use <= history.usual(from, end, from) * LEAST_RATIO) return false;
  const usual = expectedUse(history, from, end, from) * times;
  if (usual < 0 || use <= usual * LEAST_RATIO) return false;
  if (hasOnlyFailedToFall(history, from)) return false;
  const averageDay = history.yearlyTurnover(from) / DAYS_IN_YEAR;
  const usualWindow = (usual * WINDOW_DAYS) / (end - from);
  // A meter that has never turned has no usual use yet.
  return averageDay > 0 && use - usual > Math.max(usualWindow * (FAR_ABOVE - 1), averageDay * LEAST_EXCESS_DAYS);
}
