import { traitsOf, type Household } from '@meters/core';
import { importFile, type ImportHome, type ImportInput } from '@meters/core/src/import';
import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useCommand } from '@/components/commands/useCommand';
import { EmptyState } from '@/components/EmptyState';
import { save } from '@/components/feedback/save';
import { toast } from '@/components/feedback/toast';
import { PageLayout } from '@/layouts/Page.layout';
import { useToday } from '@/lib/today';
import { unitName } from '@/lib/unit-name';
import { useCurrency } from '@/stores/currency';
import { chosenHouseholdId, useLedgersOf } from '@/stores/household';
import { rememberImport } from '@/stores/last-import';
import { useOpenFile } from '../hooks/useOpenFile';
import { useProgress } from '../hooks/useProgress';
import { paymentWording } from '../import-text';
import { FileProblemNotice } from './FileProblemNotice';
import { ImportForm } from './ImportForm';
import { ImportProgress } from './ImportProgress';

interface ImportFlowProps {
  /** With none, the import creates one. */
  household: Household | undefined;
  meterId: string | undefined;
}

export function ImportFlow({ household, meterId }: ImportFlowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useCommand();
  const currency = useCurrency(household?.id);
  const home: ImportHome = {
    ledgers: useLedgersOf(household?.id).filter(({ meter }) => traitsOf(meter).takesReadings),
    meterId,
    today: useToday(),
    nameOf: (utility) => t(utility === 'other' ? 'csv.meter.plainName' : `common.utility.${utility}`),
    unitName,
    plainUnit: t('csv.meter.plainUnit'),
  };
  const { progress, start, cancel } = useProgress();
  const { file, problem, pick, change } = useOpenFile(home, (exported) => (!household && exported) || currency, start);

  const runImport = (input: ImportInput, count: number): Promise<void> =>
    start('importing', async (task) => {
      if (!(await task.report(0.25))) return;
      const saved = await run(importFile, input, {
        done: t('csv.imported', { count }),
        questions: paymentWording(file?.currency ?? currency),
        onRefusal: () => toast(t('csv.meterGone'), { isError: true }),
      });
      if (!saved) return;
      // The save is one step that cannot be stopped halfway, so a Cancel that came during it takes it back.
      if (!(await task.report(1))) return void (await save(saved.undo, { done: t('csv.progress.cancelled') }));
      rememberImport(saved, saved.undo);
      chosenHouseholdId.remember(saved.householdId);
      if (navigation.isFocused()) navigation.goBack();
    });

  const notice = problem && !progress && <FileProblemNotice problem={problem} />;
  const busy = progress && <ImportProgress progress={progress} onCancel={cancel} />;
  if (file) {
    const handlers = { onChange: change, onPick: pick, onImport: runImport };
    return <ImportForm household={household} home={home} file={file} notice={notice} busy={busy} {...handlers} />;
  }
  return (
    <PageLayout
      title={t('csv.title')}
      subtitle={household?.name}
      footer={busy || <Button label={t('csv.start.choose')} onPress={pick} />}
    >
      <EmptyState icon={FileUp} title={t('csv.start.title')} text={t('csv.start.text')}>
        {notice}
      </EmptyState>
    </PageLayout>
  );
}
