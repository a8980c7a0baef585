import fc from 'fast-check';
import { expect, it } from 'vitest';
import bills from '../../test/bill-cases.json';
import { ledgerOf } from '../../test/run-case';
import { previewFile } from '../../test/run-import';
import { makeWorld } from '../../test/world';
import { importFile } from '../import';
import { balanceOf } from '../payments';
import { addDays, toDecimal } from '../values';
import { planImport, readReadingsCsv, writeReadingsCsv } from '.';
import { isToBeRead, kindOf } from '../ledger';

const write = (ledgers, decimalMark = '.') => writeReadingsCsv(ledgers, { decimalMark, currency: 'EUR' });

/** Imports as the screen does, into a new home, with the file's payments. */
async function importAgain(text) {
  const world = makeWorld();
  const { meters } = await previewFile({ bytes: Buffer.from(text) }, world);
  await world.run(importFile, { home: { name: 'Home', currency: 'EUR' }, meters }, ({ kind, choices }) =>
    kind === 'import-payments' ? (choices.includes('file') ? 'file' : 'unpaid') : undefined,
  );
  return { ledgers: [...world.view.ledgers.values()], amounts: meters.map(({ amounts }) => amounts) };
}

const figuresOf = (ledger) =>
  balanceOf(ledger).standings.map(({ entry: { reading, status, consumption, amount }, paid, covered, due }) => {
    const { takenOn, values, rollover, rolloverDigits, replacement } = reading;
    return { takenOn, values, rollover, rolloverDigits, replacement, status, consumption, amount, paid, covered, due };
  });

const gas = ledgerOf({
  meter: { name: 'Gas', unit: 'm³', fixedFee: '5' },
  tariffs: [{ validFrom: '2024-01-01', zoneRates: ['0.5'] }],
  readings: [
    { takenOn: '2024-01-31', values: ['1000'] },
    { takenOn: '2024-02-29', values: ['1012.5'], paid: true, paidOn: '2024-03-02', paidAmount: '11' },
  ],
});

it('writes for a spreadsheet in the locale of the device', () => {
  const [header, , row] = write([gas]).split('\r\n');
  expect(header).toMatch(
    /^\ufeffDate,Meter,Reading,Consumption,Unit,Rate,Fee,Amount,Currency,Status,Paid,Paid on,Paid a/,
  );
  expect(row).toBe('2024-02-29,Gas,1012.5,12.5,m³,0.5,5.00,11.25,EUR,priced,yes,2024-03-02,11.00,,,,,');
  expect(write([gas], ',').split('\r\n')[2]).toBe(
    '2024-02-29;Gas;1012,5;12,5;m³;0,5;5,00;11,25;EUR;priced;yes;2024-03-02;11,00;;;;;',
  );
});

it('adds the lines of an itemised bill by their kind, and still imports', async () => {
  const power = ledgerOf(bills.find(({ name }) => name === 'gb-electricity-2021'));
  const [header, , row] = write([power]).split('\r\n');
  expect(header).toMatch(/,Unit charges,Fixed charges,Tax and discounts,Minimum charge,Rounding$/);
  expect(row).toMatch(/,kWh,,,,65\.18,.*,54\.61,7\.47,3\.10,0\.00,0\.00$/);
  const file = readReadingsCsv(write([power]), { dateColumn: 0, zoneColumns: [3, 4] });
  expect(planImport({ ...power, entries: [] }, file).entries[1].amount).toBe(power.entries[1].amount);
  expect((await importAgain(write([power]))).amounts).toEqual(['too-detailed']);
});

it("gives each meter of a household's export its own readings back", async () => {
  const power = ledgerOf({
    meter: { name: 'Power', zoneCount: 2, zoneNames: ['Day', 'Night'] },
    readings: [{ takenOn: '2024-01-31', values: ['7', '8'] }],
  });
  const { ledgers } = await importAgain(write([gas, power]));
  expect(ledgers.map(figuresOf)).toEqual([gas, power].map(figuresOf));
  expect(ledgers.map(({ meter }) => meter)).toMatchObject([
    { name: 'Gas', utility: 'gas', unit: 'm³', fixedFee: '5' },
    { name: 'Power', utility: 'electricity', zoneNames: ['Day', 'Night'] },
  ]);
});

it('brings no prices back that would give other amounts', async () => {
  const split = ledgerOf({
    tariffs: [
      { validFrom: '2024-01-01', zoneRates: ['1'] },
      { validFrom: '2024-02-10', zoneRates: ['2'], split: true },
    ],
    readings: [
      { takenOn: '2024-01-31', values: ['0'] },
      { takenOn: '2024-02-29', values: ['100'] },
    ],
  });
  expect(await importAgain(write([split]))).toMatchObject({ amounts: ['too-detailed'], ledgers: [{ tariffs: [] }] });
  expect((await importAgain(write([gas]).replaceAll('EUR', 'CZK'))).amounts).toEqual(['other-currency']);
});

