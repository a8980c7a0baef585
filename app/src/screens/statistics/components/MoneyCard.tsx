import { abs, costByMeter, sum, type Fixed, type MeterCost, type Period, type Subject } from '@meters/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { Swatch } from '@/components/charts/ChartKey';
import { blend } from '@/components/charts/colors';
import { RowBar } from '@/components/charts/RowBar';
import { Muted } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';
import { useSubject } from '../hooks/useSubject';
import { MeterCostSheet } from '../MeterCost.sheet';
import { formatPart, shareOf } from '../text';
import { FactRow } from './FactRow';

const KINDS = ['use', 'fees', 'tax', 'adjustments', 'feedIn'] as const;
const FADE_A_KIND = 0.25;

/** The period's cost by kind of line, and by meter. */
export function MoneyCard({ subject, period }: { subject: Subject; period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const { utility, surface, muted, successText } = usePalette();
  const { color, counting, format } = useSubject(subject);
  const [openedId, setOpenedId] = useState<string>();
  const ledgers = subject.sources.map(({ ledger }) => ledger);
  const costs = costByMeter(ledgers, period, counting);
  if (costs.length === 0) return null;

  const kinds = KINDS.map((kind, index) => ({
    kind,
    total: sum(costs.map((cost) => cost[kind])),
    color: kind === 'feedIn' ? successText : blend(color, surface, index * FADE_A_KIND),
  })).filter(({ total }) => total !== 0n);
  // A credit has no share of what was spent.
  const shareIn = (all: readonly { total: Fixed }[], part: Fixed): number =>
    shareOf(part, sum(all.map(({ total }) => (total > 0n ? total : 0n))));
  const largest = costs.reduce((most, { total }) => (abs(total) > most ? abs(total) : most), 0n);

  const meterRow = ({ ledger: { meter }, total }: MeterCost): ReactElement => (
    <Pressable
      key={meter.id}
      role="button"
      onPress={() => setOpenedId(meter.id)}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <View className="flex-1 gap-1">
        <FactRow name={meter.name} value={format(total)} />
        <RowBar parts={[{ share: shareOf(abs(total), largest), color: utility[meter.utility] }]} />
      </View>
      <ChevronRight size={20} color={muted} />
    </Pressable>
  );

  return (
    <Card title={t(kinds.length > 1 ? 'statistics.money.title' : 'statistics.money.byMeter')} className="gap-2">
      {kinds.length > 1 && (
        <>
          <RowBar parts={kinds.map((kind) => ({ share: shareIn(kinds, kind.total), color: kind.color }))} />
          {kinds.map((kind) => (
            <FactRow
              key={kind.kind}
              leading={<Swatch color={kind.color} />}
              name={t(`statistics.why.cause.${kind.kind}`)}
              value={format(kind.total)}
              aside={kind.total > 0n ? formatPart(shareIn(kinds, kind.total)) : ' '}
            />
          ))}
          <Muted role="heading" className="mt-3 font-medium">
            {t('statistics.money.byMeter')}
          </Muted>
        </>
      )}
      {costs.map(meterRow)}
      <MeterCostSheet
        cost={costs.find(({ ledger }) => ledger.meter.id === openedId)}
        period={period}
        counting={counting}
        onClose={() => setOpenedId(undefined)}
      />
    </Card>
  );
}
