import type { ImportPlan, Ledger } from '@meters/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { PageLayout } from '@/layouts/Page.layout';
import { useImportPlan, type ImportDraft } from '../hooks/useImportPlan';
import { ColumnsSection } from './ColumnsSection';
import { LeftOutSection } from './LeftOutSection';
import { PreviewCard } from './PreviewCard';
import { QuestionSection } from './QuestionSection';

interface ImportFormProps {
  ledger: Ledger;
  draft: ImportDraft;
  notice: ReactNode;
  onChange: (draft: ImportDraft) => void;
  onPick: () => void;
  onImport: (plan: ImportPlan, settle: boolean) => void;
}

export function ImportForm({ ledger, draft, notice, onChange, onPick, onImport }: ImportFormProps): ReactElement {
  const { t } = useTranslation();
  const { plan, questions } = useImportPlan(ledger, draft);
  const { fileName, table, columns, answers, settle } = draft;
  const count = plan?.readings.length ?? 0;
  const withPayment = plan?.readings.filter(({ payment }) => payment).length ?? 0;
  const waitsFor = plan ? 'nothing' : questions.length > 0 ? 'answer' : 'columns';

  const importButton = (
    <Button
      label={count > 0 ? t('csv.import', { count }) : t(`csv.blocked.${waitsFor}`)}
      disabled={count === 0}
      onPress={() => plan && onImport(plan, settle)}
    />
  );
  return (
    <PageLayout title={t('csv.title')} subtitle={ledger.meter.name} footer={importButton}>
      {notice}
      <ListSection>
        <ListRow icon={FileSpreadsheet} title={fileName} description={t('csv.anotherFile')} onPress={onPick} />
      </ListSection>
      <ColumnsSection
        table={table}
        meter={ledger.meter}
        choice={columns}
        onChange={(chosen) => onChange({ ...draft, columns: chosen })}
      />
      {questions.map((question) => (
        <QuestionSection
          key={question.column}
          table={table}
          question={question}
          onAnswer={(form) => onChange({ ...draft, answers: { ...answers, [question.column]: form } })}
        />
      ))}
      {plan && <PreviewCard meter={ledger.meter} plan={plan} />}
      {count > 0 && (
        <ListSection title={t('csv.payments.title')}>
          {withPayment > 0 && <ListRow title={t('csv.payments.kept', { count: withPayment })} />}
          {withPayment < count && (
            <SwitchRow
              title={t(withPayment > 0 ? 'csv.payments.settleOthers' : 'csv.payments.settle')}
              description={t('csv.payments.settleText')}
              checked={settle}
              onChange={(checked) => onChange({ ...draft, settle: checked })}
            />
          )}
        </ListSection>
      )}
      {plan && plan.skipped.length > 0 && <LeftOutSection skipped={plan.skipped} />}
    </PageLayout>
  );
}
