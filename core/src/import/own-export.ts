import { columnHeaded, HEADINGS } from '../csv/headings';
import { best } from '../csv/lists';
import { numberSenses } from '../csv/numbers';
import type { CsvReadings } from '../csv/read-readings';
import { skip, type SkippedRow } from '../csv/skipped-rows';
import { cellAt, sampleCells, type CsvRow, type CsvTable } from '../csv/table';
import type { Entry } from '../ledger';
import { meterTable, type Meter, type Tariff } from '../schemas';
import { addDays, monthsBetween, toDecimal, toFixed, type Day, type Decimal, type Fixed } from '../values';

export type Fees = Pick<Meter, 'fixedFee' | 'pastFees' | 'feeBasis'>;

export interface ExportedPrices {
  tariffs: Pick<Tariff, 'validFrom' | 'zoneRates'>[];
  fees: Fees;
  /** The amount that the file gives each priced day. */
  amounts: ReadonlyMap<Day, Fixed | null>;
}

interface PricedRow {
  after: Day;
  through: Day;
  rates: Decimal[];
  fee: Fixed;
  amount: Fixed | null;
}

const EXPORT_HEADINGS = [HEADINGS.date, HEADINGS.meter, 'Unit', 'Fee', HEADINGS.amount, 'Currency', 'Status'];
const NO_FEES: Fees = { fixedFee: null, pastFees: [], feeBasis: null };

/** The columns `Reading`, or `Reading 1` and so on, that this meter's rows fill. */
export const exportedZoneColumns = ({ header, rows }: CsvTable): number[] =>
  header.flatMap((name, column) => (/^reading( \d)?$/i.test(name) && sampleCells(rows, column, 1)[0] ? column : []));

export const isOwnExport = (table: CsvTable): boolean =>
  EXPORT_HEADINGS.every((heading) => columnHeaded(table.header, heading) >= 0) && exportedZoneColumns(table).length > 0;

/** What an export repeats in each row of a meter. Blank in any other file. */
export const exportedCell = (table: CsvTable, heading: string): string =>
  (isOwnExport(table) && sampleCells(table.rows, columnHeaded(table.header, heading), 1)[0]) || '';

/** An export's rows of derived meters and services, which have nothing to import. */
export function workedOutRows(table: CsvTable): SkippedRow[] {
  const column = columnHeaded(table.header, HEADINGS.kind);
  return table.rows
    .filter((row) => ['derived', 'service'].includes(cellAt(row, column)))
    .map((row) => skip(row, 'worked-out'));
}

function pricedRows(table: CsvTable, zoneColumns: readonly number[], { readings, rowOf }: CsvReadings): PricedRow[] {
  const rows = readings.map(({ takenOn }) => rowOf.get(takenOn) as CsvRow);
  const cells = (heading: string): string[] => {
    const column = columnHeaded(table.header, heading);
    return rows.map((row) => cellAt(row, column));
  };
  const numbers = (heading: string): readonly (Decimal | null)[] => numberSenses(cells(heading))[0]?.values ?? [];
  const rates = zoneColumns.map((column) => numbers(table.header[column]?.replace(/reading/i, 'Rate') ?? ''));
  const [fees, amounts, statuses] = [numbers('Fee'), numbers(HEADINGS.amount), cells('Status')];
  let lastSound: Day | undefined;
  return readings.flatMap(({ takenOn }, row) => {
    const [after, amount] = [lastSound, amounts[row]];
    if (statuses[row] !== 'needs review') lastSound = takenOn;
    if (!after || statuses[row] !== 'priced') return [];
    const zoneRates = rates.flatMap((zone) => zone[row] ?? []);
    return {
      after,
      through: takenOn,
      rates: zoneRates,
      fee: toFixed(fees[row] ?? '0'),
      amount: amount ? toFixed(amount) : null,
    };
  });
}

/** The fees that give each row's, counted by the month or by the reading. None if no fees would. */
function feesBy(feeBasis: 'month' | 'reading', rows: readonly PricedRow[]): Fees | [] {
  const fees: Fees = { ...NO_FEES, pastFees: [], feeBasis };
  let isFirst = true;
  for (const { after, through, fee } of rows) {
    const count = BigInt(feeBasis === 'month' ? monthsBetween(after, through) : 1);
    if (count === 0n ? fee > 0n : fee % count > 0n) return [];
    if (count === 0n) continue;
    const each = fee === 0n ? null : toDecimal(fee / count);
    if (!isFirst && each !== fees.fixedFee) fees.pastFees.push({ before: addDays(after, 1), fee: fees.fixedFee });
    [fees.fixedFee, isFirst] = [each, false];
  }
  return meterTable.fields.shape.pastFees.safeParse(fees.pastFees).success ? fees : [];
}

/** The plain tariffs and fees that an export's rows show. A price starts on the first day that it is known to cover. */
export function readExportedPrices(
  table: CsvTable,
  zoneColumns: readonly number[],
  file: CsvReadings,
): ExportedPrices | null {
  const rows = isOwnExport(table) ? pricedRows(table, zoneColumns, file) : [];
  if (rows.length === 0) return null;
  const bases = (['month', 'reading'] as const).flatMap((basis) => feesBy(basis, rows));
  const fees = best(bases, ({ pastFees }) => -pastFees.length) ?? NO_FEES;
  const basesAgree =
    rows.every(({ fee }) => fee === 0n) || rows.every(({ after, through }) => monthsBetween(after, through) === 1);
  return {
    tariffs: rows
      .filter(({ rates }, row) => rates.length === zoneColumns.length && rates.join() !== rows[row - 1]?.rates.join())
      .map(({ after, rates }) => ({ validFrom: addDays(after, 1), zoneRates: rates })),
    // Where both bases agree, the choice is still the user's.
    fees: basesAgree ? { ...fees, feeBasis: null } : fees,
    amounts: new Map(rows.map(({ through, amount }) => [through, amount])),
  };
}

export const giveSameAmounts = ({ amounts }: ExportedPrices, entries: readonly Entry[]): boolean =>
  entries.every(({ reading, amount }) => (amounts.get(reading.takenOn) ?? amount) === amount);
