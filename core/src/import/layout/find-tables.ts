import { isDate, isDateOrMonth } from '../../csv/date-column';
import { findTable, isMonthName } from '../../csv/find-table';
import { foldHeading } from '../../csv/headings';
import { grouped, mostly } from '../../csv/lists';
import { looksLikeNumber } from '../../csv/numbers';
import {
  cellAt,
  filledCells,
  isRefusal,
  type CellSheet,
  type CsvRefusal,
  type CsvRow,
  type CsvTable,
} from '../../csv/table';
import { utilityNamed } from '../guess/meter-words';
import { joinDateParts, withoutYear } from './date-parts';
import { joinTables } from './join-tables';
import { splitNem12 } from './nem12';
import { fillDatesDown, splitPeriods, stackTimes, stackYears, transposed } from './reshape';

const isTitle = (row: CsvRow | undefined): row is CsvRow =>
  row !== undefined && filledCells(row) === 1 && !row.cells.some((cell) => isDateOrMonth(cell) || isMonthName(cell));

function tableOf(sheet: CellSheet): CsvTable | CsvRefusal {
  const across = transposed(sheet);
  const table = findTable(across?.sheet ?? sheet);
  return across && !isRefusal(table) ? { ...table, titles: [...across.titles, ...table.titles] } : table;
}

/** A title such as `Generation` opens a block under the same header, if the dates start again after it. */
function repeatHeader({ header, rows }: CsvTable): readonly CsvRow[] {
  const dateIn = (row: CsvRow | undefined): string | undefined => row?.cells.find(isDateOrMonth);
  const opensBlock = (row: CsvRow, index: number): boolean =>
    isTitle(row) && utilityNamed(row.cells.join('')) !== null && dateIn(rows[index + 1]) === (dateIn(rows[0]) ?? '');
  return rows.flatMap((row, index) => (opensBlock(row, index) ? [row, { ...row, cells: header }] : row));
}

/** Tables under one another each begin with a header like the first, perhaps under a title that names them. */
function splitAtHeaders(table: CsvTable): CsvTable[] {
  const { header } = table;
  const rows = repeatHeader(table);
  const column = header.findIndex(Boolean);
  const words = header[column]?.split(' ') ?? [];
  const isHeader = (row: CsvRow): boolean =>
    mostly(words, (word) => cellAt(row, column).split(' ').includes(word)) &&
    (filledCells(row) > 1 || cellAt(row, column) === header[column]) &&
    !row.cells.some((cell) => looksLikeNumber(cell) || isDate(cell));
  const starts = rows.flatMap((row, index) => (isHeader(row) ? index - Number(isTitle(rows[index - 1])) : []));
  if (starts.length === 0) return [table];
  const later = starts.map((start, index) => findTable({ ...table, rows: rows.slice(start, starts[index + 1]) }));
  let title = '';
  return [{ ...table, rows: rows.slice(0, starts[0]) }, ...later].flatMap((part) => {
    if (isRefusal(part)) return [];
    title = part.titles.filter(isTitle).at(-1)?.cells.join('') ?? title;
    const names = part.header.map((name, at) => (at === column ? words.join(' ') : name));
    return { ...part, header: names, name: `${table.name} ${title}`.trim() };
  });
}

/** `Gas 2023` and `Gas March 2024` are parts of `Gas`. */
const withoutPeriod = (name: string): string =>
  withoutYear(
    name
      .split(' ')
      .filter((word) => !isDate(word))
      .join(' '),
  )
    .split(/[\s_]+/)
    .filter((word) => !isMonthName(word))
    .join(' ');

/** The tables of a file, each with one row a moment and its whole date in one column, however they were laid out. */
export function findTables(sheets: readonly CellSheet[]): CsvTable[] | CsvRefusal {
  const found = sheets.flatMap(splitNem12).map(tableOf);
  const refusal = found.filter(isRefusal).find(({ cause }) => cause !== 'no-readings');
  if (refusal) return refusal;
  const tables = found
    .flatMap((table) => (isRefusal(table) ? [] : splitAtHeaders(table)))
    .map((table) => stackTimes(joinDateParts(stackYears(splitPeriods(fillDatesDown(table))))));
  if (tables.length < 2) return tables;
  return grouped(tables, ({ name }) => foldHeading(withoutPeriod(name))).map((parts) =>
    parts.length > 1 ? { ...joinTables(parts), name: withoutPeriod(parts[0].name) } : parts[0],
  );
}
