import type { RowCounts } from '@meters/core/src/backup';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { Notice } from '@/components/Notice';
import { PageLayout } from '@/layouts/Page.layout';
import { formatMoment, formatNumber } from '@/lib/format';
import type { ChosenBackup } from '../hooks/useBackup';

const NAMED = ['household', 'meter', 'reading', 'payment', 'note', 'attachment'] as const;

function linesOf(counts: RowCounts): { label: string; number: string }[] {
  const total = Object.values({ ...counts, settings: 0 }).reduce((sum, count) => sum + count, 0);
  const all = { ...counts, other: NAMED.reduce((rest, table) => rest - (counts[table] ?? 0), total) };
  return [...NAMED, 'other' as const]
    .filter((kind) => all[kind])
    .map((kind) => ({ label: t(`backup.kinds.${kind}`), number: formatNumber(all[kind] ?? 0) }));
}

const textOf = (counts: RowCounts): string =>
  linesOf(counts)
    .map((line) => t('backup.counted', line))
    .join('\n');

interface RestorePreviewProps extends ChosenBackup {
  onRestore: (bringsBackDeleted: boolean) => void;
  onCancel: () => void;
}

export function RestorePreview({ backup, plan, onRestore, onCancel }: RestorePreviewProps): ReactElement {
  const [bringsBack, setBringsBack] = useState(false);
  const going = textOf(plan.going);
  const when = formatMoment(new Date(backup.madeAt), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <PageLayout
      title={t('backup.restore.title')}
      subtitle={t('backup.made', { when })}
      footer={
        <>
          <Button label={t('backup.restore.button')} onPress={() => onRestore(bringsBack)} />
          <Button variant="ghost" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      {plan.newer.length + plan.revivals.length === 0 && <Notice text={t('backup.nothingNew')} />}
      {going !== '' && <Notice kind="warning" title={t('backup.going')} text={going} />}
      {plan.revivals.length > 0 && (
        <ListSection>
          <SwitchRow
            title={t('backup.bringBack')}
            description={textOf(plan.deletedSince)}
            checked={bringsBack}
            onChange={setBringsBack}
          />
        </ListSection>
      )}
      <ListSection title={t('backup.holds')} footnote={t('backup.merges')}>
        {linesOf(plan.holds).map(({ label, number }) => (
          <ListRow key={label} title={label} value={number} className="min-h-12" />
        ))}
      </ListSection>
    </PageLayout>
  );
}
