import { expect, test } from 'vitest';
import { addMonths, balanceOf, insert, monthOf, sampleHome, TABLES, unusualUseIn } from '..';
import { makeWorld } from '../../test/world';

const words = { homeName: 'Sample', dayAndNight: ['Day', 'Night'], sewage: 'Sewage', nameOf: String, unitName: String };
const days = Array.from({ length: 12 }, (_, index) => `${addMonths('2027-06', index)}-${index % 2 ? '01' : '28'}`);

function tablesOn(today) {
  const { household, meters, tariffs, readings, payments } = sampleHome(today, words);
  return { household: [household], meter: meters, tariff: tariffs, reading: readings, payment: payments };
}

test.each(days)('on %s the sample is priced, paid up to its latest readings, and has one leak', (today) => {
  const edits = Object.entries(tablesOn(today)).flatMap(([table, rows]) =>
    rows.map((row) => insert(table, row.id, row)),
  );
  const ledgers = [...makeWorld(edits, today).view.ledgers.values()];
  expect(ledgers.at(-1).inputs.map(({ meter }) => meter.name)).toEqual(['cold-water', 'hot-water']);
  expect(ledgers[1].entries.at(-1).tariff.lines).toHaveLength(3);

  for (const ledger of ledgers) {
    expect(ledger.entries.map(({ status }) => status)).toEqual(['baseline', ...Array(36).fill('priced')]);
    expect(ledger.entries.at(-1).reading.takenOn).toBe(`${monthOf(today)}-01`);
    expect(balanceOf(ledger).due).toBe(ledger.entries.at(-1).amount);
  }
  expect(unusualUseIn(ledgers, { from: '2000-01-01', to: today })).toMatchObject([{ mayBeLeak: true }]);
});

test('its rows are valid and have distinct ids', () => {
  const tables = tablesOn('2027-01-06');
  for (const [table, rows] of Object.entries(tables)) {
    expect(rows.filter((row) => !TABLES[table].fields.safeParse(row).success)).toEqual([]);
  }
  const ids = Object.values(tables).flatMap((rows) => rows.map(({ id }) => id));
  expect(new Set(ids).size).toBe(ids.length);
});
