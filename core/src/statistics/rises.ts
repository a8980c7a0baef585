import { kindOf, type Ledger } from '../ledger';
import { totalUse } from '../pricing';
import type { Meter } from '../schemas';
import { dayNumber, toFloat } from '../values';
import { expectedUse, isFarAbove, LEAST_RATIO, stillAbove, WINDOW_DAYS } from './far-above';
import { tracksOf, type Interval } from './track';
import { DAYS_IN_YEAR, typicalYearOf, type Hemisphere } from './typical-year';
import { UseHistory } from './use-history';

/** An interval in day numbers and floats. */
export interface Stretch {
  interval: Interval;
  from: number;
  to: number;
  use: number;
  /** What counts towards usual use: all of it, unless it is part of a rise. */
  counted: number;
}

/** Stretches of use far above the usual. */
export interface Rise {
  first: Stretch;
  last: Stretch;
  use: number;
  usual: number;
  /** No reading has yet shown use back to normal. */
  ongoing: boolean;
}

const BACK_TO_NORMAL_DAYS = 7;
const LASTING_DAYS = { firstYear: 100, later: 183 };
/** Heating up to this many times the usual may be the weather. */
const HARD_WINTER = 2.5;

export const isWater = ({ utility }: Meter): boolean => utility === 'cold-water' || utility === 'hot-water';

/** Some rises are reported, yet more likely to come again than not, so leaving them out would spoil the forecast. */
function countsAsUsual({ first, last, use, usual }: Rise, { start, heats }: UseHistory, meter: Meter): boolean {
  const isFirstYear = first.from - start < DAYS_IN_YEAR;
  // A long one is a new way of life, or a summer of watering.
  if (last.to - first.from > LASTING_DAYS[isFirstYear ? 'firstYear' : 'later']) return true;
  if (heats) return use < usual * HARD_WINTER;
  // Nobody knows yet whether this meter's use has seasons, as it does with air conditioning.
  return isFirstYear && !isWater(meter);
}

/** Walks from a stretch, backwards or forwards, to where the surplus adds up to the most. */
function edgeOfRise(
  stretches: readonly Stretch[],
  index: number,
  step: 1 | -1,
  surplusOf: (stretch: Stretch) => number,
  goesOn: (next: Stretch, edge: Stretch) => boolean,
): number {
  let edge = index;
  let surplus = 0;
  for (let at = index + step, next = stretches[at]; next; next = stretches[(at += step)]) {
    if (!goesOn(next, stretches[edge] as Stretch)) break;
    surplus += surplusOf(next);
    if (surplus > 0) [edge, surplus] = [at, 0];
  }
  return edge;
}

const addUp = (stretches: readonly Stretch[], valueOf: (stretch: Stretch) => number): number =>
  stretches.reduce((total, stretch) => total + valueOf(stretch), 0);

/** Goes through the readings in order, so that a rise is measured only against what came before it. */
function findRises(stretches: readonly Stretch[], history: UseHistory, meter: Meter): Rise[] {
  const rises: Rise[] = [];
  let judgedUntil = history.start;
  // While a rise that the user expects goes on, use is measured against that rise.
  let accepted = { times: 1, until: 0 };
  // With solar panels every autumn is a steep rise, and only the year before can tell whether it is more.
  const judgedFrom = history.start + (['net', 'solar'].includes(kindOf(meter)) ? DAYS_IN_YEAR : 0);

  for (let index = 0; index < stretches.length; index++) {
    const stretch = stretches[index] as Stretch;
    history.add(stretch.to, stretch.use);
    const known = Math.min(stretch.from, stretch.to - WINDOW_DAYS);
    const times = known < accepted.until ? accepted.times : 1;
    if (known < judgedFrom || !isFarAbove(history, known, times)) continue;
    const usualOf = ({ from, to }: Stretch): number => expectedUse(history, from, to, known) * times;
    if (stretch.use <= usualOf(stretch) * LEAST_RATIO) continue;

    const surplusOf = (one: Stretch): number => one.use - usualOf(one) * stillAbove(history);
    const start = edgeOfRise(stretches, index, -1, surplusOf, ({ to }) => to > Math.max(known, judgedUntil));
    const first = stretches[start] as Stretch;
    const goesOn = (next: Stretch, edge: Stretch): boolean =>
      next.from - edge.to < BACK_TO_NORMAL_DAYS && next.from - first.from < DAYS_IN_YEAR;
    let risen = stretches.slice(start, edgeOfRise(stretches, index, 1, surplusOf, goesOn) + 1);
    const last = risen.at(-1) as Stretch;

    const firstExpected = risen.findIndex(({ interval }) => interval.reading.useExpected);
    if (firstExpected >= 0) risen = risen.slice(0, Math.max(firstExpected, index - start) + 1);
    const use = addUp(risen, (one) => one.use);
    const usual = addUp(risen, usualOf);
    if (firstExpected >= 0) accepted = { times: (times * use) / usual, until: last.to };
    else {
      const ongoing = (stretches.at(-1) as Stretch).to - last.to < BACK_TO_NORMAL_DAYS;
      const rise = { first, last, use, usual, ongoing };
      rises.push(rise);
      if (!countsAsUsual(rise, history, meter)) for (const one of risen) one.counted = Math.min(one.use, usualOf(one));
    }
    history.forgetFrom(first.from);
    for (const one of risen) history.add(one.to, one.counted);
    judgedUntil = history.end;
    index = start + risen.length - 1;
  }
  return rises;
}

export interface JudgedUse {
  stretches: readonly Stretch[];
  /** Oldest first. */
  rises: readonly Rise[];
}

/** By a ledger's entries, which a payment leaves as they are. */
const caches: Record<Hemisphere, WeakMap<Ledger['entries'], JudgedUse>> = {
  north: new WeakMap(),
  south: new WeakMap(),
};

export function judgedUseOf(ledger: Ledger, hemisphere: Hemisphere): JudgedUse {
  const cached = caches[hemisphere].get(ledger.entries);
  if (cached) return cached;

  const { intervals, cover } = tracksOf(ledger).dated;
  const history = new UseHistory(cover ? dayNumber(cover.days.from) : 0, typicalYearOf(ledger.meter, hemisphere));
  let end = history.start;
  const stretches = intervals.map((interval): Stretch => {
    const use = toFloat(totalUse(ledger.meter, interval.consumption));
    return { interval, from: end, to: (end = dayNumber(interval.reading.takenOn)), use, counted: use };
  });
  const judged = { stretches, rises: findRises(stretches, history, ledger.meter) };
  caches[hemisphere].set(ledger.entries, judged);
  return judged;
}
