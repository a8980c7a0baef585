import { parseTimeCell } from '../../csv/date-cell';
import { endsOf, isDateOrMonth, isPeriod, isYear, parseSerialCell } from '../../csv/date-column';
import { isMonthName } from '../../csv/find-table';
import { distinct, grouped, mostly } from '../../csv/lists';
import { looksLikeNumber } from '../../csv/numbers';
import {
  cellAt,
  MAX_COLUMNS,
  MAX_CSV_ROWS,
  sampleCells,
  type CellSheet,
  type CsvRow,
  type CsvTable,
} from '../../csv/table';
import { TOTAL } from '../guess/heading-words';
import { datePartsOf, withoutYear, yearIn } from './date-parts';
import { joinTables } from './join-tables';

const TITLE_ROWS = 20;
const FEWEST_HOURS = 23;
/** The most figures that `stackTimes` turns into rows: over ten years of quarter hours. */
const MOST_TIME_CELLS = MAX_CSV_ROWS * 10;

/** The first row that has more dates than there are rows with one, and figures under them. */
function rowOfDates(rows: readonly CsvRow[], isDated: (cell: string) => boolean): number | null {
  const dated = rows.map(({ cells }) => cells.flatMap((cell, column) => (isDated(cell) ? column : [])));
  const datedRows = dated.filter(({ length }) => length > 0).length;
  const index = dated.findIndex(
    (columns, index) =>
      columns.length > Math.max(datedRows, 1) &&
      !dated[index + 1]?.length &&
      rows.slice(index + 1).some((row) => columns.filter((column) => looksLikeNumber(cellAt(row, column))).length > 1),
  );
  return index < 0 && datedRows < 2 ? null : index;
}

/** Serial dates look like readings, so they must fill the first row, and every other row must begin with a name. */
const hasSerialsAcross = ([first, ...others]: readonly CsvRow[]): boolean =>
  first !== undefined &&
  first.cells.length > 3 &&
  first.cells.slice(1).every(parseSerialCell) &&
  !others.some((row) => looksLikeNumber(cellAt(row, 0)));

/** Where the dates run across the columns, gives the sheet with its columns as rows, and the titles above it. */
export function transposed(sheet: CellSheet): { sheet: CellSheet; titles: CsvRow[] } | null {
  const top = sheet.rows.slice(0, TITLE_ROWS);
  const dates = rowOfDates(top, isDateOrMonth) ?? rowOfDates(top, isMonthName) ?? (hasSerialsAcross(top) ? 0 : -1);
  if (dates < 0 || sheet.rows.length > MAX_COLUMNS) return null;
  const overDates = top[dates - 1]?.cells.slice(1).filter(Boolean) ?? [];
  const start = mostly(overDates, isYear) ? dates - 1 : dates;
  const body = sheet.rows.slice(start);
  const rows = (top[dates] as CsvRow).cells.map((_, column): CsvRow => ({
    ...body[0],
    line: column + 1,
    isColumn: true,
    cells: body.map((row) => cellAt(row, column)),
  }));
  const filled = rows.filter(({ cells }) => cells.some(Boolean));
  return { sheet: { ...sheet, rows: filled }, titles: sheet.rows.slice(0, start) };
}

/** Where each row is a month and each year has its own columns, puts the years under one another. */
export function stackYears(table: CsvTable): CsvTable {
  const headed = table.header.flatMap((heading, column) => (yearIn(heading) ? { heading, column } : []));
  const years = grouped(headed, ({ heading }) => yearIn(heading));
  const { month, year } = years.length > 1 ? datePartsOf(table) : { month: -1, year: -1 };
  if (month < 0 || (year >= 0 && !yearIn(table.header[year] ?? ''))) return table;
  const tables = years.map((columns): CsvTable => ({
    ...table,
    header: ['Year', 'Month', ...columns.map(({ heading }) => withoutYear(heading))],
    rows: table.rows.map((row) => ({
      ...row,
      cells: [yearIn(columns[0].heading) ?? '', ...[{ column: month }, ...columns].map((at) => cellAt(row, at.column))],
    })),
  }));
  // The corner of such a grid often says what it holds.
  const name = distinct([table.name, table.header[month]].filter(Boolean)).join(' ');
  return { ...joinTables(tables as [CsvTable, ...CsvTable[]]), name };
}

/** Where a day's row has a column for each hour or less, gives each of those figures a row. */
export function stackTimes(table: CsvTable): CsvTable {
  const isTime = table.header.map((heading) => parseTimeCell(heading.split(/\s*[-–]\s*/)[0] ?? '') !== null);
  const count = isTime.filter(Boolean).length;
  if (count < FEWEST_HOURS || count * table.rows.length > MOST_TIME_CELLS) return table;
  const first = isTime.indexOf(true);
  return {
    ...table,
    header: [...table.header.slice(0, first), 'Time', 'Use'],
    rows: table.rows.flatMap((row) =>
      row.cells.flatMap((cell, column) =>
        isTime[column] && cell
          ? { ...row, cells: [...row.cells.slice(0, first), table.header[column] ?? '', cell] }
          : [],
      ),
    ),
  };
}

/** Where one cell has both ends of a period, as in `01.01.2024 - 31.01.2024`, gives each a column. */
export function splitPeriods(table: CsvTable): CsvTable {
  const column = table.header.findIndex((_, index) => mostly(sampleCells(table.rows, index, TITLE_ROWS), isPeriod));
  if (column < 0) return table;
  const withEnds = (cells: readonly string[], [from = '', to = '']: string[]): string[] => [
    ...cells.slice(0, column),
    from,
    to,
    ...cells.slice(column + 1),
  ];
  const rows = table.rows.map((row) => ({ ...row, cells: withEnds(row.cells, endsOf(cellAt(row, column))) }));
  return { ...table, header: withEnds(table.header, ['From', 'To']), rows };
}

/** Where each meter has a row and a date is written only beside the first, gives it to the others. */
export function fillDatesDown(table: CsvTable): CsvTable {
  const isNamed = (row: CsvRow): boolean => /^\D/.test(cellAt(row, 1)) && !TOTAL.isIn(cellAt(row, 1));
  const [first, second] = table.rows;
  if (!first || !second || cellAt(second, 0) || !isDateOrMonth(cellAt(first, 0)) || ![first, second].every(isNamed))
    return table;
  let date = '';
  const rows = table.rows.map((row) => {
    date = cellAt(row, 0) || date;
    return isNamed(row) ? { ...row, cells: [date, ...row.cells.slice(1)] } : row;
  });
  return { ...table, rows };
}
