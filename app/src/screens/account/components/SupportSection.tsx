import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { reportFailure } from '../account-actions';
import { writeByMail } from '../write-by-mail';

export function SupportSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection title={t('account.support.section')}>
      <ListRow icon={LifeBuoy} title={t('account.support.title')} onPress={() => navigation.navigate('Support')} />
      <ListRow icon={Mail} title={t('account.support.byMail')} onPress={() => writeByMail().catch(reportFailure)} />
    </ListSection>
  );
}
