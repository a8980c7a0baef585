import { parseDateCell } from '../../csv/date-cell';
import { dateSenses, likeliestOrder } from '../../csv/dates';
import { distinct, grouped, only } from '../../csv/lists';
import { numberSenses, type DecimalMark } from '../../csv/numbers';
import type { CsvAnswers } from '../../csv/questions';
import { countSteps, type Sense } from '../../csv/settle-form';
import { cellAt } from '../../csv/table';
import type { Day } from '../../values';
import { sampleRows } from './date-columns';
import type { Series } from './find-series';
import { figureIn } from './trend';

const cellsOf = ({ table }: Series, column: number): string[] =>
  sampleRows(table.rows).map((row) => cellAt(row, column));

function turnsUnder({ values }: Sense<DecimalMark>): number {
  const { up, down } = countSteps(values.filter((value) => value !== null).map(Number));
  return Math.min(up, down);
}

/** A file is written one way, so a column that settles the mark speaks for the others, and so does the separator. */
function suggestMark(series: readonly Series[]): DecimalMark | undefined {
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
  return delimiter === ',' && lacks(',') ? '.' : delimiter === ';' && lacks('.') ? ',' : undefined;
}

/** What the file as a whole says on the questions that one column leaves open. The user sees these, and can change them. */
export function suggestAnswers(series: readonly Series[], today: Day): CsvAnswers {
  const dateColumns = grouped(series, ({ table }) => table).flatMap((ofTable) =>
    distinct(ofTable.flatMap(({ dateColumn, startColumn }) => [dateColumn, startColumn ?? dateColumn])).map((column) =>
      cellsOf(ofTable[0], column),
    ),
  );
  const orders = dateColumns.flatMap((cells) => {
    const dates = cells.map(parseDateCell);
    const isTelling = dates.some((date) => date?.order === null && Number(date.parts[0]) !== Number(date.parts[1]));
    return (isTelling && likeliestOrder(dateSenses(dates, today))?.form) || [];
  });
  const storesMonths =
    series[0]?.table.delimiter === null && dateColumns.flat().some((cell) => /^\d{4}-\d\d$/.test(cell));
  return {
    'date-order': only(distinct(orders)),
    'decimal-mark': suggestMark(series),
    'split-number': series.some(({ examples }) => examples.some((cell) => /^\d+\.\d\d?$|,/.test(cell)))
      ? 'apart'
      : undefined,
    'day-of-month': storesMonths ? 'first' : undefined,
  };
}
