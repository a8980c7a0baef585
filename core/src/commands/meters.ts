import { fitsCounter, lastSoundEntry, type Ledger } from '../ledger';
import { changeFee, isSameFee, type FeeHistory } from '../pricing';
import { deletionOf, insert, update, type Edit } from '../rows';
import { makeRow, type Fields, type Meter, type NewFields, type TariffTerms } from '../schemas';
import type { Day, Decimal } from '../values';
import {
  askUser,
  defineCommand,
  plainCommand,
  refuse,
  type CommandContext,
  type Plan,
  type Question,
  type Steps,
} from './command';
import { reviewDeletion, reviewEdits, type EffectsQuestion, type FeeBasisQuestion } from './effects';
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
): Steps<PriceSlipQuestion, TariffRefusal | MeterGone, Plan> {
  if (!context.rows.live('household', meter.fields.householdId)) yield* refuse({ kind: 'meter-gone' });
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
  const refusal = refusalOf(ledger, update('meter', seen, fields).fields ?? {});
  if (refusal) yield* refuse(refusal);

  const { unit = seen.unit } = fields;
  const latest = ledger.tariffs.at(-1);
  if (latest && unit !== seen.unit) {
    const price = latest.lines ? null : (latest.zoneRates[0] ?? null);
    yield* askUser<UnitChangeQuestion>({ kind: 'unit-change', choices: ['change'], from: seen.unit, to: unit, price });
  }
  return yield* reviewEdits(context, [update('meter', seen, { ...fields, ...feesAfter(ledger, change) })]);
});

export const archiveMeter = plainCommand((_, { meter, archived }: { meter: Meter; archived: boolean }) => [
  update('meter', meter, { archived }),
]);

export const deleteMeter = defineCommand(function* (context, meterId: string) {
  return yield* reviewDeletion(context, deletionOf(context.rows, 'meter', meterId));
});
