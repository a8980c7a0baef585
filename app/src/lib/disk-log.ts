import type { DiskWrite } from './disk.types';

/** Keeps a page under 64 KB as a rule. Chromium moves a larger value into a file of its own. */
const PAGE_CHARACTERS = 60_000;
/** What a launch spends, counted in characters read: on an entry, at least on a page, and on waste that may stay. */
const COSTS = { entry: 100, page: 1000, slack: 20_000 };

/** Writes as pages of a log: each key on one line and its value on the next. An empty line removes the key. */
export function logPages(entries: readonly DiskWrite[]): string[] {
  const pages: string[] = [];
  for (const [key, value] of entries) {
    const lines = `${key}\n${value ?? ''}`;
    const fits = (pages.at(-1)?.length ?? Infinity) + lines.length < PAGE_CHARACTERS;
    pages.push(fits ? `${pages.pop()}\n${lines}` : lines);
  }
  return pages;
}

/** Takes a log's pages from the newest to the oldest, and hands over each entry that counts as soon as it is met. */
export class LogReader {
  private readonly latest = new Map<string, string>();
  private cost = 0;
  private costIfFresh = 0;

  constructor(private readonly visit: (key: string, value: string) => void) {}

  read(page: string): void {
    const lines = page.split('\n');
    this.cost += Math.max(page.length + (lines.length / 2) * COSTS.entry, COSTS.page);
    for (let index = 2 * Math.floor(lines.length / 2) - 2; index >= 0; index -= 2) {
      const key = lines[index] as string;
      const value = lines[index + 1] as string;
      if (this.latest.has(key)) continue;
      this.latest.set(key, value);
      if (!value) continue;
      this.costIfFresh += key.length + value.length + COSTS.entry;
      this.visit(key, value);
    }
  }

  /** Whether `freshPages` would be much quicker to read. */
  isWasteful(): boolean {
    return this.cost > 1.25 * this.costIfFresh + COSTS.slack;
  }

  freshPages(): string[] {
    return logPages([...this.latest].filter(([, value]) => value).reverse());
  }
}
