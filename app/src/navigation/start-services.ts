import { startWebApp } from '@/lib/web-app';
import { watchLinks } from '@/services/account/links';
import { followDeviceLanguage } from '@/services/language';
import { followDays } from '@/services/new-day';
import { startPhotos } from '@/services/photos/start';
import { startReminders } from '@/services/reminders/start';
import { startDirectDebits } from '@/services/suppliers/direct-debits';
import { startSync } from '@/services/sync/start';
import { onSignInEnded } from '@/services/sync/connection';
import { loadLaterScreens } from './later';
import { navigation } from './navigation';
import { openAlert } from './open-alert';
import { reopenForms } from './reopen-forms';

/** Services only say what happened. Which screen that opens is decided here. Returns how to stop. */
export function startServices(): () => void {
  loadLaterScreens();
  const stops = [
    reopenForms(),
    onSignInEnded(() => navigation.navigate('SignIn')),
    startSync(),
    watchLinks(() => navigation.navigate('MailedLink')),
    startWebApp(),
    followDeviceLanguage(),
    followDays(),
    startPhotos(),
    startDirectDebits(),
    startReminders(openAlert),
  ];
  return () => stops.forEach((stop) => stop());
}
