import { entriesInMonth, monthOf, totalAmount, totalDue, type Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Caption, Figure, Heading, Muted } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { formatMonth } from '@/lib/format';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';

interface SummaryFigure {
  icon: LucideIcon;
  value: string;
  caption: string;
  onPress: () => void;
}

const PAGE_AND_CARD_PADDING = 64;
const DIGIT_WIDTH_IN_EM = 0.58;

export function MonthSummary({ ledgers }: { ledgers: readonly Ledger[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { width, fontScale } = useWindowDimensions();
  const month = monthOf(useToday());
  const entries = ledgers.flatMap((ledger) => entriesInMonth(ledger, month));
  const leftOut = entries.filter(({ amount, status }) => amount === null && status !== 'duplicate').length;
  const active = ledgers.filter(({ meter }) => !meter.archived);
  const read = active.filter((ledger) => entriesInMonth(ledger, month).length > 0);

  const figures: SummaryFigure[] = [
    {
      icon: CalendarDays,
      value: money(totalAmount(entries)),
      caption: t('home.thisMonth'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Statistics' }),
    },
    {
      icon: Wallet,
      value: money(totalDue(ledgers)),
      caption: t('home.due'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Payments' }),
    },
    {
      icon: Gauge,
      value: t('home.readOf', { read: read.length, all: active.length }),
      caption: t('home.read'),
      onPress: () => navigation.navigate('ReadingEditor'),
    },
  ];
  // An amount must never wrap or be cut, so all three shrink to fit the longest.
  const longest = Math.max(...figures.map(({ value }) => value.length));
  const fontSize = Math.min(22 * fontScale, (width - PAGE_AND_CARD_PADDING) / 3 / (longest * DIGIT_WIDTH_IN_EM));

  return (
    <Card>
      <Heading className="text-2xl font-bold">{formatMonth(month)}</Heading>
      <View className="flex-row">
        {figures.map(({ icon, value, caption, onPress }, index) => (
          <Pressable
            key={caption}
            role="button"
            aria-label={`${caption}: ${value}`}
            onPress={onPress}
            className={`flex-1 items-center border-separator active:opacity-60 ${index > 0 ? 'border-l' : ''}`}
          >
            <TintedIcon icon={icon} size={36} className="mb-1 rounded-full" />
            <Figure allowFontScaling={false} style={{ fontSize, lineHeight: Math.max(30, fontSize * 1.3) }}>
              {value}
            </Figure>
            <Caption maxFontSizeMultiplier={1.3} className="text-center">
              {caption}
            </Caption>
          </Pressable>
        ))}
      </View>
      {leftOut > 0 && <Muted className="text-center">{t('home.leftOut', { count: leftOut })}</Muted>}
    </Card>
  );
}
