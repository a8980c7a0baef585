import type { Reading } from '../schemas';
import { toDecimal, toFixed, type Day, type Fixed } from '../values';
import { hasEvent, isWithinUse, repeatsReplacement, wrapDigits } from './consumption';
import { addUse, counterUseOf, measureFrom, type Measured } from './counter-events';
import { isSound, type Entry, type Ledger } from './entry';
import { changesDevice, dialOf, dialReplacedBy, indexFrom, type Dial } from './lookup';

/** The use between two readings, where one reading cannot hold all that happened between them. */
export interface ChangedUse {
  from: Day;
  to: Day;
  before: Fixed[];
  /** None where the later reading would need review. */
  after: Fixed[] | null;
}

export interface EventHandover {
  /** The later reading that takes over the event, or whose own event now spans more. */
  receiver?: Reading;
  changedUse?: ChangedUse;
  /** The device that is the meter's again, where a replacement goes with the last reading. */
  dial?: Dial;
}

/** The entries that would count after one that goes, up to and including the first sound one. */
function entriesAfter(ledger: Ledger, going: Entry): Entry[] {
  const later = ledger.entries.slice(indexFrom(ledger, going.reading.takenOn)).filter((entry) => entry !== going);
  return later
    .slice(0, later.findIndex(isSound) + 1 || undefined)
    .filter(({ reading }, index, all) => all[index + 1]?.reading.takenOn !== reading.takenOn);
}

const bothDeliveries = ({ added }: Reading, later: Reading): Reading['added'] =>
  added?.map((quantity, zone) => toDecimal(toFixed(quantity) + toFixed(later.added?.[zone] ?? '0'))) ?? later.added;

/** What must change when a reading leaves its place, so that the use between its neighbours stays as it is. */
export function handOverEvents(ledger: Ledger, going: Entry): EventHandover {
  const { meter } = ledger;
  const { reading, previous } = going;
  const followers = entriesAfter(ledger, going);
  const first = followers[0]?.reading;
  const next = followers.find(isSound);
  if (!first)
    return changesDevice(reading) && !repeatsReplacement(ledger, reading)
      ? { dial: dialReplacedBy(reading, dialOf(meter)) }
      : {};
  if (!hasEvent(reading) && !(next && hasEvent(next.reading))) return {};

  if (!isSound(going)) {
    const { replacement, confirmedUse } = reading;
    const passesOn = replacement && confirmedUse && !first.replacement && !repeatsReplacement(ledger, reading);
    return passesOn ? { receiver: { ...first, replacement, confirmedUse } } : {};
  }

  // Another device's reading of the same day records the same delivery.
  if (reading.added && first.added && first.takenOn === reading.takenOn) return {};
  const inherit = (later: Reading): Reading => ({
    ...later,
    replacement: later.replacement ?? reading.replacement,
    added: previous ? bothDeliveries(reading, later) : later.added,
  });
  const join = (later: Reading): Measured | null =>
    measureFrom(meter, previous, inherit(later), wrapDigits(meter, later) ?? wrapDigits(meter, reading));
  if (!previous) return { receiver: join(first)?.reading };

  const direction = meter.counts === 'down' ? -1n : 1n;
  const stepTo = (later: Entry): Fixed[] =>
    isSound(later)
      ? counterUseOf(meter, later)
      : reading.values.map((value, zone) => (toFixed(later.reading.values[zone] ?? '0') - toFixed(value)) * direction);
  const totalTo = (later: Entry): Fixed[] => addUse(counterUseOf(meter, going), stepTo(later));

  // A reading under review may become sound once this one has gone, and then the event belongs to it.
  for (const later of followers.filter((entry) => hasEvent(reading) || isSound(entry))) {
    if (!isSound(later) && later.reading.replacement) return {};
    const joined = join(later.reading);
    if (joined?.use.join() === totalTo(later).join()) return { receiver: joined.reading };
  }
  if (!next) return {};

  const before = totalTo(next);
  const joined = join(next.reading);
  const kept = joined && isWithinUse(joined.use, before) ? joined : null;
  return {
    receiver: kept?.reading ?? { ...inherit(next.reading), confirmedUse: before.map((use) => toDecimal(use)) },
    changedUse: { from: previous.takenOn, to: next.reading.takenOn, before, after: kept?.use ?? null },
  };
}
