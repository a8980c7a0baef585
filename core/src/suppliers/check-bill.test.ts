import { expect, test } from 'vitest';
import { BILL, GAS, monthly, planOf, POWER, readingId, supplierWorld } from '../../test/supplier-world';
import { idOf } from '../../test/world';
import {
  acceptBill,
  billStatusOf,
  checkBill,
  costByMeter,
  costSubject,
  explainBill,
  explainCost,
  figureOf,
  insert,
  periodAround,
  saveReading,
  toMoney,
  usualComparison,
} from '..';

const tariff = {
  cycle: { months: 12, billedOn: '2023-12-31' },
  lines: [
    { name: '', kind: 'unit', price: '0.26' },
    { name: '', kind: 'fixed', price: '100', per: 'year' },
  ],
};

async function supplied(power = { '2022-12-31': 10000, '2023-12-31': 12500 }) {
  const world = supplierWorld({ tariff, power, today: '2024-01-14' });
  await world.supply({ plan: planOf(60) });
  return world;
}

const statusOf = (world) => billStatusOf(world.account(), world.account().bills[0]);

function causesOf(world) {
  const [bill] = world.account().bills;
  return explainBill(checkBill(world.account(), bill), bill).map(({ cause, amount }) => `${cause} ${toMoney(amount)}`);
}

const ours = { start: '10000', end: '12500' };

test.each([
  ['750', ours, []],
  ['750', { firstDay: '2022-12-31' }, []],
  ['802', { ...ours, end: '12700' }, ['estimate 52.00']],
  ['802', { end: '12700' }, ['estimate 52.00']],
  ['752.73', { ...ours, lastDay: '2024-01-10' }, ['days 2.73']],
  ['775', ours, ['price 25.00']],
  ['750.02', ours, ['rounding 0.02']],
  ['822', { ...ours, end: '12700' }, ['estimate 52.00', 'price 20.00']],
  ['778.73', { ...ours, lastDay: '2024-01-10', end: '12600' }, ['days 28.73']],
  ['778.73', { lastDay: '2024-01-10' }, ['days 28.73']],
  ['778.73', { lastDay: '2024-01-10', isEstimated: true }, ['estimate 28.73']],
])('a bill of %s with %j is explained as %j', async (total, terms, causes) => {
  const world = await supplied();
  await world.bill(total, terms);
  expect(causesOf(world)).toEqual(causes);
  expect(statusOf(world)).toBe(causes.length > 0 ? 'differs' : 'matches');
  expect([world.amounts(POWER), world.owed()]).toEqual([['0.00', '750.00'], '30.00']);
});

test('an estimate is still named where the meter was replaced during the year', async () => {
  const world = await supplied({ '2022-12-31': 10000, '2023-06-30': 100, '2023-12-31': 1500 });
  const replacement = { oldFinal: ['11000'], newStart: ['0'] };
  world.save([insert('reading', readingId(POWER, '2023-06-30'), { replacement })]);
  await world.bill('802', { start: '10000', end: '1700' });
  expect(causesOf(world)).toEqual(['estimate 52.00']);
});

test('a year that is read on the 1st ends at the same readings as its bill', async () => {
  const world = await supplied({ '2023-01-01': 10000, '2024-01-01': 12500 });
  await world.bill('750', ours);
  expect([statusOf(world), toMoney(world.outlook().result.expected)]).toEqual(['matches', '30.00']);
});

test('an accepted total counts in the balance and in cost under its own name, and changes no reading', async () => {
  const world = await supplied({ '2021-12-31': 7500, '2022-12-31': 10000, '2023-12-31': 12500 });
  await world.bill('802', { ...ours, end: '12700' });
  await world.run(acceptBill, BILL);
  expect([statusOf(world), world.owed(), world.amounts(POWER).at(-1)]).toEqual(['accepted', '82.00', '750.00']);

  const [ledgers, year] = [[world.ledger(POWER)], periodAround('year', '2023-06-01')];
  const [{ total, use, fees, adjustments }] = costByMeter(ledgers, year, 'reading');
  expect([total, use, fees, adjustments].map(toMoney)).toEqual(['802.00', '650.00', '100.00', '52.00']);
  expect(figureOf(costSubject(ledgers), year, 'reading').total).toBe(total);
  const causes = explainCost(usualComparison(costSubject(ledgers), year, 'reading'));
  expect(causes).toMatchObject({ difference: adjustments, adjustments, price: 0n, rounding: 0n, days: 0n });

  await world.bill('810', { id: idOf(7) });
  expect(await world.run(acceptBill, idOf(7))).toMatchObject({ refusal: { kind: 'bill-overlaps' } });
});

test('an adjustment is shared among the meters by their amounts', async () => {
  const world = supplierWorld({ power: monthly(50, 12), gas: monthly(25, 12) });
  await world.supply();
  await world.bill('910', { meterIds: [POWER, GAS] });
  await world.run(acceptBill, BILL);
  expect(world.account().adjustments.map(({ amount }) => toMoney(amount))).toEqual(['6.67', '3.33']);
  expect(world.due()).toBe('910.00');
});

test.each([
  ['readjust', 'accepted', '82.00'],
  ['save', 'moved', '108.00'],
])('an edit inside an accepted bill says so, and "%s" leaves it %s', async (choice, status, owed) => {
  const world = await supplied();
  await world.bill('802', { ...ours, end: '12700' });
  await world.run(acceptBill, BILL);
  const reading = { meterId: POWER, readingId: readingId(POWER, '2023-12-31'), takenOn: '2023-12-31' };
  await world.run(saveReading, { ...reading, values: ['12600'] }, { effects: choice });
  expect(world.asked).toMatchObject([{ effects: { movedBills: 1 } }]);
  expect([statusOf(world), world.owed()]).toEqual([status, owed]);
});

test('a later reading that covers a bill’s last days does not count them twice', async () => {
  const world = await supplied({ '2022-12-31': 10000, '2023-12-15': 12400 });
  await world.bill('750');
  await world.run(acceptBill, BILL);
  const reading = { meterId: POWER, readingId: idOf(8), takenOn: '2024-01-14', values: ['12600'] };
  await world.run(saveReading, reading, { effects: 'readjust' });
  expect([statusOf(world), toMoney(world.outlook().year.cost)]).toEqual(['accepted', '750.00']);
});

test.each([
  ['at the new price', '2650', ['estimate 730.00']],
  ['shared by days', '2469', ['estimate 549.00']],
])('after a price rise, an estimate that is billed %s blames no price', async (_, total, causes) => {
  const world = supplierWorld({ power: { '2022-12-31': 0, '2023-06-30': 1000, '2023-12-31': 1460 } });
  world.save([insert('tariff', idOf(77), { meterId: POWER, validFrom: '2023-07-01', zoneRates: ['2'] })]);
  await world.supply();
  await world.bill(total, { start: '0', end: '1825' });
  expect(causesOf(world)).toEqual(causes);
});
