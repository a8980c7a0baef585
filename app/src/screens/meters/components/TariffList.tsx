import { tariffOn, toFixed, type Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { ListRow, ListSection } from '@/components/List';
import { UnsyncedMark } from '@/components/sync/UnsyncedMark';
import { formatDay, formatRate } from '@/lib/format';
import { useToday } from '@/lib/today';
import { useCurrency } from '@/stores/currency';
import { useRoom } from '@/theme/useRoom';

export function TariffList({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currency = useCurrency();
  const { id: meterId, unit, zoneCount } = ledger.meter;
  const { isCramped } = useRoom();
  const current = tariffOn(ledger, useToday());
  const newestFirst = [...ledger.tariffs].reverse();
  return (
    <ListSection title={t('meters.tariff.list')}>
      <ListRow
        icon={Plus}
        title={t('meters.tariff.add')}
        onPress={() => navigation.navigate('TariffEditor', { meterId })}
      />
      {newestFirst.map(({ id, validFrom, zoneRates }, index) => {
        const isReplaced = newestFirst[index - 1]?.validFrom === validFrom;
        const isCurrent = id === current?.id;
        const state = zoneRates.length !== zoneCount ? 'wrongZones' : isReplaced ? 'replaced' : 'from';
        return (
          <ListRow
            key={id}
            title={`${zoneRates.map((rate) => formatRate(toFixed(rate))).join(' / ')} ${currency}/${unit}`}
            description={t(`meters.tariff.${state}`, { day: formatDay(validFrom) })}
            value={isCurrent && isCramped ? t('meters.tariff.current') : undefined}
            trailing={
              <View className="flex-row items-center gap-2">
                <UnsyncedMark table="tariff" id={id} />
                {isCurrent && !isCramped && <Badge tone="link" label={t('meters.tariff.current')} />}
              </View>
            }
            onPress={() => navigation.navigate('TariffEditor', { meterId, tariffId: id })}
          />
        );
      })}
    </ListSection>
  );
}
