import type { Ledger } from '../ledger';
import { addDays, divide, divideRounded, multiply, ONE, sum, type Day, type Fixed } from '../values';
import { shiftSpan, spanDays, type PeriodKind, type Span } from './period';
import { sliceOf, ZONE_USE, zoneTotals } from './slice';
import { tracksOf } from './track';

/** What a projection rests on. */
export type ForecastBasis = { kind: 'seasons'; years: number } | { kind: 'recent'; days: number };

export interface Projection {
  basis: ForecastBasis;
  /** Consumption per zone in a span of at most a month after the last reading. */
  useIn: (span: Span) => Fixed[];
}

interface MeasuredUse {
  zones: Fixed[];
  days: number;
}

const RECENT_DAYS = 90;
const SEASON_YEARS = 3;
const LEVEL_DAYS = 180;

/** Consumption per zone over the days of a span that readings cover. */
export function measuredUse(ledger: Ledger, span: Span): MeasuredUse | null {
  const slice = sliceOf(tracksOf(ledger).measured, span, 'days');
  return slice && { zones: zoneTotals(slice, ZONE_USE, ledger.meter.zoneCount), days: slice.days };
}

export const daysBefore = (to: Day, days: number): Span => ({ from: addDays(to, -days), to });

/** What a span would use at the average daily rate of the samples. */
function atRateOf(samples: MeasuredUse[], span: Span): Fixed[] {
  const days = BigInt(samples.reduce((all, sample) => all + sample.days, 0));
  return (samples[0]?.zones ?? []).map((_, zone) =>
    divideRounded(sum(samples.map(({ zones }) => zones[zone] as Fixed)) * BigInt(spanDays(span)), days),
  );
}

/** The average of the same days in the latest years that readings cover, weighted 3, 2, 1. */
function usualFor(ledger: Ledger, cover: Span, span: Span): Fixed[] {
  const samples: MeasuredUse[] = [];
  for (let yearsBack = 1, weight = SEASON_YEARS; weight > 0; yearsBack++) {
    const earlier = shiftSpan(span, -12 * yearsBack);
    if (earlier.to <= cover.from) break;
    // 29 February has no day of its own in other years, and borrows the one before.
    const sample = measuredUse(ledger, earlier.from < earlier.to ? earlier : daysBefore(earlier.to, 1));
    if (sample) samples.push(...Array<MeasuredUse>(weight--).fill(sample));
  }
  return atRateOf(samples, span);
}

/** How recent use stands to the same days of earlier years, about halfway back to 1. */
function levelOf(ledger: Ledger, cover: Span): Fixed {
  const comparable = shiftSpan(cover, 12).from;
  const wanted = daysBefore(cover.to, LEVEL_DAYS);
  const recent = { from: wanted.from > comparable ? wanted.from : comparable, to: cover.to };
  const used = sum(measuredUse(ledger, recent)?.zones ?? []);
  const usual = recent.from < recent.to ? sum(usualFor(ledger, cover, recent)) : 0n;
  // Half a year's use on both sides keeps a few weeks, or a summer with hardly any gas, from scaling a whole winter.
  const pull = sum(measuredUse(ledger, daysBefore(cover.to, 365))?.zones ?? []) / 2n;
  return usual + pull === 0n ? ONE : divide(used + pull, usual + pull);
}

export function projectionOf(ledger: Ledger, cover: Span, kind: PeriodKind): Projection {
  if (shiftSpan(cover, -12).to < cover.from) {
    // The rest of a year spans seasons, so no one season should stand for it.
    const recent = measuredUse(ledger, kind === 'year' ? cover : daysBefore(cover.to, RECENT_DAYS));
    return {
      basis: { kind: 'recent', days: recent?.days ?? 0 },
      useIn: (span) => atRateOf(recent ? [recent] : [], span),
    };
  }
  const level = levelOf(ledger, cover);
  return {
    basis: { kind: 'seasons', years: Math.min(SEASON_YEARS, Math.floor(spanDays(cover) / 365)) },
    useIn: (span) => usualFor(ledger, cover, span).map((use) => multiply(use, level)),
  };
}
