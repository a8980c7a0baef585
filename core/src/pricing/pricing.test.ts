import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { billedHistory, itemisedVersion, START } from '../../test/arbitrary-bill';
import { arbitraryLedger } from '../../test/arbitrary-ledger';
import cases from '../../test/bill-cases.json';
import { ledgerOf } from '../../test/run-case';
import { buildLedger, changeLedger, draftEntry, missingPricesFrom, totalAmount } from '../ledger';
import { CHANGED_FIELDS, DEFAULT_TERMS, MAX_PRICE_STEPS, MAX_TARIFF_LINES } from '../schemas';
import { CENT, monthsBetween, ONE, sum, toFixed } from '../values';
import { calculationOf, linesOf, remedyFor, tariffProblem } from '.';

const amountsOf = (history) => ledgerOf(history).entries.map(({ amount }) => amount);
const caseNamed = (wanted) => cases.find(({ name }) => name === wanted);

describe('in any history', () => {
  test('a reading’s lines add up to its amount, but for the rounding of the total', () => {
    fc.assert(
      fc.property(billedHistory, (history) => {
        for (const entry of ledgerOf(history).entries.slice(1)) {
          const { lines, rounding } = linesOf(entry);
          const steps = [entry.bill, entry.billBefore].map((bill) => toFixed(bill?.tariff.totalRounding.step ?? '0'));
          expect(sum(lines.map(({ amount }) => amount)) + rounding).toBe(entry.amount);
          expect(Math.abs(Number(rounding))).toBeLessThanOrEqual(Number(sum(steps)) + lines.length);
        }
      }),
    );
  });

  test('an extra reading that closes no bill leaves the bills of one version alone', () => {
    fc.assert(
      fc.property(billedHistory, itemisedVersion, ({ meter, readings }, version) => {
        const tariffs = [{ ...version, validFrom: START }];
        const { entries } = ledgerOf({ meter, tariffs, readings });
        // A reading closed no bill if the next one is on the same bill.
        const closing = readings.filter((_, index) => !entries[index + 1]?.billBefore);
        expect(totalAmount(ledgerOf({ meter, tariffs, readings: closing }).entries)).toBe(totalAmount(entries));
      }),
    );
  });

  test('a new latest reading changes no earlier amount, and its form shows what it will get', () => {
    fc.assert(
      fc.property(billedHistory, (history) => {
        const before = ledgerOf({ ...history, readings: history.readings.slice(0, -1) });
        const { amount } = draftEntry(before, ledgerOf(history).entries.at(-1).reading);
        expect([...before.entries.map((entry) => entry.amount), amount]).toEqual(amountsOf(history));
      }),
    );
  });

  test('adding or deleting a version gives the amounts of a ledger built afresh', () => {
    fc.assert(
      fc.property(billedHistory, fc.nat(), (history, pick) => {
        const all = ledgerOf(history);
        const readings = all.entries.map(({ reading }) => reading);
        const fewer = buildLedger(all.meter, all.tariffs.toSpliced(pick % all.tariffs.length, 1), readings);
        const amounts = ({ entries }) => entries.map(({ amount }) => amount);
        expect(amounts(changeLedger(fewer, { tariffs: all.tariffs }))).toEqual(amounts(all));
        expect(amounts(changeLedger(all, { tariffs: fewer.tariffs }))).toEqual(amounts(fewer));
      }),
    );
  });

  test('a plain tariff gives Σ(consumption × rate) + fee, rounded once, as release 1.0 does', () => {
    fc.assert(
      fc.property(arbitraryLedger, ({ meter, tariffs, entries }) => {
        for (const { reading, previous, consumption, amount } of entries) {
          if (!previous || !consumption) continue;
          const rates = tariffs.findLast(({ validFrom }) => validFrom <= reading.takenOn)?.zoneRates ?? [];
          const fees = meter.feeBasis === 'month' ? monthsBetween(previous.takenOn, reading.takenOn) : 1;
          const use = sum(consumption.map((quantity, zone) => quantity * toFixed(rates[zone] ?? '0')));
          const exact = use + toFixed(meter.fixedFee ?? '0') * BigInt(fees) * ONE;
          const rounded = ((exact + (CENT * ONE) / 2n) / (CENT * ONE)) * CENT;
          expect(amount).toBe(rates.length === meter.zoneCount ? rounded : null);
        }
      }),
    );
  });
});

const USE = { kind: 'unit', name: '', price: '1' };
const tiers = (...limits) => ({ kind: 'unit', name: '', tiers: limits.map((upTo) => ({ upTo, price: '1' })) });
const version = (fields) => ({
  ...DEFAULT_TERMS,
  validFrom: '2025-01-01',
  cycle: { months: 1, billedOn: '2025-01-31' },
  lines: [USE],
  ...fields,
});
const oneMonth = (fields, used = '10') =>
  ledgerOf({
    tariffs: [version(fields)],
    readings: [
      { takenOn: '2025-01-31', values: ['0'] },
      { takenOn: '2025-02-28', values: [used] },
    ],
  }).entries[1];

