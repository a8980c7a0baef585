import { tariffOn, tariffProblem, toFixed, type Ledger } from '@meters/core';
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
    <ListSection title={t('tariffs.list')}>
      <ListRow icon={Plus} title={t('tariffs.add')} onPress={() => navigation.navigate('TariffEditor', { meterId })} />
      {newestFirst.map((tariff, index) => {
        const { id, validFrom, zoneRates, lines } = tariff;
        const isReplaced = newestFirst[index - 1]?.validFrom === validFrom;
        const isCurrent = id === current?.id;
        const problem = tariffProblem(tariff, zoneCount);
        const rates = zoneRates.map((rate) => formatRate(toFixed(rate), currency)).join(' / ');
        return (
          <ListRow
            key={id}
            title={lines ? t('tariffs.lineCount', { count: lines.length }) : `${rates} ${currency}/${unit}`}
            description={t(isReplaced ? 'tariffs.replaced' : 'tariffs.from', { day: formatDay(validFrom) })}
            warning={problem && t(`tariffs.problem.${problem.cause}`)}
            value={isCurrent && isCramped ? t('tariffs.current') : undefined}
            trailing={
              <View className="flex-row items-center gap-2">
                <UnsyncedMark table="tariff" id={id} />
                {isCurrent && !isCramped && <Badge tone="link" label={t('tariffs.current')} />}
              </View>
            }
            onPress={() => navigation.navigate('TariffEditor', { meterId, tariffId: id })}
          />
        );
      })}
    </ListSection>
  );
}
