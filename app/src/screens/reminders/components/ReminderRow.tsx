import { LAST_DAY_OF_MONTH, localMoment, remindedMeters, update, type Meter, type Reminder } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { save } from '@/components/feedback/save';
import { SwitchPicture } from '@/components/List';
import { UnsyncedMark } from '@/components/sync/UnsyncedMark';
import { Muted, Strong } from '@/components/Text';
import { formatMoment } from '@/lib/format';
import { askForNotifications } from '@/services/reminders/reschedule';

/** A day on which no clock changes, so every time exists. */
const ANY_DAY = '2000-01-01';

export function ReminderRow({ reminder, meters }: { reminder: Reminder; meters: readonly Meter[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, dayOfMonth: day, enabled } = reminder;
  const kind = t(`reminders.kinds.${reminder.kind}`);
  const time = formatMoment(localMoment(ANY_DAY, reminder.time), { hour: 'numeric', minute: '2-digit' });
  const when = day === LAST_DAY_OF_MONTH ? t('reminders.onLastDay', { time }) : t('reminders.onDay', { day, time });
  const names = remindedMeters(reminder, meters).map(({ name }) => name);

  async function toggle(): Promise<void> {
    if ((await save([update('reminder', reminder, { enabled: !enabled })])) && !enabled) await askForNotifications();
  }

  return (
    <View className="flex-row">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ReminderEditor', { reminderId: id })}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-60"
      >
        <View className="flex-1">
          <Strong>{kind}</Strong>
          <Muted tone="normal">{when}</Muted>
          <Muted tone={names.length > 0 ? 'muted' : 'warning'} numberOfLines={2}>
            {names.join(', ') || t('reminders.noMetersLeft')}
          </Muted>
        </View>
        <UnsyncedMark table="reminder" id={id} />
      </Pressable>
      <Pressable
        role="switch"
        aria-label={t('reminders.switch', { kind, when })}
        aria-checked={enabled}
        onPress={toggle}
        className="justify-center px-4 active:opacity-60"
      >
        <SwitchPicture checked={enabled} />
      </Pressable>
    </View>
  );
}
