import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTile } from '@/components/photos/ActionTile';
import { UploadState } from '@/components/sync/UploadState';
import { Muted, Strong } from '@/components/Text';
import { useCaption } from '../useCaption';
import { hasRow, rotatePhoto, sharePhoto, type ViewedPhoto } from '../useViewedPhotos';

interface ViewerFooterProps {
  photo: ViewedPhoto;
  onDelete: (photo: ViewedPhoto) => void;
}

export function ViewerFooter({ photo, onDelete }: ViewerFooterProps): ReactElement {
  const { t } = useTranslation();
  const { title, period, amount, status } = useCaption(photo);
  return (
    <View className="w-full max-w-2xl self-center p-3">
      <View className="gap-3 rounded-3xl bg-surface p-3">
        <View className="px-1">
          <View className="flex-row gap-3">
            <Strong numberOfLines={2} className="flex-1">
              {title}
            </Strong>
            {amount && <Strong>{amount}</Strong>}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            {period && <Muted>{period}</Muted>}
            {status && <Muted>{status}</Muted>}
          </View>
          {photo.fileName ? <Muted numberOfLines={1}>{`${photo.fileName}.pdf`}</Muted> : null}
        </View>
        {hasRow(photo) && <UploadState attachment={photo} detailed />}
        <View className="flex-row gap-2">
          <ActionTile icon={RotateCw} label={t('photos.rotate')} onPress={() => rotatePhoto(photo)} />
          <ActionTile
            icon={Share}
            label={t('photos.share')}
            onPress={() => sharePhoto(photo, [title, period].filter(Boolean).join(' '))}
          />
          <ActionTile icon={Trash} label={t('common.delete')} danger onPress={() => onDelete(photo)} />
        </View>
      </View>
    </View>
  );
}
