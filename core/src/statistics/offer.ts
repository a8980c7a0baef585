import type { Ledger } from '../ledger';
import { billLines, estimateCharge } from '../pricing';
import { makeRow, type TariffLine, type TariffTerms } from '../schemas';
import { divide, sum, toDecimal, type Decimal, type Fixed } from '../values';
import { addLines, type LineTotal } from './line-totals';
import { overlap, shiftSpan, type Span } from './period';
import { sliceOf, ZONE_USE, zoneTotals } from './slice';
import { tracksOf } from './track';

/** What a meter's last 12 months of use would cost under one set of prices. */
export interface YearAtPrices {
  /** Shorter where the readings are. */
  span: Span;
  total: Fixed;
  lines: LineTotal[];
}

/** The last 12 months that readings cover, or as much of them as they do, and each zone's use. */
function lastYearOfUse(ledger: Ledger): { span: Span; zones: Fixed[] } | null {
  const { dated } = tracksOf(ledger);
  const covered = dated.cover?.days;
  const span = covered && overlap(covered, { from: shiftSpan(covered, -12).to, to: covered.to });
  const slice = span && sliceOf(dated, span, 'days');
  return slice ? { span, zones: zoneTotals(slice, ZONE_USE, ledger.meter.zoneCount) } : null;
}

/**
 * Prices those months bill by bill, counted back from the last reading, so that a tariff's price steps get whole
 * bills whatever its bill dates. `monthlyFee` goes with plain terms. None where the terms cannot be priced.
 */
export function lastYearAt(ledger: Ledger, terms: TariffTerms, monthlyFee: Decimal | null): YearAtPrices | null {
  const span = lastYearOfUse(ledger)?.span;
  if (!span) return null;
  const meter = { ...ledger.meter, fixedFee: monthlyFee, pastFees: [] };
  const tariff = makeRow('tariff', 'offer', { ...terms, meterId: meter.id });
  const months = (terms.lines && terms.cycle?.months) ?? 1;

  const bills = [];
  for (let back = 0; shiftSpan(span, -back).to > span.from; back += months) {
    const whole = { from: shiftSpan(span, -back - months).to, to: shiftSpan(span, -back).to };
    const slice = sliceOf(tracksOf(ledger).dated, whole, 'days');
    const use = slice ? zoneTotals(slice, ZONE_USE, meter.zoneCount) : [];
    const isWhole = whole.from >= span.from;
    const interval = { after: isWhole ? whole.from : span.from, through: whole.to, use };
    const charge = estimateCharge(meter, tariff, interval, isWhole ? months : undefined);
    if (!charge) return null;
    bills.push(charge.bill);
  }
  return { span, total: sum(bills.map(({ total }) => total)), lines: addLines(bills.map(billLines)) };
}

/**
 * The same terms for one zone, with the zones' prices merged into the one at which the last 12 months cost the same.
 * None where no price depends on the zone, or a zone counts feed-in.
 */
export function singleRateOf(ledger: Ledger, terms: TariffTerms): { price: Fixed; terms: TariffTerms } | null {
  const used = lastYearOfUse(ledger)?.zones ?? [];
  const lines =
    terms.lines ?? terms.zoneRates.map((price, zone): TariffLine => ({ kind: 'unit', name: '', price, zones: [zone] }));
  const zoned = lines.filter((line) => line.kind === 'unit').filter(({ zones }) => zones && zones.length < used.length);
  const [first] = zoned;
  if (ledger.meter.exportZones.length > 0) return null;
  if (!first) return null;

  const cycle = terms.cycle ?? { months: 1, billedOn: terms.validFrom };
  const costOf = (some: TariffLine[]): Fixed =>
    sum(lastYearAt(ledger, { ...terms, cycle, lines: some }, null)?.lines.map(({ unrounded }) => unrounded) ?? []);
  const billedUse = costOf([{ kind: 'unit', name: '', price: '1' }]);
  if (billedUse <= 0n) return null;
  const price = divide(costOf(zoned), billedUse);
  if (!terms.lines) return { price, terms: { ...terms, zoneRates: [toDecimal(price)] } };

  const kept = lines.filter((line) => line === first || !zoned.some((other) => other === line));
  // A tax on a line that was merged now falls on the merged line.
  const placeOf = (index: number): number => kept.indexOf(kept.find((line) => line === lines[index]) ?? first);
  const merged = kept.map((line): TariffLine => {
    if (line === first) return { kind: 'unit', name: '', price: toDecimal(price) };
    if (line.kind === 'percent' && line.of) return { ...line, of: [...new Set(line.of.map(placeOf))] };
    return line.kind === 'unit' ? { ...line, zones: undefined } : line;
  });
  return { price, terms: { ...terms, lines: merged } };
}

/** Terms that were written for one zone, as they apply to every zone of a meter. */
export const forAllZones = (terms: TariffTerms, zoneCount: number): TariffTerms => ({
  ...terms,
  zoneRates: terms.zoneRates.flatMap((rate) => Array<Decimal>(zoneCount).fill(rate)),
});
