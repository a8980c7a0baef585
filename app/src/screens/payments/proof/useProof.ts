import type { Payment } from '@meters/core';
import { t } from 'i18next';
import { useState } from 'react';
import { ask } from '@/components/feedback/ask';
import { toastFailure } from '@/components/feedback/toast';
import { photoFiles } from '@/lib/photos/photo-files';
import { printDocument } from '@/lib/print-document';
import { today } from '@/lib/today';
import { findPhotoFile } from '@/services/photos/find-photo';
import { useMoney, type MoneyFormat } from '@/stores/currency';
import { currentPhotos } from '@/stores/photos';
import { shownRows } from '@/stores/shown-rows';
import { proofPage, type ProvenPayment } from './proof-page';
import { picturesOf, type ProofPicture } from './proof-pictures';

/** The whole document is held in a phone's memory. */
const LIMITS = { pictures: 120, readings: 1000 };

async function embed(picture: ProofPicture): Promise<void> {
  const file = await findPhotoFile(picture.photo, picture.size);
  picture.dataUri = file && (await photoFiles.dataUri(file));
}

async function makeProof(payments: readonly Payment[], money: MoneyFormat): Promise<void> {
  const householdId = payments[0]?.parts[0].ledger.meter.householdId;
  const household = shownRows.getState().households.find(({ id }) => id === householdId);
  if (!household) return;

  const proven = [...payments]
    .reverse()
    .map((payment): ProvenPayment => ({ ...payment, pictures: picturesOf(currentPhotos(), payment) }));
  const pictures = proven.flatMap((payment) => payment.pictures);
  if (pictures.length > LIMITS.pictures || payments.flatMap(({ parts }) => parts).length > LIMITS.readings) {
    const text = t('payments.proof.tooMuch.text', LIMITS);
    return void ask({ title: t('payments.proof.tooMuch.title'), text, choices: [], cancelLabel: t('common.close') });
  }

  await Promise.all(pictures.map(embed));
  const missing = new Set(pictures.filter(({ dataUri }) => !dataUri).map(({ photo }) => photo)).size;
  const goOn =
    missing === 0 ||
    (await ask({
      title: t('payments.proof.incomplete.title', { count: missing }),
      text: t('payments.proof.incomplete.text'),
      choices: [{ value: true, label: t('payments.proof.incomplete.goOn') }],
    }));
  if (!goOn) return;

  const days = new Set([proven[0]?.day, payments[0]?.day]);
  const title = `${t('payments.proof.title')} ${[...days].join(' – ')} ${household.name}`;
  await printDocument(title, proofPage({ title, household, payments: proven, madeOn: today(), money }));
}

/** Makes the PDF of these payments, which come newest first. */
export function useProof(payments: readonly Payment[]): { busy: boolean; make: () => void } {
  const money = useMoney();
  const [busy, setBusy] = useState(false);
  function make(): void {
    setBusy(true);
    makeProof(payments, money)
      .catch(toastFailure('make a proof', t('payments.proof.failed')))
      .finally(() => setBusy(false));
  }
  return { busy, make };
}
