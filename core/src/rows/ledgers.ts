import {
  buildLedger,
  derivedLedger,
  followMovedEntry,
  inputsOf,
  kindOf,
  serviceLedger,
  traitsOf,
  withLostReplacements,
  withStoredMarks,
  type DerivedInput,
  type Ledger,
} from '../ledger';
import { withKeptFigures } from '../payments';
import type { Household, Meter, Row, TableName } from '../schemas';
import { compareText, type Day } from '../values';
import { isShown } from './parents';
import type { KeyedRow, RowReader } from './row-index';

type Ledgers = ReadonlyMap<string, Ledger>;

export const oldestFirst = <T extends Pick<Household, 'createdAt' | 'id'>>(rows: T[]): T[] =>
  rows.sort((a, b) => compareText(a.createdAt ?? '', b.createdAt ?? '') || compareText(a.id, b.id));

function inMeterOrder(rows: RowReader, meters: Meter[]): Meter[] {
  function position({ id, householdId }: Meter): number {
    const index = rows.live('household', householdId)?.meterOrder.indexOf(id) ?? -1;
    return index < 0 ? Number.MAX_SAFE_INTEGER : index;
  }
  return oldestFirst(meters).sort((a, b) => position(a) - position(b));
}

const meterIdOf = ({ row }: KeyedRow): unknown => row && 'meterId' in row && row.meterId;

const hasInputs = (kept: Ledger, inputs: readonly DerivedInput[]): boolean =>
  kept.inputs?.length === inputs.length && inputs.every(({ entries }, at) => entries === kept.inputs?.[at]?.entries);

/** Rebuilds the meters whose rows changed, those that are derived from them, and on a new day the services. */
export function refreshLedgers(
  before: { ledgers: Ledgers; today: Day },
  rows: RowReader,
  changed: readonly KeyedRow[],
  today: Day,
): Ledgers {
  const withNewEntries = new Set(changed.filter(({ table }) => table !== 'payment').map(meterIdOf));
  const withNewPayments = new Set(changed.filter(({ table }) => table === 'payment').map(meterIdOf));
  const own = <T extends TableName>(table: T, { id }: Meter): Row<T>[] => rows.liveWhere(table, 'meterId', id);
  const isUntouched = (meter: Meter): boolean =>
    before.ledgers.get(meter.id)?.meter === meter && !withNewEntries.has(meter.id);

  function fromReadings(meter: Meter): Ledger {
    const kept = before.ledgers.get(meter.id);
    const readings = (): Row<'reading'>[] =>
      withLostReplacements(meter, own('reading', meter), rows.allDeleted('reading'));
    const built = kept && isUntouched(meter) ? kept : buildLedger(meter, own('tariff', meter), readings(), kept);
    const payments =
      kept && !withNewPayments.has(meter.id) ? kept.payments : own('payment', meter).map(withKeptFigures);
    return built.payments === payments ? built : { ...built, payments };
  }

  function workedOut(meter: Meter, counters: Ledgers): Ledger {
    const kept = isUntouched(meter) ? before.ledgers.get(meter.id) : undefined;
    const inputs = kindOf(meter) === 'derived' && inputsOf(meter, counters);
    const holds = kept && (inputs ? hasInputs(kept, inputs) : today === before.today);
    if (holds && !withNewPayments.has(meter.id)) return kept;
    const tariffs = own('tariff', meter);
    const rebuild = (): Ledger =>
      inputs ? derivedLedger(meter, tariffs, inputs, kept) : serviceLedger(meter, tariffs, today);
    const built = holds ? kept : withStoredMarks(rebuild(), own('reading', meter));
    return {
      ...built,
      payments: own('payment', meter).map((share) => followMovedEntry(built, withKeptFigures(share))),
    };
  }

  const meters = inMeterOrder(
    rows,
    rows.allLive('meter').filter((meter) => isShown(rows, 'meter', meter)),
  );
  const counters = new Map(
    meters.filter((meter) => traitsOf(meter).takesReadings).map((meter) => [meter.id, fromReadings(meter)]),
  );
  return new Map(meters.map((meter) => [meter.id, counters.get(meter.id) ?? workedOut(meter, counters)]));
}
