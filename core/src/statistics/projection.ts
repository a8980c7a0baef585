import type { Ledger } from '../ledger';
import { dayNumber, firstIndexWhere, toFloat } from '../values';
import type { Span } from './period';
import { judgedUseOf, type Stretch } from './rises';
import { DAYS_IN_YEAR, flatYear, SOLAR_YEARS, typicalYearOf, type Hemisphere, type TypicalYear } from './typical-year';
import { MONTH_DAYS, SEASON_YEARS, UseHistory } from './use-history';

/** What a projection rests on: the home's own seasons, a typical heating year scaled to its use, or an average. */
export type ForecastBasis = { kind: 'seasons'; years: number } | { kind: 'typical' | 'recent'; days: number };

export interface Projection {
  basis: ForecastBasis;
  /** How many days of readings are behind it. */
  days: number;
  /** Consumption per zone in a span of at most a month after the last reading. */
  useIn: (span: Span) => number[];
  /** What use may turn out to be, as a multiple of `useIn`. */
  range: { low: number; high: number };
}

const RECENT_DAYS = 90;
const FADING_A_MONTH = 0.7;
/** A short history would give too narrow a range, so the error starts from three months that each miss by this share. */
const ASSUMED_ERROR = { heating: 0.5, other: 0.2 };
const ASSUMED_MONTHS = 3;

function historyOf(stretches: readonly Stretch[], typical: TypicalYear, useOf: (one: Stretch) => number): UseHistory {
  const history = new UseHistory(stretches[0]?.from ?? 0, typical);
  for (const stretch of stretches) {
    const { from, to } = stretch;
    // The days between an old meter and its successor take the successor's first rate.
    history.add(to, useOf(stretch) * (from > history.end ? typical(history.end, to) / typical(from, to) : 1));
  }
  return history;
}

/** A whole year's use from part of one. The coldest months say the most about it, and later ones more than earlier. */
function heatingYearOf(history: UseHistory): number {
  let used = 0;
  let share = 0;
  for (let to = history.end, fading = 1; to > history.start; to -= MONTH_DAYS, fading *= FADING_A_MONTH) {
    const from = Math.max(history.start, to - MONTH_DAYS);
    const weight = fading * (history.typical(from, to) / flatYear(from, to)) ** 3;
    used += weight * history.between(from, to);
    share += weight * history.typical(from, to);
  }
  return used / share;
}

/** How far the last twelve months each were from what was usual at the time, as a share of it. */
function averageErrorOf(history: UseHistory): number {
  const { start, end } = history;
  let usual = (history.yearlyTurnover(end) * ASSUMED_MONTHS) / 12;
  let missed = usual * ASSUMED_ERROR[history.heats ? 'heating' : 'other'];
  for (let from = end - MONTH_DAYS; from >= Math.max(start + MONTH_DAYS, end - DAYS_IN_YEAR); from -= MONTH_DAYS) {
    const expected = history.usual(from, from + MONTH_DAYS, from);
    usual += Math.abs(expected);
    missed += Math.abs(history.between(from, from + MONTH_DAYS) - expected);
  }
  return usual > 0 ? missed / usual : 0;
}

/** `ledgers` are a meter and those that it replaced, oldest first. None without a reading to go by. */
export function projectionOf(ledgers: readonly Ledger[], hemisphere: Hemisphere, isNear: boolean): Projection | null {
  const byMeter = ledgers.map((ledger) => judgedUseOf(ledger, hemisphere).stretches);
  const meter = ledgers.at(-1)?.meter;
  const end = byMeter.at(-1)?.at(-1)?.to;
  if (!meter || end === undefined) return null;

  const isNeeded = ({ to }: Stretch): boolean => to > end - (SEASON_YEARS + 1) * (DAYS_IN_YEAR + 1);
  const stretches = byMeter.reduce((joined, all) => joined.concat(all.slice(firstIndexWhere(all, isNeeded))), []);
  const typical = typicalYearOf(meter, hemisphere);
  const whole = historyOf(stretches, typical, ({ counted }) => counted);
  const days = end - whole.start;
  const hasSeasons = days >= DAYS_IN_YEAR;
  // The rest of a year spans seasons, so no one season should stand for it.
  const averaged = isNear && !whole.heats ? Math.min(days, RECENT_DAYS) : days;

  const zones = Array.from({ length: meter.zoneCount }, (_, zone): ((from: number, to: number) => number) => {
    // Feed-in follows the sun, and neither the heating season nor a leak.
    const isUse = !meter.exportZones.includes(zone);
    const year = isUse ? typical : SOLAR_YEARS[hemisphere];
    const useOf = ({ interval, use, counted }: Stretch): number =>
      toFloat(interval.consumption[zone] ?? 0n) * (isUse && use > counted && use > 0 ? counted / use : 1);
    const history = meter.zoneCount === 1 ? whole : historyOf(stretches, year, useOf);
    if (hasSeasons) {
      const level = history.level(end);
      return (from, to) => history.usual(from, to, end) * level;
    }
    const yearly = history.heats ? heatingYearOf(history) : history.yearlyRate(end, averaged);
    return (from, to) => yearly * year(from, to);
  });
  const useIn = ({ from, to }: Span): number[] => zones.map((usedIn) => usedIn(dayNumber(from), dayNumber(to)));

  // The less of a year's use the readings have seen, the wider the range.
  const spread = averageErrorOf(whole) / Math.sqrt(Math.min(1, typical(whole.start, end)));
  const basis: ForecastBasis = hasSeasons
    ? { kind: 'seasons', years: Math.min(SEASON_YEARS, Math.floor(days / DAYS_IN_YEAR)) }
    : { kind: whole.heats ? 'typical' : 'recent', days: averaged };
  return { basis, days, useIn, range: { low: 1 / (1 + spread), high: 1 + spread } };
}
