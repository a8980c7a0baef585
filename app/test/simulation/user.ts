import { deletionOf, insert, SETTINGS_ID } from '@meters/core';

const NEW_ROWS = {
  household: ({ word }) => ({ name: word() }),
  meter: ({ word, idOf }) => ({
    householdId: idOf('household'),
    name: word(),
    utility: 'gas',
    unit: 'm³',
    zoneCount: 1,
    digitCapacity: 6,
  }),
  tariff: ({ idOf, day, figure }) => ({ meterId: idOf('meter'), validFrom: day(), zoneRates: [figure()] }),
  reading: ({ idOf, day, figure }) => ({
    meterId: idOf('meter'),
    takenOn: day(),
    values: [figure()],
  }),
  payment: ({ idOf, day, figure, payment }) => ({
    meterId: idOf('meter'),
    paid: true,
    paidOn: day(),
    paidAmount: figure(),
    paymentId: payment(),
  }),
  note: ({ word }) => ({ title: word() }),
  attachment: ({ idOf, payment }) => ({
    ownerType: 'reading',
    ownerId: idOf('reading'),
    paymentId: payment(),
    width: 4,
    height: 3,
  }),
};

const CHANGES = [
  ['household', ({ word }) => ({ name: word() })],
  ['household', ({ word }) => ({ addressLabel: word() })],
  ['meter', ({ figure }) => ({ fixedFee: figure() })],
  ['tariff', ({ figure }) => ({ zoneRates: [figure()] })],
  ['reading', ({ figure }) => ({ values: [figure()] })],
  ['reading', ({ day }) => ({ takenOn: day() })],
  ['payment', ({ day, payment }) => ({ paid: true, paidOn: day(), paymentId: payment() })],
  ['reading', ({ day }) => ({ submittedAt: `${day()}T12:00:00.000Z` })],
  ['note', ({ word }) => ({ title: word() })],
  ['note', ({ word }) => ({ body: word() })],
  ['attachment', ({ idOf }) => ({ ownerId: idOf('reading') })],
];

const uuidOf = (serial) => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

/** What a user might save next on a device that holds `records`. None if the device lacks the rows for it. */
export function randomEdits(world, records) {
  let isPossible = true;
  const some = {
    word: () => `Word ${++world.serial}`,
    figure: () => String(world.below(1000)),
    day: () => `2025-01-${10 + world.below(20)}`,
    payment: () => world.pick([null, uuidOf('a'), uuidOf('b')]),
    idOf(table) {
      const row = world.pick(records.allLive(table));
      isPossible &&= row !== undefined;
      return row?.id;
    },
  };

  function choose() {
    const kind = world.random();
    const table = world.pick(Object.keys(NEW_ROWS));
    if (kind < 0.03) return [insert('settings', SETTINGS_ID, { currency: world.pick(['EUR', 'USD', 'CZK']) })];
    if (kind < 0.15) return deletionOf(records, table, some.idOf(table));
    if (kind < 0.45) return [insert(table, uuidOf(++world.serial), NEW_ROWS[table](some))];
    const [changed, fieldsOf] = world.pick(CHANGES);
    return [{ table: changed, id: some.idOf(changed), fields: fieldsOf(some) }];
  }

  const edits = choose();
  return isPossible ? edits : [];
}

/** A home with a receipt, so that every kind of edit is possible from the first step. */
export function firstEdits(world) {
  const ids = {};
  const some = {
    word: () => 'First',
    figure: () => '1',
    day: () => '2025-01-01',
    payment: () => uuidOf('a'),
    idOf: (table) => ids[table],
  };
  return Object.entries(NEW_ROWS).map(([table, fieldsOf]) =>
    insert(table, (ids[table] = uuidOf(++world.serial)), fieldsOf(some)),
  );
}
