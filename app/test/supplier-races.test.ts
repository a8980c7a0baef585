import { randomUUID } from 'node:crypto';
import {
  acceptBill,
  deletePayment,
  deleteSupplier,
  directDebitEdits,
  editPayment,
  netOwed,
  payInstalments,
  saveSupplierBill,
  settleYear,
  statedSum,
  sum,
  toFixed,
  toMoney,
} from '@meters/core';
import { expect, test } from 'vitest';
import { contextOf, pairedDevices, runOn } from './paired-devices';
import { SUPPLIED, suppliedHome } from './supplied-home';

const today = '2025-11-20';
const supplierId = SUPPLIED.supplier;
const run = (store, command, input) => runOn(store, today, command, input);
const debit = (store) => store.edit(directDebitEdits(contextOf(store, today)));

function shown({ accounts: [{ ledger, bills, settlements }] }) {
  const { payments } = ledger;
  return {
    payments: payments.length,
    paid: toMoney(statedSum(payments)),
    bills: bills.length,
    years: settlements.length,
  };
}

const twoDevices = (fields) => pairedDevices(suppliedHome(fields), shown);

test('two devices that mark instalments record each month once, and keep each other’s', async () => {
  const { a, b, sync } = await twoDevices();
  await run(a, payInstalments, { supplierId, months: ['2025-10'] });
  await run(b, payInstalments, { supplierId, months: ['2025-10', '2025-11'] });
  expect(await sync()).toMatchObject({ payments: 8, paid: '1280.00' });
});

test('a correction and a deletion both win over a direct debit that another device records later', async () => {
  const { a, b, sync } = await twoDevices({ debitedAfter: '2025-10-01' });
  const [october, november] = directDebitEdits(contextOf(a, today));
  await debit(a);
  await run(a, editPayment, { paymentId: october.id, sum: toFixed('150') });
  await run(a, deletePayment, { paymentId: november.id });
  await debit(b);
  expect(await sync()).toMatchObject({ payments: 7, paid: '1110.00' });
  expect(directDebitEdits(contextOf(b, today))).toEqual([]);
});

test('two devices keep each other’s bills, and settle one year once', async () => {
  const { a, b, sync } = await twoDevices();
  const terms = { firstDay: '2025-04-01', lastDay: '2025-09-30', total: '558', meters: [], isEstimated: false };
  for (const [store, paidOn] of [
    [a, today],
    [b, '2025-11-19'],
  ]) {
    await run(store, saveSupplierBill, { supplierId, id: randomUUID(), terms });
    await run(store, settleYear, {
      supplierId,
      lastDay: terms.lastDay,
      payment: { paidOn, sum: toFixed('402'), isRefund: true },
    });
  }
  expect(await sync()).toEqual({ payments: 7, paid: '558.00', bills: 2, years: 1 });
});

test('a bill that two devices each enter and accept adjusts the balance once', async () => {
  const { a, b, sync } = await twoDevices();
  const meters = [{ meterId: SUPPLIED.power, start: null, end: null }];
  const terms = { firstDay: '2025-04-01', lastDay: '2025-09-30', total: '396', meters, isEstimated: false };
  for (const store of [a, b]) {
    const { id } = await run(store, saveSupplierBill, { supplierId, id: randomUUID(), terms });
    await run(store, acceptBill, id);
  }
  expect(await sync()).toMatchObject({ bills: 2 });
  expect(toMoney(netOwed(a.state.getState().accounts[0].ledger))).toBe('-366.00');
});

test('an instalment that is paid while another device deletes the supplier reaches the meters, and survives Undo', async () => {
  const { a, b, sync } = await twoDevices();
  const { undo } = await run(a, deleteSupplier, supplierId);
  await run(b, payInstalments, { supplierId, months: ['2025-10'] });
  await sync();
  expect(toMoney(sum([...a.state.getState().ledgers.values()].map(netOwed)))).toBe('-562.00');
  await a.edit(undo);
  expect(await sync()).toMatchObject({ payments: 7 });
  expect(toMoney(netOwed(b.state.getState().ledgers.get(SUPPLIED.gas)))).toBe('-562.00');
});
