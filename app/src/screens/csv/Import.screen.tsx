import { guessColumns, importRows, type ImportPlan, type Ledger } from '@meters/core';
import FileUp from 'lucide-react-native/icons/file-up';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { settleFeeBasis } from '@/components/feedback/ledger-questions';
import { toast } from '@/components/feedback/toast';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useMoney } from '@/stores/currency';
import { useLedger } from '@/stores/household';
import { FileProblemNotice } from './components/FileProblemNotice';
import { ImportForm } from './components/ImportForm';
import { ImportProgress, type Progress } from './components/ImportProgress';
import { useCsvFile } from './hooks/useCsvFile';
import type { ImportDraft } from './hooks/useImportPlan';
import { saveImport, undoLastImport } from './save-import';

type Props = ScreenProps<'ImportReadings'>;

export function ImportScreen({ route, navigation }: Props): ReactElement {
  const ledger = useLedger(route.params.meterId);
  return ledger ? <ImportIntoMeter ledger={ledger} navigation={navigation} /> : <MissingLayout />;
}

function ImportIntoMeter({ ledger, navigation }: { ledger: Ledger } & Pick<Props, 'navigation'>): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { meter } = ledger;
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<Promise<void> | null>(null);
  const { isReading, problem, pick } = useCsvFile((fileName, table) =>
    setDraft({ fileName, table, columns: guessColumns(table, meter), answers: {}, settle: true }),
  );

  async function runImport(plan: ImportPlan, settle: boolean): Promise<void> {
    const meterEdits = await settleFeeBasis(ledger, plan.change.feeQuestion, money);
    if (!meterEdits) return;
    const enteredAt = new Date().toISOString();
    const total = plan.readings.length;
    const job = { ...importRows(ledger, plan, { settle, enteredAt }), meterId: meter.id, enteredAt, meterEdits };
    if (!(await saveImport(job, (saved) => setProgress({ saved, total })))) return setProgress(null);
    toast(t('csv.imported', { count: total }), {
      action: { label: t('common.undo'), onPress: () => void undoLastImport(meter.id) },
    });
    // The user may have left while it ran.
    if (navigation.isFocused()) navigation.goBack();
  }

  /** A second tap can land before the button is gone, and would add every reading twice. */
  function importOnce(plan: ImportPlan, settle: boolean): void {
    running.current ??= runImport(plan, settle).finally(() => (running.current = null));
  }

  const notice = problem && <FileProblemNotice problem={problem} />;
  if (draft && !progress && !isReading) {
    return (
      <ImportForm
        ledger={ledger}
        draft={draft}
        notice={notice}
        onChange={setDraft}
        onPick={pick}
        onImport={importOnce}
      />
    );
  }
  return (
    <PageLayout title={t('csv.title')} subtitle={meter.name}>
      {progress ? (
        <ImportProgress {...progress} />
      ) : (
        <EmptyState icon={FileUp} title={t('csv.start.title')} text={t('csv.start.text')}>
          {!isReading && notice}
          <Button label={t(isReading ? 'csv.start.reading' : 'csv.start.choose')} busy={isReading} onPress={pick} />
        </EmptyState>
      )}
    </PageLayout>
  );
}
