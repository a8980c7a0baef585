import { dialPhotosOf, MAX_PHOTOS_PER_OWNER } from '@meters/core';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Photo } from '@/services/photos/drafts';
import { usePhotos } from '@/stores/photos';
import { useLiveRegion } from '../feedback/announce';
import { Muted, Strong } from '../Text';
import { ActionTile } from './ActionTile';
import { DraftStrip, photosInForm } from './DraftStrip';
import { PhotoNotices } from './PhotoNotices';
import { usePicking, type PickingOptions } from './usePicking';

interface PhotoFieldProps extends Pick<PickingOptions, 'draft' | 'photosOnly' | 'onLeave'> {
  label: string;
  /** Shown while there is no photo. */
  hint?: string;
  /** The owner's photos that have rows. */
  saved?: readonly Photo[];
  /** The reading, if the draft has no holder. Its dial photos are not shown here, but share the limit. */
  ownerId?: string;
  limit?: number;
}

/** A row's photos and PDFs, with the ways to add more. */
export function PhotoField({
  label,
  hint,
  saved = [],
  ownerId,
  limit = MAX_PHOTOS_PER_OWNER,
  ...options
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { draft, photosOnly, onLeave } = options;
  const dialPhotos = dialPhotosOf(usePhotos(), ownerId ?? draft.holder?.ownerId ?? '');
  const all = photosInForm(draft, [...saved, ...dialPhotos]);
  const photos = all.filter(({ isDial }) => !isDial);
  const count = photos.length;
  const { pick, ...problems } = usePicking({ ...options, limit, room: limit - all.length });
  // The limit is for one owner. Several payments, or two devices, can bring more together.
  const counted = t(count > limit ? 'photos.countPastLimit' : 'photos.count', { count, limit });
  useLiveRegion(counted);

  return (
    <View className="gap-3">
      <View>
        <View className="flex-row items-baseline gap-3">
          <Strong className="flex-1">{label}</Strong>
          <Muted aria-live="polite">{counted}</Muted>
        </View>
        {count === 0 && hint ? <Muted>{hint}</Muted> : null}
      </View>
      <DraftStrip draft={draft} photos={photos} onLeave={onLeave} />
      <PhotoNotices {...problems} />
      <View className="flex-row gap-2">
        <ActionTile
          icon={Camera}
          label={t(count > 0 && limit > 1 ? 'photos.takeAnother' : 'photos.take')}
          onPress={() => pick('camera')}
        />
        <ActionTile icon={Images} label={t('photos.choose')} onPress={() => pick('gallery')} />
        {!photosOnly && <ActionTile icon={FileText} label={t('photos.choosePdf')} onPress={() => pick('files')} />}
      </View>
    </View>
  );
}
