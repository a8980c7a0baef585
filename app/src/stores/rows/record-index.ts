import { TABLE_NAMES, type Row, type TableName } from '@meters/core';
import type { HeldRecord } from './record';

type MeterChild = 'reading' | 'tariff';

/** Read access to records, deleted ones included. */
export interface RecordReader {
  held<T extends TableName>(table: T, id: string): HeldRecord<T> | undefined;
  all<T extends TableName>(table: T): HeldRecord<T>[];
  /** A row, unless it is deleted or incomplete. Its parent may be deleted. */
  live<T extends TableName>(table: T, id: string): Row<T> | undefined;
  allLive<T extends TableName>(table: T): Row<T>[];
  liveOfMeter<T extends MeterChild>(table: T, meterId: string): Row<T>[];
}

export const meterIdOf = (held: HeldRecord | undefined): string | undefined =>
  held?.row && 'meterId' in held.row ? held.row.meterId : undefined;

const isLive = <T extends TableName>(row: Row<T> | null | undefined): row is Row<T> => row?.deletedAt === null;

/** Records by key and by meter. One made over a `base` holds a save's changes until the disk has taken them. */
export class RecordIndex implements RecordReader {
  private readonly tables = new Map(TABLE_NAMES.map((table) => [table, new Map<string, HeldRecord>()]));
  private readonly idsByMeter = { reading: new Map<string, Set<string>>(), tariff: new Map<string, Set<string>>() };

  constructor(private readonly base?: RecordIndex) {}

  put(held: HeldRecord): void {
    this.tables.get(held.table)?.set(held.id, held);
    const meterId = meterIdOf(held);
    if (!meterId) return;
    const byMeter = (this.base ?? this).idsByMeter[held.table as MeterChild];
    if (!byMeter.get(meterId)?.add(held.id)) byMeter.set(meterId, new Set([held.id]));
  }

  /** The records put here, parents first. */
  own(): HeldRecord[] {
    return [...this.tables.values()].flatMap((records) => [...records.values()]);
  }

  held<T extends TableName>(table: T, id: string): HeldRecord<T> | undefined {
    return (this.tables.get(table)?.get(id) as HeldRecord<T> | undefined) ?? this.base?.held(table, id);
  }

  all<T extends TableName>(table: T): HeldRecord<T>[] {
    const own = this.tables.get(table) as Map<string, HeldRecord<T>>;
    return [...(this.base?.all(table).filter(({ id }) => !own.has(id)) ?? []), ...own.values()];
  }

  live<T extends TableName>(table: T, id: string): Row<T> | undefined {
    const row = this.held(table, id)?.row;
    return isLive(row) ? row : undefined;
  }

  allLive<T extends TableName>(table: T): Row<T>[] {
    return this.all(table)
      .map(({ row }) => row)
      .filter(isLive);
  }

  liveOfMeter<T extends MeterChild>(table: T, meterId: string): Row<T>[] {
    // The id sets only ever grow, so each row is checked.
    const ids = (this.base ?? this).idsByMeter[table].get(meterId) ?? [];
    return Array.from(ids, (id) => this.live(table, id)).filter((row): row is Row<T> => row?.meterId === meterId);
  }
}
