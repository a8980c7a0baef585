import { describe, expect, it } from 'vitest';
import { previewFile } from '../../test/run-import';
import { idOf, makeWorld } from '../../test/world';
import { undoImport, writeReadingsCsv } from '../csv';
import { balanceOf } from '../payments';
import { insert } from '../rows';
import { toMoney } from '../values';
import { importFile } from '.';

const [HOME, GAS] = [idOf(1), idOf(2)];
const AGREED = { effects: 'save', 'import-payments': 'unpaid', deletion: 'delete' };

function gasAtOne(readings, ...more) {
  return makeWorld([
    insert('household', HOME, { name: 'Home' }),
    insert('meter', GAS, {
      householdId: HOME,
      name: 'Gas',
      utility: 'gas',
      unit: 'm³',
      zoneCount: 1,
      digitCapacity: 5,
    }),
    insert('tariff', idOf(3), { meterId: GAS, validFrom: '2020-01-01', zoneRates: ['1'] }),
    ...readings.map(([takenOn, value, fields], index) =>
      insert('reading', idOf(10 + index), { meterId: GAS, takenOn, values: [String(value)], ...fields }),
    ),
    ...more,
  ]);
}

async function bringIn(world, text, choices = {}, home: unknown = HOME) {
  const { meters } = await previewFile({ bytes: Buffer.from(text) }, world);
  return world.run(importFile, { home, meters }, { ...AGREED, ...choices });
}

const due = (world) => toMoney(balanceOf(world.ledger(GAS)).due);
const values = (world) => world.ledger(GAS).entries.map(({ reading }) => reading.values[0]);

describe('payments', () => {
  const STORED = [
    ['2024-01-15', 0],
    ['2024-02-15', 100],
  ];
  const FILE = 'Date,Gas,Paid\n2024-03-15,160,60\n2024-04-15,230,cash\n2024-05-15,300,';

  it('asks with every result, and saves nothing until it is answered', async () => {
    const world = gasAtOne(STORED);
    const { question } = await bringIn(world, FILE, { 'import-payments': undefined });
    expect(
      question.choices.map((choice) => [
        choice,
        question.results[choice].payments,
        toMoney(question.results[choice].due),
      ]),
    ).toEqual([
      ['unpaid', 0, '300.00'],
      ['file', 1, '240.00'],
      ['settled', 3, '100.00'],
    ]);
    expect(values(world)).toHaveLength(2);
  });

  it.each([
    ['unpaid', '300.00'],
    ['file', '240.00'],
    ['settled', '100.00'],
  ])('leaves what it said under "%s"', async (choice, expected) => {
    const world = gasAtOne(STORED);
    await bringIn(world, FILE, { 'import-payments': choice });
    expect(due(world)).toBe(expected);
  });

  it.each([
    ['200', 'settled'],
    ['200', 'unpaid'],
    [null, 'settled'],
    [null, 'unpaid'],
  ])('leaves neither a due nor a credit inside use that was paid with %s, under "%s"', async (paidAmount, choice) => {
    const payment = insert('payment', idOf(50), {
      meterId: GAS,
      readingId: idOf(11),
      paid: true,
      paidOn: '2024-03-02',
      paidAmount,
    });
    const world = gasAtOne(
      [
        ['2024-01-01', 100],
        ['2024-03-01', 300],
      ],
      payment,
    );
    await bringIn(world, 'Date,Gas\n2024-02-01,200', { 'import-payments': choice });
    expect(world.amounts(GAS)).toEqual(['0.00', '100.00', '100.00']);
    expect(balanceOf(world.ledger(GAS))).toMatchObject({ due: 0n, credit: 0n });
    expect(world.ledger(GAS).payments).toHaveLength(1);
  });

  it('makes no credit of what was paid beside the first reading', async () => {
    const world = gasAtOne([]);
    await bringIn(world, 'Date,Gas,Paid\n2024-01-15,100,55\n2024-02-15,160,50', { 'import-payments': 'file' });
    expect(due(world)).toBe('10.00');
  });
});

