import { calculationOf, type Entry, type Ledger } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatQuantity, formatRate } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { zoneName } from '../meter-text';
import { Body, Figure, Muted, Strong } from '../Text';

function Line({ label, working, result }: { label: string; working?: string; result?: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-end justify-end gap-x-3">
      <View className="max-w-full grow">
        <Muted>{label}</Muted>
        {working ? <Body>{working}</Body> : null}
      </View>
      {result ? <Body>{result}</Body> : null}
    </View>
  );
}

/** How a sound reading's amount comes about, line by line. */
export function Calculation({ ledger, entry }: { ledger: Ledger; entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { meter } = ledger;
  const calculation = calculationOf(ledger, entry);
  const fee = calculation?.fee;
  return (
    <View className="gap-3">
      {entry.consumption?.map((quantity, zone) => {
        const line = calculation?.zones[zone];
        const used = `${formatQuantity(quantity)} ${meter.unit}`;
        return (
          <Line
            key={zone}
            label={meter.zoneCount > 1 ? zoneName(meter, zone) : t('readings.consumption')}
            working={line ? `${used} × ${formatRate(line.rate)}` : used}
            result={line && money(line.cost)}
          />
        );
      })}
      {fee && (
        <Line
          label={t('readings.fee')}
          working={fee.count === 0 ? t('readings.feeAlreadyCharged') : `${fee.count} × ${formatRate(fee.each)}`}
          result={money(fee.cost)}
        />
      )}
      {calculation?.rounding ? <Line label={t('readings.rounding')} result={money(calculation.rounding)} /> : null}
      {entry.status === 'baseline' && <Muted>{t('readings.baselineNote')}</Muted>}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-separator pt-3">
        <Strong>{t('readings.amount')}</Strong>
        {entry.amount === null ? (
          <Strong tone="warning">{t('common.setTariff')}</Strong>
        ) : (
          <Figure>{money(entry.amount)}</Figure>
        )}
      </View>
    </View>
  );
}
