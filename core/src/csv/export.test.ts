import fc from 'fast-check';
import { expect, it } from 'vitest';
import bills from '../../test/bill-cases.json';
import { ledgerOf } from '../../test/run-case';
import { buildLedger } from '../ledger';
import { balanceOf } from '../payments';
import { makeRow } from '../schemas';
import { addDays, toDecimal } from '../values';
import { guessColumns, importRows, parseCsvTable, planImport, readReadingsCsv, writeReadingsCsv } from '.';

const write = (ledgers, decimalMark = '.') => writeReadingsCsv(ledgers, { decimalMark, currency: 'EUR' });

/** Imports as the screen does, with the guessed columns, into the same meter without its readings. */
function importAgain(text, { meter, tariffs }) {
  const file = readReadingsCsv(text, { ...guessColumns(parseCsvTable(text), meter), unit: meter.unit });
  const empty = buildLedger(meter, tariffs, []);
  const { readings, payments } = importRows(empty, planImport(empty, file), { settle: true, enteredAt: null });
  const rows = readings.map((fields, index) => makeRow('reading', `reading-${index}`, fields));
  const shares = payments.flatMap((payment, index) =>
    payment ? makeRow('payment', `payment-${index}`, { ...payment, readingId: `reading-${index}`, paid: true }) : [],
  );
  return { ...buildLedger(meter, tariffs, rows), payments: shares };
}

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

it('adds the lines of an itemised bill by their kind, and still imports', () => {
  const power = ledgerOf(bills.find(({ name }) => name === 'gb-electricity-2021'));
  const [header, , row] = write([power]).split('\r\n');
  expect(header).toMatch(/,Unit charges,Fixed charges,Tax and discounts,Minimum charge,Rounding$/);
  expect(row).toMatch(/,kWh,,,,65\.18,.*,54\.61,7\.47,3\.10,0\.00,0\.00$/);
  expect(importAgain(write([power]), power).entries[1].amount).toBe(power.entries[1].amount);
});

it("gives each meter of a household's export its own readings back", () => {
  const power = ledgerOf({
    meter: { name: 'Power', zoneCount: 2, zoneNames: ['Day', 'Night'] },
    readings: [{ takenOn: '2024-01-31', values: ['7', '8'] }],
  });
  const valuesOf = ({ entries }) => entries.map(({ reading }) => reading.values);
  for (const ledger of [gas, power])
    expect(valuesOf(importAgain(write([gas, power]), ledger))).toEqual(valuesOf(ledger));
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
      }),
    }),
  );
  const payment = fc.option(fc.record({ paidOn: fc.constant('2025-03-04'), paidAmount: fc.option(decimal) }));
  const rows = fc.array(fc.tuple(zones, event, payment), { minLength: 1, maxLength: 12 });
  return fc.tuple(awkwardText, digits, zones, rows).map(([name, digitCapacity, zoneRates, readings]) =>
    ledgerOf({
      meter: { name, zoneCount, digitCapacity, fixedFee: '2.5' },
      tariffs: [{ validFrom: '2024-02-01', zoneRates }],
      readings: readings.map(([values, happened, paid], row) => ({
        takenOn: addDays('2024-01-01', row * 17),
        values,
        ...happened,
        ...(paid && { paid: true, ...paid }),
      })),
    }),
  );
});

it('imports its own export to the same entries, with rollovers, replacements and payments', () => {
  fc.assert(
    fc.property(anyLedger, fc.constantFrom('.', ','), (ledger, mark) => {
      const again = importAgain(write([ledger], mark), ledger);
      expect(again.entries).toEqual(ledger.entries);
      const reckoning = (one) => balanceOf(one).standings.map(({ paid, covered, due }) => [paid, covered, due]);
      expect(reckoning(again)).toEqual(reckoning(ledger));
    }),
    { numRuns: 500 },
  );
});
