import { entriesInMonth, knownTotal, monthOf, sum, traitsOf, type Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { describeSource, describeUse } from '@/components/ledger/kind-text';
import { LedgerNotices } from '@/components/ledger/LedgerNotices';
import { Body, Figure, Muted, Strong } from '@/components/Text';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import { CardHeading } from './CardHeading';

/** A derived meter or a service. There is nothing to read, so it has no buttons. */
export function WorkedOutCard({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { meter } = ledger;
  const thisMonth = entriesInMonth(ledger, monthOf(useToday()));
  const total = knownTotal(thisMonth);
  const used = sum(thisMonth.flatMap(({ consumption }) => consumption ?? []));
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('MeterHistory', { meterId: meter.id })}
        className="gap-3 active:opacity-60"
      >
        <CardHeading meter={meter} subtitle={describeSource(ledger)} />
        {thisMonth.length === 0 ? (
          <Body tone="muted">{t('kinds.workedOut.nothingThisMonth')}</Body>
        ) : (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <View className="max-w-full">
              {total === null ? (
                <Strong tone="warning">{t('common.setTariff')}</Strong>
              ) : (
                <Figure className="text-2xl">{money(total)}</Figure>
              )}
              <Muted>{t('home.thisMonth')}</Muted>
            </View>
            {traitsOf(meter).hasUse && <Strong>{describeUse(meter, [used])}</Strong>}
          </View>
        )}
      </Pressable>
      <LedgerNotices ledger={ledger} />
    </Card>
  );
}
