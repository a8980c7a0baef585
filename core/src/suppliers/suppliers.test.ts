import { describe, expect, test } from 'vitest';
import billCases from '../../test/bill-cases.json';
import {
  firstChoice,
  GAS,
  HOME,
  monthly,
  OTHER_SUPPLIER,
  planOf,
  POWER,
  readingId,
  SUPPLIER,
  supplierWorld,
} from '../../test/supplier-world';
import { idOf } from '../../test/world';
import {
  balanceOf,
  deleteMeter,
  deletePayment,
  deleteSupplier,
  directDebitEdits,
  EARLIEST_STAMP,
  filterPayments,
  insert,
  MAX_PENDING_ALERTS,
  NO_PAYMENT_FILTER,
  payInstalments,
  payMeter,
  payReadings,
  planAlerts,
  renderMessage,
  reopenYear,
  restoreDeleted,
  saveInstalmentPlan,
  settleYear,
  toFixed,
  toMoney,
  unpaidInstalments,
  writePaymentsCsv,
  yearEndingOn,
  withEdits,
} from '..';

const german = billCases.find(({ name }) => name === 'de-electricity-settlement');
const germanWorld = () =>
  supplierWorld({
    tariff: german.tariffs[0],
    power: Object.fromEntries(german.readings.map(({ takenOn, values }) => [takenOn, values[0]])),
  });
const twoMeters = (today = '2023-06-30') => supplierWorld({ power: monthly(50, 6), gas: monthly(30, 6), today });
const settle = (world, input) =>
  world.run(settleYear, { supplierId: SUPPLIER, lastDay: '2023-12-31', ...input }, firstChoice);
const paying = (sum, isRefund = false) => ({ paidOn: '2024-01-10', sum: toFixed(sum), isRefund });
const duesOf = (world, meterId) => balanceOf(world.ledger(meterId)).standings.map(({ due }) => Number(toMoney(due)));

describe('the published German bill of 750.00', () => {
  test.each([
    ['twelve instalments of 60 leave 30.00 to pay', planOf(60), 12, '30.00'],
    ['eleven of 70 give 20.00 back', planOf(70, '2023-02-15', 1), 11, '-20.00'],
  ])('%s', async (_, plan, count, left) => {
    const world = germanWorld();
    await world.supply({ plan });
    const { year, result } = world.outlook();
    expect(world.asked).toMatchObject([{ kind: 'past-instalments', count }]);
    expect([year.cost, result.expected].map(toMoney)).toEqual(['750.00', left]);
    expect([result.isExact, world.owed(), world.due()]).toEqual([true, left, '0.00']);

    await settle(world, { payment: paying(left.replace('-', ''), left < '0') });
    expect(world.owed()).toBe('0.00');
    expect(world.outlook()).toMatchObject({
      settlesOn: '2024-12-31',
      year: { opening: 0n },
      unpaid: { length: count },
    });
  });

  test('a shortfall is due until it is paid, and then is on its own year’s statement', async () => {
    const world = germanWorld();
    await world.supply({ plan: planOf(60) });
    await settle(world, { payment: paying('10') });
    expect([world.due(), toMoney(world.outlook().year.opening)]).toEqual(['20.00', '20.00']);
    await world.run(payMeter, { meterId: SUPPLIER, ...paying('20') });
    expect([world.due(), yearEndingOn(world.account(), '2023-12-31').closing]).toEqual(['0.00', 0n]);
  });

  test('settling turns unpaid instalments into the shortfall, unless that is carried over', async () => {
    const world = germanWorld();
    await world.supply({ plan: planOf(60) }, { 'past-instalments': 'none' });
    expect(world.due()).toBe('720.00');
    const { plan } = await settle(world);
    expect(world.due()).toBe('750.00');
    expect(await settle(world)).toMatchObject({ refusal: { kind: 'settled-already' } });
    await world.run(reopenYear, plan.settlementId, firstChoice);
    await settle(world, { isCarried: true, lastDay: '2023-12-20' });
    expect([world.due(), world.owed(), world.outlook().settlesOn]).toEqual(['0.00', '750.00', '2024-12-31']);
  });
});

