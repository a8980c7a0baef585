import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { DraftPhoto, Photo } from '@/services/photos/drafts';
import { usePalette } from '@/theme/usePalette';
import { PhotoStrip } from './PhotoStrip';
import type { PhotoDraft } from './usePhotoDraft';

/** The saved photos that a form has kept, and then its new ones. */
export const photosInForm = ({ photos, removedIds }: PhotoDraft, saved: readonly Photo[]): (Photo | DraftPhoto)[] => [
  ...saved.filter(({ id }) => !removedIds.includes(id)),
  ...photos.filter((photo) => !saved.some(({ id }) => id === photo.id)),
];

const isWorking = (photo: Photo | DraftPhoto): boolean => 'state' in photo && photo.state === 'working';

interface DraftStripProps {
  draft: PhotoDraft;
  photos: readonly (Photo | DraftPhoto)[];
  onLeave?: () => void;
}

/** A form's photos, with a spinner for each that is still being prepared. */
export function DraftStrip({ draft, photos, onLeave }: DraftStripProps): ReactElement | null {
  const { t } = useTranslation();
  const { muted } = usePalette();
  if (photos.length === 0) return null;
  return (
    <PhotoStrip
      photos={photos.filter((photo) => !isWorking(photo))}
      thumbnailClassName="size-19 rounded-2xl"
      draftKey={draft.holder ? undefined : draft.key}
      onLeave={onLeave}
    >
      {photos.filter(isWorking).map(({ id }) => (
        <View key={id} className="size-19 items-center justify-center rounded-2xl bg-fill">
          <ActivityIndicator color={muted} aria-label={t('photos.working')} />
        </View>
      ))}
    </PhotoStrip>
  );
}
