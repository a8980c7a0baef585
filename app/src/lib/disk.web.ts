import { openDB, unwrap } from 'idb';
import type { Disk } from './disk.types';
import { isDisplaced } from './only-window';

// Each value starts with its key and a line break, since reading the keys apart would slow the launch by a second scan.
const RECORDS = 'records';

export async function openDisk(name: string): Promise<Disk> {
  const database = await openDB(`meters-${name}`, 1, { upgrade: (created) => created.createObjectStore(RECORDS) });
  // Absent on plain http, where the browser offers no such promise.
  void navigator.storage?.persist();

  return {
    async readAll() {
      return (await database.getAll(RECORDS)).map((stored: string) => {
        const keyEnd = stored.indexOf('\n');
        return [stored.slice(0, keyEnd), stored.slice(keyEnd + 1)];
      });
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
