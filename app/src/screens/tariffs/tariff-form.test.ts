import '@/locales/i18n';
import { DEFAULT_TERMS } from '@meters/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { billedHistory } from '../../../../core/test/arbitrary-bill';
import cases from '../../../../core/test/bill-cases.json';
import { runCase } from '../../../../core/test/run-case';
import { placeFor, withShape } from './bill-shapes';
import { blankLine, stepsWith } from './line-form';
import { tariffFormOf, tariffSchema } from './tariff-form';

vi.mock('@/lib/today', () => ({ today: () => '2026-01-01' }));

function expectSameAfterForm(history) {
  const tariffs = history.tariffs.map((terms) =>
    tariffSchema(history.meter.zoneCount).parse(tariffFormOf(terms.validFrom, { ...DEFAULT_TERMS, ...terms }).tariff),
  );
  expect(runCase({ ...history, tariffs }).entries).toEqual(runCase(history).entries);
}

test('a version that is opened and saved gives the same amounts', () => {
  cases.forEach(expectSameAfterForm);
  // The form wants a price for every zone.
  const free = { kind: 'unit', name: '', price: '0' };
  const complete = (terms) => (terms.lines ? { ...terms, lines: [...terms.lines, free] } : terms);
  fc.assert(
    fc.property(billedHistory, (history) =>
      expectSameAfterForm({ ...history, tariffs: history.tariffs.map(complete) }),
    ),
    { numRuns: 30 },
  );
});

const priced = (price, fields = {}) => ({ steps: stepsWith({ price }), ...fields });
const stepped = (...steps) => ({
  pricing: 'tiers',
  steps: stepsWith(...steps.map(([upTo, price]) => ({ upTo, price }))),
});

function read(lines, fields = {}, zoneCount = 1) {
  const typed = { ...tariffFormOf('2025-01-01').tariff, isItemised: true, ...fields };
  const { data, error } = tariffSchema(zoneCount).safeParse({
    ...typed,
    lines: lines.map((line, key) => blankLine(key, line)),
  });
  return data?.lines ?? `${error.issues[0].path.join('.')}: ${error.issues[0].message}`;
}

test('a solar meter’s feed-in stays below the tax, whatever line is added', () => {
  const meter = { utility: 'electricity', unit: 'kWh', zoneCount: 2, exportZones: [1] };
  const { lines } = withShape(tariffFormOf('2025-01-01').tariff, 'monthly', meter, 'EUR', '2025-01-01');
  expect(lines.map(({ kind, isCredit }) => (isCredit ? 'feed-in' : kind))).toEqual([
    'unit',
    'fixed',
    'percent',
    'feed-in',
  ]);
  expect(['unit', 'fixed', 'discount', 'tax'].map((added) => placeFor(added, lines))).toEqual([1, 2, 2, 3]);
});

test('cents apply to prices per unit and per day, and an empty line is left out', () => {
  const lines = [
    priced('19.349'),
    { kind: 'minimum' },
    priced('22,63', { kind: 'fixed', per: 'day' }),
    priced('−2', { kind: 'fixed' }),
    priced('5', { kind: 'percent', isCredit: true, of: [1, 2] }),
  ];
  expect(read(lines, { inCents: true })).toMatchObject([
    { price: '0.19349' },
    { price: '0.2263' },
    { price: '-2' },
    { percent: '-5', of: [1] },
  ]);
});

test.each([
  [[{}], {}, 1, /^lines.0.steps.0.price: Enter a number/],
  [[priced('1', { zones: [0] }), { zones: [1] }], {}, 2, /^lines.1.steps.0.price: Enter a number/],
  [[priced('1', { zones: [0] })], {}, 2, /Zone 2 has no price/],
  [[stepped(['50', '1'], ['50', '2'], ['', '3'])], {}, 1, /^lines.0.steps.1.upTo: Each limit counts from 0/],
  [[stepped(['50', '1'])], {}, 1, /^lines.0.steps.1.price: Enter a number/],
  [[priced('1.23456')], { inCents: true }, 1, /at most 4 decimal places/],
  [[priced('5', { kind: 'percent', of: [1] }), priced('1')], {}, 1, /^lines.0.*only apply to lines above/],
  [[priced('1')], { converts: true }, 1, /^factors.0: Enter a number/],
  [[priced('1')], { converts: true, divisor: '0,0' }, 1, /^divisor: A conversion cannot use 0/],
])('a fault is named beside its field (%#)', (lines, fields, zoneCount, message) => {
  expect(read(lines, fields, zoneCount)).toMatch(message);
});
