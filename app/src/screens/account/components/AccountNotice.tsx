import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useSyncStatus } from '@/services/sync/connection';
import { hasUnreadRows } from '@/services/sync/pull';
import { useRows } from '@/stores/shown-rows';
import { askToErase, reportFailure } from '../account-actions';
import { useRefusedRecords } from '../hooks/useSyncSummary';

/** What keeps data from syncing until the user acts. */
export function AccountNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problem = useSyncStatus((status) => status.problem);
  const count = useRefusedRecords().length;
  const needsNewerApp = useRows(({ meta }) => hasUnreadRows(meta));
  if (problem === 'app-outdated' || problem === 'server-outdated') {
    return <Notice kind="warning" title={t('sync.state.stopped')} text={t(`sync.problem.${problem}`)} />;
  }
  if (problem === 'unauthorized') {
    const signIn = { label: t('account.mode.password.submit'), onPress: () => navigation.navigate('SignIn') };
    return <Notice kind="warning" title={t('account.ended.title')} text={t('account.ended.text')} actions={[signIn]} />;
  }
  if (problem === 'account-gone') {
    const erase = { label: t('account.gone.erase'), onPress: () => askToErase().catch(reportFailure) };
    return <Notice kind="warning" title={t('account.gone.title')} text={t('account.gone.text')} actions={[erase]} />;
  }
  if (count === 0) return needsNewerApp ? <Notice title={t('sync.unread.title')} text={t('sync.unread.text')} /> : null;
  const details = { label: t('sync.title'), onPress: () => navigation.navigate('SyncStatus') };
  return <Notice kind="warning" title={t('sync.refused.title', { count })} actions={[details]} />;
}
