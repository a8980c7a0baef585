import { expect, it } from 'vitest';
import { readReadingsCsv } from '.';
import { WHOLE_FILE } from './split-numbers';

const read = (text, form?, zoneColumns = [1]) =>
  readReadingsCsv(text, { dateColumn: 0, zoneColumns, answers: { [WHOLE_FILE]: form } });
const values = ({ readings }) => readings.flatMap((reading) => reading.values);

it.each([
  ['a note', 'Date,Gas,Note\n2024-01-01,998,\n2024-02-01,1012,5'],
  ['a column of words', 'Date,Gas,Read by\n2024-01-01,998,me\n2024-02-01,1012,5'],
  ['a cell that other rows leave out', 'Date,Gas,Temp\n2024-01-01,998\n2024-02-01,1012,5'],
  ['a column without a heading', '2024-01-01,998,0\n2024-02-01,1012,5'],
  ['two columns of words', 'Date,Gas,Note,Photo\n2024-01-01,998,,\n2024-02-01,1012,5,new pump'],
])('asks whether a fraction has slipped into %s', (_, text) => {
  expect(read(text)).toMatchObject({ readings: [], questions: [{ kind: 'split-number' }] });
  expect(values(read(text, 'joined'))).toEqual(['998', '1012.5']);
  expect(values(read(text, 'apart'))).toEqual(['998', '1012']);
});

it('joins grouped numbers too', () => {
  expect(values(read('Date,Gas,Note\n2024-02-01,1,012.5', 'joined'))).toEqual(['1012.5']);
  expect(values(read('Date,Gas,Note\n2024-02-01,1.012,5', 'joined'))).toEqual(['1012.5']);
});

it("leaves out a row in which more than one comma could be the number's", () => {
  const file = read('Date,Gas,Water,Note\n2024-01-01,998,290,\n2024-02-01,1012,5,300', 'joined', [2]);
  expect(values(file)).toEqual(['290']);
  expect(file.skipped).toMatchObject([{ line: 3, cause: 'extra-cells' }]);
});

it.each([
  ['a headed column of figures', 'Date,Gas,Temp,Note\n2024-01-01,998,5,\n2024-02-01,1012,7,away'],
  ['figures that are no fractions', '2024-01-01,998,5\n2024-02-01,1012,7.5'],
  ['a second counter', [1, 2, 3, 4, 5].map((month) => `2024-0${month}-01,${997 + month},${month * 20}`).join('\n')],
  ['semicolons', 'Date;Gas;Note\n2024-01-01;998;5'],
])('does not ask about %s', (_, text) => {
  expect(values(read(text))[0]).toBe('998');
});
