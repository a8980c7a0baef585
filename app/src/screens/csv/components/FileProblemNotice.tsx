import { MAX_COLUMNS, MAX_CSV_ROWS, MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { FileProblem } from '../hooks/useOpenFile';

export function FileProblemNotice({ problem }: { problem: FileProblem }): ReactElement {
  const { t } = useTranslation();
  const facts = {
    line: 'line' in problem ? problem.line : 0,
    megabytes: (problem.cause === 'too-large' ? MAX_FILE_BYTES : MAX_UNPACKED_BYTES) / 2 ** 20,
    count: problem.cause === 'too-many-rows' ? MAX_CSV_ROWS : MAX_COLUMNS,
  };
  return (
    <Notice
      kind="danger"
      title={t(`csv.problem.${problem.cause}.title`, facts)}
      text={t(`csv.problem.${problem.cause}.text`)}
    />
  );
}
