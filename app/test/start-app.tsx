import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/App';
import { openScopeDisk } from '@/stores/scope';
import { storedAfter } from './memory-disk';

const PATIENCE = { timeout: 20_000 };

/** The tab bar updates itself on a short timer after each change. */
const settleTabs = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

/** Launches the whole app on a device that holds these edits. With none, on what the device already holds. */
export async function startApp(edits = []) {
  if (edits.length > 0) await (await openScopeDisk('local')).write(await storedAfter(edits));
  render(<App />);
  await screen.findByRole('tab', { name: 'Home' }, PATIENCE);
  await settleTabs();
}

export async function restartApp() {
  screen.unmount();
  await startApp();
}

export const see = async (text) => (await screen.findAllByText(text, {}, PATIENCE))[0];

/** Of several controls with one name, the last is in the dialog or sheet on top. */
export async function tap(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name }, PATIENCE)).at(-1);
  // A handler's promise may be waiting for the answer to a dialog, so it is not awaited.
  await act(async () => void fireEvent.press(control));
  if (role === 'tab') await settleTabs();
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label, {}, PATIENCE);
  await act(async () => fireEvent.changeText(field, text));
}

/** Picks a local date or time, such as `2024-03-15T12:00`, in the platform's picker. */
export async function pick(label, moment) {
  if (Platform.OS === 'android') await tap(label);
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : (await screen.findByLabelText(label, {}, PATIENCE)).props;
  // A picker turns what its face shows into a moment by the zone that it was given.
  await act(async () => picker.onValueChange({}, new Date(picker.timeZoneName === 'UTC' ? `${moment}Z` : moment)));
}
