import { parseDateCell, type DateOrder } from '../../csv/date-cell';
import { dateSenses, likeliestOrder } from '../../csv/dates';
import { best, distinct, only } from '../../csv/lists';
import type { Sense } from '../../csv/settle-form';
import { dayNumber, EARLIEST_DAY, monthOf, type Day } from '../../values';
import { MONTH } from '../time-words';
import type { Series } from './find-series';

const FEWEST_DAYS = 3;
const AMERICAN = /\b(?:usd|therms?|ccf|hcf|gal(?:lons)?)\b/i;
const EUROPEAN = /[£€]|\b(?:gbp|eur)\b/i;

const daysOf = ({ values }: Sense<DateOrder>): Day[] => values.filter((day) => day !== null);
const liesInOneMonth = (sense: Sense<DateOrder>): boolean => distinct(daysOf(sense).map(monthOf)).length === 1;

/** What a file's money, units and separator say of where it was written. */
function orderOfCountry({ table: { header, rows, delimiter } }: Series): DateOrder | undefined {
  const text = [header, ...rows.slice(0, FEWEST_DAYS).map(({ cells }) => cells)].join();
  return AMERICAN.test(text) ? 'mdy' : delimiter === ';' || EUROPEAN.test(text) ? 'dmy' : undefined;
}

/** The likeliest order of a column's dates, where each of them could be read in more than one. */
export function suggestOrder(series: Series, cells: readonly string[], today: Day): DateOrder | undefined {
  const dates = cells.map(parseDateCell);
  const telling = dates.filter((date) => date?.order === null && Number(date.parts[0]) !== Number(date.parts[1]));
  if (telling.length === 0) return undefined;
  const isDotted = telling.every((date) => date?.dotted);
  const all = dateSenses(dates, today);
  // A year in front is rare, so it is in the running only where it makes the file more recent.
  const newest = best(all, (sense) => dayNumber(daysOf(sense).sort().at(-1) ?? EARLIEST_DAY));
  const senses = all.filter((sense) => sense.form !== 'ymd' || (sense === newest && !isDotted));
  const settled = (likeliestOrder(all) ?? likeliestOrder(senses))?.form;
  if (settled || senses.some(({ form }) => form === 'ymd')) return settled;
  if (isDotted) return 'dmy';

  const [daily, monthly] = [true, false].map((is) => only(senses.filter((sense) => liesInOneMonth(sense) === is)));
  const days = daysOf(senses[0] as Sense<DateOrder>);
  // Nobody logs the hours of one day in each month, and few read a meter for some days in a row and never again.
  if (daily && distinct(days).length * 3 <= days.length * 2 && !series.likely.readings) return daily.form;
  if (distinct(days).length < FEWEST_DAYS) return undefined;
  const isMonthly = series.likely.readings || MONTH.isIn(series.table.header[series.dateColumn] ?? '');
  return orderOfCountry(series) ?? (isMonthly ? monthly?.form : undefined);
}
