import {
  asRollover,
  draftEntry,
  explainDrop,
  findEntry,
  changeLedger,
  planReading,
  previewChange,
  readingOn,
  surprisingUse,
  zonesThatFell,
  type Entry,
  type Ledger,
  type LedgerChange,
  type Dial,
  type Reading,
} from '@meters/core';
import { t } from 'i18next';
import { ask, type Choice } from '@/components/feedback/ask';
import { describeReading, formatConsumption } from '@/components/meter-text';
import { formatQuantity } from '@/lib/format';

/** Why a save stopped, and so what the form does next. */
export type Stop =
  | { stop: 'cancelled' }
  | { stop: 'replaced' }
  | { stop: 'edit'; reading: Reading }
  | { stop: 'refused'; zones: number[]; message: string };

const consumptionDetail = ({ meter }: Ledger, { consumption }: Entry): string =>
  t('readings.drop.gives', { consumption: formatConsumption(consumption ?? [], meter.unit) });

async function askAboutTakenDate(reading: Reading): Promise<Stop> {
  const edit = await ask({
    title: t('readings.taken.title'),
    text: describeReading(reading),
    choices: [{ value: true, label: t('readings.taken.edit') }],
    cancelLabel: t('readings.taken.keep'),
  });
  return edit ? { stop: 'edit', reading } : { stop: 'cancelled' };
}

async function askAboutDrop(others: Ledger, draft: Reading, previous: Reading): Promise<Entry | Stop> {
  const { rollover, swapped } = explainDrop(others, draft);
  const choices: Choice<Entry | Stop>[] = [
    ...(swapped
      ? [{ value: swapped, label: t('readings.drop.swapped'), detail: consumptionDetail(others, swapped) }]
      : []),
    ...(rollover
      ? [{ value: rollover, label: t('readings.drop.rollover'), detail: consumptionDetail(others, rollover) }]
      : []),
    { value: { stop: 'replaced' }, label: t('readings.drop.replaced'), detail: t('readings.drop.replacedDetail') },
    {
      value: { stop: 'edit', reading: previous },
      label: t('readings.drop.previousWrong'),
      detail: t('readings.drop.previousWrongDetail'),
    },
  ];
  const answer = await ask({
    title: t('readings.lower'),
    text: t('readings.drop.text', { previous: describeReading(previous) }),
    choices,
    cancelLabel: t('readings.correct'),
  });
  return answer ?? { stop: 'refused', zones: zonesThatFell(previous, draft), message: t('readings.lower') };
}

async function askAboutSurprise(others: Ledger, entry: Entry): Promise<boolean> {
  const surprise = surprisingUse(others, entry);
  if (!surprise) return true;
  const text = t('readings.surprise.text', {
    daily: formatQuantity(surprise.daily, 3),
    usual: formatQuantity(surprise.usual, 3),
    unit: others.meter.unit,
  });
  return Boolean(
    await ask({
      title: t('readings.surprise.title'),
      text,
      choices: [{ value: true, label: t('readings.surprise.confirm') }],
      cancelLabel: t('readings.correct'),
    }),
  );
}

/** A reading above the next one stands only if the counter rolled over between them. */
async function askAboutNext(ledger: Ledger, change: LedgerChange, draft: Reading): Promise<LedgerChange | Stop> {
  const { after, newlyUnderReview } = previewChange(ledger, change);
  const next = newlyUnderReview.find(({ previous }) => previous?.id === draft.id)?.reading;
  if (!next) return change;

  const wrapped = asRollover(after, next);
  const entry = findEntry(changeLedger(after, { readings: [wrapped] }), next.id);
  const explained = { ...change, readings: [...(change.readings ?? []), wrapped] };
  const choices: Choice<LedgerChange | Stop>[] = [
    ...(entry?.consumption
      ? [{ value: explained, label: t('readings.next.rollover'), detail: consumptionDetail(ledger, entry) }]
      : []),
    { value: { stop: 'edit', reading: next }, label: t('readings.next.wrong'), detail: t('readings.next.wrongDetail') },
  ];
  const answer = await ask({
    title: t('readings.higher'),
    text: t('readings.next.text', { next: describeReading(next) }),
    choices,
    cancelLabel: t('readings.correct'),
  });
  const ceiling = { ...next, values: next.replacement?.oldFinal ?? next.values };
  return answer ?? { stop: 'refused', zones: zonesThatFell(draft, ceiling), message: t('readings.higher') };
}

interface Draft {
  reading: Reading;
  dial: Dial | null;
  /** Whether the date differs from the saved one, and whether anything about the measurement does. */
  movesDate: boolean;
  remeasured: boolean;
}

/** Checks a draft against its date and both neighbours, asking where only the user can know. */
export async function settleReading(
  ledger: Ledger,
  others: Ledger,
  { reading, dial, movesDate, remeasured }: Draft,
): Promise<LedgerChange | Stop> {
  const taken = movesDate && readingOn(others, reading.takenOn);
  if (taken) return askAboutTakenDate(taken);

  const typed = draftEntry(others, reading);
  const entry = typed.consumption || !typed.previous ? typed : await askAboutDrop(others, reading, typed.previous);
  if ('stop' in entry) return entry;
  if ((remeasured || entry !== typed) && !(await askAboutSurprise(others, entry))) return { stop: 'cancelled' };
  return askAboutNext(ledger, planReading(others, entry.reading, dial), entry.reading);
}
