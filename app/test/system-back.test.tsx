import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { navigation } from '@/navigation/navigation';
import { fill, see, startApp, tap } from './start-app';

const route = () => navigation.getCurrentRoute().name;
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

/** UIKit pops a swiped screen by itself, unless the screen has told it beforehand not to. */
function swipeBack() {
  const top = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen').at(-1).props;
  const report = top.preventNativeDismiss ? top.onNativeDismissCancelled : top.onDismissed;
  return act(async () => report({ nativeEvent: { dismissCount: 1 } }));
}

const goBack = Platform.OS === 'ios' ? swipeBack : pressBack;

async function openNewNote() {
  await startApp();
  await tap('Notebook', 'tab');
  await tap('New note');
  await screen.findByLabelText('Title');
}

test('the system’s way back leaves an untouched form at once', async () => {
  await openNewNote();
  await goBack();
  expect(route()).toBe('Notebook');
});

test('the system’s way back asks before typed text is lost', async () => {
  await openNewNote();
  await fill('Title', 'Boiler');
  await goBack();
  await tap('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler');

  await goBack();
  await tap('Discard');
  expect(route()).toBe('Notebook');
});

if (Platform.OS === 'android') {
  test('Back closes a question and keeps the form under it', async () => {
    await openNewNote();
    await fill('Title', 'Boiler');
    await pressBack();
    await see('Keep editing');
    await pressBack();
    expect(screen.queryByText('Keep editing')).toBeNull();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler');
  });

  test('Back closes a sheet before its screen, and the sheet opens again', async () => {
    await startApp();
    await tap('Settings');
    await tap(/Currency/);
    await screen.findByRole('radio', { name: /GBP/ });
    await pressBack();
    expect(screen.queryByRole('radio', { name: /GBP/ })).toBeNull();
    expect(route()).toBe('Settings');
    await tap(/Currency/);
    expect(await screen.findByRole('radio', { name: /GBP/ })).toBeOnTheScreen();
  });
}
