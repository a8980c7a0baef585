import { read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { MAX_COLUMNS, MAX_CSV_ROWS, SAMPLE_ROWS, type CellSheet, type CsvRefusal, type CsvRow } from '../../csv/table';
import { monthOf } from '../../values';
import { asPart, type Work } from '../work';
import { unpack } from './unpack';
import { cellText, hidesDay } from './workbook-cell';

const OPTIONS = { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
const ZIP_START = 'P'.charCodeAt(0);

type Grid = (CellObject | undefined)[][];

const hasValue = (cell: CellObject | undefined): boolean => cell?.v !== undefined && cell.v !== '';

const widthOf = (cells: Grid[number]): number =>
  cells.reduce((width, cell, column) => (hasValue(cell) ? column + 1 : width), 0);

/** A cell that is merged down, such as one date beside several meters, is given to each of its rows. */
function gridOf(sheet: WorkSheet): Grid {
  const grid: Grid = sheet['!data'] ?? [];
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const last = Math.min(end.r, start.r + SAMPLE_ROWS * 2);
    grid.slice(start.r + 1, last + 1).forEach((cells) => (cells[start.c] = grid[start.r]?.[start.c]));
  }
  return grid;
}

function rowsOf(grid: Grid, width: number, from1904: boolean, sheet: string | undefined): CsvRow[] {
  // Typing "Jan 2024" stores the first of January. Other days behind such a format are real ones.
  const dayless = grid.flatMap((cells) => cells.filter((cell) => cell && hidesDay(cell)));
  const months = new Set(dayless.every((cell) => cellText(cell, from1904).endsWith('-01')) ? dayless : []);
  const textOf = (cell: CellObject | undefined): string =>
    months.has(cell) ? monthOf(cellText(cell, from1904)) : cellText(cell, from1904);
  return grid.flatMap((stored, index) => {
    const cells = stored.some(hasValue) ? Array.from({ length: width }, (_, column) => textOf(stored[column])) : [];
    return cells.some(Boolean) ? { line: index + 1, sheet, cells } : [];
  });
}

function* parse(bytes: Uint8Array): Work<WorkBook | CsvRefusal> {
  try {
    const unpacked = bytes[0] === ZIP_START ? yield* unpack(bytes) : bytes;
    return unpacked ? read(unpacked, OPTIONS) : { cause: 'unpacks-too-large' };
  } catch (error) {
    return { cause: /password|encrypt/i.test(String(error)) ? 'locked' : 'damaged' };
  }
}

/** The cells of each sheet that is not empty. Hidden ones count, since past years are often put away so. */
export function* readWorkbook(bytes: Uint8Array): Work<CellSheet[] | CsvRefusal> {
  const book = yield* asPart(0, 0.3, parse(bytes));
  if ('cause' in book) return book;
  const filled = book.SheetNames.map((name) => ({ name, grid: gridOf(book.Sheets[name] ?? {}) }))
    .map((sheet) => ({ ...sheet, widths: sheet.grid.map(widthOf).filter(Boolean) }))
    .filter(({ widths }) => widths.length > 0);
  if (filled.flatMap(({ widths }) => widths).length > MAX_CSV_ROWS + SAMPLE_ROWS) return { cause: 'too-many-rows' };

  const sheets: CellSheet[] = [];
  for (const { name, grid, widths } of filled) {
    yield 0.8 + (0.2 * sheets.length) / filled.length;
    const width = widths.reduce((a, b) => Math.max(a, b));
    if (width > MAX_COLUMNS) return { cause: 'too-many-columns' };
    const from1904 = Boolean(book.Workbook?.WBProps?.date1904);
    sheets.push({ name, delimiter: null, rows: rowsOf(grid, width, from1904, filled.length > 1 ? name : undefined) });
  }
  return sheets;
}
