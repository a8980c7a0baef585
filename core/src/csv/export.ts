import Papa from 'papaparse';
import { kindOf, traitsOf, type Entry, type Ledger } from '../ledger';
import { hasFigure, sharesOn, standingOf, type Share } from '../payments';
import { linesOf, plainFeesIn, type BillLine } from '../pricing';
import { sum, toDecimal, toMoney, type Decimal, type Fixed } from '../values';
import { defuseFormulas } from './cell-text';
import { BYTE_ORDER_MARK, DELIMITERS, distinctName, type ExportSettings } from './export-format';
import { HEADINGS, SETTLED } from './headings';
import { writeNumber } from './numbers';

export type { ExportSettings };
export { writePaymentsCsv } from './export-payments';

type Text = string | number | false | null | undefined;
type Column = [heading: string, cell: (entry: Entry) => string];

const LINE_HEADINGS: Record<BillLine['kind'], string> = {
  unit: 'Unit charges',
  fixed: 'Fixed charges',
  percent: 'Tax and discounts',
  minimum: 'Minimum charge',
};

const money = (value: Fixed | null): Decimal | null => (value === null ? null : toMoney(value));

function paidWord(shares: readonly Share[]): string {
  if (shares.length === 0) return 'no';
  return shares.length === 1 && shares[0]?.row.paidAmount === null ? SETTLED : 'yes';
}

const paidAmount = (shares: readonly Share[]): Decimal | null =>
  shares.some(hasFigure) ? toMoney(sum(shares.map(({ paid }) => paid))) : null;

const chargesOf = (entry: Entry, wanted: string): Fixed | null =>
  entry.bill && sum(linesOf(entry).lines.map(({ kind, amount }) => (kind === wanted ? amount : 0n)));

/** The columns are the same for every meter of a file. */
interface Layout extends ExportSettings {
  zoneCount: number;
  isItemised: boolean;
  hasReset: boolean;
  hasOtherKinds: boolean;
}

function columnsOf(ledger: Ledger, meterName: string, layout: Layout): Column[] {
  const { meter } = ledger;
  const { decimalMark, currency, zoneCount, isItemised, hasReset, hasOtherKinds } = layout;
  const paidFor = (entry: Entry): Share[] => sharesOn(standingOf(ledger, entry));
  const format = { delimiter: DELIMITERS[decimalMark] };
  // Only text can need quotes. Quoting whole rows would take most of an export's time.
  const textCell = (value: Text): string => (value ? Papa.unparse([[defuseFormulas(String(value))]], format) : '');
  const plain = (heading: string, read: (entry: Entry) => Text): Column => [
    heading,
    (entry) => String(read(entry) || ''),
  ];
  const constant = (heading: string, value: Text): Column => {
    const cell = textCell(value);
    return [heading, () => cell];
  };
  const number = (heading: string, read: (entry: Entry) => Decimal | null | undefined): Column => [
    heading,
    (entry) => writeNumber(read(entry) ?? '', decimalMark),
  ];
  const byZone = (heading: string, read: (entry: Entry) => readonly (Decimal | Fixed)[] | null | undefined): Column[] =>
    Array.from({ length: zoneCount }, (_, zone) =>
      number(zoneCount === 1 ? heading : `${heading} ${zone + 1}`, (entry) => {
        const value = read(entry)?.[zone];
        return typeof value === 'bigint' ? toDecimal(value) : value;
      }),
    );
  const byKindOfLine = [
    ...Object.entries(LINE_HEADINGS).map(([kind, heading]) =>
      number(heading, (entry) => money(chargesOf(entry, kind))),
    ),
    number('Rounding', (entry) => money(entry.bill && linesOf(entry).rounding)),
  ];
  const { hasUse } = traitsOf(meter);
  const ofKind = [
    constant(HEADINGS.kind, kindOf(meter)),
    constant(HEADINGS.utility, meter.utility),
    constant(HEADINGS.exportZones, meter.exportZones.map((zone) => zone + 1).join(' and ')),
    number(HEADINGS.multiplier, () => meter.multiplier),
    number(HEADINGS.oldMultiplier, ({ reading }) => reading.replacement?.oldMultiplier),
    ...byZone(HEADINGS.added, ({ reading }) => reading.added),
  ];

  return [
    plain(HEADINGS.date, ({ reading }) => reading.takenOn),
    constant(HEADINGS.meter, meterName),
    ...(zoneCount > 1 ? [constant('Zones', meter.zoneCount > 1 && meter.zoneNames.join(' / '))] : []),
    ...byZone(HEADINGS.reading, ({ reading }) => reading.values),
    ...byZone('Consumption', ({ consumption }) => (hasUse ? consumption : null)),
    constant('Unit', hasUse && meter.unit),
    ...byZone('Rate', ({ bill }) => (bill?.shares.length === 1 && !bill.tariff.lines ? bill.tariff.zoneRates : null)),
    number('Fee', ({ bill }) => money(bill && plainFeesIn(bill))),
    number(HEADINGS.amount, ({ amount }) => money(amount)),
    constant('Currency', currency),
    plain('Status', ({ status }) => status.replace('-', ' ')),
    plain(HEADINGS.paid, (entry) => paidWord(paidFor(entry))),
    plain(HEADINGS.paidOn, (entry) => paidFor(entry).pop()?.row.paidOn),
    number(HEADINGS.paidAmount, (entry) => paidAmount(paidFor(entry))),
    plain(
      HEADINGS.rolloverDigits,
      ({ reading }) => reading.rollover && (reading.rolloverDigits ?? meter.digitCapacity),
    ),
    ...byZone(HEADINGS.oldFinal, ({ reading }) => reading.replacement?.oldFinal),
    ...byZone(HEADINGS.newStart, ({ reading }) => reading.replacement?.newStart),
    [HEADINGS.oldSerial, ({ reading }) => textCell(reading.replacement?.oldSerial)],
    plain(HEADINGS.oldCapacity, ({ reading }) => reading.replacement?.oldCapacity),
    ...(hasReset ? [plain(HEADINGS.reset, ({ reading }) => reading.replacement?.reset && 'yes')] : []),
    ...(isItemised ? byKindOfLine : []),
    ...(hasOtherKinds ? ofKind : []),
  ];
}

const zonesIn = ({ meter, entries }: Ledger): number =>
  entries.reduce((most, { reading }) => Math.max(most, meter.zoneCount, reading.values.length), 1);

/** One row a reading, meter by meter and oldest first. */
export function writeReadingsCsv(ledgers: readonly Ledger[], settings: ExportSettings): string {
  const zoneCount = ledgers.reduce((most, ledger) => Math.max(most, zonesIn(ledger)), 1);
  const hasReset = ledgers.some(({ entries }) => entries.some(({ reading }) => reading.replacement?.reset));
  const isItemised = ledgers.some(({ tariffs }) => tariffs.some((tariff) => tariff.lines || tariff.split));
  const hasOtherKinds = ledgers.some(({ meter }) => kindOf(meter) !== 'counter' || meter.multiplier);
  const layout = { ...settings, zoneCount, isItemised, hasReset, hasOtherKinds };
  const lineOf = (cells: string[]): string => `${cells.join(DELIMITERS[settings.decimalMark])}\r\n`;
  const lines = ledgers.flatMap((ledger, index) => {
    const columns = columnsOf(ledger, distinctName(ledgers, ledger), layout);
    const rows = ledger.entries.map((entry) => lineOf(columns.map(([, cell]) => cell(entry))));
    return index === 0 ? [lineOf(columns.map(([heading]) => heading)), ...rows] : rows;
  });
  return BYTE_ORDER_MARK + lines.join('');
}
