import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Photo } from '@/services/photos/drafts';
import { positionLabel } from './position-label';
import { Thumbnail, type ThumbnailProps } from './Thumbnail';

interface PhotoStripProps extends Pick<ThumbnailProps, 'draftKey' | 'onLeave'> {
  photos: readonly Photo[];
  /** Past this many, the last thumbnail counts the rest. */
  most?: number;
  className?: string;
  thumbnailClassName?: string;
  children?: ReactNode;
}

export function PhotoStrip({
  photos,
  most = photos.length,
  className,
  thumbnailClassName,
  children,
  ...opening
}: PhotoStripProps): ReactElement | null {
  if (photos.length === 0 && !children) return null;
  return (
    <View className={cn('flex-row flex-wrap gap-2', className)}>
      {photos.slice(0, most).map((photo, index) => (
        <Thumbnail
          key={photo.id}
          photo={photo}
          among={photos}
          label={positionLabel(photo, photos)}
          more={index === most - 1 ? photos.length - most : 0}
          className={thumbnailClassName}
          {...opening}
        />
      ))}
      {children}
    </View>
  );
}
