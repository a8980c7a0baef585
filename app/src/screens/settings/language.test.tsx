import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { reminder, twoMeters } from '../../../test/messaging-data';
import { see, startApp, tap } from '../../../test/start-app';

const pendingTitles = () => [...Notifications.system.pending.values()].map(({ content }) => content.title);

async function setDeviceLanguages(...codes) {
  jest
    .spyOn(jest.requireMock('expo-localization'), 'getLocales')
    .mockReturnValue(codes.map((languageCode) => ({ languageCode })));
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener('active')),
  );
}

test('a choice of language outranks the device’s, and reaches the reminders and the date picker', async () => {
  await startApp([...twoMeters(), reminder()]);
  await waitFor(() => expect(pendingTitles()).toEqual(['Time to send your readings']));

  await setDeviceLanguages('cs', 'uk', 'en');
  await see('Головна');
  await setDeviceLanguages('cs');
  await tap('Settings');
  await tap(/^Language/);
  await tap('Українська', 'radio');
  await waitFor(() => expect(pendingTitles()).toEqual(['Час передати показання']));

  await setDeviceLanguages('en');
  await tap('Назад');
  await tap('Додати показання: Electricity');
  await see('Попереднє: 1100 за 20 лют. 2024');
  if (Platform.OS === 'ios') return expect(screen.getByLabelText('Дата').props.locale).toMatch(/^uk\b/);
  expect(Notifications.setNotificationChannelAsync.mock.lastCall[1].name).toBe('Нагадування');
  await tap('Дата');
  expect(DateTimePickerAndroid.open.mock.lastCall[0].negativeButton).toEqual({ label: 'Скасувати' });
});
