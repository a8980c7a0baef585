import {
  addDays,
  changeHousehold,
  changeMeter,
  createHousehold,
  createMeter,
  deleteHousehold,
  deleteMeter,
  deletePayment,
  deleteReading,
  deleteTariff,
  deletionOf,
  editPayment,
  insert,
  listDues,
  listPayments,
  ONE,
  payMeter,
  payReadings,
  plainCommand,
  saveReading,
  saveTariff,
  TABLES,
  update,
} from '@meters/core';
import { kindActs } from './kinds';
import { SUPPLIER_ACTS } from './suppliers';

const METER = { name: 'Gas', utility: 'gas', unit: 'm³', zoneCount: 1, digitCapacity: 6 };

/** For what the screens save as plain edits: notes, and photos by themselves. */
const saveEdits = plainCommand((_, edits) => edits);

/** There are few, so that two devices often pay one bill on one day. */
export const someDay = (world) => `2025-05-0${1 + world.below(3)}`;

/** Mostly in step with its date, and now and then a slip. */
export function newReading(world) {
  const days = world.below(40);
  return {
    takenOn: addDays('2025-01-01', days),
    values: [String(world.random() < 0.1 ? world.below(400) : days * 10)],
  };
}

const word = (world) => `Word ${world.below(1e6)}`;
const someSum = (world) => BigInt(1 + world.below(120)) * ONE;
const someTerms = (world) => ({
  ...TABLES.tariff.defaults,
  validFrom: newReading(world).takenOn,
  zoneRates: [String(1 + world.below(3))],
});
const photo = (id, holder) => insert('attachment', id, { ...holder, width: 4, height: 3 });

function paymentInput(world) {
  const receiptId = world.random() < 0.5 && world.newId();
  const receipts = (holder) => (receiptId ? [photo(receiptId, holder)] : []);
  return { paidOn: someDay(world), sum: world.pick([null, someSum(world)]), receipts };
}

function readingInput(world, meterId, readingId) {
  const photos = world.random() < 0.3 ? [photo(world.newId(), { ownerType: 'reading', ownerId: readingId })] : [];
  return {
    meterId,
    readingId,
    ...newReading(world),
    photos,
    payment: world.random() < 0.3 ? paymentInput(world) : undefined,
  };
}

/** How often, what it needs one of, the command, and its input. */
const ACTS = [
  ...kindActs(newReading),
  [
    1,
    null,
    createHousehold,
    (world) => ({ id: world.newId(), name: word(world), currency: world.pick(['EUR', 'USD']) }),
  ],
  [
    2,
    'household',
    changeHousehold,
    (world, seen) => ({ seen, name: world.pick([seen.name, word(world)]), addressLabel: word(world) }),
  ],
  [0.3, 'household', deleteHousehold, (_, { id }) => id],
  [
    2,
    'household',
    createMeter,
    (world, { id }) => ({ id: world.newId(), fields: { ...METER, householdId: id }, tariff: someTerms(world) }),
  ],
  [2, 'meter', changeMeter, (world, seen) => ({ seen, fields: { fixedFee: String(world.below(9)) } })],
  [0.7, 'meter', deleteMeter, (_, { id }) => id],
  [2, 'meter', saveTariff, (world, { id }) => ({ meterId: id, id: world.newId(), terms: someTerms(world) })],
  [1, 'tariff', saveTariff, (world, { id, meterId }) => ({ meterId, id, terms: someTerms(world) })],
  [1, 'tariff', deleteTariff, (_, { id }) => id],
  [12, 'meter', saveReading, (world, { id }) => readingInput(world, id, world.newId())],
  [6, 'reading', saveReading, (world, { id, meterId }) => readingInput(world, meterId, id)],
  [7, 'reading', deleteReading, (_, { id, meterId }) => ({ meterId, readingId: id })],
  [
    12,
    'dues',
    payReadings,
    (world, dues) => ({ readingIds: dues.map(({ entry }) => entry.reading.id), ...paymentInput(world) }),
  ],
  [
    3,
    'meter',
    payMeter,
    (world, { id }) => ({ meterId: id, ...paymentInput(world), sum: someSum(world), isRefund: world.random() < 0.5 }),
  ],
  [
    5,
    'payment',
    editPayment,
    (world, { id }) => ({
      paymentId: id,
      ...world.pick([{ sum: someSum(world) }, { paidOn: someDay(world) }, { note: word(world) }]),
    }),
  ],
  [5, 'payment', deletePayment, (_, { id }) => ({ paymentId: id })],
  [1, 'attachment', saveEdits, (_, { id }, { rows }) => deletionOf(rows, 'attachment', id)],
  [1, null, saveEdits, (world) => [insert('note', world.newId(), { title: word(world) })]],
  [
    8,
    'note',
    saveEdits,
    (world, note) => [update('note', note, { [world.pick(['title', 'body', 'body'])]: word(world) })],
  ],
  [1, 'note', saveEdits, (_, { id }, { rows }) => deletionOf(rows, 'note', id)],
  ...SUPPLIER_ACTS,
];
const TOTAL_WEIGHT = ACTS.reduce((total, [weight]) => total + weight, 0);

function subjectOf(world, { rows, view }, needs) {
  const ledgers = [...view.ledgers.values()];
  if (needs === 'payment') return world.pick(listPayments(ledgers));
  if (needs !== 'dues') return world.pick(rows.allLive(needs));
  const dues = listDues(ledgers).slice(0, 1 + world.below(3));
  return dues.length > 0 ? dues : undefined;
}

/** What a user might do next. None if the device lacks the rows for it. */
export function randomAct(world, context) {
  let left = world.random() * TOTAL_WEIGHT;
  const [, needs, command, inputOf] = ACTS.find(([weight]) => (left -= weight) <= 0);
  const subject = needs && subjectOf(world, context, needs);
  return subject === undefined ? undefined : { command, subject, input: inputOf(world, subject, context) };
}

/** A home with two meters and some readings, so that there is something to pay from the first step. */
export function firstEdits(world) {
  const householdId = world.newId();
  const meterEdits = (meterId) => [
    insert('meter', meterId, { ...METER, householdId }),
    insert('tariff', world.newId(), { meterId, validFrom: '2025-01-01', zoneRates: ['1'] }),
    ...[2, 10, 20, 30].map((days) =>
      insert('reading', world.newId(), { meterId, takenOn: addDays('2025-01-01', days), values: [String(days * 10)] }),
    ),
  ];
  return [
    insert('household', householdId, { name: 'Flat' }),
    ...[world.newId(), world.newId()].flatMap(meterEdits),
    insert('note', world.newId(), { title: 'First' }),
  ];
}
