import type { Meter, Reading, Replacement } from '../schemas';
import { sum, toDecimal, toFixed, type Decimal } from '../values';
import { draftEntry } from './check-reading';
import {
  firstWrapDigits,
  hasEvent,
  hasNewMeterWrapped,
  isSameReplacement,
  isWithinUse,
  wrapDigits,
} from './consumption';
import { addUse, measureFrom, type Measured } from './counter-events';
import type { Entry } from './entry';
import { draftOf, type Neighbours, type ReadingPlace, type TypedReading } from './reading-place';

/** Whether the meter was replaced, or a tank filled, before a draft, between it and the next reading, both times or not at all. */
export type ReplacementTime = 'before' | 'after' | 'both' | 'never';

/** A draft and the reading after it, with the replacements shared out between them. */
export interface Arrangement {
  time: ReplacementTime;
  own: Reading;
  next: Reading | null;
}

/** The same two, ready to be stored. */
export interface Fit {
  own: Measured;
  next: Measured | null;
}

/** The draft takes the next reading's delivery, or as much of it as was typed. None if that is more than there is. */
function withDeliveryMoved(draft: Reading, next: Reading, delivered: Decimal[]): Arrangement | undefined {
  const added = draft.added ?? delivered;
  const left = delivered.map((quantity, zone) => toFixed(quantity) - toFixed(added[zone] ?? '0'));
  if (left.some((quantity) => quantity < 0n)) return undefined;
  const rest = sum(left) > 0n ? left.map((quantity) => toDecimal(quantity)) : null;
  return { time: 'before', own: { ...draft, added }, next: { ...next, added: rest } };
}

/** The likelier arrangement, and another if what was typed leaves room for one. */
export function arrangementsOf({ next, former }: Neighbours, draft: Reading): [Arrangement, Arrangement?] {
  const arrange = (before: Replacement | null, after: Replacement | null): Arrangement => ({
    time: before ? (after ? 'both' : 'before') : after ? 'after' : 'never',
    own: { ...draft, replacement: before },
    next: next && { ...next, replacement: after },
  });
  const typed = draft.replacement;
  const later = next?.replacement ?? null;
  const had = former?.replacement;
  const asTyped = arrange(typed, later);
  if (next?.added && !former?.added && !typed && !later && !had)
    return [{ ...asTyped, time: draft.added ? 'both' : 'after' }, withDeliveryMoved(draft, next, next.added)];
  if (typed && later && !had) {
    // A counter that is reset each year may well reach the same figure twice.
    return !typed.reset && isSameReplacement(typed, later) ? [arrange(typed, null)] : [asTyped, arrange(typed, null)];
  }
  if (!typed && later) return [asTyped, arrange(later, null)];
  if (!typed && had && next) return [asTyped, arrange(null, had)];
  return [asTyped];
}

/** Measures both readings. A rollover that was confirmed anywhere between the neighbours may serve either. */
export function measureBoth(neighbours: Neighbours, { own, next }: Arrangement): Fit | null {
  const { meter, previous, former } = neighbours;
  const ownDigits = wrapDigits(meter, own) ?? (former && wrapDigits(meter, former));
  const nextDigits = next && wrapDigits(meter, next);
  // Where both meters of a replacement wrapped, a reading that takes only the old one's rollover takes its digits too.
  const confirmed = [former, neighbours.next].find((reading) => reading?.rollover);
  const takesOldOnly = confirmed && hasNewMeterWrapped(meter, confirmed) && !hasNewMeterWrapped(meter, own);
  const first = measureFrom(
    meter,
    previous,
    own,
    takesOldOnly ? firstWrapDigits(meter, confirmed) : (ownDigits ?? nextDigits),
  );
  const second = next && measureFrom(meter, own, next, nextDigits ?? ownDigits);
  return first && (second || !next) ? { own: first, next: second } : null;
}

/** Whether a reading bills no more than it was confirmed for. A replacement that is being typed shows its own use. */
export function isConfirmedFor({ confirmedUse, rollover }: Reading, { reading, use }: Measured): boolean {
  if (!hasEvent(reading)) return true;
  if (reading.rollover && !(rollover && confirmedUse)) return false;
  return !confirmedUse || isWithinUse(use, confirmedUse.map(toFixed));
}

/** The fit of an arrangement, if it bills nothing that the user has not agreed to already. */
export function agreedFit(neighbours: Neighbours, arrangement: Arrangement): Fit | null {
  const fit = measureBoth(neighbours, arrangement);
  if (!fit) return null;
  const { own, next } = arrangement;
  if (neighbours.total && fit.next && isWithinUse(addUse(fit.own.use, fit.next.use), neighbours.total)) return fit;
  return isConfirmedFor(own, fit.own) && (!next || !fit.next || isConfirmedFor(next, fit.next)) ? fit : null;
}

/** The likeliest fit that needs no question. */
export function likelyFit(neighbours: Neighbours, draft: Reading): Fit | null {
  const [likelier, other] = arrangementsOf(neighbours, draft);
  return (
    agreedFit(neighbours, likelier) ??
    (other && !draft.replacement && !draft.added ? agreedFit(neighbours, other) : null)
  );
}

export const measureAsStored = (meter: Meter, previous: Reading | null, reading: Reading): Measured | null =>
  measureFrom(meter, previous, reading, wrapDigits(meter, reading));

/** The entry that a form shows while it is being typed. It costs the same however long the history is. */
export function liveEntry(place: ReadingPlace, typed: TypedReading): Entry {
  const draft = draftOf(place, typed);
  return draftEntry(place.others, likelyFit(place, draft)?.own.reading ?? draft, typed.newDial);
}
