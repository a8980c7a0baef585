import { priceChangeInside, splitTariff, type Entry, type Ledger } from '@meters/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/commands/useCommand';
import { Notice } from '@/components/Notice';
import { formatDay } from '@/lib/format';
import { useMoney } from '@/stores/currency';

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
  const run = useCommand();
  const money = useMoney(ledger.meter.householdId);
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
        text={t(entry.reading.isWorkedOut ? 'kinds.workedOut.noPrice' : 'readings.noPrice', { day: formatDay(day) })}
        actions={[{ label: t('tariffs.add'), onPress: () => open('TariffEditor', { validFrom: day }) }]}
      />
    );
  }
  if (!change) return null;
  const { tariff, splitOn, amountIfSplit } = change;
  const day = formatDay(tariff.validFrom);
  const addReading = {
    label: t('bill.priceChange.addReading', { day: formatDay(splitOn) }),
    onPress: () => open('ReadingEditor', { takenOn: splitOn }),
  };
  if (amountIfSplit === null || entry.amount === null) {
    return <Notice text={t('bill.priceChange.text', { day })} actions={[addReading]} />;
  }
  const split = {
    label: t('bill.priceChange.split'),
    onPress: () => run(splitTariff, { tariff, shownId: entry.reading.id }, { done: t('bill.priceChange.done') }),
  };
  return (
    <Notice
      text={t('bill.priceChange.withAmounts', { day, whole: money(entry.amount), split: money(amountIfSplit) })}
      actions={[split, addReading]}
    />
  );
}
