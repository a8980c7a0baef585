import type { Attachment } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoHolder } from '@/services/photos/drafts';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoDraft } from '../photos/usePhotoDraft';

interface ReceiptFieldProps {
  /** Where new photos go. */
  holder: PhotoHolder;
  saved: readonly Attachment[];
  onLeave?: () => void;
}

/** The receipts of a stored payment or reading. A new one is attached at once. */
export function ReceiptField({ holder, saved, onLeave }: ReceiptFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PhotoField
      draft={usePhotoDraft(holder)}
      label={t('payments.receipts')}
      hint={t('payments.receiptsHint')}
      saved={saved}
      onLeave={onLeave}
    />
  );
}
