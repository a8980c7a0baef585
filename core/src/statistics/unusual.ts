import { traitsOf, type Entry, type Ledger } from '../ledger';
import { estimateCharge, tariffOn } from '../pricing';
import { sum, toFloat, type Fixed } from '../values';
import { WINDOW_DAYS } from './far-above';
import { overlap, spanDays, type Span } from './period';
import { isWater, judgedUseOf } from './rises';
import { sliceOf, ZONE_USE, zoneTotals } from './slice';
import { newestEntryFirst, type MeterEntry } from './trace';
import { tracksOf } from './track';
import type { Hemisphere } from './typical-year';
import { fromFloat } from './use-history';

/** Days of use far above the usual. `entry` is the latest reading that shows it. */
export interface UnusualUse extends MeterEntry {
  span: Span;
  perDay: Fixed;
  /** A day's usual use in that season. */
  usual: Fixed;
  /** All that was used beyond the usual. */
  excess: Fixed;
  /** No reading has yet shown use back to normal. */
  ongoing: boolean;
  mayBeLeak: boolean;
}

/** A derived meter rises with its inputs, which say so themselves. */
const allUnusualUse = (ledger: Ledger, hemisphere: Hemisphere = 'north'): UnusualUse[] =>
  (traitsOf(ledger.meter).takesReadings ? judgedUseOf(ledger, hemisphere).rises : []).map(
    ({ first, last, use, usual, ongoing }) => ({
      ledger,
      entry: last.interval,
      span: { from: first.interval.previous.takenOn, to: last.interval.reading.takenOn },
      perDay: fromFloat(use / (last.to - first.from)),
      usual: fromFloat(usual / (last.to - first.from)),
      excess: fromFloat(use - usual),
      ongoing,
      mayBeLeak: isWater(ledger.meter),
    }),
  );

/** The unusual use that a reading is part of. */
export function unusualUseOf(ledger: Ledger, entry: Entry, hemisphere?: Hemisphere): UnusualUse | null {
  if (!entry.consumption) return null;
  const { takenOn } = entry.reading;
  return allUnusualUse(ledger, hemisphere).find(({ span }) => span.from < takenOn && takenOn <= span.to) ?? null;
}

// Readings blur a rise's edges, so a few days at either end do not make the month next to it unusual.
function reachesInto(risen: Span, span: Span): boolean {
  const shared = overlap(risen, span);
  return shared !== null && spanDays(shared) * 3 >= Math.min(WINDOW_DAYS, spanDays(risen), spanDays(span));
}

/** The unusual use in a span, newest first. */
export const unusualUseIn = (ledgers: readonly Ledger[], span: Span, hemisphere?: Hemisphere): UnusualUse[] =>
  ledgers
    .flatMap((ledger) => allUnusualUse(ledger, hemisphere))
    .filter((unusual) => reachesInto(unusual.span, span))
    .sort(newestEntryFirst);

/** What a meter should be warning of now. */
export function ongoingUnusualUse(ledger: Ledger, hemisphere?: Hemisphere): UnusualUse | null {
  const latest = ledger.meter.archived ? null : allUnusualUse(ledger, hemisphere).at(-1);
  return latest?.ongoing ? latest : null;
}

function costOnOwnMeter({ ledger, entry: { tariff }, span, perDay, usual }: UnusualUse): Fixed | null {
  const slice = sliceOf(tracksOf(ledger).measured, span, 'days');
  if (!tariff || !slice || perDay === 0n) return null;
  const used = zoneTotals(slice, ZONE_USE, ledger.meter.zoneCount);
  const asUsual = used.map((use, zone) =>
    ledger.meter.exportZones.includes(zone) ? use : fromFloat((toFloat(use) * Number(usual)) / Number(perDay)),
  );
  const [actual, otherwise] = [used, asUsual].map((use) =>
    estimateCharge(ledger.meter, tariff, { after: span.from, through: span.to, use }),
  );
  return actual && otherwise ? actual.amount - otherwise.amount : null;
}

/** What the excess adds to a meter that is worked out from the risen one, as sewage is from water. */
function costOnDerived(derived: Ledger, { ledger, span, excess }: UnusualUse): Fixed {
  const { meter } = derived;
  if (!meter.inputs.some(({ meterId, sign }) => meterId === ledger.meter.id && sign > 0)) return 0n;
  const slice = sliceOf(tracksOf(derived).measured, span, 'days');
  const tariff = tariffOn(derived, span.to);
  if (!tariff || !slice) return 0n;
  const used = sum(zoneTotals(slice, ZONE_USE, meter.zoneCount));
  const [actual, otherwise] = [used, used > excess ? used - excess : 0n].map((use) =>
    estimateCharge(meter, tariff, { after: span.from, through: span.to, use: [use] }),
  );
  return actual && otherwise ? actual.amount - otherwise.amount : 0n;
}

/** What the excess costs with price steps and tax, also on those `others` that bill it. None without a tariff. */
export function costOfExcess(unusual: UnusualUse, others: Iterable<Ledger> = []): Fixed | null {
  const own = costOnOwnMeter(unusual);
  return own === null ? null : own + sum(Array.from(others, (other) => costOnDerived(other, unusual)));
}
