import { expect, it } from 'vitest';
import { ledgerOf } from '../../test/run-case';
import { guessColumns, parseCsvTable } from '.';

const guess = (text, meter = {}) => guessColumns(parseCsvTable(text), ledgerOf({ meter }).meter);
const TWO_ZONES = { zoneCount: 2, zoneNames: ['Day', 'Night'] };

it.each([
  ['the only figures', 'x;15.01.2024;10,5\ny;15.02.2024;12', {}, 1, [2]],
  ['the counter among other figures', '#,Date,Dial,Cost\n1,2024-01-15,10,5\n2,2024-02-15,12,6', {}, 1, [2]],
  ['the utility', 'Date,Gas,Water,Gas cost\n2024-01-15,1,2,3', { utility: 'cold-water' }, 0, [2]],
  ['the name of the meter', 'Date,House,Garage (kWh)\n2024-01-15,1,2', { name: 'Garage' }, 0, [2]],
  ['zones by name', 'Date,night_kwh,day_kwh\n2024-01-15,1,2', TWO_ZONES, 0, [2, 1]],
  ['zones in order', 'Date,T1,T2\n2024-01-15,1,2', TWO_ZONES, 0, [1, 2]],
  ['no zone against its name', 'Date,Night,Other\n2024-01-15,1,2', TWO_ZONES, 0, [null, 1]],
  ['the date that is not a payment', 'Paid on,Read,Value\n2024-01-20,2024-01-15,1', {}, 1, [2]],
  ['nothing that is not plain', 'From,To,A,B\n2024-01-01,2024-02-01,1,2', {}, null, [null]],
])('guesses %s', (_, text, meter, dateColumn, zoneColumns) => {
  expect(guess(text, meter)).toEqual({ dateColumn, zoneColumns, filter: null });
});

it('finds this meter in a file that mixes meters, and asks where it cannot', () => {
  const rows = '\n2024-01-15,gas,10\n2024-01-15,water,3';
  expect(guess(`Date,Kind,Value${rows}`, { utility: 'gas' }).filter).toEqual({ column: 1, value: 'gas' });
  expect(guess(`Date,Meter,Value${rows}`, { name: 'Sauna' }).filter).toEqual({ column: 1, value: null });
});

it('does not take a note for a list of meters', () => {
  const text = 'Date,Value,Note\n2024-01-15,1,gas\n2024-02-15,2,\n2024-03-15,3,away';
  expect(guess(text, { utility: 'gas' }).filter).toBeNull();
});
