import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Muted } from '@/components/Text';
import { PageLayout } from '@/layouts/Page.layout';
import { formatMoment } from '@/lib/format';
import type { ScreenProps } from '@/navigation/routes';
import { syncNow, useSyncStatus } from '@/services/sync/connection';
import { uploadRefusal } from '@/services/sync/uploads';
import { useAccount } from '@/stores/account';
import { currentStore } from '@/stores/scope';
import { useRows } from '@/stores/shown-rows';
import { AccountNotice } from './components/AccountNotice';
import { FutureDayNotice, WrongClockNotice } from './components/ClockNotices';
import { RefusedChange } from './components/RefusedChange';
import { SignInOffer } from './components/SignInOffer';
import { useRefusedRecords, useSyncSummary } from './hooks/useSyncSummary';

const MOST_SHOWN = 20;
const MOMENT = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { isSyncing, syncedAt, ...status } = useSyncStatus();
  const problem = status.problem ?? status.uploadProblem;
  const summary = useSyncSummary();
  const refused = useRefusedRecords();
  const failedPhotos = useRows(
    useShallow(({ attachments }) =>
      attachments.filter(({ id, storagePath }) => !storagePath && uploadRefusal(currentStore(), id)),
    ),
  );

  if (!account || problem === 'unauthorized' || problem === 'account-gone') {
    return (
      <PageLayout title={t('sync.title')}>
        <AccountNotice />
        <SignInOffer />
      </PageLayout>
    );
  }
  const lastSynced = syncedAt ? t('sync.lastSynced', { time: formatMoment(new Date(syncedAt), MOMENT) }) : undefined;
  return (
    <PageLayout title={t('sync.title')}>
      <Card title={summary} subtitle={lastSynced}>
        {problem && <Notice kind="warning" title={t(`sync.problem.${problem}`)} text={t('sync.keepsTrying')} />}
        <Button label={t('sync.now')} busy={isSyncing} onPress={syncNow} />
      </Card>
      <WrongClockNotice />
      <FutureDayNotice />
      {refused.length > 0 && (
        <Card title={t('sync.refused.title', { count: refused.length })}>
          {refused.slice(0, MOST_SHOWN).map((held) => (
            <RefusedChange key={`${held.table}/${held.id}`} held={held} />
          ))}
          {refused.length > MOST_SHOWN && (
            <Muted>{t('sync.refused.more', { count: refused.length - MOST_SHOWN })}</Muted>
          )}
        </Card>
      )}
      {failedPhotos.length > 0 && (
        <Card title={t('sync.upload.failed')} subtitle={t('sync.upload.openOne')}>
          <PhotoStrip photos={failedPhotos} most={MOST_SHOWN} />
        </Card>
      )}
      <Button variant="ghost" label={t('sync.changeAddress')} onPress={() => navigation.navigate('SignIn')} />
    </PageLayout>
  );
}
