import type { Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { UtilityIcon } from '@/components/TintedIcon';

export function ArchivedMeters({ ledgers }: { ledgers: readonly Ledger[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (ledgers.length === 0) return null;
  return (
    <ListSection title={t('home.archived')}>
      {ledgers.map(({ meter: { id, name, utility } }) => (
        <ListRow
          key={id}
          title={name}
          leading={<UtilityIcon utility={utility} size={32} />}
          onPress={() => navigation.navigate('MeterHistory', { meterId: id })}
        />
      ))}
    </ListSection>
  );
}
