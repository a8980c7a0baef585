import { expect, it } from 'vitest';
import { ledgerOf } from '../../test/run-case';
import { changeLedger } from '../ledger';
import { balanceOf } from '../payments';
import { makeRow } from '../schemas';
import { importRows, planImport, readReadingsCsv } from '.';

function rowsFor(ledger, text, settle) {
  const plan = planImport(ledger, readReadingsCsv(text, { dateColumn: 0, zoneColumns: [1] }));
  return importRows(ledger, plan, { settle, enteredAt: '2024-04-01T00:00:00.000Z' });
}

it('settles only the readings for which the file gives no payment', () => {
  const text = 'Date,Gas,Paid,Paid amount\n2024-01-01,1,,\n2024-02-01,2,no,\n2024-03-01,3,yes,7.5';
  const payments = (settle) =>
    rowsFor(ledgerOf({}), text, settle).payments.map((payment) => payment && [payment.paidOn, payment.paidAmount]);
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
  const { readings, payments, pinned } = rowsFor(ledger, '2024-02-01,200', settle);
  const after = {
    ...changeLedger(ledger, { readings: [makeRow('reading', 'new', readings[0])] }),
    payments: [
      { ...ledger.payments[0], ...pinned[0]?.fields },
      makeRow('payment', 'imported', { ...payments[0], readingId: 'new', paid: payments[0] !== undefined }),
    ],
  };
  expect(balanceOf(after)).toMatchObject({ due: 0n, credit: 0n });
});
