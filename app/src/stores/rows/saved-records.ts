import { TABLE_NAMES, type Row, type TableName } from '@meters/core';
import type { OpenedPack } from './pack-text';
import type { HeldRecord } from './record';
import { RecordIndex } from './record-index';

/** The records that the disk holds. A pack is parsed only when a record that it may hold is asked for. */
export class SavedRecords extends RecordIndex {
  private readonly unread = new Map(TABLE_NAMES.map((table) => [table, new Set<OpenedPack>()]));
  /** Before sign-in every record is queued, and nothing asks which. */
  private awaitingPush?: Set<HeldRecord>;

  constructor(loose: readonly HeldRecord[], packs: readonly OpenedPack[]) {
    super();
    for (const held of loose) this.put(held);
    for (const pack of packs) this.unread.get(pack.table)?.add(pack);
  }

  private readPacks(table: TableName, mayHold: (pack: OpenedPack) => boolean = () => true): void {
    const packs = this.unread.get(table);
    if (!packs?.size) return;
    const own = this.ownOf(table);
    for (const pack of [...packs].filter(mayHold)) {
      // A record that is here already is newer than its copy in a pack.
      for (const held of pack.records()) if (!own.has(held.id)) super.put(held);
      packs.delete(pack);
    }
  }

  /** The records with unconfirmed changes, in no order. */
  queued(): ReadonlySet<HeldRecord> {
    if (this.awaitingPush) return this.awaitingPush;
    for (const table of TABLE_NAMES) this.readPacks(table, ({ hasQueued }) => hasQueued);
    return (this.awaitingPush = new Set(this.own().filter(({ awaitsPush }) => awaitsPush)));
  }

  override put(held: HeldRecord): void {
    const replaced = this.awaitingPush && this.ownOf(held.table).get(held.id);
    if (replaced) this.awaitingPush?.delete(replaced);
    if (held.awaitsPush) this.awaitingPush?.add(held);
    super.put(held);
  }

  override held<T extends TableName>(table: T, id: string): HeldRecord<T> | undefined {
    if (!this.ownOf(table).has(id)) this.readPacks(table);
    return super.held(table, id);
  }

  override stored<T extends TableName>(table: T, id: string): Row<T> | undefined {
    return this.held(table, id)?.row ?? undefined;
  }

  override all<T extends TableName>(table: T): HeldRecord<T>[] {
    this.readPacks(table);
    return super.all(table);
  }

  override allStored<T extends TableName>(table: T): Row<T>[] {
    this.readPacks(table);
    return super.allStored(table);
  }

  override allDeleted<T extends TableName>(table: T): Row<T>[] {
    this.readPacks(table, ({ shared }) => shared.deletedAt !== null);
    return super.allDeleted(table);
  }

  override liveWhere<T extends TableName>(table: T, field: string, value: unknown): Row<T>[] {
    this.readPacks(table, ({ shared }) => !(field in shared) || shared[field] === value);
    return super.liveWhere(table, field, value);
  }
}
