import { photosOfReadings, type Reading } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '@/navigation/routes';
import { usePhotos } from '@/stores/photos';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoDraft } from '../photos/usePhotoDraft';
import { holderOf } from './payment-edits';

interface ReceiptFieldProps {
  /** The one that new photos go to. */
  reading: Reading;
  /** Those whose photos are shown, if more than that one. */
  readings?: readonly Reading[];
  /** The screen that shows this field, and its params. */
  screen: keyof StackParams;
  params: object;
  onLeave?: () => void;
}

/** The photos of stored readings. A new one is attached at once. */
export function ReceiptField({
  reading,
  readings = [reading],
  screen,
  params,
  onLeave,
}: ReceiptFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PhotoField
      draft={usePhotoDraft(screen, holderOf(reading))}
      label={t('payments.receipts')}
      hint={t('payments.receiptsHint')}
      saved={photosOfReadings(usePhotos(), readings)}
      formState={() => ({ params })}
      onLeave={onLeave}
    />
  );
}
