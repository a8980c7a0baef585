import { costOfExcess, expectUse, ongoingUnusualUse, type UnusualUse } from '@meters/core';
import { t } from 'i18next';
import { useCommand } from '@/components/commands/useCommand';
import { ask } from '@/components/feedback/ask';
import { formatDay, formatMoney, formatRounded } from '@/lib/format';
import { REGION_HEMISPHERE } from '@/lib/hemisphere';
import { nextPaint } from '@/lib/next-paint';
import { homeCurrency } from '@/stores/currency';
import { shownRows } from '@/stores/shown-rows';
import { spanName } from '../text';

interface UnusualUseActions {
  describe: (unusual: UnusualUse) => { title: string; text: string; advice: string };
  /** "This is expected". */
  accept: (unusual: UnusualUse) => Promise<unknown>;
  /** After a save, tells of the unusual use that these readings are the latest to show. */
  warn: (readings: readonly { meterId: string; readingId: string }[]) => Promise<void>;
}

export function useUnusualUse(): UnusualUseActions {
  const run = useCommand();

  const describe: UnusualUseActions['describe'] = (unusual) => {
    const { ledger, span, excess, ongoing, mayBeLeak } = unusual;
    const cost = costOfExcess(unusual, shownRows.getState().ledgers.values()) ?? 0n;
    const sentence = `${ongoing ? 'since' : 'during'}${cost > 0n ? 'Priced' : ''}` as const;
    return {
      title: t(mayBeLeak ? 'statistics.unusual.leakOn' : 'statistics.unusual.on', { name: ledger.meter.name }),
      text: t(`statistics.unusual.${sentence}`, {
        excess: `${formatRounded(excess)} ${ledger.meter.unit}`,
        day: formatDay(span.from),
        period: spanName(span),
        cost: formatMoney(cost, homeCurrency(ledger.meter.householdId)),
      }),
      advice: t(mayBeLeak ? 'statistics.unusual.leak' : 'statistics.unusual.check'),
    };
  };

  const accept: UnusualUseActions['accept'] = ({ entry }) =>
    run(expectUse, { readingId: entry.reading.id }, { done: t('statistics.unusual.accepted') });

  const warn: UnusualUseActions['warn'] = async (readings) => {
    await nextPaint();
    for (const { meterId, readingId } of readings) {
      const ledger = shownRows.getState().ledgers.get(meterId);
      const unusual = ledger && ongoingUnusualUse(ledger, REGION_HEMISPHERE);
      if (unusual?.entry.reading.id !== readingId) continue;
      const { title, text, advice } = describe(unusual);
      const answer = await ask({
        title,
        text: `${text} ${advice}`,
        choices: [
          { value: 'check', label: t('statistics.unusual.willCheck') },
          { value: 'expected', label: t('statistics.unusual.expected'), variant: 'secondary' },
        ],
        cancelLabel: null,
      });
      if (answer === 'expected') await accept(unusual);
    }
  };

  return { describe, accept, warn };
}
