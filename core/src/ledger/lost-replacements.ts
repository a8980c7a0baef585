import type { Meter, Reading } from '../schemas';
import { toDecimal, toFixed } from '../values';
import { byTakenOn } from './build-ledger';
import { counterUse, isSameReplacement } from './consumption';
import { addUse } from './counter-events';

/**
 * One device can delete the reading that records a replacement while another, unaware, counts on from it. The reading
 * that was measured from the deleted one then stands in for it, or else it would be measured from the old meter.
 */
export function withLostReplacements(meter: Meter, live: Reading[], deleted: readonly Reading[]): Reading[] {
  let readings = live;
  for (const lost of [...deleted].sort(byTakenOn)) {
    const { takenOn, replacement, confirmedUse } = lost;
    if (!replacement || !confirmedUse) continue;
    const later = readings.filter((one) => one.takenOn > takenOn).sort(byTakenOn);
    const next = later.find((one, index) => one.takenOn !== later[index + 1]?.takenOn);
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
