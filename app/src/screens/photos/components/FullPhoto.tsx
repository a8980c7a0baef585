import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Text, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { usePhotoUri } from '@/components/photos/usePhotoUri';
import { turned } from '@/lib/photos/fit';
import type { Dimensions } from '@/lib/photos/types';
import type { Page } from '@/services/photos/pages';

export const MAX_ZOOM = 3;

export interface PhotoPagerProps {
  pages: Page[];
  index: number;
  frame: Dimensions;
  onTurn: (index: number) => void;
  onTap: () => void;
  onClose: () => void;
}

/** A photo or a PDF's page as large as fits the frame, turned by its rotation. */
export function FullPhoto({ page: { photo, size }, frame }: { page: Page; frame: Dimensions }): ReactElement {
  const { t } = useTranslation();
  const uri = usePhotoUri(photo, size);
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
            accessibilityLabel={t(photo.pageCount ? 'photos.pdf' : 'photos.photo')}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={{ flex: 1 }}
          />
        </View>
      )}
    </View>
  );
}
