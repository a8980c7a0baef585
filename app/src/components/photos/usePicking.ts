import { t } from 'i18next';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { logError } from '@/lib/error-log';
import { choosePdfs, choosePhotos, takePhoto } from '@/lib/photos/picker';
import type { SourceImage } from '@/lib/photos/types';
import { openAppSettings } from '@/lib/system-settings';
import { isSampleId } from '@/stores/sample';
import { offerOwnHousehold } from '../feedback/save';
import type { NoticeAction } from '../Notice';
import type { OpenPick, PhotoDraft } from './usePhotoDraft';

type PickFrom = OpenPick['from'];

export interface PickingOptions {
  draft: PhotoDraft;
  limit: number;
  /** How many more photos fit. */
  room: number;
  isDial?: boolean;
  /** Takes no PDFs. */
  photosOnly?: boolean;
  onLeave?: () => void;
}

interface PickingNotice {
  text: string;
  actions?: NoticeAction[];
}

export interface Picking {
  /** Why this field's last photos were not added. */
  failures: string[];
  notices: PickingNotice[];
  pick(from: PickFrom): Promise<void>;
}

const cameraNotice = (cause: 'denied' | 'unavailable'): PickingNotice => ({
  text: t(`photos.camera.${cause}`),
  actions: cause === 'denied' && openAppSettings ? [{ label: t('photos.openSettings'), onPress: openAppSettings }] : [],
});

/** Opens the camera or the gallery, having first stored what brings the form back should the app be ended. */
export function usePicking({ draft, limit, room, isDial = false, photosOnly, onLeave }: PickingOptions): Picking {
  const [notices, setNotices] = useState<PickingNotice[]>([]);
  const { setOpenPick } = draft;
  const tell = (notice: PickingNotice): void => setNotices((earlier) => [...earlier, notice]);

  async function askDevice(from: PickFrom): Promise<SourceImage[]> {
    if (from === 'files') return choosePdfs(room);
    const taken = from === 'camera' ? await takePhoto() : null;
    if (Array.isArray(taken)) return taken;
    if (taken) tell(cameraNotice(taken));
    setOpenPick({ from: 'gallery', isDial });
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
    setOpenPick({ from, isDial });
    try {
      const sources = await askDevice(from);
      if (sources.length > room) tell({ text: t('photos.leftOut', { count: sources.length - room, limit }) });
      draft.add(
        sources.slice(0, room).map((source) => ({ ...source, mustBePhoto: photosOnly })),
        isDial,
      );
    } catch (error) {
      logError('pick a photo', error);
      tell({ text: t('photos.pickFailed') });
    }
    setOpenPick(null);
  }

  const failures = draft.failures.filter((failure) => failure.isDial === isDial).map(({ text }) => text);
  return { failures, notices, pick };
}
