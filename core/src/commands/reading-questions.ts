import type { ChangedUse, ReplacementTime, StrayValue } from '../ledger';
import type { Meter, Reading } from '../schemas';
import type { Day, Decimal, Fixed } from '../values';
import type { Question } from './command';

export type ReadingFigures = Pick<Reading, 'id' | 'takenOn' | 'values'>;

export const figuresOf = ({ id, takenOn, values }: Reading): ReadingFigures => ({ id, takenOn, values });

/** One save may hold the readings of several meters, so each question and refusal names its own. */
export interface AboutMeter {
  /** Each `use` in a question is how far the counter ran, before the multiplier. */
  meter: Pick<Meter, 'id' | 'name' | 'unit' | 'multiplier'>;
}

export const aboutMeter = ({ id, name, unit, multiplier }: Meter): AboutMeter => ({
  meter: { id, name, unit, multiplier },
});

/** What happened that a form needs more figures for. */
export type CounterChange = 'replaced' | 'reset' | 'filled';

export interface DateTakenQuestion extends Question<'edit'>, AboutMeter {
  kind: 'date-taken';
  other: ReadingFigures;
}

export interface FarDateQuestion extends Question<'save' | 'other-wrong'>, AboutMeter {
  kind: 'far-date';
  day: Day;
  other: ReadingFigures;
  years: number;
}

export interface HighUseQuestion extends Question<'save' | 'replaced'>, AboutMeter {
  kind: 'high-use';
  use: readonly Fixed[];
  sign: { daily: Fixed; usual: Fixed } | { longer: Decimal; shorter: Decimal; hasShrunk?: true };
}

export type MisfitChoice =
  | 'swapped'
  | 'rollover'
  | 'rollover-other-digits'
  | 'confirm'
  | 'not-replaced'
  | 'replaced'
  | 'reset'
  | 'filled'
  | 'previous-wrong'
  | 'next-wrong';

/** A reading does not follow from the one before, does not lead to the one after, or bills more than was confirmed. */
export interface MisfitQuestion extends Question<MisfitChoice>, AboutMeter {
  kind: 'misfit';
  /** A tank's level rose, or a net meter jumped, on the way to the draft or from it to the next reading. */
  problem: 'lower' | 'higher' | 'rise' | 'next-rise' | 'jump' | 'next-jump' | 'between' | 'more-use';
  /** Whose use is in question: the draft's own, or the next reading's. */
  side: 'own' | 'next';
  previous: ReadingFigures | null;
  next: ReadingFigures | null;
  /** The figures of the form that are in doubt. */
  doubtful: StrayValue[];
  /** The use for which the rollover or the replacement was confirmed, and the date of its reading. */
  confirmed: { day: Day; use: Fixed[] } | null;
  /** What each answer that settles it would give. */
  outcomes: Partial<Record<MisfitChoice, { use: Fixed[]; digits: number | null }>>;
}

export interface ReplacementTimeQuestion extends Question<ReplacementTime>, AboutMeter {
  kind: 'replacement-time';
  event: CounterChange;
  day: Day;
  nextDay: Day;
  /** The use up to the draft and from it to the next reading, where an answer gives both. */
  outcomes: Partial<Record<ReplacementTime, { own: Fixed[]; next: Fixed[] }>>;
}

export interface ChangedUseQuestion extends Question<'go-on'>, AboutMeter, ChangedUse {
  kind: 'changed-use';
}

export type ReadingQuestion =
  DateTakenQuestion | FarDateQuestion | HighUseQuestion | MisfitQuestion | ReplacementTimeQuestion | ChangedUseQuestion;

export type ReadingRefusal =
  | { kind: 'meter-gone' }
  | ({ kind: 'bad-date' } & AboutMeter)
  /** The user wants to correct another reading first. */
  | ({ kind: 'edit-other'; readingId: string } & AboutMeter)
  /** The user said what happened to the counter, and the form must now ask for its figures. */
  | ({ kind: 'needs-figures'; change: CounterChange } & AboutMeter);
