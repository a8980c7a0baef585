import { yearOf, type Day } from '../values';
import { dayOfCell, type DateCell, type DateOrder } from './date-cell';
import { openSenses, readsAlike, readsMore, type Sense } from './settle-form';

/** `15/03/24` is not offered as 2015 when it can be 2024. */
const MAX_YEARS_OLDER = 5;

/** How often a list steps forwards and backwards. */
export function countSteps<T>(items: readonly T[]): { up: number; down: number } {
  const steps = { up: 0, down: 0 };
  for (let index = 1; index < items.length; index++) {
    const [before, item] = [items[index - 1] as T, items[index] as T];
    if (item > before) steps.up++;
    else if (item < before) steps.down++;
  }
  return steps;
}

function profileOf(
  { values }: Sense<DateOrder>,
  today: Day | undefined,
): Record<'days' | 'turns' | 'lastYear', number> {
  const days = values.filter((day): day is Day => day !== null && (today === undefined || day <= today));
  const { up, down } = countSteps(days);
  return {
    days: days.length,
    turns: Math.min(up, down),
    lastYear: days.reduce((last, day) => Math.max(last, yearOf(day)), 0),
  };
}

/** Nearly every `24/03/15` can have its year at either end. The rare year-first sense stays open while it is credible. */
function mayBeYearFirst(yearFirst: Sense<DateOrder>, yearLast: Sense<DateOrder>, today: Day | undefined): boolean {
  if (readsAlike(yearFirst, yearLast)) return false;
  const first = profileOf(yearFirst, today);
  const last = profileOf(yearLast, today);
  if (first.days > last.days) return true;
  return first.days * 2 > last.days && first.turns <= last.turns && first.lastYear >= last.lastYear - MAX_YEARS_OLDER;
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

  const monthFirst = senseOf('mdy');
  const byDots = unsettled.every(({ dotted }) => dotted) && !readsMore(monthFirst, dayFirst);
  const yearLast = byDots ? [dayFirst] : openSenses(dayFirst, monthFirst);
  if (!unsettled.some(({ parts }) => parts[0].length === 2 && parts[2].length <= 2)) return yearLast;

  const yearFirst = senseOf('ymd');
  if (!yearLast.some((sense) => mayBeYearFirst(yearFirst, sense, today))) return yearLast;
  return [...yearLast.filter(({ values }) => values.some((day) => day !== null)), yearFirst];
}
