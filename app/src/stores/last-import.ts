import { deletionOf, tableNameSchema, timestampSchema, type Edit, type Ledger, type Reading } from '@meters/core';
import { z } from 'zod';
import { definePreference } from './preferences';
import type { RecordReader } from './rows/record-index';

const lastImportSchema = z.object({
  /** Shared by all its readings, until the date or values of one are edited. */
  enteredAt: timestampSchema,
  /** What it changed in rows that were already there, with each row's time right after it. */
  reverts: z.array(
    z.object({
      edit: z.object({ table: tableNameSchema, id: z.string(), fields: z.record(z.string(), z.unknown()).optional() }),
      updatedAt: timestampSchema.optional(),
    }),
  ),
});
export type LastImport = z.output<typeof lastImportSchema>;

/** By meter id. Kept, because a wrong import often shows only later, in the statistics. */
export const lastImports = definePreference('last-imports', z.record(z.string(), lastImportSchema), {});

export const importedReadings = ({ entries }: Ledger, last: LastImport | undefined): Reading[] =>
  last ? entries.map(({ reading }) => reading).filter(({ enteredAt }) => enteredAt === last.enteredAt) : [];

/** The edits that take an import back. A row that has been edited since keeps its edit. */
export function importUndoEdits(records: RecordReader, ledger: Ledger, last: LastImport): Edit[] {
  const photoHolders = new Set(records.allLive('attachment').flatMap(({ ownerId, paymentId }) => [ownerId, paymentId]));
  const hasPhotos = ({ id, paymentId }: Reading): boolean =>
    photoHolders.has(id) || (paymentId !== null && photoHolders.has(paymentId));
  return [
    ...importedReadings(ledger, last).flatMap((reading): Edit[] =>
      hasPhotos(reading)
        ? deletionOf(records, 'reading', reading.id)
        : [{ table: 'reading', id: reading.id, deleted: true }],
    ),
    ...last.reverts
      .filter(({ edit, updatedAt }) => records.live(edit.table, edit.id)?.updatedAt === updatedAt)
      .map(({ edit }) => edit),
  ];
}
