import type { MMKV } from 'react-native-mmkv';
import type { Disk, DiskWrite } from './disk.types';
import { StorageError } from './storage-error';

const JOURNAL_KEY = 'journal';

/**
 * Makes a save whole or absent on MMKV, which writes one key at a time. A save first stores what it is about to
 * overwrite, and counts only once it has removed that journal again.
 */
export function journaledDisk(mmkv: Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys' | 'clearAll'>): Disk {
  const current = (key: string): DiskWrite => [key, mmkv.getString(key) ?? null];
  const journal = (): DiskWrite[] => JSON.parse(mmkv.getString(JOURNAL_KEY) ?? '[]') as DiskWrite[];

  function put([key, value]: DiskWrite): void {
    if (value !== null) mmkv.set(key, value);
    // Unlike `set`, `remove` does not throw when the file cannot grow.
    else if (!mmkv.remove(key) && mmkv.getString(key) !== undefined) throw new Error('A key could not be removed.');
  }

  return {
    async scan(visit) {
      // An unfinished save is read around and not undone yet, so that a full disk cannot keep the app shut.
      const overwritten = new Map([...journal(), [JOURNAL_KEY, null]]);
      for (const key of mmkv.getAllKeys()) if (!overwritten.has(key)) visit(key, mmkv.getString(key) ?? '');
      for (const [key, value] of overwritten) if (value !== null) visit(key, value);
    },
    async write(entries) {
      try {
        journal().forEach(put);
        put([JOURNAL_KEY, JSON.stringify(entries.map(([key]) => current(key)))]);
        entries.forEach(put);
        put([JOURNAL_KEY, null]);
      } catch (error) {
        throw new StorageError('refused', error);
      }
    },
    erase: async () => mmkv.clearAll(),
  };
}
