import { writeReadingsCsv, type Ledger } from '@meters/core';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toastFailure } from '@/components/feedback/toast';
import { ListRow } from '@/components/List';
import { DECIMAL_MARK } from '@/lib/format';
import { shareFile } from '@/lib/share-file';
import { today } from '@/lib/today';
import { useCurrency } from '@/stores/currency';

interface ExportRowProps {
  /** The meter's or the household's, for the file. */
  name: string;
  ledgers: readonly Ledger[];
  /** Not called sooner, because iOS drops a share sheet along with the sheet that it opened over. */
  onDone?: () => void;
}

export function ExportRow({ name, ledgers, onDone }: ExportRowProps): ReactElement {
  const { t } = useTranslation();
  const currency = useCurrency(ledgers[0]?.meter.householdId);
  const count = ledgers.reduce((total, { entries }) => total + entries.length, 0);

  async function exportFile(): Promise<void> {
    const content = writeReadingsCsv(ledgers, { decimalMark: DECIMAL_MARK === ',' ? ',' : '.', currency });
    await shareFile({ name: `${name} ${today()}.csv`, mimeType: 'text/csv', content }).catch(
      toastFailure('export', t('csv.export.failed')),
    );
    onDone?.();
  }

  return (
    <ListRow
      icon={FileDown}
      title={t('csv.export.title')}
      description={t('csv.export.text', { count })}
      onPress={count > 0 ? exportFile : undefined}
    />
  );
}
