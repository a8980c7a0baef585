import { feeQuestionOf, type FeeQuestion, type Ledger } from '../ledger';
import { pinPayments } from '../payments';
import { update, withEdits, type Edit, type RowsView, type Snapshot } from '../rows';
import { FEE_BASES, type FeeBasis, type TableName } from '../schemas';
import type { Fixed } from '../values';
import { askUser, type CommandContext, type Plan, type Question, type Steps } from './command';

/** How far edits move amounts that were there before. */
export interface Effects {
  moved: number;
  movedPaid: number;
  /** What the moved amounts come to, before and after. */
  before: Fixed;
  after: Fixed;
  /** Readings that the edits would put under review. */
  underReview: number;
}

export interface FeeBasisQuestion extends Question<FeeBasis>, FeeQuestion {
  kind: 'fee-basis';
  meterName: string;
}

export interface EffectsQuestion extends Question<'save'> {
  kind: 'effects';
  effects: Effects;
}

export interface DeletionQuestion extends Question<'delete'> {
  kind: 'deletion';
  effects: Effects;
  /** How many rows of each table would go. */
  going: Partial<Record<TableName, number>>;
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

export function effectsBetween(before: RowsView, after: RowsView, { shownIds = [] }: ReviewOptions = {}): Effects {
  const effects: Effects = { moved: 0, movedPaid: 0, before: 0n, after: 0n, underReview: 0 };
  for (const { old: { entries: oldEntries = [] } = {}, ledger } of rebuiltLedgers(before, after)) {
    const first = ledger.entries.findIndex((entry, index) => entry !== oldEntries[index]);
    if (first < 0) continue;
    const olds = new Map(oldEntries.slice(first).map((entry) => [entry.reading.id, entry]));
    for (const { reading, status, amount } of ledger.entries.slice(first)) {
      const old = olds.get(reading.id);
      if (!old) continue;
      if (status === 'needs-review' && old.status !== 'needs-review') effects.underReview++;
      // Pricing a reading for the first time changes nothing that the user has seen or paid.
      if (old.amount === null || old.amount === amount) continue;
      if (shownIds.includes(reading.id) && !old.reading.paid) continue;
      effects.moved++;
      effects.movedPaid += Number(old.reading.paid);
      effects.before += old.amount;
      effects.after += amount ?? 0n;
    }
  }
  return effects;
}

/** Asks how a meter's fee is charged, if that is open and now matters. */
export function* askFeeBasis(ledger: Ledger): Steps<FeeBasisQuestion, never, Edit[]> {
  const question = feeQuestionOf(ledger);
  if (!question) return [];
  const { meter } = ledger;
  const feeBasis = yield* askUser({ kind: 'fee-basis', choices: FEE_BASES, meterName: meter.name, ...question });
  return [update('meter', meter, { feeBasis })];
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

  const pins = given.some(({ table }) => table === 'reading')
    ? rebuiltLedgers(context.view, after.view).flatMap(({ old, ledger }) => (old ? pinPayments(old, ledger) : []))
    : [];
  return {
    edits: [...pins.map((pin): Edit => ({ table: 'reading', ...pin })), ...given, ...feeEdits],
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
  if (effects.moved > 0 || effects.underReview > 0) yield* askUser({ kind: 'effects', choices: ['save'], effects });
  return plan;
}

/** The last step of a command that deletes. It always asks, and says what goes and what moves. */
export function* reviewDeletion(
  context: CommandContext,
  edits: readonly Edit[],
): Steps<FeeBasisQuestion | DeletionQuestion, never, ReviewedPlan> {
  const plan = yield* completeEdits(context, edits);
  const going: DeletionQuestion['going'] = {};
  for (const { table, deleted } of edits) if (deleted) going[table] = (going[table] ?? 0) + 1;
  yield* askUser({ kind: 'deletion', choices: ['delete'], effects: plan.effects, going });
  return plan;
}
