import {
  buildLedger,
  consumptionSubject,
  costSubject,
  makeRow,
  monthlyFigures,
  monthOf,
  toDecimal,
  toMoney,
} from '../src';

/** Builds a ledger from only the fields that a test cares about. */
export function ledgerOf({ meter = {}, tariffs = [], readings = [] }) {
  const meterDefaults = {
    householdId: 'home',
    name: 'Meter',
    utility: 'electricity',
    unit: 'kWh',
    zoneCount: 1,
    digitCapacity: 6,
  };
  return buildLedger(
    makeRow('meter', meter.id ?? 'meter', { ...meterDefaults, ...meter }),
    tariffs.map((tariff, index) => makeRow('tariff', tariff.id ?? `tariff-${index}`, { meterId: 'meter', ...tariff })),
    readings.map((reading, index) =>
      makeRow('reading', reading.id ?? `reading-${index}`, { meterId: 'meter', ...reading }),
    ),
  );
}

const byMonth = (subject, counting, print) =>
  Object.fromEntries(
    monthlyFigures(subject, counting).flatMap(({ span, figure }) =>
      figure ? [[monthOf(span.from), print(figure)]] : [],
    ),
  );

/** Runs a case of `ledger-cases.json` and returns an object shaped like its `expect`. */
export function runCase(testCase) {
  const ledger = ledgerOf(testCase);
  return {
    entries: ledger.entries.map(({ status, consumption, amount }) => ({
      status,
      consumption: consumption && consumption.map((quantity) => toDecimal(quantity)),
      amount: amount === null ? null : toMoney(amount),
    })),
    useByMonth: byMonth(consumptionSubject([ledger]), 'days', ({ parts }) => parts.map((part) => toDecimal(part))),
    costByMonth: byMonth(costSubject([ledger]), 'reading', ({ total }) => toMoney(total)),
  };
}
