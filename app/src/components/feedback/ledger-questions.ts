import {
  isPaidAtAll,
  standingOf,
  FEE_BASES,
  update,
  type ChangePreview,
  type Edit,
  type FeeBasis,
  type FeeQuestion,
  type Ledger,
} from '@meters/core';
import { t } from 'i18next';
import type { MoneyFormat } from '@/stores/currency';
import { ask } from './ask';

export const askFeeBasis = ({ readings, amounts }: FeeQuestion, money: MoneyFormat): Promise<FeeBasis | undefined> =>
  ask({
    title: t('common.feeQuestion.title'),
    text: t('common.feeQuestion.text', { count: readings }),
    choices: FEE_BASES.map((basis) => ({
      value: basis,
      label: t(`common.feeBasis.${basis}`),
      detail: t('common.feeQuestion.amount', { count: readings, amount: money(amounts[basis]) }),
    })),
  });

/** Asks how the fixed fee is charged where the change makes it matter. Gives the edits to save with it, or none to stop. */
export async function settleFeeBasis(
  { meter }: Ledger,
  question: FeeQuestion | null,
  money: MoneyFormat,
): Promise<Edit[] | null> {
  if (!question) return [];
  const feeBasis = await askFeeBasis(question, money);
  return feeBasis ? [update('meter', meter, { feeBasis })] : null;
}

/** "Changes 3 amounts, 2 of them paid." Empty where nothing else changes. */
export function describeEffects({ after, changed, newlyUnderReview }: ChangePreview): string {
  const paid = changed.filter((entry) => isPaidAtAll(standingOf(after, entry))).length;
  const amounts =
    paid > 0
      ? t('common.effects.amountsPaid', { count: changed.length, paid })
      : t('common.effects.amounts', { count: changed.length });
  return [
    changed.length > 0 && amounts,
    newlyUnderReview.length > 0 && t('common.effects.review', { count: newlyUnderReview.length }),
  ]
    .filter(Boolean)
    .join(' ');
}
