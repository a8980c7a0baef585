import type { FeeBasis, Meter, Reading, Tariff } from '../schemas';
import { monthsBetween, type Fixed } from '../values';
import { buildLedger } from './build-ledger';
import type { Entry, Ledger } from './entry';
import { totalAmount } from './lookup';

/** What an edit would do to one meter. Rows replace those with the same id. */
export interface LedgerChange {
  meter?: Partial<Meter>;
  tariffs?: readonly Tariff[];
  readings?: readonly Reading[];
  removedIds?: readonly string[];
}

export interface FeeQuestion {
  /** How many readings the answer changes. */
  readings: number;
  /** What those readings come to under each answer. */
  amounts: Record<FeeBasis, Fixed>;
}

export interface ChangePreview {
  after: Ledger;
  /** Readings that the change does not itself add or remove, and whose amount it moves. */
  changed: Entry[];
  /** Readings that the change would put under review. */
  newlyUnderReview: Entry[];
  feeQuestion: FeeQuestion | null;
}

const readingsOf = (ledger: Ledger): Reading[] => ledger.entries.map(({ reading }) => reading);

function replaceRows<T extends { id: string }>(
  rows: readonly T[],
  put: readonly T[],
  removedIds: readonly string[],
): T[] {
  const gone = new Set([...removedIds, ...put.map(({ id }) => id)]);
  return [...rows.filter(({ id }) => !gone.has(id)), ...put];
}

export function changeLedger(
  ledger: Ledger,
  { meter, tariffs = [], readings = [], removedIds = [] }: LedgerChange,
): Ledger {
  const changed = buildLedger(
    meter ? { ...ledger.meter, ...meter } : ledger.meter,
    replaceRows(ledger.tariffs, tariffs, removedIds),
    replaceRows(readingsOf(ledger), readings, removedIds),
    ledger,
  );
  return { ...changed, payments: ledger.payments };
}

const dependsOnFeeBasis = ({ fee, previous, reading }: Entry): boolean =>
  fee > 0n && previous !== null && monthsBetween(previous.takenOn, reading.takenOn) !== 1;

/** Set while the user has not chosen a fee basis and the two bases give different amounts. */
export function feeQuestionOf(ledger: Ledger): FeeQuestion | null {
  if (ledger.meter.feeBasis !== null) return null;
  const affected = ledger.entries.filter(dependsOnFeeBasis);
  if (affected.length === 0) return null;
  const ids = new Set(affected.map(({ reading }) => reading.id));
  const monthly = changeLedger(ledger, { meter: { feeBasis: 'month' } }).entries.filter(({ reading }) =>
    ids.has(reading.id),
  );
  return { readings: affected.length, amounts: { reading: totalAmount(affected), month: totalAmount(monthly) } };
}

export function previewChange(ledger: Ledger, change: LedgerChange): ChangePreview {
  const after = changeLedger(ledger, change);
  const before = new Map(ledger.entries.map((entry) => [entry.reading.id, entry]));
  const changed: Entry[] = [];
  const newlyUnderReview: Entry[] = [];
  for (const entry of after.entries) {
    const old = before.get(entry.reading.id);
    if (!old) continue;
    // Pricing a reading for the first time changes nothing that the user has seen or paid.
    if (old.amount !== null && old.amount !== entry.amount) changed.push(entry);
    if (entry.status === 'needs-review' && old.status !== 'needs-review') newlyUnderReview.push(entry);
  }
  return { after, changed, newlyUnderReview, feeQuestion: feeQuestionOf(after) };
}
