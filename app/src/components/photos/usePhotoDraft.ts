import type { Edit } from '@meters/core';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { newId } from '@/lib/ids';
import { interruptedPick } from '@/lib/photos/picker';
import { MAX_SOURCE_MEGABYTES } from '@/lib/photos/pipeline';
import type { SourceImage } from '@/lib/photos/types';
import type { StackParams } from '@/navigation/routes';
import {
  addDraftPhotos,
  attachmentOf,
  dropDraftPhotos,
  storedDraftPhotos,
  useDraftPhotos,
  type DraftPhoto,
  type PhotoFailure,
  type PhotoHolder,
} from '@/services/photos/drafts';
import { finishRestoring, forgetForm, restoredForm } from '@/services/photos/interrupted-form';
import { ask } from '../feedback/ask';

export interface PhotoDraft {
  key: string;
  screen: keyof StackParams;
  /** Set where photos are attached at once, with no Save. */
  holder: PhotoHolder | undefined;
  /** The `values` that the field remembered, if this form was reopened after the app was ended. */
  restoredValues: unknown;
  photos: readonly DraftPhoto[];
  hasChanges: boolean;
  /** Why the last photos were not added. */
  failures: readonly string[];
  add(sources: readonly SourceImage[]): void;
  /** Waits for the photos in progress, and gives those whose files are stored. */
  finish(): Promise<DraftPhoto[]>;
  /** The rows for `finish`'s photos, to be saved after their owner's. */
  edits(holder: PhotoHolder): Promise<Edit[]>;
  /** For a form that stays open after its save. */
  clear(): void;
}

const describeFailure = ({ name, fault }: PhotoFailure): string =>
  t(`photos.fault.${fault}`, { name: name ? `“${name}”` : t('photos.unnamed'), megabytes: MAX_SOURCE_MEGABYTES });

/** The new photos of the form on `screen`, for a `PhotoField`. */
export function usePhotoDraft(screen: keyof StackParams, holder?: PhotoHolder): PhotoDraft {
  const [restored] = useState(() => restoredForm(screen));
  const [key] = useState(() => restored?.draftKey ?? newId());
  const [failures, setFailures] = useState<string[]>([]);
  const photos = useDraftPhotos(
    useShallow((all) => all.photos.filter(({ draftKey, state }) => draftKey === key && state !== 'removed')),
  );
  const work = useRef({ running: Promise.resolve() as Promise<unknown>, isLeaving: false });

  function add(sources: readonly SourceImage[]): void {
    if (sources.length === 0) return;
    setFailures([]);
    const adding = addDraftPhotos(key, sources, holder).then((failed) => {
      if (failed.length === 0) return;
      const texts = failed.map(describeFailure);
      setFailures((earlier) => [...earlier, ...texts]);
      // The field is gone, or about to go, so it cannot be the one to tell.
      const question = { title: t('photos.failed', { count: texts.length }), text: texts.join('\n'), choices: [] };
      if (work.current.isLeaving) void ask({ ...question, cancelLabel: t('common.close') });
    });
    work.current.running = Promise.all([work.current.running, adding]);
  }

  async function finish(): Promise<DraftPhoto[]> {
    work.current.isLeaving = true;
    await work.current.running;
    work.current.isLeaving = false;
    return storedDraftPhotos(key);
  }

  function clear(): void {
    dropDraftPhotos(({ draftKey }) => draftKey === key);
    forgetForm(key);
  }

  useEffect(() => {
    const state = work.current;
    if (restored) {
      finishRestoring();
      interruptedPick().then(add, () => setFailures([t('photos.pickFailed')]));
    }
    return () => {
      state.isLeaving = true;
      forgetForm(key);
      void state.running.then(clear);
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Once for the life of the form.
  }, []);

  return {
    key,
    screen,
    holder,
    restoredValues: restored?.values,
    photos,
    hasChanges: photos.length > 0,
    failures,
    add,
    finish,
    edits: async (owner) => (await finish()).map((photo) => attachmentOf(photo, owner)),
    clear,
  };
}
