import { randomUUID } from 'node:crypto';
import { answerCommand } from '@meters/core';
import { expect } from 'vitest';
import { syncRows } from '../src/services/sync/sync-rows';
import { openRowStore } from '../src/stores/rows/row-store';
import { createFakeServer } from './fake-server';
import { memoryDisk } from './memory-disk';

/** Two devices on one clock, which moves on by `tickMs` at each look. `sync` gives what both then show. */
export async function pairedDevices(edits, shownIn, tickMs = 1000) {
  let time = Date.now();
  const server = createFakeServer();
  const api = server.api.account(await server.api.register({ email: 'a@example.com', password: 'password' }));
  const [a, b] = await Promise.all([1, 2].map(() => openRowStore(memoryDisk(), () => (time += tickMs))));
  async function sync() {
    for (const store of [a, b, a]) await syncRows(store, api);
    const [first, second] = [a, b].map(({ state }) => shownIn(state.getState()));
    expect(first).toEqual(second);
    return first;
  }
  await a.edit(edits);
  await sync();
  return { a, b, sync };
}

export const contextOf = (store, today) => ({
  rows: store.records,
  view: store.state.getState(),
  today,
  now: new Date(store.now()).toISOString(),
  newId: randomUUID,
});

/** Answers each question with its first choice. */
export async function runOn(store, today, command, input) {
  const context = contextOf(store, today);
  const { plan } = await answerCommand(
    command,
    input,
    () => context,
    ({ choices }) => choices[0],
  );
  return { id: plan.edits[0].id, undo: await store.edit(plan.edits) };
}
