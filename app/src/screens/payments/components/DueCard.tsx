import { balanceOf, dueOn, readingsOfParts, type Ledger, type Standing } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/List';
import { describeDue } from '@/components/payments/payment-text';
import { Caption, Heading, Muted } from '@/components/Text';
import { TintedIcon, UtilityIcon } from '@/components/TintedIcon';
import { TotalFigure } from '@/components/TotalFigure';
import { useMoney } from '@/stores/currency';
import { usePalette } from '@/theme/usePalette';
import { useAmountInRow } from '../hooks/useAmountInRow';

/** The rest are a tap away, so that what was paid stays within reach. */
const DUES_SHOWN = 4;

interface DueCardProps {
  dues: readonly Standing[];
  ledgers: readonly Ledger[];
  isFiltered: boolean;
}

export function DueCard({ dues, ledgers, isFiltered }: DueCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const amountInRow = useAmountInRow();
  const { successText } = usePalette();
  const pay = (chosen: readonly Standing[]): void =>
    navigation.navigate('Pay', { readingIds: readingsOfParts(chosen).map(({ id }) => id) });
  const payAll = (): void => (isFiltered ? pay(dues) : navigation.navigate('Pay'));

  const credits = (isFiltered ? [] : ledgers)
    .filter((ledger) => balanceOf(ledger).credit > 0n)
    .map((ledger) => (
      <Muted key={ledger.meter.id} tone="success">
        {t('payments.due.credit', { meter: ledger.meter.name, amount: money(balanceOf(ledger).credit) })}
      </Muted>
    ));

  if (dues.length === 0) {
    return isFiltered ? null : (
      <Card className="flex-row items-center gap-3">
        <TintedIcon icon={CircleCheck} color={successText} size={48} />
        <View className="flex-1">
          <Heading>{t('payments.due.none')}</Heading>
          {credits.length > 0 ? credits : <Muted>{t('payments.due.noneText')}</Muted>}
        </View>
      </Card>
    );
  }
  return (
    <Card className="gap-2 px-0">
      <View className="gap-0.5 px-4">
        <Caption role="heading">{t(isFiltered ? 'payments.due.matching' : 'payments.due.total')}</Caption>
        <TotalFigure>{money(dueOn(dues))}</TotalFigure>
        {credits}
      </View>
      <View>
        {dues.slice(0, DUES_SHOWN).map((due) => (
          <ListRow
            key={due.entry.reading.id}
            leading={<UtilityIcon utility={due.ledger.meter.utility} />}
            title={due.ledger.meter.name}
            {...amountInRow(due.due, describeDue(due, money))}
            onPress={() => pay([due])}
            className="py-2"
          />
        ))}
        {dues.length > DUES_SHOWN && (
          <ListRow
            title={t('payments.due.more', { count: dues.length - DUES_SHOWN })}
            {...amountInRow(dueOn(dues.slice(DUES_SHOWN)))}
            onPress={payAll}
            className="py-2"
          />
        )}
      </View>
      <Button label={t('payments.due.pay', { count: dues.length })} onPress={payAll} className="mx-4" />
    </Card>
  );
}
