import { randomUUID } from 'node:crypto';
import { home } from './homes';

export const IDS = Object.fromEntries(
  ['water', 'gas', 'february', 'march', 'april', 'gasApril'].map((name) => [name, randomUUID()]),
);

export const paid = (paidOn, paidAmount) => ({ paid: true, paidOn, paidAmount });

/** Water is paid for February (20.00) and March (45.20). April's water (30.00) and gas (55.00) are due. */
export const paidHome = ({ name = 'Flat', waterName = 'Water' } = {}) =>
  home(
    [
      {
        id: IDS.water,
        name: waterName,
        utility: 'cold-water',
        unit: 'm³',
        serial: 'W-4471',
        tariffs: { '2025-01-01': 4 },
        readings: {
          '2025-02-01': 100,
          '2025-03-01': { id: IDS.february, values: 105, ...paid('2025-04-02', '20.00') },
          '2025-04-01': { id: IDS.march, values: 116.3, ...paid('2025-05-02', '45.20') },
          '2025-05-01': { id: IDS.april, values: 123.8 },
        },
      },
      {
        id: IDS.gas,
        name: 'Gas',
        utility: 'gas',
        unit: 'm³',
        fixedFee: '5',
        tariffs: { '2025-01-01': 1 },
        readings: { '2025-04-03': 500, '2025-05-03': { id: IDS.gasApril, values: 550 } },
      },
    ],
    { name },
  );
