import {
  changedResults,
  EMPTY_VIEW,
  localDay,
  meterSummarySchema,
  openView,
  refreshView,
  sameValue,
  type Day,
  type Edit,
  type RowsView,
  type TableName,
} from '@meters/core';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Disk, DiskWrite, WriteOptions } from '@/lib/disk.types';
import { logFailure } from '@/lib/error-log';
import { queueEdit } from './edit';
import { planWrites } from './layout';
import { loadRecords, META_PREFIX, type Loaded } from './load';
import { holdRecord, type HeldRecord, type StoredRecord } from './record';
import { RecordIndex, type RecordReader } from './record-index';
import { SavedRecords } from './saved-records';

export interface RowStoreState extends RowsView, Pick<Loaded, 'meta' | 'setAside'> {
  /** Rises with each of the user's edits, and with nothing else. */
  editCount: number;
}

/** One save, stored whole or not at all. What it has put, it reads back. */
export interface Transaction {
  records: RecordReader;
  put(table: TableName, id: string, record: StoredRecord): void;
  setMeta(name: string, value: string): void;
}

/** The rows of one account, or of the device before sign-in. Screens see a change only once the disk has it. */
export interface RowStore {
  state: StoreApi<RowStoreState>;
  records: RecordReader;
  /** The clock that stamps its edits. */
  now(): number;
  /** The records with unconfirmed changes, in no order. */
  queued(): HeldRecord[];
  /** Saves and queues the user's edits. Gives the edits that undo them. */
  edit(edits: readonly Edit[]): Promise<Edit[]>;
  /** For bookkeeping that is not an edit, such as a pull. Saves run one at a time, and each brings the view up to today. */
  transact(work: (transaction: Transaction) => void, options?: WriteOptions): Promise<void>;
}

interface SaveOptions extends WriteOptions {
  isEdit?: boolean;
}

export async function openRowStore(disk: Disk, now: () => number = Date.now): Promise<RowStore> {
  const loaded = await loadRecords(disk, now());
  const { meta, setAside, unwritten, wasUpgraded } = loaded;
  let { layout } = loaded;
  const index = new SavedRecords(loaded.records, loaded.packs);
  const today = (): Day => localDay(new Date(now()));
  const state = createStore<RowStoreState>(() => ({
    ...openView(index, today(), (id) => meterSummarySchema.safeParse(index.held('meter', id)?.record.local).data),
    meta,
    setAside,
    editCount: 0,
  }));

  async function save(
    work: (transaction: Transaction) => void,
    { isEdit = false, canBeRedone }: SaveOptions,
    cached: RowsView = state.getState(),
  ): Promise<void> {
    const draft = new RecordIndex(index);
    const newMeta: Record<string, string> = {};
    const changed: HeldRecord[] = [];
    work({
      records: draft,
      setMeta: (name, value) => (newMeta[name] = value),
      put(table, id, record) {
        const before = draft.held(table, id);
        const held = holdRecord(table, id, record, before);
        if (!before) changed.push(held);
        else if (held.row !== before.row) changed.push(held, before);
        draft.put(held);
      },
    });

    const before = state.getState();
    const view = refreshView(before, draft, changed, today());
    for (const { table, id, local } of changedResults(cached, view)) {
      const held = draft.held(table, id);
      if (held && !sameValue(held.record.local, local)) draft.put({ ...held, record: { ...held.record, local } });
    }
    const saved = draft.own();
    const planned = planWrites(layout, saved, draft);
    const writes = [
      ...planned.writes,
      ...Object.entries(newMeta).map(([name, value]): DiskWrite => [META_PREFIX + name, value]),
    ];
    if (writes.length === 0) return view.today === before.today ? undefined : state.setState(view);

    await disk.write([...unwritten, ...writes], { canBeRedone });
    unwritten.length = 0;
    layout = planned.layout;
    for (const held of saved) index.put(held);
    state.setState({
      ...view,
      meta: { ...before.meta, ...newMeta },
      editCount: before.editCount + Number(isEdit),
    });
  }

  // An older format cached other results.
  if (wasUpgraded) await save(() => undefined, {}, EMPTY_VIEW).catch(logFailure('cache results'));

  const oneAtATime = pLimit(1);
  function saveInTurn(work: (transaction: Transaction) => void, options: SaveOptions = {}): Promise<void> {
    const saving = oneAtATime(save, work, options);
    saving.catch(logFailure('save'));
    return saving;
  }

  return {
    state,
    records: index,
    now,
    queued: () => [...index.queued()],
    transact: saveInTurn,
    async edit(edits) {
      const undo: Edit[] = [];
      await saveInTurn(
        ({ records, put }) => {
          const savedAt = now();
          for (const edit of edits) {
            const result = queueEdit(records.held(edit.table, edit.id)?.record ?? {}, edit, savedAt);
            if (!result) continue;
            put(edit.table, edit.id, result.record);
            if (!edit.automatic) undo.push(result.undo);
          }
        },
        { isEdit: true },
      );
      return undo.reverse();
    },
  };
}
