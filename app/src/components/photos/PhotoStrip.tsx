import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Photo } from '@/services/photos/drafts';
import { Thumbnail } from './Thumbnail';

interface PhotoStripProps {
  photos: readonly Photo[];
  /** Past this many, the last thumbnail counts the rest. */
  most?: number;
  className?: string;
  thumbnailClassName?: string;
  onLeave?: () => void;
  children?: ReactNode;
}

export function PhotoStrip({
  photos,
  most = photos.length,
  className,
  thumbnailClassName,
  onLeave,
  children,
}: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation();
  if (photos.length === 0 && !children) return null;
  return (
    <View className={cn('flex-row flex-wrap gap-2', className)}>
      {photos.slice(0, most).map((photo, index) => (
        <Thumbnail
          key={photo.id}
          photo={photo}
          among={photos}
          label={t('photos.numbered', { number: index + 1, count: photos.length })}
          more={index === most - 1 ? photos.length - most : 0}
          className={thumbnailClassName}
          onLeave={onLeave}
        />
      ))}
      {children}
    </View>
  );
}
