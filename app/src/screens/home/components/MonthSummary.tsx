import { homeTotals, monthOf } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CreditLines } from '@/components/payments/CreditLines';
import { Heading, Muted } from '@/components/Text';
import { capitalised, formatMonth } from '@/lib/format';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import { usePayingLedgersOf } from '@/stores/suppliers';
import { SummaryFigures, type SummaryFigure } from './SummaryFigures';

export function MonthSummary({ householdId }: { householdId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const today = useToday();
  const paying = usePayingLedgersOf(householdId);
  const { thisMonth, leftOut, due, read, toBeRead } = homeTotals(paying, today);
  const figures: SummaryFigure[] = [
    {
      icon: CalendarDays,
      value: thisMonth === null ? null : money(thisMonth),
      caption: t('home.thisMonth'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Statistics', params: { thisMonth: true } }),
    },
    {
      icon: Wallet,
      value: due === null ? null : money(due),
      caption: t('home.due'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Payments' }),
    },
  ];
  if (toBeRead > 0) {
    figures.push({
      icon: Gauge,
      value: t('home.readOf', { read, all: toBeRead }),
      caption: t('home.read'),
      onPress: () => navigation.navigate('ReadingEditor'),
    });
  }
  return (
    <Card>
      <Heading maxFontSizeMultiplier={1.4} className="text-2xl font-bold">
        {capitalised(formatMonth(monthOf(today)))}
      </Heading>
      <SummaryFigures figures={figures} />
      <CreditLines ledgers={paying} className="text-center" />
      {leftOut > 0 && <Muted className="text-center">{t('home.leftOut', { count: leftOut })}</Muted>}
    </Card>
  );
}
