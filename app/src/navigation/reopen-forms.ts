import { t } from 'i18next';
import { toast } from '@/components/feedback/toast';
import { dropFormsExcept, startKeepingForms, type FormRoute } from '@/services/unsaved-forms';
import { navigation } from './navigation';

/** The same for a route that was opened by a tap and for the one that its address gives. */
const addressOf = ({ name, params = {} }: FormRoute): string =>
  [name, ...Object.entries(params).flatMap(([key, value]) => (value === undefined ? [] : `${key}=${value}`))]
    .sort()
    .join('&');

const openRoutes = (): FormRoute[] => navigation.getRootState()?.routes ?? [];

/** Reopens the forms that a reload, another tab or the system closed. Returns how to stop keeping forms. */
export function reopenForms(): () => void {
  const { interrupted, stop } = startKeepingForms();
  if (interrupted.length > 0) {
    const launched = openRoutes();
    // A link that opened the app stays on top, and Back leads to the form.
    const linked = launched.slice(1).filter((route) => !interrupted.map(addressOf).includes(addressOf(route)));
    navigation.reset({ routes: [...launched.slice(0, 1), ...interrupted, ...linked] });
    if (linked.length === 0) toast(t('common.formReopened'));
  }
  const stopWatching = navigation.addListener('state', () => dropFormsExcept(openRoutes().map(({ key }) => key)));
  return () => {
    stopWatching();
    stop();
  };
}
