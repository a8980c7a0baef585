import { strFromU8, strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { z } from 'zod';
import { CHANGED_FIELDS, FORMAT, stampedRowSchema, timestampSchema, type StampedRow, type Timestamp } from '../schemas';
import { lift } from '../sync';
import { BACKUP_LIMITS, BackupError } from './backup-error';
import { listZipEntries, readZipEntry, type Bytes, type ByteSource, type ZipEntry } from './zip-reader';

const ROWS_FILE = 'household-meters.json';

const formatSchema = z.object({ format: z.int().min(1) });
const contentSchema = z.object({
  madeAt: timestampSchema,
  files: z.array(z.string()),
  rows: z.array(stampedRowSchema),
});

const fileNameOf = ({ id, fields }: StampedRow): string => `files/${id}.${fields.pageCount ? 'pdf' : 'jpg'}`;

/** Only a server can say that it holds a file, and a backup may be restored to another one. */
function withoutStoragePath(row: StampedRow): StampedRow {
  const [fields, stamps] = [{ ...row.fields }, { ...row.stamps }];
  delete fields.storagePath;
  delete stamps.storagePath;
  return { ...row, fields, stamps };
}

export interface BackupContent {
  madeAt: Timestamp;
  /** Deleted ones too, so that a restore merges as a sync does. */
  rows: readonly StampedRow[];
  /** An attachment's photo or PDF, or none where it is not to be had. */
  readFile(attachment: StampedRow): Promise<Bytes | null>;
}

/** Writes a zip file through `write`, holding one photo in memory at a time. */
export async function writeBackup(
  { madeAt, rows, readFile }: BackupContent,
  write: (parts: Bytes[]) => Promise<void>,
): Promise<void> {
  const parts: Bytes[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part as Bytes);
  });
  const files: string[] = [];
  let total = 0;

  function add(entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array, limit: number): void {
    total += bytes.length;
    if (bytes.length > limit || total > BACKUP_LIMITS.bytes || files.length > BACKUP_LIMITS.files) {
      throw new BackupError('too-large');
    }
    zip.add(entry);
    entry.push(bytes, true);
  }

  for (const row of rows) {
    const bytes = row.table === 'attachment' && (await readFile(row));
    if (!bytes) continue;
    files.push(fileNameOf(row));
    add(new ZipPassThrough(fileNameOf(row)), bytes, BACKUP_LIMITS.fileBytes);
    await write(parts.splice(0));
  }
  const json = JSON.stringify({ format: FORMAT, madeAt, files, rows: rows.map(withoutStoragePath) });
  add(new ZipDeflate(ROWS_FILE, { level: 1 }), strToU8(json), BACKUP_LIMITS.rowBytes);
  zip.end();
  await write(parts.splice(0));
}

export interface OpenedBackup {
  madeAt: Timestamp;
  /** In today's format. */
  rows: StampedRow[];
  /** Each `read` rejects if that file is damaged. */
  files: { id: string; read(): Promise<Bytes> }[];
}

/** Values stay exactly as they were written, because a tie in a merge compares their JSON. */
function checkedRow(row: StampedRow): StampedRow {
  const known = CHANGED_FIELDS[row.table].parse(row.fields);
  return { ...row, fields: Object.fromEntries(Object.entries(row.fields).filter(([name]) => name in known)) };
}

function parseContent(bytes: Bytes): z.output<typeof contentSchema> {
  try {
    const json: unknown = JSON.parse(strFromU8(bytes));
    const { format } = formatSchema.parse(json);
    if (format > FORMAT) throw new BackupError('newer');
    const content = contentSchema.parse(json);
    const rows = format < FORMAT ? content.rows.flatMap((row) => lift(row.table, row.id, row)) : content.rows;
    return { ...content, rows: rows.map(checkedRow) };
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged', error);
  }
}

const isOver = ({ size, packedSize }: ZipEntry, limit: number): boolean => Math.max(size, packedSize) > limit;

/** Reads and checks the rows. Rejects with a `BackupError`, and judges sizes before it unpacks anything. */
export async function openBackup(source: ByteSource): Promise<OpenedBackup> {
  const entries = await listZipEntries(source);
  // Safari unpacks a download. Packed again, everything lies in a folder.
  const rowsEntry = entries.find(({ name }) => `/${name}`.endsWith(`/${ROWS_FILE}`));
  if (!rowsEntry) throw new BackupError('not-a-backup');
  const folder = rowsEntry.name.slice(0, -ROWS_FILE.length);
  if (
    entries.reduce((total, { size }) => total + size, 0) > BACKUP_LIMITS.bytes ||
    entries.some((entry) => isOver(entry, entry === rowsEntry ? BACKUP_LIMITS.rowBytes : BACKUP_LIMITS.fileBytes))
  ) {
    throw new BackupError('too-large');
  }

  const { madeAt, rows, files } = parseContent(await readZipEntry(source, rowsEntry));
  const entryNamed = new Map(entries.map((entry) => [entry.name, entry]));
  const idOfFile = new Map(rows.filter(({ table }) => table === 'attachment').map((row) => [fileNameOf(row), row.id]));
  return {
    madeAt,
    rows,
    files: [...new Set(files)].map((name) => {
      const [id, entry] = [idOfFile.get(name), entryNamed.get(folder + name)];
      if (!id || !entry) throw new BackupError('damaged');
      return { id, read: () => readZipEntry(source, entry) };
    }),
  };
}
