import fc from 'fast-check';
import { expect, it } from 'vitest';
import { agree, dayOf, gas, payingWorld, photo, WATER, water } from '../../test/paying-world';
import { idOf } from '../../test/world';
import {
  balanceOf,
  deleteReading,
  deleteTariff,
  hasFigure,
  insert,
  payMeter,
  saveReading,
  saveTariff,
  sharesOf,
  sum,
  TABLES,
  toFixed,
  totalAmount,
} from '..';

const value = fc.integer({ min: 0, max: 60 });
const history = fc.uniqueArray(
  fc.tuple(value, fc.constantFrom('due', 'full', 'part', 'shared', 'settled', 'unmarked', 'ahead', 'refund')),
  { selector: ([one]) => one, minLength: 2, maxLength: 8 },
);

async function worldOf(readings) {
  const values = readings.map(([one]) => one);
  const world = payingWorld(values, values);
  for (const [one, how] of readings) {
    const readingId = water(one);
    world.save([photo(100 + one, { ownerType: 'reading', ownerId: readingId })]);
    if (how === 'full' || how === 'part') await world.pay(readingId, how === 'full' ? null : 3, dayOf(one), one);
    if (how === 'shared') await world.pay([readingId, gas(one)], null, dayOf(one), one);
    if (how === 'settled' || how === 'unmarked') {
      world.save([insert('payment', readingId, { meterId: WATER, readingId, paid: how === 'settled' })]);
    }
    if (how === 'ahead' || how === 'refund') {
      await world.run(
        payMeter,
        { meterId: WATER, paidOn: dayOf(one), sum: toFixed('9'), isRefund: how === 'refund' },
        agree,
      );
    }
  }
  return world;
}

const pickFrom = (items, pick) => items[pick % items.length];
const shownWhere = (world, ids) =>
  world
    .shown()
    .filter((_, index) => !ids || world.payments()[index].parts.some(({ row }) => ids.includes(row.id)))
    .map(String)
    .sort();

it('no command on a reading changes the sum, day or receipts that any payment shows', async () => {
  const command = fc.tuple(fc.constantFrom('add', 'move', 'correct', 'delete'), fc.nat(), value);
  await fc.assert(
    fc.asyncProperty(history, fc.array(command, { minLength: 1, maxLength: 6 }), async (readings, commands) => {
      const world = await worldOf(readings);
      const before = shownWhere(world);
      for (const [index, [kind, pick, one]] of commands.entries()) {
        const reading = pickFrom(world.ledger(WATER).entries, pick)?.reading;
        const key = { meterId: WATER, readingId: kind === 'add' || !reading ? idOf(40_000 + index) : reading.id };
        const takenOn = kind === 'correct' && reading ? reading.takenOn : dayOf(one);
        if (kind === 'delete') await world.run(deleteReading, key, agree);
        else await world.run(saveReading, { ...key, takenOn, values: [`${one}`] }, agree);
        expect(shownWhere(world)).toEqual(before);
        expect(sharesOf(world.ledger(WATER)).every(hasFigure)).toBe(true);
      }
    }),
    { numRuns: 200 },
  );
});

it('no command on a tariff changes a payment that has a sum', async () => {
  const command = fc.tuple(fc.constantFrom('add', 'change', 'delete'), fc.nat(), value);
  await fc.assert(
    fc.asyncProperty(history, fc.array(command, { minLength: 1, maxLength: 4 }), async (readings, commands) => {
      const world = await worldOf(readings);
      const ids = world.rows.allLive('payment').flatMap(({ id, paidAmount }) => (paidAmount ? id : []));
      const before = shownWhere(world, ids);
      for (const [kind, pick, one] of commands) {
        const tariff = kind === 'add' ? undefined : pickFrom(world.ledger(WATER).tariffs, pick);
        const terms = { ...TABLES.tariff.defaults, validFrom: dayOf(pick % 60), zoneRates: [`${one}`] };
        const id = tariff?.id ?? idOf(40_000 + one);
        if (kind === 'delete') await world.run(deleteTariff, id, agree);
        else await world.run(saveTariff, { meterId: WATER, id, terms }, agree);
        expect(shownWhere(world, ids)).toEqual(before);
      }
    }),
  );
});

it('due less credit is amounts less payments, and never both', async () => {
  await fc.assert(
    fc.asyncProperty(history, async (readings) => {
      const ledger = (await worldOf(readings)).ledger(WATER);
      const { standings, due, credit } = balanceOf(ledger);
      expect(due - credit).toBe(totalAmount(ledger.entries) - sum(sharesOf(ledger).map(({ paid }) => paid)));
      expect(due === 0n || credit === 0n).toBe(true);
      expect(standings.every((standing) => standing.due >= 0n)).toBe(true);
    }),
  );
});

it('paying all dues together leaves no reading due and adds no credit', async () => {
  await fc.assert(
    fc.asyncProperty(history, async (readings) => {
      const world = await worldOf(readings);
      const { dues, credit } = balanceOf(world.ledger(WATER));
      await world.pay(
        dues.map(({ entry }) => entry.reading.id),
        null,
      );
      expect(balanceOf(world.ledger(WATER))).toMatchObject({ dues: [], credit });
    }),
  );
});