describe('instalments', () => {
  test('follow their versions, keep to short months, and end at 0', async () => {
    const world = twoMeters('2023-01-01');
    await world.supply({ plan: planOf(60, '2023-01-31') });
    for (const [index, terms] of [planOf(80, '2023-04-05'), planOf(0, '2023-06-05')].entries()) {
      await world.run(saveInstalmentPlan, { supplierId: SUPPLIER, id: idOf(50 + index), terms });
    }
    expect(
      unpaidInstalments(world.account(), '2024-12-31').map(({ day, amount }) => `${day} ${toMoney(amount)}`),
    ).toEqual(['2023-01-31 60.00', '2023-02-28 60.00', '2023-03-31 60.00', '2023-04-05 80.00', '2023-05-05 80.00']);
    const slip = await world.run(saveInstalmentPlan, { supplierId: SUPPLIER, id: idOf(60), terms: planOf(8000) });
    expect(slip.question.kind).toBe('unusual-payment');
  });

  test('that a clock ahead has debited count only from their day, and never once the debit has ended', async () => {
    const world = twoMeters('2023-02-20');
    await world.supply({ plan: planOf(60, '2023-03-15'), isDebited: true });
    const early = withEdits(world, directDebitEdits({ ...world.context(), today: '2023-09-20' }), EARLIEST_STAMP);
    early.rows.own().forEach((row) => world.rows.put(row));
    world.passTo('2023-03-20');
    expect(world.payments().map(({ day }) => day)).toEqual(['2023-03-15']);
    await world.supply({ isDebited: false });
    world.passTo('2023-05-20');
    expect([world.payments().length, world.due()]).toEqual([1, '120.00']);
  });

  test('by direct debit are recorded from the day it was chosen, and not again once deleted', async () => {
    const world = twoMeters('2023-02-20');
    await world.supply({ plan: planOf(60), isDebited: true }, { 'past-instalments': 'none' });
    expect(directDebitEdits({ ...world.context(), today: '2033-02-20' })).toEqual([]);
    world.today = '2023-04-15';
    world.save(directDebitEdits(world.context()));
    expect(world.payments().map(({ day }) => day)).toEqual(['2023-03-15', '2023-04-15']);
    await world.run(deletePayment, { paymentId: world.payments()[0].id }, firstChoice);
    expect([directDebitEdits(world.context()), world.due()]).toEqual([[], '180.00']);
    await world.run(payInstalments, { supplierId: SUPPLIER, months: ['2023-03', '2023-04'] });
    expect(world.rows.allStored('payment')).toHaveLength(2);
  });

  test('do not turn the years before them into a debt', async () => {
    const world = supplierWorld({ power: { '2021-12-31': 0, '2022-12-31': 600, '2023-12-31': 1200 } });
    await world.supply({ plan: planOf(50) });
    expect(world.asked[0]).toMatchObject({ kind: 'earlier-dues', count: 1, through: '2022-12-31' });
    expect([world.owed(), world.outlook().year.opening]).toEqual(['0.00', 0n]);
  });

  test('start even for someone who reads on the first of the month', async () => {
    const world = supplierWorld({ power: { '2022-01-01': 0, '2023-01-01': 600 }, today: '2023-01-02' });
    await world.supply({ plan: planOf(50) });
    expect(world.outlook().year).toMatchObject({ opening: 0n, cost: 0n, paid: 0n, shares: [] });
  });

  test.each([
    ['an earlier year', [1000, 1100, 700, 1000], '-300'],
    ['this year', [1000, 1200, 1600, 1400], '600'],
  ])('start even although solar panels earned money in %s', async (_, values, earlier) => {
    const days = ['2021-12-31', '2022-03-31', '2022-12-31', '2023-09-30'];
    const world = supplierWorld({ power: Object.fromEntries(days.map((day, index) => [day, values[index]])) });
    world.save([{ table: 'meter', id: POWER, fields: { counts: 'both' } }]);
    await world.supply({ plan: planOf(50) });
    expect(world.asked[0]).toMatchObject({ kind: 'earlier-dues', count: 2, total: toFixed(earlier) });
    expect(world.outlook().year.opening).toBe(0n);
  });

  test('belong to the coming year where the settlement date was copied from the last bill', async () => {
    const world = twoMeters();
    await world.supply({ plan: planOf(80), fields: { settlesOn: '2022-12-31' } });
    expect(world.outlook().year).toMatchObject({ after: '2022-12-31', through: '2023-12-31' });
  });

  test('are reminded of until they are paid, within what iOS holds', async () => {
    const world = twoMeters();
    const ids = Array.from({ length: 7 }, (_, index) => idOf(70 + index));
    for (const id of ids) await world.supply({ id, joiningIds: [], plan: planOf(60), fields: { remindAt: '09:00' } });
    await world.run(payInstalments, { supplierId: ids[0], months: ['2023-07'] });
    const rows = { reminders: [], notes: [], meters: [], accounts: world.view.accounts };
    const { schedule } = planAlerts(rows, [], Date.parse('2023-06-30T12:00'));
    expect(schedule).toHaveLength(MAX_PENDING_ALERTS);
    expect(schedule.filter(({ at }) => at === Date.parse('2023-07-15T09:00'))).toHaveLength(6);
  });

  test('are found by the customer number, the supplier and its meters, and exported', async () => {
    const world = twoMeters('2023-01-20');
    await world.supply({ plan: planOf(60), fields: { customerNumber: '=K 4711-08' } });
    const language = { monthNames: [], describeMeter: ({ name }) => name, groupingMark: ',' };
    const found = (filter) => filterPayments(world.payments(), { ...NO_PAYMENT_FILTER, ...filter }, language, () => []);
    for (const query of ['471108', 'stadtwerke', 'gas']) expect(found({ query })).toHaveLength(1);
    expect([found({ meterId: GAS }).length, found({ query: '9999' }).length]).toEqual([1, 0]);
    expect(writePaymentsCsv(world.ledgers(), () => [], { decimalMark: '.', currency: 'EUR' }).split('\r\n')[1]).toBe(
      "1,2023-01-15,,instalment,,60.00,EUR,0,,Stadtwerke,'=K 4711-08,2023-01,",
    );
    const chosen = [POWER, GAS].map(world.ledger).map((ledger) => ({ ledger, entry: ledger.entries[1] }));
    expect(renderMessage({ channel: 'sms', body: 'No. {account}' }, chosen, {}).body.text).toBe('No. =K 4711-08');
  });
});

