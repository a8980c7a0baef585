import { addDays } from '@meters/core';
import fc from 'fast-check';

export const DAYS = 14;
export const dayOf = (index) => addDays('2026-01-01', index * 9);
export const indexOfDay = (day) => Array.from({ length: DAYS }, (_, index) => dayOf(index)).indexOf(day);

export const KINDS = {
  counter: {},
  multiplied: { multiplier: '40' },
  solar: { exportZones: [1] },
  net: { counts: 'both' },
  tank: { counts: 'down' },
};

const pair = (arbitrary) => fc.tuple(arbitrary, arbitrary);

/** A counter starts near its top, so that it soon rolls over, or near 0, or in a range that another may share. */
const anyDevice = fc.record({
  digits: fc.constantFrom(4, 5),
  start: pair(
    fc.oneof(
      fc.integer({ min: -250, max: -1 }),
      fc.integer({ min: 0, max: 300 }),
      fc.integer({ min: 4000, max: 4300 }),
    ),
  ),
  isReset: fc.constantFrom(false, false, true),
});

/**
 * What a meter on the wall really shows on each day. A "run" is the time of one device, or that between two resets.
 * No run uses a whole lap of its counter, since no readings could show that.
 */
export const anyPhysicalMeter = (kind) =>
  fc
    .record({
      zoneCount: kind === 'solar' ? fc.constant(2) : fc.constantFrom(1, 2),
      first: anyDevice,
      changes: fc.uniqueArray(fc.tuple(fc.integer({ min: 1, max: DAYS - 1 }), anyDevice), {
        maxLength: 2,
        selector: ([day]) => day,
      }),
      halfDays: fc.array(pair(fc.integer({ min: 2, max: 30 })), { minLength: DAYS * 2, maxLength: DAYS * 2 }),
    })
    .map(({ zoneCount, first, changes, halfDays }) => {
      const wrap = (values, digits) => values.slice(0, zoneCount).map((value) => (value + 10 ** digits) % 10 ** digits);
      const runs = [{ digits: first.digits, serial: 'S0', multiplier: kind === 'multiplied' ? '40' : undefined }];
      let shown = wrap(first.start, first.digits);
      let delivered = 0;
      let used = shown.map(() => 0);
      let billed = used;
      const consume = (drawn) => {
        const amounts = drawn.map((amount) => (kind === 'net' ? (amount - 16) * 8 : amount));
        billed = billed.map((value, zone) => value + amounts[zone] * Number(runs.at(-1).multiplier ?? 1));
        shown = wrap(
          shown.map((value, zone) => value + amounts[zone]),
          runs.at(-1).digits,
        );
        used = used.map((value, zone) => value + amounts[zone]);
      };
      const days = Array.from({ length: DAYS }, (_, index) => {
        consume(halfDays[index * 2]);
        const device = changes.find(([day]) => day === index)?.[1];
        if (device && kind === 'tank') delivered += device.isReset ? 25 : 500;
        else if (device) {
          const oldFinal = shown.map(String);
          // One reading wraps at one number of digits.
          const digits = kind === 'net' || device.start.some((value) => value < 0) ? runs.at(-1).digits : device.digits;
          shown = wrap(device.isReset ? [0, 0] : device.start, digits);
          const replacement = { oldFinal, newStart: shown.map(String), ...(device.isReset && { reset: true }) };
          runs.push({
            ...(device.isReset
              ? runs.at(-1)
              : { digits, serial: `S${index}`, multiplier: runs[0].multiplier && String(index) }),
            replacement,
          });
        }
        consume(halfDays[index * 2 + 1]);
        const values = kind === 'tank' ? used.map((quantity) => 1000 + delivered - quantity) : shown;
        return { values: values.map(String), used, billed, delivered, run: runs.length - 1 };
      });
      const between = (total) => (from, to) => days[to][total].map((value, zone) => value - days[from][total][zone]);
      return { fields: KINDS[kind], zoneCount, days, runs, trueRun: between('used'), trueUse: between('billed') };
    });
