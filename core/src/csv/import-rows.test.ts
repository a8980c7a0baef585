import { expect, it } from 'vitest';
import { ledgerOf } from '../../test/run-case';
import { changeLedger, totalAmount } from '../ledger';
import { paidOnEntry } from '../payments';
import { makeRow } from '../schemas';
import { sum } from '../values';
import { importRows, planImport, readReadingsCsv } from '.';

function rowsFor(ledger, text, settle) {
  const plan = planImport(ledger, readReadingsCsv(text, { dateColumn: 0, zoneColumns: [1] }));
  return importRows(ledger, plan, { settle, enteredAt: '2024-04-01T00:00:00.000Z' });
}

it('settles only the readings for which the file gives no payment', () => {
  const text = 'Date,Gas,Paid,Paid amount\n2024-01-01,1,,\n2024-02-01,2,no,\n2024-03-01,3,yes,7.5';
  const payments = (settle) =>
    rowsFor(ledgerOf({}), text, settle).readings.map(({ paid, paidOn, paidAmount }) => paid && [paidOn, paidAmount]);
  expect(payments(true)).toEqual([['2024-01-01', null], undefined, ['2024-03-01', '7.5']]);
  expect(payments(false)).toEqual([undefined, undefined, ['2024-03-01', '7.5']]);
});

it.each([
  ['200', true],
  ['200', false],
  [null, true],
  [null, false],
])('leaves neither a due nor a credit inside use that was paid with %s, settling: %s', (paidAmount, settle) => {
  const ledger = ledgerOf({
    tariffs: [{ validFrom: '2020-01-01', zoneRates: ['1'] }],
    readings: [
      { takenOn: '2024-01-01', values: ['100'] },
      { takenOn: '2024-03-01', values: ['300'], paid: true, paidAmount },
    ],
  });
  const { readings, pinned } = rowsFor(ledger, '2024-02-01,200', settle);
  const { entries } = changeLedger(ledger, {
    readings: [makeRow('reading', 'new', readings[0]), { ...ledger.entries[1].reading, ...pinned[0]?.fields }],
  });
  expect(sum(entries.map(paidOnEntry))).toBe(totalAmount(entries));
});
