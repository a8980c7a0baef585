import { expect, test } from 'vitest';
import {
  consumptionSubject,
  figureOf,
  costSubject,
  monthPeriod,
  toFixed,
  trendOf,
  usualComparison,
  yearPeriod,
} from '..';
import { monthlyLedger, repeat } from '../../test/monthly-ledger';
import { monthlyDays, steadyLedger } from '../../test/steady-ledger';

const trend = (subject, period, counting) => trendOf(usualComparison(subject, period, counting));

test('an incomplete year is compared with the same days of the year before', () => {
  const ledger = monthlyLedger('2022-01', [...repeat(12, 100), ...repeat(3, 110)]);
  expect(trend(consumptionSubject([ledger]), yearPeriod(2023), 'days')).toMatchObject({
    against: yearPeriod(2022),
    limitedTo: { from: '2023-01-01', to: '2023-04-01' },
    total: { now: toFixed('330'), before: toFixed('300'), ratio: 0.1 },
  });
});

test('a meter that is new this year is not a rise', () => {
  const subject = costSubject([monthlyLedger('2021-12', repeat(24, 10)), monthlyLedger('2023-03', repeat(9, 500))]);
  const { total, limitedTo } = trend(subject, yearPeriod(2023), 'reading');
  expect(total.ratio).toBe(0);
  expect(limitedTo).not.toBeNull();
});

test.each(['days', 'reading'])(
  'by %s, the same daily use is no change, whatever the reading days or a leap day',
  (counting) => {
    const ledger = steadyLedger([...monthlyDays('2022-12-28', 13), ...monthlyDays('2024-01-05', 12)]);
    expect(trend(costSubject([ledger]), yearPeriod(2024), counting).total.ratio).toBe(0);
  },
);

test('a meter and the one that follows it count as one', () => {
  const old = steadyLedger(monthlyDays('2025-01-01', 19), { id: 'old', archived: true });
  const subject = costSubject([old, steadyLedger(monthlyDays('2026-07-01', 7), { perDay: () => 15 })]);
  // 181 days at 10 and 184 at 15.
  expect(figureOf(subject, yearPeriod(2026), 'days')).toMatchObject({
    total: toFixed('4570'),
    perDay: toFixed('12.520548'),
    partial: false,
  });
  expect(trend(subject, yearPeriod(2026), 'days')).toMatchObject({
    limitedTo: null,
    total: { now: toFixed('4570'), before: toFixed('3650') },
  });
});

test('a daily average is over the days that any meter covers', () => {
  const house = steadyLedger(monthlyDays('2025-01-01', 13));
  const perDayWith = (other, period, counting) => figureOf(costSubject([house, other]), period, counting).perDay;
  expect(perDayWith(steadyLedger(['2025-10-20', '2026-01-01']), yearPeriod(2025), 'days')).toBe(toFixed('12'));
  expect(perDayWith(steadyLedger(monthlyDays('2025-01-25', 13)), monthPeriod('2025-08'), 'reading')).toBe(
    toFixed('20'),
  );
});

test('without a year before, a month is compared with the month before, day for day', () => {
  const subject = consumptionSubject([monthlyLedger('2023-01', [310, 280, 155])]);
  expect(trend(subject, monthPeriod('2023-02'), 'days')).toMatchObject({
    against: monthPeriod('2023-01'),
    limitedTo: null,
    total: { ratio: 0 },
    perDay: { ratio: 0 },
  });
  expect(usualComparison(subject, monthPeriod('2023-01'), 'days')).toBeNull();
});

test('a rise from nothing has no percentage', () => {
  const subject = consumptionSubject([monthlyLedger('2023-01', [0, 5])]);
  expect(trend(subject, monthPeriod('2023-02'), 'days').total.ratio).toBeNull();
});
