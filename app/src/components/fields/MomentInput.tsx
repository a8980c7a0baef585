import { EARLIEST_DAY, isDayInBounds, localDay, localMoment, localNoon } from '@meters/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { formatDay, formatLocale, formatMoment } from '@/lib/format';
import { today } from '@/lib/today';
import { Body } from '../Text';
import type { MomentInputProps } from './MomentInput.types';

const ANY_DAY = '2000-01-01';

/** iOS draws its own compact control. Android opens a dialog, whose calendar is in the system's language. */
export function MomentInput({ mode, label, value, onChange, latestDay }: MomentInputProps): ReactElement {
  const picker =
    mode === 'date'
      ? {
          mode,
          // A stored slip opens at today, since the picker cannot show it.
          value: localNoon(isDayInBounds(value, today()) ? value : today()),
          minimumDate: localNoon(EARLIEST_DAY),
          maximumDate: localMoment(latestDay, '23:59'),
          onValueChange: (_event: unknown, picked: Date) => onChange(localDay(picked)),
        }
      : {
          mode,
          // In a zone that has moved its clocks, the system and Hermes read a past moment an hour apart.
          timeZoneName: 'UTC',
          value: new Date(`${ANY_DAY}T${value}Z`),
          onValueChange: (_event: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
        };
  if (Platform.OS === 'ios') {
    return (
      <View className="min-h-12 items-start justify-center">
        <DateTimePicker {...picker} display="compact" locale={formatLocale()} accessibilityLabel={label} />
      </View>
    );
  }
  const text =
    mode === 'date'
      ? formatDay(value)
      : formatMoment(localMoment(ANY_DAY, value), { hour: 'numeric', minute: '2-digit' });
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...picker,
          positiveButton: { label: t('common.ok') },
          negativeButton: { label: t('common.cancel') },
        })
      }
      className="min-h-12 justify-center rounded-field bg-fill px-3 active:opacity-60"
    >
      <Body>{text}</Body>
    </Pressable>
  );
}
