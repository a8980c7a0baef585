import {
  hasEvent,
  hasNewMeterWrapped,
  isConfirmedFor,
  likelyFit,
  measureAsStored,
  measureFrom,
  strayValues,
  traitsOf,
  wrapDigits,
  type Measured,
  type ReadingPlace,
} from '../ledger';
import { MIN_DIGITS, type Meter, type Reading } from '../schemas';
import { ONE, sum, toFixed, type Decimal } from '../values';
import { askUser, refuse, type Steps } from './command';
import {
  aboutMeter,
  figuresOf,
  type MisfitChoice,
  type MisfitQuestion,
  type ReadingRefusal,
} from './reading-questions';

/** The step from the previous reading to the draft (`own`), or from the draft to the next reading. */
interface CounterStep {
  place: ReadingPlace;
  side: MisfitQuestion['side'];
  from: Reading | null;
  to: Reading;
  capacity: number;
  /** Off between two readings, since the use from one to the other is settled. */
  mayAddUse: boolean;
  asksAnyway?: boolean;
}

export function capacityThatFell(meter: Meter, from: Reading | null, to: Reading, capacity: number): number {
  const oldMeterFell = strayValues(meter, from, to).some(({ field }) => field === 'oldFinal');
  return (oldMeterFell && !hasNewMeterWrapped(meter, to) && to.replacement?.oldCapacity) || capacity;
}

/** A counter that falls from 99990 has five digits, whatever the meter's settings say. */
function digitsShown(meter: Meter, from: Reading | null, to: Reading): number | null {
  const starts = hasNewMeterWrapped(meter, to) ? to.replacement?.newStart : from?.values;
  const wholes = strayValues(meter, from, to).map(({ zone }) => starts?.[zone]?.split('.')[0] ?? '');
  const digits = Math.max(...wholes.map(({ length }) => length));
  return digits >= MIN_DIGITS && wholes.every((whole) => whole.startsWith('9')) ? digits : null;
}

function* swapsOf(values: readonly Decimal[]): Generator<Decimal[]> {
  for (const [first, a] of values.entries()) {
    for (const [second, b] of values.entries()) {
      if (first < second) yield values.map((value, zone) => (zone === first ? b : zone === second ? a : value));
    }
  }
}

/** Each answer that would settle a step, with what it gives. */
function explanationsOf({ place, side, from, to, capacity, mayAddUse }: CounterStep): Map<MisfitChoice, Measured> {
  const { meter } = place;
  const found = new Map<MisfitChoice, Measured>();
  const offer = (choice: MisfitChoice, measured: Measured | null | undefined): unknown =>
    measured && found.set(choice, measured);
  const fell = strayValues(meter, from, to).length > 0;

  if (side === 'own' && fell) {
    const swapped = Array.from(swapsOf(to.values), (values) => likelyFit(place, { ...to, values }));
    offer('swapped', swapped.find(Boolean)?.own);
  }
  if (side === 'own' && to.replacement && place.former?.replacement) {
    offer('not-replaced', measureFrom(meter, from, { ...to, replacement: null }, null));
  }
  if (mayAddUse && !fell) offer('confirm', measureFrom(meter, from, to, null));
  if (mayAddUse && fell) {
    const digits = capacityThatFell(meter, from, to, capacity);
    const otherDigits = [wrapDigits(meter, to), digitsShown(meter, from, to)].find(
      (other) => other && other !== digits,
    );
    offer('rollover', measureFrom(meter, from, to, digits));
    if (otherDigits) offer('rollover-other-digits', measureFrom(meter, from, to, otherDigits));
  }
  return found;
}

function problemOf({
  place: { meter, former, next },
  side,
  from,
  to,
  mayAddUse,
}: CounterStep): MisfitQuestion['problem'] {
  if (!mayAddUse && [former, next].some((reading) => reading && hasEvent(reading))) return 'between';
  if (strayValues(meter, from, to).length === 0) return 'more-use';
  const { onlyRises, takesDeliveries } = traitsOf(meter);
  if (onlyRises) return side === 'own' ? 'lower' : 'higher';
  if (takesDeliveries) return side === 'own' ? 'rise' : 'next-rise';
  return side === 'own' ? 'jump' : 'next-jump';
}

/** A rollover that takes over half a turn of the counter is seldom what happened. */
const isFarFetched = ({ use, reading: { rolloverDigits } }: Measured): boolean =>
  rolloverDigits !== null && use.some((used) => used * 2n > 10n ** BigInt(rolloverDigits) * ONE);

function questionAbout(step: CounterStep, explanations: Map<MisfitChoice, Measured>): MisfitQuestion {
  const { place, side, from, to } = step;
  const { meter, previous, next } = place;
  const problem = problemOf(step);
  const farFetched = [...explanations].flatMap(([choice, measured]) =>
    choice.startsWith('rollover') && isFarFetched(measured) ? [choice] : [],
  );
  const choices = [...explanations.keys()].filter((choice) => !farFetched.includes(choice));
  const { hasDial, takesDeliveries } = traitsOf(meter);
  if (side === 'own' && takesDeliveries && !to.added) choices.push('filled');
  if (side === 'own' && hasDial && !to.replacement) choices.push('replaced', 'reset');
  if (side === 'own' || problem === 'between') choices.push('previous-wrong');
  if (side === 'next' || problem === 'between') choices.push('next-wrong');
  choices.push(...farFetched);
  const stray = strayValues(meter, from, to);
  const confirmedUse = to.confirmedUse?.map(toFixed) ?? [];
  return {
    kind: 'misfit',
    choices,
    problem,
    side,
    previous: previous && figuresOf(previous),
    next: next && figuresOf(next),
    doubtful: side === 'own' ? stray : stray.map(({ zone }) => ({ field: 'values', zone })),
    confirmed: hasEvent(to) && sum(confirmedUse) > 0n ? { day: to.takenOn, use: confirmedUse } : null,
    outcomes: Object.fromEntries(
      [...explanations].map(([choice, { use, reading }]) => [choice, { use, digits: reading.rolloverDigits }]),
    ),
    ...aboutMeter(meter),
  };
}

/** Measures one step. Where it falls, or bills more than was confirmed, the user says why. */
export function* settleStep(step: CounterStep): Steps<MisfitQuestion, ReadingRefusal, Measured> {
  const { meter, previous, next } = step.place;
  const measured = measureAsStored(meter, step.from, step.to);
  if (measured && isConfirmedFor(step.to, measured) && !step.asksAnyway) return measured;

  const explanations = explanationsOf(step);
  const choice = yield* askUser(questionAbout(step, explanations));
  const about = aboutMeter(meter);
  if (choice === 'replaced' || choice === 'reset' || choice === 'filled')
    yield* refuse({ kind: 'needs-figures', change: choice, ...about });
  const other = choice === 'previous-wrong' ? previous : next;
  return explanations.get(choice) ?? (yield* refuse({ kind: 'edit-other', readingId: other?.id ?? '', ...about }));
}
