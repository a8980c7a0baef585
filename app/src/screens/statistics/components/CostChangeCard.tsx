import {
  abs,
  explainCost,
  usualComparison,
  type CostCauses,
  type Fixed,
  type Period,
  type Subject,
} from '@meters/core';
import ListTree from 'lucide-react-native/icons/list-tree';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { RowBar } from '@/components/charts/RowBar';
import { Sheet } from '@/components/Sheet';
import { Figure, Muted } from '@/components/Text';
import { UtilityIcon } from '@/components/TintedIcon';
import { useMoney, type MoneyFormat } from '@/stores/currency';
import { usePalette } from '@/theme/usePalette';
import { useSubject } from '../hooks/useSubject';
import { comparedDays, shareOf, spanName } from '../text';
import { CountingFooter } from './CountingFooter';
import { FactRow } from './FactRow';
import { LinkButton } from './LinkButton';

const CAUSES = ['use', 'price', 'fees'] as const;

const directionOf = (change: Fixed): 'more' | 'less' | 'same' => (change > 0n ? 'more' : change < 0n ? 'less' : 'same');

// Hermes on iOS has no signDisplay.
const signed = (change: Fixed, money: MoneyFormat): string =>
  ({ more: '+', less: '−', same: '' })[directionOf(change)] + money(abs(change));

/** Savings grow to the left of a shared zero, and rises to the right. */
function Causes({ causes }: { causes: CostCauses }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const palette = usePalette();
  const values = CAUSES.map((cause) => causes[cause]);
  const least = values.reduce((low, value) => (value < low ? value : low), 0n);
  const range = values.reduce((high, value) => (value > high ? value : high), 0n) - least;
  return (
    <View className="gap-3">
      {CAUSES.map((cause) => {
        const value = causes[cause];
        const color = value < 0n ? palette.successText : palette.link;
        return (
          <View key={cause} className="gap-1.5">
            <FactRow
              name={t(`statistics.why.${cause === 'use' ? (`use.${directionOf(value)}` as const) : cause}`)}
              value={signed(value, money)}
            />
            <RowBar
              offset={shareOf((value < 0n ? value : 0n) - least, range)}
              parts={[{ share: shareOf(abs(value), range), color }]}
            />
          </View>
        );
      })}
    </View>
  );
}

export function CostChangeCard({ subject, period }: { subject: Subject; period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const { counting, format } = useSubject(subject);
  const [open, setOpen] = useState(false);
  const comparison = usualComparison(subject, period, counting);
  if (!comparison) return null;

  const explanation = explainCost(comparison);
  const { difference, meters } = explanation;
  const headline = t(`statistics.change.${directionOf(difference)}`, {
    amount: format(abs(difference)),
    period: spanName(comparison.against),
  });
  return (
    <Card title={t('statistics.why.title')}>
      <Pressable role="button" onPress={() => setOpen(true)} className="-mt-2 gap-4 active:opacity-60">
        <View>
          <Figure className="text-xl">{headline}</Figure>
          {comparison.limitedTo && <Muted className="text-xs">{comparedDays(comparison)}</Muted>}
        </View>
        <Causes causes={explanation} />
      </Pressable>
      <CountingFooter subject={subject}>
        <LinkButton icon={ListTree} label={t('statistics.why.perMeter')} onPress={() => setOpen(true)} />
      </CountingFooter>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('statistics.why.title')} subtitle={headline}>
        {meters.map((causes) => (
          <View key={causes.meter.id} className="gap-3 rounded-3xl bg-fill p-4">
            <FactRow
              leading={<UtilityIcon utility={causes.meter.utility} size={28} />}
              name={causes.meter.name}
              value={signed(causes.difference, format)}
            />
            <View className="h-px bg-separator" />
            <Causes causes={causes} />
          </View>
        ))}
        <Muted>{t('statistics.why.method')}</Muted>
      </Sheet>
    </Card>
  );
}
