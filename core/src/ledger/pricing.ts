import { CENT, ONE, type Fixed } from '../values';

const CENT_OF_PRODUCT = CENT * ONE;
const HALF_CENT_OF_PRODUCT = CENT_OF_PRODUCT / 2n;

/** Σ(consumption × rate) + fee, rounded once, half up, to the cent. */
export function price(consumption: readonly Fixed[], rates: readonly Fixed[], fee: Fixed): Fixed {
  let exact = fee * ONE + HALF_CENT_OF_PRODUCT;
  for (let zone = 0; zone < consumption.length; zone++) exact += (consumption[zone] as Fixed) * (rates[zone] as Fixed);
  return (exact / CENT_OF_PRODUCT) * CENT;
}
