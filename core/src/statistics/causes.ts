import { isFeedIn, type BillLine } from '../pricing';
import type { Meter } from '../schemas';
import { abs, divideRounded, roundToPlaces, sum, type Fixed } from '../values';
import { adjustmentsIn } from './adjustments';
import { forLaterDays, type Comparison, type Pair, type Side } from './change';
import { figureOf } from './figure';
import { lineTotals, type LineTotal } from './line-totals';
import type { Span } from './period';
import { sliceOf, ZONE_USE, zoneTotals } from './slice';
import type { Source } from './subject';

/**
 * The first five are over the days that both periods cover, and `tax` takes in discounts. `days` comes from days that
 * only one period covers and from reading on other dates, and `otherMeters` from meters that only one period has.
 */
export const COST_CAUSES = [
  'use',
  'feedIn',
  'price',
  'fees',
  'tax',
  'adjustments',
  'days',
  'otherMeters',
  'rounding',
] as const;
export type CostCause = (typeof COST_CAUSES)[number];

/** The causes add up to `difference`, which is that between the two periods' totals. */
export type CostCauses = Record<CostCause | 'difference', Fixed>;

/** What one line of the bill adds to a cause. */
export interface LineCause {
  line: BillLine;
  cause: 'feedIn' | 'price' | 'fees' | 'tax';
  change: Fixed;
}

export interface MeterCauses extends CostCauses {
  /** The latest of the meters that count as one. */
  meter: Meter;
  lines: LineCause[];
}

export interface CostExplanation extends CostCauses {
  meters: MeterCauses[];
}

const CAUSE_OF_KIND = { unit: 'price', fixed: 'fees', minimum: 'fees', percent: 'tax' } as const;
const NO_CAUSES = {
  use: 0n,
  feedIn: 0n,
  price: 0n,
  fees: 0n,
  tax: 0n,
  adjustments: 0n,
  days: 0n,
  otherMeters: 0n,
  rounding: 0n,
};

const toCents = (value: Fixed): Fixed => roundToPlaces(value, 2);

/** The use of some zones, or of all. */
const usedIn = ({ parts }: Side, zones: readonly number[] | null): Fixed =>
  sum(
    parts.flatMap(({ source, slice }) =>
      zoneTotals(slice, ZONE_USE, source.ledger.meter.zoneCount).filter(
        (_, zone) => zones?.includes(zone) ?? !source.ledger.meter.exportZones.includes(zone),
      ),
    ),
  );

/** What a unit line would come to with the new use at the old average price. */
function atOldPrice(pair: Pair, { zones }: BillLine, now: Fixed, before: Fixed): Fixed {
  const zonesMatch = new Set(pair.sources.map(({ ledger }) => ledger.meter.zoneCount)).size === 1;
  const [usedNow = 0n, usedBefore = 0n] = [pair.now, pair.before].map((side) =>
    usedIn(side, zonesMatch ? zones : null),
  );
  // A zone that was idle has no old average price: all that it costs now comes from using it.
  if (usedBefore === 0n) return now;
  return divideRounded(usedNow * (usedBefore < 0n ? -before : before), abs(usedBefore));
}

