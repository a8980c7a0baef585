import { canBeInputOf, dependentsOf, haveSameUnit, kindOf, seekEntry, type Ledger } from '../ledger';
import { defaultZones, withFeedInPrices } from '../pricing';
import { sameValue, update, type Edit, type RowsView } from '../rows';
import type { Meter } from '../schemas';

export type KindRefusal =
  | { kind: 'source-locked' | 'no-inputs' | 'unfit-input' | 'all-feed-in' | 'bill-order' }
  /** `names` are those of the meters that are derived from it. */
  | { kind: 'unit-in-use'; names: string[] };

function inputsRefusal({ ledgers }: RowsView, meter: Meter): KindRefusal | null {
  const ids = meter.inputs.map(({ meterId }) => meterId);
  const inputs = ids.flatMap((id) => (id === meter.id ? meter : (ledgers.get(id)?.meter ?? [])));
  const isFit = (input: Meter): boolean => canBeInputOf(meter, input) && haveSameUnit(input, meter);
  if (new Set(ids).size < ids.length || !inputs.every(isFit)) return { kind: 'unfit-input' };
  return meter.inputs.some(({ meterId, sign }) => sign > 0 && ledgers.has(meterId)) ? null : { kind: 'no-inputs' };
}

/** Why a meter cannot be saved as the kind that it is. `stored` is what it has been so far. */
export function kindRefusal(view: RowsView, meter: Meter, stored?: Meter): KindRefusal | null {
  const { source, unit, inputs, firstBillOn, lastBillOn } = meter;
  if (stored && stored.source !== source) return { kind: 'source-locked' };
  if (defaultZones(meter).length === 0) return { kind: 'all-feed-in' };
  const kind = kindOf(meter);
  if (kind === 'service')
    return !firstBillOn || (lastBillOn && lastBillOn < firstBillOn) ? { kind: 'bill-order' } : null;
  if (kind === 'derived')
    return sameValue([unit, inputs], [stored?.unit, stored?.inputs]) ? null : inputsRefusal(view, meter);
  const dependents = stored?.unit === unit ? [] : dependentsOf(view.ledgers.values(), meter.id);
  const names = dependents.filter((dependent) => !haveSameUnit(dependent, meter)).map(({ name }) => name);
  return names.length > 0 ? { kind: 'unit-in-use', names } : null;
}

/** Where other zones come to count feed-in, turns their prices from a cost into earnings, or back. */
export function feedInEdits(ledger: Ledger, meter: Meter): Edit[] {
  const { exportZones } = ledger.meter;
  if (sameValue(exportZones, meter.exportZones)) return [];
  return ledger.tariffs.map((tariff) => {
    const last = seekEntry(ledger, ledger.entries.length - 1, -1, (entry) => entry.tariff === tariff);
    const changed = withFeedInPrices(tariff, meter, exportZones, last?.reading.takenOn ?? tariff.validFrom);
    return update('tariff', tariff, changed);
  });
}
