import { expect, test } from 'vitest';
import { allInPrice, billedConsumption, consumptionSubject, costByMeter, monthPeriod, toFixed, yearPeriod } from '..';
import { ledgerOf } from '../../test/run-case';
import { daysApart, itemised, monthlyDays, steadyLedger } from '../../test/steady-ledger';

test.each([
  ['monthly', monthlyDays('2025-01-01', 13)],
  ['daily', daysApart('2025-01-01', 366, 1)],
])('read %s, a year divides into use, standing charges and tax', (_, days) => {
  const ledger = steadyLedger(days, { tariffs: [itemised('2025-01-01')] });
  expect(costByMeter([ledger], yearPeriod(2025), 'days')).toMatchObject([
    { total: toFixed('1405.25'), use: toFixed('1095'), fees: toFixed('182.5'), tax: toFixed('127.75') },
  ]);
  expect(allInPrice(ledger, monthPeriod('2025-06'), 'days')).toBe(toFixed('0.385'));

  const plain = steadyLedger(days, { fixedFee: '7', feeBasis: 'month' });
  expect(costByMeter([plain], yearPeriod(2025), 'days')).toMatchObject([
    { use: toFixed('3650'), fees: toFixed('84'), tax: 0n, unitPrice: toFixed('1') },
  ]);
});

test('gas is also given in kWh, but only where all of it is converted', () => {
  const converting = { ...itemised('2025-07-01'), factors: ['11.2', '0.95'], billedUnit: 'kWh' };
  const tariffs = [{ validFrom: '2025-01-01', zoneRates: ['1'] }, converting];
  const subject = consumptionSubject([steadyLedger(monthlyDays('2025-01-01', 13), { tariffs })]);
  expect(billedConsumption(subject, monthPeriod('2025-09'), 'days')).toEqual({
    quantity: toFixed('3192'),
    unit: 'kWh',
  });
  expect(billedConsumption(subject, yearPeriod(2025), 'days')).toBeNull();
});

test("a meter's cost says how much of it is still due", () => {
  const ledger = ledgerOf({
    tariffs: [{ validFrom: '2024-02-15', zoneRates: ['1'] }],
    readings: [
      { takenOn: '2024-01-01', values: ['0'] },
      { takenOn: '2024-02-01', values: ['5'] },
      { takenOn: '2024-03-01', values: ['15'], paid: true, paidAmount: '7' },
      { takenOn: '2024-04-01', values: ['35'] },
    ],
  });
  const dueIn = (period) => costByMeter([ledger], period, 'reading')[0].due;
  expect([monthPeriod('2024-03'), yearPeriod(2024)].map(dueIn)).toEqual([toFixed('3'), toFixed('23')]);
});
