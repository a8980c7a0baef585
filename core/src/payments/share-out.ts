import type { Fixed } from '../values';

/** Gives each item what it needs while the sum lasts. The last one takes all that is left. */
export function shareOut<T>(sum: Fixed, items: readonly T[], needOf: (item: T) => Fixed): [T, Fixed][] {
  let left = sum;
  return items.map((item, index) => {
    const share = index === items.length - 1 || left < needOf(item) ? left : needOf(item);
    left -= share;
    return [item, share];
  });
}
