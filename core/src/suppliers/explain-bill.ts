import { consumptionOf, entriesBetween, hasEvent, isSound, meterOn, traitsOf, type Ledger } from '../ledger';
import { chargeFor, versionOn } from '../pricing';
import { makeRow } from '../schemas';
import { abs, addDays, ONE, sum, toFixed, type Fixed } from '../values';
import type { DayRange } from './account';
import type { BillCheck, BilledMeter, BillEnd, BillTerms } from './check-bill';
import { areSameValues, measuredIn, readingsAround } from './cut';
import { sumOfAmounts } from './dues';

const BILL_CAUSES = ['estimate', 'days', 'price', 'rounding'] as const;
export type BillCause = (typeof BILL_CAUSES)[number];

export interface ExplainedPart {
  cause: BillCause;
  amount: Fixed;
}

/** Whether our readings rule out the bill's: we read another value that day, a lower one later or a higher one before. */
export function contradicts(ledger: Ledger, { day, entry, billed }: BillEnd): boolean {
  if (!billed) return false;
  if (entry) return !areSameValues(entry.reading.values, billed);
  const [before, after] = readingsAround(ledger, day);
  if (!traitsOf(ledger.meter).onlyRises || (after && hasEvent(after.reading))) return false;
  return billed.some((value, zone) => {
    const [earlier = value, later = value] = [before, after].map((ours) => ours?.reading.values[zone]);
    return toFixed(earlier) - toFixed(value) >= ONE || toFixed(value) - toFixed(later) >= ONE;
  });
}

/** The use between the bill's two readings, across the replacements, rollovers and deliveries that we know of. */
function billedUse({ ledger, ends: [start, end] }: BilledMeter): readonly Fixed[] | null {
  const [first, last] = [start, end].map(({ billed, entry }) => billed ?? entry?.reading.values);
  if (!first?.length || !last?.length) return null;
  const events = entriesBetween(ledger, addDays(start.day, 1), end.day)
    .filter((entry) => isSound(entry) && hasEvent(entry.reading))
    .map(({ reading }) => reading);
  const closing = end.entry?.reading ?? makeRow('reading', '', { meterId: '', takenOn: end.day, values: [] });
  const legs = [...events, { ...closing, values: [...last] }].map((reading, index) =>
    consumptionOf(meterOn(ledger, reading.takenOn), events[index - 1] ?? { values: [...first] }, reading),
  );
  return legs.includes(null) ? null : first.map((_, zone) => sum(legs.map((leg) => leg?.[zone] ?? 0n)));
}

/** What our prices give for one stretch, whatever readings lie inside it. */
function priceOf({ meter, tariffs }: Ledger, range: DayRange, use: readonly Fixed[]): Fixed | undefined {
  const prices = {
    meter: { ...meter, feeBasis: 'month' as const },
    tariffs: tariffs.map((tariff) => ({ ...tariff, split: true })),
  };
  return range.after < range.through ? chargeFor(prices, { ...range, use })?.amount : undefined;
}

/** What the bill's other readings, and its other days, would each add to our amount. */
function partsOf(billed: BilledMeter, bill: BillTerms): { readings: ExplainedPart; days: ExplainedPart } {
  const { ledger, ends, after, through } = billed;
  const measured = measuredIn(ledger, billed);
  const areOurs = ends.every((end) => end.entry && !contradicts(ledger, end));
  const use = (!areOurs && billedUse(billed)) || measured?.use;

  const ours = measured ? priceOf(ledger, measured, measured.use) : 0n;
  const [withTheirUse, withTheirDays] = [
    { after, through },
    { after: addDays(bill.firstDay, -1), through: bill.lastDay },
  ].map((range) => (use ? priceOf(ledger, range, use) : undefined));
  const step = (from?: Fixed, to?: Fixed): Fixed => (from === undefined || to === undefined ? 0n : to - from);
  const isEstimate = bill.isEstimated || ends.some((end) => contradicts(ledger, end));
  return {
    readings: { cause: isEstimate ? 'estimate' : 'days', amount: step(ours, withTheirUse) },
    days: { cause: 'days', amount: step(withTheirUse, withTheirDays) },
  };
}

/** Up to a whole unit of the currency on all but small bills, or a thousandth of a large one. */
const isRounding = (gap: Fixed, total: Fixed): boolean =>
  abs(gap) * 1000n <= abs(total) || (abs(gap) <= ONE && abs(gap) * 100n <= abs(total));

/** Without the bill's readings, nothing shows that its use is ours, so a price is the last thing to suspect. */
function causeOfRest({ meters }: BillCheck, bill: BillTerms): BillCause {
  const unknown = meters.flatMap(({ ends }) => (ends.every(({ billed }) => billed) ? [] : ends));
  if (unknown.length > 0 && bill.isEstimated) return 'estimate';
  return unknown.some(({ entry }) => !entry) ? 'days' : 'price';
}

function causesOf(check: BillCheck, bill: BillTerms): ExplainedPart[] {
  const parts = check.meters.map((meter) => partsOf(meter, bill));
  const [readings, days] = [parts.map((part) => part.readings), parts.map((part) => part.days)];
  const total = toFixed(bill.total);
  const withoutDays = check.difference - sumOfAmounts(readings);
  const withDays = withoutDays - sumOfAmounts(days);
  // A bill may name the day of its first reading without charging for it, so its days count only where they fit.
  const daysFit = abs(withDays) * 2n < abs(withoutDays);
  const rest = daysFit ? withDays : withoutDays;
  const all: ExplainedPart[] = [
    ...readings,
    ...(daysFit ? days : []),
    { cause: isRounding(rest, total) ? 'rounding' : causeOfRest(check, bill), amount: rest },
  ];
  return BILL_CAUSES.map((cause) => ({ cause, amount: sumOfAmounts(all.filter((part) => part.cause === cause)) }))
    .filter(({ amount }) => amount !== 0n)
    .sort((a, b) => Number(abs(b.amount) - abs(a.amount)));
}

function withLastPrices(billed: BilledMeter, { lastDay }: BillTerms): BilledMeter {
  const last = versionOn(billed.ledger.tariffs, lastDay);
  return last ? { ...billed, ledger: { ...billed.ledger, tariffs: [{ ...last, validFrom: billed.after }] } } : billed;
}

const blamesPrice = (parts: readonly ExplainedPart[]): boolean => parts.some(({ cause }) => cause === 'price');

/** The likely causes of a bill's difference, the largest first. They add up to it. */
export function explainBill(check: BillCheck, bill: BillTerms): ExplainedPart[] {
  if (check.difference === 0n) return [];
  const byDays = causesOf(check, bill);
  if (!blamesPrice(byDays)) return byDays;
  // A supplier that has a reading from the day of a price change bills all of the extra use at the new price.
  const atLastPrices = causesOf({ ...check, meters: check.meters.map((meter) => withLastPrices(meter, bill)) }, bill);
  return blamesPrice(atLastPrices) ? byDays : atLastPrices;
}
