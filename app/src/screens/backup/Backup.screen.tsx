import { usePreventRemove } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { toast } from '@/components/feedback/toast';
import { Notice } from '@/components/Notice';
import { ProgressCard } from '@/components/ProgressCard';
import { Body } from '@/components/Text';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { hasContent } from '@/services/account/join';
import { currentStore } from '@/stores/scope';
import { useRows } from '@/stores/shown-rows';
import { useLastBackupText } from './components/BackupRow';
import { RestorePreview } from './components/RestorePreview';
import { useBackup } from './hooks/useBackup';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const [isRestored, setRestored] = useState(false);
  const { work, failure, chosen, save, choose, restore, cancel } = useBackup(() => setRestored(true));
  const hasData = useRows(() => hasContent(currentStore()));
  const lastBackup = useLastBackupText();
  const isBusy = work !== null && work.task !== 'open';

  // Signing in or out meanwhile would move the data from under the work.
  usePreventRemove(isBusy, () => toast(t('backup.stay')));
  useEffect(() => {
    if (isRestored && !isBusy) navigation.popTo('Tabs', { screen: 'Home' });
  }, [isRestored, isBusy, navigation]);

  if (isBusy) {
    return (
      <PageLayout title={t('backup.title')}>
        <ProgressCard
          title={t(work.task === 'save' ? 'backup.saving' : 'backup.restoring')}
          text={t('backup.stay')}
          done={Math.round(work.share * 100)}
          total={100}
        />
      </PageLayout>
    );
  }
  if (chosen) return <RestorePreview {...chosen} onRestore={restore} onCancel={cancel} />;
  return (
    <PageLayout title={t('backup.title')}>
      {failure && <Notice kind="danger" {...failure} />}
      {hasData && (
        <Card title={t('backup.save.title')} subtitle={lastBackup}>
          <Body>{t('backup.save.text')}</Body>
          <Button icon={Download} label={t('backup.save.button')} onPress={save} />
        </Card>
      )}
      <Card title={t('backup.restore.title')}>
        <Body>{t('backup.restore.text')}</Body>
        <Button
          variant={hasData ? 'secondary' : 'primary'}
          icon={FolderOpen}
          label={t('backup.restore.choose')}
          busy={work !== null}
          onPress={choose}
        />
      </Card>
    </PageLayout>
  );
}
