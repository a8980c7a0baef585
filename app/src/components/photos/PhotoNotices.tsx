import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';
import type { Picking } from './usePicking';

/** What went wrong with a field's last pick. */
export function PhotoNotices({ failures, notices }: Pick<Picking, 'failures' | 'notices'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {failures.length > 0 && (
        <Notice kind="danger" title={t('photos.failed', { count: failures.length })} text={failures.join('\n')} />
      )}
      {notices.map((notice) => (
        <Notice key={notice.text} kind="warning" isAlert {...notice} />
      ))}
    </>
  );
}
