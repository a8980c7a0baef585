import type { TariffLine, TariffTerms } from '../schemas';
import { abs, toDecimal, toFixed, type Day } from '../values';
import { storedFeeOn } from './fees';
import { plainLines } from './price-stretch';
import { isFeedIn, type PricedMeter } from './stretch';

function withSign(line: TariffLine, sign: bigint): TariffLine {
  if (line.kind !== 'unit' || line.price === undefined) return line;
  return { ...line, price: toDecimal(abs(toFixed(line.price)) * sign) };
}

/**
 * Terms under which a zone that has become feed-in earns its price, and one that no longer is costs it. A plain rate
 * is never below zero, so a plain version becomes a monthly bill that ends on `billedOn`.
 */
export function withFeedInPrices<Terms extends TariffTerms>(
  terms: Terms,
  meter: PricedMeter,
  formerZones: number[],
  billedOn: Day,
): Terms {
  if (!terms.lines && meter.exportZones.length === 0) return terms;
  const lines = (terms.lines ?? plainLines(terms.zoneRates, storedFeeOn(meter, billedOn))).map((line) => {
    const zones = line.kind === 'unit' ? line.zones : null;
    const earns = isFeedIn(meter, zones);
    return earns === isFeedIn({ exportZones: formerZones }, zones) ? line : withSign(line, earns ? -1n : 1n);
  });
  if (terms.lines) return { ...terms, lines };
  return { ...terms, lines, zoneRates: [], split: false, cycle: { months: 1, billedOn }, lineRounding: null };
}
