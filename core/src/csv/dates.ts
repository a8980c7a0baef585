import { daysBetween, daysInMonth, firstDayOf, monthOf, yearOf, type Day, type Month } from '../values';
import { dayOfCell, type DateCell, type DateOrder } from './date-cell';
import type { DayOfMonth } from './questions';
import { countSteps, openSenses, readsAlike, readsMore, type Sense } from './settle-form';

/** A sense that puts readings further apart than this, on average, is taken to be wrong. */
const LONGEST_USUAL_GAP_DAYS = 5 * 365;

/** The days that one sense makes of a column, those after today aside. */
interface DaySequence {
  days: Day[];
  /** Steps against the direction in which the file runs. */
  reversals: number;
}

function sequenceOf({ values }: Sense<DateOrder>, today?: Day): DaySequence {
  const days = values.filter((day): day is Day => day !== null && (today === undefined || day <= today));
  const { up, down } = countSteps(days);
  return { days, reversals: Math.min(up, down) };
}

/** It takes twice as many reversals, since a shuffled file has about as many in every sense. */
const isLessOrderly = (a: DaySequence, b: DaySequence): boolean => a.reversals > b.reversals * 2;

function meanGap({ days }: DaySequence): number {
  const sorted = [...new Set(days)].sort();
  return sorted.length < 2 ? 0 : daysBetween(sorted[0] as Day, sorted.at(-1) as Day) / (sorted.length - 1);
}

/** Several readings a year, all within one month of it: what monthly readings become when day and month change places. */
function hasOneMonthAYear({ days }: DaySequence): boolean {
  const years = new Set(days.map(yearOf)).size;
  return new Set(days).size > years && new Set(days.map(monthOf)).size === years;
}

/** Dots nearly always have the day first, so that sense wins as soon as it gives the more orderly dates. */
function dottedSenses(dayFirst: Sense<DateOrder>, monthFirst: Sense<DateOrder>): Sense<DateOrder>[] {
  const open = openSenses(dayFirst, monthFirst);
  if (open.length === 1 || readsMore(monthFirst, dayFirst)) return open;
  const [byDay, byMonth] = [sequenceOf(dayFirst), sequenceOf(monthFirst)];
  return isLessOrderly(byMonth, byDay) || (hasOneMonthAYear(byMonth) && !hasOneMonthAYear(byDay)) ? [dayFirst] : open;
}

/** Nearly every `24/03/15` can have its year at either end. The rare year-first sense stays open while it is credible. */
function mayBeYearFirst(yearFirst: Sense<DateOrder>, yearLast: Sense<DateOrder>, today: Day | undefined): boolean {
  if (readsAlike(yearFirst, yearLast)) return false;
  const [first, last] = [sequenceOf(yearFirst, today), sequenceOf(yearLast, today)];
  if (first.days.length > last.days.length) return true;
  if (first.days.length * 2 <= last.days.length || isLessOrderly(first, last)) return false;
  // Readings on the first of each month are far likelier than a file that lies wholly in 2001.
  if (first.days.every((day) => yearOf(day) === 2001)) return false;
  return meanGap(first) <= Math.max(LONGEST_USUAL_GAP_DAYS, meanGap(last));
}

/** The ways in which a column of dates can be read. More than one calls for a question. */
export function dateSenses(cells: readonly (DateCell | null)[], today?: Day): Sense<DateOrder>[] {
  const senseOf = (form: DateOrder): Sense<DateOrder> => ({
    form,
    values: cells.map((cell) => cell && dayOfCell(cell, form)),
  });
  const dayFirst = senseOf('dmy');
  const unsettled = cells.filter((cell): cell is DateCell => cell?.order === null);
  if (unsettled.length === 0) return [dayFirst];

  const yearLast = (unsettled.every(({ dotted }) => dotted) ? dottedSenses : openSenses)(dayFirst, senseOf('mdy'));
  if (!unsettled.some(({ parts }) => parts[0].length === 2 && parts[2].length <= 2)) return yearLast;

  const yearFirst = senseOf('ymd');
  if (!yearLast.some((sense) => mayBeYearFirst(yearFirst, sense, today))) return yearLast;
  return [...yearLast.filter(({ values }) => values.some((day) => day !== null)), yearFirst];
}

/** Of several senses, the one beside which each other is out of order, or bunched in one month year after year. */
export function likeliestOrder(senses: readonly Sense<DateOrder>[]): Sense<DateOrder> | undefined {
  const isUnlikely = (a: DaySequence, b: DaySequence): boolean =>
    ((a.reversals > 1 || b.days.length > 3) && isLessOrderly(a, b)) ||
    (hasOneMonthAYear(a) && !hasOneMonthAYear(b) && new Set(a.days.map(yearOf)).size > 1);
  return senses.find((sense) =>
    senses.every((other) => other === sense || isUnlikely(sequenceOf(other), sequenceOf(sense))),
  );
}

export const monthSenses = (months: readonly (Month | null)[]): Sense<DayOfMonth>[] => [
  { form: 'first', values: months.map((month) => month && firstDayOf(month)) },
  { form: 'last', values: months.map((month) => month && `${month}-${daysInMonth(month)}`) },
];
