import fc from 'fast-check';
import { expect, it } from 'vitest';
import { previewFile } from '../../../test/run-import';
import { idOf, makeWorld } from '../../../test/world';
import { insert } from '../../rows';
import { addDays } from '../../values';

/** A file with a row every 30 days or so, and these columns. */
function fileOf(columns) {
  const entries = Array.isArray(columns) ? columns : Object.entries(columns);
  const rows = entries[0][1].map((_, row) => [
    addDays('2022-01-15', row * 30 + (row % 3)),
    ...entries.map(([, cells]) => cells[row]),
  ]);
  return [['Date', ...entries.map(([heading]) => heading)], ...rows].map((cells) => cells.join(';')).join('\n');
}

async function propose(text, meters = [], opened?) {
  const usual = {
    householdId: idOf(99),
    name: 'Meter',
    utility: 'electricity',
    unit: 'kWh',
    zoneCount: 1,
    digitCapacity: 6,
  };
  const world = makeWorld([
    insert('household', idOf(99), { name: 'Home' }),
    ...meters.map((meter, index) => insert('meter', idOf(index), { ...usual, ...meter })),
  ]);
  return (await previewFile({ bytes: Buffer.from(text) }, world, opened && idOf(0))).meters;
}

const headings = (meters) => meters.map(({ choice }) => choice.zones.map(({ heading }) => heading).join(' + '));

const COUNTER = [7001, 7045, 7095, 7156, 7230];
const OTHER = [310, 318, 321, 333, 337];

it.each([
  ['money in an unknown word', 'Maksa', [20, 52.8, 60, 73.2, 88.8]],
  ['money that adds up', 'Kosten gesamt', [40, 95, 160, 240, 330]],
  ['sums with a currency', 'Gas', ['41 zł', '52 zł', '66 zł', '73 zł', '90 zł']],
  ['a difference in an unknown word', 'Starpība', ['', 44, 50, 61, 74]],
  ['the previous reading', 'Before', [6950, 7001, 7045, 7095, 7156]],
  ['use since the start', 'So far', [0, 44, 94, 155, 229]],
  ['the same in another unit', 'kWh', COUNTER.map((value) => (value * 10.55).toFixed(2))],
  ['a temperature in spring', 'Außentemperatur', [1, 4, 9, 13, 18]],
  ['a temperature by its sign', 'T (°C)', [1, 4, 9, 13, 18]],
  ['a price', 'Tariff', [0.25, 0.25, 0.28, 0.28, 0.31]],
  ['numbered rows', '', [11, 12, 13, 14, 15]],
  ['days since the start', 'Elapsed', [0, 31, 62, 90, 121]],
  ['an average', 'm3/day', [1.1, 1.4, 1.6, 2.1, 2.3]],
])('takes the counter, and not %s', async (_, heading, cells) => {
  expect(
    headings(
      await propose(
        fileOf([
          ['Skaitītājs', COUNTER],
          [heading, cells],
        ]),
      ),
    ),
  ).toEqual(['Skaitītājs']);
});

it.each([
  ['a slip of the pen', [7001, 7045, 7950, 7156, 7230, 7301]],
  ['a rollover', [99_900, 99_950, 20, 75]],
  ['a misleading heading', COUNTER, 'Consumption'],
  ['solar panels that turn it back', [9000, 9100, 9180, 9250, 9300, 9280, 9230, 9170, 9150, 9210, 9300, 9420], 'Power'],
])('knows a counter with %s', async (_, cells, heading?) => {
  const [meter] = await propose(fileOf([[typeof heading === 'string' ? heading : 'X', cells]]));
  expect(meter.file.readings.map(({ values }) => Number(values[0]))).toEqual(cells);
});

it.each([
  ['Zählerstand Warmwasser', 'Warmwasser', 'hot-water', 'm³'],
  ['Index gaz', 'Gaz', 'gas', 'm³'],
  ['ХВС кухня', 'ХВС кухня', 'cold-water', 'm³'],
  ['Gas (therms)', 'Gas', 'gas', 'therms'],
  ['Fernwärme [MWh]', 'Fernwärme', 'heating', 'MWh'],
  ['Wärmepumpe', 'Wärmepumpe', 'electricity', 'kWh'],
  ['reading_kwh', 'Electricity', 'electricity', 'kWh'],
  ['Reading', 'Meter', 'other', 'units'],
])('makes a meter of %s', async (heading, name, utility, unit) => {
  expect((await propose(fileOf({ [heading]: COUNTER })))[0].meter).toMatchObject({ name, utility, unit });
});

