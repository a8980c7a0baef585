import { randomUUID } from 'node:crypto';
import { insert, SETTINGS_ID } from '@meters/core';
import { splitPayment } from '../../core/test/split-payment';

const toValues = (values) => [values].flat().map(String);

/**
 * The edits that store a household, for `startApp` in Jest and in the browser.
 * A meter takes its own fields, plus `tariffs: { validFrom: rates | itemised terms }` and `readings: { takenOn: values | fields }`.
 * A reading with `paid` gets a payment under its own id.
 */
export function home(meters = [], { name = 'Flat', id: householdId = randomUUID(), currency = 'USD' } = {}) {
  return [
    insert('settings', SETTINGS_ID, { currency }),
    insert('household', householdId, { name }),
    ...meters.flatMap(({ id: meterId = randomUUID(), tariffs = {}, readings = {}, ...fields }, position) => [
      insert('meter', meterId, {
        householdId,
        name: 'Electricity',
        utility: 'electricity',
        unit: 'kWh',
        zoneCount: 1,
        digitCapacity: 6,
        createdAt: new Date(position).toISOString(),
        ...fields,
      }),
      ...Object.entries(tariffs).map(([validFrom, rates]) =>
        insert('tariff', randomUUID(), {
          meterId,
          validFrom,
          ...(rates.lines ? rates : { zoneRates: toValues(rates) }),
        }),
      ),
      ...Object.entries(readings).flatMap(([takenOn, reading]) => {
        const {
          id = randomUUID(),
          values,
          ...rest
        } = typeof reading === 'object' && !Array.isArray(reading) ? reading : { values: reading };
        const { reading: own, payment } = splitPayment(rest);
        return [
          insert('reading', id, { meterId, takenOn, values: toValues(values), ...own }),
          ...(payment ? [insert('payment', id, { meterId, readingId: id, ...payment })] : []),
        ];
      }),
    ]),
  ];
}

/** Day at 5.00 and night at 2.00 a unit. */
export const twoZoneMeter = (readings = {}) => ({
  zoneCount: 2,
  zoneNames: ['Day', 'Night'],
  tariffs: { '2024-01-01': ['5', '2'] },
  readings,
});
