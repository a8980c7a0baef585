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

/** What the pages, oldest first, amount to, and whether writing that afresh would make them much quicker to read. */
export function replayLog(pages: readonly string[]): { contents: Map<string, string>; isWasteful: boolean } {
  const contents = new Map<string, string>();
  let entries = 0;
  for (const page of pages) {
    const lines = page.split('\n');
    for (let index = 0; index < lines.length; index += 2, entries++) {
      const key = lines[index] as string;
      const value = lines[index + 1];
      if (value) contents.set(key, value);
      else contents.delete(key);
    }
  }
  return { contents, isWasteful: entries + pages.length > 1.25 * contents.size + ENTRIES_PER_PAGE };
}
