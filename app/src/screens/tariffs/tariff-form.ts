import {
  convertsUnit,
  DEFAULT_TERMS,
  MAX_FACTORS,
  MAX_ZONES,
  tariffProblem,
  type Cycle,
  type Day,
  type Decimal,
  type Meter,
  type PricedMeter,
  type TariffTerms,
} from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { typedDay } from '@/components/fields/typed-day-schema';
import type { NamedMeter } from '@/components/ledger/line-text';
import { formatTyped } from '@/lib/format';
import { isFilledIn, isTyped, lineFormOf, type LineForm } from './line-form';
import { firstPriceOf, readFigure, readLines, type Report } from './read-lines';

/** What the form needs to know of its meter, which may not be stored yet. */
export type TariffMeter = NamedMeter & PricedMeter & Pick<Meter, 'utility'>;

/** It holds the plain prices and the lines side by side, so that going from one to the other loses neither. */
export interface TypedTariff extends Pick<
  TariffTerms,
  'validFrom' | 'split' | 'inCents' | 'quantityRounding' | 'lineRounding' | 'totalRounding'
> {
  /** Always four, so a change of zones loses none. */
  zoneRates: string[];
  isItemised: boolean;
  lines: LineForm[];
  cycle: Cycle;
  converts: boolean;
  factors: string[];
  divisor: string;
  billedUnit: string;
}

/** The part of a form that `TariffFields` edits. */
export interface TariffForm {
  tariff: TypedTariff;
}

const typedList = (length: number, decimals: readonly Decimal[]): string[] =>
  Array.from({ length }, (_, index) => formatTyped(decimals[index] ?? ''));

/** An empty form, or one that starts as a copy of other terms. */
export const tariffFormOf = (validFrom: Day, terms: Omit<TariffTerms, 'validFrom'> = DEFAULT_TERMS): TariffForm => ({
  tariff: {
    validFrom,
    zoneRates: typedList(MAX_ZONES, terms.zoneRates),
    split: terms.split,
    isItemised: terms.lines !== null,
    lines: terms.lines?.map((line, index) => lineFormOf(line, index, terms.inCents)) ?? [],
    inCents: terms.inCents,
    cycle: terms.cycle ?? { months: 1, billedOn: validFrom },
    converts: convertsUnit(terms),
    factors: typedList(MAX_FACTORS, terms.factors),
    divisor: formatTyped(terms.divisor ?? ''),
    billedUnit: terms.billedUnit ?? '',
    quantityRounding: terms.quantityRounding,
    lineRounding: terms.lineRounding,
    totalRounding: terms.totalRounding,
  },
});

/** At least two, and one more than are filled in. */
export const shownFactors = ({ factors }: TypedTariff): string[] =>
  factors.slice(0, Math.max(...factors.map((factor, index) => (isTyped(factor) ? index + 2 : 2))));

function readDay(day: string, path: string[], report: Report): Day {
  for (const { message } of typedDay.safeParse(day).error?.issues ?? []) report(path, message);
  return day;
}

function readConversion(typed: TypedTariff, report: Report): Pick<TariffTerms, 'factors' | 'divisor' | 'billedUnit'> {
  function readFactor(text: string, ...path: (string | number)[]): Decimal[] {
    if (!isTyped(text)) return [];
    const factor = readFigure(text, path, report);
    if (factor === '0') report(path, t('tariffs.problem.zero-factor'));
    return [factor];
  }
  // With no factor at all, a price per kWh would silently be charged per m³.
  if (![...typed.factors, typed.divisor].some(isTyped)) report(['factors', 0], t('common.number.blank'));
  return {
    factors: typed.factors.flatMap((text, index) => readFactor(text, 'factors', index)),
    divisor: readFactor(typed.divisor, 'divisor')[0] ?? null,
    billedUnit: typed.billedUnit.trim() || null,
  };
}

function readTerms(typed: TypedTariff, zoneCount: number, report: Report): TariffTerms {
  const { split, inCents, quantityRounding, lineRounding, totalRounding } = typed;
  const validFrom = readDay(typed.validFrom, ['validFrom'], report);
  if (!typed.isItemised) {
    const zoneRates = typed.zoneRates
      .slice(0, zoneCount)
      .map((text, zone) => readFigure(text, ['zoneRates', zone], report));
    return { ...DEFAULT_TERMS, validFrom, zoneRates, split };
  }
  return {
    ...DEFAULT_TERMS,
    validFrom,
    lines: readLines(typed.lines, zoneCount, inCents, report),
    cycle: { months: typed.cycle.months, billedOn: readDay(typed.cycle.billedOn, ['cycle', 'billedOn'], report) },
    ...(typed.converts && readConversion(typed, report)),
    inCents,
    quantityRounding,
    lineRounding,
    totalRounding,
  };
}

export const tariffSchema = (zoneCount: number): z.ZodType<TariffTerms, TypedTariff> =>
  z.custom<TypedTariff>().transform((typed, context) => {
    const report: Report = (path, message) => context.addIssue({ code: 'custom', path, message });
    const terms = readTerms(typed, zoneCount, report);
    const problem = context.issues.length === 0 && tariffProblem(terms, zoneCount);
    if (problem) {
      const line = typed.lines.filter(isFilledIn)[problem.line ?? 0];
      report(firstPriceOf(line ? typed.lines.indexOf(line) : 0), t(`tariffs.problem.${problem.cause}`));
    }
    return terms;
  });

/** The terms as they are typed so far, if they can be priced. */
export const typedTerms = (typed: TypedTariff, zoneCount: number): TariffTerms | null =>
  tariffSchema(zoneCount).safeParse(typed).data ?? null;
