import { expect, test } from 'vitest';
import { DEFAULT_TERMS, forAllZones, lastYearAt, singleRateOf, toFixed } from '..';
import { monthlyLedger, repeat } from '../../test/monthly-ledger';
import { daysApart, itemised, monthlyDays, steadyLedger } from '../../test/steady-ledger';

const terms = (fields) => ({ ...DEFAULT_TERMS, validFrom: '2030-01-01', ...fields });

test.each([
  ['monthly', monthlyDays('2024-06-10', 23)],
  ['weekly', daysApart('2024-06-10', 95, 7)],
])('read %s, the last 12 months are priced line by line', (_, days) => {
  const ledger = steadyLedger(days);
  expect(lastYearAt(ledger, terms({ zoneRates: ['0.3'] }), '8').total).toBe(toFixed('1191'));
  const { total, lines } = lastYearAt(ledger, terms(itemised('2030-01-01')), '8');
  expect(lines.map(({ amount }) => amount)).toEqual(['912.5', '182.5', '182.5', '127.75'].map(toFixed));
  expect(total).toBe(toFixed('1405.25'));
});

test('yearly price steps get one whole year, whatever the bill date', () => {
  const tiers = [
    { upTo: '3000', price: '1' },
    { upTo: null, price: '2' },
  ];
  const offer = terms({ cycle: { months: 12, billedOn: '2025-09-30' }, lines: [{ kind: 'unit', name: '', tiers }] });
  expect(lastYearAt(steadyLedger(monthlyDays('2024-06-10', 23)), offer, null).total).toBe(toFixed('4300'));
});

test('with under a year of readings it prices the days that they cover', () => {
  expect(lastYearAt(steadyLedger(['2025-01-22', '2025-03-01']), terms({ zoneRates: ['1'] }), '36.5')).toMatchObject({
    span: { from: '2025-01-22', to: '2025-03-01' },
    total: toFixed(String(380 + 36.5 + 12)),
  });
});

test.each([
  [
    'stepped',
    {
      cycle: { months: 1, billedOn: '2025-01-01' },
      lines: [
        {
          kind: 'unit',
          name: 'Day',
          zones: [0],
          tiers: [
            { upTo: '100', price: '0.2' },
            { upTo: null, price: '0.5' },
          ],
        },
        { kind: 'unit', name: 'Night', zones: [1], price: '0.1' },
      ],
    },
  ],
  ['plain', { zoneRates: ['0.3', '0.1'] }],
  [
    'itemised',
    {
      cycle: { months: 1, billedOn: '2025-01-01' },
      lines: [
        { kind: 'unit', name: 'Day', zones: [0], price: '0.3' },
        { kind: 'unit', name: 'Night', zones: [1], price: '0.1' },
        { kind: 'fixed', name: 'Meter', price: '5', per: 'month' },
        { kind: 'fixed', name: 'Standing', price: '9', per: 'month' },
        { kind: 'percent', name: 'VAT', percent: '20', of: [0, 1, 3] },
      ],
    },
  ],
])('a single rate at the even price costs what %s day and night prices do', (_, fields) => {
  const ledger = monthlyLedger('2025-01', repeat(12, [150, 50]));
  const single = singleRateOf(ledger, terms(fields));
  expect(single.price).toBe(toFixed('0.25'));
  expect(lastYearAt(ledger, forAllZones(single.terms, 2), null).total).toBe(
    lastYearAt(ledger, terms(fields), null).total,
  );
});
