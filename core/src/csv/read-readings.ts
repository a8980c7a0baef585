import { compareText, type Day, type Decimal } from '../values';
import { bareValue, labelKey } from './cell-text';
import { ColumnReader, type CsvAnswers, type CsvQuestion } from './column-reader';
import { countSteps } from './dates';
import {
  cellAt,
  isComment,
  isRefusal,
  parseCsvTable,
  type CsvRefusal,
  type CsvRow,
  type CsvTable,
} from './parse-table';
import { readMeterEvents, type MeterEvent } from './read-meter-events';
import { readPayments, type CsvPayment } from './read-payments';

export interface CsvFilter {
  column: number;
  value: string;
}

export interface CsvOptions {
  /** Columns count from 0. */
  dateColumn: number;
  zoneColumns: readonly number[];
  /** Keeps only the rows in which a column has this value. */
  filter?: CsvFilter | null;
  answers?: CsvAnswers;
  /** The unit that may follow a value. Without it, kWh and m³ may. */
  unit?: string;
  /** Rows dated after it are left out. */
  today?: Day;
}

export interface CsvReading {
  takenOn: Day;
  values: Decimal[];
  payment?: CsvPayment;
  event?: MeterEvent;
}

/** Faults in the file first, then rows that are left out as a matter of course. */
export const SKIP_CAUSES = [
  'extra-cells',
  'bad-date',
  'future',
  'bad-number',
  'missing-zone',
  'too-many-digits',
  'bad-payment',
  'bad-event',
  'same-date',
  'already-there',
  'no-value',
  'filtered',
  'comment',
] as const;
export type SkipCause = (typeof SKIP_CAUSES)[number];

export interface SkippedRow {
  line: number;
  cause: SkipCause;
  /** The part of the row that is at fault. */
  text: string;
}

export interface CsvReadings {
  /** Oldest first, one a date. Empty while a question is open. */
  readings: CsvReading[];
  lineOf: ReadonlyMap<Day, number>;
  questions: CsvQuestion[];
  /** Questions that `answers` settled, so that an answer can be shown and changed. */
  answered: CsvQuestion[];
  skipped: SkippedRow[];
  refusal: CsvRefusal | null;
}

interface Candidate {
  reading: CsvReading;
  row: CsvRow;
  seconds: number | null;
}

const NOTHING: CsvReadings = {
  readings: [],
  lineOf: new Map(),
  questions: [],
  answered: [],
  skipped: [],
  refusal: null,
};

const skip = ({ line, cells }: CsvRow, cause: SkipCause, text?: string): SkippedRow => ({
  line,
  cause,
  text: text || cells.filter(Boolean).join(' · '),
});

export const matchesFilter = (row: CsvRow, { column, value }: CsvFilter): boolean =>
  labelKey(cellAt(row, column)) === labelKey(value);

/** A separator inside an unquoted cell, such as a decimal comma, moves every cell after it. */
function mayBeShifted({ cells }: CsvRow, { header, delimiter }: CsvTable): boolean {
  if (cells.length <= header.length) return false;
  const headed = cells.slice(0, header.length);
  if (headed.some((cell) => /\s#/.test(cell))) return false;
  // Only a comma can split a figure, so what follows figures alone is a note without a heading.
  return delimiter === ',' || headed.some((cell) => /[^\d\s.,:/-]/.test(cell));
}

function causeToPassOver(row: CsvRow, table: CsvTable, filter: CsvOptions['filter']): SkipCause | null {
  if (isComment(row)) return 'comment';
  if (mayBeShifted(row, table)) return 'extra-cells';
  return filter && !matchesFilter(row, filter) ? 'filtered' : null;
}

/** Keeps each date's later row: by its time, or else by the direction in which the file runs. */
function latestOfEachDay(candidates: readonly Candidate[], skipped: SkippedRow[]): Candidate[] {
  const { up, down } = countSteps(candidates.map(({ reading }) => reading.takenOn));
  const byDay = new Map<Day, Candidate>();
  for (const candidate of down > up ? [...candidates].reverse() : candidates) {
    const rival = byDay.get(candidate.reading.takenOn);
    const rivalIsLater = rival?.seconds != null && candidate.seconds !== null && rival.seconds > candidate.seconds;
    if (rival) skipped.push(skip((rivalIsLater ? candidate : rival).row, 'same-date'));
    if (!rivalIsLater) byDay.set(candidate.reading.takenOn, candidate);
  }
  return [...byDay.values()].sort((a, b) => compareText(a.reading.takenOn, b.reading.takenOn));
}

/** Reads a table that is already split, so that a change of column does not split the file again. */
export function readTableReadings(table: CsvTable, options: CsvOptions): CsvReadings {
  const { header, titles } = table;
  const { dateColumn, zoneColumns, filter, answers, unit, today } = options;
  const skipped = titles.map((row) => skip(row, 'comment'));
  const rows = table.rows.filter((row) => {
    const cause = causeToPassOver(row, table, filter);
    if (cause) skipped.push(skip(row, cause));
    return cause === null;
  });

  const reader = new ColumnReader(rows, answers, today);
  const dates = reader.dates(dateColumn);
  const zones = zoneColumns.map((column) => reader.numbers(column, unit));
  const paymentAt = readPayments(reader, header);
  const eventAt = readMeterEvents(reader, header, zoneColumns);
  const questions = reader.questions.filter(({ answer }) => answer === null);
  const answered = reader.questions.filter(({ answer }) => answer !== null);
  if (questions.length > 0) return { ...NOTHING, questions, answered };

  const readRow = (row: CsvRow, index: number): CsvReading | SkippedRow => {
    const takenOn = dates.days[index];
    const cells = zoneColumns.map((column) => bareValue(cellAt(row, column)));
    const values = zones.map((column) => column[index]).filter((value) => typeof value === 'string');
    if (!cells.some(Boolean)) return skip(row, 'no-value');
    if (!takenOn) return skip(row, 'bad-date', cellAt(row, dateColumn));
    if (today !== undefined && takenOn > today) return skip(row, 'future', cellAt(row, dateColumn));
    if (values.length < zones.length) {
      const unread = cells.find((cell, zone) => cell && !zones[zone]?.[index]);
      return skip(row, unread ? 'bad-number' : 'missing-zone', unread);
    }
    const payment = paymentAt(index);
    const event = eventAt(index);
    if (payment === 'unreadable') return skip(row, 'bad-payment');
    if (event === 'unreadable') return skip(row, 'bad-event');
    return { takenOn, values, ...(payment && { payment }), ...(event && { event }) };
  };

  const candidates: Candidate[] = [];
  rows.forEach((row, index) => {
    const read = readRow(row, index);
    if ('cause' in read) skipped.push(read);
    else candidates.push({ reading: read, row, seconds: dates.cells[index]?.seconds ?? null });
  });
  const kept = latestOfEachDay(candidates, skipped);
  return {
    ...NOTHING,
    readings: kept.map(({ reading }) => reading),
    lineOf: new Map(kept.map(({ reading, row }) => [reading.takenOn, row.line])),
    answered,
    skipped: skipped.sort((a, b) => a.line - b.line),
  };
}

/** Reads a file's readings. Every line that is not blank or the header becomes a reading or a skipped row. */
export function readReadingsCsv(text: string, options: CsvOptions): CsvReadings {
  const table = parseCsvTable(text);
  return isRefusal(table) ? { ...NOTHING, refusal: table } : readTableReadings(table, options);
}