describe('the outlook', () => {
  test('gives the expected result, a range around it and the even instalment', async () => {
    const world = twoMeters();
    await world.supply({ plan: planOf(100) });
    const { result, even } = world.outlook();
    // 480 for 181 days, so 487.96 for the other 184.
    expect(Number(toMoney(result.expected))).toBeCloseTo(480 + 487.96 - 1200, 1);
    expect(result.low < result.expected && result.expected < result.high).toBe(true);
    expect([even.day, toMoney(even.amount)]).toEqual(['2023-07-15', '62.00']);
  });

  test('gives no result while one meter has too few readings, and names it', async () => {
    const world = supplierWorld({ power: monthly(50, 6), gas: monthly(30, 1), today: '2023-06-30' });
    await world.supply({ plan: planOf(100) });
    expect(world.outlook()).toMatchObject({
      result: null,
      even: null,
      lacks: [{ meter: { id: GAS }, needs: 'readings' }],
    });
  });

  test('gives no result where the readings start after the instalments do', async () => {
    const power = { '2023-04-01': 0, '2023-05-15': 70, '2023-06-30': 150 };
    const world = supplierWorld({ power, today: '2023-06-30' });
    await world.supply({ plan: planOf(50) });
    expect(world.outlook()).toMatchObject({ result: null, lacks: [{ needs: 'start' }] });
  });

  test('counts a service’s twelve bills in its year', async () => {
    const world = supplierWorld({ power: monthly(50, 12) });
    const [meterId, lines] = [idOf(9), [{ name: '', kind: 'fixed', price: '10', per: 'month' }]];
    const { name, utility, unit, zoneCount, digitCapacity } = world.ledger(POWER).meter;
    const service = { householdId: HOME, name, utility, unit, zoneCount, digitCapacity, source: 'none' };
    world.save([
      insert('meter', meterId, { ...service, firstBillOn: '2023-01-01' }),
      insert('tariff', idOf(10), {
        meterId,
        validFrom: '2023-01-01',
        lines,
        cycle: { months: 1, billedOn: '2023-01-31' },
      }),
    ]);
    await world.supply({ plan: planOf(60), joiningIds: [POWER, meterId] });
    expect([world.outlook().result.expected, world.owed()]).toEqual([0n, '10.00']);
  });
});

