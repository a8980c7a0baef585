import {
  addDays,
  balanceOf,
  indexPhotos,
  insert,
  listPayments,
  payReadings,
  receiptsOf,
  toFixed,
  toMoney,
} from '../src';
import { sayYes, idOf, makeWorld } from './world';

export const [HOME, WATER, GAS, WATER_TARIFF, GAS_TARIFF] = [1, 2, 3, 4, 5].map(idOf);

/** One unit a day at a price of 1, so a reading's value gives its date and its id too. */
export const dayOf = (value) => addDays('2024-01-01', value);
export const water = (value) => idOf(10_000 + value);
export const gas = (value) => idOf(20_000 + value);
export const photo = (number, holder) =>
  insert('attachment', idOf(30_000 + number), { width: 1, height: 1, ...holder });

const meter = (id, tariffId, name, readingId, values) => [
  insert('meter', id, { householdId: HOME, name, utility: 'other', unit: 'm³', zoneCount: 1, digitCapacity: 6 }),
  insert('tariff', tariffId, { meterId: id, validFrom: '2020-01-01', zoneRates: ['1'] }),
  ...values.map((value) =>
    insert('reading', readingId(value), { meterId: id, takenOn: dayOf(value), values: [`${value}`] }),
  ),
];

export const agree = sayYes;

export function payingWorld(waterValues, gasValues = []) {
  const world = makeWorld([
    insert('household', HOME, { name: 'Flat' }),
    ...meter(WATER, WATER_TARIFF, 'Water', water, waterValues),
    ...meter(GAS, GAS_TARIFF, 'Gas', gas, gasValues),
  ]);
  const payments = () => listPayments([...world.view.ledgers.values()]).reverse();
  return Object.assign(world, {
    payments,
    pay: (readingIds, sum, paidOn = '2026-01-05', receipt = undefined) =>
      world.run(
        payReadings,
        {
          readingIds: [readingIds].flat(),
          paidOn,
          sum: sum === null ? null : toFixed(`${sum}`),
          receipts: (holder) => (receipt === undefined ? [] : [photo(receipt, holder)]),
        },
        agree,
      ),
    /** Each payment's day, sum and receipts, oldest first. */
    shown: () =>
      payments().map((payment) => [
        payment.day,
        toMoney(payment.total),
        ...receiptsOf(indexPhotos(world.view.attachments), payment).map(({ id }) => Number(id.slice(-4))),
      ]),
    dues: (meterId = WATER) => balanceOf(world.ledger(meterId)).standings.map(({ due }) => Number(toMoney(due))),
    /** The due, or the credit as a figure below zero. */
    owed(meterId = WATER) {
      const { due, credit } = balanceOf(world.ledger(meterId));
      return Number(toMoney(due - credit));
    },
  });
}
