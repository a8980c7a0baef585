import type { Entry, Ledger } from '../ledger';
import type { Utility } from '../schemas';
import { addDays, sum, type Fixed } from '../values';
import { shiftSpan, spanDays, type Span } from './period';
import { daysBefore, measuredUse } from './projection';
import { perDay } from './slice';
import { newestEntryFirst, type MeterEntry } from './trace';
import { intervalsIn, spanOf, tracksOf, type Interval } from './track';

/** An interval's daily use, and the two daily rates that it is far above. */
export interface UnusualUse extends MeterEntry {
  span: Span;
  perDay: Fixed;
  before: Fixed;
  usual: Fixed;
  /** In a water meter's first year, its average so far stands in for last year. */
  usualIs: 'last-year' | 'average';
  mayBeLeak: boolean;
}

const FAR_ABOVE_PERCENT = 170n;
/** The excess must be worth this many average days, so that one wash day or a cold week in summer is not news. */
const MIN_EXCESS_DAYS = 7n;
/** Shorter intervals are compared with this many days, since single days swing widely. */
const MIN_WINDOW_DAYS = 14;
const WATER: readonly Utility[] = ['cold-water', 'hot-water'];

function rateIn(ledger: Ledger, span: Span): Fixed | null {
  const use = measuredUse(ledger, span);
  return use && use.days >= MIN_WINDOW_DAYS / 2 ? perDay(sum(use.zones), use.days) : null;
}

function minExcessOf(ledger: Ledger): Fixed {
  const cover = tracksOf(ledger).measured.cover?.days;
  return ((cover && rateIn(ledger, cover)) ?? 0n) * MIN_EXCESS_DAYS;
}

function judge(ledger: Ledger, entry: Interval, minExcess: Fixed): UnusualUse | null {
  const used = sum(entry.consumption);
  if (used <= minExcess) return null;

  const { measured } = tracksOf(ledger);
  const span = spanOf(entry);
  const days = spanDays(span);
  const [earlier] = intervalsIn(measured, daysBefore(span.from, 1), 'days');
  if (!earlier || !measured.cover) return null;
  const before = rateIn(ledger, daysBefore(span.from, Math.max(spanDays(spanOf(earlier)), MIN_WINDOW_DAYS)));

  const margin = Math.max(0, Math.ceil((MIN_WINDOW_DAYS - days) / 2));
  const lastYear = rateIn(ledger, shiftSpan({ from: addDays(span.from, -margin), to: addDays(span.to, margin) }, -12));
  const mayBeLeak = WATER.includes(ledger.meter.utility);
  const usual = lastYear ?? (mayBeLeak ? rateIn(ledger, { from: measured.cover.days.from, to: span.from }) : null);
  if (before === null || usual === null) return null;

  const expected = (before > usual ? before : usual) * BigInt(days);
  if (used * 100n <= expected * FAR_ABOVE_PERCENT || used - expected <= minExcess) return null;
  const usualIs = lastYear === null ? 'average' : 'last-year';
  return { ledger, entry, span, perDay: perDay(used, days), before, usual, usualIs, mayBeLeak };
}

/** Set when an entry's daily use is far above both the same season last year and the interval before. */
export const unusualUseOf = (ledger: Ledger, entry: Entry): UnusualUse | null =>
  entry.previous && entry.consumption ? judge(ledger, entry as Interval, minExcessOf(ledger)) : null;

/** The unusual intervals that have days in a span, newest first. */
export const unusualUseIn = (ledgers: readonly Ledger[], span: Span): UnusualUse[] =>
  ledgers
    .flatMap((ledger) => {
      const minExcess = minExcessOf(ledger);
      return intervalsIn(tracksOf(ledger).measured, span, 'days').flatMap(
        (entry) => judge(ledger, entry, minExcess) ?? [],
      );
    })
    .sort(newestEntryFirst);
