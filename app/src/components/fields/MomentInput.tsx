import { localDay, localNoon } from '@meters/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { formatDay, formatMoment } from '@/lib/format';
import { Body } from '../Text';
import type { MomentInputProps } from './MomentInput.types';

const atTime = (time: string): Date => new Date(2000, 0, 1, Number(time.slice(0, 2)), Number(time.slice(3)));

const timeOf = (moment: Date): string => moment.toTimeString().slice(0, 5);

/** iOS draws its own compact control. Android opens a dialog. */
export function MomentInput({ mode, label, value, onChange, latestDay }: MomentInputProps): ReactElement {
  const moment = mode === 'date' ? localNoon(value) : atTime(value);
  const picker = {
    mode,
    value: moment,
    maximumDate: latestDay ? new Date(localNoon(latestDay).setHours(23, 59, 59)) : undefined,
    onValueChange: (_event: unknown, picked: Date) => onChange(mode === 'date' ? localDay(picked) : timeOf(picked)),
  };
  if (Platform.OS === 'ios') {
    return (
      <View className="min-h-12 items-start justify-center">
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
      </View>
    );
  }
  const text = mode === 'date' ? formatDay(value) : formatMoment(moment, { hour: 'numeric', minute: '2-digit' });
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={() => DateTimePickerAndroid.open(picker)}
      className="min-h-12 justify-center rounded-field bg-fill px-3 active:opacity-60"
    >
      <Body>{text}</Body>
    </Pressable>
  );
}
