import { monthNamed } from './calendar-names';
import { isGarbled } from './cell-text';
import { isDateOrMonth, isYear } from './date-column';
import { findHeader } from './find-header';
import { commonest } from './lists';
import { looksLikeNumber } from './numbers';
import { splitText } from './split-text';
import {
  cellAt,
  filledCells,
  isComment,
  isRefusal,
  MAX_CSV_ROWS,
  SAMPLE_ROWS,
  type CellSheet,
  type CsvRefusal,
  type CsvRow,
  type CsvTable,
} from './table';

export const isMonthName = (cell: string): boolean =>
  /^\D+$/.test(cell) && monthNamed(cell.replace(/\.$/, '')) !== null;

const figuresIn = (row: CsvRow): string[] =>
  isComment(row) ? [] : row.cells.filter((cell) => looksLikeNumber(cell) && !isDateOrMonth(cell));

/** The first of the rows that have a date in one column, unless they are few beside the rows of figures. */
function firstDatedIndex(sample: readonly CsvRow[], isDated: (cell: string) => boolean): number {
  const columns = sample.map((row) => (isComment(row) ? -1 : row.cells.findIndex(isDated)));
  const figures = sample.map((row) => figuresIn(row).length);
  const usual = commonest(columns.filter((column, row) => column >= 0 && filledCells(sample[row] as CsvRow) > 1));
  const dated = columns.filter((column) => column === usual);
  if (usual === undefined || dated.length * 2 < figures.filter((count) => count > 1).length) return -1;

  // A title can have a date too, but no figure beside it. Rows that run on into the first figure are not titles.
  let first = columns.findIndex((column, row) => column === usual && figures[row] !== 0);
  if (first < 0) return columns.indexOf(usual);
  const runsOn = (row: number): boolean =>
    columns[row] === usual || (Boolean(figures[row]) && isGarbled(cellAt(sample[row] as CsvRow, usual)));
  while (runsOn(first - 1)) first--;
  return first;
}

function firstDataIndex(sample: readonly CsvRow[]): number {
  const finders = [
    () => firstDatedIndex(sample, isDateOrMonth),
    () => firstDatedIndex(sample, isMonthName),
    () => sample.map(figuresIn).findIndex((figures) => figures.length > 1 && !figures.every(isYear)),
    () => sample.findIndex((row) => figuresIn(row).length > 0),
  ];
  return finders.reduce((found, find) => (found < 0 ? find() : found), -1);
}

/** Tells a sheet's titles and header from its rows. */
export function findTable(sheet: CellSheet): CsvTable | CsvRefusal {
  const start = firstDataIndex(sheet.rows.slice(0, SAMPLE_ROWS));
  const rows = start < 0 ? [] : sheet.rows.slice(start);
  if (rows.length > MAX_CSV_ROWS) return { cause: 'too-many-rows' };

  const sample = rows.slice(0, SAMPLE_ROWS).filter((row) => !isComment(row));
  const width = commonest(sample.map(({ cells }) => cells.length).filter((length) => length > 1));
  if (width === undefined) return { cause: 'no-readings' };

  const { names, titles } = findHeader(sheet.rows.slice(0, start), width);
  // Some programs end every row but the header with a separator.
  const padded = sample.every(({ cells }) => cells.length !== width || !cells.slice(names.length).some(Boolean));
  const length = names.length > 0 && !padded ? names.length : Math.max(width, names.length);
  return { ...sheet, header: Array.from({ length }, (_, column) => names[column] ?? ''), titles, rows };
}

export function parseCsvTable(text: string): CsvTable | CsvRefusal {
  const sheet = splitText(text);
  return isRefusal(sheet) ? sheet : findTable(sheet);
}
