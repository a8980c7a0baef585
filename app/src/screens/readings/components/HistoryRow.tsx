import { hasRolledOver, type Entry, type Ledger } from '@meters/core';
import { cn } from 'heroui-native/utils';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { changeOf } from '@/components/ledger/event-text';
import { describeQuantity } from '@/components/ledger/kind-text';
import { PaymentStatus } from '@/components/payments/PaymentStatus';
import { ReceiptThumbnails } from '@/components/payments/ReceiptThumbnails';
import { UnsyncedMark } from '@/components/sync/UnsyncedMark';
import { Muted, Strong } from '@/components/Text';
import { formatDay, formatValues } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { SentBadge } from '../../send/components/SentStatus';
import { UnusualUseMark } from '../../statistics/components/UnusualUseMark';

interface HistoryRowProps {
  ledger: Ledger;
  entry: Entry;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (readingId: string) => void;
}

export const HistoryRow = memo(function HistoryRow({
  ledger,
  entry,
  isFirst,
  isLast,
  onOpen,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { reading, status, consumption, amount } = entry;
  const change = changeOf(reading);
  return (
    <View className={cn('overflow-hidden bg-surface', isFirst && 'rounded-t-3xl', isLast && 'rounded-b-3xl')}>
      {!isFirst && <View className="mx-4 h-px bg-separator" />}
      <Pressable role="button" onPress={() => onOpen(reading.id)} className="px-4 pt-3 pb-1.5 active:bg-fill">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Strong className="max-w-full grow">{formatDay(reading.takenOn)}</Strong>
          <UnsyncedMark table="reading" id={reading.id} />
          {amount !== null && <Strong>{money(amount)}</Strong>}
          {status === 'no-tariff' && <Strong tone="warning">{t('common.setTariff')}</Strong>}
        </View>
        <View className="mb-1.5 flex-row flex-wrap justify-between gap-x-3">
          {!reading.isWorkedOut && <Muted>{formatValues(reading.values)}</Muted>}
          {consumption && <Muted>{describeQuantity(ledger.meter, entry)}</Muted>}
        </View>
        <View className="flex-row flex-wrap gap-1.5 pb-1.5">
          {status === 'baseline' && <Badge label={t('readings.status.baseline')} />}
          {(status === 'needs-review' || status === 'duplicate') && (
            <Badge tone="warning" label={t(`readings.status.${status}`)} />
          )}
          <PaymentStatus ledger={ledger} entry={entry} />
          <SentBadge reading={reading} />
          {hasRolledOver(ledger.meter, entry) && <Badge label={t('readings.status.rollover')} />}
          {change && <Badge label={t(`readings.status.${change}`)} />}
          <UnusualUseMark ledger={ledger} entry={entry} />
        </View>
      </Pressable>
      <ReceiptThumbnails ledger={ledger} entry={entry} />
    </View>
  );
});
