import type { Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { MeterIcon } from '@/components/MeterIcon';

export function ArchivedMeters({ ledgers }: { ledgers: readonly Ledger[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (ledgers.length === 0) return null;
  return (
    <ListSection title={t('home.archived')}>
      {ledgers.map(({ meter }) => (
        <ListRow
          key={meter.id}
          title={meter.name}
          leading={<MeterIcon meter={meter} size={32} />}
          onPress={() => navigation.navigate('MeterHistory', { meterId: meter.id })}
        />
      ))}
    </ListSection>
  );
}
