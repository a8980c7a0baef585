import { serviceLedger, totalAmount, traitsOf, type Ledger } from '../ledger';
import { tariffOn } from '../pricing';
import type { Meter } from '../schemas';
import { daysBetween, sum, type Day, type Fixed } from '../values';
import { lastReadingBefore, monthsAhead, priceMonths, rhythmOf, type Rhythm } from './coming-readings';
import { figureOf } from './figure';
import { lastDayOfSpan, overlap, spanDays, type Span } from './period';
import { projectionOf, type ForecastBasis } from './projection';
import { ZONE_USE } from './slice';
import { costSubject, type Source, type Subject } from './subject';
import type { Counting } from './track';
import type { Hemisphere } from './typical-year';
import { fromFloat } from './use-history';

export interface Forecast {
  /** What readings already show. */
  actual: Fixed;
  /** The whole period: `actual` and the rest. */
  expected: Fixed;
  /** The period ends between these about four times in five. */
  low: Fixed;
  high: Fixed;
  bases: { meter: Meter; basis: ForecastBasis | { kind: 'bills' } }[];
  /** Meters that the forecast leaves out, for too few or too old readings, or for want of a tariff. */
  leftOut: Meter[];
  /** A meter's first reading, or first priced one, leaves the start of the period uncounted. */
  startsLate: boolean;
  /** A tariff that starts after a meter's last reading prices some of it. */
  usesNewTariff: boolean;
}

export interface ForecastOptions {
  counting?: Counting;
  hemisphere?: Hemisphere;
}

/** A forecast of up to this many days can go by recent use, and needs fewer days of readings. */
const NEAR_DAYS = 62;
const NEEDED_DAYS = { near: 14, far: 56 };
const STALE_AFTER_DAYS = 365;

interface Task {
  today: Day;
  hemisphere: Hemisphere;
  isNear: boolean;
  /** The last day on which a service's bill counts. */
  lastDay: Day;
  /** What a meter's entries add to the figure, for a service whose coming bills are among them. */
  totalOf: (ledger: Ledger) => Fixed;
  /** The days after a meter's last reading that count. */
  restOf: (rhythm: Rhythm) => Span;
  /** Whether the meter is read at the end of those days. */
  endsWithReading: boolean;
  actualOf: (source: Source) => Fixed;
}

/** The meter, after the archived ones that it replaced and whose seasons it inherits. */
function withReplacedMeters(source: Source, { successions }: Subject): Ledger[] {
  const succession = successions.find((sources) => sources.includes(source)) ?? [source];
  const ledgers = [source.ledger];
  for (const { ledger } of succession.slice(0, succession.indexOf(source)).reverse()) {
    if (!ledger.meter.archived || ledger.meter.zoneCount !== source.ledger.meter.zoneCount) break;
    ledgers.unshift(ledger);
  }
  return ledgers;
}

/** A service's coming bills are known, so they widen no range. */
function addBills(forecast: Forecast, ledger: Ledger, { lastDay, totalOf }: Task): boolean {
  const { meter, tariffs, entries } = ledger;
  if (!tariffOn(ledger, lastDay)) return false;
  const ahead = serviceLedger(meter, tariffs, lastDay);
  const rest = ahead.entries.length > entries.length ? totalOf(ahead) - totalOf(ledger) : 0n;
  for (const figure of ['expected', 'low', 'high'] as const) forecast[figure] += rest;
  forecast.bases.push({ meter, basis: { kind: 'bills' } });
  return true;
}

