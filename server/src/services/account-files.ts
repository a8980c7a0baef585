import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DATA, writePrivateFile } from '../config/data-folder';

export type ImageKind = 'photo' | 'thumb' | 'screenshot';

/** Images on the disk: a folder for each account, and names made of ids alone. */
export class AccountFiles {
  private readonly root: string;

  constructor(dataDir: string) {
    this.root = join(dataDir, DATA.files);
  }

  pathOf(userId: string, id: string, kind: ImageKind): string {
    return join(this.root, userId, `${id}.${kind}.jpg`);
  }

  /** Call it under the account's lock. A file counts once its row commits, so a torn one is just written again. */
  write(userId: string, id: string, kind: ImageKind, image: Buffer): Promise<void> {
    return writePrivateFile(this.pathOf(userId, id, kind), image);
  }

  read(userId: string, id: string, kind: ImageKind): Promise<Buffer<ArrayBuffer> | null> {
    return readFile(this.pathOf(userId, id, kind)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      return null;
    });
  }

  remove(userId: string, id: string, kind: ImageKind): Promise<void> {
    return rm(this.pathOf(userId, id, kind), { force: true });
  }

  removeAll(userId: string): Promise<void> {
    return rm(join(this.root, userId), { recursive: true, force: true });
  }
}
