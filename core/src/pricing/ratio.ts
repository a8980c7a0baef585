import type { Rounding } from '../schemas';
import { abs, divideRounded, onceEachValue, ONE, toFixed, type Decimal, type Fixed } from '../values';

/** An exact fraction, since a bill divides by days and by 3.6. `bottom` is positive. It is never reduced. */
export interface Ratio {
  readonly top: bigint;
  readonly bottom: bigint;
}

export const ZERO: Ratio = { top: 0n, bottom: 1n };
export const WHOLE: Ratio = { top: 1n, bottom: 1n };

/** Counts of days and months, made once since every reading needs some. */
const COUNTS = Array.from(
  { length: 367 },
  (_, count): Ratio => [ZERO, WHOLE][count] ?? { top: BigInt(count), bottom: 1n },
);

export const ratio = (top: number, bottom = 1): Ratio =>
  (bottom === 1 && COUNTS[top]) || { top: BigInt(top), bottom: BigInt(bottom) };

export const fromFixed = (value: Fixed): Ratio => ({ top: value, bottom: ONE });

/** The nearest millionth. */
export const nearestFixed = ({ top, bottom }: Ratio): Fixed =>
  bottom === ONE ? top : divideRounded(top * ONE, bottom);

/** For a tariff's figures, which are few and are needed again and again. */
export const fromDecimal = onceEachValue((decimal: Decimal): Ratio => {
  const [whole = '', fraction = ''] = decimal.split('.');
  return { top: BigInt(whole + fraction), bottom: 10n ** BigInt(fraction.length) };
});

/** Keeps a denominator that fits both, so that a year of daily readings does not grow it. */
export function plus(a: Ratio, b: Ratio): Ratio {
  if (a === ZERO) return b;
  if (b === ZERO) return a;
  if (a.bottom === b.bottom) return { top: a.top + b.top, bottom: a.bottom };
  if (a.bottom < b.bottom) return plus(b, a);
  if (a.bottom % b.bottom === 0n) return { top: a.top + b.top * (a.bottom / b.bottom), bottom: a.bottom };
  return { top: a.top * b.bottom + b.top * a.bottom, bottom: a.bottom * b.bottom };
}

export const minus = (a: Ratio, b: Ratio): Ratio => (b === ZERO ? a : plus(a, { top: -b.top, bottom: b.bottom }));

export const total = (values: readonly Ratio[]): Ratio => values.reduce(plus, ZERO);

export const times = (a: Ratio, b: Ratio): Ratio =>
  b === WHOLE ? a : b === ZERO ? b : { top: a.top * b.top, bottom: a.bottom * b.bottom };

/** `b` is not zero. */
export const over = (a: Ratio, b: Ratio): Ratio =>
  times(a, { top: b.top < 0n ? -b.bottom : b.bottom, bottom: abs(b.top) });

export const exceeds = (a: Ratio, b: Ratio): boolean => a.top * b.bottom > b.top * a.bottom;

export type Rounder = (value: Ratio) => Ratio;

const unrounded: Rounder = (value) => value;

/** Every mode treats −x as it treats x. No rounding leaves the value exact. */
export function rounderOf(rounding: Rounding | null | undefined): Rounder {
  if (!rounding) return unrounded;
  const { mode } = rounding;
  const [step, millionths] = [fromDecimal(rounding.step), toFixed(rounding.step)];
  return ({ top, bottom }) => {
    const dividend = top * step.bottom;
    const divisor = bottom * step.top;
    const offset = mode === 'half-up' ? divisor / 2n : mode === 'up' ? divisor - 1n : 0n;
    return { top: ((dividend < 0n ? dividend - offset : dividend + offset) / divisor) * millionths, bottom: ONE };
  };
}
