import { insert, shareEdit, type Edit, type ImportRows, type Timestamp } from '@meters/core';
import { t } from 'i18next';
import { save } from '@/components/feedback/save';
import { logFailure } from '@/lib/error-log';
import { newId } from '@/lib/ids';
import { nextPaint } from '@/lib/next-paint';
import { importUndoEdits, lastImports } from '@/stores/last-import';
import { currentStore } from '@/stores/scope';

// Each save rebuilds the meter's ledger, so their number is fixed and their size grows with the file.
const MAX_SAVES = 10;
const MIN_READINGS_A_SAVE = 500;

interface ImportJob extends ImportRows {
  meterId: string;
  enteredAt: Timestamp;
  meterEdits: readonly Edit[];
}

/** Saves in parts, so that the screen can show progress. If one fails, those before it are taken back. */
export async function saveImport(job: ImportJob, onProgress: (saved: number) => void): Promise<boolean> {
  const { meterId, enteredAt, readings, payments, pinned, meterEdits } = job;
  const store = currentStore();
  const size = Math.max(MIN_READINGS_A_SAVE, Math.ceil(readings.length / MAX_SAVES));
  const changes = [...meterEdits, ...pinned];
  const earlier = lastImports.get();
  let undo: Edit[] = [];

  for (let start = 0; start < readings.length; start += size) {
    onProgress(start);
    await nextPaint();
    if (store !== currentStore()) return false;
    const inserts = readings.slice(start, start + size).flatMap((fields, index) => {
      const readingId = newId();
      const payment = payments[start + index];
      const paid = payment && shareEdit({ rows: store.records, newId }, { ...payment, readingId }, { settles: true });
      return [insert('reading', readingId, fields), ...(paid ? [paid] : [])];
    });
    const undoPart = await save(start === 0 ? [...changes, ...inserts] : inserts);
    if (!undoPart) {
      // Should this fail too, "Undo the last import" still finds what was saved.
      if (await store.edit(undo).catch(logFailure('undo an import'))) lastImports.remember(earlier);
      return false;
    }
    undo = undoPart.concat(undo);
    if (start === 0) {
      const reverts = undoPart
        .filter(({ deleted }) => !deleted)
        .map((edit) => ({ edit, updatedAt: store.records.live(edit.table, edit.id)?.updatedAt }));
      lastImports.remember({ ...earlier, [meterId]: { enteredAt, reverts } });
    }
  }
  return true;
}

export async function undoLastImport(meterId: string): Promise<void> {
  const { records, state } = currentStore();
  const ledger = state.getState().ledgers.get(meterId);
  const last = lastImports.get()[meterId];
  if (ledger && last) await save(importUndoEdits(records, ledger, last), { done: t('csv.undo.done') });
}
