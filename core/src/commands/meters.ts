import { dependentsOf, fitsCounter, kindOf, lastSoundEntry, traitsOf, type Ledger } from '../ledger';
import { changeFee, isSameFee, type FeeHistory } from '../pricing';
import { deletionOf, insert, update, type Edit } from '../rows';
import { makeRow, type Fields, type Meter, type NewFields, type TariffTerms } from '../schemas';
import type { Day, Decimal } from '../values';
import { askUser, defineCommand, refuse, type CommandContext, type Plan, type Question, type Steps } from './command';
import { reviewDeletion, reviewEdits, type EffectsQuestion, type FeeBasisQuestion } from './effects';
import { feedInEdits, kindRefusal, type KindRefusal } from './meter-kinds';
import { tariffEdit, type MeterGone, type PriceSlipQuestion, type TariffRefusal } from './tariffs';

export interface NewMeter {
  id: string;
  fields: NewFields<'meter'>;
  tariff?: TariffTerms | null;
}

export function* newMeterEdits(
  context: CommandContext,
  { id, fields, tariff }: NewMeter,
): Steps<PriceSlipQuestion, TariffRefusal, Edit[]> {
  const edits = [insert('meter', id, fields)];
  if (tariff) edits.push(yield* tariffEdit(context, makeRow('meter', id, fields), context.newId(), tariff));
  return edits;
}

export const createMeter = defineCommand(function* (
  context,
  meter: NewMeter,
): Steps<PriceSlipQuestion, TariffRefusal | MeterGone | KindRefusal, Plan> {
  if (!context.rows.live('household', meter.fields.householdId)) yield* refuse({ kind: 'meter-gone' });
  const refusal = kindRefusal(context.view, makeRow('meter', meter.id, meter.fields));
  if (refusal) yield* refuse(refusal);
  return { edits: yield* newMeterEdits(context, meter) };
});

export interface MeterChange {
  /** The meter as the form was opened on it. */
  seen: Meter;
  /** `pastFees` are the earlier fees, oldest first, with any day corrected. */
  fields: Partial<Fields<'meter'>>;
  /** The day from which a changed fee applies. With none it corrects every reading. */
  feeFrom?: Day | null;
}

export interface UnitChangeQuestion extends Question<'change'> {
  kind: 'unit-change';
  from: string;
  to: string;
  /** The latest plain price, to show what becomes of it. */
  price: Decimal | null;
}

export type MeterRefusal =
  | MeterGone
  | KindRefusal
  | { kind: 'zones-locked' }
  | { kind: 'too-few-digits' }
  /** The earlier fee at `index` would not end after the one before it. */
  | { kind: 'fee-order'; index: number };

function refusalOf(ledger: Ledger, changed: Partial<Meter>): MeterRefusal | null {
  const { meter, entries } = ledger;
  const { zoneCount = meter.zoneCount, digitCapacity, pastFees = [] } = changed;
  if (zoneCount !== meter.zoneCount && entries.length > 0) return { kind: 'zones-locked' };
  const shown = lastSoundEntry(ledger)?.reading.values ?? [];
  if (digitCapacity && !shown.every((value) => fitsCounter(value, digitCapacity))) return { kind: 'too-few-digits' };
  const index = pastFees.findIndex(({ before }, each) => before <= (pastFees[each - 1]?.before ?? ''));
  return index < 0 ? null : { kind: 'fee-order', index };
}

function feesAfter({ entries }: Ledger, { seen, fields, feeFrom = null }: MeterChange): FeeHistory {
  const { fixedFee = seen.fixedFee, pastFees = seen.pastFees } = fields;
  const history = { fixedFee: seen.fixedFee, pastFees };
  return isSameFee(fixedFee, seen.fixedFee)
    ? history
    : changeFee(history, fixedFee, entries.length > 0 ? feeFrom : null);
}

export const changeMeter = defineCommand(function* (
  context,
  change: MeterChange,
): Steps<UnitChangeQuestion | FeeBasisQuestion | EffectsQuestion, MeterRefusal, Plan> {
  const { seen, fields } = change;
  const ledger = context.view.ledgers.get(seen.id) ?? (yield* refuse({ kind: 'meter-gone' }));
  const changed = update('meter', seen, fields).fields ?? {};
  const refusal =
    refusalOf(ledger, changed) ?? kindRefusal(context.view, { ...ledger.meter, ...changed }, ledger.meter);
  if (refusal) yield* refuse(refusal);

  const { unit = seen.unit } = fields;
  const latest = ledger.tariffs.at(-1);
  if (latest && unit !== seen.unit) {
    const price = latest.lines ? null : (latest.zoneRates[0] ?? null);
    yield* askUser<UnitChangeQuestion>({ kind: 'unit-change', choices: ['change'], from: seen.unit, to: unit, price });
  }
  const edit = update('meter', seen, { ...fields, ...feesAfter(ledger, change) });
  return yield* reviewEdits(context, [edit, ...feedInEdits(ledger, { ...ledger.meter, ...edit.fields })]);
});

export interface DependentsQuestion extends Question<'archive'> {
  kind: 'dependents';
  names: string[];
}

/** Entries that are worked out would go on by themselves. A service stays ended, or it would bill the time between. */
function lastBillAfter(meter: Meter, archived: boolean, today: Day): Day | null {
  const { lastBillOn } = meter;
  if (archived && !traitsOf(meter).takesReadings) return lastBillOn && lastBillOn < today ? lastBillOn : today;
  return kindOf(meter) === 'service' ? lastBillOn : null;
}

export const archiveMeter = defineCommand(function* (
  context,
  { meter, archived }: { meter: Meter; archived: boolean },
): Steps<DependentsQuestion | FeeBasisQuestion | EffectsQuestion, never, Plan> {
  const { view, today } = context;
  const names = archived
    ? dependentsOf(view.ledgers.values(), meter.id).flatMap((one) => (one.archived ? [] : one.name))
    : [];
  if (names.length > 0) yield* askUser<DependentsQuestion>({ kind: 'dependents', choices: ['archive'], names });
  return yield* reviewEdits(context, [
    update('meter', meter, { archived, lastBillOn: lastBillAfter(meter, archived, today) }),
  ]);
});

export const deleteMeter = defineCommand(function* (context, meterId: string) {
  return yield* reviewDeletion(context, deletionOf(context.rows, 'meter', meterId));
});
