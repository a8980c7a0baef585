import { price, type Ledger } from '../ledger';
import { feeOn, tariffOn } from '../pricing';
import type { Meter, Utility } from '../schemas';
import { daysBetween, daysInMonth, divideRounded, monthOf, sum, yearOf, type Day, type Fixed } from '../values';
import { figureOf } from './figure';
import { monthsOfYear, overlap, spanDays, type Period, type PeriodKind, type Span } from './period';
import { projectionOf, type ForecastBasis } from './projection';
import { ratesOf } from './slice';
import type { Subject } from './subject';
import { tracksOf } from './track';

export interface Forecast {
  /** What readings already show, by days used. */
  actual: Fixed;
  /** The whole period: `actual` and the rest. */
  expected: Fixed;
  bases: { meter: Meter; basis: ForecastBasis }[];
  /** Meters that the forecast leaves out, for too few or too old readings, or for want of a tariff. */
  leftOut: Meter[];
  /** A meter's first reading, or first priced one, leaves the start of the period uncounted. */
  startsLate: boolean;
  /** A tariff that starts after a meter's last reading prices some of it. */
  usesNewTariff: boolean;
}

/** Fewer days of readings than this say too little about the period. */
const NEEDED_DAYS: Record<PeriodKind, number> = { month: 14, year: 84 };
/** Their use differs tenfold between summer and winter, so only the seasons can forecast their year. */
const HEATING: readonly Utility[] = ['gas', 'heating'];
const STALE_AFTER_DAYS = 365;
const RHYTHM_INTERVALS = 6;

/** The rest of a period in pieces that each have one month and one tariff. */
function piecesOf({ tariffs }: Ledger, rest: Span): Span[] {
  const starts = [
    ...monthsOfYear(yearOf(rest.from)).map(({ from }) => from),
    ...tariffs.map(({ validFrom }) => validFrom),
  ].filter((day) => day > rest.from && day < rest.to);
  const edges = [rest.from, ...[...new Set(starts)].sort(), rest.to];
  return edges.slice(1).map((to, index) => ({ from: edges[index] as Day, to }));
}

/** A fee on every reading recurs as often as the meter has lately been read. */
function feesIn(ledger: Ledger, piece: Span): Fixed {
  const feeDays = feeOn(ledger.meter, piece.from) * BigInt(spanDays(piece));
  const latest = tracksOf(ledger).measured.intervals.slice(-RHYTHM_INTERVALS);
  const [first, last] = [latest[0], latest[latest.length - 1]];
  if (ledger.meter.feeBasis === 'reading' && first && last) {
    const days = daysBetween(first.previous.takenOn, last.reading.takenOn);
    return divideRounded(feeDays * BigInt(latest.length), BigInt(days));
  }
  return divideRounded(feeDays, BigInt(daysInMonth(monthOf(piece.from))));
}

interface Rest {
  value: Fixed;
  basis: ForecastBasis;
  usesNewTariff: boolean;
}

function restOf(ledger: Ledger, period: Period, today: Day, asCost: boolean): Rest | null {
  const cover = tracksOf(ledger).measured.cover?.days;
  if (!cover || spanDays(cover) < NEEDED_DAYS[period.kind] || daysBetween(cover.to, today) > STALE_AFTER_DAYS)
    return null;
  const { basis, useIn } = projectionOf(ledger, cover, period.kind);
  if (period.kind === 'year' && basis.kind === 'recent' && HEATING.includes(ledger.meter.utility)) return null;
  const rest = overlap(period, { from: cover.to, to: period.to });
  let value = 0n;
  let priced = false;
  let usesNewTariff = false;
  for (const piece of rest ? piecesOf(ledger, rest) : []) {
    const tariff = tariffOn(ledger, piece.from);
    if (!asCost) value += sum(useIn(piece));
    else if (tariff) {
      value += price(useIn(piece), ratesOf(tariff), feesIn(ledger, piece));
      priced = true;
      usesNewTariff ||= tariff.validFrom > cover.to;
    }
  }
  return asCost && rest && !priced ? null : { value, basis, usesNewTariff };
}

/** Where a period will end, by days used. None while no meter has enough readings. */
export function forecastOf(subject: Subject, period: Period, today: Day): Forecast | null {
  const forecast: Forecast = {
    actual: 0n,
    expected: 0n,
    bases: [],
    leftOut: [],
    startsLate: false,
    usesNewTariff: false,
  };
  for (const source of subject.sources) {
    const { meter } = source.ledger;
    const rest = meter.archived ? null : restOf(source.ledger, period, today, subject.quantity === null);
    if (!rest && !meter.archived) {
      forecast.leftOut.push(meter);
      continue;
    }
    const actual = figureOf({ ...subject, sources: [source] }, period, 'days')?.total ?? 0n;
    forecast.actual += actual;
    forecast.expected += actual + (rest?.value ?? 0n);
    if (rest) forecast.bases.push({ meter, basis: rest.basis });
    forecast.startsLate ||= rest !== null && (source.track.cover?.days.from ?? period.to) > period.from;
    forecast.usesNewTariff ||= rest?.usesNewTariff ?? false;
  }
  return forecast.bases.length > 0 ? forecast : null;
}
