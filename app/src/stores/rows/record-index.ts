import { RowIndex, type RowReader, type TableName } from '@meters/core';
import type { HeldRecord } from './record';

/** Read access to rows and to the records that hold them, deleted and incomplete ones included. */
export interface RecordReader extends RowReader {
  held<T extends TableName>(table: T, id: string): HeldRecord<T> | undefined;
  all<T extends TableName>(table: T): HeldRecord<T>[];
}

/** One made over `saved` holds a save's changes until the disk has taken them. */
export class RecordIndex extends RowIndex<HeldRecord> implements RecordReader {
  constructor(private readonly saved?: RecordReader) {
    super(saved);
  }

  held<T extends TableName>(table: T, id: string): HeldRecord<T> | undefined {
    return this.ownOf(table).get(id) ?? this.saved?.held(table, id);
  }

  all<T extends TableName>(table: T): HeldRecord<T>[] {
    const own = this.ownOf(table);
    return [...(this.saved?.all(table).filter(({ id }) => !own.has(id)) ?? []), ...own.values()];
  }
}
