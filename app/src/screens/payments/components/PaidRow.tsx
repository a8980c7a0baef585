import { photosOfReadings, readingsOfParts, type PaymentMonth } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import {
  describeDifference,
  formatShortDay,
  meterNamesOf,
  paidWhen,
  periodOf,
} from '@/components/payments/payment-text';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { UnsyncedMark } from '@/components/sync/UnsyncedMark';
import { Body, Muted, Strong } from '@/components/Text';
import { TintedIcon, UtilityIcon } from '@/components/TintedIcon';
import { formatMonth } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { usePhotos } from '@/stores/photos';
import { firstReadingId, GRID_COLUMNS, type PaidItem, type Receipt } from '../paid-items';

const PICTURE_SIZE = 56;

function MonthRow({ month, total }: PaymentMonth): ReactElement {
  const money = useMoney();
  return (
    <View className="flex-row gap-3 px-4 pb-2 pt-5">
      <Muted role="heading" className="flex-1 font-medium">
        {formatMonth(month)}
      </Muted>
      <Muted className="font-medium">{money(total)}</Muted>
    </View>
  );
}

function PaymentRow({ payment, isFirst, isLast }: Extract<PaidItem, { kind: 'payment' }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { parts, total } = payment;
  const { meter } = parts[0].ledger;
  const readingId = firstReadingId(payment);
  const photos = photosOfReadings(usePhotos(), readingsOfParts(parts));
  const meters = meterNamesOf(parts);
  const period = periodOf(parts);
  const difference = describeDifference(parts, money);
  const icon = parts.every(({ ledger }) => ledger.meter === meter) ? (
    <UtilityIcon utility={meter.utility} size={PICTURE_SIZE} />
  ) : (
    <TintedIcon icon={Layers} size={PICTURE_SIZE} />
  );

  return (
    <View className={cn('overflow-hidden bg-surface', isFirst && 'rounded-t-3xl', isLast && 'rounded-b-3xl')}>
      {!isFirst && <View className="mx-4 h-px bg-separator" />}
      <View className="justify-center">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('Payment', { readingId })}
          className="flex-row items-center gap-3 px-4 py-3 active:bg-fill"
        >
          <View className="size-14">{photos.length === 0 && icon}</View>
          <View className="flex-1">
            <View className="flex-row items-center gap-2">
              <Body numberOfLines={1} className="flex-1 font-medium">
                {meters}
              </Body>
              <Strong>{money(total)}</Strong>
            </View>
            <Muted>{period}</Muted>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Muted>
                {paidWhen(parts, formatShortDay)}
                {parts.length > 1 && ` · ${t('payments.readings', { count: parts.length })}`}
              </Muted>
              <UnsyncedMark table="reading" id={readingId} />
            </View>
            {difference && (
              <View className="pt-1">
                <Badge tone="warning" label={difference} />
              </View>
            )}
          </View>
        </Pressable>
        {/* It lies over the row, since one control must not hold another. */}
        {photos[0] && (
          <Thumbnail
            photo={photos[0]}
            among={photos}
            more={photos.length - 1}
            label={t('payments.receiptFor', { meters, period })}
            className="absolute left-4"
          />
        )}
      </View>
    </View>
  );
}

function ReceiptTile({ payment: { parts, total }, photo, among }: Receipt): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const meters = meterNamesOf(parts);
  return (
    <>
      <Thumbnail
        photo={photo}
        among={among}
        label={t('payments.receiptFor', { meters, period: periodOf(parts) })}
        className="aspect-square h-auto w-full rounded-2xl"
      />
      <Muted tone="normal" numberOfLines={1} className="px-1 pt-1 font-semibold">
        {money(total)}
      </Muted>
      <Muted numberOfLines={1} className="px-1 text-xs">
        {meters}
      </Muted>
    </>
  );
}

export function PaidRow({ item }: { item: PaidItem }): ReactElement {
  if (item.kind === 'month') return <MonthRow {...item.month} />;
  if (item.kind === 'payment') return <PaymentRow {...item} />;
  return (
    <View className="flex-row gap-2 pb-2">
      {Array.from({ length: GRID_COLUMNS }, (_, column) => (
        <View key={column} className="flex-1">
          {item.receipts[column] && <ReceiptTile {...item.receipts[column]} />}
        </View>
      ))}
    </View>
  );
}
