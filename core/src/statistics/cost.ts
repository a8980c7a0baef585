import type { Ledger } from '../ledger';
import type { Meter } from '../schemas';
import { divide, divideRounded, roundToPlaces, sum, type Fixed } from '../values';
import type { Comparison, Pair } from './change';
import type { Span } from './period';
import { COST, FEES, sliceOf, totalOf, ZONE_COST, ZONE_USE, zoneTotals, type Slice } from './slice';
import { tracksOf, type Counting } from './track';

export interface MeterCost {
  ledger: Ledger;
  total: Fixed;
  use: Fixed;
  fees: Fixed;
  /** The average price of a unit, fees aside. None without consumption. */
  unitPrice: Fixed | null;
}

function costOf(slice: Slice): { total: Fixed; fees: Fixed } {
  const total = totalOf(slice, COST);
  const fees = totalOf(slice, FEES);
  // Each is spread over days to the cent by itself, which can put the fees a cent above the whole.
  return { total, fees: fees < total ? fees : total };
}

/** The meters that have a cost in the span, dearest first. */
export function costByMeter(ledgers: readonly Ledger[], span: Span, counting: Counting): MeterCost[] {
  return ledgers
    .flatMap((ledger): MeterCost[] => {
      const slice = sliceOf(tracksOf(ledger).priced, span, counting);
      if (!slice) return [];
      const { total, fees } = costOf(slice);
      const quantity = sum(zoneTotals(slice, ZONE_USE, ledger.meter.zoneCount));
      const exactCost = sum(zoneTotals(slice, ZONE_COST, ledger.meter.zoneCount));
      return [
        { ledger, total, use: total - fees, fees, unitPrice: quantity > 0n ? divide(exactCost, quantity) : null },
      ];
    })
    .sort((a, b) => Number(b.total - a.total));
}

/** `use`, `price` and `fees` add up to `difference` exactly. */
export interface CostCauses {
  difference: Fixed;
  use: Fixed;
  price: Fixed;
  fees: Fixed;
}

export interface CostExplanation extends CostCauses {
  meters: (CostCauses & { meter: Meter })[];
}

function causesOf({ source, now, before }: Pair): CostCauses & { meter: Meter } {
  const { meter } = source.ledger;
  const useNow = zoneTotals(now, ZONE_USE, meter.zoneCount);
  const costNow = zoneTotals(now, ZONE_COST, meter.zoneCount);
  const costBefore = zoneTotals(before, ZONE_COST, meter.zoneCount);
  const byZone = zoneTotals(before, ZONE_USE, meter.zoneCount).map((useBefore, zone) =>
    // A zone that was idle has no old average price: all that it costs now comes from using it.
    useBefore === 0n
      ? (costNow[zone] as Fixed)
      : divideRounded(((useNow[zone] as Fixed) - useBefore) * (costBefore[zone] as Fixed), useBefore),
  );
  const later = costOf(now);
  const earlier = costOf(before);
  const difference = later.total - earlier.total;
  const use = roundToPlaces(sum(byZone), 2);
  const fees = later.fees - earlier.fees;
  return { meter, difference, use, fees, price: difference - use - fees };
}

/** Splits the change in a comparison of costs into its three causes. */
export function explainCost({ pairs }: Comparison): CostExplanation {
  const meters = pairs.map(causesOf);
  const all = (cause: keyof CostCauses): Fixed => sum(meters.map((meter) => meter[cause]));
  return { meters, difference: all('difference'), use: all('use'), price: all('price'), fees: all('fees') };
}
