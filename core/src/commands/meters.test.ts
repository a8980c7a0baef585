import { describe, expect, test } from 'vitest';
import { idOf, makeWorld } from '../../test/world';
import { insert } from '../rows';
import { DEFAULT_TERMS } from '../schemas';
import { toFixed } from '../values';
import { changeHousehold, createHousehold, currencyOf, deleteHousehold, setDefaultCurrency } from './households';
import { changeMeter, createMeter, deleteMeter } from './meters';
import { deleteTariff, saveTariff, splitTariff } from './tariffs';

const [HOME, METER, NEW, COTTAGE] = [1, 2, 3, 4].map(idOf);
const FIELDS = {
  householdId: HOME,
  name: 'Power',
  utility: 'electricity',
  unit: 'kWh',
  zoneCount: 1,
  digitCapacity: 6,
};
const SAVE = { effects: 'save' };

const plain = (validFrom, ...zoneRates) => ({ ...DEFAULT_TERMS, validFrom, zoneRates });
const itemised = (...lines) => ({
  ...plain('2025-05-01'),
  cycle: { months: 1, billedOn: '2025-04-30' },
  lines: lines.map((line) => ({ name: '', ...line })),
});

async function emptyHome(currency = 'GBP') {
  const world = makeWorld();
  await world.run(createHousehold, { id: HOME, name: 'Flat', currency });
  return world;
}

/** 100 kWh a month at 0.25, read on the 15th from January to April. */
async function readHome(fields = {}) {
  const world = await emptyHome();
  await world.run(createMeter, { id: METER, fields: { ...FIELDS, ...fields }, tariff: plain('2025-01-01', '0.25') });
  world.save(
    [1, 2, 3, 4].map((month) =>
      insert('reading', idOf(10 + month), { meterId: METER, takenOn: `2025-0${month}-15`, values: [`10${month}00`] }),
    ),
  );
  const change = (changed, feeFrom, choices = SAVE) =>
    world.run(changeMeter, { seen: world.ledger(METER).meter, fields: changed, feeFrom }, choices);
  const save = (terms, choices) => world.run(saveTariff, { meterId: METER, id: NEW, terms }, choices);
  return { world, change, save };
}

test('the first home sets the default currency, and a home with its own keeps it', async () => {
  const world = await emptyHome();
  const currencies = () => [HOME, COTTAGE].map((id) => currencyOf(world.view, id));
  await world.run(createHousehold, { id: COTTAGE, name: 'Cottage', currency: 'EUR' });
  expect(currencies()).toEqual(['GBP', 'EUR']);
  await world.run(setDefaultCurrency, 'CHF');
  expect(currencies()).toEqual(['CHF', 'EUR']);
  await world.run(changeHousehold, { seen: world.view.households[1], name: 'Cottage', currency: 'CHF' });
  await world.run(setDefaultCurrency, 'JPY');
  expect(currencies()).toEqual(['JPY', 'JPY']);
});

test('deleting a home says what goes, and nothing more can be saved into it', async () => {
  const { world, save } = await readHome();
  await world.run(deleteMeter, METER);
  expect(world.ledger(METER)).toBeDefined();
  await world.run(deleteHousehold, HOME, { deletion: 'delete' });
  expect(world.asked[0].going).toEqual({ household: 1, meter: 1, tariff: 1, reading: 4 });
  expect((await save(plain('2025-03-01', '0.3'))).refusal).toEqual({ kind: 'meter-gone' });
});

