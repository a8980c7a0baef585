import Papa from 'papaparse';
import type { Entry, Ledger } from '../ledger';
import type { Meter } from '../schemas';
import { toDecimal, toMoney, type Decimal, type Fixed } from '../values';
import { defuseFormulas, labelKey } from './cell-text';
import { HEADINGS, SETTLED } from './headings';
import { writeNumber, type DecimalMark } from './numbers';

export interface ExportSettings {
  /** The device's. Where it is a comma, spreadsheets expect semicolons between cells. */
  decimalMark: DecimalMark;
  currency: string;
}

interface ExportRow extends Entry {
  meter: Meter;
  meterName: string;
}

type Column = [heading: string, cell: (row: ExportRow) => string];

/** Without it, Excel reads the file in a legacy encoding and garbles `m³`. */
const BYTE_ORDER_MARK = '\ufeff';

const money = (value: Fixed | null): Decimal | null => (value === null ? null : toMoney(value));

const paidWord = ({ reading }: Entry): string => (!reading.paid ? 'no' : reading.paidAmount === null ? SETTLED : 'yes');

const paidAmount = ({ reading, amount }: Entry): Decimal | null =>
  reading.paid ? (reading.paidAmount ?? money(amount)) : null;

function columnsOf(zoneCount: number, { decimalMark, currency }: ExportSettings): Column[] {
  const text = (heading: string, read: (row: ExportRow) => string | number | false | null | undefined): Column => [
    heading,
    (row) => defuseFormulas(String(read(row) || '')),
  ];
  const number = (heading: string, read: (row: ExportRow) => Decimal | null | undefined): Column => [
    heading,
    (row) => writeNumber(read(row) ?? '', decimalMark),
  ];
  const byZone = (
    heading: string,
    read: (row: ExportRow) => readonly (Decimal | Fixed)[] | null | undefined,
  ): Column[] =>
    Array.from({ length: zoneCount }, (_, zone) =>
      number(zoneCount === 1 ? heading : `${heading} ${zone + 1}`, (row) => {
        const value = read(row)?.[zone];
        return typeof value === 'bigint' ? toDecimal(value) : value;
      }),
    );

  return [
    text(HEADINGS.date, ({ reading }) => reading.takenOn),
    text(HEADINGS.meter, ({ meterName }) => meterName),
    ...(zoneCount > 1 ? [text('Zones', ({ meter }) => meter.zoneCount > 1 && meter.zoneNames.join(' / '))] : []),
    ...byZone(HEADINGS.reading, ({ reading }) => reading.values),
    ...byZone('Consumption', ({ consumption }) => consumption),
    text('Unit', ({ meter }) => meter.unit),
    ...byZone('Rate', ({ tariff }) => tariff?.zoneRates),
    number('Fee', ({ status, fee }) => money(status === 'priced' ? fee : null)),
    number(HEADINGS.amount, ({ amount }) => money(amount)),
    text('Currency', () => currency),
    text('Status', ({ status }) => status.replace('-', ' ')),
    text(HEADINGS.paid, paidWord),
    text(HEADINGS.paidOn, ({ reading }) => reading.paid && reading.paidOn),
    number(HEADINGS.paidAmount, paidAmount),
    text(
      HEADINGS.rolloverDigits,
      ({ reading, meter }) => reading.rollover && (reading.rolloverDigits ?? meter.digitCapacity),
    ),
    ...byZone(HEADINGS.oldFinal, ({ reading }) => reading.replacement?.oldFinal),
    ...byZone(HEADINGS.newStart, ({ reading }) => reading.replacement?.newStart),
    text(HEADINGS.oldSerial, ({ reading }) => reading.replacement?.oldSerial),
    text(HEADINGS.oldCapacity, ({ reading }) => reading.replacement?.oldCapacity),
  ];
}

/** Meters that share a name are numbered, so that a filter can still tell their rows apart. */
function distinctName(ledgers: readonly Ledger[], { meter }: Ledger): string {
  const namesakes = ledgers.filter((other) => labelKey(other.meter.name) === labelKey(meter.name));
  return namesakes.length > 1 ? `${meter.name} (${namesakes.findIndex((o) => o.meter === meter) + 1})` : meter.name;
}

/** One row a reading, meter by meter and oldest first. */
export function writeReadingsCsv(ledgers: readonly Ledger[], settings: ExportSettings): string {
  const rows = ledgers.flatMap((ledger) => {
    const meterName = distinctName(ledgers, ledger);
    return ledger.entries.map((entry): ExportRow => ({ ...entry, meter: ledger.meter, meterName }));
  });
  const zoneCount = rows.reduce(
    (most, { meter, reading }) => Math.max(most, meter.zoneCount, reading.values.length),
    1,
  );
  const columns = columnsOf(zoneCount, settings);
  const cells = [columns.map(([heading]) => heading), ...rows.map((row) => columns.map(([, cell]) => cell(row)))];
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells, { delimiter: settings.decimalMark === ',' ? ';' : ',' })}\r\n`;
}
