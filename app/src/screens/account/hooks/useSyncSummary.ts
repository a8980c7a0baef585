import type { Attachment } from '@meters/core';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { unsentSupportCount } from '@/services/support/outbox';
import { useSyncStatus } from '@/services/sync/connection';
import { hasUnreadRows } from '@/services/sync/cursor';
import { refusedRecords } from '@/services/sync/refused';
import { storeOwner } from '@/stores/account';
import type { HeldRecord } from '@/stores/rows/record';
import { currentStore } from '@/stores/scope';
import { useRows } from '@/stores/shown-rows';

export const useRefusedRecords = (): HeldRecord[] =>
  useRows(useShallow(({ meta }) => (storeOwner.parse(meta) ? refusedRecords(currentStore()) : [])));

/** The state of sync in a few words. A photo waits until the server has its file, whichever device holds it. */
export function useSyncSummary(): string {
  const { t } = useTranslation();
  const { isSyncing, problem, skewMs, syncedAt } = useSyncStatus();
  const needsNewerApp = useRows(({ meta }) => hasUnreadRows(meta));
  const count = useRows(() => {
    const { state, records, queued } = currentStore();
    const waitsForFile = ({ id, storagePath }: Attachment): boolean =>
      !storagePath && !records.held('attachment', id)?.record.queue;
    return (
      queued().length + state.getState().attachments.filter(waitsForFile).length + unsentSupportCount(currentStore())
    );
  });
  if (isSyncing || !(syncedAt ?? problem)) return t('sync.state.syncing');
  if (count > 0) return t('sync.state.waiting', { count });
  if (problem || skewMs !== null) return t('sync.state.stopped');
  return t(needsNewerApp ? 'sync.unread.title' : 'sync.state.synced');
}
