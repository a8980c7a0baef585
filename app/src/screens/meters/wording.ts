import {
  toFixed,
  type DeletionQuestion,
  type DependentsQuestion,
  type Meter,
  type UnitChangeQuestion,
} from '@meters/core';
import { t } from 'i18next';
import { deletionDialog, describeEffects, type QuestionWording } from '@/components/commands/wording';
import { listNames } from '@/components/ledger/kind-text';
import { formatRate } from '@/lib/format';

export const deletionWording = (
  table: 'household' | 'meter',
  name: string,
  { isRead = true, dependents = [] }: { isRead?: boolean; dependents?: Meter[] } = {},
): QuestionWording<DeletionQuestion> => ({
  deletion: ({ going: { meter = 0, reading = 0, payment = 0 }, effects }, money) =>
    deletionDialog(
      t('meters.deleteTitle', { name }),
      t(
        table === 'household'
          ? 'meters.household.deleteText'
          : isRead
            ? 'meters.deleteText'
            : 'kinds.workedOut.deleteText',
        {
          meters: t('meters.meterCount', { count: meter }),
          readings: t('meters.readingCount', { count: reading }),
        },
      ),
      payment > 0 && t('meters.paymentsGo', { count: payment }),
      dependents.length > 0 && t('kinds.derived.dependents', { names: listNames(dependents) }),
      describeEffects({ ...effects, derived: undefined }, money),
      table === 'meter' && t('meters.archiveInstead'),
    ),
});

export const METER_QUESTIONS: QuestionWording<UnitChangeQuestion | DependentsQuestion> = {
  dependents: ({ names }) => ({
    title: t('kinds.derived.archive.title'),
    text: t('kinds.derived.archive.text', { names: names.join(', ') }),
    choices: [{ value: 'archive', label: t('kinds.derived.archive.confirm') }],
  }),
  'unit-change': ({ from, to, price }) => ({
    title: t('meters.unitChange.title', { to }),
    text: price
      ? t('meters.unitChange.withPrice', { from, to, price: formatRate(toFixed(price)) })
      : t('meters.unitChange.text', { from, to }),
    choices: [{ value: 'change', label: t('meters.unitChange.confirm') }],
  }),
};
