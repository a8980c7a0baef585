import { MAX_PHOTOS_PER_OWNER } from '@meters/core';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Photo } from '@/services/photos/drafts';
import { usePalette } from '@/theme/usePalette';
import { useLiveRegion } from '../feedback/announce';
import { Notice } from '../Notice';
import { Muted, Strong } from '../Text';
import { ActionTile } from './ActionTile';
import { PhotoStrip } from './PhotoStrip';
import { usePicking, type PickingOptions } from './usePicking';

interface PhotoFieldProps extends Pick<PickingOptions, 'draft' | 'photosOnly' | 'formState' | 'onLeave'> {
  label: string;
  /** Shown while there is no photo. */
  hint?: string;
  /** The owner's photos that have rows. */
  saved?: readonly Photo[];
  limit?: number;
}

/** A row's photos and PDFs, with the ways to add more. */
export function PhotoField({
  label,
  hint,
  saved = [],
  limit = MAX_PHOTOS_PER_OWNER,
  ...options
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { muted } = usePalette();
  const { draft, photosOnly, onLeave } = options;
  const kept = saved.filter(({ id }) => !draft.removedIds.includes(id));
  const unsaved = draft.photos.filter((photo) => !saved.some(({ id }) => id === photo.id));
  const working = unsaved.filter(({ state }) => state === 'working');
  const count = kept.length + unsaved.length;
  const { notices, pick } = usePicking({ ...options, limit, room: limit - count });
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
      {count > 0 && (
        <PhotoStrip
          photos={[...kept, ...unsaved.filter(({ state }) => state === 'stored')]}
          thumbnailClassName="size-19 rounded-2xl"
          draftKey={draft.holder ? undefined : draft.key}
          onLeave={onLeave}
        >
          {working.map(({ id }) => (
            <View key={id} className="size-19 items-center justify-center rounded-2xl bg-fill">
              <ActivityIndicator color={muted} aria-label={t('photos.working')} />
            </View>
          ))}
        </PhotoStrip>
      )}
      {draft.failures.length > 0 && (
        <Notice
          kind="danger"
          title={t('photos.failed', { count: draft.failures.length })}
          text={draft.failures.join('\n')}
        />
      )}
      {notices.map((notice) => (
        <Notice key={notice.text} kind="warning" isAlert {...notice} />
      ))}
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
