import { TO_THE_CENT, type Tariff, type TariffLine } from '../schemas';
import { daysBetween, onceEach, type Decimal, type Fixed } from '../values';
import { priceLine, type LineBasis, type Working } from './price-line';
import { fromDecimal, nearestFixed, over, plus, ratio, round, times, total, WHOLE, ZERO, type Ratio } from './ratio';
import type { PricedStretch, VersionShare } from './stretch';

export interface ExactLine {
  basis: LineBasis;
  source: TariffLine;
  index: number;
  working: Working;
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

const plainLinesByFee = onceEach(() => new Map<Decimal | null, TariffLine[]>());

function linesToPrice(tariff: Tariff, fee: Decimal | null): readonly TariffLine[] {
  if (tariff.lines) return tariff.lines;
  const known = plainLinesByFee(tariff);
  let lines = known.get(fee);
  if (!lines) known.set(fee, (lines = plainLines(tariff.zoneRates, fee)));
  return lines;
}

export const convertsUnit = ({ lines, factors, divisor }: Pick<Tariff, 'lines' | 'factors' | 'divisor'>): boolean =>
  lines !== null && (factors.length > 0 || divisor !== null);

const conversionOf = onceEach((tariff: Tariff): Ratio | null => {
  if (!convertsUnit(tariff)) return null;
  const product = tariff.factors.map(fromDecimal).reduce(times, WHOLE);
  return tariff.divisor === null ? product : over(product, fromDecimal(tariff.divisor));
});

function converted({ tariff, use }: VersionShare): readonly Ratio[] {
  const factor = conversionOf(tariff);
  return factor ? use.map((quantity) => times(quantity, factor)) : use;
}

/** Each share's quantity a zone in its billed unit. A zone's total is rounded, and its shares are scaled to match. */
export function billedQuantities({ shares, tariff }: PricedStretch): (readonly Ratio[])[] {
  const exact = shares.map(converted);
  if (!tariff.lines || !tariff.quantityRounding) return exact;
  return exact.map((quantities) =>
    quantities.map((quantity, zone) => {
      const whole = total(exact.map((each) => each[zone] ?? ZERO));
      if (whole.top === 0n) return quantity;
      return times(round(whole, tariff.quantityRounding), exact.length === 1 ? WHOLE : over(quantity, whole));
    }),
  );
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

/** The one pricing function, for plain and itemised versions alike. */
export function priceStretch(stretch: PricedStretch): { lines: ExactLine[]; total: Fixed } {
  const { tariff, shares } = stretch;
  const { lineRounding, totalRounding } = tariff.lines ? tariff : PLAIN_ROUNDINGS;
  const lines: ExactLine[] = [];
  let sum = ZERO;

  billedQuantities(stretch).forEach((billed, shareIndex) => {
    const share = shares[shareIndex] as VersionShare;
    const basis = basisOf(stretch, share, billed);
    const fee = tariff.lines || share.tariff === tariff ? stretch.fee : null;
    const above: Ratio[] = [];
    linesToPrice(share.tariff, fee).forEach((source, index) => {
      let lineSum = ZERO;
      for (const working of priceLine(source, basis, above)) {
        const amount = round(working.amount, source.rounding === undefined ? lineRounding : source.rounding);
        lines.push({ basis, source, index, working, amount });
        lineSum = plus(lineSum, amount);
      }
      above.push(lineSum);
      sum = plus(sum, lineSum);
    });
  });
  return { lines, total: nearestFixed(round(sum, totalRounding)) };
}
