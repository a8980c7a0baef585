import { MAX_CSV_BYTES, MAX_CSV_ROWS } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { FileProblem } from '../hooks/useCsvFile';

export function FileProblemNotice({ problem }: { problem: FileProblem }): ReactElement {
  const { t } = useTranslation();
  const facts = { line: 'line' in problem ? problem.line : 0, megabytes: MAX_CSV_BYTES / 2 ** 20, rows: MAX_CSV_ROWS };
  return (
    <Notice
      kind="danger"
      title={t(`csv.problem.${problem.cause}.title`, facts)}
      text={t(`csv.problem.${problem.cause}.text`)}
    />
  );
}
