import {
  addDays,
  homeTotals,
  findAccount,
  insert,
  ledgersWithPayments,
  listPayments,
  monthsLater,
  netOwed,
  outlookOf,
  saveSupplier,
  saveSupplierBill,
  toMoney,
} from '../src';
import { sayYes, idOf, makeWorld } from './world';

export const [HOME, POWER, GAS, SUPPLIER, OTHER_SUPPLIER, BILL] = [1, 2, 3, 4, 5, 6].map(idOf);

export const firstChoice = sayYes;
export const planOf = (amount, validFrom = '2023-01-15', skippedMonth = null) => ({
  amount: `${amount}`,
  validFrom,
  skippedMonth,
});

/** The last day of the month that is this many after December 2022. */
export const monthEnd = (months) => addDays(monthsLater('2023-01-01', months), -1);

/** A baseline on the last day of 2022, and then the same use each month. */
export const monthly = (use, months) =>
  Object.fromEntries(Array.from({ length: months + 1 }, (_, month) => [monthEnd(month), use * month]));

export const readingId = (meterId, day) => idOf(meterId.slice(-1) + day.replaceAll('-', ''));

function meterEdits(meterId, name, readings, terms = { zoneRates: ['1'] }) {
  return [
    insert('meter', meterId, {
      householdId: HOME,
      name,
      utility: 'other',
      unit: 'kWh',
      zoneCount: 1,
      digitCapacity: 6,
    }),
    insert('tariff', idOf(`10${meterId.slice(-1)}`), { meterId, validFrom: '2020-01-01', ...terms }),
    ...Object.entries(readings).map(([takenOn, value]) =>
      insert('reading', readingId(meterId, takenOn), { meterId, takenOn, values: [`${value}`] }),
    ),
  ];
}

/** A home with power and perhaps gas. A unit costs 1 unless `tariff` gives power another price. */
export function supplierWorld({ power, gas = undefined, tariff = undefined, today = '2024-01-10' }) {
  const world = makeWorld(
    [
      insert('household', HOME, { name: 'Flat' }),
      ...meterEdits(POWER, 'Power', power, tariff),
      ...(gas ? meterEdits(GAS, 'Gas', gas) : []),
    ],
    today,
  );
  const account = (id = SUPPLIER) => findAccount(world.view, id);
  const ledgers = () => ledgersWithPayments(world.view);
  return Object.assign(world, {
    account,
    ledgers,
    /** Adds the supplier with every meter, or changes it. */
    supply({ id = SUPPLIER, fields = {}, ...input } = {}, choices = firstChoice) {
      const seen = account(id)?.supplier;
      const all = { householdId: HOME, name: 'Stadtwerke', settlesOn: '2023-12-31', ...fields };
      return world.run(
        saveSupplier,
        { id, seen, fields: all, joiningIds: seen ? [] : [POWER, GAS], ...input },
        choices,
      );
    },
    /** Checks a bill for 2023. */
    bill(total, { start = null, end = null, id = BILL, meterIds = [POWER], ...terms } = {}) {
      const meters = meterIds.map((meterId) => ({ meterId, start: start && [start], end: end && [end] }));
      const all = { firstDay: '2023-01-01', lastDay: '2023-12-31', isEstimated: false, total, meters, ...terms };
      return world.run(saveSupplierBill, {
        supplierId: SUPPLIER,
        id,
        seen: world.rows.live('supplierBill', id),
        terms: all,
      });
    },
    outlook: () => outlookOf(account(), world.today),
    owed: (id = SUPPLIER) => toMoney(netOwed(account(id)?.ledger ?? world.ledger(id))),
    due: () => toMoney(homeTotals(ledgers(), world.today).due ?? 0n),
    payments: () => listPayments(ledgers()).reverse(),
  });
}
