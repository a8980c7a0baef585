import { changeLedger, findEntry, indexFrom, isSound, seekEntry, type Entry, type Ledger } from '../ledger';
import type { Attachment, Reading } from '../schemas';
import { toMoney, type Day, type Fixed } from '../values';
import { paidOnEntry, type Standing } from './balance';
import { photosOfReadings, type PhotosByHolder } from './photos';

export type PaymentFields = Pick<Reading, 'paid' | 'paidOn' | 'paidAmount' | 'paymentId'>;
export type PhotoHolderFields = Pick<Attachment, 'ownerId' | 'paymentId'>;

export interface PaymentEdits {
  readings: { id: string; fields: PaymentFields }[];
  photos: { id: string; fields: PhotoHolderFields }[];
}

export interface PhotoContext {
  photos: PhotosByHolder;
  liveReading: (id: string) => Reading | undefined;
}

export const paidFields = (paidOn: Day | null, amount: Fixed | null, paymentId: string | null): PaymentFields => ({
  paid: true,
  paidOn,
  paidAmount: amount === null ? null : toMoney(amount),
  paymentId,
});

/** The payment's id stays, because the reading's shared photos hang on it. */
export const unpaidFields = ({ paymentId }: Pick<Reading, 'paymentId'>): PaymentFields => ({
  paid: false,
  paidOn: null,
  paidAmount: null,
  paymentId,
});

/** A photo has one owner, so it changes hands only if the present one would still show it. */
function canChangeHands(photo: Attachment, from: Reading, { liveReading }: PhotoContext): boolean {
  const owner = liveReading(photo.ownerId);
  return !owner || owner.id === from.id || owner.paymentId === photo.paymentId;
}

const laterDay = (a: Day | null, b: Day | null): Day | null => (a === null || (b !== null && b > a) ? b : a);

/** A reading has one date paid: that of its latest part, so that the whole sum was paid by then. */
const withPart = ({ entry, paid }: Standing, paidOn: Day, amount: Fixed, paymentId: string | null): PaymentFields =>
  paidFields(laterDay(paidOn, paid > 0n ? entry.reading.paidOn : null), paid + amount, paymentId);

/** Adds `amount` to what the reading has been paid so far. */
export function payOne(standing: Standing, paidOn: Day, amount: Fixed): PaymentEdits {
  const { id, paymentId } = standing.entry.reading;
  return { readings: [{ id, fields: withPart(standing, paidOn, amount, paymentId) }], photos: [] };
}

/** Pays each reading what is due on it, as one payment that their photos join. */
export function payTogether(
  standings: readonly Standing[],
  paidOn: Day,
  paymentId: string,
  context: PhotoContext,
): PaymentEdits {
  const photos = new Map<string, PhotoHolderFields>();
  for (const { entry } of standings) {
    const { reading } = entry;
    for (const photo of photosOfReadings(context.photos, [reading])) {
      if (photo.paymentId === null) photos.set(photo.id, { ownerId: photo.ownerId, paymentId });
      // The receipt of an earlier payment stays with that payment, and comes along by its owner.
      else if (!photos.has(photo.id) && canChangeHands(photo, reading, context)) {
        photos.set(photo.id, { ownerId: reading.id, paymentId: photo.paymentId });
      }
    }
  }
  return {
    readings: standings.map((standing) => ({
      id: standing.entry.reading.id,
      fields: withPart(standing, paidOn, standing.due, paymentId),
    })),
    photos: [...photos].map(([id, fields]) => ({ id, fields })),
  };
}

/**
 * Fixes, at its old figure, each payment that follows an amount which a change of readings moves.
 * Otherwise it would shrink under a back-dated reading, and paid use would be due again.
 */
export function pinPayments(before: Ledger, after: Ledger): PaymentEdits['readings'] {
  const follows = ({ reading }: Entry): boolean => reading.paid && reading.paidAmount === null;
  const amounts = new Map(before.entries.filter(follows).map(({ reading, amount }) => [reading.id, amount]));
  return after.entries.filter(follows).flatMap(({ reading, amount }) => {
    const old = amounts.get(reading.id);
    return old && old !== amount
      ? [{ id: reading.id, fields: paidFields(reading.paidOn, old, reading.paymentId) }]
      : [];
  });
}

export interface Handover extends PaymentEdits {
  /** The reading that takes the payment and the photos. None if the deleted one was unpaid or the last. */
  heir: Reading | null;
}

/** The reading that carries the use of one that was deleted from the ledger. */
export function heirOf(ledger: Ledger, { takenOn }: Reading): Reading | null {
  const start = indexFrom(ledger, takenOn);
  return (seekEntry(ledger, start, 1, isSound) ?? ledger.entries[start])?.reading ?? null;
}

/** What must be written before a reading is deleted, so that no payment or receipt is lost with it. */
export function handOverPayment(ledger: Ledger, deleted: Entry, context: PhotoContext): Handover {
  const { reading } = deleted;
  const after = changeLedger(ledger, { removedIds: [reading.id] });
  const pinned = pinPayments(ledger, after);
  const heir = reading.paid ? heirOf(after, reading) : null;
  if (!heir) return { heir: null, readings: pinned, photos: [] };

  const heirBefore = findEntry(ledger, heir.id) as Entry;
  const total = paidOnEntry(deleted) + paidOnEntry(heirBefore);
  const waitsForPrice = ({ reading: { paid, paidAmount }, amount }: Entry): boolean =>
    paid && paidAmount === null && amount === null;
  const follows = total === 0n && waitsForPrice(deleted) && waitsForPrice(heirBefore);
  const paidOn = laterDay(reading.paidOn, heir.paid ? heir.paidOn : null);
  const fields = paidFields(paidOn, follows ? null : total, heir.paymentId ?? reading.paymentId);
  const carriesPayment = follows || total > 0n;

  return {
    heir,
    readings: carriesPayment ? [...pinned.filter(({ id }) => id !== heir.id), { id: heir.id, fields }] : pinned,
    photos: photosOfReadings(context.photos, [reading])
      .filter((photo) => canChangeHands(photo, reading, context))
      .map(({ id, paymentId }) => ({ id, fields: { ownerId: heir.id, paymentId } })),
  };
}
