import {
  daysBetween,
  entriesInMonth,
  knownTotal,
  monthOf,
  runsOutOn,
  traitsOf,
  type Entry,
  type Ledger,
} from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { MeterSparkline } from '@/components/charts/MeterSparkline';
import { LedgerNotices } from '@/components/ledger/LedgerNotices';
import { Notice } from '@/components/Notice';
import { Body, Figure, Muted, Strong } from '@/components/Text';
import { formatDay, formatValues } from '@/lib/format';
import { REGION_HEMISPHERE } from '@/lib/hemisphere';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import { useRoom } from '@/theme/useRoom';
import { CardHeading } from './CardHeading';
import { WorkedOutCard } from './WorkedOutCard';

const AMOUNT = { characterWidth: 14, mostScale: 1.6 };
const CHART_AND_PADDING = 206;
const TIME_TO_ORDER_DAYS = 21;

function MonthAmount({
  last,
  amount,
  isEarned,
}: {
  last: Entry | undefined;
  amount: string;
  isEarned: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (!last) return <Body tone="muted">{t('home.noReadingThisMonth')}</Body>;
  return (
    <View>
      {amount ? (
        <Figure tone={isEarned ? 'success' : 'normal'} maxFontSizeMultiplier={AMOUNT.mostScale} className="text-2xl">
          {amount}
        </Figure>
      ) : (
        <Strong tone="warning">
          {last.status === 'no-tariff' ? t('common.setTariff') : t('readings.status.needs-review')}
        </Strong>
      )}
      <Muted>{t(isEarned ? 'kinds.earnedThisMonth' : 'home.thisMonth')}</Muted>
    </View>
  );
}

function RunsOut({ ledger }: { ledger: Ledger }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const day = useMemo(() => runsOutOn(ledger, REGION_HEMISPHERE), [ledger]);
  if (!day) return null;
  return (
    <Notice
      kind={daysBetween(today, day) <= TIME_TO_ORDER_DAYS ? 'warning' : 'info'}
      text={t(day < today ? 'kinds.tank.mayBeEmpty' : 'kinds.tank.runsOut', { day: formatDay(day) })}
    />
  );
}

function CounterCard({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCramped } = useRoom();
  const { width, fontScale } = useWindowDimensions();
  const money = useMoney();
  const today = useToday();
  const { id: meterId, name, unit } = ledger.meter;
  const last = ledger.entries.at(-1)?.reading;
  const daysSince = last && Math.max(0, daysBetween(last.takenOn, today));
  const thisMonth = entriesInMonth(ledger, monthOf(today));
  const total = knownTotal(thisMonth);
  const { feedsIn, onlyRises, takesDeliveries } = traitsOf(ledger.meter);
  const isEarned = (feedsIn || !onlyRises) && total !== null && total < 0n;
  const amount = total === null ? '' : money(isEarned ? -total : total);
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
        <CardHeading
          meter={ledger.meter}
          subtitle={daysSince === undefined ? t('home.noReadings') : t('home.daysSince', { count: daysSince })}
        />
        {last && (
          <View className={stacks ? 'gap-3' : 'flex-row items-end gap-3'}>
            <View className={stacks ? 'gap-2' : 'flex-1 gap-2'}>
              <MonthAmount last={thisMonth.at(-1)} amount={amount} isEarned={isEarned} />
              <View>
                <Strong>{`${formatValues(last.values)} ${unit}`}</Strong>
                <Muted>{t(takesDeliveries ? 'kinds.tank.left' : 'home.lastReading')}</Muted>
              </View>
            </View>
            <View aria-hidden className="pointer-events-none">
              <MeterSparkline ledger={ledger} />
            </View>
          </View>
        )}
      </Pressable>
      {takesDeliveries && <RunsOut ledger={ledger} />}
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
}

export const MeterCard = memo(function MeterCard({ ledger }: { ledger: Ledger }): ReactElement {
  return traitsOf(ledger.meter).takesReadings ? <CounterCard ledger={ledger} /> : <WorkedOutCard ledger={ledger} />;
});
