import {
  agreedFit,
  arrangementsOf,
  lowValues,
  measureBoth,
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

/** Gives a replacement to the reading that follows it, and asks where the figures do not tell which that is. */
function* arrangeReplacements(place: ReadingPlace, draft: Reading): Steps<ReplacementTimeQuestion, never, Arrangement> {
  const { meter, former, next, total } = place;
  const [likelier, other] = arrangementsOf(place, draft);
  if (!other || !next) return likelier;
  if (!draft.replacement) {
    // With no reading before it, there is no agreed use to go by.
    const fits = (arrangement: Arrangement): boolean => (total ? agreedFit : measureBoth)(place, arrangement) !== null;
    const isBelowNewMeter = !total && lowValues(null, other.own).length > 0;
    if (!fits(other) || (isBelowNewMeter && fits(likelier))) return likelier;
    if (total && !fits(likelier)) return other;
    if (former?.takenOn === draft.takenOn && !former.replacement && agreedFit(place, likelier)) return likelier;
  }

  const outcomes: ReplacementTimeQuestion['outcomes'] = {};
  for (const arrangement of [likelier, other]) {
    const fit = measureBoth(place, arrangement);
    if (fit?.next) outcomes[arrangement.time] = { own: fit.own.use, next: fit.next.use };
  }
  const time = yield* askUser({
    kind: 'replacement-time',
    choices: [other.time, likelier.time],
    isReset: Boolean((other.own.replacement ?? other.next?.replacement)?.reset),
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
 * Fits a draft between its neighbours, asking wherever only the user can know. `capacity` is that of the device
 * which the draft was read from.
 */
export function* fitReading(
  place: ReadingPlace,
  draft: Reading,
  capacity: number,
): Steps<MisfitQuestion | ReplacementTimeQuestion, ReadingRefusal, Fit> {
  const { previous, former, total } = place;
  const arranged = yield* arrangeReplacements(place, draft);
  const agreed = agreedFit(place, arranged);
  // The meter's number of digits has been corrected since its rollover was confirmed.
  const doubtsDigits =
    draft.rollover &&
    Boolean(agreed?.own.reading.rollover) &&
    draft.rolloverDigits !== capacityThatFell(previous, arranged.own, capacity);
  if (agreed && !doubtsDigits) return agreed;

  const correctsReplacement =
    replacementFigures(arranged.own, arranged.next) !== replacementFigures(former, place.next);
  const rules = { place, capacity, mayAddUse: !total || correctsReplacement || doubtsDigits };
  const own = yield* settleStep({ ...rules, side: 'own', from: previous, to: arranged.own, asksAnyway: doubtsDigits });
  if (own.reading.values !== draft.values)
    return yield* fitReading(place, { ...draft, values: own.reading.values }, capacity);
  const next = arranged.next && (yield* settleStep({ ...rules, side: 'next', from: own.reading, to: arranged.next }));
  return { own, next };
}
