import { estimateCharge, linesOf, type Charge, type PricedMeter } from '../pricing';
import type { Meter, Tariff, Utility } from '../schemas';
import { addDays, divide, standardUnit, sum, toFixed, type Decimal, type Fixed } from '../values';
import { traitsOf } from './kinds';

interface PriceRange {
  low: Fixed;
  high: Fixed;
}

export interface PriceSlip {
  /** The zone whose price per unit is off. None where it is the fixed charges of a month. */
  zone: number | null;
  price: Fixed;
  /** One figure where it comes from another version of the tariff. */
  expected: PriceRange;
}

const SLIP_FACTOR = 10n;
const DAYS_IN_MONTH = 30;

/** Round figures in dollars, only good enough to tell a price from one typed in cents. */
const USUAL_PRICES: Partial<Record<Utility, Record<string, [low: Decimal, high: Decimal]>>> = {
  electricity: { kWh: ['0.05', '0.6'] },
  gas: { kWh: ['0.03', '0.2'], 'm³': ['0.1', '2'] },
  heating: { kWh: ['0.03', '0.3'] },
  'cold-water': { 'm³': ['0.5', '8'] },
  'hot-water': { 'm³': ['1', '20'] },
};
const USUAL_FIXED_CHARGES: [Decimal, Decimal] = ['0', '50'];

/** Roughly what a dollar is in the currencies whose bills quote prices in hundredths. */
const PER_DOLLAR: Record<string, bigint> = {
  ...Object.fromEntries(['USD', 'EUR', 'GBP', 'CHF', 'CAD', 'AUD', 'NZD', 'SGD'].map((currency) => [currency, 1n])),
  ...{ ILS: 3n, MYR: 3n, PLN: 4n, DKK: 7n, NOK: 8n, SEK: 8n, ZAR: 15n },
};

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
  const { utility, unit } = meter;
  // A service can be anything from a bin to the rent.
  if (!traitsOf(meter).hasUse) return null;
  const byUnit = new Map(Object.entries(USUAL_PRICES[utility] ?? {}));
  const range = zone === null ? USUAL_FIXED_CHARGES : byUnit.get(standardUnit(unit));
  const scale = PER_DOLLAR[currency];
  return range && scale ? { low: toFixed(range[0]) * scale, high: toFixed(range[1]) * scale } : null;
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
