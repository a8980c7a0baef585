import { priceChangeInside, type Entry, type Ledger } from '@meters/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { formatDay } from '@/lib/format';

/** Says where an entry's price is missing, or began part of the way through its interval. */
export function PriceNotices({
  ledger,
  entry,
  onLeave,
}: {
  ledger: Ledger;
  entry: Entry;
  onLeave?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meterId = ledger.meter.id;
  const change = priceChangeInside(ledger, entry);

  function open(screen: 'TariffEditor' | 'ReadingEditor', params: object): void {
    onLeave?.();
    navigation.dispatch(StackActions.push(screen, { meterId, ...params }));
  }

  if (entry.status === 'no-tariff') {
    const day = entry.reading.takenOn;
    return (
      <Notice
        text={t('readings.noPrice', { day: formatDay(day) })}
        actions={[{ label: t('meters.tariff.add'), onPress: () => open('TariffEditor', { validFrom: day }) }]}
      />
    );
  }
  if (!change) return null;
  return (
    <Notice
      text={t('readings.priceChanged', { day: formatDay(change.changedOn) })}
      actions={[
        {
          label: t('readings.addOn', { day: formatDay(change.splitOn) }),
          onPress: () => open('ReadingEditor', { takenOn: change.splitOn }),
        },
      ]}
    />
  );
}
