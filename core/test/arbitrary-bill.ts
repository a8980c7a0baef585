import fc from 'fast-check';
import { addDays, CHARGE_PERIODS, CYCLE_MONTHS, toDecimal } from '../src';

export const START = '2023-11-20';

const decimal = (min, max) =>
  fc.bigInt({ min: BigInt(min * 1e6), max: BigInt(max * 1e6) }).map((value) => toDecimal(value));
const period = fc.constantFrom(...CHARGE_PERIODS);
const rounding = fc.record({
  mode: fc.constantFrom('half-up', 'down', 'up'),
  step: fc.constantFrom('0.01', '0.05', '1'),
});
const steps = fc
  .tuple(decimal(0, 2), decimal(0, 2), decimal(0, 2))
  .map((prices) => prices.map((price, index) => ({ upTo: ['4', '90', null][index], price })));
const lineOf = (kind, fields) => fc.record({ kind: fc.constant(kind), name: fc.constant(''), ...fields });

const line = fc.oneof(
  lineOf('unit', { price: decimal(-1, 2), times: decimal(0, 2) }),
  lineOf('unit', { tiers: steps, limitsPer: period, zones: fc.constantFrom([0], [1]), sharedLimits: fc.boolean() }),
  lineOf('unit', { bands: steps, limitsPer: period, quantityRounding: fc.option(rounding) }),
  lineOf('fixed', { price: decimal(-5, 20), per: period }),
  lineOf('fixed', { bands: steps, per: period }),
  lineOf('percent', { percent: decimal(-10, 25), rounding: fc.option(rounding) }),
  lineOf('minimum', { price: decimal(0, 90) }),
);

const dayWithin = (days) => fc.nat(days).map((after) => addDays(START, after));

export const itemisedVersion = fc.record({
  validFrom: dayWithin(400),
  lines: fc.array(line, { minLength: 1, maxLength: 6 }),
  cycle: fc.record({
    months: fc.constantFrom(...CYCLE_MONTHS),
    billedOn: fc.oneof(fc.constant('2023-12-31'), dayWithin(90)),
  }),
  factors: fc.array(decimal(0.5, 12), { maxLength: 2 }),
  divisor: fc.constantFrom(null, '3.6'),
  quantityRounding: fc.option(rounding),
  lineRounding: fc.option(rounding),
  totalRounding: rounding,
});

const plainVersion = fc.record({
  validFrom: dayWithin(400),
  zoneRates: fc.tuple(decimal(0, 2), decimal(0, 2)),
  split: fc.boolean(),
});

/** A two-zone meter that is read at uneven times, under plain and itemised versions. `ledgerOf` takes it. */
export const billedHistory = fc.record({
  meter: fc.record({ zoneCount: fc.constant(2), fixedFee: fc.option(decimal(0, 20)), feeBasis: fc.constant('month') }),
  tariffs: fc
    .array(fc.oneof(itemisedVersion, itemisedVersion, plainVersion), { minLength: 1, maxLength: 4 })
    .map(([first, ...later]) => [{ ...first, validFrom: START }, ...later]),
  readings: fc
    .array(fc.tuple(fc.integer({ min: 1, max: 45 }), fc.nat(90_000), fc.nat(90_000)), {
      minLength: 3,
      maxLength: 20,
      size: 'max',
    })
    .map((gaps) => {
      let reached = [0, 0, 0];
      return gaps.map((gap) => {
        const [days, ...counters] = (reached = reached.map((value, index) => value + gap[index]));
        return { takenOn: addDays(START, days), values: counters.map((counter) => (counter / 1000).toFixed(3)) };
      });
    }),
});
