import { makeRow, type PaymentShare, type Reading } from '../schemas';
import { daysBetween, derivedId, type Day } from '../values';
import type { Entry, Ledger } from './entry';
import { indexFrom } from './lookup';

// The entries of a derived meter or a service are worked out, and have no stored reading. An entry's id follows from
// its meter and ends in its date. So it is the same on every device, and what names it can follow when the date moves.

const DATE_LENGTH = 'YYYYMMDD'.length;
/** Further away, an entry is another month's bill. */
const MOST_DAYS_MOVED = 15;

/** Gives what stands in for the reading of a meter's entry on any day. */
export function standInMaker(meterId: string): (day: Day) => Reading {
  const start = derivedId('entry', meterId).slice(0, -DATE_LENGTH);
  const blank = makeRow('reading', '', { meterId, takenOn: '', values: [], isWorkedOut: true });
  return (takenOn) => ({ ...blank, id: start + takenOn.replace(/-/g, ''), takenOn });
}

const dayInId = (id: string): Day => id.slice(-DATE_LENGTH).replace(/(....)(..)/, '$1-$2-');

const daysAway = (entry: Entry | undefined, day: Day): number =>
  entry ? Math.abs(daysBetween(entry.reading.takenOn, day)) : Infinity;

/** Of two that are as near, the later. */
function nearestIndex(ledger: Ledger, day: Day): number {
  const index = indexFrom(ledger, day);
  return daysAway(ledger.entries[index - 1], day) < daysAway(ledger.entries[index], day) ? index - 1 : index;
}

/** A payment as it counts once its entry's date has moved. One whose entry is gone stays as credit, like any other. */
export function followMovedEntry(ledger: Ledger, share: PaymentShare): PaymentShare {
  if (!share.readingId) return share;
  const day = dayInId(share.readingId);
  const entry = ledger.entries[nearestIndex(ledger, day)];
  const hasMoved = entry?.previous && entry.reading.takenOn !== day && daysAway(entry, day) <= MOST_DAYS_MOVED;
  return hasMoved ? { ...share, readingId: entry.reading.id } : share;
}

/** Gives each entry the marks and the photos that are stored for its date, or for a nearby one that has no entry now. */
export function withStoredMarks(ledger: Ledger, stored: readonly Reading[]): Ledger {
  if (stored.length === 0) return ledger;
  const entries = [...ledger.entries];
  for (const { id, takenOn, submittedAt, submittedFigures, useExpected } of stored) {
    const index = nearestIndex(ledger, takenOn);
    const entry = entries[index];
    if (!entry) continue;
    const { reading, earlierIds = [] } = entry;
    const isSentLater = (submittedAt ?? '') > (reading.submittedAt ?? '');
    entries[index] = {
      ...entry,
      ...(id !== reading.id && { earlierIds: [...earlierIds, id] }),
      reading: {
        ...reading,
        ...(isSentLater && { submittedAt, submittedFigures }),
        ...(useExpected && { useExpected }),
      },
    };
  }
  return { ...ledger, entries };
}
