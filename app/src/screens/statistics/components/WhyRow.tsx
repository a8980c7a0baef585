import { abs, explainCost, figureOf, mainCause, type Comparison } from '@meters/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Muted } from '@/components/Text';
import { useMoney } from '@/stores/currency';
import { usePalette } from '@/theme/usePalette';
import { CausesSheet } from '../Causes.sheet';

/** One sentence on why the cost changed. It opens all the causes. */
export function WhyRow({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const { muted } = usePalette();
  const money = useMoney();
  const [open, setOpen] = useState(false);
  const { subject, period, against, counting } = comparison;
  const explanation = explainCost(comparison);
  const areBothWhole = [period, against].every((span) => !figureOf(subject, span, counting)?.partial);
  const cause = mainCause(explanation, areBothWhole);
  const sentence = cause
    ? t(`statistics.why.because.${cause}.${explanation[cause] > 0n ? 'more' : 'less'}`, {
        amount: money(abs(explanation[cause])),
      })
    : t('statistics.why.unchanged');

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-2 rounded-2xl bg-fill py-2 pr-2 pl-3 active:opacity-60"
      >
        <Muted tone="normal" className="flex-1 font-medium">
          {sentence}
        </Muted>
        <ChevronRight size={18} color={muted} />
      </Pressable>
      <CausesSheet open={open} onClose={() => setOpen(false)} comparison={comparison} explanation={explanation} />
    </>
  );
}
