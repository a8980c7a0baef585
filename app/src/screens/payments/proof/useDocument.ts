import { t } from 'i18next';
import { useState } from 'react';
import { askToConfirm, inform } from '@/components/feedback/ask';
import { toastFailure } from '@/components/feedback/toast';
import { photoFiles } from '@/lib/photos/photo-files';
import { printDocument } from '@/lib/print-document';
import { today } from '@/lib/today';
import { findPhotoFile } from '@/services/photos/find-photo';
import { shownRows } from '@/stores/shown-rows';
import { documentPage, titleOfDocument, type PrintedDocument } from './document-page';
import type { ProofPicture } from './proof-pictures';

/** The whole document is held in a phone's memory. */
const LIMITS = { pictures: 120, readings: 1000 };

async function embed(picture: ProofPicture): Promise<void> {
  const file = await findPhotoFile(picture.photo, picture.size);
  picture.dataUri = file && (await photoFiles.dataUri(file));
}

async function makeDocument(compose: () => PrintedDocument): Promise<void> {
  const document = compose();
  const { householdId, pictures, readingCount = 0 } = document;
  const household = shownRows.getState().households.find(({ id }) => id === householdId);
  if (!household) return;

  if (pictures.length > LIMITS.pictures || readingCount > LIMITS.readings) {
    return void inform(t('payments.proof.tooMuch.title'), t('payments.proof.tooMuch.text', LIMITS));
  }

  await Promise.all(pictures.map(embed));
  const missing = new Set(pictures.filter(({ dataUri }) => !dataUri).map(({ photo }) => photo)).size;
  const goOn =
    missing === 0 ||
    (await askToConfirm({
      title: t('payments.proof.incomplete.title', { count: missing }),
      text: t('payments.proof.incomplete.text'),
      label: t('payments.proof.incomplete.goOn'),
    }));
  if (goOn) await printDocument(titleOfDocument(document, household), documentPage(document, household, today()));
}

/** Makes a PDF when asked to. */
export function useDocument(compose: () => PrintedDocument): { busy: boolean; make: () => void } {
  const [busy, setBusy] = useState(false);
  function make(): void {
    setBusy(true);
    makeDocument(compose)
      .catch(toastFailure('make a proof', t('payments.proof.failed')))
      .finally(() => setBusy(false));
  }
  return { busy, make };
}
