export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** The first index at which `reached` holds, in a list where it then holds to the end. */
export function firstIndexWhere<T>(items: readonly T[], reached: (item: T, index: number) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (reached(items[middle] as T, middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
