import { randomUUID } from 'node:crypto';
import { answerCommand, deleteReading, editPayment, insert, payReadings, toFixed } from '@meters/core';
import { expect, test } from 'vitest';
import { syncRows } from '../src/services/sync/sync-rows';
import { openRowStore } from '../src/stores/rows/row-store';
import { createFakeServer } from './fake-server';
import { memoryDisk } from './memory-disk';
import { IDS, paidHome } from './paid-home';
import { shownPayments } from './shown-payments';

const paidOn = '2025-05-10';
const bothDues = { readingIds: [IDS.april, IDS.gasApril], paidOn, sum: null };

/** Two devices on one clock, which moves on by `tickMs` at each look. */
async function twoDevices(edits = [], tickMs = 1000) {
  let time = Date.now();
  const server = createFakeServer();
  const api = server.api.account(await server.api.register({ email: 'a@example.com', password: 'password' }));
  const [a, b] = await Promise.all([1, 2].map(() => openRowStore(memoryDisk(), () => (time += tickMs))));
  /** Gives the payments beyond the home's first two. */
  async function sync() {
    for (const store of [a, b, a]) await syncRows(store, api);
    const [first, second] = [a, b].map(({ state }) => shownPayments(state.getState()));
    expect(first).toEqual(second);
    return first.payments.slice(2);
  }
  await a.edit([...paidHome(), ...edits]);
  await sync();
  return { a, b, sync };
}

async function run(store, command, input) {
  const now = new Date(store.now()).toISOString();
  const context = { rows: store.records, view: store.state.getState(), today: paidOn, now, newId: randomUUID };
  const { plan } = await answerCommand(
    command,
    input,
    () => context,
    ({ choices }) => choices[0],
  );
  return { id: plan.edits[0].id, undo: await store.edit(plan.edits) };
}

test('of two edits of a shared payment the later counts whole, though it changed only one share', async () => {
  const { a, b, sync } = await twoDevices();
  const { id: paymentId } = await run(a, payReadings, bothDues);
  await sync();
  await run(a, editPayment, { paymentId, sum: toFixed('20'), paidOn: '2025-05-09' });
  await run(b, editPayment, { paymentId, sum: toFixed('80') });
  expect(await sync()).toEqual(['2025-05-10 80.00']);
});

test('a bill that one device marked and undid still counts where the other marked it afterwards', async () => {
  const { a, b, sync } = await twoDevices();
  await a.edit((await run(a, payReadings, bothDues)).undo);
  await run(b, payReadings, bothDues);
  expect(await sync()).toEqual(['2025-05-10 85.00']);
});

test('a sum that the user typed beats the figure that a later deletion of the reading fills in', async () => {
  const settled = insert('payment', IDS.april, { meterId: IDS.water, readingId: IDS.april, paid: true, paidOn });
  const { a, b, sync } = await twoDevices([settled], 0);
  await run(a, editPayment, { paymentId: IDS.april, sum: toFixed('28') });
  await run(b, editPayment, { paymentId: IDS.april, note: 'By card' });
  await run(b, deleteReading, { meterId: IDS.water, readingId: IDS.april });
  expect(await sync()).toEqual(['2025-05-10 28.00']);
});
