import type { Tariff } from '../schemas';
import { addDays, daysBetween, roundToPlaces, sum, type Day, type Fixed } from '../values';
import { billDateIn } from './bill-dates';
import type { Bill } from './charge';
import { billLines, type BillLine } from './lines';
import { billedQuantities } from './price-stretch';
import { nearestFixed } from './ratio';

/** One version's part of a bill. */
export interface CalculationPart {
  tariff: Tariff;
  firstDay: Day;
  lastDay: Day;
  days: number;
  /** Each zone's use in the meter's unit, and as it is billed. */
  zones: { used: Fixed; billed: Fixed }[];
  lines: BillLine[];
}

export interface Calculation {
  parts: CalculationPart[];
  /** What the lines, as they are shown, lack of the bill's total. */
  rounding: Fixed;
  /** The bill's last day, while that is still ahead. */
  endsOn: Day | null;
}

/** A bill so far as it would be printed, with each line's amount to `places`. */
export function calculationOf(bill: Bill, places = 2): Calculation {
  const lines = billLines(bill).map((line) => ({ ...line, amount: roundToPlaces(line.amount, places) }));
  const billed = bill.shares.map((share) => billedQuantities(bill, share));
  const billDate = bill.place && billDateIn(bill.place.cycle, bill.place.month);
  return {
    parts: bill.shares.map(({ tariff, after, through, use }, index) => ({
      tariff,
      firstDay: addDays(after, 1),
      lastDay: through,
      days: daysBetween(after, through),
      zones: use.map((used, zone) => ({
        used: nearestFixed(used),
        billed: nearestFixed(billed[index]?.[zone] ?? used),
      })),
      lines: lines.filter((line) => line.tariff === tariff),
    })),
    rounding: bill.total - sum(lines.map(({ amount }) => amount)),
    endsOn: billDate && billDate > bill.through ? billDate : null,
  };
}
