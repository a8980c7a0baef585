import type { PriceStep, TariffLine, TariffLineOf } from '../schemas';
import { exceeds, fromDecimal, minus, over, plus, ratio, rounderOf, times, WHOLE, ZERO, type Ratio } from './ratio';
import { defaultZones, lengthIn, type PricedMeter, type VersionShare } from './stretch';

/** What one version's lines are worked out from. */
export interface LineBasis {
  meter: PricedMeter;
  share: VersionShare;
  /** One quantity a zone, in the billed unit. */
  billed: readonly Ratio[];
  months: Ratio;
  limitMonths: Ratio;
}

/** A tier or a band. The one in which the use ends has that use and its own limit, if it has a limit. */
export interface Step {
  index: number;
  used?: Ratio;
  limit?: Ratio;
}

/** Takes a line's amount before rounding. A line with tiers has one for each tier that it reaches. */
export type AddAmount = (amount: Ratio, quantity: Ratio, price: Ratio, step?: Step) => void;

/** `above` has the rounded amount of each of the version's earlier lines. */
export type LinePricer = (basis: LineBasis, add: AddAmount, above: readonly Ratio[]) => void;

type SteppedLine = TariffLineOf<'unit' | 'fixed'>;

const roundLimit = rounderOf({ mode: 'half-up', step: '0.001' });
const PER_CENT = ratio(1, 100);

const timesOf = (line: SteppedLine): Ratio => (line.times ? fromDecimal(line.times) : WHOLE);

/** The sum of the values at these indexes, or of all. */
function totalAt(values: readonly Ratio[], indexes?: readonly number[]): Ratio {
  let sum = ZERO;
  for (let index = 0; index < values.length; index++) {
    if (!indexes || indexes.includes(index)) sum = plus(sum, values[index] as Ratio);
  }
  return sum;
}

const quantityIn = (basis: LineBasis, zones: readonly number[] = defaultZones(basis.meter)): Ratio =>
  totalAt(basis.billed, zones);

/** The part of the limits that falls to a line which shares them with the other zones. */
function partOfLimits(line: TariffLineOf<'unit'>, basis: LineBasis): Ratio {
  const own = quantityIn(basis, line.zones);
  const all = quantityIn(basis);
  return own.top > 0n && all.top > 0n ? over(own, all) : WHOLE;
}

/** Gives the limits of all steps but the last. A bill's readings mostly have the same ones, so it keeps the latest. */
function limitsOf(line: SteppedLine, steps: readonly PriceStep[]): (basis: LineBasis) => readonly Ratio[] {
  const unit = line.kind === 'unit' ? line : undefined;
  const stated = steps.flatMap(({ upTo }) => (upTo === null ? [] : fromDecimal(upTo)));
  const roundQuantity = rounderOf(unit?.quantityRounding);
  let latest: { length: Ratio; limits: Ratio[] } | undefined;
  return (basis) => {
    const length = lengthIn(line.limitsPer ?? 'bill', basis.share, basis.limitMonths);
    if (latest?.length.top !== length.top || latest.length.bottom !== length.bottom) {
      latest = { length, limits: stated.map((upTo) => roundQuantity(roundLimit(times(upTo, length)))) };
    }
    return unit?.sharedLimits ? latest.limits.map((limit) => times(limit, partOfLimits(unit, basis))) : latest.limits;
  };
}

type QuantityOf = (basis: LineBasis) => Ratio;

function billedUse(line: TariffLineOf<'unit'>): QuantityOf {
  const { zones, quantityRounding } = line;
  const only = zones?.length === 1 ? zones[0] : undefined;
  const used: QuantityOf =
    only === undefined ? (basis) => quantityIn(basis, zones) : (basis) => basis.billed[only] ?? ZERO;
  const [factor, round] = [timesOf(line), rounderOf(quantityRounding)];
  return line.times || quantityRounding ? (basis) => round(times(used(basis), factor)) : used;
}

/** At the line's one price, or at that of the band which the use falls in. A fixed line goes by the default zones. */
function atOnePrice(line: SteppedLine, factor: Ratio, quantityOf: QuantityOf): LinePricer {
  const { bands } = line;
  if (!bands) {
    const price = fromDecimal(line.price ?? '0');
    const each = times(price, factor);
    return (basis, add) => {
      const quantity = quantityOf(basis);
      add(times(each, quantity), quantity, price);
    };
  }
  const limitsFor = limitsOf(line, bands);
  return (basis, add) => {
    const quantity = quantityOf(basis);
    const used = line.kind === 'unit' ? quantity : quantityIn(basis);
    const limits = limitsFor(basis);
    const index = limits.filter((limit) => exceeds(used, limit)).length;
    const price = fromDecimal(bands[index]?.price ?? '0');
    add(times(times(price, factor), quantity), quantity, price, { index, used, limit: limits[index] });
  };
}

function inTiers(line: SteppedLine, tiers: readonly PriceStep[], quantityOf: QuantityOf): LinePricer {
  const limitsFor = limitsOf(line, tiers);
  const prices = tiers.map(({ price }) => fromDecimal(price));
  return (basis, add) => {
    const used = quantityOf(basis);
    const limits = limitsFor(basis);
    for (let index = 0, start = ZERO; ; index++) {
      const limit = limits[index];
      const price = prices[index] as Ratio;
      const isFull = limit && exceeds(used, limit);
      const quantity = minus(isFull ? limit : used, start);
      add(times(price, quantity), quantity, price, isFull ? { index } : { index, used, limit });
      if (!isFull) return;
      start = limit;
    }
  };
}

/** Reads a line's terms once, since a phone prices every reading with no JIT. */
export function pricerOf(line: TariffLine): LinePricer {
  switch (line.kind) {
    case 'unit': {
      const quantityOf = billedUse(line);
      return line.tiers ? inTiers(line, line.tiers, quantityOf) : atOnePrice(line, WHOLE, quantityOf);
    }
    case 'fixed':
      return atOnePrice(line, timesOf(line), ({ share, months }) => lengthIn(line.per, share, months));
    case 'percent': {
      const percent = fromDecimal(line.percent);
      const part = times(percent, PER_CENT);
      return (_, add, above) => {
        const quantity = totalAt(above, line.of);
        add(times(part, quantity), quantity, percent);
      };
    }
    case 'minimum':
      return (basis, add, above) => {
        const quantity = totalAt(above);
        const least = times(fromDecimal(line.price), lengthIn('bill', basis.share, basis.months));
        add(exceeds(least, quantity) ? minus(least, quantity) : ZERO, quantity, least);
      };
  }
}
