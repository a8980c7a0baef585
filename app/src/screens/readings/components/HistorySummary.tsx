import { abs, balanceOf, netOwed, type Ledger } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { MeterIcon } from '@/components/MeterIcon';
import { Figure, Muted } from '@/components/Text';
import { useMoney } from '@/stores/currency';

export function HistorySummary({ ledger }: { ledger: Ledger }): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  // With no price yet, "0.00 due" would be a claim.
  if (!ledger.entries.some(({ status }) => status === 'priced')) return null;
  const owed = (!ledger.account && balanceOf(ledger).due) || netOwed(ledger);
  const name = ledger.account?.supplier.name;
  return (
    <Card className="flex-row flex-wrap items-center">
      <MeterIcon meter={ledger.meter} size={52} />
      <View className="max-w-full">
        <Figure>{money(abs(owed))}</Figure>
        <Muted>
          {name
            ? t(`suppliers.balanceWith.${owed < 0n ? 'credit' : 'owed'}`, { name })
            : t(owed < 0n ? 'readings.credit' : 'readings.due')}
        </Muted>
      </View>
    </Card>
  );
}
