import { buildLedger, changeLedger, withLostReplacements, type Ledger } from '../ledger';
import { changePayments, withKeptFigures } from '../payments';
import type { Meter, Reading, Row, TableName } from '../schemas';
import type { KeyedRow, RowReader } from './row-index';

type MeterTable = Extract<TableName, 'tariff' | 'reading' | 'payment'>;

const isDeletedReplacement = ({ deletedAt, replacement }: Reading): boolean => Boolean(deletedAt && replacement);

const deletedReplacements = (rows: RowReader, { id }: Meter): Reading[] =>
  rows.allDeleted('reading').filter((reading) => reading.meterId === id && isDeletedReplacement(reading));

/** The ledger of a meter that takes readings, from all of its rows. */
export function counterLedger(rows: RowReader, meter: Meter): Ledger {
  const own = <T extends MeterTable>(table: T): Row<T>[] => rows.liveWhere(table, 'meterId', meter.id);
  const readings = withLostReplacements(meter, own('reading'), deletedReplacements(rows, meter));
  return { ...buildLedger(meter, own('tariff'), readings), payments: own('payment').map(withKeptFigures) };
}

/** The same ledger, but worked out from the one before. `changed` has the meter's changed rows, and what each was. */
export function changedCounterLedger(rows: RowReader, before: Ledger, changed: readonly KeyedRow[]): Ledger {
  const { meter } = before;
  const versionsIn = <T extends MeterTable>(wanted: T): Row<T>[] =>
    changed.filter((item): item is KeyedRow & KeyedRow<T> => item.table === wanted).map(({ row }) => row as Row<T>);
  const liveAmong = <T extends MeterTable>(table: T, versions: Row<T>[]): Row<T>[] =>
    [...new Set(versions)].filter((row) => rows.live(table, row.id) === row);
  const [tariffs, readings, payments] = [versionsIn('tariff'), versionsIn('reading'), versionsIn('payment')];

  // Any reading may come to stand in for a deleted replacement, or cease to.
  if (readings.some(isDeletedReplacement) || (readings.length > 0 && deletedReplacements(rows, meter).length > 0)) {
    return counterLedger(rows, meter);
  }
  const ledger =
    tariffs.length + readings.length === 0
      ? before
      : changeLedger(before, {
          tariffs: rows.liveWhere('tariff', 'meterId', meter.id),
          readings: liveAmong('reading', readings),
          removed: readings,
        });
  if (payments.length === 0) return ledger;
  const added = liveAmong('payment', payments).map(withKeptFigures);
  return { ...ledger, payments: changePayments(before.payments ?? [], payments, added) };
}