/** Adds a meter's days to come. False where it cannot be forecast. */
function addRest(forecast: Forecast, source: Source, subject: Subject, task: Task): boolean {
  const { ledger } = source;
  if (!traitsOf(ledger.meter).hasUse) return addBills(forecast, ledger, task);
  const rhythm = rhythmOf(ledger);
  if (!rhythm || daysBetween(rhythm.last.reading.takenOn, task.today) > STALE_AFTER_DAYS) return false;
  const projection = projectionOf(withReplacedMeters(source, subject), task.hemisphere, task.isNear);
  if (!projection || projection.days < NEEDED_DAYS[task.isNear ? 'near' : 'far']) return false;
  const rest = task.restOf(rhythm);
  const isCost = subject.quantity === null;
  if (isCost && !tariffOn(ledger, rest.to)) return false;

  // A bill depends on all of its use, so cost is worked out for whole months and then cut to the days that count.
  const months = monthsAhead(rhythm, rest.to, task.endsWithReading)
    .flatMap((month) => (isCost ? month : (overlap(month, rest) ?? [])))
    .map((month) => ({ month, zones: projection.useIn(month) }));
  const isCounted = (_: Fixed, zone: number): boolean => source.columns.some(({ column }) => column === ZONE_USE[zone]);
  const [atLeast = 0n, expected = 0n, atMost = 0n] = [projection.range.low, 1, projection.range.high].map((times) => {
    // What is fed in errs the other way, or it would cancel the error of what is used.
    const scaled = (use: number, zone: number): Fixed =>
      fromFloat(use < 0 || ledger.meter.exportZones.includes(zone) ? use / times : use * times);
    const used = months.map(({ month, zones }) => ({ month, use: zones.map(scaled) }));
    return isCost ? priceMonths(ledger, rhythm, used, rest) : sum(used.flatMap(({ use }) => use.filter(isCounted)));
  });

  forecast.expected += expected;
  // For feed-in, the two change places.
  forecast.low += atLeast < atMost ? atLeast : atMost;
  forecast.high += atLeast < atMost ? atMost : atLeast;
  forecast.bases.push({ meter: ledger.meter, basis: projection.basis });
  forecast.usesNewTariff ||=
    isCost && ledger.tariffs.some(({ validFrom }) => validFrom > rhythm.last.reading.takenOn && validFrom <= rest.to);
  return true;
}

function buildForecast(subject: Subject, task: Task): Forecast | null {
  const actual = sum(subject.sources.map(task.actualOf));
  const forecast: Forecast = {
    actual,
    expected: actual,
    low: actual,
    high: actual,
    bases: [],
    leftOut: [],
    startsLate: false,
    usesNewTariff: false,
  };
  for (const source of subject.sources) {
    const { meter } = source.ledger;
    if (!meter.archived && !addRest(forecast, source, subject, task)) forecast.leftOut.push(meter);
  }
  return forecast.bases.length > 0 ? forecast : null;
}

/** Where a period's total will end. None while no meter has enough readings. */
export function forecastOf(
  subject: Subject,
  period: Span,
  today: Day,
  { counting = 'days', hemisphere = 'north' }: ForecastOptions = {},
): Forecast | null {
  const readInPeriod = (rhythm: Rhythm): Span => ({
    from: period.from > today ? lastReadingBefore(rhythm, period.from) : rhythm.last.reading.takenOn,
    to: lastReadingBefore(rhythm, period.to),
  });
  const forecast = buildForecast(subject, {
    today,
    hemisphere,
    isNear: spanDays(period) <= NEAR_DAYS,
    lastDay: lastDayOfSpan(period),
    totalOf: (ledger) => figureOf(costSubject([ledger]), period, counting)?.total ?? 0n,
    restOf: counting === 'days' ? () => period : readInPeriod,
    endsWithReading: counting === 'reading',
    actualOf: (source) => figureOf({ ...subject, successions: [[source]] }, period, counting)?.total ?? 0n,
  });
  const startsLate = subject.successions.some(([first]) => (first?.track.cover?.[counting].from ?? '') > period.from);
  return forecast && { ...forecast, startsLate };
}

/** What these meters' amounts will grow by, from each one's last reading up to a reading on `until`. */
export const costToCome = (
  ledgers: readonly Ledger[],
  until: Day,
  today: Day,
  hemisphere: Hemisphere = 'north',
): Forecast | null =>
  buildForecast(costSubject(ledgers), {
    today,
    hemisphere,
    isNear: daysBetween(today, until) <= NEAR_DAYS,
    lastDay: until,
    totalOf: ({ entries }) => totalAmount(entries),
    restOf: ({ last }) => ({ from: last.reading.takenOn, to: until }),
    endsWithReading: true,
    actualOf: () => 0n,
  });
