import { toFixed, type DeletionQuestion, type UnitChangeQuestion } from '@meters/core';
import { t } from 'i18next';
import { deletionDialog, type QuestionWording } from '@/components/commands/wording';
import { formatRate } from '@/lib/format';

export const deletionWording = (table: 'household' | 'meter', name: string): QuestionWording<DeletionQuestion> => ({
  deletion: ({ going: { meter = 0, reading = 0, payment = 0 } }) =>
    deletionDialog(
      t('meters.deleteTitle', { name }),
      t(table === 'meter' ? 'meters.deleteText' : 'meters.household.deleteText', {
        meters: t('meters.meterCount', { count: meter }),
        readings: t('meters.readingCount', { count: reading }),
      }),
      payment > 0 && t('meters.paymentsGo', { count: payment }),
      table === 'meter' && t('meters.archiveInstead'),
    ),
});

export const METER_QUESTIONS: QuestionWording<UnitChangeQuestion> = {
  'unit-change': ({ from, to, price }) => ({
    title: t('meters.unitChange.title', { to }),
    text: price
      ? t('meters.unitChange.withPrice', { from, to, price: formatRate(toFixed(price)) })
      : t('meters.unitChange.text', { from, to }),
    choices: [{ value: 'change', label: t('meters.unitChange.confirm') }],
  }),
};
