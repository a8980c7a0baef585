import assert from 'node:assert/strict';
import {
  deletePayment,
  deleteSupplier,
  directDebitEdits,
  editPayment,
  ledgersWithPayments,
  listPayments,
  ONE,
  payInstalments,
  plainCommand,
  restoreDeleted,
  saveInstalmentPlan,
  saveSupplier,
  saveSupplierBill,
  settleYear,
} from '@meters/core';

// It starts before every reading, so that no earlier dues are asked about and paid.
const planFrom = (world, validFrom = '2024-12-15') => ({
  amount: String(40 + world.below(40)),
  validFrom,
  skippedMonth: null,
});
const someMeterIds = (world, { rows }) => rows.allLive('meter').flatMap(({ id }) => (world.random() < 0.5 ? id : []));
const someInstalment = (world, { id }, { rows }) => world.pick(rows.liveWhere('payment', 'supplierId', id))?.id;

/** A month after a supplier is added, so that direct debit has something to take. */
const recordDebits = plainCommand((context) => directDebitEdits({ ...context, today: '2025-07-20' }));

/** Only suppliers, and only while their home stands, so that no other act's deletion is undone. */
function restorable(world, _, { rows }) {
  const row = world.pick(rows.allDeleted('supplier').filter(({ householdId }) => rows.live('household', householdId)));
  return { key: `supplier/${row?.id}` };
}

/** In the shape of the user's other acts. */
export const SUPPLIER_ACTS = [
  [
    2,
    'household',
    saveSupplier,
    (world, { id: householdId }, context) => ({
      id: world.newId(),
      fields: { householdId, name: 'Supplier' },
      joiningIds: someMeterIds(world, context).slice(0, 1),
      plan: context.today < '2026' ? planFrom(world) : null,
      isDebited: world.random() < 0.7,
    }),
  ],
  [
    1,
    'supplier',
    saveSupplier,
    (world, seen, context) => ({
      id: seen.id,
      seen,
      fields: { householdId: seen.householdId, name: seen.name },
      leavingIds: someMeterIds(world, context),
    }),
  ],
  [
    1,
    'supplier',
    saveInstalmentPlan,
    (world, { id }) => ({ supplierId: id, id: world.newId(), terms: planFrom(world) }),
  ],
  [6, 'supplier', payInstalments, (world, { id }) => ({ supplierId: id, months: [`2025-0${4 + world.below(3)}`] })],
  [4, 'supplier', recordDebits, () => ({})],
  [1, 'supplier', editPayment, (...given) => ({ paymentId: someInstalment(...given), sum: 55n * ONE })],
  [1, 'supplier', deletePayment, (...given) => ({ paymentId: someInstalment(...given) })],
  [
    1,
    'supplier',
    saveSupplierBill,
    (world, { id }) => ({
      supplierId: id,
      id: world.newId(),
      terms: { firstDay: '2025-01-01', lastDay: '2025-01-31', total: '300', meters: [], isEstimated: false },
    }),
  ],
  [1, 'supplier', settleYear, (_, { id }) => ({ supplierId: id, lastDay: '2024-12-20' })],
  [1, 'supplier', deleteSupplier, (_, { id }) => id],
  [1, null, restoreDeleted, restorable],
];

/** Each instalment that any device recorded, and that nobody deleted, is listed once. Gives how many there are. */
export function checkInstalments({ all }, view) {
  const nameOf = ({ supplierId, instalment }) => `${supplierId} ${instalment}`;
  const listed = listPayments(ledgersWithPayments(view))
    .flatMap(({ parts }) => parts.map(({ row }) => row))
    .filter(({ instalment }) => instalment);
  const recorded = all
    .live('payment')
    .filter(({ instalment, householdId }) => instalment && view.households.some(({ id }) => id === householdId));
  assert.deepEqual(listed.map(nameOf).sort(), [...new Set(recorded.map(nameOf))].sort());
  return listed.length;
}
