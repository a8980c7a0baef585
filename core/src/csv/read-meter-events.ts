import { readingTable, type Reading } from '../schemas';
import { restoreDefused } from './cell-text';
import type { ColumnReader } from './column-reader';
import { columnHeaded, HEADINGS } from './headings';
import { cellAt, type CsvRow } from './table';
import type { RowDetail } from './read-payments';

/** The counter rolled over, the meter was replaced, or the tank was filled. */
export type MeterEvent = Pick<Reading, 'rollover' | 'rolloverDigits' | 'replacement'> &
  Partial<Pick<Reading, 'confirmedUse' | 'added'>>;

const eventSchema = readingTable.fields
  .pick({ rollover: true, rolloverDigits: true, replacement: true, added: true })
  .partial({ added: true });

/** Reads back the rollovers, replacements and deliveries that an export wrote. */
export function readMeterEvents(
  reader: ColumnReader,
  header: readonly string[],
  zoneColumns: readonly number[],
): RowDetail<MeterEvent> {
  // "Old meter final 2" goes with "Reading 2", whichever zone that was chosen for.
  const zoneNumbers = zoneColumns.map((column) => /\d$/.exec(header[column] ?? '')?.[0] ?? '');
  const byZone = (heading: string): number[] => zoneNumbers.map((zone) => columnHeaded(header, `${heading} ${zone}`));
  const rolloverColumn = columnHeaded(header, HEADINGS.rolloverDigits);
  const serialColumn = columnHeaded(header, HEADINGS.oldSerial);
  const capacityColumn = columnHeaded(header, HEADINGS.oldCapacity);
  const resetColumn = columnHeaded(header, HEADINGS.reset);
  const finalColumns = byZone(HEADINGS.oldFinal);
  const startColumns = byZone(HEADINGS.newStart);
  const replacementColumns = [...finalColumns, ...startColumns];
  if (rolloverColumn < 0 && replacementColumns.every((column) => column < 0)) return () => undefined;
  const finals = finalColumns.map((column) => reader.numbers(column));
  const starts = startColumns.map((column) => reader.numbers(column));
  const addedColumns = byZone(HEADINGS.added);
  const added = addedColumns.map((column) => reader.numbers(column));
  const oldMultipliers = reader.numbers(columnHeaded(header, HEADINGS.oldMultiplier));
  const underReview = reader.cells(columnHeaded(header, 'Status')).map((status) => status === 'needs review');
  const lastSound = underReview.lastIndexOf(false);

  return (index) => {
    const cell = (column: number): string => cellAt(reader.rows[index] as CsvRow, column);
    const digits = (column: number): number | null => (cell(column) ? Number(cell(column)) : null);
    const replaced = replacementColumns.some(cell);
    const rolloverDigits = digits(rolloverColumn);
    const isFilled = addedColumns.some(cell);
    if (!replaced && !isFilled && rolloverDigits === null) return undefined;
    const replacement = {
      oldFinal: finals.map((values) => values[index]),
      newStart: starts.map((values) => values[index]),
      oldSerial: restoreDefused(cell(serialColumn)) || null,
      oldCapacity: digits(capacityColumn),
      ...(oldMultipliers[index] && { oldMultiplier: oldMultipliers[index] }),
      ...(cell(resetColumn) === 'yes' && { reset: true }),
    };
    const event = { rollover: rolloverDigits !== null, rolloverDigits, replacement: replaced ? replacement : null };
    const read = eventSchema.safeParse({
      ...event,
      ...(isFilled && { added: added.map((values) => values[index]) }),
    }).data;
    // An event that was under review stays unconfirmed. For a replacement, that also holds up every later reading.
    const isUnconfirmed = underReview[index] && (!replaced || index > lastSound);
    return read && isUnconfirmed ? { ...read, confirmedUse: zoneColumns.map(() => '0') } : (read ?? 'unreadable');
  };
}
