import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { openScopeDisk } from '@/stores/scope';
import { home, twoZoneMeter } from '../../../test/homes';
import { fill, pick, restartApp, see, startApp, tap } from '../../../test/start-app';

const historyRow = (day) => screen.findByRole('button', { name: new RegExp(`^${day}`) });

async function enter(day, values) {
  await pick('Date', `${day}T12:00`);
  for (const [label, text] of Object.entries(values)) await fill(label, text);
}

test('acceptance 2: a new user sets up a meter, and its first reading is a baseline', async () => {
  await startApp();
  await see('Create your first household');
  await tap('Create household');
  await fill('Name', 'Flat');
  await tap('Save');
  await tap('Add meter');
  fireEvent.press(within(await screen.findByLabelText('Zones')).getByRole('radio', { name: '2' }));
  await fill('Day price', '5.00');
  await fill('Night price', '2,00');
  await tap('Save');

  await tap('Add reading for Electricity');
  expect((await screen.findByLabelText('Day')).props).toMatchObject({
    autoFocus: true,
    inputMode: 'decimal',
    enterKeyHint: 'next',
  });
  await enter('2024-01-15', { Day: '1000', Night: '500' });
  await tap('Save');
  expect(await historyRow('Jan 15, 2024')).toHaveTextContent(/\$0\.00.*1000 \/ 500.*0 \/ 0 kWh.*Baseline/);
});

test('acceptance 3: the next reading is priced at each key, and outlasts a restart', async () => {
  await startApp(home([twoZoneMeter({ '2024-01-15': [1000, 500] })]));
  await tap('Add reading for Electricity');
  await enter('2024-02-15', { Day: '1100', Night: '550' });
  await see('100 kWh × 5.00');
  await see('$600.00');
  await tap('Save');
  await see('Saved');
  await restartApp();
  await tap(/^Electricity/);
  expect(await historyRow('Feb 15, 2024')).toHaveTextContent(/\$600\.00.*100 \/ 50 kWh/);
  await tap(/^Feb 15, 2024/);
  await see('50 kWh × 2.00');
});

test('acceptance 4: a lower reading is refused until a rollover is confirmed', async () => {
  await startApp(home([{ digitCapacity: 5, readings: { '2024-01-15': 99990 } }]));
  await tap('Add reading for Electricity');
  await enter('2024-02-15', { Reading: '20' });
  await tap('Save');
  await tap('No, let me correct it');
  expect(await screen.findByRole('alert')).toHaveTextContent('Lower than the previous reading');
  await tap('Save');
  await tap(/The counter rolled over/);
  expect(await historyRow('Feb 15, 2024')).toHaveTextContent(/Set a tariff.*30 kWh/);
  expect(screen.queryByText('Due on this meter')).toBeNull();
});

test('acceptance 5: each reading takes the tariff of its date', async () => {
  await startApp(
    home([{ tariffs: { '2024-01-01': 3 }, readings: { '2024-02-15': 0, '2024-03-15': 10, '2024-08-15': 20 } }]),
  );
  await tap(/^Electricity/);
  await tap('More');
  await tap('Add tariff');
  await fill('Price', '4');
  await pick('Valid from', '2024-07-01T00:30');
  await tap('Save');
  await see('Changes 1 amount: $30.00 becomes $40.00.');
  await tap('Save');
  expect(await historyRow('Aug 15, 2024')).toHaveTextContent(/\$40\.00/);
  expect(await historyRow('Mar 15, 2024')).toHaveTextContent(/\$30\.00/);
});

test('acceptance 12: deleting a household removes all that is in it from the device', async () => {
  await startApp(home([twoZoneMeter({ '2024-01-15': [1000, 500] })]));
  await tap('Flat, switch household');
  await tap(/Edit household/);
  await tap('Delete household');
  await tap('Delete');
  await see('Household deleted');
  await restartApp();
  await see('Create your first household');
  expect(screen.queryByText('Electricity')).toBeNull();
});

test('a write that fails half way is taken back whole, and the form is kept', async () => {
  await startApp(home([{ tariffs: { '2024-01-01': 1 }, readings: { '2024-01-15': 0, '2024-03-15': 30 } }]));
  const file = jest.requireMock('react-native-mmkv').files.get('rows-local');
  async function contents() {
    const entries = {};
    await (await openScopeDisk('local')).scan((key, value) => (entries[key] = value));
    return entries;
  }
  const before = await contents();
  await tap('Add reading for Electricity');
  await enter('2024-02-15', { Reading: '10' });
  await tap('Save');
  const { set } = file;
  jest
    .spyOn(file, 'set')
    .mockImplementationOnce(set)
    .mockImplementationOnce(() => {
      throw new Error('Failed to set value');
    });
  await tap('Save');
  await see(/^Not saved/);
  expect(screen.getByLabelText('Reading')).toHaveDisplayValue('10');
  expect(await contents()).toEqual(before);
});

test('a field’s error is read out with its label, and again on reaching the field', async () => {
  await startApp(home([{}]));
  await tap('Add reading for Electricity');
  await tap('Save');
  await see('Enter a number.');
  const announce =
    AccessibilityInfo[Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility'];
  expect(announce.mock.lastCall[0]).toBe('Reading: Enter a number.');
  expect(screen.getByLabelText('Reading').props.accessibilityHint).toBe('Enter a number.');
});

test('Home’s figures grow with the text size', async () => {
  const usual = Dimensions.get('window');
  const resize = (window) => act(async () => Dimensions.set({ window }));
  const figureSize = () =>
    within(screen.getByRole('button', { name: /^Meters read/ })).getByText('0 of 1').props.style.fontSize;
  await startApp(home([{}]));
  await resize({ ...usual, width: 390, fontScale: 1 });
  expect(figureSize()).toBe(22);
  await resize({ ...usual, width: 390, fontScale: 2 });
  expect(figureSize()).toBe(44);
  await resize(usual);
});

test('all meters are read in one list, whose last field saves', async () => {
  const gas = { name: 'Gas', tariffs: { '2024-01-01': 1 }, readings: { '2024-01-15': 3000 } };
  await startApp(home([twoZoneMeter({ '2024-01-15': [1000, 500] }), gas]));
  // Each meter's own button, further down, shows the same words.
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Add reading' })[0]));
  expect((await screen.findByLabelText('Electricity (Day)')).props).toMatchObject({
    autoFocus: true,
    enterKeyHint: 'next',
  });
  await enter('2024-02-15', { 'Electricity (Day)': '1100', 'Electricity (Night)': '550', Gas: '3080' });
  await see('$680.00');
  expect(screen.getByLabelText('Gas').props).toMatchObject({ inputMode: 'decimal', enterKeyHint: 'done' });
  await act(async () => fireEvent(screen.getByLabelText('Gas'), 'submitEditing'));
  await see('2 readings saved');
});

test('a sum that is too long gets its error beside its field', async () => {
  await startApp(home([{ tariffs: { '2024-01-01': 1 }, readings: { '2024-01-15': 0 } }]));
  await tap('Add reading for Electricity');
  await enter('2024-02-15', { Reading: '10' });
  fireEvent.press(screen.getByRole('switch', { name: 'Mark as paid' }));
  await fill('Amount paid', '1234567890123');
  await tap('Save');
  await see('This number has too many digits.');
  expect(screen.getByLabelText('Amount paid').props.accessibilityHint).toBe('This number has too many digits.');
});
