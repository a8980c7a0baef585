import {
  agreedFit,
  arrangementsOf,
  dialOn,
  measureBoth,
  strayValues,
  traitsOf,
  type Arrangement,
  type Fit,
  type ReadingPlace,
} from '../ledger';
import type { Reading } from '../schemas';
import { askUser, type Steps } from './command';
import { capacityThatFell, settleStep } from './reading-misfit';
import {
  aboutMeter,
  type MisfitQuestion,
  type ReadingRefusal,
  type ReplacementTimeQuestion,
} from './reading-questions';

/** The one of two arrangements that the figures leave, if they tell. */
function evidentArrangement(place: ReadingPlace, likelier: Arrangement, other: Arrangement): Arrangement | null {
  const { former, next, total } = place;
  const isAgreed = agreedFit(place, likelier) !== null;
  if (isAgreed && former?.takenOn === likelier.own.takenOn && !former.replacement) return likelier;
  if (total && !agreedFit(place, other)) return likelier;
  if (total) return isAgreed ? null : other;

  // A first reading has no agreed use to go by, so only a value that the new meter never showed tells.
  const isNewMeterPossible =
    measureBoth(place, other) && (next?.rollover || strayValues(place.meter, null, other.own).length === 0);
  return next?.replacement && !isNewMeterPossible && measureBoth(place, likelier) ? likelier : null;
}

/** A delivery leaves the total as it is wherever it goes, so only a level that would rise tells. */
function evidentDelivery(place: ReadingPlace, likelier: Arrangement, other: Arrangement): Arrangement | null {
  if (!measureBoth(place, other)) return likelier;
  if (!measureBoth(place, likelier)) return other;
  return !likelier.own.added && place.former?.takenOn === likelier.own.takenOn ? likelier : null;
}

/** Gives a replacement or a delivery to the reading that follows it, and asks where the figures do not tell which that is. */
function* arrangeReplacements(place: ReadingPlace, draft: Reading): Steps<ReplacementTimeQuestion, never, Arrangement> {
  const { meter, next } = place;
  const [likelier, other] = arrangementsOf(place, draft);
  if (!other || !next) return likelier;
  const replacement = other.own.replacement ?? other.next?.replacement;
  const evident = !draft.replacement && (replacement ? evidentArrangement : evidentDelivery)(place, likelier, other);
  if (evident) return evident;

  const outcomes: ReplacementTimeQuestion['outcomes'] = {};
  for (const arrangement of [likelier, other]) {
    const fit = measureBoth(place, arrangement);
    if (fit?.next) outcomes[arrangement.time] = { own: fit.own.use, next: fit.next.use };
  }
  const time = yield* askUser({
    kind: 'replacement-time',
    choices: [other.time, likelier.time],
    event: replacement ? (replacement.reset ? 'reset' : 'replaced') : 'filled',
    day: draft.takenOn,
    nextDay: next.takenOn,
    outcomes,
    ...aboutMeter(meter),
  });
  const chosen = time === other.time ? other : likelier;
  if (agreedFit(place, chosen)) return chosen;
  // The answer showed the next reading's use, and so confirms it.
  const shown = measureBoth(place, chosen)?.next?.reading;
  return shown && !shown.rollover ? { ...chosen, next: shown } : chosen;
}

const replacementFigures = (...readings: (Reading | null)[]): string =>
  readings.flatMap((one) => (one?.replacement ? [one.replacement.oldFinal, one.replacement.newStart] : [])).join();

/**
 * Fits a draft between its neighbours, asking wherever only the user can know. `typedCapacity` is that of the device
 * which the form takes the draft to be from.
 */
export function* fitReading(
  place: ReadingPlace,
  draft: Reading,
  typedCapacity: number,
): Steps<MisfitQuestion | ReplacementTimeQuestion, ReadingRefusal, Fit> {
  const { meter, previous, former, total } = place;
  const arranged = yield* arrangeReplacements(place, draft);
  const agreed = agreedFit(place, arranged);
  const laterCapacity = dialOn(place.others, (place.next ?? draft).takenOn).digitCapacity;
  const capacity = arranged.own.replacement === draft.replacement ? typedCapacity : laterCapacity;
  // The meter's number of digits has been corrected since its rollover was confirmed.
  const doubtsDigits =
    draft.rollover &&
    Boolean(agreed?.own.reading.rollover) &&
    draft.rolloverDigits !== capacityThatFell(meter, previous, arranged.own, capacity);
  if (agreed && !doubtsDigits) return agreed;

  const correctsReplacement =
    replacementFigures(arranged.own, arranged.next) !== replacementFigures(former, place.next);
  // A net meter can pass zero and come back, and a tank can be filled once more.
  const mayAddUse = !total || correctsReplacement || doubtsDigits || !traitsOf(meter).onlyRises;
  const rules = { place, capacity, mayAddUse };
  const own = yield* settleStep({ ...rules, side: 'own', from: previous, to: arranged.own, asksAnyway: doubtsDigits });
  if (own.reading.values !== draft.values)
    return yield* fitReading(place, { ...draft, values: own.reading.values }, capacity);
  const nextCapacity = arranged.next?.replacement ? laterCapacity : capacity;
  const next =
    arranged.next &&
    (yield* settleStep({ ...rules, side: 'next', from: own.reading, to: arranged.next, capacity: nextCapacity }));
  return { own, next };
}
