import {
  dueOn,
  noteOf,
  possibleDoubleOf,
  receiptsOf,
  standingsOfParts,
  totalPaid,
  type Fixed,
  type Share,
} from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { iconOfMeter } from '@/components/MeterIcon';
import { PayeeIcon } from '@/components/payments/PayeeIcon';
import {
  formatShortDay,
  meterNamesOf,
  paidWhen,
  metersOf,
  periodOf,
  shortMeterNamesOf,
  sumPaid,
} from '@/components/payments/payment-text';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { UnsyncedMark } from '@/components/sync/UnsyncedMark';
import { Body, Muted, Strong } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { capitalised, formatMonth } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { usePhotos } from '@/stores/photos';
import { usePalette } from '@/theme/usePalette';
import type { PaidItem } from '../paid-items';
import { ReceiptRow } from './ReceiptRow';

const PICTURE_SIZE = 56;

function GroupRow({ title, total }: { title: string; total: Fixed }): ReactElement {
  const money = useMoney();
  return (
    <View className="flex-row flex-wrap gap-x-3 px-4 pb-2 pt-5">
      <Muted role="heading" className="max-w-full grow font-medium">
        {title}
      </Muted>
      <Muted className="font-medium">{money(total)}</Muted>
    </View>
  );
}

/** The utilities in a shared payment, at a glance. */
function UtilityMarks({ parts }: { parts: readonly Share[] }): ReactElement {
  const colors = usePalette().utility;
  const marks = new Map(metersOf(parts).map((meter) => [iconOfMeter(meter), meter]));
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from(marks, ([Icon, { id, utility }]) => (
        <Icon key={id} size={14} color={colors[utility]} />
      ))}
    </View>
  );
}

function PaymentRow({ payment, isFirst, isLast }: Extract<PaidItem, { kind: 'payment' }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { id: paymentId, parts } = payment;
  const photos = receiptsOf(usePhotos(), payment);
  const meters = meterNamesOf(parts);
  const period = periodOf(parts);
  const note = noteOf(payment);
  const due = dueOn(standingsOfParts(parts));
  const warning =
    due > 0n
      ? t('payments.status.stillDue', { amount: money(due) })
      : possibleDoubleOf(payment) && t('payments.double.title');
  const icon =
    metersOf(parts).length === 1 ? (
      <PayeeIcon ledger={parts[0].ledger} size={PICTURE_SIZE} />
    ) : (
      <TintedIcon icon={Layers} size={PICTURE_SIZE} />
    );

  return (
    <View className={cn('overflow-hidden bg-surface', isFirst && 'rounded-t-3xl', isLast && 'rounded-b-3xl')}>
      {!isFirst && <View className="mx-4 h-px bg-separator" />}
      <View className="justify-center">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('Payment', { paymentId })}
          className="flex-row items-center gap-3 px-4 py-3 active:bg-fill"
        >
          <View className="size-14">{photos.length === 0 && icon}</View>
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Body numberOfLines={2} className="max-w-full grow font-medium">
                {shortMeterNamesOf(parts)}
              </Body>
              <Strong tone={payment.total < 0n ? 'success' : 'normal'}>{sumPaid(parts, money)}</Strong>
            </View>
            <Muted>{period}</Muted>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Muted>{paidWhen(payment, formatShortDay)}</Muted>
              {metersOf(parts).length > 1 && <UtilityMarks parts={parts} />}
              <UnsyncedMark table="payment" id={paymentId} />
            </View>
            {note !== '' && <Muted numberOfLines={1}>{note}</Muted>}
            {warning && (
              <View className="pt-1">
                <Badge tone="warning" label={warning} />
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

export function PaidRow({ item }: { item: PaidItem }): ReactElement {
  if ('group' in item) {
    const { period, payments } = item.group;
    const title = item.kind === 'month' ? capitalised(formatMonth(period)) : period;
    return <GroupRow title={title} total={totalPaid(payments)} />;
  }
  if (item.kind === 'payment') return <PaymentRow {...item} />;
  return <ReceiptRow receipts={item.receipts} />;
}
