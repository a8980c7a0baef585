/** A long task in parts. After each it yields how far it is, from 0 to 1, and its caller may draw or give up. */
export type Work<Result> = Generator<number, Result, void>;

/** Runs a task as the stretch of a longer one that lies between `from` and `to`. */
export function* asPart<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

export function* mapInParts<Item, Result>(items: readonly Item[], work: (item: Item) => Work<Result>): Work<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(yield* asPart(index / items.length, (index + 1) / items.length, work(item)));
  }
  return results;
}
