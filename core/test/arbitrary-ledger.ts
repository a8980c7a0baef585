import fc from 'fast-check';
import { addDays, toDecimal } from '../src';
import { ledgerOf } from './run-case';

const millionths = (max) => fc.bigInt({ min: 0n, max });

/** A meter with uneven intervals, price changes, fees, unpriced stretches, duplicates and slips. */
export const arbitraryLedger = fc
  .integer({ min: 1, max: 4 })
  .chain((zoneCount) => {
    const perZone = (value) => fc.array(value, { minLength: zoneCount, maxLength: zoneCount });
    return fc.record({
      id: fc.uuid(),
      zoneCount: fc.constant(zoneCount),
      fee: fc.option(millionths(30_000_000n)),
      feeBasis: fc.constantFrom('month', 'reading'),
      steps: fc.array(
        fc.record({
          days: fc.oneof(fc.integer({ min: 0, max: 3 }), fc.integer({ min: 20, max: 120 })),
          use: perZone(millionths(900_000_000n)),
          slip: fc.integer({ min: 0, max: 15 }).map((draw) => draw === 15),
        }),
        { maxLength: 30, size: 'max' },
      ),
      tariffs: fc.array(
        fc.record({
          after: fc.integer({ min: -200, max: 600 }),
          rates: fc.oneof({ weight: 6, arbitrary: perZone(millionths(9_000_000n)) }, fc.constant([1n, 1n, 1n])),
        }),
        { maxLength: 4 },
      ),
    });
  })
  .map(({ id, zoneCount, fee, feeBasis, steps, tariffs }) => {
    const start = '2023-11-20';
    let takenOn = start;
    let counters = Array(zoneCount).fill(1n);
    return ledgerOf({
      meter: { id, zoneCount, feeBasis, fixedFee: fee === null ? null : toDecimal(fee) },
      tariffs: tariffs.map(({ after, rates }) => ({
        validFrom: addDays(start, after),
        zoneRates: rates.map((rate) => toDecimal(rate)),
      })),
      readings: steps.map(({ days, use, slip }) => {
        takenOn = addDays(takenOn, days);
        counters = counters.map((counter, zone) => counter + use[zone]);
        return { takenOn, values: counters.map((counter) => (slip ? '0' : toDecimal(counter))) };
      }),
    });
  });
