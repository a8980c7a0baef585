import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  abs,
  CENT,
  COST_CAUSES,
  costSubject,
  explainCost,
  mainCause,
  monthPeriod,
  toFixed,
  toMoney,
  usualComparison,
  yearPeriod,
} from '..';
import { monthlyLedger } from '../../test/monthly-ledger';
import { itemised, monthlyDays, steadyLedger } from '../../test/steady-ledger';

const explain = (ledgers, counting = 'days', period = yearPeriod(2026)) =>
  explainCost(usualComparison(costSubject(ledgers), period, counting));
const named = (causes) =>
  Object.fromEntries(COST_CAUSES.flatMap((cause) => (causes[cause] ? [[cause, toMoney(causes[cause])]] : [])));
const TWO_YEARS = monthlyDays('2025-01-01', 25);

test('a change in cost is split by zone into use, prices and fees', () => {
  const ledger = monthlyLedger(
    '2024-07',
    [
      [100, 50],
      [90, 100],
    ],
    {
      rates: { '2024-01-01': ['5', '2'], '2024-08-15': ['6', '2'] },
      fixedFee: '12',
      pastFees: [{ before: '2024-08-15', fee: '10' }],
    },
  );
  expect(named(explain([ledger], 'reading', monthPeriod('2024-09')))).toEqual({
    use: '50.00',
    price: '90.00',
    fees: '2.00',
  });
});

test('a rise on the meter that follows an archived one is a rise', () => {
  const tariffs = [{ validFrom: '2000-01-01', zoneRates: ['0.3'] }];
  const old = steadyLedger(monthlyDays('2024-12-01', 20), { id: 'old', archived: true, tariffs });
  const next = steadyLedger(monthlyDays('2026-07-01', 6), { perDay: () => 15, tariffs });
  expect(named(explain([old, next], 'reading'))).toEqual({ use: '229.50' });
});

test('days and meters that only one year has are named as such', () => {
  const house = steadyLedger(monthlyDays('2025-01-01', 16), { perDay: (day) => (day < '2026' ? 10 : 11) });
  const shed = steadyLedger(monthlyDays('2026-03-01', 2), { id: 'shed', perDay: () => 1 });
  const causes = explain([house, shed]);
  expect(named(causes)).toEqual({ use: '90.00', days: '-2750.00', otherMeters: '31.00' });
  expect([mainCause(causes, false), mainCause(causes, true)]).toEqual(['use', 'days']);
});

test('each line of an itemised bill that moved is named, tax too', () => {
  const tariffs = [itemised('2025-01-01'), itemised('2026-01-01', { network: '0.07', standing: '0.6', vat: '20' })];
  const causes = explain([steadyLedger(TWO_YEARS, { tariffs })]);
  expect(named(causes)).toEqual({ price: '73.00', fees: '36.50', tax: '149.65' });
  expect(causes.meters[0].lines.map(({ line, change }) => [line.source.name, change])).toEqual([
    ['Network', toFixed('73')],
    ['Standing', toFixed('36.5')],
    ['VAT', toFixed('149.65')],
  ]);
});

test("a bill's roundings are not a change of prices", () => {
  const tariff = { ...itemised('2025-01-01', { energy: '0.19349' }), quantityRounding: { mode: 'down', step: '1' } };
  const causes = explain([
    steadyLedger(TWO_YEARS, { tariffs: [tariff], perDay: (day) => (day < '2026' ? 7.137 : 9.511) }),
  ]);
  expect(Object.keys(named(causes))).toEqual(['use', 'tax', 'rounding']);
});

test('a fee that began halfway through last year is a change in fixed charges', () => {
  const meter = { fixedFee: '10', feeBasis: 'month', pastFees: [{ before: '2025-07-15', fee: null }] };
  expect(named(explain([steadyLedger(TWO_YEARS, meter)]))).toEqual({ fees: '60.00' });
});

describe.each(['days', 'reading'])('counting by %s, on a plain tariff', (counting) => {
  const use = fc.integer({ min: 1000, max: 40_000 }).map((thousandths) => thousandths / 1000);
  const rate = fc.integer({ min: 1000, max: 90_000 }).map((digits) => (digits / 10_000).toFixed(4));
  const fees = fc.record({ fixedFee: fc.option(rate), feeBasis: fc.constantFrom('month', 'reading') });
  // The day on which the use of 2026 begins, and the first reading that shows it.
  const [turn, firstRead] = counting === 'days' ? ['2026-01-01', '2026-02-01'] : ['2025-12-01', '2026-01-01'];
  const firsts = monthlyDays('2024-11-01', 28);

  function expectOnly(cause, days, options) {
    const causes = explain([steadyLedger(days, options)], counting);
    expect(Object.keys(named(causes)).filter((other) => other !== cause && other !== 'rounding')).toEqual([]);
    // Each of 24 amounts is rounded by up to half a cent.
    expect(abs(causes.difference - causes[cause])).toBeLessThanOrEqual(13n * CENT);
  }
  const at = (price, validFrom = '2000-01-01') => ({ validFrom, zoneRates: [price] });
  const holds = (...args) => fc.assert(fc.property(...args), { numRuns: 30 });

  test('a change in use alone lands wholly in use', () => {
    holds(use, use, rate, fees, (before, now, price, fee) =>
      expectOnly('use', firsts, { ...fee, tariffs: [at(price)], perDay: (day) => (day < turn ? before : now) }),
    );
  });

  test('a change in prices alone lands wholly in prices', () => {
    holds(use, rate, rate, fees, (daily, before, now, fee) =>
      expectOnly('price', firsts, { ...fee, tariffs: [at(before), at(now, firstRead)], perDay: () => daily }),
    );
  });

  test('a change in dates alone lands wholly in days', () => {
    const dates = fc.array(fc.integer({ min: 1, max: 28 }), { minLength: 28, maxLength: 28 });
    holds(dates, use, rate, fees, (daysOfMonth, daily, price, fee) => {
      const days = firsts.map((first, index) => first.slice(0, 8) + String(daysOfMonth[index]).padStart(2, '0'));
      expectOnly('days', days, { ...fee, tariffs: [at(price)], perDay: () => daily });
    });
  });
});
