import type { Tariff, TariffLine } from '../schemas';
import { onceEach, sum, type Fixed } from '../values';
import type { Bill } from './charge';
import { billedQuantities, priceStretch, type ExactLine } from './price-stretch';
import { minus, nearestFixed, total, ZERO } from './ratio';
import { defaultZones } from './stretch';

/** A priced line. Figures that the tariff leaves unrounded are given to six places. */
export interface BillLine {
  kind: TariffLine['kind'];
  tariff: Tariff;
  /** The tariff's line, with its name and terms. A plain version's are made up, and have no name. */
  source: TariffLine;
  /** The place of `source` in its version. */
  index: number;
  /** The zones whose use a unit line prices. Empty for the other kinds. */
  zones: readonly number[];
  /** The tier or band, from 0. A line with tiers appears once for each that it reaches. */
  step: number | null;
  /** How much more can be used before the next tier or band. */
  left: Fixed | null;
  /** Unit: the billed quantity. Fixed: the length in its period. Per cent and minimum: the sum that it looks at. */
  quantity: Fixed;
  /** Per cent: the percentage. Minimum: the sum to reach. */
  price: Fixed;
  amount: Fixed;
  /** The amount before the line was rounded. */
  unrounded: Fixed;
}

/** An entry, or a charge. */
interface Billed {
  bill: Bill | null;
  billBefore: Bill | null;
}

const toBillLine = ({ basis, source, index, step, quantity, price, unrounded, amount }: ExactLine): BillLine => ({
  kind: source.kind,
  tariff: basis.share.tariff,
  source,
  index,
  zones: source.kind === 'unit' ? (source.zones ?? defaultZones(basis.meter)) : [],
  step: step?.index ?? null,
  left: step?.limit && step.used ? nearestFixed(minus(step.limit, step.used)) : null,
  quantity: nearestFixed(quantity),
  price: nearestFixed(price),
  amount: nearestFixed(amount),
  unrounded: nearestFixed(unrounded),
});

/** The lines of a whole bill so far. They are written out when first asked for, since a ledger needs only totals. */
export const billLines = onceEach((bill: Bill): readonly BillLine[] => {
  const lines: ExactLine[] = [];
  priceStretch(bill, lines);
  return lines.map(toBillLine);
});

const isSameLine = (a: BillLine, b: BillLine): boolean =>
  a.tariff === b.tariff && a.index === b.index && a.step === b.step;

const less = (line: BillLine, old: BillLine): BillLine => ({
  ...line,
  quantity: line.quantity - old.quantity,
  amount: line.amount - old.amount,
  unrounded: line.unrounded - old.unrounded,
});

function addedLines(now: readonly BillLine[], before: readonly BillLine[]): BillLine[] {
  const grown = now.map((line) => {
    const old = before.find((other) => isSameLine(line, other));
    return old ? less(line, old) : line;
  });
  // A bill that moves to another band gives back what the earlier band charged.
  const givenBack = before
    .filter((old) => !now.some((line) => isSameLine(line, old)))
    .map((old) => less({ ...old, left: null, quantity: 0n, amount: 0n, unrounded: 0n }, old));
  return [...grown, ...givenBack];
}

interface OwnLines {
  lines: readonly BillLine[];
  rounding: Fixed;
}

const knownOwnLines = new WeakMap<Bill, OwnLines>();

/** What a reading adds to each line of its bill. With `rounding`, the lines add up to its amount exactly. */
export function linesOf({ bill, billBefore }: Billed): OwnLines {
  if (!bill) return { lines: [], rounding: 0n };
  let own = knownOwnLines.get(bill);
  if (!own) {
    const lines = billBefore ? addedLines(billLines(bill), billLines(billBefore)) : billLines(bill);
    own = { lines, rounding: bill.total - (billBefore?.total ?? 0n) - sum(lines.map(({ amount }) => amount)) };
    knownOwnLines.set(bill, own);
  }
  return own;
}

function billedSoFar(bill: Bill): Fixed[] {
  const byShare = bill.shares.map((share) => billedQuantities(bill, share));
  return (byShare[0] ?? []).map((_, zone) => nearestFixed(total(byShare.map((each) => each[zone] ?? ZERO))));
}

/** A reading's use a zone in the billed unit, such as gas in kWh. Empty where it is not priced. */
export function billedUseOf({ bill, billBefore }: Billed): Fixed[] {
  const before = billBefore ? billedSoFar(billBefore) : [];
  return bill ? billedSoFar(bill).map((quantity, zone) => quantity - (before[zone] ?? 0n)) : [];
}
