import {
  costByMeter,
  costSubject,
  roundToPlaces,
  sum,
  type Fixed,
  type Ledger,
  type MeterCost,
  type Period,
  type Subject,
} from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { Swatch, KeyItem } from '@/components/charts/ChartKey';
import { shadesOf } from '@/components/charts/colors';
import { RowBar } from '@/components/charts/RowBar';
import { Muted } from '@/components/Text';
import { UtilityIcon } from '@/components/TintedIcon';
import { formatRate } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { usePalette } from '@/theme/usePalette';
import { useFigureSheet } from '../Figure.sheet';
import { useSubject } from '../hooks/useSubject';
import { DOT, formatShare, shareOf, spanName } from '../text';
import { CountingFooter } from './CountingFooter';
import { FactRow } from './FactRow';

const PRICE_PLACES = 4;

function MeterRow({
  cost,
  dearest,
  all,
  onPress,
}: {
  cost: MeterCost;
  dearest: Fixed;
  all: Fixed;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const palette = usePalette();
  const { ledger, total, use, fees, due, unitPrice } = cost;
  const { name, utility, unit } = ledger.meter;
  const [useColor = '', feeColor = ''] = shadesOf(palette.utility[utility], 2, palette);
  const price =
    unitPrice === null
      ? []
      : [t('statistics.byMeter.price', { price: formatRate(roundToPlaces(unitPrice, PRICE_PLACES)), unit })];

  return (
    <Pressable role="button" onPress={onPress} className="gap-2 active:opacity-60">
      <FactRow
        leading={<UtilityIcon utility={utility} size={28} />}
        name={name}
        value={money(total)}
        aside={formatShare(shareOf(total, all))}
      />
      <RowBar
        parts={[
          { share: shareOf(use, dearest), color: useColor },
          { share: shareOf(fees, dearest), color: feeColor },
        ]}
      />
      <View className="gap-1">
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          <KeyItem label={[t('statistics.byMeter.use', { amount: money(use) }), ...price].join(' ')}>
            <Swatch color={useColor} />
          </KeyItem>
          {fees > 0n && (
            <KeyItem label={t('statistics.byMeter.fees', { amount: money(fees) })}>
              <Swatch color={feeColor} />
            </KeyItem>
          )}
        </View>
        <Muted className="text-xs">
          {t('statistics.byMeter.paid', { amount: money(total - due) }) + DOT}
          <Muted tone={due > 0n ? 'warning' : 'muted'} className="text-xs">
            {due > 0n ? t('statistics.byMeter.due', { amount: money(due) }) : t('statistics.byMeter.nothingDue')}
          </Muted>
        </Muted>
      </View>
    </Pressable>
  );
}

export function CostByMeterCard({
  subject,
  ledgers,
  period,
}: {
  subject: Subject;
  ledgers: readonly Ledger[];
  period: Period;
}): ReactElement | null {
  const { t } = useTranslation();
  const [sheet, open] = useFigureSheet();
  const costs = costByMeter(ledgers, period, useSubject(subject).counting);
  const [dearest] = costs;
  if (!dearest) return null;
  const all = sum(costs.map(({ total }) => total));
  return (
    <Card title={t('statistics.byMeter.title')} subtitle={spanName(period)} className="gap-5">
      {costs.map((cost) => (
        <MeterRow
          key={cost.ledger.meter.id}
          cost={cost}
          dearest={dearest.total}
          all={all}
          onPress={() => open({ subject: costSubject([cost.ledger]), span: period, name: cost.ledger.meter.name })}
        />
      ))}
      <CountingFooter subject={subject} className="-mt-3" />
      {sheet}
    </Card>
  );
}
