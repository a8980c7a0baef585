import { archiveMeter, changeMeter, createMeter, markSent, saveReading, TABLES } from '@meters/core';

const TERMS = { ...TABLES.tariff.defaults, validFrom: '2025-01-01' };
const MONTHLY = {
  cycle: { months: 1, billedOn: '2025-01-01' },
  lines: [{ name: '', kind: 'fixed', price: '20', per: 'bill' }],
};

const beside = (world, { householdId, utility, unit }, fields, terms) => ({
  id: world.newId(),
  fields: { householdId, name: 'Extra', utility, unit, zoneCount: 1, digitCapacity: 6, ...fields },
  tariff: { ...TERMS, ...terms },
});

const firstBillOn = (world) => `2025-03-0${1 + world.below(5)}`;

function otherKind(world, { source, zoneCount }) {
  if (source === 'none') return { firstBillOn: firstBillOn(world) };
  if (zoneCount > 1) return { exportZones: world.pick([[], [1]]) };
  return world.pick([{ counts: 'both' }, { counts: 'down' }, { counts: 'up' }, { multiplier: '2' }]);
}

/** What users do with the other kinds of meter. Each is like one of `ACTS`. */
export const kindActs = (newReading) => [
  [
    2,
    'meter',
    createMeter,
    (world, meter) =>
      beside(world, meter, { source: 'derived', inputs: [{ meterId: meter.id, sign: 1 }] }, { zoneRates: ['2'] }),
  ],
  [
    1,
    'meter',
    createMeter,
    (world, meter) => beside(world, meter, { source: 'none', firstBillOn: firstBillOn(world) }, MONTHLY),
  ],
  [
    0.5,
    'meter',
    createMeter,
    (world, meter) =>
      beside(
        world,
        meter,
        { zoneCount: 2, exportZones: [1] },
        { ...MONTHLY, lines: [{ name: '', kind: 'unit', price: '-1', zones: [1] }, ...MONTHLY.lines] },
      ),
  ],
  [2, 'meter', changeMeter, (world, seen) => ({ seen, fields: otherKind(world, seen) })],
  [0.5, 'meter', archiveMeter, (_, meter) => ({ meter, archived: !meter.archived })],
  [
    3,
    'meter',
    saveReading,
    (world, { id, zoneCount, counts }) => {
      const { takenOn, values } = newReading(world);
      const added = counts === 'down' ? ['400'] : null;
      return { meterId: id, readingId: world.newId(), takenOn, values: Array(zoneCount).fill(values[0]), added };
    },
  ],
  [
    1,
    'meter',
    markSent,
    (_, { id }, { view }) =>
      view.ledgers
        .get(id)
        ?.entries.slice(-1)
        .map(({ reading }) => reading) ?? [],
  ],
];
