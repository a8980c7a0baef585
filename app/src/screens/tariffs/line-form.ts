import { MAX_PRICE_STEPS, toDecimal, toFixed, type ChargePeriod, type Rounding, type TariffLine } from '@meters/core';
import { canBeInCents, isCreditLine, pricesOf, usualLineName, type NamedMeter } from '@/components/ledger/line-text';
import { formatTyped } from '@/lib/format';

export interface StepForm {
  upTo: string;
  price: string;
}

/** A line as it is typed. It has the fields of every kind, so that changing an option loses nothing. */
export interface LineForm {
  /** Stays with the line when it moves. */
  lineKey: number;
  kind: TariffLine['kind'];
  name: string;
  pricing: 'price' | 'tiers' | 'bands';
  /** As many as a line can have. The first holds the price or percentage of a line with only one. */
  steps: StepForm[];
  /** Stands for the minus sign, which a phone's number pad lacks. */
  isCredit: boolean;
  per: ChargePeriod;
  limitsPer: ChargePeriod;
  times: string;
  zones: number[] | null;
  /** The keys of the lines that a percentage applies to. */
  of: number[] | null;
  sharedLimits: boolean;
  rounding: Rounding | null | 'usual';
  quantityRounding: Rounding | null;
}

export const stepsWith = (...typed: Partial<StepForm>[]): StepForm[] =>
  Array.from({ length: MAX_PRICE_STEPS }, (_, index) => ({ upTo: '', price: '', ...typed[index] }));

export const blankLine = (lineKey: number, fields: Partial<LineForm>): LineForm => ({
  lineKey,
  kind: 'unit',
  name: '',
  pricing: 'price',
  steps: stepsWith(),
  isCredit: false,
  per: 'month',
  limitsPer: 'bill',
  times: '',
  zones: null,
  of: null,
  sharedLimits: false,
  rounding: 'usual',
  quantityRounding: null,
  ...fields,
});

export function lineFormOf(line: TariffLine, index: number, inCents: boolean): LineForm {
  const unit = line.kind === 'unit' ? line : undefined;
  const priced = line.kind === 'fixed' ? line : unit;
  const limits = unit?.tiers ?? priced?.bands;
  const isCredit = isCreditLine(line);
  const scale = (isCredit ? -1n : 1n) * (inCents && canBeInCents(line) ? 100n : 1n);
  const steps = pricesOf(line).map((price, step) => ({
    upTo: formatTyped(limits?.[step]?.upTo ?? ''),
    price: formatTyped(toDecimal(toFixed(price) * scale)),
  }));
  return blankLine(index, {
    kind: line.kind,
    name: line.name,
    pricing: unit?.tiers ? 'tiers' : limits ? 'bands' : 'price',
    steps: stepsWith(...steps),
    isCredit,
    per: line.kind === 'fixed' ? line.per : 'month',
    limitsPer: priced?.limitsPer ?? 'bill',
    times: formatTyped(priced?.times ?? ''),
    zones: unit?.zones ?? null,
    of: (line.kind === 'percent' && line.of) || null,
    sharedLimits: unit?.sharedLimits ?? false,
    rounding: line.rounding === undefined ? 'usual' : line.rounding,
    quantityRounding: unit?.quantityRounding ?? null,
  });
}

export const isTyped = (text: string): boolean => text.trim() !== '';

/** The steps that show. A step with a limit brings up the next, so none has to be added or removed. */
export function shownSteps({ pricing, steps }: LineForm): StepForm[] {
  if (pricing === 'price') return [{ upTo: '', price: steps[0]?.price ?? '' }];
  const reach = steps.map(({ upTo, price }, index) => (isTyped(upTo) ? index + 2 : isTyped(price) ? index + 1 : 1));
  return steps.slice(0, Math.max(...reach));
}

export const isFilledIn = (line: LineForm): boolean =>
  shownSteps(line).some(({ upTo, price }) => isTyped(upTo + price));

export const typedLineName = (meter: NamedMeter, line: LineForm): string =>
  line.name.trim() || usualLineName(meter, line);
