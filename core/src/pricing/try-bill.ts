import { CYCLE_MONTHS, makeRow, type Cycle, type Rounding, type TariffTerms } from '../schemas';
import { abs, addDays, AVERAGE_MONTH_DAYS, daysBetween, type Decimal, type Fixed } from '../values';
import { chargeFor, type Charge } from './charge';
import type { PricedMeter } from './stretch';
import type { UseInterval } from './versions';

/** Something that a supplier may do otherwise than the tariff says. */
export type BillRemedy = Partial<Pick<TariffTerms, 'cycle' | 'lineRounding' | 'totalRounding' | 'quantityRounding'>> & {
  /** The bill counts the day of its first reading too. */
  bothEndDays?: true;
};

const roundingsTo = (...steps: Decimal[]): Rounding[] =>
  steps.flatMap((step) => (['half-up', 'down', 'up'] as const).map((mode) => ({ mode, step })));

/** The commonest first. */
const OTHER_ROUNDINGS: BillRemedy[] = [
  { lineRounding: null },
  ...[null, ...roundingsTo('1', '0.1', '0.01')].map((quantityRounding) => ({ quantityRounding })),
  ...roundingsTo('0.01', '1', '0.05', '0.1', '10').flatMap((totalRounding) => [
    { totalRounding },
    { totalRounding, lineRounding: null },
  ]),
  ...roundingsTo('0.01', '1').map((lineRounding) => ({ lineRounding })),
];

/** What one paper bill comes to under terms that need not be stored. Their start date is ignored. */
export function tryBill(
  meter: PricedMeter,
  terms: TariffTerms,
  paper: UseInterval,
  remedy: BillRemedy = {},
): Charge | null {
  const { bothEndDays, ...changed } = remedy;
  const after = bothEndDays ? addDays(paper.after, -1) : paper.after;
  const tariff = makeRow('tariff', '', { ...terms, ...changed, meterId: '', validFrom: after });
  const charge = after < paper.through ? chargeFor({ meter, tariffs: [tariff] }, { ...paper, after }) : null;
  // A paper bill is whole, wherever the tariff's bill dates fall.
  return charge && { ...charge, bill: { ...charge.bill, place: null } };
}

function cycleOf({ after, through }: UseInterval): Cycle {
  const gap = (months: number): number => Math.abs(months - daysBetween(after, through) / AVERAGE_MONTH_DAYS);
  return {
    months: CYCLE_MONTHS.reduce((best, months) => (gap(months) < gap(best) ? months : best)),
    billedOn: through,
  };
}

/** The smallest change with which the terms give the printed total, if any does. It is empty where they already do. */
export function remedyFor(
  meter: PricedMeter,
  terms: TariffTerms,
  paper: UseInterval,
  printed: Fixed,
): BillRemedy | null {
  const gapWith = (remedy: BillRemedy): Fixed => abs((tryBill(meter, terms, paper, remedy)?.amount ?? 0n) - printed);
  const cycle = cycleOf(paper);
  const dates: BillRemedy[] = [{}, { bothEndDays: true }, { cycle }, { bothEndDays: true, cycle }];
  // This runs at each key, and no rounding explains a gap of over a fifth.
  const near = dates.filter((remedy) => gapWith(remedy) * 5n <= abs(printed));
  const rounded = near.flatMap((remedy) => OTHER_ROUNDINGS.map((rounding) => ({ ...remedy, ...rounding })));
  return [...near, ...rounded].find((remedy) => gapWith(remedy) === 0n) ?? null;
}
