import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatShortDay, meterNamesOf, periodOf, shortMeterNamesOf, sumPaid } from '@/components/payments/payment-text';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Muted } from '@/components/Text';
import { useMoney } from '@/stores/currency';
import { GRID_COLUMNS, type Receipt } from '../paid-items';

// A tile is a third of the screen whatever the text size. The viewer has the same facts in large.
const IN_TILE = { maxFontSizeMultiplier: 1.2 };

function ReceiptTile({ payment: { day, parts }, photo, among }: Receipt): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <>
      <Thumbnail
        photo={photo}
        among={among}
        label={t('payments.receiptFor', { meters: meterNamesOf(parts), period: periodOf(parts) })}
        className="aspect-square h-auto w-full rounded-2xl"
      />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-1 px-1 pt-1">
        <Muted {...IN_TILE} tone="normal" className="font-semibold">
          {sumPaid(parts, money)}
        </Muted>
        <Muted {...IN_TILE} className="text-xs">
          {formatShortDay(day)}
        </Muted>
      </View>
      <Muted {...IN_TILE} numberOfLines={1} className="px-1 text-xs">
        {shortMeterNamesOf(parts)}
      </Muted>
    </>
  );
}

/** One row of the grid of receipts. */
export function ReceiptRow({ receipts }: { receipts: readonly Receipt[] }): ReactElement {
  return (
    <View className="flex-row gap-2 pb-3">
      {Array.from({ length: GRID_COLUMNS }, (_, column) => (
        <View key={column} className="flex-1">
          {receipts[column] && <ReceiptTile {...receipts[column]} />}
        </View>
      ))}
    </View>
  );
}
