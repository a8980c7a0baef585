import Papa from 'papaparse';
import { parseDateCell } from './date-cell';
import { looksLikeNumber } from './numbers';

export const MAX_CSV_BYTES = 10 * 1024 * 1024;
export const MAX_CSV_ROWS = 50_000;

/** Enough rows to tell a file's layout, and the room left for its titles. */
const SAMPLE_ROWS = 200;
const SAMPLE_LENGTH = 50_000;
const MAX_COLUMNS = 256;
const DELIMITERS = ['\t', ';', ',', '|'];

export type CsvRefusal =
  | { cause: 'spreadsheet' | 'too-large' | 'too-many-rows' | 'not-text' | 'no-readings' }
  | { cause: 'open-quote'; line: number };

export interface CsvRow {
  /** Counts from 1, as an editor does. */
  line: number;
  cells: readonly string[];
}

export interface CsvTable {
  delimiter: string;
  /** One name a column, blank where the file gives none. */
  header: readonly string[];
  /** What stands above the first dated row, the header aside. */
  titles: readonly CsvRow[];
  rows: readonly CsvRow[];
}

export const cellAt = ({ cells }: CsvRow, column: number): string => cells[column] ?? '';

export const isComment = (row: CsvRow): boolean => /^(#.|\/\/)/.test(cellAt(row, 0));

export const isRefusal = (parsed: CsvTable | CsvRefusal): parsed is CsvRefusal => 'cause' in parsed;

/** Judges a file by its name and size, before it is read. */
export function refuseFile(name: string, bytes: number): CsvRefusal | null {
  if (/\.(xls[xmb]?|ods|numbers)$/i.test(name)) return { cause: 'spreadsheet' };
  return bytes > MAX_CSV_BYTES ? { cause: 'too-large' } : null;
}

const isDate = (cell: string): boolean => parseDateCell(cell) !== null;
const filledCells = ({ cells }: CsvRow): number => cells.filter(Boolean).length;

/** The first of the items that score highest. */
function best<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

const commonest = (numbers: readonly number[]): number | undefined =>
  best([...new Set(numbers)], (number) => numbers.filter((other) => other === number).length);

/** Stops after `limit` rows that are not blank. */
function splitRows(text: string, delimiter: string, limit: number): { rows: CsvRow[]; openQuote: number | null } {
  const rows: CsvRow[] = [];
  let openQuote: number | null = null;
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      if (errors.length > 0) openQuote ??= line;
      const cells = data.slice(0, MAX_COLUMNS).map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells });
      line += data.reduce((lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines), 1);
      if (rows.length >= limit) parser.abort();
    },
  });
  return { rows, openQuote };
}

/** Counting separators is not enough, since decimal commas are as regular as they are: the right one frees the dates. */
function chooseDelimiter(text: string): string {
  const start = text.slice(0, SAMPLE_LENGTH);
  const scoreOf = (delimiter: string): number => {
    const split = splitRows(start, delimiter, SAMPLE_ROWS).rows.filter(({ cells }) => cells.length > 1);
    return split.filter(({ cells }) => cells.some(isDate)).length * SAMPLE_ROWS + split.length;
  };
  return best(DELIMITERS, scoreOf) ?? ',';
}

function firstDataIndex(sample: readonly CsvRow[]): number {
  const dateColumns = sample.map((row) => (filledCells(row) > 1 && !isComment(row) ? row.cells.findIndex(isDate) : -1));
  const usual = commonest(dateColumns.filter((column) => column >= 0));
  if (usual !== undefined) return dateColumns.indexOf(usual);
  return sample.findIndex(({ cells }) => cells.some(looksLikeNumber));
}

function findHeader(above: readonly CsvRow[], width: number): CsvRow | undefined {
  const worded = above.filter((row) => !isComment(row) && !row.cells.some(looksLikeNumber)).reverse();
  const asWide = worded.filter(({ cells }) => cells.length === width);
  return best(asWide, filledCells) ?? worded.find((row) => filledCells(row) > 1);
}

/** Splits a file into cells, and tells its titles and header from its rows. */
export function parseCsvTable(text: string): CsvTable | CsvRefusal {
  if (text.length > MAX_CSV_BYTES) return { cause: 'too-large' };
  if (text.startsWith('PK\u0003\u0004')) return { cause: 'spreadsheet' };
  if (text.includes('\u0000')) return { cause: 'not-text' };

  const lines = text.replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(lines);
  const { rows: all, openQuote } = splitRows(lines, delimiter, MAX_CSV_ROWS + SAMPLE_ROWS + 1);
  if (openQuote !== null) return { cause: 'open-quote', line: openQuote };

  const start = firstDataIndex(all.slice(0, SAMPLE_ROWS));
  const rows = start < 0 ? [] : all.slice(start);
  if (rows.length > MAX_CSV_ROWS) return { cause: 'too-many-rows' };

  const sample = rows.slice(0, SAMPLE_ROWS).filter((row) => !isComment(row));
  const width = commonest(sample.map(({ cells }) => cells.length).filter((length) => length > 1));
  if (width === undefined) return { cause: 'no-readings' };

  const above = all.slice(0, start);
  const headerRow = findHeader(above, width);
  const names = headerRow?.cells ?? [];
  // Some programs end every row but the header with a separator.
  const padded = sample.every(({ cells }) => cells.length !== width || !cells.slice(names.length).some(Boolean));
  const length = headerRow && !padded ? names.length : Math.max(width, names.length);
  return {
    delimiter,
    header: Array.from({ length }, (_, column) => names[column] ?? ''),
    titles: above.filter((row) => row !== headerRow),
    rows,
  };
}
