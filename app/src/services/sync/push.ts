import {
  groupBy,
  sameValue,
  stateOfChange,
  TABLE_NAMES,
  WIRE_LIMITS,
  type Change,
  type PushResponse,
} from '@meters/core';
import { byParent, type HeldRecord } from '@/stores/rows/record';
import type { RowStore } from '@/stores/rows/row-store';
import { isRefusal, type AccountApi } from '../api/api';
import { awaitBoth } from './await-both';
import { cursorOf, storedCursor } from './cursor';
import { withConfirmed } from './records';

type Outcome = Required<PushResponse>;

/** Far under the server's limit, even where each character takes three bytes. */
const BATCH_CHARACTERS = 1_000_000;

const changesOf = ({ table, id, record }: HeldRecord): Change[] =>
  (record.queue ?? []).map((change) => ({ table, id, ...change }));

/** Parents go first, so that another device meets a deleted parent before its children. */
function* batchesOf(records: HeldRecord[]): Generator<HeldRecord[]> {
  let batch: HeldRecord[] = [];
  let changes = 0;
  let characters = 0;
  const byTable = groupBy(records, ({ table }) => table);
  for (const held of TABLE_NAMES.flatMap((table) => byParent(byTable.get(table) ?? []).flat())) {
    const { queue = [] } = held.record;
    if (changes + queue.length > WIRE_LIMITS.changesPerPush || characters > BATCH_CHARACTERS) {
      yield batch;
      [batch, changes, characters] = [[], 0, 0];
    }
    batch.push(held);
    changes += queue.length;
    characters += JSON.stringify(queue).length;
  }
  if (batch.length > 0) yield batch;
}

/** Where the server or a proxy turns down a whole batch, its halves are sent apart until the change at fault is found. */
async function send(api: AccountApi, changes: Change[], mark: string): Promise<Outcome> {
  try {
    return await api.push(changes, mark);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (changes.length === 1) return { refused: [{ index: 0, code: error.code, message: error.message }], mark };
    const half = changes.length >> 1;
    const first = await send(api, changes.slice(0, half), mark);
    const second = await send(api, changes.slice(half), first.mark);
    const later = second.refused.map((refusal) => ({ ...refusal, index: refusal.index + half }));
    return { refused: [...first.refused, ...later], mark: second.mark };
  }
}

function storeOutcome(store: RowStore, batch: HeldRecord[], outcome: Outcome): Promise<void> {
  const refusalAt = new Map(outcome.refused.map(({ index, ...refusal }) => [index, refusal]));
  return store.transact((transaction) => {
    const { records, put } = transaction;
    storedCursor.write(transaction, { ...cursorOf(store), mark: outcome.mark });
    let index = 0;
    for (const { table, id, record: sent } of batch) {
      let record = records.held(table, id)?.record ?? {};
      // An edit made during the push may be just what mends a refusal, so it gets its own try.
      const isUnchanged = (): boolean => sameValue(records.held(table, id)?.record.queue, sent.queue);
      for (const change of sent.queue ?? []) {
        const refused = refusalAt.get(index++);
        if (!refused) record = withConfirmed(table, record, stateOfChange(change));
        else if (isUnchanged()) record = { ...record, refused };
      }
      put(table, id, record);
    }
  });
}

/** Sends these records' queues and then makes `nextCall`. Each call is under way while the disk takes the last outcome. */
export async function pushRecords(
  store: RowStore,
  api: AccountApi,
  records: HeldRecord[],
  nextCall: (mark: string) => Promise<void>,
): Promise<void> {
  let storing: Promise<void> | undefined;
  let { mark } = cursorOf(store);
  for (const batch of batchesOf(records)) {
    const outcome = await awaitBoth(storing, send(api, batch.flatMap(changesOf), mark));
    mark = outcome.mark;
    storing = storeOutcome(store, batch, outcome);
  }
  await awaitBoth(storing, nextCall(mark));
}
