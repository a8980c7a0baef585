import type { Meter } from '../schemas';
import { compareText, monthsBetween, toFixed, type Day, type Decimal, type Fixed } from '../values';
import type { PricedStretch } from './stretch';

export type FeeHistory = Pick<Meter, 'fixedFee' | 'pastFees'>;

export function storedFeeOn({ fixedFee, pastFees }: FeeHistory, day: Day): Decimal | null {
  if (pastFees.length === 0) return fixedFee;
  let inForce: Meter['pastFees'][number] | undefined;
  for (const past of pastFees) {
    if (day < past.before && (!inForce || past.before < inForce.before)) inForce = past;
  }
  return inForce ? inForce.fee : fixedFee;
}

/** The monthly fee in force on a day. */
export function feeOn(meter: FeeHistory, day: Day): Fixed {
  const fee = storedFeeOn(meter, day);
  return fee === null ? 0n : toFixed(fee);
}

/** No fee is the same as a fee of 0. */
export const isSameFee = (a: Decimal | null, b: Decimal | null): boolean => toFixed(a ?? '0') === toFixed(b ?? '0');

/** How many fees a reading on `to` carries when the one before it was on `from`. */
export const feeCount = (meter: Pick<Meter, 'feeBasis'>, from: Day, to: Day): number =>
  meter.feeBasis === 'month' ? monthsBetween(from, to) : 1;

/** The meter's fixed fees inside a plain reading's amount. None for an itemised bill. */
export const plainFeesIn = ({ meter, tariff, after, through }: PricedStretch): Fixed | null =>
  tariff.lines ? null : feeOn(meter, through) * BigInt(feeCount(meter, after, through));

/** The fee history after a change that applies from a day on, or to all readings when `from` is none. */
export function changeFee(meter: FeeHistory, fixedFee: Decimal | null, from: Day | null): FeeHistory {
  if (from === null) return { fixedFee, pastFees: [] };
  const byDate = [...meter.pastFees].sort((a, b) => compareText(a.before, b.before));
  const interrupted = byDate.find((past) => past.before >= from);
  const earlier = byDate.filter((past) => past.before < from);
  return { fixedFee, pastFees: [...earlier, { before: from, fee: interrupted ? interrupted.fee : meter.fixedFee }] };
}
