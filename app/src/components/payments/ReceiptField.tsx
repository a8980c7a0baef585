import type { Attachment } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '@/navigation/routes';
import type { PhotoHolder } from '@/services/photos/drafts';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoDraft } from '../photos/usePhotoDraft';

interface ReceiptFieldProps {
  /** Where new photos go. */
  holder: PhotoHolder;
  saved: readonly Attachment[];
  /** The screen that shows this field, and its params. */
  screen: keyof StackParams;
  params: object;
  onLeave?: () => void;
}

/** The receipts of a stored payment or reading. A new one is attached at once. */
export function ReceiptField({ holder, saved, screen, params, onLeave }: ReceiptFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PhotoField
      draft={usePhotoDraft(screen, holder)}
      label={t('payments.receipts')}
      hint={t('payments.receiptsHint')}
      saved={saved}
      formState={() => ({ params })}
      onLeave={onLeave}
    />
  );
}
