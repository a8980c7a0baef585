import type { Meter, Reading } from '../schemas';
import { compareText, toDecimal, toFixed } from '../values';
import { counterUse, isSameReplacement } from './consumption';
import { addUse } from './counter-events';

/**
 * One device can delete the reading that records a replacement while another, unaware, counts on from it. The reading
 * that was measured from the deleted one then stands in for it, or else it would be measured from the old meter.
 */
export function withLostReplacements(meter: Meter, live: Reading[], deleted: readonly Reading[]): Reading[] {
  let readings = live;
  for (const lost of deleted) {
    const { meterId, takenOn, replacement, confirmedUse } = lost;
    if (meterId !== meter.id || !replacement || !confirmedUse) continue;
    const [next] = readings.filter((one) => one.takenOn > takenOn).sort((a, b) => compareText(a.takenOn, b.takenOn));
    const step = next && !next.replacement && counterUse(meter, lost, next);
    if (!step) continue;

    const total = addUse(confirmedUse.map(toFixed), step);
    const wasMeasuredFromIt = [step.join(), total.join()].includes(next.confirmedUse?.map(toFixed).join() ?? '');
    const isRecorded = readings.some(
      (one) => one.takenOn <= next.takenOn && isSameReplacement(one.replacement, replacement),
    );
    if (!wasMeasuredFromIt || isRecorded) continue;
    const { rollover, rolloverDigits } = next.rollover ? next : lost;
    const standIn = {
      ...next,
      replacement,
      rollover,
      rolloverDigits,
      confirmedUse: total.map((use) => toDecimal(use)),
    };
    readings = readings.map((one) => (one === next ? standIn : one));
  }
  return readings;
}
