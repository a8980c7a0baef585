import type { Attachment } from '@meters/core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shareFile } from '@/lib/share-file';
import { exportPhoto, sharedNameOf } from '@/services/photos/find-photo';
import { syncNow, useSyncStatus } from '@/services/sync/connection';
import { uploadRefusal } from '@/services/sync/uploads';
import { useAccount } from '@/stores/account';
import { isSampleId } from '@/stores/sample';
import { currentStore } from '@/stores/scope';
import { useRows } from '@/stores/shown-rows';
import { usePalette } from '@/theme/usePalette';
import { Badge } from '../Badge';
import { toastFailure } from '../feedback/toast';
import { Notice } from '../Notice';

const ICONS = { pending: CloudOff, uploading: CloudUpload, uploaded: CloudCheck, failed: CloudAlert };

interface UploadStateProps {
  attachment: Attachment;
  /** In words, and with what to do about a failure. */
  detailed?: boolean;
}

export function UploadState({ attachment, detailed }: UploadStateProps): ReactElement | null {
  const { id, storagePath } = attachment;
  const { t } = useTranslation();
  const { muted, dangerText } = usePalette();
  const account = useAccount();
  const stage = useSyncStatus(({ uploads }) => uploads[id]);
  const refusal = useRows(() => uploadRefusal(currentStore(), id));
  if (!account || isSampleId(id)) return null;

  async function saveCopy(): Promise<void> {
    const content = await exportPhoto(attachment);
    if (!content) throw new Error('The file is gone.');
    await shareFile({ ...sharedNameOf(attachment, t('sync.table.attachment')), content });
  }

  const state = storagePath ? 'uploaded' : (stage ?? (refusal ? 'failed' : 'pending'));
  const label = t(`sync.upload.${state}`);
  const Icon = ICONS[state];
  if (!detailed) {
    return (
      <View role="img" aria-label={label} className="rounded-full bg-surface p-1">
        <Icon size={12} strokeWidth={2.5} color={state === 'failed' ? dangerText : muted} />
      </View>
    );
  }
  if (state !== 'failed' || !refusal) return <Badge label={label} icon={Icon} />;
  const actions = [
    { label: t('sync.refused.retry'), onPress: syncNow },
    {
      label: t('sync.upload.saveCopy'),
      onPress: () => saveCopy().catch(toastFailure('save a photo', t('sync.upload.copyFailed'))),
    },
  ];
  return <Notice kind="danger" title={label} text={t(`sync.problem.${refusal}`)} actions={actions} />;
}
