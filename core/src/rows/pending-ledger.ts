import { kindOf, type Ledger } from '../ledger';
import type { Meter } from '../schemas';
import type { MeterSummary } from './meter-summary';

const PARTS = ['tariffs', 'entries', 'payments'] as const;
const DERIVED_PARTS = [...PARTS, 'inputs', 'awaited'] as const;

const storedSummaries = new WeakMap<Ledger, MeterSummary>();

/** A ledger that is built when anything but its meter is first read. Until then its stored summary stands for it. */
export function pendingLedger(meter: Meter, summary: MeterSummary, build: () => Ledger): Ledger {
  const ledger = { meter } as Ledger;
  let built: Ledger | undefined;
  function whole(): Ledger {
    if (!built) {
      built = build();
      storedSummaries.delete(ledger);
    }
    return built;
  }
  for (const part of kindOf(meter) === 'derived' ? DERIVED_PARTS : PARTS) {
    Object.defineProperty(ledger, part, { enumerable: true, get: () => whole()[part] });
  }
  storedSummaries.set(ledger, summary);
  return ledger;
}

/** None once the ledger is built. */
export const storedSummaryOf = (ledger: Ledger): MeterSummary | undefined => storedSummaries.get(ledger);

export const isPending = (ledger: Ledger): boolean => storedSummaries.has(ledger);

export const buildPending = (ledger: Ledger): void => void ledger.entries;
