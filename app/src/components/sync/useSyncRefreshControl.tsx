import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { syncNow, useSyncStatus } from '@/services/sync/connection';
import { useAccount } from '@/stores/account';
import { toast } from '../feedback/toast';

/** Pull to sync. Browsers have no such gesture. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const account = useAccount();
  const [refreshing, setRefreshing] = useState(false);
  if (!account || Platform.OS === 'web') return undefined;

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
    const { problem } = useSyncStatus.getState();
    if (problem) toast(t(`sync.problem.${problem}`), { isError: true });
  }
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}
