export const MAX_FILE_BYTES = 10 * 2 ** 20;
export const MAX_UNPACKED_BYTES = 64 * 2 ** 20;
export const MAX_CSV_ROWS = 50_000;
/** Three years of days side by side. */
export const MAX_COLUMNS = 1200;

/** Enough rows to tell a file's layout, and the room left for its titles. */
export const SAMPLE_ROWS = 200;

export type CsvRefusal =
  | { cause: 'too-large' | 'unpacks-too-large' | 'too-many-rows' | 'too-many-columns' }
  | { cause: 'spreadsheet' | 'not-text' | 'locked' | 'damaged' | 'no-readings' }
  | { cause: 'open-quote'; line: number };

/** Where a row is in its file. */
export interface RowPlace {
  /** Counts from 1, as an editor does. */
  line: number;
  /** Set where a workbook has several. */
  sheet?: string;
  /** Set where the dates run across, so that `line` counts columns. */
  isColumn?: boolean;
}

export interface CsvRow extends RowPlace {
  cells: readonly string[];
}

/** The rows of a text file, or of one sheet of a workbook, that are not blank. */
export interface CellSheet {
  name: string;
  /** None in a workbook. */
  delimiter: string | null;
  rows: readonly CsvRow[];
}

export interface CsvTable extends CellSheet {
  /** One name a column, blank where the file gives none. */
  header: readonly string[];
  /** What stands above the first dated row, the header aside. */
  titles: readonly CsvRow[];
}

export const cellAt = ({ cells }: CsvRow, column: number): string => cells[column] ?? '';

export const filledCells = ({ cells }: CsvRow): number => cells.filter(Boolean).length;

export const isComment = (row: CsvRow): boolean => /^(#.|\/\/)/.test(cellAt(row, 0));

export const isRefusal = (parsed: object): parsed is CsvRefusal => 'cause' in parsed;

/** The first cells of a column that are not blank. */
export function sampleCells(rows: readonly CsvRow[], column: number, count = SAMPLE_ROWS): string[] {
  const cells: string[] = [];
  for (const row of rows) {
    if (cellAt(row, column) && !isComment(row) && cells.push(cellAt(row, column)) === count) break;
  }
  return cells;
}
