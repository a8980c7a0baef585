import { splitClockTime } from '@meters/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, Notifier } from './notification-types';

const channelId = 'reminders';

function toTrigger({ at, repeat }: LocalNotification): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, MONTHLY } = Notifications.SchedulableTriggerInputTypes;
  return repeat
    ? { type: MONTHLY, day: repeat.dayOfMonth, ...splitClockTime(repeat.time), channelId }
    : { type: DATE, date: at, channelId };
}

/** On Android the user can switch the channel off while the app's permission stays granted. */
const isChannelOff = async (): Promise<boolean> =>
  Platform.OS === 'android' &&
  (await Notifications.getNotificationChannelAsync(channelId))?.importance === Notifications.AndroidImportance.NONE;

export const notifier: Notifier = {
  firesWhenClosed: true,

  async prepare(name) {
    // Without a handler, nothing shows while the app is in front.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  async permission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted && (await isChannelOff())) return { status: 'denied', canAsk: false };
    return { status, canAsk: canAskAgain && !granted };
  },

  requestPermission: () => Notifications.requestPermissionsAsync(),

  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async schedule(notification) {
    const { id, title, body, data } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: toTrigger(notification),
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  onTap(listener) {
    const report = (response: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    };
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) report(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
