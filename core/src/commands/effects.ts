import { entryOn, feeQuestionOf, totalAmount, traitsOf, type Entry, type FeeQuestion, type Ledger } from '../ledger';
import { balanceOf, isPaidAtAll, isReceipt, keepPayments, listPayments, type Share } from '../payments';
import { deletionOf, sameValue, update, withEdits, type Edit, type RowsView, type Snapshot } from '../rows';
import { FEE_BASES, type FeeBasis, type TableName } from '../schemas';
import { ledgersWithPayments } from '../suppliers';
import type { Fixed } from '../values';
import { askUser, type CommandContext, type Plan, type Question, type Steps } from './command';
import { readjustments } from './supplier-bills';

/** How far edits move amounts that were there before. */
export interface Effects {
  moved: number;
  movedPaid: number;
  /** What the moved amounts come to, before and after. */
  before: Fixed;
  after: Fixed;
  /** Readings that the edits would put under review. */
  underReview: number;
  /** How many checked bills of suppliers would no longer match. */
  movedBills?: number;
  /** The names of the derived meters whose amounts move because an input changed. */
  derived?: string[];
}

export interface FeeBasisQuestion extends Question<FeeBasis>, FeeQuestion {
  kind: 'fee-basis';
  meterName: string;
}

/** `readjust` saves too, and keeps the totals of those bills by working their adjustments out again. */
export interface EffectsQuestion extends Question<'save' | 'readjust'> {
  kind: 'effects';
  effects: Effects;
}

export interface DeletionQuestion extends Question<'delete'> {
  kind: 'deletion';
  effects: Effects;
  /** How many rows of each table would go. A payment counts once, however many shares it has. */
  going: Partial<Record<TableName, number>>;
  /** How many payments would stay without a reading that they were made for. */
  keptPayments: number;
}

export interface ReviewedPlan extends Plan {
  effects: Effects;
  /** How things stand once the edits are saved. */
  after: Snapshot;
}

interface ReviewOptions {
  /** Readings whose new amount the form already shows. They count as moved only where they are paid. */
  shownIds?: readonly string[];
}

const rebuiltLedgers = (before: RowsView, after: RowsView): { old: Ledger | undefined; ledger: Ledger }[] =>
  [...after.ledgers]
    .map(([meterId, ledger]) => ({ old: before.ledgers.get(meterId), ledger }))
    .filter(({ old, ledger }) => old !== ledger);

/** As they were before. */
const changedLedgers = (before: RowsView, after: RowsView): Ledger[] =>
  ledgersWithPayments(before).filter((ledger) => after.ledgers.get(ledger.meter.id) !== ledger);

/** A worked-out entry can also go, merge with the next or get another date. Only the last of these changes no amount. */
function addWorkedOutEffects(effects: Effects, old: Ledger, ledger: Ledger): void {
  const lacks = (other: Ledger, { reading, amount }: Entry): boolean =>
    Boolean(amount) && entryOn(other, reading.takenOn)?.amount !== amount;
  const olds = balanceOf(old).standings.filter(({ entry }, at) => entry !== ledger.entries[at] && lacks(ledger, entry));
  if (olds.length === 0) return;
  const news = ledger.entries.filter((entry) => lacks(old, entry));
  const [before, after] = [totalAmount(olds.map(({ entry }) => entry)), totalAmount(news)];
  if (before === after && olds.length === news.length) return;
  effects.moved += olds.length;
  effects.movedPaid += olds.filter(isPaidAtAll).length;
  effects.before += before;
  effects.after += after;
  if (old.meter === ledger.meter && sameValue(old.tariffs, ledger.tariffs))
    (effects.derived ??= []).push(old.meter.name);
}

function effectsBetween(before: RowsView, after: RowsView, { shownIds = [] }: ReviewOptions = {}): Effects {
  const effects: Effects = { moved: 0, movedPaid: 0, before: 0n, after: 0n, underReview: 0 };
  for (const { old: oldLedger, ledger } of rebuiltLedgers(before, after)) {
    if (!traitsOf(ledger.meter).takesReadings) {
      if (oldLedger) addWorkedOutEffects(effects, oldLedger, ledger);
      continue;
    }
    const standings = oldLedger ? balanceOf(oldLedger).standings : [];
    const first = ledger.entries.findIndex((entry, index) => entry !== standings[index]?.entry);
    if (first < 0) continue;
    const olds = new Map(standings.slice(first).map((standing) => [standing.entry.reading.id, standing]));
    for (const { reading, status, amount } of ledger.entries.slice(first)) {
      const standing = olds.get(reading.id);
      if (!standing) continue;
      const old = standing.entry;
      if (status === 'needs-review' && old.status !== 'needs-review') effects.underReview++;
      // Pricing a reading for the first time changes nothing that the user has seen or paid.
      if (old.amount === null || old.amount === (amount ?? 0n)) continue;
      if (shownIds.includes(reading.id) && !isPaidAtAll(standing)) continue;
      effects.moved++;
      effects.movedPaid += Number(isPaidAtAll(standing));
      effects.before += old.amount;
      effects.after += amount ?? 0n;
    }
  }
  const movedBills = readjustments(before, after).length;
  return movedBills > 0 ? { ...effects, movedBills } : effects;
}

