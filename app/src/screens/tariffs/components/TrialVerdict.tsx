import { abs, type BillRemedy, type Fixed } from '@meters/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { formatDay, formatTyped } from '@/lib/format';
import { useMoney, type MoneyFormat } from '@/stores/currency';

const ROUNDINGS = ['quantityRounding', 'lineRounding', 'totalRounding'] as const;

/** `gap` is our amount less the printed total. */
export const describeGap = (gap: Fixed, money: MoneyFormat): string =>
  t(`tariffs.trial.${gap === 0n ? 'matches' : gap > 0n ? 'more' : 'less'}`, { gap: money(abs(gap)) });

function describeRemedy(remedy: BillRemedy): string {
  const { bothEndDays, cycle } = remedy;
  const roundings = ROUNDINGS.filter((what) => what in remedy).map((what) =>
    t(`tariffs.trial.${what}.${remedy[what]?.mode ?? 'none'}`, { step: formatTyped(remedy[what]?.step ?? '') }),
  );
  return [
    t('tariffs.trial.wouldMatch'),
    bothEndDays && t('tariffs.trial.bothEndDays'),
    cycle && t('tariffs.trial.cycle', { count: cycle.months, day: formatDay(cycle.billedOn) }),
    ...roundings,
  ]
    .filter(Boolean)
    .join('\n');
}

interface TrialVerdictProps {
  gap: Fixed;
  remedy: BillRemedy | null;
  onApply: (remedy: BillRemedy) => void;
}

export function TrialVerdict({ gap, remedy, onApply }: TrialVerdictProps): ReactElement {
  const title = describeGap(gap, useMoney());
  if (gap === 0n) return <Notice kind="success" title={title} />;
  if (!remedy) return <Notice kind="warning" title={title} text={t('tariffs.trial.compare')} />;
  const apply = { label: t('tariffs.trial.apply'), onPress: () => onApply(remedy) };
  return <Notice title={title} text={describeRemedy(remedy)} actions={[apply]} />;
}
