import type { Tariff } from '../schemas';
import { CENT, firstIndexWhere, ONE, type Day, type Fixed } from '../values';
import type { Ledger } from './entry';

const CENT_OF_PRODUCT = CENT * ONE;
const HALF_CENT_OF_PRODUCT = CENT_OF_PRODUCT / 2n;

/** Σ(consumption × rate) + fee, rounded once, half up, to the cent. */
export function price(consumption: readonly Fixed[], rates: readonly Fixed[], fee: Fixed): Fixed {
  let exact = fee * ONE + HALF_CENT_OF_PRODUCT;
  for (let zone = 0; zone < consumption.length; zone++) exact += (consumption[zone] as Fixed) * (rates[zone] as Fixed);
  return (exact / CENT_OF_PRODUCT) * CENT;
}

/** The version in force on a day, if it has a rate for each zone. */
export function tariffOn({ meter, tariffs }: Pick<Ledger, 'meter' | 'tariffs'>, day: Day): Tariff | null {
  const tariff = tariffs[firstIndexWhere(tariffs, ({ validFrom }) => validFrom > day) - 1];
  return tariff?.zoneRates.length === meter.zoneCount ? tariff : null;
}
