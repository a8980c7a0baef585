import { MAX_PDF_PAGES, type Edit } from '@meters/core';
import { t } from 'i18next';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { newId } from '@/lib/ids';
import { interruptedPick } from '@/lib/photos/picker';
import { MAX_PDF_MEGABYTES, MAX_SOURCE_MEGABYTES } from '@/lib/photos/pipeline';
import type { SourceImage } from '@/lib/photos/types';
import {
  addDraftPhotos,
  attachmentOf,
  dropDraftPhotos,
  holdDraftPhotos,
  openDrafts,
  storedDraftPhotos,
  useDraftPhotos,
  type DraftPhoto,
  type PhotoFailure,
  type PhotoHolder,
} from '@/services/photos/drafts';
import { currentStore } from '@/stores/scope';
import { inform } from '../feedback/ask';
import { useKeptPart } from '../feedback/useKept';

/** The camera or the picker that is open over a form. */
export interface OpenPick {
  from: 'camera' | 'gallery' | 'files';
  isDial: boolean;
}

interface KeptDraft {
  key: string;
  changes: readonly DraftPhoto[];
  pick: OpenPick | null;
}

interface DraftFailure {
  text: string;
  isDial: boolean;
}

export interface PhotoDraft {
  key: string;
  /** Set where photos are attached at once, with no Save. */
  holder: PhotoHolder | undefined;
  photos: readonly DraftPhoto[];
  /** The photos with rows that were taken out of the form. They go when it is saved. */
  removedIds: readonly string[];
  hasChanges: boolean;
  /** Why the last photos were not added. */
  failures: readonly DraftFailure[];
  /** Call before the camera or a picker opens, since the system may end the app behind it. */
  setOpenPick(pick: OpenPick | null): void;
  add(sources: readonly SourceImage[], isDial: boolean): void;
  /** Waits for the photos in progress, and gives those whose files are stored. */
  finish(): Promise<DraftPhoto[]>;
  /** The rows for `finish`'s photos and the deletions of the removed ones, to be saved after their owner's edit. */
  edits(holder: PhotoHolder): Promise<Edit[]>;
  /** For a form that stays open after its save. */
  clear(): void;
}

const LIMITS = { megabytes: MAX_SOURCE_MEGABYTES, pdfMegabytes: MAX_PDF_MEGABYTES, count: MAX_PDF_PAGES };

const describeFailure = ({ name, fault }: PhotoFailure): string =>
  t(`photos.fault.${fault}`, { name: name ? t('photos.named', { name }) : t('photos.unnamed'), ...LIMITS });

/** The app may have ended between a form's save and its closing. */
const isUnsaved = ({ id, state }: DraftPhoto): boolean =>
  state === 'removed' || !currentStore().records.held('attachment', id);

/** The new photos of this screen's form, for a `PhotoField`. */
export function usePhotoDraft(holder?: PhotoHolder): PhotoDraft {
  const { restored, keep } = useKeptPart<KeptDraft>('photos');
  const [key] = useState(() => restored?.key ?? newId());
  const [failures, setFailures] = useState<DraftFailure[]>([]);
  const openPick = useRef<OpenPick | null>(null);
  const changes = useDraftPhotos(useShallow((all) => all.photos.filter(({ draftKey }) => draftKey === key)));
  const photos = useMemo(() => changes.filter(({ state }) => state !== 'removed'), [changes]);
  const removedIds = changes
    .filter(({ id, state }) => state === 'removed' && currentStore().records.live('attachment', id))
    .map(({ id }) => id);
  const work = useRef({ running: Promise.resolve() as Promise<unknown>, isLeaving: false });

  const keepDraft = useCallback(() => {
    const pick = openPick.current;
    const done = useDraftPhotos
      .getState()
      .photos.filter(({ draftKey, state }) => draftKey === key && state !== 'working');
    keep({ key, changes: done, pick }, done.length > 0 || pick !== null);
  }, [keep, key]);

  function add(sources: readonly SourceImage[], isDial: boolean): void {
    if (sources.length === 0) return;
    setFailures([]);
    const adding = addDraftPhotos(key, sources, holder, isDial).then((failed) => {
      if (failed.length === 0) return;
      const texts = failed.map(describeFailure);
      setFailures((earlier) => [...earlier, ...texts.map((text) => ({ text, isDial }))]);
      // A dialog shows the failures once the form is closing, since its field would no longer be seen.
      if (work.current.isLeaving) void inform(t('photos.failed', { count: texts.length }), texts.join('\n'));
    });
    work.current.running = Promise.all([work.current.running, adding]);
  }

  async function finish(): Promise<DraftPhoto[]> {
    work.current.isLeaving = true;
    await work.current.running;
    work.current.isLeaving = false;
    return storedDraftPhotos(key);
  }

  const clear = (): void => dropDraftPhotos(({ draftKey }) => draftKey === key);

  useEffect(() => {
    const state = work.current;
    openDrafts.add(key);
    if (restored) holdDraftPhotos(restored.changes.filter(isUnsaved));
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
      void state.running.then(clear);
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Once for the life of the form.
  }, []);
  useEffect(keepDraft, [keepDraft, changes]);

  return {
    key,
    holder,
    photos,
    removedIds,
    hasChanges: photos.length + removedIds.length > 0,
    failures,
    setOpenPick(pick) {
      openPick.current = pick;
      if (openDrafts.has(key)) keepDraft();
    },
    add,
    finish,
    edits: async (owner) => [
      ...(await finish()).map((photo) => attachmentOf(photo, owner)),
      ...removedIds.map((id): Edit => ({ table: 'attachment', id, deleted: true })),
    ],
    clear,
  };
}