it('joins zones and feed-in into one meter, without their total', async () => {
  const total = COUNTER.map((value, row) => value + OTHER[row]);
  const fed = { 'Einspeisung HT': [5, 9, 30, 70, 140], 'Einspeisung NT': [1, 2, 9, 15, 40] };
  const meters = await propose(fileOf({ 'Strom HT': COUNTER, 'Strom NT': OTHER, Beide: total, ...fed }));
  expect(meters.map(({ meter }) => meter)).toMatchObject([
    { name: 'Electricity', zoneNames: ['Strom HT', 'Strom NT', ...Object.keys(fed)], exportZones: [2, 3] },
  ]);
});

it.each([
  ['what the panels make', 'Solar yield', OTHER],
  ['feed-in with a dash for a month', 'Feed-in', ['-', ...OTHER.slice(1)]],
  ['feed-in that began later', 'Feed-in', ['', ...OTHER.slice(1)]],
])('counts %s as no use of electricity, and loses no reading', async (_, name, cells) => {
  const meters = await propose(fileOf({ Power: COUNTER, [name]: cells }));
  expect(meters.map(({ meter }) => meter)).toMatchObject([
    { name: 'Power', utility: 'electricity', exportZones: [] },
    { name, utility: 'other', unit: 'kWh' },
  ]);
  expect(meters[0].plan.readings).toHaveLength(COUNTER.length);
});

it('keeps the readings from before the panels, when feed-in stood at 0', async () => {
  const [{ meter, plan }] = await propose(fileOf({ Power: COUNTER, 'Feed-in': [0, 0, 30, 70, 140] }));
  expect([meter.exportZones, plan.readings.length]).toEqual([[1], COUNTER.length]);
});

const TWO_ZONES = { zoneCount: 2, zoneNames: ['Day', 'Night'] };

it.each([
  ['its utility', { Gas: COUNTER, Wasser: OTHER }, { utility: 'cold-water', unit: 'm³' }, ['Wasser']],
  ['its name', { House: COUNTER, 'Garage (kWh)': OTHER }, { name: 'Garage' }, ['Garage (kWh)']],
  ['its serial', { 'Meter 77001': COUNTER, 'Meter 77002': OTHER }, { name: 'Attic', serial: '77002' }, ['Meter 77002']],
  ['the names of its zones', { night_kwh: COUNTER, day_kwh: OTHER }, TWO_ZONES, ['day_kwh + night_kwh']],
  ['the order of its zones', { T1: COUNTER, T2: OTHER }, TWO_ZONES, ['T1 + T2']],
  ['being opened from it', { A: COUNTER, B: OTHER }, TWO_ZONES, ['A + B'], true],
  ['its feed-in zone', { Export: OTHER, Power: COUNTER }, { zoneCount: 2, exportZones: [1] }, ['Power + Export']],
  ['its use alone', { Power: COUNTER, Export: OTHER }, {}, ['Power']],
  ['no night zone for feed-in', { Power: COUNTER, Export: OTHER }, { ...TWO_ZONES, name: 'Electricity' }, []],
  ['no other utility', { Gas: COUNTER }, {}, [], true],
  ['no other unit', { 'Electricity (MWh)': COUNTER }, { name: 'Electricity' }, [], true],
  ['no guess between two', { 'Power house': COUNTER, 'Power shed': OTHER }, {}, []],
])('matches a stored meter by %s', async (_, columns, meter, expected, opened?) => {
  const meters = await propose(fileOf(columns), [meter], opened === true);
  expect(headings(meters.filter(({ choice }) => choice.meterId))).toEqual(expected);
});

it('dates readings by the day on which they were read', async () => {
  const [meter] = await propose(
    'Paid on,From,To,Gas\n2024-02-20,2024-01-15,2024-02-15,10\n2024-03-22,2024-02-15,2024-03-15,25',
  );
  expect(meter.file.readings.map(({ takenOn }) => takenOn)).toEqual(['2024-02-15', '2024-03-15']);
});

it('finds the counters among their use, cost and the weather, whatever the columns are called', async () => {
  const counter = fc.record({
    start: fc.integer({ min: 0, max: 90_000 }),
    use: fc.uniqueArray(fc.integer({ min: 40, max: 900 }), { minLength: 14, maxLength: 14 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(counter, { minLength: 1, maxLength: 3 }), async (counters) => {
      const columns = counters.flatMap(({ start, use }, index) => [
        [`q${'xyz'[index]}`, use.map((_, row) => use.slice(0, row + 1).reduce((a, b) => a + b, start))],
        [`r${'xyz'[index]}`, use],
        [`s${'xyz'[index]}`, use.map((used) => (used * 0.31 + 9).toFixed(2))],
      ]);
      const weather = ['u', [-1, 2, 6, 11, 15, 19, 21, 20, 15, 10, 5, 1, 0, 3]];
      expect(headings(await propose(fileOf([weather, ...columns])))).toEqual(
        counters.map((_, index) => `q${'xyz'[index]}`),
      );
    }),
    { numRuns: 60 },
  );
});
