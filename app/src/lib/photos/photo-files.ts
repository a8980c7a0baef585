import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFile, PhotoFiles } from './types';
import { writeWhole } from './write-whole';

const folderOf = (scope: string): Directory =>
  new Directory(
    Paths.document,
    'photos',
    scope.replace(/[^\da-z-]/g, (character) => `_${character.charCodeAt(0)}_`),
  );

/** A PDF's original has this ending too, so that a file is found without its row. */
const fileOf = ({ scope, id, size }: PhotoFile): File => new File(folderOf(scope), `${id}.${size}.jpg`);

/** A file gets its real name only once it is complete. */
const unfinished = (file: File): File => new File(`${file.uri}.part`);

function existing(photo: PhotoFile): File | null {
  const file = fileOf(photo);
  return file.exists ? file : null;
}

const idOf = (fileName: string): string => fileName.slice(0, fileName.indexOf('.'));

function namesIn(scope: string): string[] {
  const folder = folderOf(scope);
  return folder.exists ? (folder.info().files ?? []) : [];
}

export const photoFiles: PhotoFiles = {
  has: async (photo) => existing(photo) !== null,

  read: async (photo) => (await existing(photo)?.bytes()) ?? null,

  async write(photo, bytes) {
    folderOf(photo.scope).create({ intermediates: true, idempotent: true });
    const file = fileOf(photo);
    const part = unfinished(file);
    writeWhole(part, bytes);
    await part.move(file, { overwrite: true });
  },

  async open(photo) {
    const file = existing(photo);
    return file && { uri: file.uri, close: () => undefined };
  },

  async dataUri(photo) {
    const file = existing(photo);
    return file && `data:image/jpeg;base64,${await file.base64()}`;
  },

  async formPart(photo) {
    const file = existing(photo);
    // React Native's FormData streams a file that is described like this.
    return file && ({ uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob);
  },

  list: async (scope) => [...new Set(namesIn(scope).map(idOf))],

  async remove(scope, ...ids) {
    const going = new Set(ids);
    for (const name of namesIn(scope)) if (going.has(idOf(name))) new File(folderOf(scope), name).delete();
  },

  async copyScope(from, to) {
    for (const id of await photoFiles.list(from)) {
      for (const size of ['full', 'thumb'] as const) {
        const bytes = await photoFiles.read({ scope: from, id, size });
        if (bytes) await photoFiles.write({ scope: to, id, size }, bytes);
      }
    }
  },

  async eraseScope(scope) {
    if (folderOf(scope).exists) folderOf(scope).delete();
  },
};
