import { isFromImport, traitsOf, undoImport, type DeletionQuestion, type LastImport, type Ledger } from '@meters/core';
import { t } from 'i18next';
import FileUp from 'lucide-react-native/icons/file-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useCommand } from '@/components/commands/useCommand';
import { describeEffects, type QuestionWording } from '@/components/commands/wording';
import { ListRow, ListSection } from '@/components/List';
import { navigation } from '@/navigation/navigation';
import { lastImports, metersOfImport } from '@/stores/last-import';
import { ExportRow } from './ExportRow';

const UNDO_WORDING: QuestionWording<DeletionQuestion> = {
  deletion: ({ going, effects }, money) => ({
    title: t('csv.undo.question'),
    text: [
      t('csv.undo.text', { count: going.reading ?? 0 }),
      going.meter && t('csv.undo.meters', { count: going.meter }),
      describeEffects(effects, money),
    ]
      .filter(Boolean)
      .join(' '),
    choices: [{ value: 'delete', label: t('csv.undo.confirm'), variant: 'danger' }],
  }),
};

export function MeterCsvSection({ ledger, onLeave }: { ledger: Ledger; onLeave: () => void }): ReactElement {
  const run = useCommand();
  const { id: meterId, name } = ledger.meter;
  const last = lastImports.useValue()[meterId];
  const canUndo = last && ledger.entries.some(({ reading }) => isFromImport(reading, last));

  function openImport(): void {
    onLeave();
    navigation.navigate('ImportReadings', { meterId });
  }

  function undo(imported: LastImport): void {
    onLeave();
    void run(
      undoImport,
      { meterIds: metersOfImport(imported), last: imported },
      { done: t('csv.undo.done'), questions: UNDO_WORDING },
    );
  }

  return (
    <ListSection className="bg-fill">
      {traitsOf(ledger.meter).takesReadings && (
        <ListRow icon={FileUp} title={t('csv.title')} description={t('csv.fromFile')} onPress={openImport} />
      )}
      <ExportRow name={name} ledgers={[ledger]} onDone={onLeave} />
      {canUndo && <ListRow danger icon={Undo2} title={t('csv.undo.title')} onPress={() => undo(last)} />}
    </ListSection>
  );
}
