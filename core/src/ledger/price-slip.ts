import { estimateCharge, linesOf, type Charge, type PricedMeter } from '../pricing';
import type { Meter, Tariff } from '../schemas';
import { addDays, divide, sum, type Fixed } from '../values';
import { traitsOf } from './kinds';
import { usualFixedCharges, usualUnitPrice, type PriceRange } from './usual-prices';

export interface PriceSlip {
  /** The zone whose price per unit is off. None where it is the fixed charges of a month. */
  zone: number | null;
  price: Fixed;
  /** One figure where it comes from another version of the tariff. */
  expected: PriceRange;
}

const SLIP_FACTOR = 10n;
const DAYS_IN_MONTH = 30;

/** What one month with this use would cost under a version. */
export const monthUnder = (meter: PricedMeter, tariff: Tariff, use: readonly Fixed[]): Charge | null =>
  estimateCharge(
    meter,
    tariff,
    { after: addDays(tariff.validFrom, -DAYS_IN_MONTH), through: tariff.validFrom, use },
    1,
  );

/** A zone's price per unit of the meter, whatever the lines and factors. With no zone, a month's fixed charges. */
function priceUnder(meter: Meter, tariff: Tariff, month: readonly Fixed[], zone: number | null): Fixed {
  const used = sum(month);
  const charge = monthUnder(meter, tariff, zone === null ? month : month.map((_, each) => (each === zone ? used : 0n)));
  const lines = charge ? linesOf(charge).lines.filter(({ kind }) => kind === (zone === null ? 'fixed' : 'unit')) : [];
  const cost = sum(lines.map(({ unrounded }) => unrounded));
  return zone === null || used === 0n ? cost : divide(meter.exportZones.includes(zone) ? -cost : cost, used);
}

function usualRange(meter: Meter, currency: string, zone: number | null): PriceRange | null {
  // A service can be anything from a bin to the rent.
  if (!traitsOf(meter).hasUse) return null;
  return zone === null ? usualFixedCharges(currency) : usualUnitPrice(meter, currency);
}

interface SlipContext {
  /** A typical month's use a zone. */
  month: readonly Fixed[];
  currency: string | undefined;
  /** The version next to this one in time. */
  neighbour?: Tariff;
  /** The version as it is stored, whose prices the user has already confirmed. */
  stored?: Tariff;
}

/** A price that is ten times, or a tenth of, its neighbour's, or with no neighbour, of what is usual. */
export function priceSlipOf(
  meter: Meter,
  tariff: Tariff,
  { month, currency = '', neighbour, stored }: SlipContext,
): PriceSlip | null {
  for (const zone of [...month.keys(), ...(tariff.lines ? [null] : [])]) {
    const price = priceUnder(meter, tariff, month, zone);
    if (price <= 0n || (stored && priceUnder(meter, stored, month, zone) === price)) continue;
    const known = neighbour ? priceUnder(meter, neighbour, month, zone) : 0n;
    const expected = known > 0n ? { low: known, high: known } : usualRange(meter, currency, zone);
    if (expected && (price >= expected.high * SLIP_FACTOR || price * SLIP_FACTOR <= expected.low)) {
      return { zone, price, expected };
    }
  }
  return null;
}
