import { describe, expect, it } from 'vitest';
import { agree, dayOf, GAS, gas, payingWorld, photo, WATER, water, WATER_TARIFF } from '../../test/paying-world';
import { ledgerOf } from '../../test/run-case';
import {
  balanceOf,
  deleteMeter,
  deletePayment,
  deleteReading,
  editPayment,
  insert,
  keepBothPayments,
  noteOf,
  ONE,
  payMeter,
  possibleDoubleOf,
  saveReading,
  toFixed,
} from '..';

const kinds = (world) => world.asked.map(({ kind }) => kind);
const remove = (world, value) => world.run(deleteReading, { meterId: WATER, readingId: water(value) }, agree);
const read = (world, value, rest = {}) =>
  world.run(
    saveReading,
    { meterId: WATER, readingId: water(value), takenOn: dayOf(value), values: [`${value}`], ...rest },
    agree,
  );
const payAhead = (world, sum, isRefund = false) =>
  world.run(payMeter, { meterId: WATER, paidOn: '2026-02-01', sum: toFixed(sum), isRefund }, agree);
const fromFormatOne = (value, fields = {}) =>
  insert('payment', water(value), { meterId: WATER, readingId: water(value), paid: true, ...fields });
const onReading = (value) => ({ ownerType: 'reading', ownerId: water(value) });

describe('a balance', () => {
  const tariffs = [{ validFrom: '2020-01-01', zoneRates: ['1'] }];
  const at = (value, fields = {}) => ({ takenOn: dayOf(value), values: [`${value}`], ...fields });
  const paidTen = { paid: true, paidAmount: '10' };

  it('covers the oldest dues with a surplus, and shows the rest as credit', async () => {
    const world = payingWorld([0, 10, 30, 40], [0, 30]);
    await world.pay(water(40), 25);
    expect(world.dues()).toEqual([0, 0, 15, 0]);
    await world.pay(water(30), 20);
    expect([world.owed(), world.owed(GAS)]).toEqual([-5, 30]);
  });

  it('holds a payment with no tariff until it has a price', () => {
    const later = [{ validFrom: dayOf(15), zoneRates: ['1'] }];
    const ledger = ledgerOf({ tariffs: later, readings: [at(0), at(10, paidTen), at(20)] });
    expect(balanceOf(ledger)).toMatchObject({ due: 10n * ONE, credit: 0n });
  });

  it('counts a payment on a duplicate towards the reading that replaced it', () => {
    const readings = [at(0), at(10, { id: 'a', ...paidTen }), at(10, { id: 'b' })];
    expect(balanceOf(ledgerOf({ tariffs, readings })).due).toBe(0n);
  });

  it('counts an amount below zero as credit', () => {
    const ledger = ledgerOf({ tariffs, readings: [at(0), at(10), at(30)] });
    const entries = ledger.entries.map((entry, index) => (index === 2 ? { ...entry, amount: -25n * ONE } : entry));
    expect(balanceOf({ ...ledger, entries })).toMatchObject({ due: 0n, credit: 15n * ONE });
  });
});

describe('paying', () => {
  it('keeps each part with its day and its receipt, and deletes one by itself', async () => {
    const world = payingWorld([0, 100]);
    await world.pay(water(100), 60, '2026-01-05', 1);
    await world.pay(water(100), null, '2026-01-20', 2);
    expect(world.shown()).toEqual([
      ['2026-01-05', '60.00', 1],
      ['2026-01-20', '40.00', 2],
    ]);
    expect(world.owed()).toBe(0);

    await world.run(deletePayment, { paymentId: world.payments()[1].id }, agree);
    expect(world.asked).toMatchObject([{ total: 40n * ONE, receipts: 1 }]);
    expect(world.shown()).toEqual([['2026-01-05', '60.00', 1]]);
    expect(world.owed()).toBe(40);
  });

  it('fills the oldest of several readings first, also when the sum is edited', async () => {
    const world = payingWorld([0, 10, 50], [0, 30]);
    await world.pay([water(50), gas(30), water(10)], 25, '2026-01-05', 1);
    expect([world.dues(), world.dues(GAS)]).toEqual([
      [0, 0, 40],
      [0, 15],
    ]);
    const paymentId = world.payments()[0].id;
    await world.run(editPayment, { paymentId, sum: toFixed('8'), paidOn: '2026-01-06', note: 'Cash' });
    expect([world.dues(), world.dues(GAS)]).toEqual([
      [0, 2, 40],
      [0, 30],
    ]);
    await world.run(editPayment, { paymentId, sum: toFixed('45') });
    expect([world.owed(), world.owed(GAS)]).toEqual([40, -5]);
    expect(world.shown()).toEqual([['2026-01-06', '45.00', 1]]);
    expect(noteOf(world.payments()[0])).toBe('Cash');
  });

  it('takes money ahead of any reading, pays only the rest of one, and gives a refund', async () => {
    const world = payingWorld([0]);
    await payAhead(world, '30');
    expect(world.owed()).toBe(-30);
    await read(world, 100, { payment: { paidOn: '2026-01-05', sum: null } });
    expect(world.shown()[0]).toEqual(['2026-01-05', '70.00']);
    await payAhead(world, '20', true);
    expect(world.asked).toMatchObject([{ kind: 'refund-beyond-credit', credit: 0n }]);
    expect(world.owed()).toBe(20);
    await world.run(editPayment, { paymentId: world.payments()[2].id, sum: toFixed('5') }, agree);
    expect(world.owed()).toBe(5);
  });

  it.each([
    [0, ['zero-payment']],
    [4, ['unusual-payment']],
    [4.01, []],
    [399, []],
    [4000, ['unusual-payment']],
  ])('%s on 40 asks %j', async (sum, asked) => {
    const world = payingWorld([0, 40]);
    await world.pay(water(40), sum);
    expect(kinds(world)).toEqual(asked);
    expect(world.payments()).toHaveLength(1);
  });

  it("takes the reading's photos as receipts, but neither the dial nor an earlier part's", async () => {
    const world = payingWorld([0, 100]);
    world.save([photo(1, onReading(100)), photo(2, { ...onReading(100), isDial: true })]);
    await world.pay(water(100), 60, '2026-01-05');
    await world.pay(water(100), 40, '2026-01-20');
    expect(world.shown()).toEqual([
      ['2026-01-05', '60.00', 1],
      ['2026-01-20', '40.00'],
    ]);
    await world.run(deletePayment, { paymentId: world.payments()[0].id }, agree);
    expect(world.view.attachments).toHaveLength(2);
  });

  it('gives a reading that is paid before it has a price that price', async () => {
    const world = payingWorld([0]);
    world.save([{ table: 'tariff', id: WATER_TARIFF, deleted: true }]);
    await read(world, 10, { payment: { paidOn: '2026-01-05', sum: null } });
    world.save([{ table: 'tariff', id: WATER_TARIFF, deleted: false }]);
    expect([world.shown(), world.owed()]).toEqual([[['2026-01-05', '10.00']], 0]);
  });
});

