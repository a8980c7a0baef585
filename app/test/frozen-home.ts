import { randomUUID } from 'node:crypto';
import { addDays, insert } from '@meters/core';
import { home } from './homes';

const [householdId, supplierId, reminderId, transferId, noteId, water, gas, net, tank, netReading, tankReading] =
  Array.from({ length: 11 }, () => randomUUID());

const START = '2024-12-31';
const priced = (terms) => ({ [START]: terms });
const itemised = (terms) => priced({ cycle: { months: 1, billedOn: START }, ...terms });
const line = (kind, fields) => ({ name: '', kind, ...fields });
const share = (paidAmount) => ({ paid: true, paidOn: '2025-03-03', paidAmount, paymentId: transferId });
const deleted = (edit) => ({ ...edit, deleted: true });

/** Enough of them to be stored in a pack. */
const dailyReadings = Object.fromEntries(
  Array.from({ length: 100 }, (_, day) => [addDays('2025-01-01', day), 100 + day]),
);

const METERS = [
  {
    id: water,
    name: 'Water',
    utility: 'cold-water',
    unit: 'm³',
    tariffs: priced(2),
    readings: {
      ...dailyReadings,
      '2025-01-05': { values: 104, paid: true, paidOn: '2025-01-05', paidAmount: '12.50' },
    },
  },
  {
    name: 'Sewage',
    utility: 'other',
    unit: 'm³',
    source: 'derived',
    inputs: [{ meterId: water, sign: 1 }],
    tariffs: priced(3),
  },
  {
    serial: 'B-2',
    zoneCount: 2,
    zoneNames: ['Day', 'Night'],
    fixedFee: '12',
    pastFees: [{ before: '2025-02-01', fee: '10' }],
    feeBasis: 'month',
    tariffs: priced([5, 2]),
    readings: {
      [START]: [99900, 500],
      '2025-01-31': {
        values: [0, 550],
        rollover: true,
        rolloverDigits: 5,
        confirmedUse: ['100', '50'],
        submittedAt: '2025-02-01T08:00:00.000Z',
        submittedFigures: '2025-02-01T08:00:00.000Z 2025-01-31 0 550',
      },
      '2025-02-28': {
        values: [60.5, 10],
        replacement: { oldFinal: ['40', '560'], newStart: ['0', '0'], oldSerial: 'A-1', oldCapacity: 5 },
        confirmedUse: ['100.5', '20'],
      },
    },
  },
  {
    id: gas,
    name: 'Gas',
    utility: 'gas',
    unit: 'm³',
    supplierId,
    tariffs: itemised({
      factors: ['10'],
      billedUnit: 'kWh',
      lines: [
        line('unit', { price: '0.1' }),
        line('fixed', { price: '6', per: 'month' }),
        line('percent', { percent: '20' }),
      ],
    }),
    readings: { [START]: 1000, '2025-01-31': 1050 },
  },
  {
    name: 'Solar',
    zoneCount: 2,
    exportZones: [1],
    tariffs: itemised({
      lines: [line('unit', { price: '0.3', zones: [0] }), line('unit', { price: '-0.08', zones: [1] })],
    }),
    readings: { [START]: [0, 0], '2025-01-31': [100, 500] },
  },
  {
    id: net,
    name: 'Barn',
    counts: 'both',
    multiplier: '2',
    tariffs: priced(0.2),
    readings: { [START]: 500, '2025-01-31': 475, '2025-02-28': { id: netReading, values: 525, ...share('10.00') } },
  },
  {
    id: tank,
    name: 'Oil',
    utility: 'heating',
    unit: 'l',
    counts: 'down',
    tariffs: priced(1.1),
    readings: {
      [START]: 1000,
      '2025-01-31': { id: tankReading, values: 800, ...share('220.00') },
      '2025-02-28': { values: 1500, added: ['1000'], confirmedUse: ['300'] },
    },
  },
  {
    name: 'Internet',
    utility: 'other',
    source: 'none',
    firstBillOn: '2025-01-01',
    lastBillOn: '2025-03-01',
    tariffs: priced({
      cycle: { months: 1, billedOn: '2025-01-01' },
      lines: [line('fixed', { price: '25', per: 'bill' })],
    }),
  },
];

/** What each release's fixtures hold: a row of every table and a meter of every kind. */
export const FROZEN_HOME = [
  ...home(METERS, { id: householdId, name: 'Byt č. 4', currency: 'EUR' }),
  insert('supplier', supplierId, { householdId, name: 'Northern Gas', settlesOn: '2025-01-31' }),
  insert('instalmentPlan', randomUUID(), { supplierId, validFrom: '2025-01-15', amount: '60' }),
  insert('instalmentPlan', randomUUID(), { supplierId, validFrom: '2025-02-15', amount: '0' }),
  insert('payment', randomUUID(), {
    meterId: null,
    householdId,
    supplierId,
    instalment: '2025-01',
    paid: true,
    paidOn: '2025-01-15',
    paidAmount: '60.00',
  }),
  insert('supplierBill', randomUUID(), {
    supplierId,
    firstDay: '2025-01-01',
    lastDay: '2025-01-31',
    meters: [{ meterId: gas, start: ['1000'], end: ['1050'] }],
    total: '70',
    adjustments: [{ meterId: gas, amount: '2.80' }],
  }),
  insert('settlement', randomUUID(), { supplierId, lastDay: '2025-01-31', plannedOn: '2025-01-31' }),
  insert('note', noteId, { title: 'Boiler service', body: 'Ask about the valve' }),
  deleted(insert('note', randomUUID(), { title: 'Old number' })),
  deleted(insert('reading', randomUUID(), { meterId: gas, takenOn: '2025-01-20', values: ['9999'] })),
  insert('attachment', randomUUID(), { ownerType: 'note', ownerId: noteId, width: 800, height: 600 }),
  insert('attachment', randomUUID(), {
    ownerType: 'payment',
    ownerId: tankReading,
    paymentId: transferId,
    width: 595,
    height: 842,
    pageCount: 1,
    fileName: 'Transfer',
  }),
  insert('reminder', reminderId, {
    kind: 'submit',
    meterIds: [water],
    tickedMeterIds: [water],
    dayOfMonth: -1,
    time: '18:00',
  }),
  insert('reminderTick', randomUUID(), { reminderId, meterId: gas, ticked: true }),
  insert('template', randomUUID(), { name: 'Landlord', channel: 'sms', recipient: '12345', body: '{meter}: {value}' }),
];
