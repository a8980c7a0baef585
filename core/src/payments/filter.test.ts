import { describe, expect, it } from 'vitest';
import { ledgerOf } from '../../test/run-case';
import { makeRow } from '../schemas';
import { toMoney } from '../values';
import { filterDues, filterPayments, NO_PAYMENT_FILTER } from './filter';
import { groupPayments, listDues, listPayments, totalPaid } from './listing';
import { indexPhotos } from './photos';

const tariffs = [{ validFrom: '2020-01-01', zoneRates: ['1'] }];
const read = (id, takenOn, value, paidOn, paymentId = null) => ({
  id,
  takenOn,
  values: [value],
  ...(paidOn && { paid: true, paidOn, paymentId }),
});
const ledgers = [
  ledgerOf({
    meter: { id: 'water', name: 'Water', serial: '1 ESY-2025 4471' },
    tariffs,
    readings: [
      read('w0', '2024-12-01', '0'),
      read('w-dec', '2025-01-01', '1234.5', '2025-01-05'),
      read('w-jan-feb', '2025-03-01', '1279.5', '2025-03-04'),
      read('w-mar', '2025-04-01', '1324.7', '2025-05-02', 'P'),
      read('w-apr', '2025-05-01', '1400'),
    ],
  }),
  ledgerOf({
    meter: { id: 'gas', name: 'Gaz de l’été' },
    tariffs,
    readings: [
      read('g0', '2025-03-15', '0'),
      read('g-due', '2025-04-15', '7'),
      read('g-apr-may', '2025-05-02', '17', '2025-05-02', 'P'),
    ],
  }),
];
ledgers[0].payments[1].note = 'Überweisung, ref 1453';
const language = {
  monthNames: Array.from({ length: 12 }, (_, month) =>
    ['en', 'de'].map((locale) => new Date(2025, month, 15).toLocaleString(locale, { month: 'long' })),
  ),
  describeMeter: (meter) => meter.name,
  groupingMark: ',',
};
const photos = indexPhotos([
  makeRow('attachment', 'receipt', { ownerType: 'reading', ownerId: 'gone', paymentId: 'P', width: 1, height: 1 }),
]);
const idsOf = (standings) => standings.map(({ entry }) => entry.reading.id);
const filtered = (filter) =>
  filterPayments(listPayments(ledgers), { ...NO_PAYMENT_FILTER, ...filter }, language, photos);
const found = (filter) => idsOf(filtered(filter).flatMap(({ parts }) => parts));

describe('the lists', () => {
  it('gives dues oldest first across meters', () => {
    expect(idsOf(listDues(ledgers))).toEqual(['g-due', 'w-apr']);
  });

  it('gives payments by month, newest first, with a shared one once', () => {
    const months = groupPayments(listPayments(ledgers), 'month');
    expect(months.map(({ period, payments }) => [period, toMoney(totalPaid(payments)), payments.length])).toEqual([
      ['2025-05', '55.20', 1],
      ['2025-03', '45.00', 1],
      ['2025-01', '1234.50', 1],
    ]);
  });
});

describe('searching', () => {
  it.each([
    ['march', ['w-mar', 'w-jan-feb']],
    ["March's water", ['w-mar', 'w-jan-feb']],
    ['MÄRZ', ['w-mar', 'w-jan-feb']],
    ['feb', ['w-jan-feb']],
    ['april', ['g-apr-may']],
    ['december 2024', ['w-dec']],
    ['december 2025', []],
    ['ete', ['g-apr-may']],
    ['45', ['w-mar', 'w-jan-feb']],
    ['12', ['w-dec']],
    ['0', []],
    ['46', []],
    ['45.00', ['w-jan-feb']],
    ['45,2', ['w-mar']],
    ['$1,234.50', ['w-dec']],
    ['1 234,50 €', ['w-dec']],
    ['1,234', ['w-dec']],
    ['55.20', ['w-mar', 'g-apr-may']],
    ['.* (', []],
    ['mar 4', ['w-jan-feb']],
    ['4th March 2025', ['w-jan-feb']],
    ['4. März', ['w-jan-feb']],
    ['mar 5', []],
    ['jan 4', []],
    ['apr 1', ['w-mar']],
    ['may 10', ['g-apr-may']],
    ['2025-02', ['w-jan-feb']],
    ['2024-', ['w-dec']],
    ['2025-01-05', ['w-dec']],
    ['12/2024', ['w-dec']],
    ['5.1.2025', ['w-dec']],
    ['1/5/25', ['w-dec']],
    ['4471', ['w-mar', 'w-jan-feb', 'w-dec']],
    ['1 esy 2025 4471', ['w-mar', 'w-jan-feb', 'w-dec']],
    ['1ESY20254471 feb', ['w-jan-feb']],
    ['44', []],
    ['uberweisung', ['w-jan-feb']],
    ['1453', ['w-jan-feb']],
    ['453', []],
  ])('%s', (query, ids) => {
    expect(found({ query })).toEqual(ids);
  });

  it('finds dues too', () => {
    const dues = filterDues(listDues(ledgers), { ...NO_PAYMENT_FILTER, query: 'water april' }, language);
    expect(idsOf(dues)).toEqual(['w-apr']);
  });
});

describe('filtering', () => {
  it("counts only the chosen meter's part of a shared payment", () => {
    expect(filtered({ meterId: 'gas' }).map(({ total }) => toMoney(total))).toEqual(['10.00']);
  });

  it('takes the months in which a payment was made', () => {
    expect(found({ months: { first: '2024-01', last: '2024-12' } })).toEqual([]);
    expect(found({ months: { first: '2024-11', last: '2025-03' } })).toEqual(['w-jan-feb', 'w-dec']);
    expect(found({ months: { first: '2025-03', last: '2025-05' } })).toHaveLength(3);
  });

  it('finds what was paid without a receipt', () => {
    expect(found({ withoutReceipt: true })).toEqual(['w-jan-feb', 'w-dec']);
  });
});
