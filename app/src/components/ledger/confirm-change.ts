import { previewChange, type Edit, type Ledger, type LedgerChange } from '@meters/core';
import { t } from 'i18next';
import type { MoneyFormat } from '@/stores/currency';
import { ask } from '../feedback/ask';
import { describeEffects, settleFeeBasis } from '../feedback/ledger-questions';

interface Confirmed {
  /** To save beside the change. */
  feeEdits: Edit[];
  after: Ledger;
}

interface Wording {
  /** The reading whose own amount the form already shows. */
  shownId?: string;
  /** Always asks, in these words. */
  deletion?: { title: string; warning?: string };
}

/** Asks what a change makes necessary: how the fee is charged, then whether its effects on other readings are wanted. */
export async function confirmChange(
  ledger: Ledger,
  change: LedgerChange,
  money: MoneyFormat,
  { shownId, deletion }: Wording = {},
): Promise<Confirmed | null> {
  let preview = previewChange(ledger, change);
  const feeEdits = await settleFeeBasis(ledger, preview.feeQuestion, money);
  if (!feeEdits) return null;
  if (feeEdits[0]) preview = previewChange(ledger, { ...change, meter: { ...change.meter, ...feeEdits[0].fields } });

  const changed = preview.changed.filter(({ reading }) => reading.id !== shownId);
  const text = [describeEffects({ ...preview, changed }), deletion?.warning].filter(Boolean).join(' ');
  const agreed =
    (!text && !deletion) ||
    (await ask({
      title: deletion?.title ?? t('readings.effectsTitle'),
      text,
      choices: [
        deletion
          ? { value: true, label: t('common.delete'), variant: 'danger' }
          : { value: true, label: t('common.save') },
      ],
    }));
  return agreed ? { feeEdits, after: preview.after } : null;
}
