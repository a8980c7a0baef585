import type { Attachment } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { cn } from 'heroui-native/utils';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { Photo } from '@/services/photos/drafts';
import { usePalette } from '@/theme/usePalette';
import { UploadState } from '../sync/UploadState';
import { usePhotoUri } from './usePhotoUri';

export interface ThumbnailProps {
  photo: Photo | Attachment;
  /** The photos that the viewer pages through, this one among them. */
  among: readonly Photo[];
  label: string;
  /** How many photos this one stands in for. */
  more?: number;
  /** Its size. */
  className?: string;
  /** The form that shows it, if a deletion is to wait for that form's Save. */
  draftKey?: string;
  /** Called before the viewer opens, to close a sheet. */
  onLeave?: () => void;
}

/** A square that opens the viewer. */
export function Thumbnail({
  photo,
  among,
  label,
  more = 0,
  className,
  draftKey,
  onLeave,
}: ThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { muted } = usePalette();
  const uri = usePhotoUri(photo, 'thumb');
  const kind = photo.isDial ? t('photos.dial.short') : photo.pageCount && t('photos.pdf');
  const badge = more > 0 ? `+${more}` : kind;

  function open(): void {
    onLeave?.();
    navigation.navigate('PhotoViewer', {
      photoIds: among.map(({ id }) => id),
      startId: photo.id,
      ...(draftKey && { draftKey }),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={uri === null ? t('photos.missingLabel', { label }) : label}
      onPress={open}
      className={cn(
        'size-14 items-center justify-center overflow-hidden rounded-xl border border-separator bg-fill active:opacity-60',
        className,
      )}
    >
      {uri === null && <ImageOff size={20} color={muted} />}
      {uri ? (
        <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${photo.rotation}deg` }] }]}>
          <Image
            source={{ uri }}
            accessibilityLabel=""
            recyclingKey={photo.id}
            cachePolicy="none"
            contentFit="cover"
            contentPosition={photo.rotation === 0 ? 'top' : 'center'}
            style={{ flex: 1 }}
          />
        </View>
      ) : null}
      {badge ? (
        <View aria-hidden className="absolute bottom-0.5 left-0.5 rounded-lg bg-black/75 px-1.5">
          <Text maxFontSizeMultiplier={1.2} className="text-xs font-semibold text-white">
            {badge}
          </Text>
        </View>
      ) : null}
      {'ownerId' in photo && (
        <View className="absolute right-0.5 top-0.5">
          <UploadState attachment={photo} />
        </View>
      )}
    </Pressable>
  );
}
