import { toFixed, type Fixed, type MeterGone, type PriceSlipQuestion, type TariffRefusal } from '@meters/core';
import { t } from 'i18next';
import type { QuestionWording } from '@/components/commands/wording';
import { toast } from '@/components/feedback/toast';
import { zoneName } from '@/components/meter-text';
import { formatRate } from '@/lib/format';
import type { MoneyFormat } from '@/stores/currency';

function describeSlip({ zone, price, expected, meter, typicalMonth }: PriceSlipQuestion, money: MoneyFormat): string {
  const format = (value: Fixed): string => (zone === null ? money(value) : formatRate(value));
  const subject = zone === null ? 'fixed' : meter.zoneCount > 1 ? 'zone' : 'unit';
  const range = { low: format(expected.low), high: format(expected.high) };
  return [
    t(`tariffs.slip.${subject}`, { price: format(price), unit: meter.unit, zone: zoneName(meter, zone ?? 0) }),
    t(expected.low === expected.high ? 'tariffs.slip.neighbour' : 'tariffs.slip.usual', range),
    t('tariffs.slip.month', { amount: money(typicalMonth) }),
  ].join(' ');
}

export const TARIFF_QUESTIONS: QuestionWording<PriceSlipQuestion> = {
  'price-slip': (question, money) => ({
    title: t('tariffs.slip.title'),
    text: describeSlip(question, money),
    choices: question.choices.map((value) => ({
      value,
      label: t(`tariffs.slip.${value}`, {
        prices: question.ratesIfCents?.map((rate) => formatRate(toFixed(rate))).join(' / ') ?? '',
      }),
      variant: value === 'in-cents' ? 'primary' : 'secondary',
    })),
    cancelLabel: t('tariffs.slip.correct'),
  }),
};

export function reportTariffRefusal(refusal: TariffRefusal | MeterGone): void {
  const reason = t(refusal.kind === 'meter-gone' ? 'meters.gone' : `tariffs.problem.${refusal.cause}`);
  toast(t('common.unsaved.text', { reason }), { isError: true });
}
