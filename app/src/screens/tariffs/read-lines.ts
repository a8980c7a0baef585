import { fromHundredths, toFixed, type Decimal, type PriceStep, type TariffLine } from '@meters/core';
import { t } from 'i18next';
import { typedNumber } from '@/components/fields/typed-number-schema';
import { canBeInCents } from '@/components/ledger/line-text';
import { isFilledIn, isTyped, shownSteps, type LineForm } from './line-form';

type Path = (string | number)[];

/** Puts an error beside a field. */
export type Report = (path: Path, message: string) => void;

/** Gives 0 after reporting an error, so that the rest of the form is checked too. */
export function readFigure(text: string, path: Path, report: Report): Decimal {
  const { data, error } = typedNumber().safeParse(text);
  for (const { message } of error?.issues ?? []) report(path, message);
  return data ?? '0';
}

/** A fault of a whole line shows beside its first price. */
export const firstPriceOf = (line: number): Path => ['lines', line, 'steps', 0, 'price'];

const MINUS = /^\s*[-−–]/;

function readSteps(line: LineForm, inCents: boolean, report: Report): PriceStep[] {
  const shown = shownSteps(line);
  const steps: PriceStep[] = [];
  for (const [index, typed] of shown.entries()) {
    const isLast = index === shown.length - 1;
    if (!isLast && !isTyped(typed.upTo + typed.price)) continue;

    const limitPath = ['steps', index, 'upTo'];
    const upTo = isLast ? null : readFigure(typed.upTo, limitPath, report);
    if (isLast && isTyped(typed.upTo)) report(limitPath, t('tariffs.problem.last-step'));
    if (upTo && toFixed(upTo) <= toFixed(steps.at(-1)?.upTo ?? '-1'))
      report(limitPath, t('tariffs.problem.step-order'));

    const pricePath = ['steps', index, 'price'];
    const figure = readFigure(typed.price.replace(MINUS, ''), pricePath, report);
    const price = inCents && canBeInCents(line) ? fromHundredths(figure) : figure;
    if (price === null) report(pricePath, t('tariffs.tooPreciseCents'));
    const isNegative = (line.isCredit || MINUS.test(typed.price)) && figure !== '0';
    steps.push({ upTo, price: (isNegative ? '-' : '') + (price ?? figure) });
  }
  return steps;
}

/** Options that are left as they were are not stored. */
function readLine(line: LineForm, keptKeys: readonly number[], inCents: boolean, report: Report): TariffLine {
  const { kind, pricing, limitsPer, rounding, zones, quantityRounding } = line;
  const steps = readSteps(line, inCents, report);
  const price = steps[0]?.price ?? '0';
  const common = { name: line.name.trim(), ...(rounding !== 'usual' && { rounding }) };
  if (kind === 'minimum') return { ...common, kind, price };
  if (kind === 'percent') {
    const of = line.of && keptKeys.flatMap((key, index) => (line.of?.includes(key) ? [index] : []));
    return { ...common, kind, percent: price, ...(of && { of }) };
  }

  const priced = {
    ...common,
    ...(pricing === 'price' ? { price } : { [pricing]: steps, ...(limitsPer !== 'bill' && { limitsPer }) }),
    ...(isTyped(line.times) && { times: readFigure(line.times, ['times'], report) }),
  };
  if (kind === 'fixed') return { ...priced, kind, per: line.per };
  return {
    ...priced,
    kind,
    ...(zones && { zones }),
    ...(quantityRounding && { quantityRounding }),
    ...(line.sharedLimits && { sharedLimits: true }),
  };
}

/** Lines that were left empty are dropped, as long as every zone still has a price. */
export function readLines(
  typed: readonly LineForm[],
  zoneCount: number,
  inCents: boolean,
  report: Report,
): TariffLine[] {
  const kept = typed.filter(isFilledIn);
  for (let zone = 0; zone < zoneCount; zone++) {
    const pricesZone = ({ kind, zones }: LineForm): boolean => kind === 'unit' && (zones?.includes(zone) ?? true);
    if (kept.some(pricesZone)) continue;
    const empty = typed.findIndex(pricesZone);
    const other = typed.findIndex(({ kind }) => kind === 'unit');
    if (empty >= 0) report(firstPriceOf(empty), t('common.number.blank'));
    else if (other >= 0) report(firstPriceOf(other), t('tariffs.zoneUnpriced', { number: zone + 1 }));
  }
  const keptKeys = kept.map(({ lineKey }) => lineKey);
  return kept.map((line) =>
    readLine(line, keptKeys, inCents, (path, message) => report(['lines', typed.indexOf(line), ...path], message)),
  );
}