test.each([
  ['no-lines', { lines: [] }],
  ['no-cycle', { cycle: null }],
  ['zero-factor', { divisor: '0.0' }],
  ['zero-rounding', { totalRounding: { mode: 'up', step: '0' } }],
  ['no-price', { lines: [{ kind: 'fixed', name: '', per: 'day' }] }],
  ['no-price', { lines: [{ ...tiers(null), price: '1' }] }],
  ['unknown-zone', { lines: [{ ...USE, zones: [1] }] }],
  ['step-order', { lines: [tiers('200', '100', null)] }],
  ['last-step', { lines: [tiers('100', '200')] }],
  ['last-step', { lines: [tiers()] }],
  ['later-line', { lines: [USE, { kind: 'percent', name: '', percent: '5', of: [1] }] }],
])('a version with the problem %s prices nothing', (cause, fields) => {
  expect(tariffProblem(version(fields), 1).cause).toBe(cause);
  expect(oneMonth(fields)).toMatchObject({ status: 'no-tariff', amount: null });
});

test('a new version starts at the first unpriced reading, or replaces the version that cannot price it', () => {
  const readings = ['2025-01-31', '2025-02-28'].map((takenOn) => ({ takenOn, values: ['0'] }));
  const starts = [[], [version({ lines: [] })], [version({})]].map((tariffs) =>
    missingPricesFrom(ledgerOf({ tariffs, readings })),
  );
  expect(starts).toEqual(['2025-02-28', '2025-01-01', undefined]);
});

test('lines and steps past their limits are not stored', () => {
  const takes = (lines) => CHANGED_FIELDS.tariff.safeParse({ lines }).success;
  const longest = tiers(...Array(MAX_PRICE_STEPS - 1).fill('1'), null);
  expect(takes(Array(MAX_TARIFF_LINES).fill(longest))).toBe(true);
  expect(takes(Array(MAX_TARIFF_LINES + 1).fill(USE))).toBe(false);
  expect(takes([tiers(...Array(MAX_PRICE_STEPS).fill('1'), null)])).toBe(false);
});

test.each([
  ['half-up', '1', '-1'],
  ['half-up', '1.005', '-1.01'],
  ['down', '1.009', '-1'],
  ['up', '1.001', '-1.01'],
])('rounding %s takes a credit of %s to %s', (mode, used, amount) => {
  const fields = { lines: [{ ...USE, price: '-1' }], lineRounding: { mode, step: '0.01' } };
  expect(oneMonth(fields, used).amount).toBe(toFixed(amount));
});

test('a reading between two bills knows when its bill ends, and how much is left at its price', () => {
  const { entries } = ledgerOf(caseNamed('the same two bills with extra readings'));
  const { endsOn, parts } = calculationOf(entries[2].bill);
  expect([endsOn, parts[0].lines[0].left]).toEqual(['2025-02-25', 10n * ONE]);
  expect(calculationOf(entries[4].bill).endsOn).toBeNull();
});

describe('trying a paper bill', () => {
  function remedy(name, terms = {}, paper = {}, offBy = 0n) {
    const { meter, tariffs, entries } = ledgerOf(caseNamed(name));
    const { previous, reading, consumption, amount } = entries[1];
    const interval = { after: previous.takenOn, through: reading.takenOn, use: consumption, ...paper };
    return remedyFor(meter, { ...tariffs[0], ...terms }, interval, amount + offBy);
  }

  test('finds nothing to change where it matches, and no excuse for a wrong price', () => {
    expect(remedy('gb-electricity-2021')).toEqual({});
    expect(remedy('gb-electricity-2021', {}, {}, toFixed('3.33'))).toBeNull();
  });

  test('notices that the bill counts both end days', () => {
    expect(remedy('gb-electricity-2021', {}, { after: '2021-09-30' })).toEqual({ bothEndDays: true });
  });

  test('finds the supplier’s rounding', () => {
    expect(remedy('us-cbb-water', { quantityRounding: null })).toEqual({ quantityRounding: { mode: 'up', step: '1' } });
    expect(remedy('jp-kumamoto-water', { totalRounding: DEFAULT_TERMS.totalRounding })).toEqual({
      totalRounding: { mode: 'down', step: '1' },
    });
  });

  test('finds the length of the bill', () => {
    expect(remedy('vn-evn-2015', {}, { after: '2015-04-15' })).toEqual({
      cycle: { months: 3, billedOn: '2015-07-15' },
    });
  });
});
