import { chargeFor, totalUse, type PriceList } from '../pricing';
import type { Meter, Tariff } from '../schemas';
import { daysBetween, divideRounded, firstIndexWhere, sum, toDecimal, unitKey, type Day, type Fixed } from '../values';
import { baselineEntry, chargedEntry, oldestVersionFirst } from './build-ledger';
import { isSound, type DerivedInput, type Entry, type Ledger } from './entry';
import { traitsOf } from './kinds';
import { seekEntry } from './lookup';
import { standInMaker } from './worked-out';

/** Only a meter that is read can be an input, so even a circle that sync has made leads nowhere. */
export const canBeInputOf = ({ householdId }: Pick<Meter, 'householdId'>, input: Meter): boolean =>
  input.householdId === householdId && traitsOf(input).takesReadings;

export const haveSameUnit = (a: Meter, b: Meter): boolean => unitKey(a.unit) === unitKey(b.unit);

export const inputsOf = (meter: Meter, ledgers: ReadonlyMap<string, Ledger>): DerivedInput[] =>
  meter.inputs.flatMap(({ meterId, sign }) => {
    const input = ledgers.get(meterId);
    return input && canBeInputOf(meter, input.meter) ? { meter: input.meter, entries: input.entries, sign } : [];
  });

/** The derived meters that are worked out from this one. */
export const dependentsOf = (ledgers: Iterable<Ledger>, meterId: string): Meter[] =>
  [...ledgers].flatMap(({ meter, inputs }) => (inputs?.some((input) => input.meter.id === meterId) ? meter : []));

const indexAfter = ({ entries }: Pick<Ledger, 'entries'>, day: Day): number =>
  firstIndexWhere(entries, ({ reading }) => reading.takenOn > day);

/** The day by which every input has a sound reading after `last`, or else the inputs that lack one. */
function nextDay(inputs: readonly DerivedInput[], last: Day): { day?: Day; awaited: Meter[] } {
  const days = inputs.map((input) => seekEntry(input, indexAfter(input, last), 1, isSound)?.reading.takenOn ?? '');
  const awaited = inputs.flatMap(({ meter }, index) => (days[index] || meter.archived ? [] : meter));
  return { day: awaited.length === 0 ? days.sort().at(-1) : undefined, awaited };
}

/** An input's signed use on its readings after one day and up to another. Days before the baseline do not count. */
function signedUse(input: DerivedInput, after: Day, through: Day, baseline: Day): Fixed {
  const dated = input.entries.slice(indexAfter(input, after), indexAfter(input, through));
  const parts = dated.map(({ previous, reading: { takenOn }, consumption }) => {
    if (!previous || !consumption) return 0n;
    const used = totalUse(input.meter, consumption);
    if (previous.takenOn >= baseline) return used;
    return divideRounded(used * BigInt(daysBetween(baseline, takenOn)), BigInt(daysBetween(previous.takenOn, takenOn)));
  });
  return sum(parts) * BigInt(input.sign);
}

/** What each input adds to an entry of a derived meter. */
export function inputSharesOf(
  { inputs = [], entries }: Ledger,
  { previous, reading }: Entry,
): { meter: Meter; use: Fixed }[] {
  const baseline = entries[0]?.reading.takenOn;
  if (!previous || !baseline) return [];
  return inputs.map((input) => ({
    meter: input.meter,
    use: signedUse(input, previous.takenOn, reading.takenOn, baseline),
  }));
}

/** An entry follows from the inputs' entries up to its date, so those before the first change hold. */
function entriesThatHold(before: Ledger | undefined, inputs: readonly DerivedInput[]): Entry[] {
  if (before?.inputs?.length !== inputs.length) return [];
  const counts = inputs.map(({ meter, entries }, index) => {
    const old = before.inputs?.[index];
    if (old?.meter !== meter) return 0;
    if (old.entries === entries) return Infinity;
    const same = firstIndexWhere(entries, (entry, at) => entry !== old.entries[at]);
    return indexAfter(before, seekEntry(old, same - 1, -1, isSound)?.reading.takenOn ?? '');
  });
  // Marks that an entry took from another date may belong elsewhere by now.
  const moved = before.entries.findIndex(({ earlierIds }) => earlierIds);
  return before.entries.slice(0, Math.min(...counts, moved < 0 ? Infinity : moved));
}

/** The entries of a meter that is worked out from others. `before`, with the same meter and tariffs, only saves work. */
export function derivedLedger(
  meter: Meter,
  liveTariffs: readonly Tariff[],
  inputs: readonly DerivedInput[],
  before?: Ledger,
): Ledger {
  const tariffs = oldestVersionFirst(liveTariffs);
  const prices: PriceList = { meter: { ...meter, feeBasis: 'month' }, tariffs };
  const standInOn = standInMaker(meter.id);
  const entries = entriesThatHold(before, inputs);
  for (;;) {
    const [baseline, last] = [entries[0], entries.at(-1)];
    const after = last?.reading.takenOn ?? '';
    const { day, awaited } = nextDay(inputs, after);
    if (!day || (meter.lastBillOn && day > meter.lastBillOn)) return { meter, tariffs, entries, inputs, awaited };
    if (baseline && last) {
      const use = [sum(inputs.map((input) => signedUse(input, after, day, baseline.reading.takenOn)))];
      const charge = chargeFor(prices, { after, through: day, use }, last.bill);
      // With no values, its use is what tells that it has changed since it was sent.
      const reading = { ...standInOn(day), confirmedUse: use.map((quantity) => toDecimal(quantity)) };
      entries.push(chargedEntry(reading, last.reading, use, charge));
    } else entries.push(baselineEntry(standInOn(day), 1));
  }
}

/** The entry that new latest readings of its inputs would give a derived meter, if they give it one. */
export function derivedEntryFor(ledger: Ledger, drafts: readonly Entry[]): Entry | undefined {
  const inputs = ledger.inputs?.map((input) => {
    const draft = drafts.find(({ reading }) => reading.meterId === input.meter.id);
    const isLatest = draft && indexAfter(input, draft.reading.takenOn) === input.entries.length;
    return isLatest ? { ...input, entries: input.entries.concat(draft) } : input;
  });
  return inputs && derivedLedger(ledger.meter, ledger.tariffs, inputs, ledger).entries[ledger.entries.length];
}
