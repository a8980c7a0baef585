import { randomUUID } from 'node:crypto';
import { insert } from '@meters/core';
import { home, twoZoneMeter } from './homes';

export const POWER = randomUUID();
export const WATER = randomUUID();

/** A two-zone electricity meter, and a water meter that has no tariff. */
export const twoMeters = (waterName = 'Water') =>
  home([
    { id: POWER, ...twoZoneMeter({ '2024-01-20': [1000, 500], '2024-02-20': [1100, 550] }) },
    {
      id: WATER,
      name: waterName,
      utility: 'cold-water',
      unit: 'm³',
      readings: { '2024-01-20': 10, '2024-02-21': 12.5 },
    },
  ]);

/** Text that a link or a careless encoder would change. */
export const AWKWARD = 'A&B + C #1 100%\nПоказания?x=y';

export const template = (fields = {}) =>
  insert('template', randomUUID(), {
    name: 'Landlord',
    channel: 'sms',
    recipient: '+1 (555) 010-0199',
    body: '{meter}: {value}',
    ...fields,
  });

export const mailTemplate = (fields = {}) =>
  template({
    name: 'Accountant',
    channel: 'email',
    recipient: 'books@example.com',
    subject: '{meter} & #1',
    ...fields,
  });

export const reminder = (fields = {}) =>
  insert('reminder', randomUUID(), { kind: 'submit', meterIds: [POWER], dayOfMonth: 20, time: '09:00', ...fields });

export const note = (title, fields = {}) => insert('note', randomUUID(), { title, ...fields });

/** A reading of the electricity meter that is new in the middle of January 2025. */
export const newReading = () =>
  insert('reading', randomUUID(), { meterId: POWER, takenOn: '2025-01-14', values: ['1200', '600'] });
