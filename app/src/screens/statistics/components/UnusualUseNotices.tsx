import { ongoingUnusualUse, type Ledger, type UnusualUse } from '@meters/core';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { REGION_HEMISPHERE } from '@/lib/hemisphere';
import { useUnusualUse } from '../hooks/useUnusualUse';
import { UnusualUseSheet } from '../UnusualUse.sheet';

export function UnusualUseNotices({ found }: { found: readonly UnusualUse[] }): ReactElement {
  const { t } = useTranslation();
  const { describe, accept } = useUnusualUse();
  const [opened, setOpened] = useState<UnusualUse>();
  return (
    <>
      {found.map((unusual) => {
        const { title, text } = describe(unusual);
        const actions = [
          { label: t('statistics.unusual.details'), onPress: () => setOpened(unusual) },
          { label: t('statistics.unusual.expected'), onPress: () => accept(unusual) },
        ];
        return <Notice key={unusual.entry.reading.id} kind="warning" title={title} text={text} actions={actions} />;
      })}
      <UnusualUseSheet unusual={opened} onClose={() => setOpened(undefined)} />
    </>
  );
}

/** For Home: the unusual use that no reading has yet shown to be over. */
export function OngoingUnusualUse({ ledgers }: { ledgers: readonly Ledger[] }): ReactElement {
  // Judging goes through every reading, so it waits until the rest of Home is painted.
  const judged = useDeferredValue(ledgers, []);
  return <UnusualUseNotices found={judged.flatMap((ledger) => ongoingUnusualUse(ledger, REGION_HEMISPHERE) ?? [])} />;
}
