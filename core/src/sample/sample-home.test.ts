import { expect, test } from 'vitest';
import { addMonths, balanceOf, buildLedger, monthOf, sampleHome, TABLES, unusualUseIn } from '..';

const words = { homeName: 'Sample', dayAndNight: ['Day', 'Night'], nameOf: String, unitName: String };
const days = Array.from({ length: 12 }, (_, index) => `${addMonths('2027-06', index)}-${index % 2 ? '01' : '28'}`);

test.each(days)('on %s the sample is priced, paid up to its latest readings, and has one leak', (today) => {
  const { meters, tariffs, readings, payments } = sampleHome(today, words);
  const of = (rows, meter) => rows.filter(({ meterId }) => meterId === meter.id);
  const ledgers = meters.map((meter) => ({
    ...buildLedger(meter, of(tariffs, meter), of(readings, meter)),
    payments: of(payments, meter),
  }));

  for (const ledger of ledgers) {
    expect(ledger.entries.map(({ status }) => status)).toEqual(['baseline', ...Array(36).fill('priced')]);
    expect(ledger.entries.at(-1).reading.takenOn).toBe(`${monthOf(today)}-01`);
    expect(balanceOf(ledger).due).toBe(ledger.entries.at(-1).amount);
  }
  expect(unusualUseIn(ledgers, { from: '2000-01-01', to: today })).toMatchObject([{ mayBeLeak: true }]);
});

test('its rows are valid and have distinct ids', () => {
  const { household, meters, tariffs, readings, payments } = sampleHome('2027-01-06', words);
  const tables = { household: [household], meter: meters, tariff: tariffs, reading: readings, payment: payments };
  for (const [table, rows] of Object.entries(tables)) {
    expect(rows.filter((row) => !TABLES[table].fields.safeParse(row).success)).toEqual([]);
  }
  const ids = Object.values(tables).flatMap((rows) => rows.map(({ id }) => id));
  expect(new Set(ids).size).toBe(ids.length);
});
