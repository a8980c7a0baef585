import { deletionOf } from '@meters/core';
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
