import { stampAfter } from '@meters/core';
import { CellRows, cellsOf, changesOf, lastStampOf, stateOfCells, valuesOf, winningCells } from './cells';
import { newReading, someDay } from './user';

// A model of release 1.0: what its screens wrote for payments, and how it queued, merged and stored that.

const UNSET = { paid: false, orphaned: false };

const paidGroup = (paid, paidOn, sum, paymentId = null) => ({
  paid,
  paidOn,
  paidAmount: sum && String(sum),
  paymentId,
});
const paidSoFar = ({ paid, paidAmount }) => (paid ? Number(paidAmount) : 0);
const onReading = ({ id }, fields) => ({ table: 'reading', id, fields });

const photoOn = (world, { id: ownerId }, paymentId = null) => ({
  table: 'attachment',
  id: world.newId(),
  fields: { ownerType: 'reading', ownerId, paymentId, width: 4, height: 3 },
});

/** The next reading is handed the sum and the photos. With none, or with nothing paid, the photos go too. */
function deleteReading(_, rows, reading) {
  const later = rows
    .live('reading')
    .filter(
      ({ id, meterId, takenOn }) => id !== reading.id && meterId === reading.meterId && takenOn >= reading.takenOn,
    );
  const heir = reading.paid && later.sort((a, b) => a.takenOn.localeCompare(b.takenOn))[0];
  const photos = rows.live('attachment').filter(({ ownerId }) => ownerId === reading.id);
  const passOn = ({ id, paymentId }) => ({
    table: 'attachment',
    id,
    fields: { ownerType: 'reading', ownerId: heir.id, paymentId },
  });
  const orphan = ({ id }) => ({ table: 'attachment', id, fields: { orphaned: true }, deleted: true });
  return [
    ...(heir
      ? [
          onReading(
            heir,
            paidGroup(
              true,
              reading.paidOn,
              paidSoFar(reading) + paidSoFar(heir) || null,
              heir.paymentId ?? reading.paymentId,
            ),
          ),
        ]
      : []),
    ...photos.map(heir ? passOn : orphan),
    { table: 'reading', id: reading.id, deleted: true },
  ];
}

function pay(world, readings, paymentId) {
  const paidOn = someDay(world);
  return [
    ...readings.map((one) =>
      onReading(one, paidGroup(true, paidOn, paidSoFar(one) + 1 + world.below(90), paymentId ?? one.paymentId)),
    ),
    photoOn(world, readings[0], paymentId),
  ];
}

const ACTS = [
  (world, _, { meterId }) => [{ table: 'reading', id: world.newId(), fields: { meterId, ...newReading(world) } }],
  (world, _, reading) => pay(world, [reading]),
  (world, rows, reading) =>
    pay(
      world,
      rows.live('reading').filter(({ id }) => id === reading.id || world.random() < 0.2),
      world.newId(),
    ),
  (world, _, reading) => [onReading(reading, paidGroup(true, world.pick([null, reading.takenOn]), null))],
  (_, __, reading) => [onReading(reading, paidGroup(false, null, null, reading.paymentId))],
  (world, _, reading) => [photoOn(world, reading)],
  deleteReading,
];

export function createOldPhone(world, now) {
  const [synced, rows] = [new CellRows(), new CellRows()];
  const unsent = (key) => winningCells(key.split('/')[0], synced.get(key) ?? {}, rows.get(key));
  let undo = [];

  const phone = {
    /** Gives the changes that it queued. */
    save(edits) {
      undo = [];
      return edits.map(({ table, id, fields = {}, deleted }) => {
        const before = rows.get(`${table}/${id}`);
        const updatedAt = stampAfter(now(), lastStampOf(before ?? {}));
        const change = {
          table,
          id,
          fields,
          updatedAt,
          ...(deleted !== undefined && { deletedAt: deleted ? updatedAt : null }),
        };
        rows.merge(`${table}/${id}`, cellsOf(change));
        const earlier = Object.keys(fields).map((field) => [
          field,
          valuesOf(before ?? {})[field] ?? UNSET[field] ?? null,
        ]);
        undo.push(
          before
            ? { table, id, fields: Object.fromEntries(earlier), deleted: deleted === undefined ? undefined : !deleted }
            : { table, id, deleted: true },
        );
        return change;
      });
    },

    act() {
      const reading = world.pick(rows.live('reading'));
      return phone.save(reading ? world.pick(ACTS)(world, rows, reading) : []);
    },

    undo: () => phone.save(undo),

    queue: () =>
      [...rows.keys()].flatMap((key) =>
        changesOf(unsent(key)).map((change) => ({ table: key.split('/')[0], id: key.split('/')[1], ...change })),
      ),

    confirm(key, cells) {
      synced.merge(key, cells);
      rows.merge(key, cells);
    },

    diskEntries: (epoch) => [
      ['format', '1'],
      ['meta/cursor', JSON.stringify({ epoch, lastSyncAt: new Date(0).toISOString(), more: false, setAsideCount: 0 })],
      ...[...rows.keys()].map((key) => [
        key,
        JSON.stringify({
          synced: synced.has(key) ? stateOfCells(synced.get(key)) : undefined,
          queue: changesOf(unsent(key)),
        }),
      ]),
    ],
  };
  return phone;
}