function causesOf(pair: Pair, difference: Fixed): Omit<MeterCauses, 'meter'> {
  const [now = [], before = []] = [pair.now, pair.before].map(({ parts }) =>
    lineTotals(parts.map(({ slice }) => slice)),
  );
  const find = (totals: LineTotal[], wanted: string): LineTotal | undefined => totals.find(({ key }) => key === wanted);
  const cutsIntervals = [...pair.now.parts, ...pair.before.parts].some(
    ({ slice }) => slice.start.elapsed || slice.end.elapsed,
  );
  let datesMatter = !pair.isWhole || pair.now.days !== pair.before.days;
  const lengthsDiffer = datesMatter || cutsIntervals;

  let exactUse = 0n;
  const changes = [...now, ...before.filter(({ key }) => !find(now, key))].map(({ key, line }) => {
    const [later, earlier] = [find(now, key), find(before, key)];
    const [is, was] = [later?.unrounded ?? 0n, earlier?.unrounded ?? 0n];
    const isSteady = !!later?.steadyTerms && later.steadyTerms === earlier?.steadyTerms;
    if (
      pair.sources.some(({ ledger }) => ledger.meter.id === line.tariff.meterId && isFeedIn(ledger.meter, line.zones))
    )
      return { line, cause: 'feedIn' as const, change: toCents(is - forLaterDays(pair, was)), isSteady };
    let change = is - (line.kind === 'percent' ? forLaterDays(pair, was) : was);
    if (line.kind === 'unit') {
      const unchanged = atOldPrice(pair, line, is, was);
      exactUse += unchanged - forLaterDays(pair, was);
      change = isSteady ? 0n : is - unchanged;
    } else if (line.kind === 'fixed' && isSteady && lengthsDiffer) {
      // The charge is the same, and only falls on other days.
      datesMatter ||= toCents(change) !== 0n;
      change = 0n;
    }
    return { line, cause: CAUSE_OF_KIND[line.kind], change: toCents(change), isSteady };
  });

  const use = toCents(exactUse);
  // The same rate of tax on the same bill differs only by rounding.
  const isSameBill =
    use === 0n && changes.every(({ cause, change, isSteady }) => change === 0n || (cause === 'tax' && isSteady));
  const lines = isSameBill ? [] : changes.filter(({ change }) => change !== 0n);
  const [feedIn = 0n, price = 0n, fees = 0n, tax = 0n] = ['feedIn', 'price', 'fees', 'tax'].map((wanted) =>
    sum(lines.filter(({ cause }) => cause === wanted).map(({ change }) => change)),
  );
  const rest = difference - use - feedIn - price - fees - tax;
  return { ...NO_CAUSES, difference, use, feedIn, price, fees, tax, [datesMatter ? 'days' : 'rounding']: rest, lines };
}

/** Splits the difference between two periods' costs into its causes. */
export function explainCost({ subject, period, against, counting, pairs }: Comparison): CostExplanation {
  const meters = subject.successions.flatMap((sources): MeterCauses[] => {
    const [now, before] = [period, against].map((span) =>
      figureOf({ ...subject, successions: [sources] }, span, counting),
    );
    if (!now && !before) return [];
    const { meter } = (sources.at(-1) as Source).ledger;
    const difference = (now?.total ?? 0n) - (before?.total ?? 0n);
    const pair = pairs.find((one) => one.sources === sources);
    const adjustedIn = (span: Span): Fixed =>
      sum(sources.map(({ ledger, track }) => adjustmentsIn(ledger, sliceOf(track, span, counting))));
    const adjustments = adjustedIn(period) - adjustedIn(against);
    const causes = pair
      ? causesOf(pair, difference - adjustments)
      : { ...NO_CAUSES, [now && before ? 'days' : 'otherMeters']: difference - adjustments, lines: [] };
    return [{ meter, ...causes, adjustments, difference }];
  });
  const explanation = { ...NO_CAUSES, difference: 0n, meters };
  for (const cause of [...COST_CAUSES, 'difference'] as const)
    explanation[cause] = sum(meters.map((one) => one[cause]));
  return explanation;
}

/**
 * The one cause to name: the largest of those that push the way that the cost went. In a period that is not over,
 * the days still to come are no news.
 */
export function mainCause(causes: CostCauses, countsDays: boolean): Exclude<CostCause, 'rounding'> | null {
  const named = COST_CAUSES.filter((cause) => cause !== 'rounding').filter((cause) => countsDays || cause !== 'days');
  const direction = sum(named.map((cause) => causes[cause])) < 0n ? -1n : 1n;
  const [largest] = named.sort((a, b) => Number((causes[b] - causes[a]) * direction));
  return largest && causes[largest] !== 0n ? largest : null;
}
