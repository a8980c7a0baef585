import { expect, test } from 'vitest';
import {
  consumptionSubject,
  costByMeter,
  costSubject,
  explainCost,
  monthPeriod,
  toFixed,
  trendOf,
  usualComparison,
  yearPeriod,
} from '..';
import { monthlyLedger, repeat } from '../../test/monthly-ledger';
import { ledgerOf } from '../../test/run-case';

const trend = (subject, period, counting) => trendOf(usualComparison(subject, period, counting));

test('an incomplete year is compared with the same days of the year before', () => {
  const ledger = monthlyLedger('2023-01', [...repeat(12, 100), ...repeat(3, 110)]);
  expect(trend(consumptionSubject([ledger]), yearPeriod(2024), 'days')).toMatchObject({
    against: yearPeriod(2023),
    limitedTo: { from: '2024-01-01', to: '2024-04-01' },
    total: { now: toFixed('330'), before: toFixed('300'), ratio: 0.1 },
  });
});

test('a meter that is new this year is not a rise', () => {
  const subject = costSubject([monthlyLedger('2022-12', repeat(24, 10)), monthlyLedger('2024-03', repeat(9, 500))]);
  const { total, limitedTo } = trend(subject, yearPeriod(2024), 'reading');
  expect(total.ratio).toBe(0);
  expect(limitedTo).not.toBeNull();
});

test('by reading date, reading a few days earlier than last year drops no month', () => {
  const dates = ['2023-01-28', '2023-02-28', '2023-03-28', '2024-01-25', '2024-02-25', '2024-03-25'];
  const ledger = ledgerOf({
    tariffs: [{ validFrom: '2023-01-01', zoneRates: ['1'] }],
    readings: dates.map((takenOn, index) => ({ takenOn, values: [String(index * 10)] })),
  });
  expect(trend(costSubject([ledger]), yearPeriod(2024), 'reading').total).toMatchObject({
    now: toFixed('20'),
    before: toFixed('20'),
  });
});

test('without a year before, a month is compared with the whole month before', () => {
  const subject = consumptionSubject([monthlyLedger('2023-01', [310, 280, 155])]);
  expect(trend(subject, monthPeriod('2023-02'), 'days')).toMatchObject({
    against: monthPeriod('2023-01'),
    limitedTo: null,
    total: { before: toFixed('310') },
    perDay: { ratio: 0 },
  });
  expect(usualComparison(subject, monthPeriod('2023-01'), 'days')).toBeNull();
});

test('a rise from nothing has no percentage', () => {
  const subject = consumptionSubject([monthlyLedger('2023-01', [0, 5])]);
  expect(trend(subject, monthPeriod('2023-02'), 'days').total.ratio).toBeNull();
});

test('a change in cost is split by zone into use, prices and fees', () => {
  const ledger = monthlyLedger(
    '2024-01',
    [
      [100, 50],
      [90, 100],
    ],
    {
      rates: { '2024-01-01': ['5', '2'], '2024-02-15': ['6', '2'] },
      fixedFee: '12',
      pastFees: [{ before: '2024-02-15', fee: '10' }],
    },
  );
  const march = monthPeriod('2024-03');
  expect(explainCost(usualComparison(costSubject([ledger]), march, 'reading'))).toMatchObject({
    difference: toFixed('142'),
    use: toFixed('50'),
    price: toFixed('90'),
    fees: toFixed('2'),
  });
  expect(costByMeter([ledger], march, 'reading')).toMatchObject([
    { use: toFixed('740'), fees: toFixed('12'), unitPrice: toFixed('3.894737') },
  ]);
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
