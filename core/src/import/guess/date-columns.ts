import { parseTimeCell, type DateOrder } from '../../csv/date-cell';
import { isDate, isDateOrMonth, parseDateColumn, parseMonthCell, parseSerialCell } from '../../csv/date-column';
import { dateSenses, likeliestOrder, monthSenses } from '../../csv/dates';
import { best, mostly } from '../../csv/lists';
import { looksLikeNumber } from '../../csv/numbers';
import { inTimeOrder } from '../../csv/one-a-day';
import { cellAt, isComment, sampleCells, type CsvRow, type CsvTable } from '../../csv/table';
import type { Day } from '../../values';
import { DATE, DAY, END, ENTERED, MONTH, START, TIME } from '../time-words';
import { MONEY, PERHAPS_MONEY, READING } from './heading-words';

/** The column that dates the columns from `from` on, up to those of the next such. */
export interface Dating {
  from: number;
  /** When the meter was read, or a stretch of use ended. */
  dateColumn: number;
  /** When a stretch of use began. */
  startColumn: number | null;
  /** All that could be chosen instead. */
  dateColumns: number[];
}

export interface Moment {
  row: CsvRow;
  day: Day;
  seconds: number | null;
}

interface Column {
  index: number;
  heading: string;
  cells: string[];
}

const SAMPLE_RUNS = 8;
const RUN_LENGTH = 250;
const STRIDE = 251;

/** A serial date looks like any reading, so it needs a heading or the first place, and no written date beside it. */
function datedColumns(columns: readonly Column[]): Column[] {
  const written = columns.filter(({ cells }) => mostly(cells, isDateOrMonth));
  const unpaid = written.filter(({ heading }) => !MONEY.isIn(heading));
  if (unpaid.length > 0) return unpaid;
  const numbered = columns.filter(({ cells }) =>
    mostly(cells, (cell) => Boolean(parseSerialCell(cell) ?? parseMonthCell(cell))),
  );
  const headed = [[DATE, MONTH, TIME], [DAY]]
    .map((kinds) => numbered.filter(({ heading }) => kinds.some((words) => words.isIn(heading))))
    .find(({ length }) => length > 0);
  const first = columns.find(({ cells }) => cells.length > 0);
  return headed ?? (written.length > 0 ? written : numbered.filter((column) => column === first));
}

function datingOf(run: readonly Column[], from: number): Omit<Dating, 'dateColumns'> {
  const rank = ({ heading, cells }: Column): number =>
    Number(mostly(cells, isDate)) * 8 +
    Number(cells.length * 2 > Math.max(...run.map((other) => other.cells.length))) * 16 +
    Number(END.isIn(heading)) * 4 +
    Number(READING.isIn(heading)) * 2 -
    Number(START.isIn(heading)) * 4 -
    Number(ENTERED.isIn(heading)) * 4 -
    Number(PERHAPS_MONEY.isIn(heading));
  const date = best(run, rank) as Column;
  const start = run.find((column) => column !== date && START.isIn(column.heading));
  return { from, dateColumn: date.index, startColumn: start?.index ?? null };
}

/** A table has one dating, or one for each meter where they stand side by side with dates of their own. */
export function findDatings({ header, rows }: CsvTable): Dating[] {
  const columns = header.map((heading, index) => ({ index, heading, cells: sampleCells(rows, index) }));
  const dated = datedColumns(columns);
  const hasFigures = (from: number, to?: number): boolean =>
    columns.slice(from, to).some((column) => !dated.includes(column) && mostly(column.cells, looksLikeNumber));
  const runs: [Column, ...Column[]][] = [];
  for (const column of dated) {
    const { index, heading } = column;
    const run = runs.at(-1);
    const standsApart = columns[index - 1]?.cells.length === 0 || heading === run?.[0].heading;
    const isOwnDate = standsApart || (DATE.isIn(heading) && ![END, PERHAPS_MONEY].some((words) => words.isIn(heading)));
    if (run && !(isOwnDate && hasFigures(run[0].index, index) && hasFigures(index))) run.push(column);
    else runs.push([column]);
  }
  const dateColumns = dated.map(({ index }) => index);
  return runs.map((run, index) => ({ ...datingOf(run, index === 0 ? 0 : run[0].index), dateColumns }));
}

/** Enough rows to judge by. Runs of neighbours show differences, and single rows between them show rare meters. */
export function sampleRows(rows: readonly CsvRow[]): CsvRow[] {
  const spacing = Math.max(RUN_LENGTH, Math.ceil(rows.length / SAMPLE_RUNS));
  return rows.filter((row, index) => (index % spacing < RUN_LENGTH || index % STRIDE === 0) && !isComment(row));
}

/** A sample of the rows up to today, oldest first, by the likeliest sense of their dates. */
export function sampleMoments(table: CsvTable, dateColumn: number, today: Day, order?: DateOrder): Moment[] {
  const rows = sampleRows(table.rows);
  const column = parseDateColumn(rows.map((row) => cellAt(row, dateColumn)));
  const senses = 'dates' in column ? dateSenses(column.dates, today) : [];
  const sense = senses.find(({ form }) => form === order) ?? likeliestOrder(senses) ?? senses[0];
  const days = ('dates' in column ? sense : monthSenses(column.months)[0])?.values;
  const moments = rows.flatMap((row, index) => {
    const day = days?.[index];
    const seconds = 'dates' in column ? column.dates[index]?.seconds : null;
    return day && day <= today ? { row, day, seconds: seconds ?? parseTimeCell(cellAt(row, dateColumn + 1)) } : [];
  });
  return inTimeOrder(moments, ({ day }) => day);
}
