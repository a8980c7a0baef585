import assert from 'node:assert/strict';
import {
  deleteHousehold,
  deleteMeter,
  deletePayment,
  dueOn,
  editPayment,
  indexPhotos,
  listPayments,
  payMeter,
  payReadings,
  receiptsOf,
  sum,
  toFixed,
} from '@meters/core';
import { uploadRefusal } from '../../src/services/sync/uploads';
import { CellRows, cellsOf, PAYMENT_FIELDS, valuesOf } from './cells';

/** Those by which a user means to change or delete a payment that is already there. */
const MEANT_FOR_PAYMENTS = [editPayment, deletePayment, deleteMeter, deleteHousehold];

const cellsWhere = (cells, keeps) => Object.fromEntries(Object.entries(cells).filter(([field]) => keeps(field)));

/** Which of a plan's edits the user meant as paying, or as changing or deleting a payment or a receipt. */
export function meantEdits({ command, subject, input }, edits) {
  if (MEANT_FOR_PAYMENTS.includes(command) || Array.isArray(input)) return edits;
  const shares = edits.filter(({ table, fields }) => table === 'payment' && fields?.meterId);
  const recorded = sum(shares.map(({ fields }) => toFixed(fields.paidAmount ?? '0')));
  if (command === payReadings) assert.equal(recorded, input.sum ?? dueOn(subject));
  else if (command === payMeter) assert.equal(recorded, input.isRefund ? -input.sum : input.sum);
  else if (input.payment?.sum) assert.equal(recorded, input.payment.sum);
  else assert.equal(shares.length, input.payment ? 1 : 0, 'a payment is recorded exactly where the user says so');
  return [...shares, ...edits.filter(({ fields }) => fields?.instalment || fields?.ownerType === 'payment')];
}

/** The simulation's own record: `all` has every change made on any device, `meant` only those of `meantEdits`. */
export function createBooks() {
  const books = {
    all: new CellRows(),
    meant: new CellRows(),
    orphanIds: new Set(),
    typedTexts: new Set(),
    replacedTexts: new Set(),
  };
  return Object.assign(books, {
    enter({ table, id, ...change }, isMeant) {
      for (const book of isMeant ? [books.all, books.meant] : [books.all])
        book.merge(`${table}/${id}`, cellsOf(change));
    },

    enterText(seen, typed) {
      if (typed === seen) return;
      books.replacedTexts.add(seen);
      if (typed) books.typedTexts.add(typed);
    },

    /** In format 1 a reading was its own payment, and deleting the one deleted the other. */
    enterFormatOne({ table, id, ...change }) {
      const cells = cellsOf(change);
      if (change.fields.orphaned) books.orphanIds.add(id);
      const isPaymentField = (field) => table === 'reading' && PAYMENT_FIELDS.includes(field);
      books.all.merge(
        `${table}/${id}`,
        cellsWhere(cells, (field) => !isPaymentField(field) && field !== 'orphaned'),
      );
      const payment = cellsWhere(
        cells,
        (field) => isPaymentField(field) || (table === 'reading' && field === 'deletedAt'),
      );
      if (Object.keys(payment).length === 0) return;
      const { meterId } = books.all.get(`reading/${id}`);
      for (const book of [books.all, books.meant]) book.merge(`payment/${id}`, { ...payment, meterId });
    },
  });
}

export function checkNoEditIsMissing({ all, orphanIds }, onServer) {
  for (const [key, cells] of all) {
    const { deletedAt = null, ...fields } = valuesOf(cells);
    const stored = onServer[key];
    assert.deepEqual({ key, ...stored?.fields }, { key, ...stored?.fields, ...fields });
    // The upgrade brings back a receipt that format 1 deleted with a reading, if it is still needed.
    if (stored.deletedAt || !orphanIds.has(key.split('/')[1])) assert.equal(stored.deletedAt, deletedAt, key);
  }
}

/** A text is gone only where someone saw it and wrote over it. Gives how many were kept as other versions. */
export function checkTexts({ typedTexts, replacedTexts }, onServer) {
  const rows = Object.values(onServer).map(({ fields }) => fields);
  for (const text of typedTexts)
    assert.ok(replacedTexts.has(text) || rows.some(({ body }) => body === text), `"${text}" is lost`);
  return rows.filter(({ isOtherVersion }) => isOtherVersion).length;
}

/** The sum paid is what users paid less what they deleted, and each payment still shows its receipts. */
export function checkPayments({ meant, all }, { ledgers, attachments }) {
  const payments = listPayments([...ledgers.values()]);
  const shown = new Map(payments.flatMap(({ parts }) => parts.map((share) => [share.row.id, share])));
  const made = meant.live('payment').filter(({ paid, meterId }) => paid && ledgers.has(meterId));

  // A payment with no sum gets one from its reading, or is none at all where that is a baseline.
  const sumless = new Set(made.filter(({ paidAmount }) => !paidAmount).map(({ id }) => id));
  assert.deepEqual(
    new Map([...shown].filter(([id]) => !sumless.has(id)).map(([id, { paid }]) => [id, paid])),
    new Map(made.filter(({ id }) => !sumless.has(id)).map(({ id, paidAmount }) => [id, toFixed(paidAmount)])),
  );

  const photos = indexPhotos(attachments);
  const receiptIds = new Set(payments.flatMap((payment) => receiptsOf(photos, payment).map(({ id }) => id)));
  const holderIds = new Set(
    made.filter(({ id }) => shown.has(id)).flatMap(({ id, paymentId }) => [id, paymentId ?? id]),
  );
  for (const { id, ownerId, paymentId } of [...meant.live('attachment'), ...all.live('attachment')]) {
    if (holderIds.has(ownerId) || holderIds.has(paymentId)) assert.ok(receiptIds.has(id), `receipt ${id} is lost`);
  }
  return { payments: payments.length, receipts: receiptIds.size };
}

export async function checkFiles(devices, account) {
  for (const { row } of devices[0].store.records.all('attachment')) {
    if (row.storagePath) await account.downloadPhoto(row.id, 'full');
    else if (!row.deletedAt) {
      assert.ok(
        devices.some(({ store }) => uploadRefusal(store, row.id) === 'too-many-photos'),
        `file ${row.id} is lost`,
      );
    }
  }
}
