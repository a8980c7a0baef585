import {
  calculationOf,
  convertsUnit,
  toFixed,
  toFloat,
  traitsOf,
  type Bill,
  type BillLine,
  type CalculationPart,
  type Decimal,
  type Fixed,
  type TariffTerms,
} from '@meters/core';
import { t } from 'i18next';
import { formatDay, formatMoney, formatQuantity, moneyPlaces } from '@/lib/format';
import { zoneName } from '../meter-text';
import { billedUnitOf, formatLinePrice, lineName, type NamedMeter } from './line-text';

export interface CalculationRow {
  /** A heading names the days of the lines below it. A note has no sum. */
  kind: 'heading' | 'line' | 'note' | 'sum';
  label: string;
  working?: string;
  result?: Fixed;
}

const SHARE_PLACES = 3;

const formatDecimal = (decimal: Decimal): string => formatQuantity(toFixed(decimal));

/** " × 1.02264 × 39.5 ÷ 3.6" */
const conversionText = ({ factors, divisor }: TariffTerms): string =>
  factors.map((factor) => ` × ${formatDecimal(factor)}`).join('') + (divisor ? ` ÷ ${formatDecimal(divisor)}` : '');

interface Printing {
  meter: NamedMeter;
  currency: string;
  quantity(value: Fixed, unit: string): string;
}

function conversionRows({ tariff, zones }: CalculationPart, { meter, quantity }: Printing): CalculationRow[] {
  const converts = convertsUnit(tariff);
  return zones.flatMap(({ used, billed }, zone): CalculationRow[] => {
    if (used === billed) return [];
    const from = quantity(used, meter.unit) + (converts ? conversionText(tariff) : '');
    const to = quantity(billed, billedUnitOf(meter, tariff));
    const label = meter.zoneCount > 1 ? t('bill.billedZone', { zone: zoneName(meter, zone) }) : t('bill.billedUse');
    return [{ kind: 'line', label, working: converts ? `${from} = ${to}` : t('bill.roundedUse', { from, to }) }];
  });
}

function workingOf({ source, tariff, quantity, price }: BillLine, days: number, printing: Printing): string {
  const { meter, currency } = printing;
  const each = formatLinePrice(price, source, tariff.lines !== null && tariff.inCents, currency);
  switch (source.kind) {
    case 'unit':
      return `${printing.quantity(quantity, billedUnitOf(meter, tariff))} × ${each}`;
    case 'fixed': {
      if (quantity === 0n) return t(tariff.lines ? 'bill.notYet' : 'bill.withinMonth');
      const charge = source.times ? `${formatDecimal(source.times)} × ${each}` : each;
      if (source.per === 'year' || source.per === 'month-by-days')
        return t(`bill.byDays.${source.per}`, { count: days, price: charge });
      const length = formatQuantity(quantity, SHARE_PLACES);
      return `${tariff.lines ? t(`bill.length.${source.per}`, { count: toFloat(quantity), length }) : length} × ${charge}`;
    }
    case 'percent':
      return t('bill.percentOf', { percent: formatQuantity(price), sum: formatMoney(quantity, currency) });
    case 'minimum':
      return t(price > quantity ? 'bill.lifted' : 'bill.notLifted', {
        sum: formatMoney(quantity, currency),
        minimum: formatMoney(price, currency),
      });
  }
}

/** How a reading's amount comes about, in the order of its bill. The amount itself is not among the rows. */
export function calculationRows(
  meter: NamedMeter,
  { bill, billBefore }: { bill: Bill | null; billBefore: Bill | null },
  currency: string,
): CalculationRow[] {
  if (!bill) return [];
  const { parts, rounding, endsOn } = calculationOf(bill, moneyPlaces(currency));
  const isSimple = parts.length === 1 && !bill.tariff.lines;
  // A service's entry is known by its days already.
  const namesDays = parts.length > 1 || (!isSimple && traitsOf(meter).hasUse);
  const quantity = (value: Fixed, unit: string): string =>
    `${formatQuantity(value, isSimple ? undefined : SHARE_PLACES)} ${unit}`;
  const printing = { meter, currency, quantity };

  const rows: CalculationRow[] = [];
  for (const part of parts) {
    const days = { from: formatDay(part.firstDay), to: formatDay(part.lastDay), count: part.days };
    if (namesDays) rows.push({ kind: 'heading', label: t(part.days === 1 ? 'bill.singleDay' : 'bill.days', days) });
    rows.push(...conversionRows(part, printing));
    for (const line of part.lines) {
      const name = lineName(meter, line);
      const label = line.step === null ? name : t('bill.step', { name, number: line.step + 1 });
      rows.push({ kind: 'line', label, working: workingOf(line, part.days, printing), result: line.amount });
      if (line.left === null || !endsOn || part !== parts.at(-1)) continue;
      rows.push({
        kind: 'note',
        label: t('bill.left', { use: quantity(line.left, billedUnitOf(meter, part.tariff)) }),
      });
    }
  }
  if (rounding !== 0n) rows.push({ kind: 'line', label: t('bill.rounding'), result: rounding });
  if (endsOn) {
    const working = t('bill.endsOn', { day: formatDay(endsOn) });
    rows.push({ kind: 'sum', label: t('bill.soFar'), working, result: bill.total });
  } else if (billBefore) rows.push({ kind: 'sum', label: t('bill.whole'), result: bill.total });
  if (billBefore) rows.push({ kind: 'line', label: t('bill.earlier'), result: -billBefore.total });
  return rows;
}
