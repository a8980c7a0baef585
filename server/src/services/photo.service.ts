import { existsSync } from 'node:fs';
import {
  applyChange,
  DELETED_FOR_GOOD,
  MAX_PHOTOS_PER_OWNER,
  RESTORABLE_MS,
  stampAfter,
  type StampedRow,
  type UploadFields,
} from '@meters/core';
import type { Database } from '../config/tables';
import type { AccountFiles, FileKind } from './account-files';
import { ApiError } from './api-error';
import { readImage, readPdf } from './images';
import { rowKey, LockedAccount } from './locked-account';

const withStoragePath = (row: StampedRow, storagePath: string | null): StampedRow => ({
  ...row,
  ...applyChange('attachment', row, { fields: { storagePath }, updatedAt: stampAfter(Date.now(), row.updatedAt) }),
});

const ORIGINALS = ['photo', 'pdf'] as const;

async function filesOf(row: StampedRow, upload: File): Promise<[FileKind, Buffer][]> {
  if (row.fields.pageCount) return [['pdf', await readPdf(upload)]];
  const { full, thumb } = await readImage(upload);
  return [
    ['photo', full],
    ['thumb', thumb],
  ];
}

export class PhotoService {
  constructor(
    private readonly db: Database,
    private readonly files: AccountFiles,
    private readonly maxBytes: number,
  ) {}

  /** Resolves with the photo's `storagePath` once the files are on the disk and its row says so. */
  async store(userId: string, fields: UploadFields, file: File): Promise<string> {
    const { id } = fields;
    const storagePath = `attachments/${id}`;
    // Decoding is costly, so the row is checked before it. It is slow too, so the account is not locked meanwhile.
    const waiting = await LockedAccount.open(this.db, userId, (account) =>
      this.rowWithoutFile(account, userId, fields),
    );
    if (!waiting) return storagePath;
    const files = await filesOf(waiting, file);

    await LockedAccount.open(this.db, userId, async (account) => {
      const row = await this.rowWithoutFile(account, userId, fields);
      if (!row) return;
      const byteCount = files.reduce((total, [, content]) => total + content.length, 0);
      if (!account.put(withStoragePath(row, storagePath), byteCount, this.maxBytes)) {
        throw new ApiError(
          'storage-full',
          'This account has no room for more photos. Deleted ones free theirs in 30 days.',
        );
      }
      for (const [kind, content] of files) await this.files.write(userId, id, kind, content);
    });
    return storagePath;
  }

  /** A PDF has no thumbnail here. */
  async read(userId: string, id: string, size?: 'thumb'): Promise<{ content: Buffer<ArrayBuffer>; isPdf: boolean }> {
    const stored = await this.db
      .selectFrom('synced_row')
      .select('file_bytes')
      .where('key', '=', rowKey(userId, 'attachment', id))
      .executeTakeFirst();
    const kind = size ?? this.kindOnDisk(userId, id);
    const content = stored?.file_bytes && kind ? await this.files.read(userId, id, kind) : null;
    if (!content) throw new ApiError('not-found', 'This photo is not on the server.');
    return { content, isPdf: kind === 'pdf' };
  }

  /** Attachments whose rows say that their file is here when it is not, as in a folder that was copied in part. */
  async lostIds(userId: string): Promise<string[]> {
    const stored = await this.db
      .selectFrom('synced_row')
      .select('key')
      .where('user_id', '=', userId)
      .where('file_bytes', 'is not', null)
      .execute();
    return stored.map(({ key }) => key.slice(key.lastIndexOf('/') + 1)).filter((id) => !this.kindOnDisk(userId, id));
  }

  /**
   * Removes the files of attachments that the server has known as deleted for 30 days, or that were deleted for
   * good. A photo whose owner is deleted stays, since other readings of the same payment may still show it.
   */
  async purge(): Promise<void> {
    const expired = await this.db
      .selectFrom('synced_row')
      .select(['user_id', 'json'])
      .where('file_bytes', 'is not', null)
      .where('deleted', '=', 1)
      .where((where) =>
        where('stamp', '<', Date.now() - RESTORABLE_MS).or('json', 'like', `%"deletedAt":"${DELETED_FOR_GOOD}"%`),
      )
      .execute();
    for (const { user_id, json } of expired) {
      const row = JSON.parse(json) as StampedRow;
      await LockedAccount.open(this.db, user_id, async (account) => {
        await account.load([row]);
        // An undo may have come in before the lock.
        if (account.get('attachment', row.id)?.json !== json) return;
        account.put(withStoragePath(row, null), null);
        for (const kind of [...ORIGINALS, 'thumb'] as const) await this.files.remove(user_id, row.id, kind);
      });
    }
  }

  private kindOnDisk(userId: string, id: string): FileKind | undefined {
    return ORIGINALS.find((kind) => existsSync(this.files.pathOf(userId, id, kind)));
  }

  /** The attachment's row, unless its file is here already. Throws where no file may be stored for it. */
  private async rowWithoutFile(
    account: LockedAccount,
    userId: string,
    { id, ownerType, ownerId }: UploadFields,
  ): Promise<StampedRow | null> {
    await account.load([
      { table: 'attachment', id },
      { table: ownerType, id: ownerId },
      { table: 'payment', id: ownerId },
    ]);
    const stored = account.get('attachment', id);
    // A receipt outlives its owner, and an owner that was deleted before sign-in never comes.
    const isReceipt = stored?.row.fields.paymentId || account.get('payment', ownerId);
    if (!stored || !(isReceipt || account.get(ownerType, ownerId))) {
      throw new ApiError('not-found', `The photo's ${stored ? ownerType : 'row'} has not reached the server yet.`);
    }
    const { row, fileBytes } = stored;
    if (fileBytes !== null && this.kindOnDisk(userId, id)) return null;
    if (fileBytes === null && !row.deletedAt) {
      // The row has the last word: another device may have given the photo another owner.
      await this.refusePastPhotoLimit(account, userId, (row.fields.ownerId as string | undefined) ?? ownerId);
    }
    return row;
  }

  private async refusePastPhotoLimit(account: LockedAccount, userId: string, ownerId: string): Promise<void> {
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