describe('a price', () => {
  async function firstTariff(currency, tariff, choice, meter = {}) {
    const world = await emptyHome(currency);
    const fields = { ...FIELDS, ...meter, zoneCount: tariff.zoneRates.length || 1 };
    await world.run(createMeter, { id: METER, fields, tariff }, { 'price-slip': choice });
    return { asked: world.asked, rates: world.ledger(METER)?.tariffs[0].zoneRates };
  }

  test('in pence is asked about, and either answer is saved', async () => {
    const pence = plain('2025-01-01', '25.73', '4.5');
    const { asked, rates } = await firstTariff('GBP', pence, 'in-cents');
    expect(asked).toMatchObject([{ kind: 'price-slip', zone: 0, typicalMonth: toFixed('3627.6') }]);
    expect(rates).toEqual(['0.2573', '0.045']);
    expect((await firstTariff('GBP', pence, 'as-typed')).rates).toEqual(['25.73', '4.5']);
  });

  test('that is usual for its currency is not', async () => {
    expect((await firstTariff('JPY', plain('2025-01-01', '25.73'))).asked).toEqual([]);
    expect((await firstTariff('GBP', plain('2025-01-01', '0.2573', '0'))).asked).toEqual([]);
  });

  test.each([
    ['CZK', 'electricity', 'kWh', '6.5', '650'],
    ['CZK', 'electricity', 'MWh', '6500', '6.5'],
    ['CZK', 'heating', 'GJ', '900', '90000'],
    ['UAH', 'electricity', 'кВт·год', '4.32', '432'],
    ['UAH', 'gas', 'м³', '7.96', '796'],
    ['RUB', 'electricity', 'кВт·ч', '3.5', '350'],
    ['RUB', 'heating', 'Гкал', '2900', '290000'],
    ['INR', 'electricity', 'kWh', '4.5', '450'],
    ['HUF', 'gas', 'MJ', '2.87', '287'],
    ['JPY', 'electricity', 'kWh', '31', '0.31'],
    ['USD', 'gas', 'therms', '1.45', '145'],
    ['USD', 'cold-water', 'gal', '0.006', '6'],
    ['USD', 'cold-water', 'CCF', '4.5', '450'],
    ['GBP', 'heating', 'litres', '0.68', '68'],
    ['EUR', 'heating', 'kg', '0.35', '35'],
    ['EUR', 'other', 'kWh', '0.2573', '25.73'],
  ])('in %s for %s per %s passes at %s and is asked about at %s', async (currency, utility, unit, usual, slip) => {
    const askedAt = async (rate) =>
      (await firstTariff(currency, plain('2025-01-01', rate), 'as-typed', { utility, unit })).asked;
    expect(await askedAt(usual)).toEqual([]);
    expect(await askedAt(slip)).toMatchObject([{ kind: 'price-slip' }]);
  });

  test('per MWh is not taken for one in cents', async () => {
    expect((await firstTariff('CZK', plain('2025-01-01', '6500'))).asked).toMatchObject([{ choices: ['as-typed'] }]);
  });

  test('of oil is shown for a month’s litres', async () => {
    const { asked } = await firstTariff('GBP', plain('2025-01-01', '68'), 'in-cents', {
      utility: 'heating',
      unit: 'L',
    });
    expect(asked).toMatchObject([{ typicalMonth: toFixed(String(90 * 68)), ratesIfCents: ['0.68'] }]);
  });

  test('per day in pence is asked about too', async () => {
    const tariff = itemised({ kind: 'unit', price: '0.25' }, { kind: 'fixed', per: 'day', price: '53.8' });
    expect((await firstTariff('GBP', tariff)).asked).toMatchObject([{ zone: null, price: toFixed('1614') }]);
  });

  test.each([
    ['2.5', true],
    ['0.025', true],
    ['2.49', false],
  ])('of %s after 0.25 is asked about: %s', async (rate, isAsked) => {
    const { save } = await readHome();
    expect((await save(plain('2025-05-01', rate))).question?.kind === 'price-slip').toBe(isAsked);
  });
});

describe('a tariff', () => {
  test('says how far it moves amounts when it is added, split and deleted', async () => {
    const { world, save } = await readHome();
    const moved = (count, before, after) => [
      { effects: { moved: count, before: toFixed(before), after: toFixed(after) } },
    ];
    await save(plain('2025-03-02', '0.35'), SAVE);
    expect(world.asked).toMatchObject(moved(2, '50', '70'));
    await world.run(splitTariff, { tariff: world.ledger(METER).tariffs[1], shownId: '' }, SAVE);
    expect(world.asked).toMatchObject(moved(1, '35', '30'));
    await world.run(deleteTariff, NEW, { deletion: 'delete' });
    expect(world.asked).toMatchObject(moved(2, '65', '50'));
  });

  test('that cannot be priced is refused with its cause', async () => {
    const { save } = await readHome();
    const { refusal } = await save(itemised({ kind: 'unit', price: '0.25', zones: [2] }));
    expect(refusal).toEqual({ kind: 'unpriceable', cause: 'unknown-zone', line: 0 });
  });

  test('counts over one of the same date from a device whose clock is ahead', async () => {
    const { world, save } = await readHome();
    world.save([
      { table: 'tariff', id: world.ledger(METER).tariffs[0].id, fields: { enteredAt: '2030-01-01T00:00:00.000Z' } },
    ]);
    await save(plain('2025-01-01', '0.3'), SAVE);
    expect(world.amounts(METER).at(-1)).toBe('30.00');
  });
});

describe('a meter', () => {
  test('takes a new fee from a day, which can be corrected later', async () => {
    const { world, change } = await readHome({ fixedFee: '10' });
    await change({ fixedFee: '12' }, '2025-04-01');
    expect(world.amounts(METER)).toEqual(['0.00', '35.00', '35.00', '37.00']);
    await change({ fixedFee: '12.0', pastFees: [{ before: '2025-03-01', fee: '10' }] }, '2026-12-31');
    expect(world.asked).toMatchObject([{ effects: { moved: 1, before: toFixed('35'), after: toFixed('37') } }]);
    expect(world.amounts(METER)).toEqual(['0.00', '35.00', '37.00', '37.00']);
  });

  test('says what a new unit does to its prices', async () => {
    const { change } = await readHome();
    expect((await change({ unit: 'MWh' })).question).toMatchObject({
      kind: 'unit-change',
      from: 'kWh',
      to: 'MWh',
      price: '0.25',
    });
  });

  test.each([
    ['zones-locked', { zoneCount: 2 }],
    ['too-few-digits', { digitCapacity: 4 }],
    ['fee-order', { pastFees: ['2025-03-01', '2025-02-01'].map((before) => ({ before, fee: '1' })) }],
  ])('refuses with %s', async (kind, fields) => {
    const { change } = await readHome();
    expect((await change(fields)).refusal.kind).toBe(kind);
  });
});
