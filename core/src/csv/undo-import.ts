import { z } from 'zod';
import { defineCommand, reviewDeletion } from '../commands';
import { deletionOf, type Edit, type RowReader } from '../rows';
import { tableNameSchema, TABLES, timestampSchema, type Reading, type Row, type TableName } from '../schemas';

/** What is kept of an import so that it can be taken back later. */
export const lastImportSchema = z.object({
  /** Shared by all its readings and tariffs, until one is edited, and by its payments. */
  enteredAt: timestampSchema,
  /** The meters and the home that it created. */
  createdIds: z.array(z.string()).default([]),
  /** What it changed in rows that were already there, with each row's time right after it. */
  reverts: z.array(
    z.object({
      edit: z.object({ table: tableNameSchema, id: z.string(), fields: z.record(z.string(), z.unknown()).optional() }),
      updatedAt: timestampSchema.optional(),
    }),
  ),
});
export type LastImport = z.output<typeof lastImportSchema>;

export const isFromImport = (reading: Reading, last: LastImport): boolean => reading.enteredAt === last.enteredAt;

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

/** Later readings rest on the prices and fees that an import brought, so those then stay. */
const isReadSince = (rows: RowReader, meterId: string, last: LastImport): boolean =>
  rows.liveWhere('reading', 'meterId', meterId).some(({ enteredAt }) => (enteredAt ?? '') > last.enteredAt);

function addedRows(rows: RowReader, meterIds: readonly string[], last: LastImport): Edit[] {
  const under = <T extends TableName>(table: T): Row<T>[] =>
    meterIds.flatMap((meterId) => rows.liveWhere(table, 'meterId', meterId));
  const readingIds = new Set<string | null>(idsOf(under('reading').filter((reading) => isFromImport(reading, last))));
  // A payment from format 1 has the id of its reading.
  const payments = under('payment').filter(
    ({ id, readingId, createdAt }) => readingIds.has(readingId) && (createdAt === last.enteredAt || id === readingId),
  );
  const tariffs = under('tariff').filter(({ meterId }) => !isReadSince(rows, meterId, last));
  return [
    ...deletionOf(rows, 'tariff', idsOf(tariffs.filter(({ enteredAt }) => enteredAt === last.enteredAt))),
    ...deletionOf(rows, 'reading', [...readingIds] as string[]),
    ...deletionOf(rows, 'payment', idsOf(payments)),
  ];
}

/** A row that has been edited since keeps its edit. Format 1 also kept fields that readings no longer have. */
const revertsOf = (rows: RowReader, last: LastImport): Edit[] =>
  last.reverts
    .filter(
      ({ edit, updatedAt }) =>
        rows.live(edit.table, edit.id)?.updatedAt === updatedAt && !isReadSince(rows, edit.id, last),
    )
    .filter(({ edit }) => Object.keys(edit.fields ?? {}).every((field) => field in TABLES[edit.table].fields.shape))
    .map(({ edit }) => edit);

/** Takes back what an import added. A meter or a home that it created goes only if nothing else has come into it. */
export const undoImport = defineCommand(function* (
  context,
  { meterIds, last }: { meterIds: readonly string[]; last: LastImport },
) {
  const { rows } = context;
  const edits = addedRows(rows, meterIds, last);
  const going = new Set(idsOf(edits));
  for (const table of ['meter', 'household'] as const) {
    for (const id of last.createdIds.filter((created) => rows.live(table, created))) {
      const [own, ...children] = deletionOf(rows, table, id);
      if (!own || !children.every((child) => going.has(child.id))) continue;
      edits.push(own);
      going.add(id);
    }
  }
  return yield* reviewDeletion(context, [...edits, ...revertsOf(rows, last)]);
});
