import { openDB, type IDBPDatabase, type StoreNames } from 'idb';
import { StorageError } from './storage-error';

/** Runs `work` on an open connection. It may run twice, so it must be safe to repeat. */
export type WithDatabase<Schema> = <T>(work: (database: IDBPDatabase<Schema>) => Promise<T>) => Promise<T>;

// Safari cuts the connection of a tab in the background, at times with no `close` event.
const isCutOff = (error: unknown): boolean =>
  error instanceof Error && ['InvalidStateError', 'UnknownError'].includes(error.name);

/** An IndexedDB database with one store, which opens again whenever the browser has closed it. */
export function database<Schema = unknown>(name: string, store: StoreNames<Schema>): WithDatabase<Schema> {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;
  let hasOpened = false;

  async function open(): Promise<IDBPDatabase<Schema>> {
    try {
      const opened = await openDB<Schema>(name, 1, {
        upgrade(created, _from, _to, creation) {
          if (!hasOpened) return void created.createObjectStore(store);
          // The site's data was erased under the open app. A new database would get only the latest edits, and
          // pass for a whole one.
          void Promise.allSettled([creation.done]);
          creation.abort();
        },
      });
      hasOpened = true;
      return opened;
    } catch (error) {
      connection = undefined;
      throw hasOpened ? new StorageError('closed', error) : error;
    }
  }

  return async (work) => {
    const used = (connection ??= open());
    const opened = await used;
    try {
      return await work(opened);
    } catch (error) {
      if (!isCutOff(error)) throw error;
      opened.close();
      if (connection === used) connection = undefined;
      return work(await (connection ??= open()));
    }
  };
}
