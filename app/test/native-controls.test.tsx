import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ask } from '@/components/feedback/ask';
import { MomentInput } from '@/components/fields/MomentInput';
import { pick, see, startApp, tap } from './start-app';

test('a time is picked in UTC, the one zone whose past Hermes and the system agree on', async () => {
  const onChange = jest.fn();
  render(<MomentInput mode="time" label="Time" value="09:00" onChange={onChange} />);
  await pick('Time', '2000-01-01T00:30');
  const picker =
    Platform.OS === 'ios' ? screen.getByLabelText('Time').props : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T09:00Z') });
  expect(onChange).toHaveBeenCalledWith('00:30');
});

test('a question is not put in the overlay that would hold VoiceOver in an empty view', async () => {
  await startApp();
  await act(async () => void ask({ title: 'Go on?', choices: [{ value: true, label: 'Yes' }] }));
  await see('Go on?');
  expect(screen.UNSAFE_queryByType(FullWindowOverlay)).toBeNull();
  await tap('Yes');
});
