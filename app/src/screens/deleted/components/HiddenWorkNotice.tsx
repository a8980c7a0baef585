import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportUnsaved } from '@/components/feedback/save';
import { Notice } from '@/components/Notice';
import { Muted } from '@/components/Text';
import { useMoney } from '@/stores/currency';
import { findHiddenWork, leaveDeleted, type HiddenWork } from '@/stores/hidden-work';
import { currentStore } from '@/stores/scope';
import { countRows, nameOfDeletion } from '../deletion-text';
import { useDeletionActions } from '../hooks/useDeletionActions';
import { useStoreScan } from '../hooks/useStoreScan';
import { DeletionHome } from './DeletionHome';

const SCAN_DELAY_MS = 400;

function RestoreOffer({ work }: { work: HiddenWork }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { restore } = useDeletionActions();
  const { deletion } = work;
  const added = countRows(deletion.hidden);
  return (
    <Notice
      isAlert
      kind="warning"
      title={t('deleted.hidden.title', { name: nameOfDeletion(deletion, money) })}
      text={t(added ? 'deleted.hidden.added' : 'deleted.hidden.edited')}
      actions={[
        { label: t('deleted.restore'), onPress: () => restore(deletion) },
        { label: t('deleted.hidden.leave'), onPress: () => leaveDeleted(currentStore(), work).catch(reportUnsaved) },
      ]}
    >
      {added ? (
        <Muted tone="normal" className="font-semibold">
          {added}
        </Muted>
      ) : null}
    </Notice>
  );
}

export function HiddenWorkNotice(): ReactElement | undefined {
  const work = useStoreScan(findHiddenWork, SCAN_DELAY_MS);
  return (
    work && (
      <DeletionHome deletion={work.deletion}>
        <RestoreOffer work={work} />
      </DeletionHome>
    )
  );
}
