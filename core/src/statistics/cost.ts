import type { Ledger } from '../ledger';
import { balanceOf } from '../payments';
import { isFeedIn, totalUse, type BillLine } from '../pricing';
import { CENT, divide, onceEach, roundToPlaces, sum, type Fixed } from '../values';
import { adjustmentsIn, costColumn } from './adjustments';
import { billedUseIn, lineTotals, type LineTotal } from './line-totals';
import type { Span } from './period';
import { COST, sliceOf, totalOf, ZONE_USE, zoneTotals, type Column, type Slice } from './slice';
import type { Subject } from './subject';
import { tracksOf, type Counting } from './track';

export interface MeterCost {
  ledger: Ledger;
  /** `use`, `feedIn`, `fees`, `tax` and `adjustments` add up to it. */
  total: Fixed;
  use: Fixed;
  /** Below zero, since it is earned. */
  feedIn: Fixed;
  /** Standing charges, and what lifts a bill to its minimum. */
  fees: Fixed;
  /** Taxes less discounts. */
  tax: Fixed;
  /** What accepted bills of its supplier have beyond its amounts. */
  adjustments: Fixed;
  lines: LineTotal[];
  /** How much of `total` is still to pay. */
  due: Fixed;
  /** The average price of a unit: of use alone, and with every line. None without consumption. */
  unitPrice: Fixed | null;
  allInPrice: Fixed | null;
}

const dueColumn = onceEach((ledger: Ledger): Column => {
  const priced = balanceOf(ledger).standings.filter((_, index) => ledger.entries[index]?.status === 'priced');
  return { step: CENT, of: (_, index) => (priced[index]?.due ?? 0n) + (priced[index]?.deferred ?? 0n) };
});

function pricePerUnit({ meter }: Ledger, slice: Slice, cost: Fixed): Fixed | null {
  const quantity = totalUse(meter, zoneTotals(slice, ZONE_USE, meter.zoneCount));
  return quantity > 0n ? divide(cost, quantity) : null;
}

function costOf(ledger: Ledger, slice: Slice): MeterCost {
  const total = totalOf(slice, COST);
  const lines = lineTotals([slice]);
  const amountOf = (...kinds: BillLine['kind'][]): Fixed =>
    sum(lines.filter(({ line }) => kinds.includes(line.kind)).map(({ amount }) => amount));
  const tax = roundToPlaces(amountOf('percent'), 2);
  const exactFeedIn = sum(lines.map(({ line, amount }) => (isFeedIn(ledger.meter, line.zones) ? amount : 0n)));
  const feedIn = roundToPlaces(exactFeedIn, 2);
  const [exactUse, exactFees] = [amountOf('unit') - exactFeedIn, amountOf('fixed', 'minimum')];
  // The larger of the two takes the cents of rounding.
  const use = exactUse > exactFees ? total - tax - feedIn - roundToPlaces(exactFees, 2) : roundToPlaces(exactUse, 2);
  const due = totalOf(slice, dueColumn(ledger));
  const adjustments = adjustmentsIn(ledger, slice);
  return {
    ledger,
    total: total + adjustments,
    adjustments,
    use,
    feedIn,
    fees: total - tax - feedIn - use,
    tax,
    lines,
    // A cost and its due are each spread over days to the cent, which can put the due a cent above.
    due: due > total && total >= 0n ? total : due,
    unitPrice: pricePerUnit(ledger, slice, exactUse),
    allInPrice: pricePerUnit(ledger, slice, total + adjustments),
  };
}

/** The meters that have a cost in the span, dearest first. */
export const costByMeter = (ledgers: readonly Ledger[], span: Span, counting: Counting): MeterCost[] =>
  ledgers
    .flatMap((ledger) => {
      const slice = sliceOf(tracksOf(ledger).priced, span, counting);
      return slice ? costOf(ledger, slice) : [];
    })
    .sort((a, b) => Number(b.total - a.total));

/** What a unit cost in a span, with standing charges and tax. */
export function allInPrice(ledger: Ledger, span: Span, counting: Counting): Fixed | null {
  const slice = sliceOf(tracksOf(ledger).priced, span, counting);
  return slice && pricePerUnit(ledger, slice, totalOf(slice, costColumn(ledger)));
}

/** A consumption in the unit that it is billed in, such as gas in kWh. None unless all of it is converted alike. */
export function billedConsumption(
  { sources, quantity }: Subject,
  span: Span,
  counting: Counting,
): { quantity: Fixed; unit: string } | null {
  const tracks = sources.map(({ ledger }) => tracksOf(ledger));
  if (tracks.some(({ unpriced }) => sliceOf(unpriced, span, counting))) return null;
  return billedUseIn(
    tracks.flatMap(({ priced }) => sliceOf(priced, span, counting) ?? []),
    quantity?.isFeedIn,
  );
}
