import {
  consumptionOf,
  indexFrom,
  meterOn,
  readingOn,
  surprisingUse,
  traitsOf,
  type Fit,
  type Measured,
  type ReadingPlace,
} from '../ledger';
import type { Meter, Reading } from '../schemas';
import { daysBetween, isDayInBounds, ONE, toFixed, type Day, type Decimal } from '../values';
import { askUser, refuse, type Steps } from './command';
import {
  aboutMeter,
  figuresOf,
  type DateTakenQuestion,
  type FarDateQuestion,
  type HighUseQuestion,
  type ReadingRefusal,
} from './reading-questions';

const DAYS_IN_YEAR = 365.25;
const DAYS_IN_TWO_YEARS = 731;

/** Only a date that is new is judged: a saved one may be ahead of a device in another time zone. */
export function* checkReadingDate(
  { meter, others, saved }: ReadingPlace,
  day: Day,
  today: Day,
): Steps<DateTakenQuestion | FarDateQuestion, ReadingRefusal, void> {
  if (day === saved?.takenOn) return;
  const about = aboutMeter(meter);
  if (day > today || !isDayInBounds(day, today)) yield* refuse({ kind: 'bad-date', ...about });

  const taken = readingOn(others, day);
  if (taken) {
    yield* askUser({ kind: 'date-taken', choices: ['edit'], other: figuresOf(taken), ...about });
    yield* refuse({ kind: 'edit-other', readingId: taken.id, ...about });
  }

  const index = indexFrom(others, day);
  const distance = ({ takenOn }: Reading): number => Math.abs(daysBetween(takenOn, day));
  const [nearest] = [others.entries[index - 1], others.entries[index]]
    .flatMap((entry) => entry?.reading ?? [])
    .sort((a, b) => distance(a) - distance(b));
  if (!nearest || distance(nearest) <= DAYS_IN_TWO_YEARS) return;
  const figures = { day, other: figuresOf(nearest), years: Math.floor(distance(nearest) / DAYS_IN_YEAR) };
  const answer = yield* askUser({ kind: 'far-date', choices: ['save', 'other-wrong'], ...figures, ...about });
  if (answer === 'other-wrong') yield* refuse({ kind: 'edit-other', readingId: nearest.id, ...about });
}

const wholePart = (value: Decimal): bigint => toFixed(value) / ONE;

/** A digit typed twice at least doubles a value. A counter that merely passes 9,999 does not. */
function hasExtraDigit(longer: Decimal, shorter: Decimal): boolean {
  const [more, less] = [wholePart(longer), wholePart(shorter)];
  return less > 0n && more >= less * 2n && String(more).length > String(less).length;
}

/** A net meter takes a lower value without a word, so a digit that was left out shows only here. */
function wrongDigits(
  previous: Reading,
  { values, replacement, rollover }: Reading,
  meter: Meter,
): HighUseQuestion['sign'] | null {
  const { hasDial, onlyRises } = traitsOf(meter);
  if (!hasDial || (rollover && !onlyRises)) return null;
  for (const [zone, value] of (replacement?.oldFinal ?? values).entries()) {
    const before = previous.values[zone] ?? '0';
    if (hasExtraDigit(value, before)) return { longer: value, shorter: before };
    if (!onlyRises && hasExtraDigit(before, value)) return { longer: before, shorter: value, hasShrunk: true };
  }
  return null;
}

/** Asks about use far above the meter's own or, where it has no history yet, about a value with a digit more. */
export function* checkReadingUse(
  { meter, others, previous }: ReadingPlace,
  { own, next }: Fit,
): Steps<HighUseQuestion, ReadingRefusal, void> {
  // A first reading has no use of its own: a slip in it shows in the one after.
  const [from, to]: [Reading, Measured | null] = previous ? [previous, own] : [own.reading, next];
  if (!to) return;
  const use = consumptionOf(meterOn(others, to.reading.takenOn), from, to.reading) ?? to.use;
  const surprise = surprisingUse(others, use, daysBetween(from.takenOn, to.reading.takenOn));
  const { hasDial, feedsIn } = traitsOf(meter);
  // Feed-in swings with the sun too much to be judged by its history.
  const sign = surprise === 'no-history' || (feedsIn && !surprise) ? wrongDigits(from, to.reading, meter) : surprise;
  if (!sign) return;

  const about = aboutMeter(meter);
  const choices =
    previous && hasDial && !own.reading.replacement ? (['save', 'replaced'] as const) : (['save'] as const);
  const answer = yield* askUser({ kind: 'high-use', choices, use: to.use, sign, ...about });
  if (answer === 'replaced') yield* refuse({ kind: 'needs-figures', change: answer, ...about });
}
