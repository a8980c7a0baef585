import { openDB, unwrap } from 'idb';
import type { Disk } from './disk.types';
import { isDisplaced } from './only-window';

const RECORDS = 'records';

export async function openDisk(name: string): Promise<Disk> {
  const database = await openDB(`meters-${name}`, 1, { upgrade: (created) => created.createObjectStore(RECORDS) });
  // Absent on plain http, where the browser offers no such promise.
  void navigator.storage?.persist();

  return {
    async readAll() {
      const { store } = database.transaction(RECORDS);
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return keys.map((key, index) => [key as string, values[index] as string]);
    },
    async write(entries) {
      if (isDisplaced()) throw new Error('The app is open in another tab.');
      const transaction = database.transaction(RECORDS, 'readwrite', { durability: 'strict' });
      // The bare store, since a promise for each of thousands of rows costs more than writing them.
      const store = unwrap(transaction.store);
      for (const [key, value] of entries) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      await transaction.done;
    },
    erase: () => database.clear(RECORDS),
  };
}
