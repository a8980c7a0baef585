import { billedUseOf, convertsUnit, estimateCharge, feeCount, linesOf, type Bill, type BillLine } from '../pricing';
import type { TariffLine } from '../schemas';
import { divideRounded, isSameUnit, sum, type Fixed } from '../values';
import { ZONE_USE, zoneTotals, type Slice } from './slice';
import type { Interval } from './track';

/** What one line of the bills comes to over some days. */
export interface LineTotal {
  /** The same for a line in every version of a tariff. */
  key: string;
  /** The latest of the lines that are added up. */
  line: BillLine;
  amount: Fixed;
  unrounded: Fixed;
  /** Its terms, if it was on every bill at one price. */
  steadyTerms: string | null;
}

/** Intervals in a row that are priced as one, and the share of them that counts. */
interface Run {
  bill: Bill | null;
  billBefore: Bill | null;
  share: (value: Fixed) => Fixed;
}

function pricedAlike({ bill }: Interval, next: Interval): boolean {
  if (!bill || !next.bill) return false;
  if (bill.tariff.lines) return next.billBefore === bill;
  return next.bill.tariff === bill.tariff && next.bill.fee === bill.fee && bill.shares.length === 1;
}

/** A daily reader has hundreds of intervals a year but few bills and prices, so lines are written out once a run. */
function runsOf(slice: Slice): Run[] {
  const { track, start, end } = slice;
  const at = (index: number): Interval => track.intervals[index] as Interval;
  const partOf = (index: number, days: number, ofDays: number): Run => ({
    ...at(index),
    share: (value) => divideRounded(value * BigInt(days), BigInt(ofDays)),
  });
  function joined(first: number, after: number): Pick<Run, 'bill' | 'billBefore'> {
    const { bill } = at(after - 1);
    if (!bill || bill.tariff.lines || after - first === 1) return { bill, billBefore: at(first).billBefore };
    const edge = (index: number): Slice['start'] => ({ index, elapsed: 0, days: 0 });
    const use = zoneTotals({ ...slice, start: edge(first), end: edge(after) }, ZONE_USE, bill.meter.zoneCount);
    const interval = { after: at(first).previous.takenOn, through: bill.through, use };
    const fees = bill.meter.feeBasis === 'month' ? feeCount(bill.meter, interval.after, bill.through) : after - first;
    return estimateCharge(bill.meter, bill.tariff, interval, fees) ?? { bill: null, billBefore: null };
  }

  if (start.index === end.index) return [partOf(start.index, end.elapsed - start.elapsed, end.days)];
  const runs = start.elapsed > 0 ? [partOf(start.index, start.days - start.elapsed, start.days)] : [];
  for (let first = start.index + runs.length, after = first + 1; first < end.index; after++) {
    if (after < end.index && pricedAlike(at(after - 1), at(after))) continue;
    runs.push({ ...joined(first, after), share: (value) => value });
    first = after;
  }
  return end.elapsed > 0 ? [...runs, partOf(end.index, end.elapsed, end.days)] : runs;
}

const keyOf = ({ kind, source, zones }: BillLine): string => `${kind} ${zones.join()} ${source.name}`;

const hasSteps = (source: TariffLine): boolean =>
  ('tiers' in source && !!source.tiers) || ('bands' in source && !!source.bands);

const termsOf = ({ source, tariff }: BillLine): string | null =>
  hasSteps(source) ? null : JSON.stringify([source, source.kind === 'unit' && [tariff.factors, tariff.divisor]]);

/** A bill with a price change has a set of lines for each version. A plain reading has its one fee whatever it splits. */
const setsOfLines = (lines: readonly BillLine[], { bill }: Run): (readonly BillLine[])[] =>
  bill?.tariff.lines ? bill.shares.map(({ tariff }) => lines.filter((line) => line.tariff === tariff)) : [lines];

/** The lines of priced slices, in the order of the bills. */
export function lineTotals(slices: readonly Slice[]): LineTotal[] {
  const sets = slices
    .flatMap(runsOf)
    .flatMap((run) => setsOfLines(linesOf(run).lines, run).map((lines) => ({ run, lines })));
  return addLines(
    sets.map(({ run, lines }) =>
      lines.map((line) => ({ ...line, amount: run.share(line.amount), unrounded: run.share(line.unrounded) })),
    ),
  );
}

/** Adds up the lines of several bills. */
export function addLines(bills: readonly (readonly BillLine[])[]): LineTotal[] {
  const totals = new Map<string, LineTotal & { onBills: Set<number> }>();
  bills.forEach((lines, billIndex) => {
    for (const line of lines) {
      const key = keyOf(line);
      const steadyTerms = termsOf(line);
      const total = totals.get(key) ?? { key, line, amount: 0n, unrounded: 0n, steadyTerms, onBills: new Set() };
      totals.set(key, total);
      total.line = line;
      total.amount += line.amount;
      total.unrounded += line.unrounded;
      total.onBills.add(billIndex);
      if (total.steadyTerms !== steadyTerms) total.steadyTerms = null;
    }
  });
  return [...totals.values()].map(({ onBills, ...total }) =>
    onBills.size === bills.length ? total : { ...total, steadyTerms: null },
  );
}

/** Use in the billed unit, such as gas in kWh. None unless every bill converts to the same unit. */
export function billedUseIn(slices: readonly Slice[], ofFeedIn = false): { quantity: Fixed; unit: string } | null {
  const runs = slices.flatMap(runsOf);
  const tariffs = runs.flatMap(({ bill }) => bill?.shares.map(({ tariff }) => tariff) ?? []);
  const unit = tariffs[0]?.billedUnit;
  if (!unit || !tariffs.every((tariff) => convertsUnit(tariff) && isSameUnit(tariff.billedUnit ?? '', unit)))
    return null;
  const countedIn = (run: Run): Fixed[] =>
    billedUseOf(run).filter((_, zone) => run.bill?.meter.exportZones.includes(zone) === ofFeedIn);
  return { quantity: sum(runs.map((run) => run.share(sum(countedIn(run))))), unit };
}
