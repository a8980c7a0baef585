import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { UploadState } from '@/components/sync/UploadState';
import { Muted, Strong } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';
import { useCaption } from '../useCaption';
import { deletePhoto, hasRow, rotatePhoto, sharePhoto, type ViewedPhoto } from '../useViewedPhotos';

interface ActionProps {
  icon: LucideIcon;
  label: string;
  danger?: boolean;
  onPress: () => void;
}

function Action({ icon: Icon, label, danger, onPress }: ActionProps): ReactElement {
  const { foreground, dangerText } = usePalette();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-1 rounded-2xl bg-fill px-1 active:opacity-60"
    >
      <Icon size={20} color={danger ? dangerText : foreground} />
      <Muted
        tone={danger ? 'danger' : 'normal'}
        maxFontSizeMultiplier={1.3}
        className="text-center text-xs font-medium"
      >
        {label}
      </Muted>
    </Pressable>
  );
}

export function ViewerFooter({ photo }: { photo: ViewedPhoto }): ReactElement {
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
        </View>
        {hasRow(photo) && <UploadState attachment={photo} detailed />}
        <View className="flex-row gap-2">
          <Action icon={RotateCw} label={t('photos.rotate')} onPress={() => rotatePhoto(photo)} />
          <Action
            icon={Share}
            label={t('photos.share')}
            onPress={() => sharePhoto(photo, [title, period].filter(Boolean).join(' '))}
          />
          <Action icon={Trash} label={t('common.delete')} danger onPress={() => deletePhoto(photo)} />
        </View>
      </View>
    </View>
  );
}
