import { localDay, TABLE_NAMES, type StampedRow, type Timestamp } from '@meters/core';
import { openBackup, planRestore, writeBackup, type OpenedBackup, type RestorePlan } from '@meters/core/src/backup';
import { t } from 'i18next';
import { logFailure } from '@/lib/error-log';
import { freeBytes } from '@/lib/free-bytes';
import { startLargeFile } from '@/lib/large-file';
import type { LargeFile } from '@/lib/large-file.types';
import { photoFiles } from '@/lib/photos/photo-files';
import type { Bytes, PhotoFile } from '@/lib/photos/types';
import { asStorageError } from '@/lib/storage-error';
import { rememberBackup } from '@/stores/last-backup';
import { stateOf } from '@/stores/rows/record';
import type { RowStore } from '@/stores/rows/row-store';
import type { OpenScope } from '@/stores/scope';
import { adoptRow } from '../account/join';
import { awaitingRows } from '../photos/awaiting-rows';
import { ensurePhotoFile, retryMissingPhotos } from '../photos/missing-photos';
import { requestSync } from '../sync/connection';

export { openBackup };

/** Called before each file. The work waits for it, which lets the screen draw. */
export type ReportProgress = (done: number, total: number) => Promise<void>;

export interface MadeBackup {
  file: LargeFile;
  madeAt: Timestamp;
  /** How many photos and PDFs are neither on this device nor to be fetched now. */
  missing: number;
}

const allRows = ({ records }: RowStore): StampedRow[] =>
  TABLE_NAMES.flatMap((table) => records.all(table)).flatMap(({ table, id, record }) => {
    const state = stateOf(table, record);
    return state ? [{ ...state, table, id }] : [];
  });

export async function makeBackup({ scope, store }: OpenScope, report: ReportProgress): Promise<MadeBackup> {
  const now = new Date();
  const rows = allRows(store);
  const total = rows.filter(({ table }) => table === 'attachment').length;
  const file = startLargeFile(`${t('backup.fileName', { day: localDay(now) })}.zip`, 'application/zip');
  const made: MadeBackup = { file, madeAt: now.toISOString(), missing: 0 };
  let done = 0;

  async function readFile({ id, deletedAt, fields }: StampedRow): Promise<Bytes | null> {
    await report(done++, total);
    const original: PhotoFile = { scope, id, size: 'full' };
    const held = await photoFiles.read(original);
    if (held || deletedAt) return held;
    if (await ensurePhotoFile(original, Boolean(fields.pageCount))) return photoFiles.read(original);
    made.missing++;
    return null;
  }

  try {
    await writeBackup({ madeAt: made.madeAt, rows, readFile }, file.write);
    return made;
  } catch (error) {
    file.discard();
    throw error;
  }
}

export const previewRestore = ({ records }: Pick<RowStore, 'records'>, { rows }: OpenedBackup): RestorePlan =>
  planRestore(rows, (table, id) => stateOf(table, records.held(table, id)?.record ?? {}));

/** Files come first and rows last, so a damaged file or a full disk leaves the device as it was. */
export async function restoreBackup(
  { scope, store }: OpenScope,
  backup: OpenedBackup,
  report: ReportProgress,
): Promise<void> {
  const added: string[] = [];
  for (const { id } of backup.files) awaitingRows.add(id);
  try {
    for (const [index, { id, read }] of backup.files.entries()) {
      await report(index, backup.files.length);
      const original: PhotoFile = { scope, id, size: 'full' };
      const [bytes, isHeld] = await Promise.all([read(), photoFiles.has(original)]);
      if (!isHeld) {
        added.push(id);
        await photoFiles.write(original, bytes).catch((error: unknown) => {
          throw asStorageError(error);
        });
      }
      freeBytes(bytes);
    }
    await store.transact((transaction) => {
      for (const row of previewRestore(transaction, backup).newer) adoptRow(transaction, row);
    });
  } catch (error) {
    await photoFiles.remove(scope, ...added).catch(logFailure('remove restored photos'));
    throw error;
  } finally {
    awaitingRows.clear();
  }
  await rememberBackup(store, backup.madeAt).catch(logFailure('remember a backup'));
  retryMissingPhotos();
  void requestSync();
}
