import { addDays, daySchema, summaryOf, type RowsView } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { useStorageRisk } from '@/lib/storage-safety';
import { useToday } from '@/lib/today';
import { useAccount } from '@/stores/account';
import { useLastBackup } from '@/stores/last-backup';
import { definePreference } from '@/stores/preferences';
import { currentStore } from '@/stores/scope';

const RECENT_DAYS = 90;
const POSTPONED_DAYS = 30;
/** Fewer are typed again in a minute. */
const ENTRIES_WORTH_KEEPING = 3;

const quietUntil = definePreference('one-copy-quiet-until', daySchema.nullable(), null);

const hasSomethingToLose = ({ ledgers, notes, attachments }: RowsView): boolean =>
  attachments.length > 0 ||
  [...ledgers.values()].reduce((count, ledger) => count + summaryOf(ledger).entryCount, notes.length) >=
    ENTRIES_WORTH_KEEPING;

/** Home has two places for it: an `urgent` one at the top, for where a browser may erase the data, and one at the end. */
export function OneCopyNotice({ urgent = false }: { urgent?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const risk = useStorageRisk();
  const account = useAccount();
  const isBackedUp = (useLastBackup() ?? '') > addDays(today, -RECENT_DAYS);
  const isPostponed = today < (quietUntil.useValue() ?? '');
  const isAtStake = useStore(currentStore().state, hasSomethingToLose);
  if (account || isBackedUp || isPostponed || !isAtStake || urgent !== (risk !== 'none')) return null;
  return (
    <Notice
      kind={urgent ? 'warning' : 'info'}
      title={t(`backup.oneCopy.${risk}.title`)}
      text={t(`backup.oneCopy.${risk}.text`)}
      actions={[
        { label: t('backup.oneCopy.backUp'), onPress: () => navigation.navigate('Backup') },
        { label: t('backup.oneCopy.later'), onPress: () => quietUntil.remember(addDays(today, POSTPONED_DAYS)) },
      ]}
    />
  );
}
