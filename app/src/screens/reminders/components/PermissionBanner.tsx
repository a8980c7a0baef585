import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type NoticeAction } from '@/components/Notice';
import { notifier } from '@/lib/notifications';
import { openAppSettings } from '@/lib/system-settings';
import { askForNotifications, reschedule } from '@/services/reminders/reschedule';
import { useNotificationState } from '@/stores/notification-state';

/** Says what keeps reminders from showing on this device, and offers the way to mend it. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, failed } = useNotificationState();

  if (permission && permission.status !== 'granted') {
    const { status, canAsk } = permission;
    const actions: NoticeAction[] = canAsk
      ? [{ label: t('reminders.permission.allow'), onPress: askForNotifications }]
      : [];
    if (status === 'denied') {
      actions.push(
        openAppSettings
          ? { label: t('reminders.permission.openSettings'), onPress: openAppSettings }
          : { label: t('reminders.permission.checkAgain'), onPress: reschedule },
      );
    }
    const text = status === 'unsupported' ? status : status === 'denied' && !openAppSettings ? 'inBrowser' : 'inactive';
    return (
      <Notice
        kind="warning"
        title={t('reminders.permission.off')}
        text={t(`reminders.permission.${text}`)}
        actions={actions}
      />
    );
  }
  if (failed) {
    return (
      <Notice
        kind="danger"
        text={t('reminders.failed')}
        actions={[{ label: t('common.tryAgain'), onPress: reschedule }]}
      />
    );
  }
  return notifier.firesWhenClosed ? null : <Notice text={t('reminders.whileOpen')} />;
}
