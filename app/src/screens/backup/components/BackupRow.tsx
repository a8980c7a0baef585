import { localDay } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/List';
import { formatDay } from '@/lib/format';
import { useLastBackup } from '@/stores/last-backup';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const madeAt = useLastBackup();
  return madeAt ? t('backup.last', { day: formatDay(localDay(new Date(madeAt))) }) : t('backup.none');
}

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Archive}
      title={t('backup.title')}
      description={useLastBackupText()}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
