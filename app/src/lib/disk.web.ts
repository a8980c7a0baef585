import type { IDBPDatabase, IDBPObjectStore } from 'idb';
import { database } from './database.web';
import { LogReader, logPages } from './disk-log';
import type { Disk, DiskWrite, WriteOptions } from './disk.types';
import { isDisplaced } from './only-window';
import { asStorageError, StorageError } from './storage-error';

// A log, as MMKV is: IndexedDB takes twenty times as long to store thousands of rows each under its own key.
const RECORDS = 'records';

type Log = IDBPObjectStore<unknown, [typeof RECORDS], typeof RECORDS, 'readwrite'>;

const openLog = (opened: IDBPDatabase, { canBeRedone }: WriteOptions = {}): Log =>
  opened.transaction(RECORDS, 'readwrite', { durability: canBeRedone ? 'relaxed' : 'strict' }).store;

/** A page's key is its number in an array, which sorts after any other kind of key. */
const putPages = (log: Log, pages: string[], first: number): Promise<unknown> =>
  Promise.all(pages.map((page, index) => log.put(page, [first + index])));

async function append(log: Log, entries: readonly DiskWrite[]): Promise<void> {
  const last = (await log.openKeyCursor(null, 'prev'))?.key;
  const putting = putPages(log, logPages(entries), Array.isArray(last) ? Number(last[0]) + 1 : 0);
  // Otherwise the browser first asks the page whether more is to come.
  log.transaction.commit();
  await putting;
}

const rewrite = (log: Log, pages: string[]): Promise<unknown> => Promise.all([log.clear(), putPages(log, pages, 0)]);

export async function openDisk(name: string): Promise<Disk> {
  const withDatabase = database(`meters-${name}`, RECORDS);

  return {
    async scan(visit) {
      const log = await withDatabase(async (opened) => openLog(opened));
      const reader = new LogReader(visit);
      // All are asked for at once and come in that order, so the browser reads the next while one is parsed.
      const newestFirst = (await log.getAllKeys()).reverse();
      await Promise.all(newestFirst.map(async (key) => reader.read(await log.get(key))));
      // A rewrite that fails, as on a full disk, is rolled back and tried at the next launch.
      void Promise.allSettled([reader.isWasteful() && rewrite(log, reader.freshPages()), log.transaction.done]);
    },
    async write(entries, options) {
      if (isDisplaced()) throw new StorageError('other-tab');
      try {
        await withDatabase((opened) => {
          const log = openLog(opened, options);
          return Promise.all([append(log, entries), log.transaction.done]);
        });
      } catch (error) {
        throw asStorageError(error);
      }
    },
    erase: () => withDatabase((opened) => opened.clear(RECORDS)),
  };
}
