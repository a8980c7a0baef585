import type { Ledger } from '../ledger';
import { balanceOf } from '../payments';
import type { Meter } from '../schemas';
import { CENT, divide, divideRounded, roundToPlaces, sum, type Fixed } from '../values';
import type { Comparison, Pair } from './change';
import type { Span } from './period';
import { COST, FEES, sliceOf, totalOf, ZONE_COST, ZONE_USE, zoneTotals, type Column, type Slice } from './slice';
import { tracksOf, type Counting } from './track';

export interface MeterCost {
  ledger: Ledger;
  total: Fixed;
  use: Fixed;
  fees: Fixed;
  /** How much of `total` is still to pay. */
  due: Fixed;
  /** The average price of a unit, fees aside. None without consumption. */
  unitPrice: Fixed | null;
}

// A cost and its parts are each spread over days to the cent, which can put a part a cent above the whole.
function partOf(slice: Slice, column: Column, total: Fixed): Fixed {
  const part = totalOf(slice, column);
  return part < total ? part : total;
}

function costOf(slice: Slice): { total: Fixed; fees: Fixed } {
  const total = totalOf(slice, COST);
  return { total, fees: partOf(slice, FEES, total) };
}

const dueColumns = new WeakMap<Ledger, Column>();

function dueColumn(ledger: Ledger): Column {
  let column = dueColumns.get(ledger);
  if (!column) {
    const priced = balanceOf(ledger).standings.filter((_, index) => ledger.entries[index]?.status === 'priced');
    dueColumns.set(ledger, (column = { step: CENT, of: (_, index) => priced[index]?.due ?? 0n }));
  }
  return column;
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
      const due = partOf(slice, dueColumn(ledger), total);
      const unitPrice = quantity > 0n ? divide(exactCost, quantity) : null;
      return [{ ledger, total, use: total - fees, fees, due, unitPrice }];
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
