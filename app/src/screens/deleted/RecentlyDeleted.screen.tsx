import { keyOfDeletion, localDay, recentDeletions, RESTORABLE_DAYS, rowsOfDeletion, type Deletion } from '@meters/core';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ask } from '@/components/feedback/ask';
import { ListRow, ListSection } from '@/components/List';
import { Muted } from '@/components/Text';
import { PageLayout } from '@/layouts/Page.layout';
import { formatDay } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import type { RowStore } from '@/stores/rows/row-store';
import { DeletionHome } from './components/DeletionHome';
import { countRows, iconOfDeletion, isListed, nameOfDeletion, placeOfDeletion } from './deletion-text';
import { useDeletionActions } from './hooks/useDeletionActions';
import { useStoreScan } from './hooks/useStoreScan';

const PAGE = 30;

const dayOf = ({ deletedAt }: Deletion): string => localDay(new Date(deletedAt));

const listedDeletions = ({ records }: RowStore): Deletion[] =>
  recentDeletions(records, Date.now()).filter(({ chosen }) => isListed(chosen[0]));

function DeletionRow({ deletion }: { deletion: Deletion }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const actions = useDeletionActions();
  const title = nameOfDeletion(deletion, money);
  const place = placeOfDeletion(deletion, money);
  const rows = rowsOfDeletion(deletion);
  const details = [place, (!place || rows.length > 1) && countRows(rows)]
    .filter((line) => line && line !== title)
    .join('\n');

  async function choose(): Promise<void> {
    const action = await ask({
      title,
      text: details,
      choices: [
        { value: 'restore', label: t('deleted.restore') },
        { value: 'erase', label: t('deleted.forGood.label'), variant: 'danger-soft' },
      ],
    });
    if (action) await actions[action](deletion);
  }

  return <ListRow icon={iconOfDeletion(deletion)} title={title} description={details} onPress={choose} />;
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const deletions = useStoreScan(listedDeletions, 0);
  const [limit, setLimit] = useState(PAGE);
  const shown = deletions?.slice(0, limit) ?? [];
  const count = RESTORABLE_DAYS;
  return (
    <PageLayout title={t('deleted.title')}>
      {deletions?.length === 0 && (
        <EmptyState icon={Trash} title={t('deleted.empty.title')} text={t('deleted.empty.text', { count })} />
      )}
      {shown.length > 0 && <Muted className="px-4">{t('deleted.intro', { count })}</Muted>}
      {[...new Set(shown.map(dayOf))].map((day) => (
        <ListSection key={day} title={t('deleted.deletedOn', { day: formatDay(day) })}>
          {shown
            .filter((deletion) => dayOf(deletion) === day)
            .map((deletion) => (
              <DeletionHome key={keyOfDeletion(deletion)} deletion={deletion}>
                <DeletionRow deletion={deletion} />
              </DeletionHome>
            ))}
        </ListSection>
      ))}
      {deletions && deletions.length > limit && (
        <ListSection>
          <ListRow icon={ChevronsDown} title={t('deleted.more')} onPress={() => setLimit(limit + PAGE)} />
        </ListSection>
      )}
    </PageLayout>
  );
}
