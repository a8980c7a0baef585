import { monthUnder, priceSlipOf, typicalMonth, type PriceSlip } from '../ledger';
import { tariffProblem, versionOn, type TariffProblem } from '../pricing';
import { deletionOf, insert, update, type Edit } from '../rows';
import { makeRow, type Meter, type Tariff, type TariffTerms } from '../schemas';
import { stampAfter } from '../sync';
import { fromHundredths, toFixed, type Decimal, type Fixed } from '../values';
import { askUser, defineCommand, refuse, type CommandContext, type Plan, type Question, type Steps } from './command';
import { reviewDeletion, reviewEdits, type EffectsQuestion, type FeeBasisQuestion } from './effects';
import { currencyOf } from './households';

export interface PriceSlipQuestion extends Question<'in-cents' | 'as-typed'>, PriceSlip {
  kind: 'price-slip';
  meter: Pick<Meter, 'unit' | 'zoneCount' | 'zoneNames'>;
  /** What a typical month would cost at the prices as typed. */
  typicalMonth: Fixed;
  /** A plain version's rates if they were typed in cents, where that would explain the slip. */
  ratesIfCents: Decimal[] | null;
}

export interface TariffRefusal extends TariffProblem {
  kind: 'unpriceable';
}

/** The meter or its home was deleted while the form was open. */
export interface MeterGone {
  kind: 'meter-gone';
}

/** A night rate in cents may pass as a price by itself, so every rate that is on the high side is taken as cents. */
function ratesAsCents({ lines, zoneRates }: Tariff, { expected }: PriceSlip): Decimal[] | null {
  if (lines) return null;
  const isHigh = (rate: Decimal): boolean => toFixed(rate) > expected.high * 2n;
  const rates = zoneRates.map((rate) => (isHigh(rate) && fromHundredths(rate)) || rate);
  // A price that is still high was more likely one for a larger unit, such as the MWh.
  return rates.some(isHigh) ? null : rates;
}

function* checkPrices(
  { view }: CommandContext,
  meter: Meter,
  tariff: Tariff,
): Steps<PriceSlipQuestion, TariffRefusal, Decimal[]> {
  const problem = tariffProblem(tariff, meter.zoneCount);
  if (problem) return yield* refuse({ kind: 'unpriceable', ...problem });

  const ledger = view.ledgers.get(meter.id);
  const others = ledger?.tariffs.filter(({ id }) => id !== tariff.id) ?? [];
  const known = {
    month: typicalMonth(meter, ledger),
    currency: currencyOf(view, meter.householdId),
    neighbour: versionOn(others, tariff.validFrom) ?? others[0],
    stored: ledger?.tariffs.find(({ id }) => id === tariff.id),
  };
  const slip = priceSlipOf(meter, tariff, known);
  if (!slip) return tariff.zoneRates;

  const zoneRates = ratesAsCents(tariff, slip);
  const ratesIfCents = zoneRates && !priceSlipOf(meter, { ...tariff, zoneRates }, known) ? zoneRates : null;
  const choice = yield* askUser<PriceSlipQuestion>({
    kind: 'price-slip',
    choices: ratesIfCents ? ['in-cents', 'as-typed'] : ['as-typed'],
    ...slip,
    meter: { unit: meter.unit, zoneCount: meter.zoneCount, zoneNames: meter.zoneNames },
    typicalMonth: monthUnder(meter, tariff, known.month)?.amount ?? 0n,
    ratesIfCents,
  });
  return (choice === 'in-cents' && ratesIfCents) || tariff.zoneRates;
}

/** Checks a version, and gives the edit that stores it. The meter need not be stored yet. */
export function* tariffEdit(
  context: CommandContext,
  meter: Meter,
  id: string,
  terms: TariffTerms,
): Steps<PriceSlipQuestion, TariffRefusal, Edit> {
  const fields = { ...terms, meterId: meter.id };
  const zoneRates = yield* checkPrices(context, meter, makeRow('tariff', id, fields));
  // Of two versions with one start date this one must count, whatever the other device's clock said.
  const rival = versionOn(context.view.ledgers.get(meter.id)?.tariffs ?? [], terms.validFrom);
  const enteredAt = stampAfter(Date.parse(context.now), rival?.validFrom === terms.validFrom ? rival.enteredAt : null);
  return insert('tariff', id, { ...fields, zoneRates, enteredAt });
}

/** Adds a version, or corrects the one with this id. */
export const saveTariff = defineCommand(function* (
  context,
  { meterId, id, terms }: { meterId: string; id: string; terms: TariffTerms },
): Steps<PriceSlipQuestion | FeeBasisQuestion | EffectsQuestion, TariffRefusal | MeterGone, Plan> {
  const meter = context.view.ledgers.get(meterId)?.meter ?? (yield* refuse({ kind: 'meter-gone' }));
  return yield* reviewEdits(context, [yield* tariffEdit(context, meter, id, terms)]);
});

/** Makes a plain version leave the days before its start to the one before it. */
export const splitTariff = defineCommand(function* (context, { tariff, shownId }: { tariff: Tariff; shownId: string }) {
  return yield* reviewEdits(context, [update('tariff', tariff, { split: true })], { shownIds: [shownId] });
});

export const deleteTariff = defineCommand(function* (context, tariffId: string) {
  return yield* reviewDeletion(context, deletionOf(context.rows, 'tariff', tariffId));
});
