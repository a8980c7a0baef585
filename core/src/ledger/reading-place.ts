import { makeRow, type Meter, type Reading, type Replacement } from '../schemas';
import { addDays, toDecimal, type Day, type Decimal, type Fixed } from '../values';
import { changeLedger } from './change-ledger';
import { readingBefore } from './check-reading';
import { confirmedUseOf, hasEvent, isSameReplacement, repeatsReplacement, wrapDigits } from './consumption';
import { addUse, asConfirmed, counterUseOf } from './counter-events';
import { isSound, type Entry, type Ledger } from './entry';
import { handOverEvents, type EventHandover } from './hand-over';
import { dialOn, dialReplacedBy, findEntry, indexFrom, seekEntry, type Dial } from './lookup';

/** A reading as a form gives it. */
export interface TypedReading {
  meterId: string;
  readingId: string;
  takenOn: Day;
  values: Decimal[];
  replacement?: Pick<Replacement, 'oldFinal' | 'newStart' | 'reset'> | null;
  added?: Decimal[] | null;
  /** The device that a replacement put in. */
  newDial?: Dial;
}

/** The two sound readings between which a draft must fit. */
export interface Neighbours {
  meter: Meter;
  previous: Reading | null;
  next: Reading | null;
  /** The reading that stood between them so far, where the draft takes the place of one. */
  former: Reading | null;
  /** The use from `previous` to `next` so far. None unless there are both. */
  total: Fixed[] | null;
}

export interface ReadingPlace extends Neighbours {
  /** The meter's ledger without the reading that is being entered. */
  others: Ledger;
  saved: Reading | undefined;
  /** What the reading leaves behind, where a new date takes it past another. */
  handover: EventHandover;
}

function asLastConfirmed(ledger: Ledger, entry: Entry): Reading {
  const { reading } = entry;
  if (isSound(entry) || !hasEvent(reading)) return asConfirmed(ledger.meter, entry);
  const use = (!repeatsReplacement(ledger, reading) && confirmedUseOf(ledger, reading)) || reading.values.map(() => 0n);
  return { ...reading, confirmedUse: use.map((quantity) => toDecimal(quantity)) };
}

/** Where a new or edited reading would stand on a day. */
export function placeOfReading(ledger: Ledger, readingId: string, day: Day): ReadingPlace {
  const { meter } = ledger;
  const saved = findEntry(ledger, readingId);
  const soundFrom = (from: Day): Entry | null => seekEntry(ledger, indexFrom(ledger, from), 1, isSound);
  // A duplicate that is saved again counts, in place of the other reading of its date.
  const counting = saved?.status === 'duplicate' && saved.reading.takenOn === day ? soundFrom(day) : null;
  const former = counting?.reading.takenOn === day ? counting : saved;
  const follower = former && isSound(former) ? soundFrom(addDays(former.reading.takenOn, 1)) : null;
  const leaves =
    former !== undefined &&
    isSound(former) &&
    (day <= (former.previous?.takenOn ?? '') || (follower !== null && day >= follower.reading.takenOn));

  // A delivery goes with its reading, whose level it explains.
  const handover = leaves && !former.reading.added ? handOverEvents(ledger, former) : {};
  const readings = handover.receiver ? [handover.receiver] : [];
  const others = saved ? changeLedger(ledger, { meter: handover.dial, readings, removed: [saved.reading] }) : ledger;
  const around = leaves ? others : ledger;
  const next = seekEntry(around, indexFrom(around, day), 1, (entry) => isSound(entry) && entry !== former);
  const previous = readingBefore(others, day);
  const formerUse = former && isSound(former) && !leaves ? counterUseOf(meter, former) : [];
  return {
    meter,
    others,
    handover,
    previous,
    saved: saved?.reading,
    next: next && asConfirmed(meter, next),
    former: former && !leaves ? asLastConfirmed(ledger, former) : null,
    total: previous && next && addUse(counterUseOf(meter, next), formerUse),
  };
}

/** The device that was on the wall before a draft's own replacement, if it has one. */
export const dialBefore = ({ others, former }: ReadingPlace, day: Day): Dial =>
  dialReplacedBy(former, dialOn(others, day));

function replacementOf(place: ReadingPlace, typed: TypedReading): Replacement | null {
  const { readingId, takenOn, replacement, newDial } = typed;
  const { former, saved, handover } = place;
  if (!replacement) return former && former.id !== readingId ? former.replacement : null;
  const staysBehind = handover.receiver && isSameReplacement(replacement, saved?.replacement);
  if (staysBehind) return null;
  const { oldFinal, newStart, reset } = replacement;
  if (reset) return { oldFinal, newStart, reset };
  const { serial, digitCapacity, multiplier: oldMultiplier = newDial?.multiplier && '1' } = dialBefore(place, takenOn);
  return { oldFinal, newStart, oldSerial: serial, oldCapacity: digitCapacity, ...(oldMultiplier && { oldMultiplier }) };
}

/** The row for what was typed. It keeps what the user confirmed earlier, as long as it is the same kind of event. */
export function draftOf(place: ReadingPlace, typed: TypedReading): Reading {
  const { meter, saved, former } = place;
  const { meterId, readingId, takenOn, values, added = null } = typed;
  const replacement = replacementOf(place, typed);
  const confirmed = (replacement ? former?.replacement : former?.rollover && !former.replacement) ? former : null;
  return {
    ...(saved ?? makeRow('reading', readingId, { meterId, takenOn, values })),
    takenOn,
    values,
    replacement,
    added,
    rollover: confirmed?.rollover ?? false,
    rolloverDigits: confirmed && wrapDigits(meter, confirmed),
    confirmedUse: confirmed?.confirmedUse ?? null,
  };
}
