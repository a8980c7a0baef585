import { MAX_PDF_PAGES, type Edit } from '@meters/core';
import { t } from 'i18next';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { newId } from '@/lib/ids';
import { interruptedPick } from '@/lib/photos/picker';
import { MAX_PDF_MEGABYTES, MAX_SOURCE_MEGABYTES } from '@/lib/photos/pipeline';
import type { SourceImage } from '@/lib/photos/types';
import type { StackParams } from '@/navigation/routes';
import {
  addDraftPhotos,
  attachmentOf,
  dropDraftPhotos,
  openDrafts,
  storedDraftPhotos,
  useDraftPhotos,
  type DraftPhoto,
  type PhotoFailure,
  type PhotoHolder,
} from '@/services/photos/drafts';
import { finishRestoring, forgetForm, restoredForm, type OpenPick } from '@/services/photos/interrupted-form';
import { currentStore } from '@/stores/scope';
import { ask } from '../feedback/ask';

interface DraftFailure {
  text: string;
  isDial: boolean;
}

export interface PhotoDraft {
  key: string;
  screen: keyof StackParams;
  /** Set where photos are attached at once, with no Save. */
  holder: PhotoHolder | undefined;
  /** The `values` that the field remembered, if this form was reopened after the app was ended. */
  restoredValues: unknown;
  photos: readonly DraftPhoto[];
  /** The photos with rows that were taken out of the form. They go when it is saved. */
  removedIds: readonly string[];
  hasChanges: boolean;
  /** Why the last photos were not added. */
  failures: readonly DraftFailure[];
  /** Kept here because a form's receipts and its dial photos share one draft. */
  openPick: OpenPick | null;
  setOpenPick(pick: OpenPick | null): void;
  add(sources: readonly SourceImage[], isDial: boolean): void;
  /** Waits for the photos in progress, and gives those whose files are stored. */
  finish(): Promise<DraftPhoto[]>;
  /** The rows for `finish`'s photos and the deletions of the removed ones, to be saved after their owner's edit. */
  edits(holder: PhotoHolder): Promise<Edit[]>;
  /** For a form that stays open after its save. */
  clear(): void;
}

const LIMITS = { megabytes: MAX_SOURCE_MEGABYTES, pdfMegabytes: MAX_PDF_MEGABYTES, pages: MAX_PDF_PAGES };

const describeFailure = ({ name, fault }: PhotoFailure): string =>
  t(`photos.fault.${fault}`, { name: name ? `“${name}”` : t('photos.unnamed'), ...LIMITS });

/** The new photos of the form on `screen`, for a `PhotoField`. */
export function usePhotoDraft(screen: keyof StackParams, holder?: PhotoHolder): PhotoDraft {
  const [restored] = useState(() => restoredForm(screen));
  const [key] = useState(() => restored?.draftKey ?? newId());
  const [failures, setFailures] = useState<DraftFailure[]>([]);
  const [openPick, setOpenPick] = useState<OpenPick | null>(null);
  const changes = useDraftPhotos(useShallow((all) => all.photos.filter(({ draftKey }) => draftKey === key)));
  const photos = useMemo(() => changes.filter(({ state }) => state !== 'removed'), [changes]);
  const removedIds = changes
    .filter(({ id, state }) => state === 'removed' && currentStore().records.live('attachment', id))
    .map(({ id }) => id);
  const work = useRef({ running: Promise.resolve() as Promise<unknown>, isLeaving: false });

  function add(sources: readonly SourceImage[], isDial: boolean): void {
    if (sources.length === 0) return;
    setFailures([]);
    const adding = addDraftPhotos(key, sources, holder, isDial).then((failed) => {
      if (failed.length === 0) return;
      const texts = failed.map(describeFailure);
      setFailures((earlier) => [...earlier, ...texts.map((text) => ({ text, isDial }))]);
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
    openDrafts.add(key);
    if (restored) finishRestoring();
    if (restored?.pick) {
      const { from, isDial } = restored.pick;
      interruptedPick(from === 'camera').then(
        (sources) => add(sources, isDial),
        () => setFailures([{ text: t('photos.pickFailed'), isDial }]),
      );
    }
    return () => {
      state.isLeaving = true;
      openDrafts.delete(key);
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
    removedIds,
    hasChanges: photos.length + removedIds.length > 0,
    failures,
    openPick,
    setOpenPick,
    add,
    finish,
    edits: async (owner) => [
      ...(await finish()).map((photo) => attachmentOf(photo, owner)),
      ...removedIds.map((id): Edit => ({ table: 'attachment', id, deleted: true })),
    ],
    clear,
  };
}
