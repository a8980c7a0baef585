import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { useSyncStatus } from '@/services/sync/connection';
import { useAccount } from '@/stores/account';
import { askToDeleteAccount, askToSignOut, reportFailure } from '../account-actions';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { AccountNotice } from './AccountNotice';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const summary = useSyncSummary();
  // Signing out of a deleted account would leave its data on the device, out of reach for good.
  const exists = useSyncStatus(({ problem }) => problem !== 'account-gone');
  if (!account) {
    return (
      <ListSection title={t('account.title')}>
        <ListRow
          icon={LogIn}
          title={t('account.offer')}
          description={t('account.offerText')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListSection>
    );
  }
  return (
    <>
      <AccountNotice />
      <ListSection title={t('account.title')}>
        <ListRow icon={User} title={account.email} description={account.server} />
        {exists && (
          <ListRow
            icon={RefreshCw}
            title={t('sync.title')}
            description={summary}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        )}
        {exists && (
          <ListRow
            icon={LogOut}
            title={t('account.signOut.label')}
            onPress={() => askToSignOut().catch(reportFailure)}
          />
        )}
        {exists && (
          <ListRow
            danger
            icon={Trash}
            title={t('account.deletion.label')}
            onPress={() => askToDeleteAccount(account.email).catch(reportFailure)}
          />
        )}
      </ListSection>
    </>
  );
}
