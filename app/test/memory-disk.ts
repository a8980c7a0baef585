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

/** What a device holds after these edits. */
export async function storedAfter(edits) {
  const disk = memoryDisk();
  await (await openRowStore(disk)).edit(edits);
  return [...disk.contents];
}
