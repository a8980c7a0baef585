import { groupBy } from '../values';

/** The first of the items that score highest. */
export function best<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

export const commonest = (numbers: readonly number[]): number | undefined =>
  best([...new Set(numbers)], (number) => numbers.filter((other) => other === number).length);

export const median = (numbers: readonly number[]): number =>
  [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)] ?? 0;

export const only = <T>(items: readonly T[]): T | undefined => (items.length === 1 ? items[0] : undefined);

export const mostly = <T>(items: readonly T[], test: (item: T) => boolean, share = 0.5): boolean =>
  items.filter(test).length > items.length * share;

export const distinct = <T>(items: readonly T[]): T[] => [...new Set(items)];

/** Each item but the first, after the one before it. */
export const successive = <T>(items: readonly T[]): [T, T][] =>
  items.slice(1).map((item, index) => [items[index] as T, item]);

/** Items that share a key, in the order in which the keys first occur. */
export const grouped = <T>(items: readonly T[], keyOf: (item: T) => unknown): [T, ...T[]][] => [
  ...groupBy(items, keyOf).values(),
];
