import type { PriceStep, Rounding, TariffLine, TariffTerms } from '../schemas';
import type { Decimal } from '../values';
import { exceeds, fromDecimal } from './ratio';

export interface TariffProblem {
  cause:
    | 'rate-count'
    | 'no-lines'
    | 'no-cycle'
    | 'zero-factor'
    | 'zero-rounding'
    | 'no-price'
    | 'unknown-zone'
    | 'step-order'
    | 'last-step'
    | 'later-line';
  /** The index of the line at fault, if it is one. */
  line: number | null;
}

type Cause = TariffProblem['cause'];

const isZero = (decimal: Decimal | null | undefined): boolean => decimal != null && fromDecimal(decimal).top === 0n;

const hasZeroStep = (...roundings: (Rounding | null | undefined)[]): boolean =>
  roundings.some((rounding) => isZero(rounding?.step));

function stepsProblem(steps: readonly PriceStep[]): Cause | null {
  const limits = steps.flatMap(({ upTo }) => (upTo === null ? [] : [fromDecimal(upTo)]));
  if (limits.length !== steps.length - 1 || steps.at(-1)?.upTo !== null) return 'last-step';
  return limits.some((limit, index) => exceeds(limits[index - 1] ?? limit, limit)) ? 'step-order' : null;
}

function lineProblem(line: TariffLine, index: number, zoneCount: number): Cause | null {
  const unit = line.kind === 'unit' ? line : undefined;
  if (hasZeroStep(line.rounding, unit?.quantityRounding)) return 'zero-rounding';
  if (line.kind === 'minimum') return null;
  if (line.kind === 'percent') return line.of?.some((other) => other >= index) ? 'later-line' : null;
  if ([line.price, line.bands, unit?.tiers].filter(Boolean).length !== 1) return 'no-price';
  if (unit?.zones?.some((zone) => zone >= zoneCount)) return 'unknown-zone';
  const steps = unit?.tiers ?? line.bands;
  return steps ? stepsProblem(steps) : null;
}

function termsProblem(terms: TariffTerms, zoneCount: number): Cause | null {
  if (!terms.lines) return terms.zoneRates.length === zoneCount ? null : 'rate-count';
  if (terms.lines.length === 0) return 'no-lines';
  if (!terms.cycle) return 'no-cycle';
  if ([...terms.factors, terms.divisor].some(isZero)) return 'zero-factor';
  return hasZeroStep(terms.quantityRounding, terms.lineRounding, terms.totalRounding) ? 'zero-rounding' : null;
}

/** Why a version cannot price a meter with this many zones, if it cannot. */
export function tariffProblem(terms: TariffTerms, zoneCount: number): TariffProblem | null {
  const ofWhole = termsProblem(terms, zoneCount);
  if (ofWhole) return { cause: ofWhole, line: null };
  for (const [index, line] of terms.lines?.entries() ?? []) {
    const cause = lineProblem(line, index, zoneCount);
    if (cause) return { cause, line: index };
  }
  return null;
}

const checkedForZones = new WeakMap<TariffTerms, number>();

export function canPrice(terms: TariffTerms, zoneCount: number): boolean {
  if (checkedForZones.get(terms) === zoneCount) return true;
  if (tariffProblem(terms, zoneCount)) return false;
  checkedForZones.set(terms, zoneCount);
  return true;
}
