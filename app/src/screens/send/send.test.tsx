import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import * as MailComposer from 'expo-mail-composer';
import * as SMS from 'expo-sms';
import { Linking, Platform } from 'react-native';
import { shownRows } from '@/stores/shown-rows';
import { AWKWARD, mailTemplate, POWER, template, twoMeters } from '../../../test/messaging-data';
import { fill, see, startApp, tap } from '../../../test/start-app';
import { navigation } from '@/navigation/navigation';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() =>
  jest.useFakeTimers({
    now: new Date('2024-02-22T12:00'),
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  }),
);
afterEach(() => jest.useRealTimers());

const entries = () => [...shownRows.getState().ledgers.values()].flatMap((ledger) => ledger.entries);

const submitted = () => entries().flatMap(({ reading }) => (reading.submittedAt ? reading.values.join(' / ') : []));

async function openSend(...templates) {
  await startApp([...twoMeters('{total}'), ...templates]);
  await tap('Send');
}

test('acceptance 6: the preview reaches the composer, and "Sent" marks the reading', async () => {
  await openSend(template());
  await tap(/\{total\}/, 'checkbox');
  await see('Electricity: 1100 / 550');
  await tap('Send by SMS');
  expect(SMS.sendSMSAsync.mock.calls).toEqual([[['+15550100199'], 'Electricity: 1100 / 550']]);
  expect(submitted()).toEqual([]);
  await tap('Sent');
  await see('Reading marked as sent');
  expect(submitted()).toEqual(['1100 / 550']);
});

test('awkward text reaches the mail composer unchanged, and "Not sent" marks nothing', async () => {
  await openSend(mailTemplate({ body: `${AWKWARD} {meter}` }));
  await tap('Send by e-mail');
  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    recipients: ['books@example.com'],
    subject: 'Electricity, {total} & #1',
    body: `${AWKWARD} Electricity, {total}`,
  });
  await tap('Not sent');
  expect(submitted()).toEqual([]);
});

test('opened from an older reading, it sends and marks that one', async () => {
  await startApp([...twoMeters(), template()]);
  await act(async () => navigation.navigate('Send', { meterIds: [POWER], readingId: entries()[0].reading.id }));
  await see('Electricity: 1000 / 500');
  await tap('Send by SMS');
  await tap('Sent');
  await waitFor(() => expect(submitted()).toEqual(['1000 / 500']));
});

test('without a mail composer the link is tried, and then the text is offered for copying', async () => {
  MailComposer.isAvailableAsync.mockResolvedValue(false);
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('Unable to open URL'));
  await openSend(mailTemplate({ subject: null, body: '{value}' }));
  await tap('Send by e-mail');
  expect(openURL).toHaveBeenCalledWith('mailto:books@example.com?subject=&body=1100%20%2F%20550%2C%2012.5');
  await see('No mail/SMS app');
  await tap('Copy text');
  expect(setStringAsync).toHaveBeenCalledWith('1100 / 550, 12.5');
  await tap('Sent');
  await waitFor(() => expect(submitted()).toEqual(['1100 / 550', '12.5']));
});

test('an SMS composer that throws is a missing app on Android, and a failed send on iOS', async () => {
  SMS.sendSMSAsync.mockRejectedValue(new Error('Refused'));
  await openSend(template());
  await tap('Send by SMS');
  expect(await see(Platform.OS === 'ios' ? 'Was the message sent?' : 'No mail/SMS app')).toBeOnTheScreen();
  await tap(Platform.OS === 'ios' ? 'Not sent' : 'Cancel');
  expect(submitted()).toEqual([]);
});

test('a keyword goes in at the cursor, and "m³" shortens the segments', async () => {
  await openSend();
  await tap('New template');
  const padding = 'x'.repeat(60);
  await fill('Message', ` m³${padding}`);
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', { nativeEvent: { selection: { start: 0, end: 0 } } });
  await tap('{value}');
  expect(screen.getByLabelText('Message').props).toMatchObject({
    value: `{value} m³${padding}`,
    selection: { start: 7, end: 7 },
  });
  await see(/Sent as 2 SMS segments/);
  await fill('Name', 'Landlord');
  await fill('Phone number', '12345');
  await tap('Save');
  await see('SMS to 12345');
});