describe('stored readings', () => {
  it('says how far their amounts move', async () => {
    const world = gasAtOne([
      ['2024-01-01', 100],
      ['2024-03-01', 300],
    ]);
    await bringIn(world, 'Date,Gas\n2024-02-01,250');
    expect(world.asked[0].effects).toMatchObject({ moved: 1, before: 200_000_000n, after: 50_000_000n });
  });

  it('never makes a rollover bill more', async () => {
    const world = gasAtOne([
      ['2024-01-01', 99_990],
      ['2024-03-01', 20, { rollover: true, rolloverDigits: 5 }],
    ]);
    await bringIn(world, 'Date,Gas\n2024-02-01,25');
    expect(world.amounts(GAS)).toEqual(['0.00', null, '30.00']);
  });

  it('bills a replacement once where the file has it too', async () => {
    const world = gasAtOne([
      ['2024-01-01', 4500],
      ['2024-03-01', 50, { replacement: { oldFinal: ['4560'], newStart: ['2'] } }],
    ]);
    await bringIn(world, 'Date,Gas\n2024-01-01,4500\n2024-02-01,4560\n2024-02-01,2\n2024-02-15,20');
    expect(world.amounts(GAS)).toEqual(['0.00', '60.00', '18.00', '30.00']);
  });

  it('adds use up to meet one of them', async () => {
    const world = gasAtOne([['2024-01-03', 500]]);
    await bringIn(world, 'Date,Gas used\n2024-01-01,5\n2024-01-02,3\n2024-01-03,4');
    expect(values(world)).toEqual(['492', '497', '500', '504']);
  });

  it('does not ask about a first reading that only loses its 0', async () => {
    const world = gasAtOne([['2019-03-01', 500]]);
    await bringIn(world, 'Date,Gas\n2019-02-01,480');
    expect(world.asked).toEqual([]);
  });
});

it.each([
  ['the old meter first', '4560\n2024-02-01,2', 50],
  ['the new meter first', '2\n2024-02-01,4560', 50],
  ['a new meter that starts higher', '4560\n2024-02-01,20002', 20_050],
])('takes two rows on one date as a replacement, with %s', async (_, rows, next) => {
  const world = gasAtOne([]);
  await bringIn(world, `Date,Gas reading\n2024-01-01,4500\n2024-02-01,${rows}\n2024-03-01,${next}`);
  expect(world.amounts(GAS)).toEqual(['0.00', '60.00', '48.00']);
});

describe('undoing later', () => {
  async function imported() {
    const world = makeWorld();
    const text = 'Date,Gas,Water\n2024-01-15,700,40\n2024-02-15,745,44';
    const { plan } = await bringIn(world, text, { 'import-payments': 'settled' }, { name: 'Home', currency: 'EUR' });
    const { meterIds, enteredAt, householdId } = plan;
    const last = { enteredAt, createdIds: [householdId, ...meterIds], reverts: [] };
    return { world, meterIds, undo: () => world.run(undoImport, { meterIds, last }, AGREED) };
  }
  const counts = ({ rows }) => ['household', 'meter', 'reading', 'payment'].map((table) => rows.allLive(table).length);

  it('takes back the home, the meters, the readings and the payments', async () => {
    const { world, undo } = await imported();
    expect(counts(world)).toEqual([1, 2, 4, 2]);
    await undo();
    expect(counts(world)).toEqual([0, 0, 0, 0]);
  });

  it('keeps what the user has added since, with its meter', async () => {
    const { world, meterIds, undo } = await imported();
    world.save([insert('reading', idOf(70), { meterId: meterIds[1], takenOn: '2024-03-15', values: ['49'] })]);
    await undo();
    expect(counts(world)).toEqual([1, 1, 1, 0]);
  });
});

it("brings back an exported tank's utility, which neither its name nor its unit tells", async () => {
  const tank = insert('meter', GAS, { name: 'Cellar', utility: 'heating', unit: 'L', counts: 'down' });
  const ledger = gasAtOne(
    [
      ['2024-01-15', 900],
      ['2024-02-15', 700],
    ],
    tank,
  ).ledger(GAS);
  const bytes = Buffer.from(writeReadingsCsv([ledger], { decimalMark: '.', currency: 'EUR' }));
  expect((await previewFile({ bytes }, makeWorld())).meters).toMatchObject([{ meter: tank.fields }]);
});

it("lists an exported service's rows as left out", async () => {
  const fields = { householdId: HOME, name: 'Refuse', utility: 'other', unit: 'bins', zoneCount: 1, digitCapacity: 6 };
  const { view } = gasAtOne(
    [['2024-01-15', 900]],
    insert('meter', idOf(5), { ...fields, source: 'none', firstBillOn: '2026-12-01' }),
  );
  const bytes = Buffer.from(writeReadingsCsv([...view.ledgers.values()], { decimalMark: '.', currency: 'EUR' }));
  expect((await previewFile({ bytes }, makeWorld())).skipped).toMatchObject([{ cause: 'worked-out', line: 3 }]);
});
