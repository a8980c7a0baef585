import type { Edit, ReceiptHolder } from '@meters/core';
import type { PhotoDraft } from '@/components/photos/usePhotoDraft';
import { attachmentOf } from '@/services/photos/drafts';

interface FormReceipts {
  receipts: (holder: ReceiptHolder) => Edit[];
  /** Undoing would delete new receipts without a word, so it is offered only where there are none. */
  undoable: boolean;
}

/** Waits for the form's photos, and gives them as a payment command takes them. */
export async function receiptsInForm(draft: PhotoDraft): Promise<FormReceipts> {
  const photos = await draft.finish();
  const removals = draft.removedIds.map((id): Edit => ({ table: 'attachment', id, deleted: true }));
  return {
    receipts: (holder) => [...photos.map((photo) => attachmentOf(photo, holder)), ...removals],
    undoable: photos.length === 0,
  };
}
