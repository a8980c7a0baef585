import { expect, it } from 'vitest';
import { ledgerOf } from '../../test/run-case';
import { addDays, toDecimal } from '../values';
import { planImport, readReadingsCsv } from '.';

const plan = (text, ledger = {}) =>
  planImport(ledgerOf(ledger), readReadingsCsv(text, { dateColumn: 0, zoneColumns: [1] }));
const daily = (...values) => values.map((value, row) => `${addDays('2024-01-01', row)},${value}`).join('\n');
const lines = (entries) => entries.map(({ place }) => place.line);

it('totals the consumption, measuring past a drop', () => {
  const { consumption, drops, manyDrops } = plan(daily(100, 50, 120));
  expect(consumption.map((total) => toDecimal(total))).toEqual(['20']);
  expect(lines(drops)).toEqual([2]);
  expect(manyDrops).toBe(false);
});

it('keeps the dates that the meter has, so that a second import changes nothing', () => {
  const text = daily(100, 110, 120);
  const first = plan(text, { readings: [{ takenOn: '2024-01-02', values: ['111'] }] });
  expect(first.after.entries.map(({ reading }) => reading.values[0])).toEqual(['100', '111', '120']);
  expect(first.skipped).toEqual([{ line: 2, cause: 'already-there', text: '2024-01-02' }]);
  expect(plan(text, { readings: first.after.entries.map(({ reading }) => reading) }).readings).toEqual([]);
});

it('points out a column that is no counter, a lost decimal mark and a mix of meters', () => {
  expect(plan(daily(12, 9, 14, 8, 11)).manyDrops).toBe(true);
  expect(lines(plan(daily(298, 348158, 350.2)).leaps)).toEqual([2]);
  expect(plan(`${daily(1, 2)}\n${daily(70, 80)}`).manyRepeats).toBe(true);
  expect(plan(daily(0.2, 104, 180))).toMatchObject({ manyDrops: false, manyRepeats: false, leaps: [] });
});

it('leaves out a value that the meter cannot show', () => {
  const { skipped } = plan(daily(9999, 10000), { meter: { digitCapacity: 4 } });
  expect(skipped).toEqual([{ line: 2, cause: 'too-many-digits', text: '10000' }]);
});

it('leaves out a day before 1970', () => {
  expect(plan('1969-12-31,1\n1970-01-01,2').skipped).toEqual([{ line: 1, cause: 'bad-date', text: '1969-12-31' }]);
});
