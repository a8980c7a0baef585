import type { Effects, EffectsQuestion, FeeBasisQuestion, Question } from '@meters/core';
import { t } from 'i18next';
import type { MoneyFormat } from '@/stores/currency';
import type { Dialog } from '../feedback/ask';

/** The dialog for each kind of question that a command can ask. */
export type QuestionWording<Q extends Question> = {
  [Asked in Q as Asked['kind']]: (question: Asked, money: MoneyFormat) => Dialog<Asked['choices'][number]>;
};

export type SharedQuestion = FeeBasisQuestion | EffectsQuestion;

/** "Changes 3 amounts, 2 of them paid: 412.50 becomes 430.10." Empty where nothing else changes. */
export function describeEffects(effects: Effects, money: MoneyFormat): string {
  const { moved, movedPaid, before, after, underReview, derived, movedBills } = effects;
  const figures = { count: moved, paid: movedPaid, before: money(before), after: money(after) };
  return [
    moved > 0 && t(movedPaid > 0 ? 'common.effects.movedPaid' : 'common.effects.moved', figures),
    derived && t('kinds.derived.alsoChanges', { names: derived.join(', ') }),
    movedBills && t('suppliers.bill.effects', { count: movedBills }),
    underReview > 0 && t('common.effects.review', { count: underReview }),
  ]
    .filter(Boolean)
    .join(' ');
}

export const deletionDialog = (title: string, ...sentences: (string | false | undefined)[]): Dialog<'delete'> => ({
  title,
  text: sentences.filter(Boolean).join(' '),
  choices: [{ value: 'delete', label: t('common.delete'), variant: 'danger' }],
});

export const SHARED_WORDING: QuestionWording<SharedQuestion> = {
  'fee-basis': ({ choices, readings, amounts }, money) => ({
    title: t('common.feeQuestion.title'),
    text: t('common.feeQuestion.text', { count: readings }),
    choices: choices.map((basis) => ({
      value: basis,
      label: t(`common.feeBasis.${basis}`),
      detail: t('common.feeQuestion.amount', { count: readings, amount: money(amounts[basis]) }),
    })),
  }),
  effects: ({ effects, choices }, money) => ({
    title: t('readings.effectsTitle'),
    text: describeEffects(effects, money),
    choices: choices.map((value, index) =>
      value === 'save'
        ? { value, label: t('common.save'), variant: index > 0 ? 'secondary' : 'primary' }
        : { value, label: t('suppliers.bill.saveAndReadjust') },
    ),
  }),
};
