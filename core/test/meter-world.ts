import { deleteReading, insert, saveReading, toMoney } from '../src';
import { idOf, makeWorld } from './world';

export const meterId = idOf(2);

/** The 1st of a month of 2026, or with a half its 15th. */
export const day = (month) => `2026-${String(Math.floor(month)).padStart(2, '0')}-${month % 1 ? '15' : '01'}`;
export const idOn = (month) => idOf(100 + month * 10);

export const toValues = (values) => [values].flat().map(String);

export const ROLLED = { rollover: true, rolloverDigits: 5 };
export const replaced = (oldFinal, newStart) => ({
  replacement: { oldFinal: toValues(oldFinal), newStart: toValues(newStart), oldSerial: 'OLD', oldCapacity: 5 },
});

/** A five-digit meter with a reading on the 1st of each month, stored as format 1 stored them. */
export function meterWith(readings, { rate = '1.2', zoneCount = 1, ...fields } = {}) {
  const meter = { householdId: idOf(1), name: 'Water', utility: 'cold-water', unit: 'm³', digitCapacity: 5, zoneCount };
  const world = makeWorld([
    insert('household', idOf(1), { name: 'Flat' }),
    insert('meter', meterId, { ...meter, ...fields }),
    insert('tariff', idOf(3), { meterId, validFrom: '2000-01-01', zoneRates: Array(zoneCount).fill(rate) }),
    ...readings.map((reading, index) => {
      const { values, ...event } = reading.constructor === Object ? reading : { values: reading };
      return insert('reading', idOn(index + 1), {
        meterId,
        takenOn: day(index + 1),
        values: toValues(values),
        ...event,
      });
    }),
  ]);
  const save = (month, values, typed = {}, choices = {}) =>
    world.run(
      saveReading,
      { meterId, readingId: idOn(month), takenOn: day(month), values: toValues(values), ...typed },
      { effects: 'save', ...choices },
    );
  return Object.assign(world, {
    add: save,
    edit: save,
    remove: (month) => world.run(deleteReading, { meterId, readingId: idOn(month) }, { deletion: 'delete' }),
    /** Stores a reading as sync would, with no check. Gives its id. */
    receive(month, values, event = {}) {
      const id = world.context().newId();
      world.save([insert('reading', id, { meterId, takenOn: day(month), values: toValues(values), ...event })]);
      return id;
    },
    readings: () => world.ledger(meterId).entries.map(({ reading }) => reading),
    shown: () =>
      world.ledger(meterId).entries.map(({ amount, status }) => (amount === null ? status : toMoney(amount))),
  });
}
