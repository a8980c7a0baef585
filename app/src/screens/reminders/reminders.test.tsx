import { act, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { App } from '@/App';
import { navigation } from '@/navigation/navigation';
import { reschedule } from '@/services/reminders/reschedule';
import { currentStore } from '@/stores/scope';
import { newReading, note, POWER, reminder, template, twoMeters, WATER } from '../../../test/messaging-data';
import { fill, pick, restartApp, see, startApp, tap } from '../../../test/start-app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

const { system } = Notifications;
const pending = () => [...system.pending.values()];
const tapOn = (request) => ({ notification: { request } });
const edit = (...edits) => act(() => currentStore().edit(edits));
const toForeground = () =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener('active')),
  );

function setPermission(status, canAskAgain) {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted', canAskAgain });
}

async function openReminders(edits) {
  await startApp([...twoMeters(), ...edits]);
  await tap('Settings');
  await tap('Reminders');
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  jest.useFakeTimers({
    now: new Date('2025-01-15T12:00'),
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  });
});
afterEach(() => jest.useRealTimers());

test('acceptance 7: a reminder set two minutes ahead is handed to the system for that time', async () => {
  await openReminders([newReading(), template()]);
  await tap('New reminder');
  await tap('Send readings', 'radio');
  await tap(/Water/, 'checkbox');
  await tap('15', 'radio');
  await pick('Time', '2025-01-15T12:02');
  await tap('Save');
  await waitFor(() =>
    expect(pending()).toMatchObject([
      {
        content: { title: 'Time to send your readings', body: 'Electricity' },
        trigger: { type: 'monthly', day: 15, hour: 12, minute: 2, channelId: 'reminders' },
      },
    ]),
  );
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  expect(Notifications.setNotificationChannelAsync.mock.lastCall?.[0]).toBe(Platform.select({ android: 'reminders' }));

  await act(async () => system.tapListeners.forEach((listener) => listener(tapOn(pending()[0]))));
  await see('Electricity: 1200 / 600');
});

test('acceptance 8: without permission a banner links to settings, and reminders wait for it', async () => {
  setPermission('denied', false);
  await openReminders([reminder()]);
  await see('Notifications are off');
  expect(screen.getByRole('switch', { name: /Send readings, Day 20/ })).toBeChecked();
  expect(pending()).toEqual([]);
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();

  setPermission('granted', true);
  await toForeground();
  await waitFor(() => expect(pending()).toHaveLength(1));
  expect(screen.queryByText('Notifications are off')).toBeNull();
  await tap(/Send readings, Day 20/, 'switch');
  await waitFor(() => expect(pending()).toEqual([]));
});

test('a tap that starts the app opens Add reading, once', async () => {
  await startApp([...twoMeters(), reminder({ kind: 'enter', meterIds: [WATER] })]);
  await waitFor(() => expect(pending()).toHaveLength(1));
  system.lastTap = tapOn(pending()[0]);
  screen.unmount();
  render(<App />);
  await see(/Previous: 12.5/);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'ReadingEditor', params: { meterIds: [WATER] } });
  await restartApp();
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('100 reminders and notes stay within the cap, and rescheduling leaves no duplicates', async () => {
  const rows = Array.from({ length: 50 }, (_, n) => [
    reminder({ dayOfMonth: n % 29 || -1 }),
    note(`Note ${n}`, { dueAt: new Date(2025, 0, 16 + n).toISOString(), reminderOn: true }),
  ]);
  await startApp([...twoMeters(), ...rows.flat()]);
  await waitFor(() => expect(pending()).toHaveLength(64));
  const first = pending();
  await act(() => Promise.all([reschedule(), reschedule()]));
  await restartApp();
  await act(reschedule);
  expect(pending()).toEqual(first);
  expect(first.map(({ trigger }) => trigger.date)).toContain(new Date('2025-01-31T09:00').getTime());
});

test('archived and deleted meters drop out of a reminder', async () => {
  await openReminders([reminder({ meterIds: [POWER, WATER] })]);
  await edit({ table: 'meter', id: POWER, fields: { archived: true } });
  await waitFor(() => expect(pending()).toMatchObject([{ content: { body: 'Water' } }]));
  await edit({ table: 'meter', id: WATER, deleted: true });
  await waitFor(() => expect(pending()).toEqual([]));
  await see('Silent: its meters were deleted or archived');
});

test('a refused notification is reported, and does not hold back the others', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  await openReminders([reminder(), reminder({ dayOfMonth: 21 })]);
  expect(pending()).toHaveLength(1);
  await tap('Try again');
  await waitFor(() => expect(pending()).toHaveLength(2));
});

test('a note asks for permission, is scheduled, and falls silent when done', async () => {
  setPermission(Platform.OS === 'android' ? 'denied' : 'undetermined', true);
  Notifications.requestPermissionsAsync.mockImplementation(async () => setPermission('granted', true));
  await startApp();
  await tap('Notebook', 'tab');
  await tap('New note');
  await fill('Title', 'Chaudière');
  await tap('Due date', 'switch');
  await pick('Date', '2025-02-03T12:00');
  await tap('Save');
  const trigger = { type: 'date', date: new Date('2025-02-03T09:00').getTime() };
  await waitFor(() => expect(pending()).toMatchObject([{ content: { title: 'Chaudière' }, trigger }]));

  await fill('Search notes', 'CHAUDIERE');
  await tap(/Chaudière/);
  await tap('Done', 'switch');
  await tap('Save');
  await waitFor(() => expect(pending()).toEqual([]));
});

test('text typed into a note survives Back, and a deletion from elsewhere', async () => {
  const boiler = note('Boiler');
  await startApp([boiler]);
  await tap('Notebook', 'tab');
  await tap(/Boiler/);
  await fill('Note', 'Valve leaks');
  await tap('Back');
  await tap('Keep editing');
  await edit({ table: 'note', id: boiler.id, deleted: true });
  await tap('Save');
  await see('Saved');
  await restartApp();
  await tap('Notebook', 'tab');
  expect(await see('Valve leaks')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('a channel that is switched off counts as off, though the permission is granted', async () => {
    system.channel = { importance: Notifications.AndroidImportance.NONE };
    await openReminders([reminder()]);
    await see('Notifications are off');
    await see('Open settings');

    system.channel = { importance: Notifications.AndroidImportance.HIGH };
    await toForeground();
    await waitFor(() => expect(pending()).toHaveLength(1));
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
}
