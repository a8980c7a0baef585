import type { DiskWrite } from './disk.types';

/** Keeps a page under 64 KB as a rule. Chromium moves a larger value into a file of its own. */
const ENTRIES_PER_PAGE = 100;

/** Writes as pages of a log: each key on one line and its value on the next. An empty line removes the key. */
export function logPages(entries: readonly DiskWrite[]): string[] {
  const pages: string[] = [];
  for (let start = 0; start < entries.length; start += ENTRIES_PER_PAGE) {
    const lines = entries.slice(start, start + ENTRIES_PER_PAGE).map(([key, value]) => `${key}\n${value ?? ''}`);
    pages.push(lines.join('\n'));
  }
  return pages;
}

/** Takes a log's pages from the newest to the oldest, and hands over each entry that counts as soon as it is met. */
export class LogReader {
  private readonly latest = new Map<string, string>();
  private pagesAndEntries = 0;

  constructor(private readonly visit: (key: string, value: string) => void) {}

  read(page: string): void {
    const lines = page.split('\n');
    this.pagesAndEntries += 1 + lines.length / 2;
    for (let index = 2 * Math.floor(lines.length / 2) - 2; index >= 0; index -= 2) {
      const key = lines[index] as string;
      const value = lines[index + 1] as string;
      if (this.latest.has(key)) continue;
      this.latest.set(key, value);
      if (value) this.visit(key, value);
    }
  }

  /** Whether `freshPages` would be much quicker to read. */
  isWasteful(): boolean {
    return this.pagesAndEntries > 1.25 * this.latest.size + ENTRIES_PER_PAGE;
  }

  freshPages(): string[] {
    return logPages([...this.latest].filter(([, value]) => value).reverse());
  }
}
