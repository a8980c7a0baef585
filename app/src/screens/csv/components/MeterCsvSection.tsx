import type { Ledger } from '@meters/core';
import FileUp from 'lucide-react-native/icons/file-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDeletion } from '@/components/feedback/ask';
import { ListRow, ListSection } from '@/components/List';
import { navigation } from '@/navigation/navigation';
import { importedReadings, lastImports } from '@/stores/last-import';
import { undoLastImport } from '../save-import';
import { ExportRow } from './ExportRow';

export function MeterCsvSection({ ledger, onLeave }: { ledger: Ledger; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id: meterId, name } = ledger.meter;
  const count = importedReadings(ledger, lastImports.useValue()[meterId]).length;

  function openImport(): void {
    onLeave();
    navigation.navigate('ImportReadings', { meterId });
  }

  async function undoImport(): Promise<void> {
    onLeave();
    const confirmed = await confirmDeletion(
      t('csv.undo.question'),
      t('csv.undo.text', { count }),
      t('csv.undo.confirm'),
    );
    if (confirmed) await undoLastImport(meterId);
  }

  return (
    <ListSection className="bg-fill">
      <ListRow icon={FileUp} title={t('csv.title')} description={t('csv.fromFile')} onPress={openImport} />
      <ExportRow name={name} ledgers={[ledger]} onDone={onLeave} />
      {count > 0 && <ListRow danger icon={Undo2} title={t('csv.undo.title')} onPress={() => void undoImport()} />}
    </ListSection>
  );
}
