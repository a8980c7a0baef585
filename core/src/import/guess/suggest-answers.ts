import type { DateOrder } from '../../csv/date-cell';
import { distinct, grouped, only } from '../../csv/lists';
import { numberSenses, type DecimalMark } from '../../csv/numbers';
import type { CsvAnswers } from '../../csv/questions';
import { countSteps, type Sense } from '../../csv/settle-form';
import { cellAt } from '../../csv/table';
import { daysBetween, type Day } from '../../values';
import { sampleMoments, sampleRows } from './date-columns';
import type { Series } from './find-series';
import { suggestOrder } from './suggest-order';
import { figureIn } from './trend';

const cellsOf = ({ table }: Series, column: number): string[] =>
  sampleRows(table.rows).map((row) => cellAt(row, column));

function turnsUnder({ values }: Sense<DecimalMark>): number {
  const { up, down } = countSteps(values.filter((value) => value !== null).map(Number));
  return Math.min(up, down);
}

/** About what a home uses in a day, by unit or else by utility. */
const DAILY_USE: Record<string, number> = {
  kWh: 15,
  'm³': 1,
  L: 300,
  electricity: 10,
  gas: 3,
  'cold-water': 0.3,
  'hot-water': 0.1,
};
/** The two senses of `12,345` are a thousand times apart, so at most one is this near to the usual. */
const CREDIBLE_FACTOR = 20;

/** The mark under which a counter moves as a home's does. */
function credibleMark(
  { table, column, dateColumn, unit, utility }: Series,
  today: Day,
  order?: DateOrder,
): DecimalMark | undefined {
  const moments = sampleMoments(table, dateColumn, today, order).filter(({ row }) => cellAt(row, column));
  const days = daysBetween(moments[0]?.day ?? today, moments.at(-1)?.day ?? today);
  const usual = days * (unit ? (DAILY_USE[unit] ?? 0) : (DAILY_USE[utility ?? ''] ?? 2));
  const credible = numberSenses(moments.map(({ row }) => figureIn(cellAt(row, column)).digits)).filter(({ values }) => {
    const moved = Number(values.at(-1)) - Number(values[0]);
    return moved < usual * CREDIBLE_FACTOR && moved * CREDIBLE_FACTOR > usual;
  });
  // A dozen days may be as many months, if the order of the dates is still open.
  return moments.length > 2 && days > 12 ? only(credible)?.form : undefined;
}

/** A file is written one way, so a column that settles the mark speaks for the others, and so does the separator. */
function suggestMark(series: readonly Series[], today: Day, order?: DateOrder): DecimalMark | undefined {
  const columns = series
    .map((each) => ({ each, cells: cellsOf(each, each.column).map((cell) => figureIn(cell).digits) }))
    .filter(({ cells }) => cells.some((cell) => /[.,]/.test(cell)))
    .map((column) => ({ ...column, senses: numberSenses(column.cells) }));
  const votes = columns.flatMap(({ each, senses }) => {
    const fewest = Math.min(...senses.map(turnsUnder));
    return only(each.likely.readings ? senses.filter((sense) => turnsUnder(sense) === fewest) : senses)?.form ?? [];
  });
  if (votes.length > 0) return only(distinct(votes));
  const lacks = (mark: string): boolean => !columns.some(({ cells }) => cells.some((cell) => cell.includes(mark)));
  const delimiter = series[0]?.table.delimiter;
  if (delimiter === ',' && lacks(',')) return '.';
  if (delimiter === ';' && lacks('.')) return ',';
  return only(
    distinct(columns.flatMap(({ each }) => (each.likely.readings && credibleMark(each, today, order)) || [])),
  );
}

/** What the file as a whole says on the questions that one column leaves open. The user sees these, and can change them. */
export function suggestAnswers(series: readonly Series[], today: Day): CsvAnswers {
  const dateColumns = grouped(series, ({ table }) => table).flatMap((ofTable) =>
    distinct(ofTable.flatMap(({ dateColumn, startColumn }) => [dateColumn, startColumn ?? dateColumn])).map(
      (column) => ({
        each: ofTable.find(({ likely }) => likely.readings) ?? ofTable[0],
        cells: cellsOf(ofTable[0], column),
      }),
    ),
  );
  const order = only(distinct(dateColumns.flatMap(({ each, cells }) => suggestOrder(each, cells, today) ?? [])));
  const storesMonths =
    series[0]?.table.delimiter === null &&
    dateColumns.some(({ cells }) => cells.some((cell) => /^\d{4}-\d\d$/.test(cell)));
  const hasWholeNumbers = series.some(({ examples }) => examples.some((cell) => /^\d+\.\d\d?$|,/.test(cell)));
  const areAllCounters = series.length > 1 && series.every(({ trend }) => trend.rises > 1 && trend.falls === 0);
  return {
    'date-order': order,
    'decimal-mark': suggestMark(series, today, order),
    'split-number': hasWholeNumbers || areAllCounters ? 'apart' : undefined,
    'day-of-month': storesMonths ? 'first' : undefined,
  };
}
