import { existsSync } from 'node:fs';
import { applyChange, MAX_PHOTOS_PER_OWNER, stampAfter, type StampedRow, type UploadFields } from '@meters/core';
import type { Database } from '../config/tables';
import type { AccountFiles } from './account-files';
import { ApiError } from './api-error';
import { readImage } from './images';
import { rowKey, LockedAccount } from './locked-account';

const KEEP_DELETED_MS = 30 * 24 * 3_600_000;

const withStoragePath = (row: StampedRow, storagePath: string | null): StampedRow => ({
  ...row,
  ...applyChange('attachment', row, { fields: { storagePath }, updatedAt: stampAfter(Date.now(), row.updatedAt) }),
});

export class PhotoService {
  constructor(
    private readonly db: Database,
    private readonly files: AccountFiles,
    private readonly maxBytes: number,
  ) {}

  /** Resolves with the photo's `storagePath` once the files are on the disk and its row says so. */
  async store(userId: string, { id, ownerType, ownerId }: UploadFields, file: File): Promise<string> {
    const { full, thumb } = await readImage(file);
    const storagePath = `attachments/${id}`;
    await LockedAccount.open(this.db, userId, async (account) => {
      await account.load([
        { table: 'attachment', id },
        { table: ownerType, id: ownerId },
      ]);
      const stored = account.get('attachment', id);
      if (!stored || !account.get(ownerType, ownerId)) {
        throw new ApiError('not-found', `The photo's ${stored ? ownerType : 'row'} has not reached the server yet.`);
      }
      const { row, fileBytes } = stored;
      if (fileBytes !== null && existsSync(this.files.pathOf(userId, id, 'photo'))) return;
      if (fileBytes === null && !row.deletedAt) {
        // The row has the last word: another device may have passed the photo to the next reading.
        await this.refuseCrowdedOwner(account, userId, (row.fields.ownerId as string | undefined) ?? ownerId);
      }
      if (!account.put(withStoragePath(row, storagePath), full.length + thumb.length, this.maxBytes)) {
        throw new ApiError(
          'storage-full',
          'This account has no room for more photos. Deleted ones free theirs in 30 days.',
        );
      }
      await this.files.write(userId, id, 'thumb', thumb);
      await this.files.write(userId, id, 'photo', full);
    });
    return storagePath;
  }

  async read(userId: string, id: string, kind: 'photo' | 'thumb'): Promise<Buffer<ArrayBuffer>> {
    const stored = await this.db
      .selectFrom('synced_row')
      .select('file_bytes')
      .where('key', '=', rowKey(userId, 'attachment', id))
      .executeTakeFirst();
    const image = stored?.file_bytes ? await this.files.read(userId, id, kind) : null;
    if (!image) throw new ApiError('not-found', 'This photo is not on the server.');
    return image;
  }

  /**
   * Removes the files of attachments that the server has known as deleted for 30 days. A deleted owner is no reason:
   * other readings of the same payment still show the photo.
   */
  async purge(): Promise<void> {
    const expired = await this.db
      .selectFrom('synced_row')
      .select(['user_id', 'json'])
      .where('file_bytes', 'is not', null)
      .where('deleted', '=', 1)
      .where('stamp', '<', Date.now() - KEEP_DELETED_MS)
      .execute();
    for (const { user_id, json } of expired) {
      const row = JSON.parse(json) as StampedRow;
      await LockedAccount.open(this.db, user_id, async (account) => {
        await account.load([row]);
        // An undo may have come in before the lock.
        if (account.get('attachment', row.id)?.json !== json) return;
        account.put(withStoragePath(row, null), null);
        await this.files.remove(user_id, row.id, 'photo');
        await this.files.remove(user_id, row.id, 'thumb');
      });
    }
  }

  private async refuseCrowdedOwner(account: LockedAccount, userId: string, ownerId: string): Promise<void> {
    const photos = await account.db
      .selectFrom('synced_row')
      .select('key')
      .where('user_id', '=', userId)
      .where('owner_id', '=', ownerId)
      .where('deleted', '=', 0)
      .where('file_bytes', 'is not', null)
      .execute();
    if (photos.length >= MAX_PHOTOS_PER_OWNER) {
      throw new ApiError('too-many-photos', `A reading or a note holds ${MAX_PHOTOS_PER_OWNER} photos at most.`);
    }
  }
}
