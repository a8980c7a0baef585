/** One way to read a column, with what it makes of each cell. A cell that it cannot read is none. */
export interface Sense<Form extends string> {
  form: Form;
  values: readonly (string | null)[];
}

type AnySense = Sense<string>;

/** Whether `a` reads a cell that `b` cannot. */
export const readsMore = (a: AnySense, b: AnySense): boolean =>
  a.values.some((value, index) => value !== null && b.values[index] === null);

export const readsAlike = (a: AnySense, b: AnySense): boolean =>
  a.values.every((value, index) => value === b.values[index]);

/** The senses that a column leaves open. One cell that only one of them can read settles it for every cell. */
export function openSenses<Form extends string>(a: Sense<Form>, b: Sense<Form>): Sense<Form>[] {
  const onlyA = readsMore(a, b);
  if (onlyA !== readsMore(b, a)) return [onlyA ? a : b];
  return readsAlike(a, b) ? [a] : [a, b];
}

/** How often a list steps forwards and backwards. */
export function countSteps<T>(items: readonly T[]): { up: number; down: number } {
  const steps = { up: 0, down: 0 };
  for (let index = 1; index < items.length; index++) {
    const before = items[index - 1] as T;
    const item = items[index] as T;
    if (item > before) steps.up++;
    else if (item < before) steps.down++;
  }
  return steps;
}
