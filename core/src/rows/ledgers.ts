import {
  derivedLedger,
  followMovedEntry,
  inputsOf,
  kindOf,
  serviceLedger,
  traitsOf,
  withStoredMarks,
  type DerivedInput,
  type Ledger,
} from '../ledger';
import { withKeptFigures } from '../payments';
import type { Household, Meter } from '../schemas';
import { compareText, groupBy, type Day } from '../values';
import { changedCounterLedger, counterLedger } from './counter-ledger';
import type { MeterSummary } from './meter-summary';
import { isShown } from './parents';
import { pendingLedger } from './pending-ledger';
import type { KeyedRow, RowReader } from './row-index';

type Ledgers = ReadonlyMap<string, Ledger>;

export type StoredSummary = (meterId: string) => MeterSummary | undefined;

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

const shownMeters = (rows: RowReader): Meter[] =>
  inMeterOrder(
    rows,
    rows.allLive('meter').filter((meter) => isShown(rows, 'meter', meter)),
  );

/** Those that take readings come first, since the others are worked out from them. */
function ledgersOf(
  meters: readonly Meter[],
  counter: (meter: Meter) => Ledger,
  workedOut: (meter: Meter, counters: Ledgers) => Ledger,
): Ledgers {
  const counters = new Map(
    meters.filter((meter) => traitsOf(meter).takesReadings).map((meter) => [meter.id, counter(meter)]),
  );
  return new Map(meters.map((meter) => [meter.id, counters.get(meter.id) ?? workedOut(meter, counters)]));
}

const withOwnPayments = (rows: RowReader, ledger: Ledger): Ledger => ({
  ...ledger,
  payments: rows
    .liveWhere('payment', 'meterId', ledger.meter.id)
    .map((share) => followMovedEntry(ledger, withKeptFigures(share))),
});

/** `before`, with the same meter and tariffs, only saves work. */
function workedOutLedger(rows: RowReader, meter: Meter, counters: Ledgers, today: Day, before?: Ledger): Ledger {
  const tariffs = rows.liveWhere('tariff', 'meterId', meter.id);
  const built =
    kindOf(meter) === 'derived'
      ? derivedLedger(meter, tariffs, inputsOf(meter, counters), before)
      : serviceLedger(meter, tariffs, today);
  return withOwnPayments(rows, withStoredMarks(built, rows.liveWhere('reading', 'meterId', meter.id)));
}

/**
 * Every meter's ledger. Those with a stored summary are left pending, and read `rows` when they are built.
 * So `refreshLedgers` must hear of a change, and build the ledger that it touches, before `rows` takes that change.
 */
export function openLedgers(rows: RowReader, today: Day, storedSummary: StoredSummary): Ledgers {
  function open(meter: Meter, build: () => Ledger): Ledger {
    // A service has new bills as the days pass, with no save that would store them.
    const summary = kindOf(meter) !== 'service' && storedSummary(meter.id);
    return summary ? pendingLedger(meter, summary, build) : build();
  }
  return ledgersOf(
    shownMeters(rows),
    (meter) => open(meter, () => counterLedger(rows, meter)),
    (meter, counters) => open(meter, () => workedOutLedger(rows, meter, counters, today)),
  );
}

/** Rebuilds the meters whose rows changed, those that are derived from them, and on a new day the services. */
export function refreshLedgers(
  before: { ledgers: Ledgers; today: Day },
  rows: RowReader,
  changed: readonly KeyedRow[],
  today: Day,
): Ledgers {
  const changes = groupBy(changed, meterIdOf);

  function counter(meter: Meter): Ledger {
    const [kept, own] = [before.ledgers.get(meter.id), changes.get(meter.id)];
    if (kept?.meter !== meter) return counterLedger(rows, meter);
    return own ? changedCounterLedger(rows, kept, own) : kept;
  }

  function workedOut(meter: Meter, counters: Ledgers): Ledger {
    const [kept, own] = [before.ledgers.get(meter.id), changes.get(meter.id)];
    if (kept?.meter !== meter || own?.some(({ table }) => table !== 'payment')) {
      return workedOutLedger(rows, meter, counters, today);
    }
    const holds = kindOf(meter) === 'derived' ? hasInputs(kept, inputsOf(meter, counters)) : today === before.today;
    if (!holds) return workedOutLedger(rows, meter, counters, today, kept);
    return own ? withOwnPayments(rows, kept) : kept;
  }

  return ledgersOf(shownMeters(rows), counter, workedOut);
}
