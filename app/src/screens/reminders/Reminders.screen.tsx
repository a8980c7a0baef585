import { compareText, LAST_DAY_OF_MONTH, type Reminder } from '@meters/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, ListSection } from '@/components/List';
import { PageLayout } from '@/layouts/Page.layout';
import { openExactAlarmSettings } from '@/lib/system-settings';
import type { ScreenProps } from '@/navigation/routes';
import { useRows } from '@/stores/shown-rows';
import { PermissionBanner } from './components/PermissionBanner';
import { ReminderRow } from './components/ReminderRow';
import { useActiveMeters } from './hooks/useActiveMeters';

const placeInMonth = ({ dayOfMonth }: Reminder): number => (dayOfMonth === LAST_DAY_OF_MONTH ? 31 : dayOfMonth);

const byDayAndTime = (a: Reminder, b: Reminder): number =>
  placeInMonth(a) - placeInMonth(b) || compareText(a.time, b.time) || compareText(a.id, b.id);

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation();
  const reminders = useRows((rows) => rows.reminders);
  const meters = useActiveMeters();
  return (
    <PageLayout
      title={t('reminders.title')}
      footer={<Button icon={Plus} label={t('reminders.add')} onPress={() => navigation.navigate('ReminderEditor')} />}
    >
      <PermissionBanner />
      {reminders.length === 0 ? (
        <EmptyState icon={Bell} title={t('reminders.empty.title')} text={t('reminders.empty.text')} />
      ) : (
        <ListSection title={t('reminders.monthly')}>
          {[...reminders].sort(byDayAndTime).map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} meters={meters} />
          ))}
        </ListSection>
      )}
      {openExactAlarmSettings && (
        <ListSection>
          <ListRow
            icon={AlarmClock}
            title={t('reminders.exact.title')}
            description={t('reminders.exact.text')}
            onPress={openExactAlarmSettings}
          />
        </ListSection>
      )}
    </PageLayout>
  );
}
