import { LogReader } from '../src/lib/disk-log';
import { openRowStore } from '../src/stores/rows/row-store';

export function memoryDisk(entries = []) {
  const contents = new Map(entries);
  return {
    contents,
    scan: async (visit) => contents.forEach((value, key) => visit(key, value)),
    async write(writes) {
      for (const [key, value] of writes) {
        if (value === null) contents.delete(key);
        else contents.set(key, value);
      }
    },
    erase: async () => contents.clear(),
  };
}

/** What a browser's log holds. Its pages are given oldest first. */
export function replayLog(pages) {
  const contents = new Map();
  const reader = new LogReader((key, value) => contents.set(key, value));
  [...pages].reverse().forEach((page) => reader.read(page));
  return { contents, reader };
}

/** What a device holds after these edits. */
export async function storedAfter(edits) {
  const disk = memoryDisk();
  await (await openRowStore(disk)).edit(edits);
  return [...disk.contents];
}
