import type { Day, Decimal } from '../values';
import { bareValue, isGarbled } from './cell-text';
import { chooseRows, type RowChoice } from './choose-rows';
import { ColumnReader } from './column-reader';
import { parseTimeCell } from './date-cell';
import { parseDateColumn } from './date-column';
import type { CsvQuestion } from './questions';
import { readMeterEvents, type MeterEvent } from './read-meter-events';
import { readPayments, type CsvPayment } from './read-payments';
import { skip, type SkipCause, type SkippedRow } from './skipped-rows';
import { cellAt, type CsvRow, type CsvTable } from './table';

export interface CsvOptions extends RowChoice {
  dateColumn: number;
  /** The unit that may follow a value. Without it, kWh and m³ may. */
  unit?: string;
  /** Rows dated after it are left out. */
  today?: Day;
}

interface RowOptions extends CsvOptions {
  /** Where a row stands for a stretch of time, the column in which that ends. */
  endColumn?: number | null;
  /** Takes a row whose payment is unclear as one with no payment, where it would be left out. */
  keepsUnclearPayments?: boolean;
  /** What a blank zone stands for in a row that has others. */
  blankZone?: Decimal;
  /** Reads figures below zero, as in the net use of a home that feeds in. */
  isSigned?: boolean;
}

export interface CsvReading {
  takenOn: Day;
  values: Decimal[];
  payment?: CsvPayment;
  event?: MeterEvent;
}

export interface DatedRow {
  reading: CsvReading;
  row: CsvRow;
  /** Since midnight. */
  seconds?: number | null;
  endsOn?: Day | null;
}

export interface DatedRows {
  /** In the file's order. Empty while a question is open. */
  rows: DatedRow[];
  /** Open and answered ones alike. */
  questions: CsvQuestion[];
  skipped: SkippedRow[];
}

const MINUS = /^[-−](?=.)/;
const NO_VALUE = /^[-–—]?$/;

const skipUnreadable = (row: CsvRow, cause: SkipCause, cell: string): SkippedRow =>
  skip(row, isGarbled(cell) ? 'garbled' : cause, cell);

/** Reads each row's day and figures. Every row that is not read is listed with its cause. */
export function readDatedRows(table: CsvTable, options: RowOptions): DatedRows {
  const { header } = table;
  const { dateColumn, endColumn, zoneColumns, answers, unit, today } = options;
  const { rows, skipped, questions: aboutRows } = chooseRows(table, options);
  const reader = new ColumnReader(rows, answers, today);
  const column = parseDateColumn(reader.cells(dateColumn));
  const days = reader.dates(dateColumn, column);
  const ends = endColumn == null ? [] : reader.dates(endColumn);
  const dated = 'dates' in column ? column.dates : column.months;
  // A row of totals or averages has no say in how the readings are written.
  const datedCells = (zone: number): string[] => rows.map((row, index) => (dated[index] ? cellAt(row, zone) : ''));
  const zones = zoneColumns.map((zone) => {
    const cells = datedCells(zone);
    if (!options.isSigned) return reader.numbers(zone, unit, cells);
    const sizes = reader.numbers(
      zone,
      unit,
      cells.map((cell) => cell.replace(MINUS, '')),
    );
    return sizes.map((size, row) => (size && MINUS.test(cells[row] ?? '') ? `-${size}` : size));
  });
  const paymentAt = readPayments(reader, header);
  const eventAt = readMeterEvents(reader, header, zoneColumns);
  const questions = [...aboutRows, ...reader.questions];
  if (questions.some(({ answer }) => answer === null)) return { rows: [], questions, skipped: [] };

  const readRow = (row: CsvRow, index: number): CsvReading | SkippedRow => {
    const takenOn = days[index];
    const values = zones.flatMap((zone) => zone[index] ?? options.blankZone ?? []);
    const cells = zones.some((zone) => !zone[index]) ? zoneColumns.map((zone) => bareValue(cellAt(row, zone))) : null;
    if (cells?.every((cell) => NO_VALUE.test(cell))) return skip(row, 'no-value');
    if (!takenOn) return skipUnreadable(row, 'bad-date', cellAt(row, dateColumn));
    if (today !== undefined && takenOn > today) return skip(row, 'future', cellAt(row, dateColumn));
    const unread = cells?.find((cell, zone) => !NO_VALUE.test(cell) && !zones[zone]?.[index]);
    if (unread) return skipUnreadable(row, 'bad-number', unread);
    if (values.length < zones.length) return skip(row, 'missing-zone');
    const payment = paymentAt(index);
    const event = eventAt(index);
    if (payment === 'unreadable' && !options.keepsUnclearPayments) return skip(row, 'bad-payment');
    if (event === 'unreadable') return skip(row, 'bad-event');
    return { takenOn, values, ...(typeof payment === 'object' && { payment }), ...(event && { event }) };
  };

  const read: DatedRow[] = [];
  rows.forEach((row, index) => {
    const reading = readRow(row, index);
    const time = 'dates' in column ? column.dates[index]?.seconds : null;
    if ('cause' in reading) skipped.push(reading);
    else read.push({ reading, row, seconds: time ?? parseTimeCell(cellAt(row, dateColumn + 1)), endsOn: ends[index] });
  });
  return { rows: read, questions, skipped };
}
