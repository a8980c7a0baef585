import type { Day } from '../values';
import { readDatedRows, type CsvOptions, type CsvReading, type DatedRows } from './dated-rows';
import { parseCsvTable } from './find-table';
import { oneADay } from './one-a-day';
import type { CsvQuestion } from './questions';
import type { SkippedRow } from './skipped-rows';
import { isRefusal, type CsvRefusal, type CsvRow } from './table';

export interface CsvReadings {
  /** Oldest first, one a date. Empty while a question is open. */
  readings: CsvReading[];
  /** The row from which each reading came. */
  rowOf: ReadonlyMap<Day, CsvRow>;
  questions: CsvQuestion[];
  /** Questions that `answers` settled, so that an answer can be shown and changed. */
  answered: CsvQuestion[];
  skipped: SkippedRow[];
  refusal: CsvRefusal | null;
}

/** `kept` is what became of the rows that were read: one a day, oldest first. */
export const toReadings = (read: DatedRows, kept: Pick<DatedRows, 'rows' | 'skipped'>): CsvReadings => ({
  readings: kept.rows.map(({ reading }) => reading),
  rowOf: new Map(kept.rows.map(({ reading, row }) => [reading.takenOn, row])),
  questions: read.questions.filter(({ answer }) => answer === null),
  answered: read.questions.filter(({ answer }) => answer !== null),
  skipped: [...read.skipped, ...kept.skipped].sort((a, b) => a.line - b.line),
  refusal: null,
});

/** Reads a file's readings. Every line that is not blank or the header becomes a reading or a skipped row. */
export function readReadingsCsv(text: string, options: CsvOptions): CsvReadings {
  const table = parseCsvTable(text);
  const read = isRefusal(table) ? { rows: [], questions: [], skipped: [] } : readDatedRows(table, options);
  return { ...toReadings(read, oneADay(read.rows)), refusal: isRefusal(table) ? table : null };
}
