import type { Meter, Utility } from '../schemas';
import { multiply, standardUnit, toFixed, type Decimal, type Fixed } from '../values';

// All figures here are round, and only good enough to tell a price from one typed in cents or for another unit.

export interface PriceRange {
  low: Fixed;
  high: Fixed;
}

const KWH_IN = { Wh: '0.001', kWh: '1', MWh: '1000', MJ: '0.3', GJ: '300', Gcal: '1000', therms: '30' };
const KWH_IN_FUEL = { ...KWH_IN, 'm³': '10', 'ft³': '0.3', CCF: '30', HCF: '30', L: '10', gal: '40', kg: '5' };
const CUBIC_METRES_IN = { 'm³': '1', L: '0.001', gal: '0.004', 'ft³': '0.03', CCF: '3', HCF: '3' };

/** In dollars for one kWh, or for water one m³. */
const USUAL_PRICES: Record<Utility, { low: Decimal; high: Decimal; sizes: Record<string, Decimal> }> = {
  electricity: { low: '0.05', high: '0.6', sizes: KWH_IN },
  gas: { low: '0.01', high: '0.2', sizes: KWH_IN_FUEL },
  heating: { low: '0.03', high: '0.3', sizes: KWH_IN_FUEL },
  'cold-water': { low: '0.5', high: '8', sizes: CUBIC_METRES_IN },
  'hot-water': { low: '1', high: '20', sizes: CUBIC_METRES_IN },
  other: { low: '0.03', high: '0.6', sizes: KWH_IN },
};
const HIGHEST_USUAL_FIXED_CHARGES = '50';

/** How much of each currency buys a dollar's worth of utilities. Where they are cheap, that is below the exchange rate. */
const CURRENCIES_BY_PRICE_LEVEL: [level: Decimal, currencies: string][] = [
  ['0.5', 'AZN JOD'],
  ['1', 'USD EUR GBP CHF CAD AUD NZD SGD BGN BAM BYN GEL TND'],
  ['2', 'AED SAR MYR'],
  ['3', 'ILS CNY PEN'],
  ['4', 'PLN RON BRL'],
  ['7', 'DKK HKD MAD'],
  ['8', 'NOK SEK MXN EGP'],
  ['15', 'ZAR TRY TWD MDL'],
  ['20', 'CZK UAH THB'],
  ['30', 'RUB INR MKD'],
  ['50', 'PHP RSD ALL BDT'],
  ['100', 'JPY ISK KZT KES'],
  ['200', 'HUF AMD PKR'],
  ['800', 'KRW CLP'],
  ['4000', 'COP UZS'],
  ['10000', 'IDR VND'],
];

/** How many kWh, or for water m³, one of a meter's units stands for. None for a unit that the app does not know. */
export function unitSizeOf({ utility, unit }: Pick<Meter, 'utility' | 'unit'>): Fixed | null {
  const size = new Map(Object.entries(USUAL_PRICES[utility].sizes)).get(standardUnit(unit));
  return size ? toFixed(size) : null;
}

function inCurrency(currency: string, low: Fixed, high: Fixed): PriceRange | null {
  const [level] = CURRENCIES_BY_PRICE_LEVEL.find(([, codes]) => codes.split(' ').includes(currency)) ?? [];
  return level ? { low: multiply(low, toFixed(level)), high: multiply(high, toFixed(level)) } : null;
}

export function usualUnitPrice(meter: Pick<Meter, 'utility' | 'unit'>, currency: string): PriceRange | null {
  const { low, high } = USUAL_PRICES[meter.utility];
  const size = unitSizeOf(meter);
  return size ? inCurrency(currency, multiply(toFixed(low), size), multiply(toFixed(high), size)) : null;
}

/** For one month. */
export const usualFixedCharges = (currency: string): PriceRange | null =>
  inCurrency(currency, 0n, toFixed(HIGHEST_USUAL_FIXED_CHARGES));
