import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toDecimal } from './decimal';
import { readTypedNumber } from './typed-number';

const read = (typed, previous?, groupingMark = ',') => readTypedNumber(typed, { groupingMark, previous });

test.each([
  ...['1012,5', '1012.5', ' 1 012,5 ', '1.012,5', '1,012.5', '01012.50', "1'012.5", '1\u202f012,5', '١٠١٢٫٥'].map(
    (typed) => [typed, '1000', '1012.5'],
  ),
  ['611,0320', '611', '611.032'],
  ['12,345', '12200', '12345'],
  ['12,345', '12.1', '12.345'],
  ['1,100', '500', '1100'],
  ['0,345', null, '0.345'],
  ['1234,567', null, '1234.567'],
  ['12.345', null, '12.345'],
  ['1,234,567', null, '1234567'],
  ['1,23,456.5', null, '123456.5'],
  [',5', null, '0.5'],
  ['12.', null, '12'],
  ['000', null, '0'],
  ['0.1234560', null, '0.123456'],
])('%j after %s is %s', (typed, previous, value) => {
  expect(read(typed, previous)).toMatchObject({ kind: 'number', value });
});

test('a number with two senses is asked about, unless the previous value settles it', () => {
  expect(read('12,345')).toEqual({ kind: 'ambiguous', senses: ['12.345', '12345'] });
  expect(read('12,345', '20000').kind).toBe('ambiguous');
  expect(read('1.000', null, '.')).toEqual({ kind: 'ambiguous', senses: ['1', '1000'] });
  expect(read('12,345', '12200').inferred).toBe(true);
  expect(read('12,345', null, ' ')).toEqual({ kind: 'number', value: '12.345', inferred: false });
});

test.each([
  ['', 'blank'],
  ['  ', 'blank'],
  ['-5', 'negative'],
  ['1e3', 'not-a-number'],
  ['12a', 'not-a-number'],
  ['.', 'not-a-number'],
  ['1.2.3', 'marks'],
  ['1,2.3', 'marks'],
  ['0.1234567', 'too-precise'],
  ['1234567890123', 'too-long'],
])('%j is refused as %s', (typed, cause) => {
  expect(read(typed, '1')).toEqual({ kind: 'refused', cause });
});

test("a stored value, written with the device's decimal mark, reads back as itself", () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 15n), fc.integer({ min: 0, max: 6 }), (scaled, zeros) => {
      const value = toDecimal(scaled - (scaled % 10n ** BigInt(zeros)));
      expect(read(value, null, ',').value).toBe(value);
      expect(read(value.replace('.', ','), null, '.').value).toBe(value);
    }),
  );
});

test('a million zeros are read in one pass', () => {
  const zeros = '0'.repeat(1_000_000);
  expect(read(`1.${zeros}1`)).toEqual({ kind: 'refused', cause: 'too-precise' });
  expect(read(`${zeros}1.5${zeros}`).value).toBe('1.5');
});
