import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  abs,
  CENT,
  COST_CAUSES,
  comparisonOf,
  consumptionSubject,
  costByMeter,
  costSubject,
  explainCost,
  figureOf,
  partsOfPeriod,
  readingsBehind,
  sum,
  totalAmount,
  yearPeriod,
} from '..';
import { arbitraryLedger } from '../../test/arbitrary-ledger';

const YEARS = Array.from({ length: 12 }, (_, index) => yearPeriod(2023 + index));
const ledgers = fc.array(arbitraryLedger, { minLength: 1, maxLength: 3 });
const months = fc.constantFrom(...YEARS.slice(0, 3).flatMap(partsOfPeriod));
const periods = fc.oneof(months, fc.constantFrom(...YEARS.slice(0, 4)));
const holds = (...args) => fc.assert(fc.property(...args), { numRuns: 60 });

describe.each(['days', 'reading'])('counting by %s', (counting) => {
  const partsIn = (subject, spans) =>
    subject.series.map((_, index) => sum(spans.map((span) => figureOf(subject, span, counting)?.parts[index] ?? 0n)));

  test('days add up to months, and months to years', () => {
    holds(ledgers, periods, (all, period) => {
      for (const subject of [consumptionSubject(all), costSubject(all)]) {
        expect(partsIn(subject, partsOfPeriod(period))).toEqual(partsIn(subject, [period]));
      }
    });
  });

  test("years add up to the ledger's totals", () => {
    holds(arbitraryLedger, (ledger) => {
      const zones = Array.from({ length: ledger.meter.zoneCount }, (_, zone) =>
        sum(ledger.entries.map(({ consumption }) => consumption?.[zone] ?? 0n)),
      );
      expect(partsIn(consumptionSubject([ledger]), YEARS)).toEqual(zones);
      expect(partsIn(costSubject([ledger]), YEARS)).toEqual([totalAmount(ledger.entries)]);
    });
  });

  test('the readings behind a figure add up to it', () => {
    holds(ledgers, periods, (all, period) => {
      for (const subject of [consumptionSubject(all), costSubject(all)]) {
        const { count, newest } = readingsBehind(subject, period, counting, 1000);
        expect(newest).toHaveLength(count);
        expect(count === 0 ? undefined : sum(newest.map(({ value }) => value))).toBe(
          figureOf(subject, period, counting)?.total,
        );
      }
    });
  });

  test('use and fees are whole cents, never negative, and add up to the cost', () => {
    holds(ledgers, periods, (all, period) => {
      const parts = costByMeter(all, period, counting).flatMap(({ use, fees }) => [use, fees]);
      expect(parts.filter((part) => part < 0n || part % CENT !== 0n)).toEqual([]);
      expect(sum(parts)).toBe(figureOf(costSubject(all), period, counting)?.total ?? 0n);
    });
  });

  test("a meter's lines add up to its cost, but for each reading's rounding", () => {
    holds(arbitraryLedger, periods, (ledger, period) => {
      for (const { total, lines } of costByMeter([ledger], period, counting)) {
        const { count } = readingsBehind(costSubject([ledger]), period, counting, 0);
        expect(abs(total - sum(lines.map(({ amount }) => amount)))).toBeLessThanOrEqual(BigInt(count + 1) * CENT);
      }
    });
  });

  test('the causes add up to the difference between the two totals, and rounding is only cents', () => {
    holds(ledgers, periods, fc.constantFrom(1, 12), (all, period, monthsBack) => {
      const comparison = comparisonOf(costSubject(all), period, monthsBack, counting);
      fc.pre(comparison !== null);
      const [now, before] = [period, comparison.against].map(
        (span) => figureOf(costSubject(all), span, counting).total,
      );
      const causes = explainCost(comparison);
      expect(sum(COST_CAUSES.map((cause) => causes[cause]))).toBe(now - before);
      expect(abs(causes.rounding)).toBeLessThan(50n * CENT);
    });
  });
});
