import { t } from 'i18next';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { toast, toastFailure } from '@/components/feedback/toast';
import { ListRow, ListSection } from '@/components/List';
import { calendarFile, type CalendarEntry } from '@/lib/calendar-file';
import { notifier } from '@/lib/notifications';
import { shareFile } from '@/lib/share-file';

export const addToCalendar = (entry: CalendarEntry, ...others: CalendarEntry[]): Promise<void> =>
  calendarFile([entry, ...others], Date.now())
    .then((content) => shareFile({ name: `${entry.title}.ics`, mimeType: 'text/calendar', content }))
    .then(
      () => toast(t('reminders.calendar.made')),
      toastFailure('make a calendar file', t('reminders.calendar.failed')),
    );

/** Offered where the app's own reminders show only while it is open. */
export function CalendarSection({ onPress }: { onPress: () => void }): ReactElement | null {
  if (notifier.firesWhenClosed) return null;
  return (
    <ListSection>
      <ListRow
        icon={CalendarPlus}
        title={t('reminders.calendar.add')}
        description={t('reminders.calendar.gain')}
        onPress={onPress}
      />
    </ListSection>
  );
}
