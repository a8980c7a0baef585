import { estimateCharge, versionOn } from '../pricing';
import type { Meter, Tariff } from '../schemas';
import { addDays, monthsLater, type Day } from '../values';
import { chargedEntry, oldestVersionFirst } from './build-ledger';
import type { Entry, Ledger } from './entry';
import { standInMaker } from './worked-out';

const NO_USE = [0n];

/** A service's bills up to a day. Each pays for the cycle that starts on its date, by the version in force then. */
export function serviceLedger(meter: Meter, liveTariffs: readonly Tariff[], today: Day): Ledger {
  const { firstBillOn, lastBillOn } = meter;
  const tariffs = oldestVersionFirst(liveTariffs);
  const until = lastBillOn && lastBillOn < today ? lastBillOn : today;
  const standInOn = standInMaker(meter.id);
  const entries: Entry[] = [];
  for (let day = firstBillOn, elapsed = 0; firstBillOn && day && day <= until;) {
    const tariff = versionOn(tariffs, day);
    const months = (tariff?.lines && tariff.cycle?.months) || 1;
    // Counted from the first bill, so that the 31st comes back after a short month.
    const cycleEnd = monthsLater(firstBillOn, (elapsed += months));
    const cycle = { after: addDays(day, -1), through: addDays(cycleEnd, -1), use: NO_USE };
    const reading = standInOn(day);
    const charge = tariff && estimateCharge(meter, tariff, cycle, months);
    entries.push({ ...chargedEntry(reading, reading, NO_USE, charge), cycleEnd });
    day = cycleEnd;
  }
  return { meter, tariffs, entries };
}

/** None once the service has had its last. */
export function nextBillOn({ meter: { firstBillOn, lastBillOn }, entries }: Ledger): Day | null {
  const day = entries.at(-1)?.cycleEnd ?? firstBillOn;
  return day && (!lastBillOn || day <= lastBillOn) ? day : null;
}
