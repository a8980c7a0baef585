import assert from 'node:assert/strict';
import {
  allDeletions,
  deletePayment,
  deleteSupplier,
  derivedId,
  directDebitEdits,
  editPayment,
  keyOfDeletion,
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

/** Suppliers are set up in February and debited in May, so that there is something to take whatever the clocks say. */
const on =
  (today, command) =>
  (context, ...rest) =>
    command({ ...context, today }, ...rest);

/** Only a supplier that went by itself. The clock often stands still here, and saves of one instant are one deletion. */
function restorable(world, _, { rows }) {
  const alone = allDeletions(rows).filter(({ chosen, needs }) => chosen.length === 1 && needs.size === 0);
  return { key: world.pick(alone.map(keyOfDeletion).filter((key) => key.startsWith('supplier/'))) };
}

/** In the shape of the user's other acts. */
export const SUPPLIER_ACTS = [
  [
    2,
    'household',
    on('2025-02-01', saveSupplier),
    (world, { id: householdId }, context) => ({
      // Mostly the same on every device, so that they race for its months before they have synced.
      id: world.random() < 0.8 ? derivedId('supplier', householdId) : world.newId(),
      fields: { householdId, name: 'Supplier' },
      joiningIds: someMeterIds(world, context).slice(0, 1),
      plan: planFrom(world),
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
    on('2025-02-01', saveInstalmentPlan),
    (world, { id }) => ({ supplierId: id, id: world.newId(), terms: planFrom(world) }),
  ],
  [6, 'supplier', payInstalments, (world, { id }) => ({ supplierId: id, months: [`2025-0${3 + world.below(3)}`] })],
  [4, 'supplier', on('2025-05-20', plainCommand(directDebitEdits)), () => ({})],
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
