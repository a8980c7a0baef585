import { balanceOf, indexPhotos, listPayments, photosOfReading, receiptsOf, toMoney } from '@meters/core';

/** Every amount, due, sum paid and receipt, in the shape in which the format 1 fixtures hold what release 1.0 showed. */
export function shownPayments({ ledgers, attachments }) {
  const photos = indexPhotos(attachments);
  const idsOf = (rows) => rows.map(({ id }) => id);
  return {
    meters: [...ledgers.values()].map((ledger) => ({
      name: ledger.meter.name,
      due: toMoney(balanceOf(ledger).due),
      credit: toMoney(balanceOf(ledger).credit),
      readings: balanceOf(ledger).standings.map((standing) => ({
        takenOn: standing.entry.reading.takenOn,
        amount: standing.entry.amount === null ? null : toMoney(standing.entry.amount),
        paid: toMoney(standing.paid),
        due: toMoney(standing.due),
        photos: idsOf(photosOfReading(photos, standing)),
      })),
    })),
    payments: listPayments([...ledgers.values()])
      .map((payment) => [payment.day, toMoney(payment.total), ...idsOf(receiptsOf(photos, payment))].join(' '))
      .sort(),
  };
}
