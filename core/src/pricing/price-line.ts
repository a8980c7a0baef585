import type { PriceStep, Rounding, TariffLine, TariffLineOf } from '../schemas';
import type { Decimal } from '../values';
import { exceeds, fromDecimal, minus, over, plus, ratio, round, times, total, WHOLE, ZERO, type Ratio } from './ratio';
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

/** A tariff line's result before rounding. A line with tiers has one for each tier that it reaches. */
export interface Working {
  quantity: Ratio;
  price: Ratio;
  amount: Ratio;
  /** The tier or band, and the quantity that is left before the next. */
  step?: { index: number; left: Ratio | null };
}

type SteppedLine = TariffLineOf<'unit' | 'fixed'>;

const LIMIT_ROUNDING: Rounding = { mode: 'half-up', step: '0.001' };
const PER_CENT = ratio(1, 100);

const timesOf = (line: SteppedLine): Ratio => (line.times ? fromDecimal(line.times) : WHOLE);

const quantityIn = ({ billed, meter }: LineBasis, zones: readonly number[] = defaultZones(meter)): Ratio =>
  billed.reduce((sum, quantity, zone) => (zones.includes(zone) ? plus(sum, quantity) : sum), ZERO);

function atPrice(quantity: Ratio, decimal: Decimal = '0', step?: Working['step']): Working {
  const price = fromDecimal(decimal);
  return { quantity, price, amount: times(price, quantity), step };
}

/** The part of the limits that falls to a line which shares them with the other zones. */
function partOfLimits(line: SteppedLine, basis: LineBasis): Ratio {
  if (line.kind !== 'unit' || !line.sharedLimits) return WHOLE;
  const own = quantityIn(basis, line.zones);
  const all = quantityIn(basis);
  return own.top > 0n && all.top > 0n ? over(own, all) : WHOLE;
}

/** The step in which a quantity ends, and the limits that it passed on the way. */
function findStep(
  line: SteppedLine,
  steps: readonly PriceStep[],
  quantity: Ratio,
  basis: LineBasis,
): { passed: Ratio[]; index: number; left: Ratio | null } {
  const length = lengthIn(line.limitsPer ?? 'bill', basis.share, basis.limitMonths);
  const ownRounding = line.kind === 'unit' ? line.quantityRounding : null;
  const part = partOfLimits(line, basis);
  const passed: Ratio[] = [];
  for (const { upTo } of steps) {
    if (upTo === null) break;
    const limit = times(round(round(times(fromDecimal(upTo), length), LIMIT_ROUNDING), ownRounding), part);
    if (!exceeds(quantity, limit)) return { passed, index: passed.length, left: minus(limit, quantity) };
    passed.push(limit);
  }
  return { passed, index: passed.length, left: null };
}

/** `charged` at the line's one price, or at that of the band which `used` falls in. */
function atOnePrice(line: SteppedLine, charged: Ratio, used: Ratio, basis: LineBasis): Working {
  if (!line.bands) return atPrice(charged, line.price);
  const step = findStep(line, line.bands, used, basis);
  return atPrice(charged, line.bands[step.index]?.price, step);
}

function priceUse(line: TariffLineOf<'unit'>, basis: LineBasis): Working[] {
  const quantity = round(times(quantityIn(basis, line.zones), timesOf(line)), line.quantityRounding);
  const { tiers } = line;
  if (!tiers) return [atOnePrice(line, quantity, quantity, basis)];
  const { passed, left } = findStep(line, tiers, quantity, basis);
  return [...passed, quantity].map((end, index) =>
    atPrice(minus(end, passed[index - 1] ?? ZERO), tiers[index]?.price, {
      index,
      left: index === passed.length ? left : null,
    }),
  );
}

/** `above` has the rounded amount of each of the version's earlier lines. */
export function priceLine(line: TariffLine, basis: LineBasis, above: readonly Ratio[]): Working[] {
  switch (line.kind) {
    case 'unit':
      return priceUse(line, basis);
    case 'fixed': {
      const length = lengthIn(line.per, basis.share, basis.months);
      const working = atOnePrice(line, length, line.bands ? quantityIn(basis) : ZERO, basis);
      return [line.times ? { ...working, amount: times(working.amount, timesOf(line)) } : working];
    }
    case 'percent': {
      const quantity = total(above.filter((_, index) => line.of?.includes(index) ?? true));
      const price = fromDecimal(line.percent);
      return [{ quantity, price, amount: times(times(quantity, price), PER_CENT) }];
    }
    case 'minimum': {
      const quantity = total(above);
      const price = times(fromDecimal(line.price), lengthIn('bill', basis.share, basis.months));
      return [{ quantity, price, amount: exceeds(price, quantity) ? minus(price, quantity) : ZERO }];
    }
  }
}
