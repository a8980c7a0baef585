import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { formatMoment } from '@/lib/format';
import { goOnWithoutAccount } from '@/services/account/session';
import { useSyncStatus } from '@/services/sync/connection';
import { hasUnreadRows } from '@/services/sync/cursor';
import { useRows } from '@/stores/shown-rows';
import { askToErase, reportFailure } from '../account-actions';
import { useRefusedRecords } from '../hooks/useSyncSummary';
import { FutureDayNotice, WrongClockNotice } from './ClockNotices';

function ProblemNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problem = useSyncStatus((status) => status.problem ?? status.uploadProblem);
  const stuckSince = useSyncStatus((status) => status.stuckSince);
  const count = useRefusedRecords().length;
  const needsNewerApp = useRows(({ meta }) => hasUnreadRows(meta));
  const openSignIn = (): void => navigation.navigate('SignIn');
  const details = { label: t('sync.title'), onPress: () => navigation.navigate('SyncStatus') };

  if (problem === 'app-outdated' || problem === 'server-outdated') {
    return <Notice kind="warning" title={t('sync.state.stopped')} text={t(`sync.problem.${problem}`)} />;
  }
  if (problem === 'unauthorized') {
    const signIn = { label: t('account.mode.password.submit'), onPress: openSignIn };
    return <Notice kind="warning" title={t('account.ended.title')} text={t('account.ended.text')} actions={[signIn]} />;
  }
  if (problem === 'account-gone') {
    const actions = [
      { label: t('account.gone.move'), onPress: openSignIn },
      { label: t('account.withoutAccount'), onPress: () => goOnWithoutAccount().catch(reportFailure) },
      { label: t('account.gone.erase'), onPress: () => askToErase().catch(reportFailure) },
    ];
    return <Notice kind="warning" title={t('account.gone.title')} text={t('account.gone.text')} actions={actions} />;
  }
  if (problem && stuckSince) {
    const title = t('sync.stuck', { day: formatMoment(new Date(stuckSince), { day: 'numeric', month: 'short' }) });
    return <Notice kind="warning" title={title} text={t(`sync.problem.${problem}`)} actions={[details]} />;
  }
  if (count > 0) return <Notice kind="warning" title={t('sync.refused.title', { count })} actions={[details]} />;
  return needsNewerApp ? <Notice title={t('sync.unread.title')} text={t('sync.unread.text')} /> : null;
}

/** What keeps data from syncing until the user acts. */
export function AccountNotice(): ReactElement {
  return (
    <>
      <ProblemNotice />
      <WrongClockNotice />
      <FutureDayNotice />
    </>
  );
}