describe('two phones', () => {
  async function payOnBoth(first, second) {
    const [a, b] = [payingWorld([0, 100]), payingWorld([0, 100])];
    await a.pay(water(100), ...first);
    // Moves the other phone's random ids on.
    for (let count = 0; count < 50; count++) b.context();
    a.save((await b.pay(water(100), ...second)).plan.edits);
    return a;
  }

  it('that mark one bill make one payment, with both receipts', async () => {
    const world = await payOnBoth([null, '2026-01-05', 1], [100, '2026-01-05', 2]);
    expect(world.shown()).toEqual([['2026-01-05', '100.00', 1, 2]]);
  });

  it('that each pay half on one day make two', async () => {
    const world = await payOnBoth([50], [50]);
    expect([world.owed(), world.payments().map(possibleDoubleOf)]).toEqual([0, [undefined, undefined]]);
  });

  it('that settle one bill on different days are told so, until they say that both were paid', async () => {
    const world = await payOnBoth([null, '2026-01-05'], [null, '2026-01-06']);
    expect(world.payments().map((payment) => possibleDoubleOf(payment).day)).toEqual(['2026-01-06', '2026-01-05']);
    await world.run(keepBothPayments, { paymentId: world.payments()[0].id });
    expect(world.payments().map(possibleDoubleOf)).toEqual([undefined, undefined]);
  });

  it('never reuse the id of a deleted payment', async () => {
    const world = payingWorld([0, 100]);
    await world.pay(water(100), null);
    const [{ id }] = world.payments();
    await world.run(deletePayment, { paymentId: id }, agree);
    await world.pay(water(100), null);
    expect(world.payments().map((payment) => payment.id === id)).toEqual([false]);
  });
});

describe('changing readings', () => {
  it.each([0, 10, 30])('leaves a shared payment whole when the reading of %i is deleted', async (value) => {
    const world = payingWorld([0, 10, 30], [0, 7]);
    await world.pay([water(10), water(30), gas(7)], null, '2026-01-05', 1);
    await remove(world, value);
    expect(world.asked.at(-1)).toMatchObject({ keptPayments: value ? 1 : 0 });
    expect(world.asked.at(-1).going).toEqual({ reading: 1 });
    expect(world.shown()).toEqual([['2026-01-05', '37.00', 1]]);
  });

  it.each(['200', null])('makes nothing due when one is back-dated under a payment of %s', async (paidAmount) => {
    const world = payingWorld([100, 300]);
    world.save([fromFormatOne(300, { paidAmount })]);
    await read(world, 200);
    expect([world.dues(), world.owed()]).toEqual([[0, 0, 0], 0]);
  });

  it('keeps a payment that still waits for its price when its reading becomes the baseline', async () => {
    const world = payingWorld([0, 10]);
    world.save([{ table: 'tariff', id: WATER_TARIFF, deleted: true }]);
    await world.pay(water(10), null, '2026-01-05', 1);
    await remove(world, 0);
    expect(world.shown()).toEqual([['2026-01-05', '0.00', 1]]);
  });

  it('invents no payment when a settled baseline gets an amount', async () => {
    const world = payingWorld([100]);
    world.save([fromFormatOne(100)]);
    await read(world, 40);
    expect([world.shown(), world.owed()]).toEqual([[], 60]);
  });

  it.each([
    [true, 1],
    [false, 2],
  ])('says which photos go with a reading that format 1 left with paid: %s', async (paid, going) => {
    const world = payingWorld([0, 10]);
    world.save([fromFormatOne(10, { paid }), photo(1, onReading(10)), photo(2, { ...onReading(10), isDial: true })]);
    await remove(world, 10);
    expect(world.asked.at(-1).going.attachment).toBe(going);
    expect(world.view.attachments).toHaveLength(2 - going);
    expect(world.shown()).toEqual(paid ? [[dayOf(10), '10.00', 1]] : []);
  });
});

it("deleting a meter takes its shares, says so, and leaves the other meter's with the receipt", async () => {
  const world = payingWorld([0, 10, 30], [0, 7]);
  await world.pay([water(10), water(30), gas(7)], null, '2026-01-05', 1);
  await world.run(deleteMeter, GAS, agree);
  expect(world.shown()).toEqual([['2026-01-05', '30.00', 1]]);
  await world.run(deleteMeter, WATER, agree);
  expect(world.asked[0].going).toMatchObject({ payment: 1, attachment: 1 });
});
