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
  const readingIds = importedReadings(ledger, last).map(({ id }) => id);
  // An import in format 1 left its payments under the readings' own ids.
  const paymentIds = readingIds
    .flatMap((id) => records.liveWhere('payment', 'readingId', id))
    .filter(({ id, readingId, createdAt }) => id === readingId || createdAt === last.enteredAt)
    .map(({ id }) => id);
  return [
    ...deletionOf(records, 'reading', readingIds),
    ...deletionOf(records, 'payment', paymentIds),
    ...last.reverts
      .filter(({ edit, updatedAt }) => records.live(edit.table, edit.id)?.updatedAt === updatedAt)
      .map(({ edit }) => edit),
  ];
}
