import type { Entry, Ledger } from '@meters/core';
import { deletionOf } from '@/stores/rows/deletion';
import type { Edit } from '@/stores/rows/edit';
import { currentStore } from '@/stores/scope';

// SLOT: the edits that delete a reading, and a sentence on what becomes of its payment and photos (or '').
export const planReadingDeletion: (ledger: Ledger, entry: Entry) => { edits: Edit[]; warning: string } = (
  _ledger,
  { reading },
) => ({
  edits: deletionOf(currentStore().records, 'reading', reading.id),
  warning: '',
});
