import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { logError } from '@/lib/error-log';
import { choosePdfs, choosePhotos, takePhoto } from '@/lib/photos/picker';
import type { SourceImage } from '@/lib/photos/types';
import { openAppSettings } from '@/lib/system-settings';
import { forgetForm, rememberForm, type FormState } from '@/services/photos/interrupted-form';
import { isSampleId } from '@/stores/sample';
import { offerOwnHousehold } from '../feedback/save';
import type { NoticeAction } from '../Notice';
import type { PhotoDraft } from './usePhotoDraft';

type PickFrom = 'camera' | 'gallery' | 'files';

export interface PickingOptions {
  draft: PhotoDraft;
  limit: number;
  /** How many more photos fit. */
  room: number;
  /** Takes no PDFs. */
  photosOnly?: boolean;
  formState: () => FormState;
  onLeave?: () => void;
}

interface PickingNotice {
  text: string;
  actions?: NoticeAction[];
}

export interface Picking {
  notices: PickingNotice[];
  pick(from: PickFrom): Promise<void>;
}

const cameraNotice = (cause: 'denied' | 'unavailable'): PickingNotice => ({
  text: t(`photos.camera.${cause}`),
  actions: cause === 'denied' && openAppSettings ? [{ label: t('photos.openSettings'), onPress: openAppSettings }] : [],
});

/** Opens the camera or the gallery, having first stored what brings the form back should the app be ended. */
export function usePicking({ draft, limit, room, photosOnly, formState, onLeave }: PickingOptions): Picking {
  const [notices, setNotices] = useState<PickingNotice[]>([]);
  const [picking, setPicking] = useState<PickFrom | null>(null);
  const tell = (notice: PickingNotice): void => setNotices((earlier) => [...earlier, notice]);
  const remember = (from: PickFrom | null): Promise<void> =>
    rememberForm({
      ...formState(),
      draftKey: draft.key,
      screen: draft.screen,
      isPicking: from !== null,
      isInCamera: from === 'camera',
    });

  const keepInStep = useEffectEvent(() => {
    if (picking || draft.hasChanges) void remember(picking);
    else forgetForm(draft.key);
  });
  useEffect(() => {
    keepInStep();
    const leaving = AppState.addEventListener('change', () => keepInStep());
    return () => leaving.remove();
  }, [picking, draft.photos]);

  async function askDevice(from: PickFrom): Promise<SourceImage[]> {
    if (from === 'files') return choosePdfs(room);
    const taken = from === 'camera' ? await takePhoto() : null;
    if (Array.isArray(taken)) return taken;
    if (taken) tell(cameraNotice(taken));
    setPicking('gallery');
    return choosePhotos(room);
  }

  async function pick(from: PickFrom): Promise<void> {
    if (isSampleId(draft.holder?.ownerId)) {
      onLeave?.();
      return offerOwnHousehold();
    }
    setNotices(room > 0 ? [] : [{ text: t('photos.full', { count: limit }) }]);
    if (room <= 0) return;
    Keyboard.dismiss();
    setPicking(from);
    try {
      await remember(from);
      const sources = await askDevice(from);
      if (sources.length > room) tell({ text: t('photos.leftOut', { count: sources.length - room, limit }) });
      draft.add(sources.slice(0, room).map((source) => ({ ...source, mustBePhoto: photosOnly })));
    } catch (error) {
      logError('pick a photo', error);
      tell({ text: t('photos.pickFailed') });
    }
    setPicking(null);
  }

  return { notices, pick };
}
