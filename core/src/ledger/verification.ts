import { monthsLater, type Day } from '../values';
import type { Ledger } from './entry';
import { changesDevice } from './lookup';

/** No new meter's seal runs out this soon. */
const SHORTEST_SEAL_MONTHS = 12;

/** When the device in use must be verified. None where the stored date is that of one that was replaced. */
export function verifyByOf(ledger: Ledger): Day | null {
  const { verifyBy } = ledger.meter;
  if (!verifyBy) return null;
  const since = monthsLater(verifyBy, -SHORTEST_SEAL_MONTHS);
  return ledger.entries.some(({ reading }) => changesDevice(reading) && reading.takenOn > since) ? null : verifyBy;
}
