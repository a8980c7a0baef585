import Papa from 'papaparse';
import { monthNamed } from './calendar-names';
import { isDateOrMonth } from './date-column';
import { best } from './lists';
import { looksLikeNumber } from './numbers';
import {
  MAX_COLUMNS,
  MAX_CSV_ROWS,
  MAX_FILE_BYTES,
  SAMPLE_ROWS,
  type CellSheet,
  type CsvRefusal,
  type CsvRow,
} from './table';

const SAMPLE_LENGTH = 50_000;
const DELIMITERS = ['\t', ';', ',', '|'];
const SPACES = ' ';

/** Stops after `limit` rows that are not blank. */
function splitRows(text: string, delimiter: string, limit: number): { rows: CsvRow[]; refusal: CsvRefusal | null } {
  const rows: CsvRow[] = [];
  let refusal: CsvRefusal | null = null;
  let line = 1;
  Papa.parse<string[]>(delimiter === SPACES ? text.replace(/[ \t]+/g, ' ').replace(/^ /gm, '') : text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      if (errors.length > 0) refusal ??= { cause: 'open-quote', line };
      if (data.slice(MAX_COLUMNS).some(Boolean)) refusal ??= { cause: 'too-many-columns' };
      const cells = data.slice(0, MAX_COLUMNS).map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells });
      line += data.reduce((lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines), 1);
      if (rows.length >= limit) parser.abort();
    },
  });
  return { rows, refusal };
}

const isFigureOrMonth = (cell: string): boolean => looksLikeNumber(cell) || monthNamed(cell) !== null;

/** Counting separators is not enough, since decimal commas are as regular as they are: the right one leaves the dates in cells of their own. */
function chooseDelimiter(text: string): string {
  const start = text.slice(0, SAMPLE_LENGTH);
  const splits = [...DELIMITERS, SPACES].map((delimiter) => {
    const rows = splitRows(start, delimiter, SAMPLE_ROWS).rows.filter(({ cells }) => cells.length > 1);
    return { delimiter, rows, dated: rows.filter(({ cells }) => cells.some(isDateOrMonth)).length };
  });
  // A space also splits a date from its time, so it has to do far better than the others.
  const byDates = best(splits, ({ delimiter, rows, dated }) =>
    delimiter === SPACES ? ((dated - 1) * SAMPLE_ROWS) / 2 : dated * SAMPLE_ROWS + rows.length,
  );
  if (byDates && byDates.dated > 1) return byDates.delimiter;
  const score = ({ rows, dated }: (typeof splits)[number]): number =>
    dated * 2 + rows.length + rows.flatMap(({ cells }) => cells.filter(isFigureOrMonth)).length;
  return best(splits.slice(0, DELIMITERS.length), score)?.delimiter ?? ',';
}

/** Splits a text file into cells. */
export function splitText(text: string): CellSheet | CsvRefusal {
  if (text.length > MAX_FILE_BYTES) return { cause: 'too-large' };
  if (text.startsWith('PK\u0003\u0004')) return { cause: 'spreadsheet' };
  if (text.includes('\u0000')) return { cause: 'not-text' };

  const lines = text.replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(lines);
  const limit = MAX_CSV_ROWS + SAMPLE_ROWS;
  const { rows, refusal } = splitRows(lines, delimiter, limit + 1);
  return refusal ?? (rows.length > limit ? { cause: 'too-many-rows' } : { name: '', delimiter, rows });
}
