import { deleteReading, editPayment, insert, payReadings, toFixed } from '@meters/core';
import { expect, test } from 'vitest';
import { IDS, paidHome } from './paid-home';
import { pairedDevices, runOn } from './paired-devices';
import { shownPayments } from './shown-payments';

const paidOn = '2025-05-10';
const bothDues = { readingIds: [IDS.april, IDS.gasApril], paidOn, sum: null };

/** Their `sync` gives the payments beyond the home's first two. */
async function twoDevices(edits = [], tickMs = 1000) {
  const devices = await pairedDevices([...paidHome(), ...edits], shownPayments, tickMs);
  return { ...devices, sync: async () => (await devices.sync()).payments.slice(2) };
}

const run = (store, command, input) => runOn(store, paidOn, command, input);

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
