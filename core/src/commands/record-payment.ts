import { lastSoundEntry, type Ledger } from '../ledger';
import {
  balanceOf,
  byReadingDate,
  dueOn,
  isReceipt,
  listPayments,
  netOwed,
  photosOfReading,
  receiptHolder,
  shareEdit,
  shareOut,
  supplierShare,
  type PhotosByHolder,
  type ReceiptHolder,
  type Standing,
} from '../payments';
import { update, type Edit, type RowReader } from '../rows';
import type { Attachment } from '../schemas';
import { findAccount, leftFromSettlement } from '../suppliers';
import { derivedId, toMoney, type Day, type Fixed } from '../values';
import { defineCommand, refuse, type CommandContext, type Steps } from './command';
import { checkPaymentSum, checkRefundSum, type PaymentQuestion } from './payment-sum';

export interface PaymentInput {
  paidOn: Day;
  /** None means all that is due. */
  sum: Fixed | null;
  note?: string;
  /** The edits that attach the form's receipts. */
  receipts?: (holder: ReceiptHolder) => readonly Edit[];
}

/** The photos of a reading that belong to no payment yet. They become receipts of its next one. */
export function loosePhotosOf(rows: RowReader, standing: Standing): Attachment[] {
  const photos: PhotosByHolder = (id) =>
    ['ownerId', 'paymentId'].flatMap((key) => rows.liveWhere('attachment', key, id));
  return photosOfReading(photos, standing).filter((photo) => !isReceipt(rows, photo));
}

/** The edits of one payment for these readings. A sum short of their dues fills the oldest first. */
export function* planPayment(
  context: CommandContext,
  standings: readonly Standing[],
  { paidOn, sum, note = '', receipts }: PaymentInput,
): Steps<PaymentQuestion, never, Edit[]> {
  const total = sum ?? dueOn(standings);
  // Paid in full before the reading has a price: the payment takes that price once there is one.
  const followsAmount = sum === null && standings.every(({ entry }) => entry.amount === null);
  if (!followsAmount) yield* checkPaymentSum(total, [dueOn(standings) || (standings[0]?.entry.amount ?? 0n)]);

  const shares = shareOut(total, [...standings].sort(byReadingDate), ({ due }) => due)
    .filter(([, paid], index) => (total === 0n ? index === 0 : paid > 0n))
    .map(([standing, paid]) => {
      const { id: readingId, meterId } = standing.entry.reading;
      const share = { meterId, readingId, paidOn, paidAmount: followsAmount ? null : toMoney(paid), note };
      const settles = followsAmount || (standing.due > 0n && paid >= standing.due);
      return { standing, edit: shareEdit(context, share, { settles }) };
    });
  const ids = shares.map(({ edit }) => edit.id);
  const paymentId = shares.length > 1 ? derivedId('shares', ...[...ids].sort()) : null;
  return [
    ...shares.flatMap(({ standing, edit }) => [
      { ...edit, fields: { ...edit.fields, paymentId } },
      ...loosePhotosOf(context.rows, standing).map((photo) => update('attachment', photo, { paymentId: edit.id })),
    ]),
    ...(ids[0] && receipts ? receipts(receiptHolder({ id: ids[0], paymentId })) : []),
  ];
}

export interface PayReadingsInput extends PaymentInput {
  readingIds: readonly string[];
}

export const payReadings = defineCommand(function* (context, { readingIds, ...input }: PayReadingsInput) {
  const chosen = new Set(readingIds);
  const standings = [...context.view.ledgers.values()].flatMap((ledger) =>
    balanceOf(ledger).standings.filter(({ entry }) => chosen.has(entry.reading.id)),
  );
  if (standings.length === 0) yield* refuse({ kind: 'readings-gone' });
  return { edits: yield* planPayment(context, standings, input) };
});

export interface PayMeterInput extends PaymentInput {
  /** Or the id of a supplier. */
  meterId: string;
  sum: Fixed;
  isRefund?: boolean;
}

/** What an advance or, below zero, a refund would settle: what is left of a supplier's last year, or else the balance. */
export const openSumOf = (ledger: Ledger): Fixed =>
  (ledger.account && leftFromSettlement(ledger.account)) || netOwed(ledger);

/** A payment that is made for no reading, or a refund. */
export const payMeter = defineCommand(function* (context, input: PayMeterInput) {
  const { meterId, paidOn, sum, isRefund, note = '', receipts } = input;
  const account = findAccount(context.view, meterId);
  const ledger = account?.ledger ?? context.view.ledgers.get(meterId) ?? (yield* refuse({ kind: 'meter-gone' }));
  const open = openSumOf(ledger);
  if (isRefund) yield* checkRefundSum(sum, open < 0n ? -open : 0n);
  else
    yield* checkPaymentSum(sum, [open, listPayments([ledger])[0]?.total ?? 0n, lastSoundEntry(ledger)?.amount ?? 0n]);

  const share = { meterId, paidOn, paidAmount: toMoney(isRefund ? -sum : sum), note };
  const left = account ? leftFromSettlement(account) : 0n;
  const settles = ((isRefund ? left < 0n : left > 0n) && account?.settlements.at(-1)?.lastDay) || null;
  const fields = account ? supplierShare(account.supplier, { ...share, settles }) : share;
  const edit = shareEdit(context, fields, { settles: false });
  return { edits: [edit, ...(receipts?.(receiptHolder({ id: edit.id, paymentId: null })) ?? [])] };
});
