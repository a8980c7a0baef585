import { standingOf } from './balance';
import { sharesOf, sharesOn, type Payment, type Share } from './listing';

/** Either share would settle the reading without the other. */
function doubleOnReading(share: Share): Share | undefined {
  const amount = share.entry?.amount;
  if (!share.entry || !amount) return undefined;
  const standing = standingOf(share.ledger, share.entry);
  const isSpare = ({ paid }: Share): boolean => paid > 0n && standing.paid - paid >= amount;
  if (!isSpare(share)) return undefined;
  return sharesOn(standing).find(
    (other) =>
      other.row !== share.row &&
      isSpare(other) &&
      (other.paid === share.paid || (other.paid >= amount && share.paid >= amount)),
  );
}

const hasLostReading = ({ row, entry }: Share): boolean =>
  row.readingId !== null && (entry === null || entry.status === 'duplicate');

/** Two phones entered one reading and marked it paid, and only one of the readings counts. */
const doubleOfLostReading = (share: Share): Share | undefined =>
  sharesOf(share.ledger).find(
    (other) =>
      other.day === share.day &&
      other.paid === share.paid &&
      other.entry?.status === 'priced' &&
      (other.row.paymentId === null || other.row.paymentId !== share.row.paymentId),
  );

/** A share of another payment that may be this one recorded twice. */
export function possibleDoubleOf({ parts }: Payment): Share | undefined {
  for (const share of parts) {
    const double = !share.row.isSeparate && (hasLostReading(share) ? doubleOfLostReading : doubleOnReading)(share);
    if (double) return double;
  }
  return undefined;
}
