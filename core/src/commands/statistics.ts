import { changeFee, feeOn } from '../pricing';
import { update } from '../rows';
import type { TariffTerms } from '../schemas';
import { toFixed, type Decimal } from '../values';
import { defineCommand, plainCommand, refuse, type Plan, type Steps } from './command';
import { reviewEdits, type EffectsQuestion, type FeeBasisQuestion } from './effects';
import { tariffEdit, type MeterGone, type PriceSlipQuestion, type TariffRefusal } from './tariffs';

/** The high use up to a reading is no leak: it is no longer reported, and counts as usual. */
export const expectUse = plainCommand<{ readingId: string }>(({ rows }, { readingId }) => {
  const reading = rows.live('reading', readingId);
  return reading ? [update('reading', reading, { useExpected: true })] : [];
});

interface Offer {
  meterId: string;
  terms: TariffTerms;
  /** Goes with plain terms, from the same day. */
  monthlyFee: Decimal | null;
}

/** Makes an offer that was compared the meter's next tariff. */
export const adoptOffer = defineCommand(function* (
  context,
  { meterId, terms, monthlyFee }: Offer,
): Steps<PriceSlipQuestion | FeeBasisQuestion | EffectsQuestion, TariffRefusal | MeterGone, Plan> {
  const meter = context.view.ledgers.get(meterId)?.meter ?? (yield* refuse({ kind: 'meter-gone' }));
  const edits = [yield* tariffEdit(context, meter, context.newId(), terms)];
  if (!terms.lines && toFixed(monthlyFee ?? '0') !== feeOn(meter, terms.validFrom))
    edits.push(update('meter', meter, changeFee(meter, monthlyFee, terms.validFrom)));
  return yield* reviewEdits(context, edits);
});
