import type { RowPlace } from '@meters/core';
import type { ImportPaymentsQuestion, Series } from '@meters/core/src/import';
import { t } from 'i18next';
import type { QuestionWording } from '@/components/commands/wording';
import { formatMoney } from '@/lib/format';

export const columnName = ({ header }: Series['table'], column: number): string =>
  header[column] || t('csv.columns.unnamed', { number: column + 1 });

export function seriesName({ table, label, column }: Series): string {
  const sheet = table.rows[0]?.sheet && table.name;
  return [sheet, label, columnName(table, column)].filter(Boolean).join(' · ');
}

export function placeName({ line, sheet, isColumn }: RowPlace): string {
  const key = isColumn ? 'column' : 'line';
  return sheet ? t(`csv.place.${key}OfSheet`, { line, sheet }) : t(`csv.place.${key}`, { line });
}

/** Takes the currency, since the home may not exist yet. */
export const paymentWording = (currency: string): QuestionWording<ImportPaymentsQuestion> => ({
  'import-payments': ({ choices, results, isUnpriced }) => ({
    title: t('csv.payments.title'),
    text: t('csv.payments.text'),
    choices: choices.map((choice) => {
      const { payments: count, due, credit } = results[choice];
      const result = isUnpriced ? 'unpriced' : credit > 0n ? 'withCredit' : 'priced';
      return {
        value: choice,
        label: t(`csv.payments.choices.${choice}`),
        detail: t(`csv.payments.${result}`, {
          count,
          due: formatMoney(due, currency),
          credit: formatMoney(credit, currency),
        }),
      };
    }),
  }),
});
