import { traitsOf, type Entry, type Fixed, type Ledger } from '@meters/core';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatQuantity } from '@/lib/format';
import { useCurrency, useMoney } from '@/stores/currency';
import { Body, Figure, Muted, Strong } from '../Text';
import { calculationRows, type CalculationRow } from './calculation-rows';
import { usualLineName } from './line-text';

function Row({ kind, label, working, sum }: CalculationRow & { sum?: string }): ReactElement {
  if (kind === 'heading')
    return (
      <Muted tone="normal" className="font-semibold">
        {label}
      </Muted>
    );
  if (kind === 'note')
    return (
      <Muted tone="link" className="-mt-2">
        {label}
      </Muted>
    );
  const [Label, Working, Result] = kind === 'sum' ? [Strong, Muted, Strong] : [Muted, Body, Body];
  return (
    <View
      className={cn(
        'flex-row flex-wrap justify-end gap-x-3',
        kind === 'sum' ? 'border-t border-separator pt-3' : 'items-end',
      )}
    >
      <View className="max-w-full grow">
        <Label>{label}</Label>
        {working ? <Working>{working}</Working> : null}
      </View>
      {sum ? <Result>{sum}</Result> : null}
    </View>
  );
}

interface CalculationTableProps {
  rows: readonly CalculationRow[];
  amount: Fixed | null;
  householdId?: string;
}

export function CalculationTable({ rows, amount, householdId }: CalculationTableProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney(householdId);
  return (
    <View className="gap-3">
      {rows.map((row, index) => (
        <Row key={index} {...row} sum={row.result === undefined ? undefined : money(row.result)} />
      ))}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-separator pt-3">
        <Strong>{t('readings.amount')}</Strong>
        {amount === null ? <Strong tone="warning">{t('common.setTariff')}</Strong> : <Figure>{money(amount)}</Figure>}
      </View>
    </View>
  );
}

/** How a sound reading's amount comes about, line by line. */
export function Calculation({ ledger: { meter }, entry }: { ledger: Ledger; entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const rows = calculationRows(meter, entry, useCurrency(meter.householdId));
  if (!entry.bill && traitsOf(meter).hasUse) {
    entry.consumption?.forEach((quantity, zone) => {
      const label = usualLineName(meter, { kind: 'unit', zones: [zone], isCredit: false });
      rows.push({ kind: 'line', label, working: `${formatQuantity(quantity)} ${meter.unit}` });
    });
  }
  if (entry.status === 'baseline')
    rows.push({
      kind: 'line',
      label: t(entry.reading.isWorkedOut ? 'kinds.derived.baselineNote' : 'readings.baselineNote'),
    });
  return <CalculationTable rows={rows} amount={entry.amount} householdId={meter.householdId} />;
}
