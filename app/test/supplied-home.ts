import { randomUUID } from 'node:crypto';
import { addDays, insert, monthsLater } from '@meters/core';
import { home } from './homes';

export const SUPPLIED = { home: randomUUID(), supplier: randomUUID(), power: randomUUID(), gas: randomUUID() };

const GAS_FROM_APRIL = [70, 35, 15, 10, 10, 25, 65, 110, 150, 165, 140, 115];

/** Month ends from March 2024 to September 2025. Those of the first year are paid. */
function readingsOf(useIn: (month: number) => number) {
  let value = 1000;
  return Object.fromEntries(
    Array.from({ length: 19 }, (_, month) => [
      addDays(monthsLater('2024-04-01', month), -1),
      { values: (value += month > 0 ? useIn(month - 1) : 0), ...(month > 0 && month <= 12 && { paid: true }) },
    ]),
  );
}

/** Power and gas with one supplier, whose year ends on 31 March 2026. Its 160 a month are paid up to September 2025. */
export function suppliedHome(fields = {}) {
  const { home: householdId, supplier: supplierId, power, gas } = SUPPLIED;
  const meters = [
    { id: power, supplierId, tariffs: { '2024-01-01': 0.3 }, readings: readingsOf(() => 200) },
    {
      id: gas,
      supplierId,
      name: 'Gas',
      utility: 'gas',
      unit: 'm³',
      tariffs: { '2024-01-01': 1.2 },
      readings: readingsOf((month) => GAS_FROM_APRIL[month % 12]),
    },
  ];
  const supplier = { householdId, name: 'Northern Energy', customerNumber: '8841 2207', settlesOn: '2026-03-31' };
  return [
    ...home(meters, { id: householdId }),
    insert('supplier', supplierId, { ...supplier, ...fields }),
    insert('instalmentPlan', randomUUID(), { supplierId, validFrom: '2025-04-15', amount: '160' }),
    ...['04', '05', '06', '07', '08', '09'].map((month) =>
      insert('payment', randomUUID(), {
        meterId: null,
        householdId,
        supplierId,
        instalment: `2025-${month}`,
        paid: true,
        paidOn: `2025-${month}-15`,
        paidAmount: '160.00',
      }),
    ),
  ];
}
