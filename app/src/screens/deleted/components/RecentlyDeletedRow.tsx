import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/List';

export function RecentlyDeletedRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow icon={ArchiveRestore} title={t('deleted.title')} onPress={() => navigation.navigate('RecentlyDeleted')} />
  );
}