it('tells apart meters that share a name', () => {
  const text = write([gas, { ...gas, meter: { ...gas.meter, id: 'second' } }]);
  expect(text).toContain('2024-01-31,Gas (1),');
  expect(text).toContain('2024-01-31,Gas (2),');
});

const awkwardText = fc
  .array(fc.constantFrom(...'=+-@\'",;\t\n #a1ü'), { minLength: 1, maxLength: 8 })
  .map((characters) => characters.join('').trim() || 'a');

it('lets no cell start a formula, whichever separator the spreadsheet expects', () => {
  fc.assert(
    fc.property(awkwardText, fc.constantFrom('.', ','), (text, mark) => {
      const ledger = ledgerOf({
        meter: { name: text, unit: text, zoneCount: 2, zoneNames: [text, text] },
        readings: [
          { takenOn: '2024-01-01', values: ['1', '1'], replacement: { oldFinal: [], newStart: [], oldSerial: text } },
        ],
      });
      expect(write([ledger], mark)).not.toMatch(/[,;\t\r\n]["\s]*[=+\-@]/);
    }),
    { numRuns: 500 },
  );
});

const decimal = fc
  .tuple(fc.oneof(fc.bigInt(0n, 999_999_999n), fc.bigInt(0n, 99_999_999_999n)), fc.constantFrom(1n, 1000n, 1_000_000n))
  .map(([value, step]) => toDecimal((value / step) * step));

const anyLedger = fc.integer({ min: 1, max: 4 }).chain((zoneCount) => {
  const zones = fc.array(decimal, { minLength: zoneCount, maxLength: zoneCount });
  const digits = fc.integer({ min: 5, max: 9 });
  const event = fc.oneof(
    fc.constant({}),
    fc.record({ rollover: fc.constant(true), rolloverDigits: digits }),
    fc.record({
      replacement: fc.record({
        oldFinal: zones,
        newStart: zones,
        oldSerial: fc.option(awkwardText),
        oldCapacity: fc.option(digits),
        reset: fc.constantFrom(undefined, true),
      }),
    }),
  );
  const payment = fc.option(fc.record({ paidOn: fc.constant('2025-03-04'), paidAmount: fc.option(decimal) }));
  const fees = fc.record({
    fixedFee: fc.constantFrom(null, '2.5'),
    pastFees: fc.constantFrom([], [{ before: '2024-03-20', fee: '4' }]),
    feeBasis: fc.constantFrom('month', 'reading'),
  });
  const rows = fc.array(fc.tuple(zones, event, payment), { minLength: 1, maxLength: 12 });
  return fc
    .tuple(awkwardText, digits, zones, zones, fees, rows)
    .map(([name, digitCapacity, zoneRates, laterRates, fee, readings]) =>
      ledgerOf({
        meter: { name, zoneCount, digitCapacity, ...fee },
        tariffs: [
          { validFrom: '2024-02-01', zoneRates },
          { validFrom: '2024-04-10', zoneRates: laterRates },
        ],
        readings: readings.map(([values, happened, paid], row) => ({
          takenOn: addDays('2024-01-01', row * 17),
          values,
          ...happened,
          ...(paid && { paid: true, ...paid }),
        })),
      }),
    );
});

it('imports its own export to the same amounts and dues, with rollovers, replacements and payments', async () => {
  await fc.assert(
    fc.asyncProperty(anyLedger, fc.constantFrom('.', ','), async (ledger, mark) => {
      const { ledgers } = await importAgain(write([ledger], mark));
      expect(ledgers.map(figuresOf)).toEqual([figuresOf(ledger)]);
    }),
    { numRuns: 500 },
  );
}, 60_000);

it.each(['.', ','])(
  'brings back each kind of meter that is read, and leaves out the others, with "%s"',
  async (mark) => {
    const ledgers = bills
      .filter(({ meter }) => ['multiplier', 'exportZones', 'counts', 'source'].some((field) => field in meter))
      .map((bill) => ledgerOf({ ...bill, meter: { ...bill.meter, name: bill.name } }));
    const measured = ({ meter, entries }) => [meter.name, kindOf(meter), entries.map(({ consumption }) => consumption)];
    const again = await importAgain(write(ledgers, mark));
    expect(again.ledgers.map(measured)).toEqual(ledgers.filter(({ meter }) => isToBeRead(meter)).map(measured));
  },
);

it('gives no day for a payment that has none', () => {
  const readings = [
    { takenOn: '2024-01-31', values: ['0'] },
    { takenOn: '2024-02-29', values: ['10'], paid: true, paidAmount: '5' },
  ];
  const tariffs = [{ validFrom: '2024-01-01', zoneRates: ['0.5'] }];
  expect(write([ledgerOf({ meter: {}, tariffs, readings })])).toContain(',priced,yes,,5.00,');
});
