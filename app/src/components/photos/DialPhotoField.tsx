import { MAX_PHOTOS_PER_OWNER } from '@meters/core';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhotos } from '@/stores/photos';
import { usePalette } from '@/theme/usePalette';
import { IconButton } from '../Button';
import { LinkButton } from '../LinkButton';
import { DraftStrip, photosInForm } from './DraftStrip';
import { PhotoNotices } from './PhotoNotices';
import { usePicking, type PickingOptions } from './usePicking';

type DialPhotoFieldProps = Pick<PickingOptions, 'draft'> & { readingId: string };

/** One quiet line under a reading's values, until it has a photo. */
export function DialPhotoField({ draft, readingId }: DialPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { link } = usePalette();
  const all = photosInForm(draft, usePhotos()(readingId));
  const limit = MAX_PHOTOS_PER_OWNER;
  const { pick, ...problems } = usePicking({
    draft,
    limit,
    room: limit - all.length,
    isDial: true,
    photosOnly: true,
  });
  return (
    <>
      <View className="-my-2 flex-row items-center">
        <View className="flex-1">
          <LinkButton icon={Camera} label={t('photos.dial.take')} onPress={() => pick('camera')} />
        </View>
        <IconButton
          icon={Images}
          color={link}
          label={t('photos.dial.choose')}
          onPress={() => pick('gallery')}
          className="bg-transparent"
        />
      </View>
      <DraftStrip draft={draft} photos={all.filter(({ isDial }) => isDial)} />
      <PhotoNotices {...problems} />
    </>
  );
}
