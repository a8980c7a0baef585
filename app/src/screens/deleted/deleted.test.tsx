import { randomUUID } from 'node:crypto';
import { deletionOf, insert } from '@meters/core';
import { act } from '@testing-library/react-native';
import { currentStore } from '@/stores/scope';
import { note, POWER, twoMeters } from '../../../test/messaging-data';
import { see, startApp, tap } from '../../../test/start-app';

test('a meter is restored from Settings, and a note is deleted for good', async () => {
  const lease = note('Lease', { body: 'Private' });
  await startApp([...twoMeters(), lease]);
  const { records, edit, state } = currentStore();
  await act(() => edit(deletionOf(records, 'meter', POWER)));
  await tap('Settings');
  await act(() => edit(deletionOf(records, 'note', lease.id)));
  await tap('Recently deleted');
  await tap(/Electricity/);
  await tap('Restore');
  await see('Restored');
  expect(state.getState().ledgers.get(POWER).entries).toHaveLength(2);

  await tap(/Lease/);
  await tap('Delete for good');
  await tap('Delete');
  await see('Nothing was deleted lately');
  expect(records.stored('note', lease.id).body).toBe('');
});

test("a deleted payment shows in its own home's currency", async () => {
  const [householdId, meterId, id] = [randomUUID(), randomUUID(), randomUUID()];
  await startApp(twoMeters());
  const { records, edit } = currentStore();
  await act(() =>
    edit([
      insert('household', householdId, { name: 'Cottage', currency: 'GBP' }),
      insert('meter', meterId, {
        householdId,
        name: 'Gas',
        utility: 'gas',
        unit: 'm³',
        zoneCount: 1,
        digitCapacity: 5,
      }),
      insert('payment', id, { meterId, paid: true, paidOn: '2024-02-01', paidAmount: '40' }),
    ]),
  );
  await act(() => edit(deletionOf(records, 'payment', id)));
  await tap('Settings');
  await tap('Recently deleted');
  await see(/£40\.00/);
});
