import type { NewFields, TariffTerms } from '../schemas';
import type { Decimal } from '../values';

export interface ZonePlan {
  /** What the counter showed at the first reading. */
  start: number;
  /** Daily use in an average month. */
  perDay: number;
}

/** How one meter of the sample home behaves. */
export interface MeterPlan {
  meter: Omit<NewFields<'meter'>, 'householdId' | 'name' | 'zoneCount' | 'zoneNames'>;
  zones: ZonePlan[];
  /** Decimal places on its dial. */
  places: number;
  /** Use against the average, January to December. */
  seasons: number[];
  /** How use changes from each year to the next. */
  growth: number;
  /** Each tariff starts this many months ago. A negative number is still to come. */
  tariffs: [monthsAgo: number, ...rates: Decimal[]][];
  /** The version that follows those, with a bill on the first of each month. */
  itemised?: { monthsAgo: number } & Partial<TariffTerms>;
  earlierFee?: { untilMonthsAgo: number; fee: Decimal };
  /** Multiplies the use of the latest month. */
  latestSurge?: number;
}

export type PricePlan = Pick<MeterPlan, 'meter' | 'tariffs' | 'itemised' | 'earlierFee'>;

export const PLANS: MeterPlan[] = [
  {
    meter: {
      utility: 'electricity',
      unit: 'kWh',
      serial: 'E-4471902',
      digitCapacity: 6,
      fixedFee: '9.5',
      feeBasis: 'month',
    },
    zones: [
      { start: 18_240, perDay: 6.1 },
      { start: 9_615, perDay: 3.2 },
    ],
    places: 0,
    seasons: [1.28, 1.19, 1.06, 0.94, 0.84, 0.8, 0.86, 0.82, 0.87, 0.99, 1.13, 1.3],
    growth: 1.06,
    tariffs: [
      [36, '0.262', '0.148'],
      [20, '0.281', '0.156'],
      [8, '0.304', '0.169'],
      [-3, '0.318', '0.175'],
    ],
    earlierFee: { untilMonthsAgo: 8, fee: '8' },
  },
  {
    meter: {
      utility: 'gas',
      unit: 'm³',
      serial: 'G-208816',
      digitCapacity: 5,
      fixedFee: '7',
      feeBasis: 'month',
    },
    zones: [{ start: 6_382, perDay: 2.7 }],
    places: 1,
    seasons: [2.15, 1.95, 1.5, 0.88, 0.4, 0.2, 0.16, 0.16, 0.3, 0.8, 1.5, 2],
    growth: 0.95,
    tariffs: [[36, '0.92']],
    itemised: {
      monthsAgo: 15,
      factors: ['11.25', '0.96'],
      billedUnit: 'kWh',
      lines: [
        { kind: 'unit', name: '', price: '0.09' },
        { kind: 'fixed', name: '', price: '6.55', per: 'month' },
        { kind: 'percent', name: '', percent: '7' },
      ],
    },
  },
  {
    meter: { utility: 'cold-water', unit: 'm³', serial: 'W-77310', digitCapacity: 5 },
    zones: [{ start: 412, perDay: 0.21 }],
    places: 3,
    seasons: [0.9, 0.9, 0.94, 1, 1.1, 1.2, 1.24, 1.12, 1, 0.94, 0.9, 0.94],
    growth: 1.02,
    tariffs: [
      [36, '3.85'],
      [11, '4.1'],
    ],
    latestSurge: 2.6,
  },
  {
    meter: { utility: 'hot-water', unit: 'm³', serial: 'W-77342', digitCapacity: 5 },
    zones: [{ start: 188, perDay: 0.095 }],
    places: 3,
    seasons: [1.16, 1.14, 1.08, 1, 0.92, 0.84, 0.76, 0.8, 0.94, 1.04, 1.12, 1.2],
    growth: 0.98,
    tariffs: [
      [36, '8.4'],
      [11, '8.9'],
    ],
  },
];

/** It adds up the water meters. */
export const SEWAGE: PricePlan = {
  meter: { utility: 'cold-water', unit: 'm³', digitCapacity: 5, source: 'derived' },
  tariffs: [
    [36, '2.3'],
    [11, '2.45'],
  ],
};
