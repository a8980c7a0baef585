import { compareText, type Day, type Decimal } from '../values';
import { bareValue } from './cell-text';
import { chooseRows, type RowChoice } from './choose-rows';
import { ColumnReader } from './column-reader';
import { parseDateCell, parseTimeCell } from './date-cell';
import { cellAt, isRefusal, parseCsvTable, type CsvRefusal, type CsvRow, type CsvTable } from './parse-table';
import type { CsvQuestion } from './questions';
import { readMeterEvents, type MeterEvent } from './read-meter-events';
import { readPayments, type CsvPayment } from './read-payments';
import { countSteps } from './settle-form';
import { skip, type SkippedRow } from './skipped-rows';

export interface CsvOptions extends RowChoice {
  dateColumn: number;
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
  const { header } = table;
  const { dateColumn, zoneColumns, answers, unit, today } = options;
  const { rows, skipped, questions: aboutRows } = chooseRows(table, options);
  const reader = new ColumnReader(rows, answers, today);
  const dateCells = reader.cells(dateColumn).map(parseDateCell);
  const days = reader.dates(dateColumn, dateCells);
  // A row of totals or averages has no say in how the readings are written.
  const datedCells = (column: number): string[] =>
    rows.map((row, index) => (dateCells[index] ? cellAt(row, column) : ''));
  const zones = zoneColumns.map((column) => reader.numbers(column, unit, datedCells(column)));
  const paymentAt = readPayments(reader, header);
  const eventAt = readMeterEvents(reader, header, zoneColumns);
  const asked = [...aboutRows, ...reader.questions];
  const questions = asked.filter(({ answer }) => answer === null);
  const answered = asked.filter(({ answer }) => answer !== null);
  if (questions.length > 0) return { ...NOTHING, questions, answered };

  const readRow = (row: CsvRow, index: number): CsvReading | SkippedRow => {
    const takenOn = days[index];
    const values = zones.map((column) => column[index]).filter((value) => typeof value === 'string');
    const cells = values.length < zones.length ? zoneColumns.map((column) => bareValue(cellAt(row, column))) : null;
    if (cells && !cells.some(Boolean)) return skip(row, 'no-value');
    if (!takenOn) return skip(row, 'bad-date', cellAt(row, dateColumn));
    if (today !== undefined && takenOn > today) return skip(row, 'future', cellAt(row, dateColumn));
    if (cells) {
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
    const seconds = dateCells[index]?.seconds ?? parseTimeCell(cellAt(row, dateColumn + 1));
    if ('cause' in read) skipped.push(read);
    else candidates.push({ reading: read, row, seconds });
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
