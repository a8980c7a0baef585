import { abs, netOwed, type Outlook, type SupplierAccount } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import Scale from 'lucide-react-native/icons/scale';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Caption, Heading, Muted } from '@/components/Text';
import { useCurrency, useMoney } from '@/stores/currency';
import { SummaryFigures } from '../../home/components/SummaryFigures';
import { answerOf, sideOf, sideOrEven, yearPeriod } from '../supplier-text';

/** Where the open year will end, over where it stands. Each figure opens the year's details. */
export function AnswerCard({ account, outlook }: { account: SupplierAccount; outlook: Outlook }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { headline, notes } = answerOf(account, outlook, useCurrency());
  const { opening, cost, paid, closing } = outlook.year;
  const owedToday = netOwed(account.ledger);
  const onPress = (): void => navigation.navigate('BillingYear', { supplierId: account.supplier.id });
  const footnotes = [
    opening !== 0n && t(`suppliers.year.broughtForward.${sideOf(opening)}`, { amount: money(abs(opening)) }),
    owedToday !== closing && t(`suppliers.year.today.${sideOrEven(owedToday)}`, { amount: money(abs(owedToday)) }),
  ].filter(Boolean);
  return (
    <Card>
      <View className="gap-1">
        <Caption>{yearPeriod(outlook.year)}</Caption>
        <Heading maxFontSizeMultiplier={1.4} className="text-2xl font-bold">
          {headline}
        </Heading>
        {notes.length > 0 && <Muted>{notes.join(' ')}</Muted>}
      </View>
      <SummaryFigures
        figures={[
          { icon: Gauge, value: money(cost), caption: t('suppliers.figures.cost'), onPress },
          { icon: Wallet, value: money(paid), caption: t('suppliers.figures.paid'), onPress },
          { icon: Scale, value: money(abs(closing)), caption: t(`suppliers.figures.${sideOrEven(closing)}`), onPress },
        ]}
      />
      {footnotes.length > 0 && <Muted className="text-center">{footnotes.join(' ')}</Muted>}
    </Card>
  );
}
