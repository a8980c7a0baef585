import { ledgersBehind, writePaymentsCsv, writeReadingsCsv, type ExportSettings, type Ledger } from '@meters/core';
import FileDown from 'lucide-react-native/icons/file-down';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toastFailure } from '@/components/feedback/toast';
import { ListRow, ListSection } from '@/components/List';
import { DECIMAL_MARK } from '@/lib/format';
import { shareFile } from '@/lib/share-file';
import { today } from '@/lib/today';
import { useCurrency } from '@/stores/currency';
import { currentPhotos } from '@/stores/photos';
import { usePayingLedgersOf } from '@/stores/suppliers';

interface ExportRowProps {
  /** The meter's or the household's, for the file. */
  name: string;
  ledgers: readonly Ledger[];
  /** Set for a whole home, which may have payments to a supplier that has no meter left. */
  householdId?: string;
  /** Not called sooner, because iOS drops a share sheet along with the sheet that it opened over. */
  onDone?: () => void;
}

/** Exports the readings, and below that the payments if there are any. */
export function ExportRow({ name, ledgers, householdId, onDone }: ExportRowProps): ReactElement {
  const { t } = useTranslation();
  const currency = useCurrency(householdId ?? ledgers[0]?.meter.householdId);
  const settings: ExportSettings = { decimalMark: DECIMAL_MARK === ',' ? ',' : '.', currency };
  const paying = usePayingLedgersOf(householdId ?? ledgers[0]?.meter.householdId).filter(
    (ledger) => householdId ?? ledgersBehind(ledger).some((behind) => ledgers.includes(behind)),
  );
  const count = ledgers.reduce((total, { entries }) => total + entries.length, 0);

  async function share(title: string, content: string): Promise<void> {
    await shareFile({ name: `${title} ${today()}.csv`, mimeType: 'text/csv', content }).catch(
      toastFailure('export', t('csv.export.failed')),
    );
    onDone?.();
  }

  return (
    <ListSection className="rounded-none bg-transparent">
      <ListRow
        icon={FileDown}
        title={t('csv.export.title')}
        description={t('csv.export.text', { count })}
        onPress={count > 0 ? () => share(name, writeReadingsCsv(ledgers, settings)) : undefined}
      />
      {paying.some(({ payments }) => payments?.some(({ paid }) => paid)) && (
        <ListRow
          icon={ReceiptText}
          title={t('payments.export.title')}
          description={t('payments.export.text')}
          onPress={() =>
            share(t('payments.export.file', { name }), writePaymentsCsv(paying, currentPhotos(), settings))
          }
        />
      )}
    </ListSection>
  );
}
