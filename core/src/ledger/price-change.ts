import { chargeFor, tariffOn, versionBefore } from '../pricing';
import type { Tariff } from '../schemas';
import { addDays, type Day, type Fixed } from '../values';
import type { Entry, Ledger } from './entry';

export interface PriceChange {
  /** The version that began inside the interval. */
  tariff: Tariff;
  /** The day on which a reading would split the interval. */
  splitOn: Day;
  /** The entry's amount if it were split by days. None where the version before is not a plain one. */
  amountIfSplit: Fixed | null;
}

/** A plain version that prices days of the entry's interval from before its own start. */
export function priceChangeInside({ tariffs }: Ledger, { bill, consumption }: Entry): PriceChange | null {
  const tariff = bill?.shares[0]?.tariff;
  if (!bill || !tariff || !consumption || bill.tariff.lines) return null;
  const splitOn = addDays(tariff.validFrom, -1);
  const earlier = versionBefore(tariffs, tariff.validFrom);
  if (!earlier || splitOn <= bill.after) return null;
  if (earlier.lines) return { tariff, splitOn, amountIfSplit: null };
  if (earlier.zoneRates.join() === tariff.zoneRates.join()) return null;
  const ifSplit = tariffs.map((version) => (version === tariff ? { ...version, split: true } : version));
  const { meter, after, through } = bill;
  const charge = chargeFor({ meter, tariffs: ifSplit }, { after, through, use: consumption });
  return { tariff, splitOn, amountIfSplit: charge?.amount ?? null };
}

/**
 * The start date that a new version needs in order to price the reading on `day`, or else the first unpriced one.
 * A version that cannot be priced has to be replaced, since one that splits would leave it the earlier days.
 */
export function missingPricesFrom(
  ledger: Ledger,
  day: Day | undefined = ledger.entries.find(({ status }) => status === 'no-tariff')?.reading.takenOn,
): Day | undefined {
  if (day === undefined) return undefined;
  const broken = ledger.tariffs.filter(({ validFrom }) => validFrom <= day && !tariffOn(ledger, validFrom));
  return broken.at(-1)?.validFrom ?? day;
}
