import { buildLedger, derivedLedger, type Ledger } from '../ledger';
import {
  makeRow,
  type Household,
  type Meter,
  type PaymentShare,
  type Reading,
  type Tariff,
  type Utility,
} from '../schemas';
import {
  addDays,
  addMonths,
  daysInMonth,
  firstDayOf,
  monthNumber,
  monthOf,
  toMoney,
  type Day,
  type Month,
} from '../values';
import { PLANS, SEWAGE, type MeterPlan, type PricePlan } from './plans';

export interface SampleHome {
  household: Household;
  meters: Meter[];
  tariffs: Tariff[];
  /** For each meter, oldest first. */
  readings: Reading[];
  payments: PaymentShare[];
}

export interface SampleWords {
  homeName: string;
  dayAndNight: string[];
  sewage: string;
  nameOf(utility: Utility): string;
  unitName(unit: string): string;
}

const MONTHS = 36;
const PAID_AFTER_DAYS = 4;
const ID_KINDS = ['household', 'meter', 'tariff', 'reading', 'payment', 'share'] as const;

const sampleId = (kind: (typeof ID_KINDS)[number], meter: number, index: number): string =>
  `5a3b1e00-000${ID_KINDS.indexOf(kind)}-4000-800${meter}-${String(index).padStart(12, '0')}`;

export const SAMPLE_HOUSEHOLD_ID = sampleId('household', 0, 0);

/** Within 7% of 1, and the same on every run. */
const variation = (month: Month, seed: number): number =>
  1 + 0.07 * Math.sin(monthNumber(month) * 12.9898 + seed * 78.233);

function valuesOf(plan: MeterPlan, seed: number, firstMonth: Month): string[][] {
  let counters = plan.zones.map(({ start }) => start);
  const values = [counters];
  for (let index = 0; index < MONTHS; index++) {
    const month = addMonths(firstMonth, index);
    const surge = index === MONTHS - 1 ? (plan.latestSurge ?? 1) : 1;
    const factor = (plan.seasons[monthNumber(month) % 12] ?? 1) * plan.growth ** (index / 12) * surge;
    const before = counters;
    counters = plan.zones.map(
      ({ perDay }, zone) =>
        (before[zone] ?? 0) + perDay * daysInMonth(month) * factor * variation(month, seed + zone / 3),
    );
    values.push(counters);
  }
  return values.map((zones) => zones.map((value) => String(Number(value.toFixed(plan.places)))));
}

interface Setting extends SampleWords {
  /** The first day of the month that many months ago. */
  ago: (months: number) => Day;
}

function pricedMeter(plan: PricePlan, number: number, setting: Setting, own: Partial<Meter>): [Meter, Tariff[]] {
  const { ago } = setting;
  const meterId = sampleId('meter', number, 0);
  const meter = makeRow('meter', meterId, {
    ...plan.meter,
    name: setting.nameOf(plan.meter.utility),
    unit: setting.unitName(plan.meter.unit),
    householdId: SAMPLE_HOUSEHOLD_ID,
    zoneCount: 1,
    pastFees: plan.earlierFee ? [{ before: ago(plan.earlierFee.untilMonthsAgo), fee: plan.earlierFee.fee }] : [],
    createdAt: `${ago(MONTHS)}T08:0${number}:00.000Z`,
    ...own,
  });
  // A price starts the day after a reading, so that no interval straddles two prices.
  const tariffs = plan.tariffs.map(([monthsAgo, ...zoneRates], index) =>
    makeRow('tariff', sampleId('tariff', number, index), {
      meterId,
      validFrom: addDays(ago(monthsAgo), index === 0 ? 0 : 1),
      zoneRates,
    }),
  );
  if (plan.itemised) {
    const { monthsAgo, ...terms } = plan.itemised;
    const dates = { validFrom: addDays(ago(monthsAgo), 1), cycle: { months: 1 as const, billedOn: ago(monthsAgo) } };
    const billedUnit = terms.billedUnit ? setting.unitName(terms.billedUnit) : null;
    tariffs.push(
      makeRow('tariff', sampleId('tariff', number, tariffs.length), { meterId, ...terms, ...dates, billedUnit }),
    );
  }
  return [meter, tariffs];
}

function sampleCounter(plan: MeterPlan, number: number, setting: Setting): Ledger {
  const { ago, dayAndNight } = setting;
  const meterId = sampleId('meter', number, 0);
  const zones = { zoneCount: plan.zones.length, zoneNames: plan.zones.length > 1 ? dayAndNight : [] };
  const readings = valuesOf(plan, number, monthOf(ago(MONTHS))).map((values, index) =>
    makeRow('reading', sampleId('reading', number, index), { meterId, takenOn: ago(MONTHS - index), values }),
  );
  return buildLedger(...pricedMeter(plan, number, setting, zones), readings);
}

function sampleSewage(counters: readonly Ledger[], setting: Setting): Ledger {
  const water = counters
    .filter(({ meter }) => meter.utility.endsWith('water'))
    .map((ledger) => ({ ...ledger, sign: 1 as const }));
  const inputs = water.map(({ meter, sign }) => ({ meterId: meter.id, sign }));
  return derivedLedger(...pricedMeter(SEWAGE, counters.length, setting, { name: setting.sewage, inputs }), water);
}

const paymentsOf = ({ meter: { id: meterId }, entries }: Ledger, number: number): PaymentShare[] =>
  entries.flatMap(({ reading, amount }, index) =>
    amount && index < MONTHS
      ? makeRow('payment', sampleId('share', number, index), {
          meterId,
          readingId: reading.id,
          paid: true,
          paidOn: addDays(reading.takenOn, PAID_AFTER_DAYS),
          paidAmount: toMoney(amount),
          paymentId: sampleId('payment', 0, index),
        })
      : [],
  );

/** Three years of monthly readings up to the first of this month. Each month's are paid together; the latest are due. */
export function sampleHome(today: Day, words: SampleWords): SampleHome {
  const setting: Setting = { ...words, ago: (months) => firstDayOf(addMonths(monthOf(today), -months)) };
  const counters = PLANS.map((plan, number) => sampleCounter(plan, number, setting));
  const ledgers = [...counters, sampleSewage(counters, setting)];
  return {
    household: makeRow('household', SAMPLE_HOUSEHOLD_ID, { name: words.homeName }),
    meters: ledgers.map(({ meter }) => meter),
    tariffs: ledgers.flatMap(({ tariffs }) => tariffs),
    readings: counters.flatMap(({ entries }) => entries.map(({ reading }) => reading)),
    payments: ledgers.flatMap(paymentsOf),
  };
}
