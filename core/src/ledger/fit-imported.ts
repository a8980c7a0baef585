import type { Reading } from '../schemas';
import { firstIndexWhere } from '../values';
import { buildLedger } from './build-ledger';
import { hasEvent, repeatsReplacement } from './consumption';
import { asConfirmed, counterUseOf } from './counter-events';
import { isSound, type Ledger } from './entry';
import { likelyFit } from './reading-fit';
import type { Neighbours } from './reading-place';

export interface FittedReadings {
  /** The file's readings for the dates that the meter lacks, oldest first. */
  added: Reading[];
  /** Stored readings whose event has passed to one of those, or now spans less. */
  changed: Reading[];
}

/** A file's rollover or replacement is confirmed for the use that it has within that file. */
function confirmWithinFile(ledger: Ledger, file: readonly Reading[]): readonly Reading[] {
  if (!file.some(hasEvent)) return file;
  return buildLedger(ledger.meter, [], file).entries.map((entry) => {
    const reading = entry.previous ? asConfirmed(ledger.meter, entry) : entry.reading;
    return reading.replacement && repeatsReplacement(ledger, reading) ? { ...reading, replacement: null } : reading;
  });
}

/** Fits a file's readings, oldest first, among the stored ones, so that the use between any two of those stays. */
export function fitImported(ledger: Ledger, file: readonly Reading[]): FittedReadings {
  const { meter, entries } = ledger;
  const taken = new Set(entries.map(({ reading }) => reading.takenOn));
  const added = confirmWithinFile(ledger, file).filter(({ takenOn }) => !taken.has(takenOn));
  const firstAfter = (reading: Reading): number => firstIndexWhere(added, ({ takenOn }) => takenOn > reading.takenOn);
  const changed: Reading[] = [];

  for (const entry of entries) {
    const { previous, reading } = entry;
    if (!previous || !hasEvent(reading) || !isSound(entry)) continue;
    let next = asConfirmed(meter, entry);
    let around: Neighbours = { meter, previous, next, former: null, total: counterUseOf(meter, entry) };
    for (let index = firstAfter(previous), end = firstAfter(reading); index < end; index++) {
      const fit = likelyFit(around, added[index] as Reading);
      if (!fit?.next) continue;
      added[index] = fit.own.reading;
      next = fit.next.reading;
      around = { ...around, previous: fit.own.reading, next, total: fit.next.use };
    }
    if (next !== reading) changed.push(next);
  }
  return { added, changed };
}
