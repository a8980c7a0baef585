import type { DBSchema } from 'idb';
import { database } from '../database.web';
import type { Bytes, PhotoFile, PhotoFiles, PhotoSize } from './types';

type Key = [scope: string, id: string, size: PhotoSize];

interface Schema extends DBSchema {
  files: { key: Key; value: Bytes };
}

const withFiles = database<Schema>('meter-photos', 'files');

const keyOf = ({ scope, id, size }: PhotoFile): Key => [scope, id, size];

/** An array sorts after every string, so this spans all the keys that start with `prefix`. */
const under = (...prefix: string[]): IDBKeyRange => IDBKeyRange.bound(prefix, [...prefix, []]);

const keysIn = (scope: string): Promise<Key[]> => withFiles((files) => files.getAllKeys('files', under(scope)));

export const photoFiles: PhotoFiles = {
  has: async (photo) => (await withFiles((files) => files.count('files', keyOf(photo)))) > 0,

  read: async (photo) => (await withFiles((files) => files.get('files', keyOf(photo)))) ?? null,

  async write(photo, bytes) {
    await withFiles((files) => {
      const transaction = files.transaction('files', 'readwrite', { durability: 'strict' });
      return Promise.all([transaction.store.put(bytes, keyOf(photo)), transaction.done]);
    });
  },

  async open(photo) {
    const blob = await photoFiles.formPart(photo);
    if (!blob) return null;
    const uri = URL.createObjectURL(blob);
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },

  async dataUri(photo) {
    const blob = await photoFiles.formPart(photo);
    if (!blob) return null;
    const reader = new FileReader();
    reader.readAsDataURL(blob);
    return new Promise((resolve) => (reader.onloadend = () => resolve(reader.result as string | null)));
  },

  async formPart(photo) {
    const bytes = await photoFiles.read(photo);
    return bytes && new File([bytes], `${photo.id}.jpg`, { type: 'image/jpeg' });
  },

  list: async (scope) => [...new Set((await keysIn(scope)).map(([, id]) => id))],

  async remove(scope, ...ids) {
    await withFiles((files) => {
      const { store, done } = files.transaction('files', 'readwrite');
      return Promise.all([...ids.map((id) => store.delete(under(scope, id))), done]);
    });
  },

  async copyScope(from, to) {
    for (const [, id, size] of await keysIn(from)) {
      const bytes = await photoFiles.read({ scope: from, id, size });
      if (bytes) await photoFiles.write({ scope: to, id, size }, bytes);
    }
  },

  eraseScope: (scope) => withFiles((files) => files.delete('files', under(scope))),
};
