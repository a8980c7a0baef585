import { TO_THE_CENT, type Tariff, type TariffLine } from '../schemas';
import { daysBetween, onceEach, onceEachValue, type Decimal, type Fixed } from '../values';
import { pricerOf, type AddAmount, type LineBasis, type LinePricer, type Step } from './price-line';
import {
  fromDecimal,
  nearestFixed,
  over,
  plus,
  ratio,
  rounderOf,
  times,
  total,
  WHOLE,
  ZERO,
  type Ratio,
  type Rounder,
} from './ratio';
import type { PricedStretch, VersionShare } from './stretch';

export interface ExactLine {
  basis: LineBasis;
  source: TariffLine;
  index: number;
  step: Step | undefined;
  quantity: Ratio;
  price: Ratio;
  unrounded: Ratio;
  /** Rounded as the tariff says, which may be not at all. */
  amount: Ratio;
}

const PLAIN_ROUNDINGS = { lineRounding: null, totalRounding: TO_THE_CENT };

/** A plain version as lines: one a zone, and the meter's fee. */
export function plainLines(zoneRates: readonly Decimal[], fee: Decimal | null): TariffLine[] {
  const lines = zoneRates.map((price, zone): TariffLine => ({ kind: 'unit', name: '', price, zones: [zone] }));
  if (fee !== null && fromDecimal(fee).top !== 0n) lines.push({ kind: 'fixed', name: '', price: fee, per: 'month' });
  return lines;
}

export const convertsUnit = ({ lines, factors, divisor }: Pick<Tariff, 'lines' | 'factors' | 'divisor'>): boolean =>
  lines !== null && (factors.length > 0 || divisor !== null);

function conversionOf(tariff: Tariff): Ratio | null {
  if (!convertsUnit(tariff)) return null;
  const product = tariff.factors.map(fromDecimal).reduce(times, WHOLE);
  return tariff.divisor === null ? product : over(product, fromDecimal(tariff.divisor));
}

interface PreparedLine {
  source: TariffLine;
  price: LinePricer;
  /** None where the line takes the bill's rounding. */
  round: Rounder | undefined;
}

interface PreparedVersion {
  conversion: Ratio | null;
  roundLine: Rounder;
  roundTotal: Rounder;
  linesWith: (fee: Decimal | null) => readonly PreparedLine[];
}

const prepareLine = (source: TariffLine): PreparedLine => ({
  source,
  price: pricerOf(source),
  round: source.rounding === undefined ? undefined : rounderOf(source.rounding),
});

const prepared = onceEach((tariff: Tariff): PreparedVersion => {
  const { lineRounding, totalRounding } = tariff.lines ? tariff : PLAIN_ROUNDINGS;
  return {
    conversion: conversionOf(tariff),
    roundLine: rounderOf(lineRounding),
    roundTotal: rounderOf(totalRounding),
    linesWith: onceEachValue((fee) => (tariff.lines ?? plainLines(tariff.zoneRates, fee)).map(prepareLine)),
  };
});

function converted({ tariff, use }: VersionShare): readonly Ratio[] {
  const { conversion } = prepared(tariff);
  return conversion ? use.map((quantity) => times(quantity, conversion)) : use;
}

/** A share's quantity a zone in its billed unit. A zone's total is rounded, and its shares are scaled to match. */
export function billedQuantities({ shares, tariff }: PricedStretch, share: VersionShare): readonly Ratio[] {
  if (!tariff.lines || !tariff.quantityRounding) return converted(share);
  const round = rounderOf(tariff.quantityRounding);
  return converted(share).map((quantity, zone) => {
    const whole = total(shares.map((each) => converted(each)[zone] ?? ZERO));
    if (whole.top === 0n) return quantity;
    return times(round(whole), shares.length === 1 ? WHOLE : over(quantity, whole));
  });
}

/** Versions share the months by their days, but the months of limits by their use. A plain reading's fee stays whole. */
function basisOf(stretch: PricedStretch, share: VersionShare, billed: readonly Ratio[]): LineBasis {
  const { meter, tariff, shares, months, limitMonths } = stretch;
  if (shares.length === 1 || !tariff.lines) return { meter, share, billed, months, limitMonths };
  const byDays = ratio(daysBetween(share.after, share.through), daysBetween(stretch.after, stretch.through));
  const unsignedUse = total(shares.map((each) => each.unsignedUse));
  const byUse = unsignedUse.top === 0n ? byDays : over(share.unsignedUse, unsignedUse);
  return { meter, share, billed, months: times(months, byDays), limitMonths: times(limitMonths, byUse) };
}

function priceShare(
  toPrice: readonly PreparedLine[],
  basis: LineBasis,
  roundLine: Rounder,
  lines?: ExactLine[],
): Ratio {
  const above: Ratio[] = [];
  let line: PreparedLine;
  let lineSum = ZERO;
  const add: AddAmount = (unrounded, quantity, price, step) => {
    const amount = (line.round ?? roundLine)(unrounded);
    lines?.push({ basis, source: line.source, index: above.length, step, quantity, price, unrounded, amount });
    lineSum = plus(lineSum, amount);
  };
  let sum = ZERO;
  for (let index = 0; index < toPrice.length; index++) {
    line = toPrice[index] as PreparedLine;
    lineSum = ZERO;
    line.price(basis, add, above);
    above.push(lineSum);
    sum = plus(sum, lineSum);
  }
  return sum;
}

/** The one pricing function, for plain and itemised versions alike. It gives the total, and adds to `lines` if given. */
export function priceStretch(stretch: PricedStretch, lines?: ExactLine[]): Fixed {
  const { tariff, shares } = stretch;
  const { roundLine, roundTotal } = prepared(tariff);
  let sum = ZERO;
  // Plain loops, since this runs for every reading and iterators are slow with no JIT.
  for (let shareIndex = 0; shareIndex < shares.length; shareIndex++) {
    const share = shares[shareIndex] as VersionShare;
    const basis = basisOf(stretch, share, billedQuantities(stretch, share));
    const fee = tariff.lines || share.tariff === tariff ? stretch.fee : null;
    sum = plus(sum, priceShare(prepared(share.tariff).linesWith(fee), basis, roundLine, lines));
  }
  return nearestFixed(roundTotal(sum));
}
