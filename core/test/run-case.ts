import {
  buildLedger,
  consumptionSubject,
  costSubject,
  derivedLedger,
  makeRow,
  monthlyFigures,
  monthOf,
  serviceLedger,
  toDecimal,
  toMoney,
} from '../src';
import { splitPayment } from './split-payment';

/** Builds a ledger from only the fields that a test cares about. */
export function ledgerOf({ meter = {}, tariffs = [], readings = [], inputs = [], today = undefined }) {
  const meterDefaults = {
    householdId: 'home',
    name: 'Meter',
    utility: 'electricity',
    unit: 'kWh',
    zoneCount: 1,
    digitCapacity: 6,
  };
  const rows = readings.map((reading, index) => splitPayment({ id: `reading-${index}`, meterId: 'meter', ...reading }));
  const meterId = meter.id ?? 'meter';
  const [build, source] = {
    derived: [derivedLedger, inputs.map((input) => ({ ...ledgerOf(input), sign: input.sign }))],
    none: [serviceLedger, today],
  }[meter.source] ?? [buildLedger, rows.map(({ reading }) => makeRow('reading', reading.id, reading))];
  const ledger = build(
    makeRow('meter', meterId, { ...meterDefaults, ...meter }),
    tariffs.map((tariff, index) => makeRow('tariff', tariff.id ?? `tariff-${index}`, { meterId, ...tariff })),
    source,
  );
  const payments = rows.flatMap(({ reading: { id, meterId }, payment }) =>
    payment ? makeRow('payment', id, { meterId, readingId: id, ...payment }) : [],
  );
  return payments.length > 0 ? { ...ledger, payments } : ledger;
}

const byMonth = (subject, counting, print) =>
  Object.fromEntries(
    monthlyFigures(subject, counting).flatMap(({ span, figure }) =>
      figure ? [[monthOf(span.from), print(figure)]] : [],
    ),
  );

/** Runs a case of `ledger-cases.json` or `bill-cases.json`, and returns an object shaped like its `expect`. */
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
