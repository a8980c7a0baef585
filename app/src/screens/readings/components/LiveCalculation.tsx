import type { Entry, Meter } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { useLiveRegion } from '@/components/feedback/announce';
import { Calculation } from '@/components/ledger/Calculation';
import { describeUse, strayKind } from '@/components/ledger/kind-text';
import { Muted, Strong } from '@/components/Text';
import { useMoney } from '@/stores/currency';
import { PINNED_TEXT } from '@/theme/useRoom';
import type { ReadingEditor } from '../hooks/useReadingEditor';
import { PriceNotices } from './PriceNotices';

export function LiveCalculation({ editor: { entry, place } }: { editor: ReadingEditor }): ReactElement {
  const { t } = useTranslation();
  const { others, previous } = place;
  if (entry?.consumption) {
    return (
      <Card>
        <Calculation ledger={others} entry={entry} />
        <PriceNotices ledger={others} entry={entry} />
      </Card>
    );
  }
  const waiting = entry
    ? (`readings.live.${strayKind(place.meter)}` as const)
    : previous
      ? 'readings.live.waiting'
      : 'readings.baselineNote';
  return (
    <Card>
      <Muted>{t(waiting)}</Muted>
    </Card>
  );
}

/** A result in one line above the buttons, for when the keyboard covers the rest. */
export function LiveLine({ text, amount }: { text: string; amount: string }): ReactElement | null {
  useLiveRegion(`${text} ${amount}`.trim());
  if (!text) return null;
  return (
    <View aria-live="polite" className="flex-row items-center justify-between gap-3 px-2">
      <Muted {...PINNED_TEXT} className="shrink">
        {text}
      </Muted>
      <Strong {...PINNED_TEXT}>{amount}</Strong>
    </View>
  );
}

export function LiveAmount({ entry, meter }: { entry: Entry | null; meter: Meter }): ReactElement {
  const money = useMoney();
  const used = entry?.consumption ? describeUse(meter, entry.consumption) : '';
  return <LiveLine text={used} amount={entry && entry.amount !== null ? money(entry.amount) : ''} />;
}
