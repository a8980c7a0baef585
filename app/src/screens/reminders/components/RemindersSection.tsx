import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { openAppSettings } from '@/lib/system-settings';
import { askForNotifications } from '@/services/reminders/reschedule';
import { useNotificationState } from '@/stores/notification-state';

export function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permission = useNotificationState((state) => state.permission);
  const openReminders = (): void => navigation.navigate('Reminders');
  return (
    <ListSection title={t('reminders.section')}>
      <ListRow
        icon={BellRing}
        title={t('reminders.permission.row')}
        value={permission ? t(`reminders.permission.status.${permission.status}`) : undefined}
        // A browser's settings cannot be opened, so the banner on Reminders says where they are.
        onPress={permission?.canAsk ? askForNotifications : (openAppSettings ?? openReminders)}
      />
      <ListRow icon={Bell} title={t('reminders.title')} onPress={openReminders} />
      <ListRow icon={FileText} title={t('templates.title')} onPress={() => navigation.navigate('Templates')} />
    </ListSection>
  );
}
