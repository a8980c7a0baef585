import { openDB, unwrap } from 'idb';
import type { Disk } from './disk.types';
import { isDisplaced } from './only-window';

// Each value starts with its key and a line break, since reading the keys apart would slow the launch by a second scan.
const RECORDS = 'records';
const BATCH = 2000;

const keyOf = (stored: string): string => stored.slice(0, stored.indexOf('\n'));

export async function openDisk(name: string): Promise<Disk> {
  const database = await openDB(`meters-${name}`, 1, { upgrade: (created) => created.createObjectStore(RECORDS) });
  // Absent on plain http, where the browser offers no such promise.
  void navigator.storage?.persist();

  return {
    async scan(visit) {
      const { store } = database.transaction(RECORDS);
      let reading: Promise<string[]> | undefined = store.getAll(null, BATCH);
      while (reading) {
        const batch: string[] = await reading;
        const last = batch[BATCH - 1];
        // Asked for first, so that the browser reads the next batch while this one is parsed.
        reading = last === undefined ? undefined : store.getAll(IDBKeyRange.lowerBound(keyOf(last), true), BATCH);
        for (const stored of batch) {
          const key = keyOf(stored);
          visit(key, stored.slice(key.length + 1));
        }
      }
    },
    async write(entries) {
      if (isDisplaced()) throw new Error('The app is open in another tab.');
      const transaction = database.transaction(RECORDS, 'readwrite', { durability: 'strict' });
      // The bare store, since a promise for each of thousands of rows costs more than writing them.
      const store = unwrap(transaction.store);
      for (const [key, value] of entries) {
        if (value === null) store.delete(key);
        else store.put(`${key}\n${value}`, key);
      }
      await transaction.done;
    },
    erase: () => database.clear(RECORDS),
  };
}
