import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Text, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { usePhotoUri } from '@/components/photos/usePhotoUri';
import { turned } from '@/lib/photos/fit';
import type { Dimensions } from '@/lib/photos/types';
import type { Photo } from '@/services/photos/drafts';

export const MAX_ZOOM = 3;

export interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  frame: Dimensions;
  onTurn: (index: number) => void;
  onTap: () => void;
  onClose: () => void;
}

/** A photo as large as fits the frame, turned by its rotation. */
export function FullPhoto({ photo, frame }: { photo: Photo; frame: Dimensions }): ReactElement {
  const { t } = useTranslation();
  const uri = usePhotoUri(photo.id, 'full');
  const upright = turned(photo, photo.rotation);
  const box = fitContainer(upright.width / upright.height, frame);

  if (uri === null) {
    return (
      <View className="items-center gap-2 px-8" style={{ width: frame.width }}>
        <ImageOff size={40} color="white" />
        <Text className="text-center text-lg font-semibold text-white">{t('photos.missing.title')}</Text>
        <Text className="text-center text-base text-zinc-300">{t('photos.missing.text')}</Text>
      </View>
    );
  }
  return (
    <View className="items-center justify-center" style={box}>
      {uri === undefined ? (
        <ActivityIndicator color="white" aria-label={t('photos.loading')} />
      ) : (
        <View
          pointerEvents="none"
          style={{ ...turned(box, photo.rotation), transform: [{ rotate: `${photo.rotation}deg` }] }}
        >
          {/* Downscaled to the frame, small print would blur when zoomed. */}
          <Image
            source={{ uri }}
            accessibilityLabel={t('photos.photo')}
            allowDownscaling={false}
            cachePolicy="none"
            style={{ flex: 1 }}
          />
        </View>
      )}
    </View>
  );
}
