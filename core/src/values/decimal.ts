/** An exact decimal as it is stored: digits, then an optional dot and up to six places. */
export type Decimal = string;

/** An exact decimal in millionths. Quantities, rates and money all use this one scale. */
export type Fixed = bigint;

export const PLACES = 6;
export const MAX_WHOLE_DIGITS = 12;
export const ONE: Fixed = 1_000_000n;
export const CENT: Fixed = 10_000n;

/** The worth of a last digit, by how many places there are. */
const LAST_PLACE = [ONE, 100_000n, CENT, 1000n, 100n, 10n, 1n];

export function toFixed(decimal: Decimal): Fixed {
  const dot = decimal.indexOf('.');
  if (dot < 0) return BigInt(decimal) * ONE;
  return BigInt(decimal.slice(0, dot) + decimal.slice(dot + 1)) * (LAST_PLACE[decimal.length - dot - 1] as Fixed);
}

/** Drops trailing zeros, down to `minPlaces`. Never rounds. */
export function toDecimal(value: Fixed, minPlaces = 0): Decimal {
  const digits = abs(value)
    .toString()
    .padStart(PLACES + 1, '0');
  const fraction = digits.slice(-PLACES).replace(/0+$/, '').padEnd(minPlaces, '0');
  return (value < 0n ? '-' : '') + digits.slice(0, -PLACES) + (fraction && `.${fraction}`);
}

export const toMoney = (value: Fixed): Decimal => toDecimal(value, 2);

/** A price in cents as one in whole units. None where that would take more than six places. */
export function fromHundredths(cents: Decimal): Decimal | null {
  const value = toFixed(cents);
  return value % 100n === 0n ? toDecimal(value / 100n) : null;
}

/** For chart geometry and estimates only: the result is a float. */
export const toFloat = (value: Fixed): number => Number(value) / 1e6;

export const abs = (value: Fixed): Fixed => (value < 0n ? -value : value);

export function sum(values: readonly Fixed[]): Fixed {
  let total = 0n;
  for (const value of values) total += value;
  return total;
}

/** Rounds a half away from zero. `divisor` is positive. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const half = divisor / 2n;
  return (dividend < 0n ? dividend - half : dividend + half) / divisor;
}

export function roundToPlaces(value: Fixed, places: number): Fixed {
  const step = 10n ** BigInt(PLACES - places);
  return divideRounded(value, step) * step;
}

export const multiply = (a: Fixed, b: Fixed): Fixed => divideRounded(a * b, ONE);

export const divide = (a: Fixed, b: Fixed): Fixed => divideRounded(a * ONE, b);

/** The first value that a counter with this many digits cannot show. */
export const counterLimit = (digits: number): Fixed => 10n ** BigInt(digits) * ONE;
