import { sameValue, stateOfChange, TABLE_NAMES, WIRE_LIMITS, type Change, type Refusal } from '@meters/core';
import { type HeldRecord } from '@/stores/rows/record';
import type { RowStore } from '@/stores/rows/row-store';
import { isRefusal, type AccountApi } from '../api/api';
import { withConfirmed } from './records';

/** Far under the server's limit, even where each character takes three bytes. */
const BATCH_CHARACTERS = 1_000_000;

const changesOf = ({ table, id, record }: HeldRecord): Change[] =>
  (record.queue ?? []).map((change) => ({ table, id, ...change }));

/** Parents go first, so that another device meets a deleted parent before its children. */
function* batchesOf(records: HeldRecord[]): Generator<HeldRecord[]> {
  let batch: HeldRecord[] = [];
  let changes = 0;
  let characters = 0;
  for (const held of records.sort((a, b) => TABLE_NAMES.indexOf(a.table) - TABLE_NAMES.indexOf(b.table))) {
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

/** Where the server or a proxy turns down a whole batch, its halves go by themselves until the cause stands alone. */
async function send(api: AccountApi, changes: Change[]): Promise<Refusal[]> {
  try {
    return await api.push(changes);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (changes.length === 1) return [{ index: 0, code: error.code, message: error.message }];
    const half = changes.length >> 1;
    const first = await send(api, changes.slice(0, half));
    const second = await send(api, changes.slice(half));
    return [...first, ...second.map((refusal) => ({ ...refusal, index: refusal.index + half }))];
  }
}

function storeOutcome(store: RowStore, batch: HeldRecord[], refusals: Refusal[]): Promise<void> {
  const refusalAt = new Map(refusals.map(({ index, ...refusal }) => [index, refusal]));
  return store.transact(({ records, put }) => {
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

/** Waits for both even when one fails, so that nothing of a sync outlives it. */
async function alongside<T>(storing: Promise<void> | undefined, call: Promise<T>): Promise<T> {
  await Promise.allSettled([storing, call]);
  await storing;
  return call;
}

/**
 * Sends what is queued now, apart from what the server has refused before, and then makes `nextCall`.
 * Each call is under way while the disk takes the outcome of the one before it.
 */
export async function pushQueue<T>(store: RowStore, api: AccountApi, nextCall: () => Promise<T>): Promise<T> {
  let storing: Promise<void> | undefined;
  for (const batch of batchesOf(store.queued().filter(({ record }) => !record.refused))) {
    const refusals = await alongside(storing, send(api, batch.flatMap(changesOf)));
    storing = storeOutcome(store, batch, refusals);
  }
  return alongside(storing, nextCall());
}
