import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { logError } from '@/lib/error-log';
import { choosePhotos, takePhoto } from '@/lib/photos/picker';
import type { SourceImage } from '@/lib/photos/types';
import { openAppSettings } from '@/lib/system-settings';
import { forgetForm, rememberForm, type FormState } from '@/services/photos/interrupted-form';
import { isSampleId } from '@/stores/sample';
import { offerOwnHousehold } from '../feedback/save';
import type { NoticeAction } from '../Notice';
import type { PhotoDraft } from './usePhotoDraft';

export interface PickingOptions {
  draft: PhotoDraft;
  limit: number;
  /** How many more photos fit. */
  room: number;
  formState: () => FormState;
  onLeave?: () => void;
}

interface PickingNotice {
  text: string;
  actions?: NoticeAction[];
}

export interface Picking {
  notices: PickingNotice[];
  pick(from: 'camera' | 'gallery'): Promise<void>;
}

const cameraNotice = (cause: 'denied' | 'unavailable'): PickingNotice => ({
  text: t(`photos.camera.${cause}`),
  actions: cause === 'denied' && openAppSettings ? [{ label: t('photos.openSettings'), onPress: openAppSettings }] : [],
});

/** Opens the camera or the gallery, having first stored what brings the form back should the app be ended. */
export function usePicking({ draft, limit, room, formState, onLeave }: PickingOptions): Picking {
  const [notices, setNotices] = useState<PickingNotice[]>([]);
  const [isPicking, setPicking] = useState(false);
  const tell = (notice: PickingNotice): void => setNotices((earlier) => [...earlier, notice]);
  const remember = (picking: boolean): Promise<void> =>
    rememberForm({ ...formState(), draftKey: draft.key, screen: draft.screen, isPicking: picking });

  const keepInStep = useEffectEvent(() => {
    if (isPicking || draft.hasChanges) void remember(isPicking);
    else forgetForm(draft.key);
  });
  useEffect(() => {
    keepInStep();
    const leaving = AppState.addEventListener('change', () => keepInStep());
    return () => leaving.remove();
  }, [isPicking, draft.photos]);

  async function askDevice(from: 'camera' | 'gallery'): Promise<SourceImage[]> {
    const taken = from === 'camera' ? await takePhoto() : null;
    if (Array.isArray(taken)) return taken;
    if (taken) tell(cameraNotice(taken));
    return choosePhotos(room);
  }

  async function pick(from: 'camera' | 'gallery'): Promise<void> {
    if (isSampleId(draft.holder?.ownerId)) {
      onLeave?.();
      return offerOwnHousehold();
    }
    setNotices(room > 0 ? [] : [{ text: t('photos.full', { count: limit }) }]);
    if (room <= 0) return;
    Keyboard.dismiss();
    setPicking(true);
    try {
      await remember(true);
      const sources = await askDevice(from);
      if (sources.length > room) tell({ text: t('photos.leftOut', { count: sources.length - room, limit }) });
      draft.add(sources.slice(0, room));
    } catch (error) {
      logError('pick a photo', error);
      tell({ text: t('photos.pickFailed') });
    }
    setPicking(false);
  }

  return { notices, pick };
}