/** Asks how a meter's fee is charged, if that is open and now matters. */
export function* askFeeBasis(ledger: Ledger): Steps<FeeBasisQuestion, never, Edit[]> {
  const question = feeQuestionOf(ledger);
  if (!question) return [];
  const { meter } = ledger;
  const feeBasis = yield* askUser({ kind: 'fee-basis', choices: FEE_BASES, meterName: meter.name, ...question });
  return [update('meter', meter, { feeBasis })];
}

/** What keeps payments as they are while readings change, and takes the photos that only a deleted reading showed. */
function paymentUpkeep({ view, now }: CommandContext, after: Snapshot, given: readonly Edit[]): Edit[] {
  const readingEdits = given.filter(({ table }) => table === 'reading');
  if (readingEdits.length === 0) return [];
  const kept = rebuiltLedgers(view, after.view).flatMap(({ old, ledger }) => (old ? keepPayments(old, ledger) : []));
  const { rows } = withEdits(after, kept, now);
  // A row from format 1 has its reading's id, and so holds on to all of its photos, even where it is no payment.
  const photoIds = readingEdits
    .flatMap(({ id, deleted }) => (deleted ? rows.liveWhere('attachment', 'ownerId', id) : []))
    .flatMap((photo) => (isReceipt(rows, photo) ? [] : photo.id));
  return [...kept, ...deletionOf(rows, 'attachment', photoIds)];
}

/** Adds what edits to a meter, its tariffs or its readings make necessary: a fee basis, and sums for payments. */
export function* completeEdits(
  context: CommandContext,
  given: readonly Edit[],
  options?: ReviewOptions,
): Steps<FeeBasisQuestion, never, ReviewedPlan> {
  let after: Snapshot = withEdits(context, given, context.now);
  const feeEdits: Edit[] = [];
  for (const { ledger } of rebuiltLedgers(context.view, after.view)) feeEdits.push(...(yield* askFeeBasis(ledger)));
  after = withEdits(after, feeEdits, context.now);

  const upkeep = paymentUpkeep(context, after, given);
  after = withEdits(after, upkeep, context.now);
  return {
    edits: [...given, ...feeEdits, ...upkeep],
    effects: effectsBetween(context.view, after.view, options),
    after,
  };
}

/** The last step of a command that can move amounts: it says how far, and asks before it does. */
export function* reviewEdits(
  context: CommandContext,
  edits: readonly Edit[],
  options?: ReviewOptions,
): Steps<FeeBasisQuestion | EffectsQuestion, never, ReviewedPlan> {
  const plan = yield* completeEdits(context, edits, options);
  const { effects } = plan;
  if (effects.moved === 0 && effects.underReview === 0 && !effects.movedBills) return plan;
  const choices: EffectsQuestion['choices'] = effects.movedBills ? ['readjust', 'save'] : ['save'];
  if ((yield* askUser({ kind: 'effects', choices, effects })) === 'save') return plan;
  const added = readjustments(context.view, plan.after.view);
  return { effects, edits: [...plan.edits, ...added], after: withEdits(plan.after, added, context.now) };
}

/** The last step of a command that deletes. It always asks, and says what goes and what moves. */
export function* reviewDeletion(
  context: CommandContext,
  edits: readonly Edit[],
): Steps<FeeBasisQuestion | DeletionQuestion, never, ReviewedPlan> {
  const plan = yield* completeEdits(context, edits);
  const going: DeletionQuestion['going'] = {};
  for (const { table, deleted } of plan.edits) if (deleted) going[table] = (going[table] ?? 0) + 1;

  const { rows } = plan.after;
  const payments = going.reading || going.payment ? listPayments(changedLedgers(context.view, plan.after.view)) : [];
  const countWith = (matches: (share: Share) => boolean): number =>
    payments.filter(({ parts }) => parts.some(matches)).length;
  const goes = ({ row }: Share): boolean => !rows.live('payment', row.id);
  if (going.payment) going.payment = countWith(goes);
  const keptPayments = countWith(
    (share) => Boolean(share.entry && rows.stored('reading', share.entry.reading.id)?.deletedAt) && !goes(share),
  );
  yield* askUser({ kind: 'deletion', choices: ['delete'], effects: plan.effects, going, keptPayments });
  return plan;
}
