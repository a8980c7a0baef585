import { monthNamed } from '../../csv/calendar-names';
import { isDate, isDateOrMonth, isYear } from '../../csv/date-column';
import { isMonthName } from '../../csv/find-table';
import { distinct, mostly } from '../../csv/lists';
import { countSteps } from '../../csv/settle-form';
import { cellAt, sampleCells, type CsvTable } from '../../csv/table';
import { MONEY } from '../guess/heading-words';
import { DAY, MONTH, YEAR } from '../time-words';

/** With the second year of a season, as in `2023/24`. */
const YEAR_IN_TEXT = /(^|\D)((?:19[7-9]|20[0-6])\d)([/_–-](?:20)?\d\d)?(?!\d)/;
const LEAP_YEAR = 2024;

export const yearIn = (text: string): string | undefined => YEAR_IN_TEXT.exec(text)?.[2];

export const withoutYear = (text: string): string => text.replace(YEAR_IN_TEXT, '$1').trim();

const isUpTo = (most: number) => (cell: string) => /^\d\d?\.?$/.test(cell) && Number(cell) >= 1 && Number(cell) <= most;

const monthIn = (cell: string): number | null =>
  isUpTo(12)(cell) ? Number(cell) : isMonthName(cell) ? monthNamed(cell.replace(/\.$/, '')) : null;

/** `15 Jan`, `15.01.` or `15/1`, with a year after it. */
const withYear = (cell: string, year: number): string =>
  `${cell.replace(/\.$/, '')}${/^\d+([./-])\d/.exec(cell)?.[1] ?? ' '}${year}`;

const lacksOnlyYear = (cell: string): boolean => !/^\d+(\.\d+)?$/.test(cell) && isDate(withYear(cell, LEAP_YEAR));

/** The columns that hold the parts of a date, each −1 where there is none. */
export function datePartsOf({ header, rows }: CsvTable): Record<'year' | 'month' | 'day', number> {
  const columns = header.map((heading, column) => ({ heading, cells: sampleCells(rows, column) }));
  const hasDates = columns.some(({ heading, cells }) => mostly(cells, isDateOrMonth) && !MONEY.isIn(heading));
  if (hasDates) return { year: -1, month: -1, day: -1 };

  const named = columns.findIndex(({ cells }) => mostly(cells, (cell) => isMonthName(cell) || lacksOnlyYear(cell)));
  const year = columns.findIndex(({ heading, cells }, column) =>
    YEAR.isIn(heading)
      ? mostly(cells, (cell) => isYear(cell) || /^\d\d$/.test(cell))
      : // A counter passes through these figures too, but has a new one in every row.
        mostly(cells, isYear, 0.9) && (column === named - 1 || distinct(cells).length * 2 <= rows.length),
  );
  const numbered = columns.findIndex(
    ({ heading, cells }, column) =>
      mostly(cells, isUpTo(12), 0.7) && (MONTH.isIn(heading) || (year >= 0 && column === year + 1)),
  );
  const month = named < 0 ? numbered : named;
  const day = columns.findIndex(
    ({ heading, cells }, column) =>
      column !== month &&
      mostly(cells, isUpTo(31), 0.9) &&
      (DAY.isIn(heading) || (heading === '' && column === month + 1 && column < header.length - 1)),
  );
  return { year, month, day };
}

/** Each row's year: its own, or else that of the rows, the title or the sheet above it, moved on at each New Year. */
function yearsOf(table: CsvTable, yearColumn: number, monthColumn: number): (number | undefined)[] {
  const { rows, titles, header, name } = table;
  const months = rows.map((row) => monthIn(cellAt(row, monthColumn)));
  const known = months.filter((month) => month !== null);
  const { up, down } = countSteps(known);
  const direction = down > up ? -1 : 1;
  const above = [
    ...titles.map(({ cells }) => cells.filter((cell) => !isDate(cell)).join(' ')).reverse(),
    ...header,
    name,
  ];
  const title = above.map((text) => YEAR_IN_TEXT.exec(text)).find(Boolean);
  const statesYears = rows.some(({ cells }) => isYear(cells.find(Boolean) ?? ''));
  // A year's sheet often opens with the December before it.
  const opensEarly = !statesYears && !title?.[3] && known[0] === 12 && known[1] === 1;
  let year = title ? Number(title[2]) - Number(opensEarly) : undefined;
  let lastMonth: number | null = null;
  return rows.map((row, index) => {
    const month = months[index] ?? null;
    const own = yearColumn < 0 ? (month === null && row.cells.find(Boolean)) || '' : cellAt(row, yearColumn);
    const written = yearColumn >= 0 && /^\d\d$/.test(own) ? `20${own}` : own;
    if (isYear(written)) [year, lastMonth] = [Number(written), null];
    if (year && month && lastMonth && (month - lastMonth) * direction < 0) year += direction;
    lastMonth = month ?? lastMonth;
    return year;
  });
}

/** Where the year, the month and perhaps the day stand apart, puts the whole date in the month's column. */
export function joinDateParts(table: CsvTable): CsvTable {
  const parts = datePartsOf(table);
  if (parts.month < 0) return table;
  const years = yearsOf(table, parts.year, parts.month);
  const rows = table.rows.map((row, index) => {
    const [year, written, day] = [years[index], cellAt(row, parts.month), cellAt(row, parts.day)];
    const month = monthIn(written);
    if (!year || (month === null && !lacksOnlyYear(written))) return row;
    const numbers = [year, month, ...(day ? [Number(day)] : [])];
    const date = month ? numbers.map((part) => String(part).padStart(2, '0')).join('/') : withYear(written, year);
    const cellOf = (cell: string, column: number): string =>
      column === parts.month ? date : column === parts.year || column === parts.day ? '' : cell;
    return { ...row, cells: row.cells.map(cellOf) };
  });
  return { ...table, rows };
}
