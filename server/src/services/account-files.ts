import { readFile, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { DATA, writePrivateFile } from '../config/data-folder';
import { ApiError } from './api-error';

const ENDINGS = { photo: 'photo.jpg', thumb: 'thumb.jpg', screenshot: 'screenshot.jpg', pdf: 'pdf' };
export type FileKind = keyof typeof ENDINGS;

/** Files leave this much of the disk free, so that rows can still be stored. */
const KEPT_FREE_BYTES = 500 * 2 ** 20;

/** Images and PDFs on the disk: a folder for each account, and names made of ids alone. */
export class AccountFiles {
  private readonly root: string;

  constructor(private readonly dataDir: string) {
    this.root = join(dataDir, DATA.files);
  }

  pathOf(userId: string, id: string, kind: FileKind): string {
    return join(this.root, userId, `${id}.${ENDINGS[kind]}`);
  }

  /** Call it under the account's lock. A file counts once its row commits, so a half-written one is just written again. */
  async write(userId: string, id: string, kind: FileKind, content: Buffer): Promise<void> {
    const { bavail, bsize } = await statfs(this.dataDir);
    if (bavail * bsize - content.length < KEPT_FREE_BYTES) {
      throw new ApiError('disk-full', "The server's disk is nearly full, so it takes no more files for now.");
    }
    await writePrivateFile(this.pathOf(userId, id, kind), content);
  }

  read(userId: string, id: string, kind: FileKind): Promise<Buffer<ArrayBuffer> | null> {
    return readFile(this.pathOf(userId, id, kind)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      return null;
    });
  }

  remove(userId: string, id: string, kind: FileKind): Promise<void> {
    return rm(this.pathOf(userId, id, kind), { force: true });
  }

  removeAll(userId: string): Promise<void> {
    return rm(join(this.root, userId), { recursive: true, force: true });
  }
}
