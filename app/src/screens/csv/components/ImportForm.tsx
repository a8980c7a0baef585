import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema, type Household } from '@meters/core';
import { withFigures, withMeterChanged, type ImportHome, type ImportInput } from '@meters/core/src/import';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CurrencyRow } from '@/components/CurrencyRow';
import { trimmed } from '@/components/fields/text-schemas';
import { TextField } from '@/components/fields/TextField';
import { ListRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { PageLayout } from '@/layouts/Page.layout';
import type { FileChange, OpenFile } from '../hooks/useOpenFile';
import { ChoiceRow } from './ChoiceRow';
import { LeftOutSection } from './LeftOutSection';
import { MeterPreviewCard } from './MeterPreviewCard';
import { OtherColumns } from './OtherColumns';
import { QuestionSection } from './QuestionSection';

interface ImportFormProps {
  household: Household | undefined;
  home: ImportHome;
  file: OpenFile;
  notice: ReactNode;
  /** Shown instead of the Import button while something runs. */
  busy: ReactNode;
  onChange: (change: FileChange) => void;
  onPick: () => void;
  onImport: (input: ImportInput, readings: number) => Promise<void>;
}

const FIGURE_KINDS = ['readings', 'use'] as const;
const homeSchema = z.object({ name: trimmed(nameSchema) });

export function ImportForm({
  household,
  home,
  file,
  notice,
  busy,
  onChange,
  onPick,
  onImport,
}: ImportFormProps): ReactElement {
  const { t } = useTranslation();
  const { draft, currency } = file;
  const { meters, questions, skipped } = file.preview;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(homeSchema),
    defaultValues: { name: t('csv.home.usualName') },
  });
  const isOpen = questions.some(({ answer }) => answer === null);
  const count = isOpen ? 0 : meters.reduce((total, { plan }) => total + plan.readings.length, 0);
  const submit = handleSubmit(({ name }) => onImport({ home: household?.id ?? { name, currency }, meters }, count));

  const label = count > 0 ? t('csv.import', { count }) : t(isOpen ? 'csv.blocked.answer' : 'csv.blocked.nothing');
  return (
    <PageLayout
      title={t('csv.title')}
      subtitle={household?.name}
      footer={busy || <Button label={label} disabled={count === 0} onPress={submit} />}
    >
      {notice}
      <ListSection>
        <ListRow icon={FileSpreadsheet} title={file.name} description={t('csv.anotherFile')} onPress={onPick} />
        <ChoiceRow
          title={t('csv.figures.title')}
          options={FIGURE_KINDS.map((value) => ({
            value,
            title: t(`csv.figures.${value}.title`),
            description: t(`csv.figures.${value}.text`),
          }))}
          value={draft.figures}
          onChange={(figures) => onChange({ draft: withFigures(draft, figures, home) })}
        />
      </ListSection>
      {skipped.some(({ cause }) => cause === 'garbled') && (
        <Notice
          kind="warning"
          title={t('csv.leftOut.causes.garbled.title')}
          text={t('csv.leftOut.causes.garbled.text')}
        />
      )}
      {questions.map((question) => (
        <QuestionSection
          key={question.kind}
          question={question}
          onAnswer={(form) => onChange({ draft: { ...draft, answers: { ...draft.answers, [question.kind]: form } } })}
        />
      ))}
      {meters.length === 0 && <Notice kind="warning" text={t('csv.preview.noMeters')} />}
      {meters.map((preview, index) => (
        <MeterPreviewCard
          key={index}
          preview={preview}
          draft={draft}
          home={home}
          onChange={(changed) => onChange({ draft: withMeterChanged(draft, preview.choice, changed) })}
        />
      ))}
      <OtherColumns draft={draft} home={home} onChange={(changed) => onChange({ draft: changed })} />
      {!household && (
        <Card title={t('csv.home.title')}>
          <TextField control={control} name="name" label={t('csv.home.name')} />
          <ListSection className="bg-fill">
            <CurrencyRow value={currency} onChange={(chosen) => onChange({ currency: chosen })} />
          </ListSection>
        </Card>
      )}
      {skipped.length > 0 && <LeftOutSection skipped={skipped} />}
    </PageLayout>
  );
}
