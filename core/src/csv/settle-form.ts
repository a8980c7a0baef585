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