describe('power and gas under one supplier', () => {
  test('the credit of one covers the other, oldest first', async () => {
    const world = twoMeters();
    const readingIds = [readingId(POWER, '2023-01-31')];
    await world.run(payReadings, { readingIds, paidOn: '2023-02-01', sum: toFixed('400') });
    expect([world.owed(POWER), world.due()]).toEqual(['-100.00', '180.00']);
    await world.supply();
    expect([world.owed(), world.due()]).toEqual(['80.00', '80.00']);
    expect(duesOf(world, GAS)).toEqual([0, 0, 0, 0, 0, 0, 30]);
  });

  test('a meter that leaves keeps what the instalments paid for, and owes only what follows', async () => {
    const world = twoMeters();
    await world.supply({ plan: planOf(100) });
    await world.supply({ id: OTHER_SUPPLIER, joiningIds: [GAS] });
    expect(world.asked).toMatchObject([{ kind: 'meter-leaves', through: '2023-06-30' }]);
    world.save([insert('reading', idOf(80), { meterId: GAS, takenOn: '2023-07-31', values: ['200'] })]);
    expect([world.owed(), world.owed(OTHER_SUPPLIER), world.payments().length]).toEqual(['-120.00', '20.00', 6]);
  });

  test('one that never belonged there takes its readings along', async () => {
    const world = twoMeters();
    await world.supply({ plan: planOf(100) });
    await world.supply({ leavingIds: [GAS] }, { 'meter-leaves': 'entirely' });
    expect([world.owed(), world.owed(GAS)]).toEqual(['-300.00', '180.00']);
  });

  test('instalments outlive every meter', async () => {
    const world = twoMeters();
    await world.supply({ plan: planOf(100) });
    for (const meterId of [POWER, GAS]) await world.run(deleteMeter, meterId, firstChoice);
    expect([world.owed(), world.payments().length]).toEqual(['-600.00', 6]);
  });

  test('deleting it passes the instalments to the oldest dues, and restoring it takes them back', async () => {
    const world = twoMeters();
    await world.supply({ plan: planOf(40) });
    await world.run(deleteSupplier, SUPPLIER, firstChoice);
    expect(duesOf(world, POWER)).toEqual([0, 0, 0, 0, 50, 50, 50]);
    expect(duesOf(world, GAS)).toEqual([0, 0, 0, 0, 30, 30, 30]);
    expect(world.payments()).toHaveLength(6);

    await world.supply({ id: OTHER_SUPPLIER, joiningIds: [GAS] });
    expect([world.owed(POWER), world.owed(OTHER_SUPPLIER)]).toEqual(['150.00', '90.00']);
    await world.run(restoreDeleted, { key: `supplier/${SUPPLIER}` }, firstChoice);
    expect([world.owed(), world.owed(OTHER_SUPPLIER), world.due()]).toEqual(['240.00', '0.00', '0.00']);
    expect(world.payments()).toHaveLength(6);
  });
});
