import { dueToday, entriesInMonth, isToBeRead, knownTotal, monthOf, type Ledger } from '@meters/core';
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

export function MonthSummary({ ledgers }: { ledgers: readonly Ledger[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const today = useToday();
  const month = monthOf(today);
  const paying = usePayingLedgersOf(ledgers[0]?.meter.householdId);
  const due = dueToday(paying, today);
  const entries = ledgers.flatMap((ledger) => entriesInMonth(ledger, month));
  const leftOut = entries.filter(({ amount, status }) => amount === null && status !== 'duplicate').length;
  const active = ledgers.filter(({ meter }) => isToBeRead(meter));
  const read = active.filter((ledger) => entriesInMonth(ledger, month).length > 0);

  const total = knownTotal(entries);
  const hasAmounts = ledgers.some((ledger) => ledger.entries.some(({ status }) => status === 'priced'));
  const figures: SummaryFigure[] = [
    {
      icon: CalendarDays,
      value: total === null ? null : money(total),
      caption: t('home.thisMonth'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Statistics', params: { thisMonth: true } }),
    },
    {
      icon: Wallet,
      value: hasAmounts || due > 0n ? money(due) : null,
      caption: t('home.due'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Payments' }),
    },
  ];
  if (active.length > 0) {
    figures.push({
      icon: Gauge,
      value: t('home.readOf', { read: read.length, all: active.length }),
      caption: t('home.read'),
      onPress: () => navigation.navigate('ReadingEditor'),
    });
  }
  return (
    <Card>
      <Heading maxFontSizeMultiplier={1.4} className="text-2xl font-bold">
        {capitalised(formatMonth(month))}
      </Heading>
      <SummaryFigures figures={figures} />
      <CreditLines ledgers={paying} className="text-center" />
      {leftOut > 0 && <Muted className="text-center">{t('home.leftOut', { count: leftOut })}</Muted>}
    </Card>
  );
}
