import { daysBetween, entriesInMonth, knownTotal, monthOf, type Entry, type Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { MeterSparkline } from '@/components/charts/MeterSparkline';
import { LedgerNotices } from '@/components/ledger/LedgerNotices';
import { UnsyncedMark } from '@/components/sync/UnsyncedMark';
import { Body, Figure, Heading, Muted, Strong } from '@/components/Text';
import { UtilityIcon } from '@/components/TintedIcon';
import { formatValues } from '@/lib/format';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';

const AMOUNT = { characterWidth: 14, mostScale: 1.6 };
const CHART_AND_PADDING = 206;

function MonthAmount({ last, amount }: { last: Entry | undefined; amount: string }): ReactElement {
  const { t } = useTranslation();
  if (!last) return <Body tone="muted">{t('home.noReadingThisMonth')}</Body>;
  return (
    <View>
      {amount ? (
        <Figure maxFontSizeMultiplier={AMOUNT.mostScale} className="text-2xl">
          {amount}
        </Figure>
      ) : (
        <Strong tone="warning">
          {last.status === 'no-tariff' ? t('common.setTariff') : t('readings.status.needs-review')}
        </Strong>
      )}
      <Muted>{t('home.thisMonth')}</Muted>
    </View>
  );
}

export const MeterCard = memo(function MeterCard({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { muted } = usePalette();
  const { isCramped } = useRoom();
  const { width, fontScale } = useWindowDimensions();
  const money = useMoney();
  const today = useToday();
  const { id: meterId, name, utility, unit } = ledger.meter;
  const last = ledger.entries.at(-1)?.reading;
  const daysSince = last && Math.max(0, daysBetween(last.takenOn, today));
  const thisMonth = entriesInMonth(ledger, monthOf(today));
  const total = knownTotal(thisMonth);
  const amount = total === null ? '' : money(total);
  // The chart moves under an amount that would not fit beside it.
  const amountWidth = amount.length * AMOUNT.characterWidth * Math.min(fontScale, AMOUNT.mostScale);
  const stacks = isCramped || amountWidth > width - CHART_AND_PADDING;

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('MeterHistory', { meterId })}
        className="gap-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-3">
          {!isCramped && <UtilityIcon utility={utility} />}
          <View className="flex-1">
            <Heading numberOfLines={2}>{name}</Heading>
            <Muted>{daysSince === undefined ? t('home.noReadings') : t('home.daysSince', { count: daysSince })}</Muted>
          </View>
          <UnsyncedMark table="meter" id={meterId} />
          <ChevronRight size={22} color={muted} />
        </View>
        {last && (
          <View className={stacks ? 'gap-3' : 'flex-row items-end gap-3'}>
            <View className={stacks ? 'gap-2' : 'flex-1 gap-2'}>
              <MonthAmount last={thisMonth.at(-1)} amount={amount} />
              <View>
                <Strong>{`${formatValues(last.values)} ${unit}`}</Strong>
                <Muted>{t('home.lastReading')}</Muted>
              </View>
            </View>
            <View aria-hidden className="pointer-events-none">
              <MeterSparkline ledger={ledger} />
            </View>
          </View>
        )}
      </Pressable>
      <LedgerNotices ledger={ledger} />
      <View className="flex-row items-center gap-2">
        <Button
          variant="secondary"
          icon={Plus}
          label={t('readings.add')}
          accessibilityLabel={t('readings.addFor', { name })}
          onPress={() => navigation.navigate('ReadingEditor', { meterId })}
          className="flex-1"
        />
        {last && (
          <IconButton
            icon={ChartColumn}
            label={t('home.statisticsFor', { name })}
            onPress={() => navigation.navigate('Tabs', { screen: 'Statistics', params: { meterId } })}
            className="size-12"
          />
        )}
      </View>
    </Card>
  );
});
