import type { Rounding } from '../schemas';
import { abs, divideRounded, ONE, type Decimal, type Fixed } from '../values';

/** An exact fraction, since a bill divides by days and by 3.6. `bottom` is positive. It is never reduced. */
export interface Ratio {
  readonly top: bigint;
  readonly bottom: bigint;
}

export const ZERO: Ratio = { top: 0n, bottom: 1n };
export const WHOLE: Ratio = { top: 1n, bottom: 1n };

/** Counts of days and months, made once since every reading needs some. */
const COUNTS = Array.from({ length: 367 }, (_, count): Ratio =>
  count === 1 ? WHOLE : { top: BigInt(count), bottom: 1n },
);

export const ratio = (top: number, bottom = 1): Ratio =>
  (bottom === 1 && COUNTS[top]) || { top: BigInt(top), bottom: BigInt(bottom) };

export const fromFixed = (value: Fixed): Ratio => ({ top: value, bottom: ONE });

/** The nearest millionth. */
export const nearestFixed = ({ top, bottom }: Ratio): Fixed => divideRounded(top * ONE, bottom);

const parsed = new Map<Decimal, Ratio>();

/** For a tariff's figures, which are few and are needed again for every reading. */
export function fromDecimal(decimal: Decimal): Ratio {
  let value = parsed.get(decimal);
  if (!value) {
    const [whole = '', fraction = ''] = decimal.split('.');
    value = { top: BigInt(whole + fraction), bottom: 10n ** BigInt(fraction.length) };
    parsed.set(decimal, value);
  }
  return value;
}

/** Keeps a denominator that fits both, so that a year of daily readings does not grow it. */
export function plus(a: Ratio, b: Ratio): Ratio {
  if (a === ZERO) return b;
  if (a.bottom === b.bottom) return { top: a.top + b.top, bottom: a.bottom };
  if (a.bottom < b.bottom) return plus(b, a);
  if (a.bottom % b.bottom === 0n) return { top: a.top + b.top * (a.bottom / b.bottom), bottom: a.bottom };
  return { top: a.top * b.bottom + b.top * a.bottom, bottom: a.bottom * b.bottom };
}

export const minus = (a: Ratio, b: Ratio): Ratio => (b === ZERO ? a : plus(a, { top: -b.top, bottom: b.bottom }));

export const unsigned = (value: Ratio): Ratio => (value.top < 0n ? minus(ZERO, value) : value);

export const total = (values: readonly Ratio[]): Ratio => values.reduce(plus, ZERO);

export const times = (a: Ratio, b: Ratio): Ratio =>
  b === WHOLE ? a : { top: a.top * b.top, bottom: a.bottom * b.bottom };

/** `b` is not zero. */
export const over = (a: Ratio, b: Ratio): Ratio =>
  times(a, { top: b.top < 0n ? -b.bottom : b.bottom, bottom: abs(b.top) });

export const exceeds = (a: Ratio, b: Ratio): boolean => a.top * b.bottom > b.top * a.bottom;

/** Every mode treats −x as it treats x. No rounding leaves the value exact. */
export function round(value: Ratio, rounding: Rounding | null | undefined): Ratio {
  if (!rounding) return value;
  const step = fromDecimal(rounding.step);
  if (step.top === 1n && (value.bottom === 1n || value.bottom === step.bottom)) return value;
  const top = value.top * step.bottom;
  const bottom = value.bottom * step.top;
  const offset = rounding.mode === 'half-up' ? bottom / 2n : rounding.mode === 'up' ? bottom - 1n : 0n;
  return { top: ((top < 0n ? top - offset : top + offset) / bottom) * step.top, bottom: step.bottom };
}
